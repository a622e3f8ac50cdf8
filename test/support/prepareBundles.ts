import { prepareDataset } from '../../dev/launcher/prepareDataset';
import { ensureSyntheticBundle } from '../../dev/synthetic/ensureSyntheticBundle';

void ensureSyntheticBundle().then(() => prepareDataset());
