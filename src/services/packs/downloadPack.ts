import pLimit from 'p-limit';

import { BYTES_PER_MEGABYTE } from '@/engine/format/formatMegabytes';
import { estimateTileBytes } from '@/engine/tiles/packRules';
import type { PlannedTile } from '@/engine/tiles/planTiles';
import { getTilePath } from '@/engine/tiles/tileGrid';
import type { PathSource } from '@/types/graph';
import type { FileStore, OfflinePack } from '@/types/offline';

import { createLocalTileReader } from './localTileReader';
import type { PackCatalog } from './packCatalog';
import { PackError } from './PackError';
import { type PackScan, reconcilePackFiles } from './packFiles';
import { createPlaceholderFilter } from './placeholderFilter';
import type { TileClient } from './tileClient';
import { createTileWriter } from './tileWriter';

export interface DownloadContext {
  files: FileStore;
  catalog: PackCatalog;
  tileClient: TileClient;
  pathSource: PathSource;
  maxConnections: number;
}

interface DownloadJob {
  pack: OfflinePack;
  tiles: PlannedTile[];
  signal: AbortSignal;
}

/** Left free for the database, which navigation writes to. */
const RESERVED_BYTES = 20 * BYTES_PER_MEGABYTE;
/** A connection starts its next request while the previous tile is still being written. */
const TASKS_PER_CONNECTION = 2;

async function assertFreeSpace(files: FileStore, missingTileCount: number): Promise<void> {
  const requiredBytes = estimateTileBytes(missingTileCount) + RESERVED_BYTES;
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new PackError('storage', `${requiredBytes} bytes are required and ${freeBytes} are free.`);
  }
}

/** The first failure aborts the other tiles, and is rethrown once no write is pending. */
async function saveMissingTiles(
  context: DownloadContext,
  job: DownloadJob,
  scan: PackScan<PlannedTile>,
): Promise<void> {
  const { files, catalog, tileClient, pathSource, maxConnections } = context;
  const failureController = new AbortController();
  const signal = AbortSignal.any([job.signal, failureController.signal]);
  const limitConnections = pLimit(maxConnections);
  const readLocalTile = createLocalTileReader(files, catalog, job.pack);
  const writeTile = createTileWriter(files, catalog, job.pack, scan);
  const filter = createPlaceholderFilter(job.tiles, pathSource, (tile) =>
    tileClient.requestTile(tile, signal),
  );
  const errors: unknown[] = [];

  function fetchRemoteTile(tile: PlannedTile): Promise<Uint8Array> {
    return limitConnections(() => tileClient.runWithRetries(() => filter.requestGenuineTile(tile), signal));
  }

  await pLimit(maxConnections * TASKS_PER_CONNECTION).map(scan.missingTiles, async (tile) => {
    if (signal.aborted) return;
    try {
      await writeTile(tile, (await readLocalTile(tile)) ?? (await fetchRemoteTile(tile)));
    } catch (error) {
      errors.push(error);
      failureController.abort();
    }
  });

  const revokedTiles = filter.listRevokedTiles();
  for (const tile of revokedTiles) await files.deletePath(getTilePath(job.pack.id, tile));
  if (errors.length > 0) throw errors[0];
  if (revokedTiles.length > 0)
    throw new PackError('placeholder', `${revokedTiles.length} tiles were placeholders.`);
}

/** Resolves once every tile is on disk. However it ends, it leaves only whole tiles, and the catalog has their size. */
export async function downloadPack(context: DownloadContext, job: DownloadJob): Promise<void> {
  const { files, catalog } = context;
  const { pack, tiles, signal } = job;

  // Tiles from an earlier run are read again, because a power cut can damage a file after its rename.
  let scan = await reconcilePackFiles(files, pack.id, tiles, () => !signal.aborted);
  catalog.setProgress(pack.id, scan);
  await assertFreeSpace(files, scan.missingTiles.length);
  try {
    await saveMissingTiles(context, job, scan);
  } finally {
    scan = await reconcilePackFiles(files, pack.id, tiles);
    catalog.setProgress(pack.id, scan);
  }
  if (scan.missingTiles.length > 0)
    throw new PackError('damaged', `${scan.missingTiles.length} tiles are missing.`);
}
