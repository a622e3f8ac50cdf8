import type { PlannedTile } from '@/engine/tiles/planTiles';
import type { FileStore, OfflinePack } from '@/types/offline';

import type { PackCatalog } from './packCatalog';
import { reconcilePackFiles } from './packFiles';

/**
 * Checks that a finished pack still has every tile, that their sizes add up, and that the tiles on the
 * route are whole images. The others are read only after a mismatch, because the user is waiting.
 */
export async function verifyPackFiles(
  files: FileStore,
  catalog: PackCatalog,
  pack: OfflinePack,
  tiles: PlannedTile[],
): Promise<void> {
  const quickScan = await reconcilePackFiles(files, pack.id, tiles, (tile) => tile.proximity === 'on_route');
  if (quickScan.missingTiles.length === 0 && quickScan.bytes === pack.bytes) return;

  const fullScan = await reconcilePackFiles(files, pack.id, tiles, () => true);
  catalog.setProgress(pack.id, fullScan);
  if (fullScan.missingTiles.length > 0) await catalog.markFailed(pack.id, 'damaged');
}
