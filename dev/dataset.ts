import type { NamedPoint } from '@/types/geo';

import assetTable from './generated/bundleAssets';
import { VALLEY_PLACES } from './synthetic/valleyPlaces';

const UK_PLACES: NamedPoint[] = [
  { name: 'Edale', lat: 53.368, lon: -1.816 },
  { name: 'Grasmere', lat: 54.459, lon: -3.024 },
  { name: 'Llanberis', lat: 53.119, lon: -4.129 },
  { name: 'Aviemore', lat: 57.19, lon: -3.829 },
  { name: 'Cushendall', lat: 55.081, lon: -6.063 },
  { name: 'Hampstead', lat: 51.557, lon: -0.178 },
];

export const IS_SYNTHETIC_DATASET = assetTable.manifest.coverage === 'synthetic';

/** The simulator's location presets; the first is the default. */
export const PRESET_PLACES = IS_SYNTHETIC_DATASET ? VALLEY_PLACES : UK_PLACES;
