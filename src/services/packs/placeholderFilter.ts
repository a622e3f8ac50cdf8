import { strFromU8 } from 'fflate';

import { hasPathsInTile } from '@/engine/tiles/hasPathsInTile';
import type { PlannedTile } from '@/engine/tiles/planTiles';
import { getTileKey } from '@/engine/tiles/tileGrid';
import type { PathSource } from '@/types/graph';

import { PackError } from './PackError';
import type { TileImage } from './tileClient';

export interface PlaceholderFilter {
  /** Requests `tile`, and rejects with PackError when the response is a placeholder. */
  requestGenuineTile(tile: PlannedTile): Promise<Uint8Array>;
  /** Tiles that were accepted before their image proved to be a placeholder. */
  listRevokedTiles(): PlannedTile[];
}

function getImageKey(image: TileImage): string {
  return strFromU8(image.bytes, true);
}

/**
 * Open sea, a featureless moor and a provider's placeholder are all one-colour images of the same size,
 * so a uniform tile is judged by where it lies and by how the provider answers other requests.
 */
export function createPlaceholderFilter(
  tiles: PlannedTile[],
  pathSource: PathSource,
  requestTile: (tile: PlannedTile) => Promise<TileImage>,
): PlaceholderFilter {
  const controlTile = tiles.findLast((tile) => tile.containsRoute) ?? tiles[0];
  const acceptedTilesByImage = new Map<string, PlannedTile[]>();
  const placeholderImages = new Set<string>();

  async function isDetailExpected(tile: PlannedTile): Promise<boolean> {
    // An unreadable path cell is no evidence either way, and must not block the download.
    return tile.containsRoute || hasPathsInTile(pathSource, tile).catch(() => false);
  }

  /** A working provider repeats the uniform image for `tile`, and still sends detail for `controlTile`. */
  async function isConfirmedByProvider(tile: PlannedTile, imageKey: string): Promise<boolean> {
    return !(await requestTile(controlTile)).isUniform && getImageKey(await requestTile(tile)) === imageKey;
  }

  async function isPlaceholder(tile: PlannedTile, imageKey: string): Promise<boolean> {
    if (placeholderImages.has(imageKey) || (await isDetailExpected(tile))) return true;
    return !acceptedTilesByImage.has(imageKey) && !(await isConfirmedByProvider(tile, imageKey));
  }

  return {
    async requestGenuineTile(tile) {
      const image = await requestTile(tile);
      if (!image.isUniform) return image.bytes;

      const imageKey = getImageKey(image);
      if (await isPlaceholder(tile, imageKey)) {
        placeholderImages.add(imageKey);
        throw new PackError('placeholder', `Tile ${getTileKey(tile)} is a blank placeholder.`);
      }
      acceptedTilesByImage.set(imageKey, [...(acceptedTilesByImage.get(imageKey) ?? []), tile]);
      return image.bytes;
    },

    listRevokedTiles: () =>
      [...placeholderImages].flatMap((imageKey) => acceptedTilesByImage.get(imageKey) ?? []),
  };
}
