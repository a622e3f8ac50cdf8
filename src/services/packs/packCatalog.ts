import { isPackExpired } from '@/engine/tiles/packRules';
import type { PacksRepository } from '@/services/database/packs.repository';
import type { OfflinePack, PackErrorCode } from '@/types/offline';

import { PACK_ERROR_TEXT } from './PackError';

type PackChanges = Partial<Omit<OfflinePack, 'id' | 'routeId'>>;

/** The pack records, in memory and in the database. A change to a removed pack is ignored. */
export interface PackCatalog {
  loadPacks(): Promise<void>;
  /** Oldest first. */
  listPacks(): OfflinePack[];
  insertPack(pack: OfflinePack): Promise<void>;
  /** Writes to the database first, so a failed write changes nothing. */
  updatePack(packId: string, changes: PackChanges): Promise<void>;
  /** In memory only: after a kill, progress is measured from the files. */
  setProgress(packId: string, usage: Pick<OfflinePack, 'bytes' | 'progress'>): void;
  /** Takes effect at once, and never rejects. */
  markFailed(packId: string, errorCode: PackErrorCode): Promise<void>;
  markExpiredPacksStale(): void;
  /** In memory only, so that it works on a full disk. */
  removePack(packId: string): void;
}

export function createPackCatalog(
  repository: PacksRepository,
  onChange: (packs: OfflinePack[]) => void,
): PackCatalog {
  let packs: OfflinePack[] = [];

  function setPacks(nextPacks: OfflinePack[]): void {
    const now = new Date();
    packs = nextPacks.map((pack) =>
      pack.state === 'ready' && isPackExpired(pack, now) ? { ...pack, state: 'stale' } : pack,
    );
    onChange(packs);
  }

  function applyChanges(packId: string, changes: PackChanges): void {
    setPacks(packs.map((pack) => (pack.id === packId ? { ...pack, ...changes } : pack)));
  }

  async function updatePack(packId: string, changes: PackChanges): Promise<void> {
    const pack = packs.find(({ id }) => id === packId);
    if (!pack) return;
    const datedChanges = { ...changes, updatedAt: new Date().toISOString() };
    await repository.updatePack({ ...pack, ...datedChanges });
    applyChanges(packId, datedChanges);
  }

  return {
    updatePack,
    listPacks: () => packs,
    removePack: (packId) => setPacks(packs.filter(({ id }) => id !== packId)),
    markExpiredPacksStale: () => setPacks(packs),
    setProgress: (packId, { bytes, progress }) => applyChanges(packId, { bytes, progress }),

    async loadPacks() {
      // A row that is still `downloading` was interrupted by a kill.
      const savedPacks = await repository.listPacks();
      setPacks(
        savedPacks.map((pack) => (pack.state === 'downloading' ? { ...pack, state: 'queued' } : pack)),
      );
    },

    async insertPack(pack) {
      await repository.insertPack(pack);
      setPacks([...packs, pack]);
    },

    async markFailed(packId, errorCode) {
      const changes: PackChanges = { state: 'failed', errorCode, error: PACK_ERROR_TEXT[errorCode] };
      applyChanges(packId, changes);
      // A full disk fails this write too. The row then keeps its state, and the files are checked again before use.
      await updatePack(packId, changes).catch(() => undefined);
    },
  };
}
