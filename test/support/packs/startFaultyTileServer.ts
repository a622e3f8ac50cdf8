import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createDetailedPng, createUniformPng } from '../tileImages';

const PLACEHOLDER = createUniformPng([255, 255, 255]);

const FAULT_RESPONDERS = {
  timeout: () => {},
  stalled_body: (response, tile) => response.write(tile.subarray(0, 50)),
  connection_reset: (response) => response.destroy(),
  status_404: (response) => response.writeHead(404).end(),
  status_429: (response) => response.writeHead(429, { 'Retry-After': '0' }).end(),
  status_500: (response) => response.writeHead(500).end(),
  error_page: (response) => response.end('<html>Service unavailable</html>'),
  truncated_body: (response, tile) => response.end(tile.subarray(0, -10)),
  placeholder: (response) => response.end(PLACEHOLDER),
} satisfies Record<string, (response: ServerResponse, tile: Uint8Array) => void>;

export type ServerFault = keyof typeof FAULT_RESPONDERS;
export const SERVER_FAULTS = Object.keys(FAULT_RESPONDERS) as ServerFault[];

export interface FaultyTileServer {
  /** A tile is `createDetailedPng` of its key. Append `?fault=<name>` to its URL for a faulty response. */
  urlTemplate: string;
  close(): void;
}

export async function startFaultyTileServer(): Promise<FaultyTileServer> {
  const tilesByKey = new Map<string, Uint8Array>();
  const server = createServer((request, response) => {
    const [tileKey, fault] = String(request.url).slice(1).split('?fault=');
    const tile = tilesByKey.get(tileKey) ?? createDetailedPng(tileKey);
    tilesByKey.set(tileKey, tile);
    if (fault) FAULT_RESPONDERS[fault as ServerFault](response, tile);
    else response.end(tile);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    urlTemplate: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}`,
    close: () => server.close().closeAllConnections(),
  };
}
