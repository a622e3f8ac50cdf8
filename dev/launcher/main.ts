import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { findSourceFiles } from '../../scripts/data/sources/sourceFiles';
import { startTileServer } from '../tiles/startTileServer';
import { prepareDataset } from './prepareDataset';
import { spawnExpo } from './spawnExpo';

/** `npm run dev -- [--port PORT] [--sources DIR]` */
async function runDevServers(): Promise<void> {
  const { port, sources } = parseArgs({
    options: { port: { type: 'string', default: '8081' }, sources: { type: 'string' } },
  }).values;
  const sourceFiles = findSourceFiles(sources ? [sources] : undefined);
  if (sources && sourceFiles.osm.length === 0) throw new Error(`No .osm.pbf file in ${sources}.`);

  const tileServer = await startTileServer({ ...(await prepareDataset(sourceFiles)), port: 0 });
  const expo = spawnExpo(['start', '--web', '--port', port], {
    EXPO_PUBLIC_DEV_TILE_URL: tileServer.urlTemplate,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  const [exitCode] = await once(expo, 'exit');
  await tileServer.close();
  process.exitCode = exitCode ?? 0;
}

runDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
