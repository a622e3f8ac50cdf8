import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { TileCoordinates } from '@/types/offline';

import { createMetatileRenderer, type MetatileRenderer } from './createMetatileRenderer';
import { createTileCache } from './createTileCache';
import { ensureTileIndex, type TileIndexOptions } from './ensureTileIndex';
import { MAX_ZOOM, MIN_ZOOM } from './mercator';

export interface TileServer {
  /** Append `?fault=slow` or `?fault=broken` to make those requests, and no others, slow or fail. */
  urlTemplate: string;
  /** Drops open connections. Idempotent. */
  close(): Promise<void>;
}

/** Increment when the appearance of the tiles changes. */
const STYLE_VERSION = 2;
const HOST = '127.0.0.1';
const TILE_PATH_PATTERN = /^\/(\d+)\/(\d+)\/(\d+)\.png$/;
const SLOW_FAULT_DELAY_MS = 1500;

function parseTilePath(pathname: string): TileCoordinates | null {
  const match = TILE_PATH_PATTERN.exec(pathname);
  if (!match) return null;
  const [z, x, y] = match.slice(1).map(Number);
  return z >= MIN_ZOOM && z <= MAX_ZOOM && Math.max(x, y) < 2 ** z ? { z, x, y } : null;
}

function sendError(response: ServerResponse, status: number, message: string): void {
  response.writeHead(status, { 'Content-Type': 'text/plain' }).end(message);
}

async function handleRequest(
  url: string,
  response: ServerResponse,
  readTile: (tile: TileCoordinates) => Promise<Buffer>,
): Promise<void> {
  const { pathname, searchParams } = new URL(`http://${HOST}${url}`);
  const tile = parseTilePath(pathname);
  if (!tile)
    return sendError(response, 404, `Expected /{z}/{x}/{y}.png with z from ${MIN_ZOOM} to ${MAX_ZOOM}.`);
  const fault = searchParams.get('fault');
  if (fault === 'broken') return sendError(response, 500, 'Failure injected by fault=broken.');
  if (fault === 'slow') await sleep(SLOW_FAULT_DELAY_MS);
  const png = await readTile(tile);
  response.writeHead(200, { 'Content-Type': 'image/png', 'Content-Length': png.length }).end(png);
}

/** Serves topographic tiles drawn from `sourceFiles`. A `port` of 0 selects a free port. */
export async function startTileServer(options: TileIndexOptions & { port: number }): Promise<TileServer> {
  const indexDirectory = await ensureTileIndex(options);
  let renderMetatile: MetatileRenderer | undefined;
  const readTile = createTileCache(path.join(indexDirectory, `tiles-v${STYLE_VERSION}`), (metatile) => {
    renderMetatile ??= createMetatileRenderer(indexDirectory, options.sourceFiles);
    return renderMetatile(metatile);
  });

  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    // A tile in the browser's cache would hide a missing tile in an offline pack.
    response.setHeader('Cache-Control', 'no-store');
    handleRequest(request.url ?? '/', response, readTile).catch((error: unknown) => {
      console.error(`Cannot serve the tile ${request.url}:`, error);
      sendError(response, 500, String(error));
    });
  });
  await once(server.listen(options.port, HOST), 'listening');
  const closed = once(server, 'close');

  return {
    urlTemplate: `http://${HOST}:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.png`,
    async close() {
      server.close().closeAllConnections();
      await closed;
    },
  };
}
