import pLimit from 'p-limit';

import { isPackUsable, PACKS_DIRECTORY } from '@/engine/tiles/packRules';
import { type PlannedTile, planTiles } from '@/engine/tiles/planTiles';
import { listTiles } from '@/engine/tiles/tileGrid';
import type { PacksRepository } from '@/services/database/packs.repository';
import type { LatLonTuple } from '@/types/geo';
import type { PathSource } from '@/types/graph';
import type { OfflinePack, PackErrorCode } from '@/types/offline';
import type { AppServices } from '@/types/services';

import { createQueuedPack } from './createQueuedPack';
import { downloadPack } from './downloadPack';
import { createDownloadQueue } from './downloadQueue';
import { createPackCatalog } from './packCatalog';
import { deleteOrphanedFiles, deletePackFiles, hasSentinelTile, reconcilePackFiles } from './packFiles';
import { createTileClient, type RequestTiming } from './tileClient';
import { verifyPackFiles } from './verifyPackFiles';

export interface PackManagerOptions {
  repository: PacksRepository;
  services: Pick<AppServices, 'createId' | 'fetchTile' | 'files' | 'tileSource' | 'watchNetwork'>;
  pathSource: PathSource;
  getRouteGeometry(routeId: string): Promise<LatLonTuple[] | null>;
  requestTiming?: RequestTiming;
}

export interface PackManager {
  /** Resolves after one query. Clean-up and interrupted downloads continue in the background. */
  load(): Promise<void>;
  /** Queues whatever the route needs: a first download, a retry, a repair or a refresh. */
  startDownload(routeId: string): Promise<void>;
  /** Deletes an unfinished download. A pack under refresh or repair keeps its tiles. */
  cancelDownload(routeId: string): Promise<void>;
  /** Makes no network request. A damaged pack becomes `failed`, and `startDownload` repairs it. */
  verifyPack(routeId: string): Promise<void>;
  deletePack(routeId: string): Promise<void>;
  deleteAllPacks(): Promise<void>;
}

/** Failures that are retried without the user, at launch and when the connection returns. */
const RESUMABLE_ERROR_CODES: (PackErrorCode | null)[] = ['network', 'storage'];

function logMaintenanceFailure(error: unknown): void {
  console.warn('Pack maintenance failed; it runs again at launch.', error);
}

export function createPackManager(
  options: PackManagerOptions,
  onChange: (packs: OfflinePack[]) => void,
): PackManager {
  const { repository, services, pathSource, getRouteGeometry, requestTiming } = options;
  const { files } = services;
  const catalog = createPackCatalog(repository, onChange);
  const tileClient = createTileClient(services, requestTiming);
  const context = {
    files,
    catalog,
    tileClient,
    pathSource,
    maxConnections: services.tileSource.maxConnections,
  };
  const runExclusively = pLimit(1);
  const queue = createDownloadQueue(
    catalog,
    async (pack, signal) => downloadPack(context, { pack, signal, tiles: await planPackTiles(pack) }),
    () => runInBackground(deleteReplacedPacks),
  );

  function runInBackground(task: () => Promise<void>): void {
    runExclusively(task).catch(logMaintenanceFailure);
  }

  function listRoutePacks(routeId: string): OfflinePack[] {
    return catalog.listPacks().filter((pack) => pack.routeId === routeId);
  }

  async function loadGeometry(routeId: string): Promise<LatLonTuple[]> {
    const geometry = await getRouteGeometry(routeId);
    if (!geometry) throw new Error(`No route has id ${routeId}.`);
    return geometry;
  }

  async function planPackTiles(pack: OfflinePack): Promise<PlannedTile[]> {
    return planTiles(pack.bbox, await loadGeometry(pack.routeId));
  }

  /** Files go before the row, because SQLite needs free space even to delete. */
  async function deletePacks(packs: OfflinePack[]): Promise<void> {
    for (const pack of packs) {
      catalog.removePack(pack.id);
      await queue.stopDownload(pack.id);
      await deletePackFiles(files, pack);
      await repository.deletePack(pack.id).catch(logMaintenanceFailure);
    }
  }

  function deleteReplacedPacks(): Promise<void> {
    const packs = catalog.listPacks();
    const newestPacks = new Map(packs.map((pack) => [pack.routeId, pack]));
    return deletePacks(
      packs.filter(
        (pack) => newestPacks.get(pack.routeId) !== pack && isPackUsable(newestPacks.get(pack.routeId)),
      ),
    );
  }

  /** Measures a pack whose download or deletion may have been interrupted. */
  async function recoverPack(pack: OfflinePack): Promise<void> {
    if (isPackUsable(pack) && (await hasSentinelTile(files, pack))) return;
    const scan = await reconcilePackFiles(files, pack.id, listTiles(pack.bbox));
    const wereFilesDeleted = scan.bytes === 0 && pack.bytes > 0;
    if (wereFilesDeleted) return deletePacks([pack]);
    catalog.setProgress(pack.id, scan);
    if (isPackUsable(pack)) await catalog.markFailed(pack.id, 'damaged');
  }

  async function requeuePacks(packs: OfflinePack[]): Promise<void> {
    for (const pack of packs) {
      const fetchedAt = pack.bytes > 0 ? pack.fetchedAt : new Date().toISOString();
      await catalog.updatePack(pack.id, { state: 'queued', error: null, errorCode: null, fetchedAt });
      queue.startNextDownload();
    }
  }

  function resumeFailedPacks(): Promise<void> {
    return requeuePacks(catalog.listPacks().filter((pack) => RESUMABLE_ERROR_CODES.includes(pack.errorCode)));
  }

  async function startDownload(routeId: string): Promise<void> {
    const pack = listRoutePacks(routeId).at(-1);
    if (pack?.state === 'failed') return requeuePacks([pack]);
    if (pack && pack.state !== 'stale') return;
    await catalog.insertPack(createQueuedPack(services.createId(), routeId, await loadGeometry(routeId)));
    queue.startNextDownload();
  }

  async function cancelDownload(routeId: string): Promise<void> {
    const pack = listRoutePacks(routeId).at(-1);
    if (!pack || isPackUsable(pack)) return;
    if (pack.completedAt === null) return deletePacks([pack]);
    await queue.stopDownload(pack.id);
    if (!isPackUsable(listRoutePacks(routeId).at(-1))) await catalog.markFailed(pack.id, 'damaged');
  }

  async function verifyPack(routeId: string): Promise<void> {
    const pack = listRoutePacks(routeId).at(0);
    if (pack && isPackUsable(pack)) await verifyPackFiles(files, catalog, pack, await planPackTiles(pack));
  }

  return {
    async load() {
      await catalog.loadPacks();
      for (const pack of catalog.listPacks()) runInBackground(() => recoverPack(pack));
      runInBackground(deleteReplacedPacks);
      runInBackground(() => deleteOrphanedFiles(files, catalog.listPacks()));
      runInBackground(async () => queue.startNextDownload());
      services.watchNetwork((isOnline) => {
        catalog.markExpiredPacksStale();
        if (isOnline) runInBackground(resumeFailedPacks);
      });
    },
    startDownload: (routeId) => runExclusively(startDownload, routeId),
    cancelDownload: (routeId) => runExclusively(cancelDownload, routeId),
    verifyPack: (routeId) => runExclusively(verifyPack, routeId),
    deletePack: (routeId) => runExclusively(() => deletePacks(listRoutePacks(routeId))),
    deleteAllPacks: () =>
      runExclusively(async () => {
        await deletePacks(catalog.listPacks());
        await files.deletePath(PACKS_DIRECTORY);
      }),
  };
}
