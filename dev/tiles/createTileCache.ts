import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { cross, range } from 'd3-array';

import { getTileKey } from '@/engine/tiles/tileGrid';
import type { TileCoordinates } from '@/types/offline';

import type { MetatileRenderer } from './createMetatileRenderer';
import { TILE_SIZE_PX } from './mercator';
import { getMetatileKey, TILES_PER_METATILE_SIDE, type Metatile } from './metatile';

const TILE_OFFSETS = cross(range(TILES_PER_METATILE_SIDE), range(TILES_PER_METATILE_SIDE));

function encodeTile(metatileImage: Canvas, offsetX: number, offsetY: number): Promise<Buffer> {
  const canvas = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX);
  const pixels = metatileImage
    .getContext('2d')
    .getImageData(offsetX * TILE_SIZE_PX, offsetY * TILE_SIZE_PX, TILE_SIZE_PX, TILE_SIZE_PX);
  canvas.getContext('2d').putImageData(pixels, 0, 0);
  return canvas.encode('png');
}

/** Several servers may share one cache, and none may read a partly written file. */
async function writeFileAtomically(filePath: string, bytes: Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, filePath);
}

/** Returns a function that reads a PNG tile from `directory`, rendering its metatile first if necessary. */
export function createTileCache(
  directory: string,
  renderMetatile: MetatileRenderer,
): (tile: TileCoordinates) => Promise<Buffer> {
  const pendingWrites = new Map<string, Promise<unknown>>();
  const getTilePath = (tile: TileCoordinates): string => path.join(directory, `${getTileKey(tile)}.png`);

  function writeMetatile(metatile: Metatile): Promise<unknown> {
    const image = renderMetatile(metatile);
    return Promise.all(
      TILE_OFFSETS.map(async ([offsetX, offsetY]) => {
        const x = metatile.column * TILES_PER_METATILE_SIDE + offsetX;
        const y = metatile.row * TILES_PER_METATILE_SIDE + offsetY;
        await writeFileAtomically(
          getTilePath({ z: metatile.zoom, x, y }),
          await encodeTile(image, offsetX, offsetY),
        );
      }),
    );
  }

  function writeMetatileOnce(metatile: Metatile): Promise<unknown> {
    const key = getMetatileKey(metatile);
    const write = pendingWrites.get(key) ?? writeMetatile(metatile).finally(() => pendingWrites.delete(key));
    pendingWrites.set(key, write);
    return write;
  }

  return async (tile) => {
    if (!existsSync(getTilePath(tile))) {
      const [column, row] = [tile.x, tile.y].map((index) => Math.floor(index / TILES_PER_METATILE_SIDE));
      await writeMetatileOnce({ zoom: tile.z, column, row });
    }
    return readFile(getTilePath(tile));
  };
}
