import pLimit from 'p-limit';

import { getPackDirectory, PACKS_DIRECTORY } from '@/engine/tiles/packRules';
import { getTilePath, listTileRanges } from '@/engine/tiles/tileGrid';
import { isCompleteImage } from '@/engine/tiles/tileImage';
import type { FileStore, OfflinePack, TileCoordinates } from '@/types/offline';

/** What a pack's directory holds. */
export interface PackScan<Tile> {
  missingTiles: Tile[];
  bytes: number;
  progress: number;
}

const TEMPORARY_SUFFIX = '.part';
const READ_CONCURRENCY = 8;

/** The tile's own path never holds a partial file, whenever the process is killed. */
export async function writeTileFile(files: FileStore, path: string, bytes: Uint8Array): Promise<void> {
  await files.writeFile(path + TEMPORARY_SUFFIX, bytes);
  await files.moveFile(path + TEMPORARY_SUFFIX, path);
}

/** Null when the file is missing, unreadable or not a complete image. */
export async function readTileFile(files: FileStore, path: string): Promise<Uint8Array | null> {
  const bytes = await files.readFile(path).catch(() => null);
  return bytes && isCompleteImage(bytes) ? bytes : null;
}

/**
 * Compares a pack's directory with `tiles`, reading those that `shouldValidate` selects. Deletes invalid
 * tiles and all other files, temporary ones included, so no tile may be written while it runs.
 */
export async function reconcilePackFiles<Tile extends TileCoordinates>(
  files: FileStore,
  packId: string,
  tiles: Tile[],
  shouldValidate: (tile: Tile) => boolean = () => false,
): Promise<PackScan<Tile>> {
  const missingTilesByPath = new Map(tiles.map((tile) => [getTilePath(packId, tile), tile]));

  async function isValidTileFile(path: string): Promise<boolean> {
    const tile = missingTilesByPath.get(path);
    return tile !== undefined && (!shouldValidate(tile) || (await readTileFile(files, path)) !== null);
  }

  let bytes = 0;
  await pLimit(READ_CONCURRENCY).map(await files.listFiles(getPackDirectory(packId)), async (file) => {
    if (await isValidTileFile(file.path)) {
      missingTilesByPath.delete(file.path);
      bytes += file.bytes;
    } else {
      await files.deletePath(file.path);
    }
  });
  const missingTiles = [...missingTilesByPath.values()];
  return { missingTiles, bytes, progress: 1 - missingTiles.length / tiles.length };
}

/** The tile that `deletePackFiles` deletes first, whose absence marks an interrupted deletion. */
function getSentinelTile(pack: OfflinePack): TileCoordinates {
  const { z, minX, minY } = listTileRanges(pack.bbox)[0];
  return { z, x: minX, y: minY };
}

export async function hasSentinelTile(files: FileStore, pack: OfflinePack): Promise<boolean> {
  const { z, x, y } = getSentinelTile(pack);
  return (await files.listChildNames(`${getPackDirectory(pack.id)}/${z}/${x}`)).includes(String(y));
}

export async function deletePackFiles(files: FileStore, pack: OfflinePack): Promise<void> {
  await files.deletePath(getTilePath(pack.id, getSentinelTile(pack)));
  await files.deletePath(getPackDirectory(pack.id));
}

/** Deletes the directories that a kill left behind after their route was deleted. */
export async function deleteOrphanedFiles(files: FileStore, packs: OfflinePack[]): Promise<void> {
  const knownIds = new Set(packs.map((pack) => pack.id));
  for (const name of await files.listChildNames(PACKS_DIRECTORY)) {
    if (!knownIds.has(name)) await files.deletePath(getPackDirectory(name));
  }
}
