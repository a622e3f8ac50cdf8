import pLimit from 'p-limit';

import { canReuseTiles } from '@/engine/tiles/packRules';
import type { PlannedTile } from '@/engine/tiles/planTiles';
import {
  doRangesOverlap,
  getTilePath,
  isTileInRange,
  listTileRanges,
  type TileRange,
} from '@/engine/tiles/tileGrid';
import { classifyTileImage } from '@/engine/tiles/tileImage';
import type { FileStore, OfflinePack } from '@/types/offline';

import type { PackCatalog } from './packCatalog';
import { readTileFile } from './packFiles';

type ReadLocalTile = (tile: PlannedTile) => Promise<Uint8Array | null>;

/** The tile ranges that `pack` shares with other recent packs, newest first. */
function listSharedRanges(
  pack: OfflinePack,
  allPacks: OfflinePack[],
): { source: OfflinePack; range: TileRange }[] {
  const now = new Date();
  const ownRanges = listTileRanges(pack.bbox);
  return allPacks
    .filter((source) => source.id !== pack.id && canReuseTiles(source, now))
    .sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt))
    .flatMap((source) => listTileRanges(source.bbox).map((range) => ({ source, range })))
    .filter(({ range }) => ownRanges.some((ownRange) => doRangesOverlap(range, ownRange)));
}

/** Reads tiles for `pack` from other packs, and dates `pack` by the oldest of them before returning its tile. */
export function createLocalTileReader(
  files: FileStore,
  catalog: PackCatalog,
  pack: OfflinePack,
): ReadLocalTile {
  const sharedRanges = listSharedRanges(pack, catalog.listPacks());
  const runSerially = pLimit(1);
  let fetchedAt = pack.fetchedAt;

  async function inheritAge(source: OfflinePack): Promise<void> {
    if (source.fetchedAt >= fetchedAt) return;
    await catalog.updatePack(pack.id, { fetchedAt: source.fetchedAt });
    fetchedAt = source.fetchedAt;
  }

  return async (tile) => {
    for (const { source } of sharedRanges.filter(({ range }) => isTileInRange(tile, range))) {
      const bytes = await readTileFile(files, getTilePath(source.id, tile));
      if (!bytes || (tile.containsRoute && classifyTileImage(bytes) !== 'detailed')) continue;
      await runSerially(inheritAge, source);
      return bytes;
    }
    return null;
  };
}
