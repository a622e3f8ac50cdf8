import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPackManager, type PackManager, type PackManagerOptions } from '@/services/packs/packManager';
import type { OfflinePack } from '@/types/offline';

type PacksByRouteId = Partial<Record<string, OfflinePack>>;

interface PacksData {
  packs: PacksByRouteId;
  /** Replacements for stale packs. The entry in `packs` stays in use until its replacement is ready. */
  refreshes: PacksByRouteId;
  /** Bytes on disk, unfinished downloads included. */
  totalBytes: number;
}

export type PacksState = PacksData & PackManager;
export type PacksStore = StoreApi<PacksState>;

function indexPacks(packsOldestFirst: OfflinePack[]): PacksData {
  const data: PacksData = { packs: {}, refreshes: {}, totalBytes: 0 };
  for (const pack of packsOldestFirst) {
    const index = data.packs[pack.routeId] ? data.refreshes : data.packs;
    index[pack.routeId] = pack;
    data.totalBytes += pack.bytes;
  }
  return data;
}

export function createPacksStore(options: PackManagerOptions): PacksStore {
  return createStore<PacksState>()((set) => ({
    ...indexPacks([]),
    ...createPackManager(options, (packs) => set(indexPacks(packs))),
  }));
}
