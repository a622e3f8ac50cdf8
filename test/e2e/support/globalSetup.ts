import { prepareDataset } from '../../../dev/launcher/prepareDataset';
import { serveWebExport } from './serveWebExport';

/** Playwright passes values to its workers through the environment. */
export default async function startAppServer(): Promise<() => void> {
  process.env.E2E_TILE_DATA = JSON.stringify(await prepareDataset());
  const server = await serveWebExport();
  process.env.E2E_APP_URL = server.url;
  return server.close;
}
