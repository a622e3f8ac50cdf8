import { expect } from '@jest/globals';

import { isPackUsable } from '@/engine/tiles/packRules';
import { getTilePath, listTiles } from '@/engine/tiles/tileGrid';
import type { PacksState } from '@/store/packs.store';
import type { OfflinePack } from '@/types/offline';

import type { MemoryFileStore } from '../createMemoryFileStore';

export function listTilePaths(pack: OfflinePack): string[] {
  return listTiles(pack.bbox).map((tile) => getTilePath(pack.id, tile));
}

/** No pack is falsely ready, no file is stray, and the storage total equals the bytes on disk. */
export function expectStateToMatchDisk(state: PacksState, files: MemoryFileStore): void {
  const packs = [...Object.values(state.packs), ...Object.values(state.refreshes)] as OfflinePack[];
  const allowedPaths = new Set(packs.flatMap(listTilePaths));
  const requiredPaths = packs.filter(isPackUsable).flatMap(listTilePaths);

  expect({
    missingPaths: requiredPaths.filter((path) => !files.contents.has(path)),
    strayPaths: [...files.contents.keys()].filter((path) => !allowedPaths.has(path)),
    totalBytes: state.totalBytes,
  }).toEqual({ missingPaths: [], strayPaths: [], totalBytes: files.getUsedBytes() });
}
