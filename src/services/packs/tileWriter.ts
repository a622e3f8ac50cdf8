import { MAX_PACK_BYTES } from '@/engine/tiles/packRules';
import { getTilePath } from '@/engine/tiles/tileGrid';
import type { FileStore, OfflinePack, TileCoordinates } from '@/types/offline';

import type { PackCatalog } from './packCatalog';
import { PackError } from './PackError';
import { type PackScan, writeTileFile } from './packFiles';

export type WriteTile = (tile: TileCoordinates, bytes: Uint8Array) => Promise<void>;

const PROGRESS_INTERVAL_MS = 200;

/** Adds tiles to a pack whose directory holds `scan`, enforcing MAX_PACK_BYTES and reporting throttled progress. */
export function createTileWriter(
  files: FileStore,
  catalog: PackCatalog,
  pack: OfflinePack,
  scan: PackScan<TileCoordinates>,
): WriteTile {
  let packBytes = scan.bytes;
  let missingTileCount = scan.missingTiles.length;
  let lastReportMs = 0;

  return async (tile, bytes) => {
    // Counted before the write, so that concurrent writes cannot pass the limit together.
    packBytes += bytes.length;
    if (packBytes > MAX_PACK_BYTES) throw new PackError('too_large', `The pack reached ${packBytes} bytes.`);
    await writeTileFile(files, getTilePath(pack.id, tile), bytes);
    missingTileCount--;

    if (Date.now() - lastReportMs < PROGRESS_INTERVAL_MS) return;
    lastReportMs = Date.now();
    catalog.setProgress(pack.id, { bytes: packBytes, progress: 1 - missingTileCount / pack.tileCount });
  };
}
