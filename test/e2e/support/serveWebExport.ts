import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import { spawnExpo } from '../../../dev/launcher/spawnExpo';
import { PROJECT_DIRECTORY } from '../../../scripts/data/directories';

/** Exports a production build of the dev entry and serves it on a free loopback port. */
export async function serveWebExport(): Promise<{ url: string; close(): void }> {
  const [exitCode] = await once(spawnExpo(['export', '--platform', 'web']), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);

  const server = createServer(sirv(path.join(PROJECT_DIRECTORY, 'dev/dist'))).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}
