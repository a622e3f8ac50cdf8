import { prepareDataset } from '../../../dev/launcher/prepareDataset';
import { findSourceFiles } from '../../../scripts/data/sources/sourceFiles';
import { hasNationalSources } from '../../support/hasNationalSources';
import { serveWebExport } from './serveWebExport';

/** Playwright passes values to its workers through the environment. */
export default async function startAppServer(): Promise<() => void> {
  // A regional extract may not cover the default position, so the synthetic dataset replaces it.
  const sourceFiles = hasNationalSources() ? findSourceFiles() : { osm: [] };
  process.env.E2E_TILE_DATA = JSON.stringify(await prepareDataset(sourceFiles));
  const server = await serveWebExport();
  process.env.E2E_APP_URL = server.url;
  return server.close;
}
