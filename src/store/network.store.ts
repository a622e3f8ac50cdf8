import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/types/services';

export interface NetworkState {
  isOnline: boolean;
}

/** Assumes a connection until the device reports, which can take seconds on iOS. */
export function createNetworkStore(services: Pick<AppServices, 'watchNetwork'>): StoreApi<NetworkState> {
  const store = createStore<NetworkState>(() => ({ isOnline: true }));
  services.watchNetwork((isOnline) => store.setState({ isOnline }));
  return store;
}
