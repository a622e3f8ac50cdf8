import type { OfflinePack } from '@/types/offline';

import type { PackCatalog } from './packCatalog';
import { PackError } from './PackError';

export interface DownloadQueue {
  /** Starts the oldest queued pack, unless a download is running. */
  startNextDownload(): void;
  /** Resolves once nothing more will be written for `packId`. The caller decides the pack's next state. */
  stopDownload(packId: string): Promise<void>;
}

/** Downloads one pack at a time, so that the tile source's connection limit holds across packs. */
export function createDownloadQueue(
  catalog: PackCatalog,
  downloadPack: (pack: OfflinePack, signal: AbortSignal) => Promise<void>,
  onPackReady: () => void,
): DownloadQueue {
  let activeDownload: { packId: string; controller: AbortController; completion: Promise<void> } | null =
    null;

  async function runDownload(pack: OfflinePack, signal: AbortSignal): Promise<void> {
    try {
      await catalog.updatePack(pack.id, { state: 'downloading' });
      await downloadPack(pack, signal);
      await catalog.updatePack(pack.id, { state: 'ready', completedAt: new Date().toISOString() });
      onPackReady();
    } catch (error) {
      // Network errors arrive as PackError, so any other comes from the file system or the database.
      if (!signal.aborted)
        await catalog.markFailed(pack.id, error instanceof PackError ? error.code : 'storage');
    }
  }

  function startNextDownload(): void {
    const pack = catalog.listPacks().find(({ state }) => state === 'queued');
    if (activeDownload || !pack) return;
    const controller = new AbortController();
    const completion = runDownload(pack, controller.signal).finally(() => {
      activeDownload = null;
      startNextDownload();
    });
    activeDownload = { packId: pack.id, controller, completion };
  }

  return {
    startNextDownload,
    async stopDownload(packId) {
      if (activeDownload?.packId !== packId) return;
      activeDownload.controller.abort();
      await activeDownload.completion;
    },
  };
}
