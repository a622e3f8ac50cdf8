import { createContext, useContext } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { AppStores } from '@/store/createStores';
import type { AppServices } from '@/types/services';
import type { Settings } from '@/types/settings';

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) throw new Error('useAppContext requires an AppContext provider.');
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

/** Subscribes to one store. `selector` must return a stable value, not a new object or array. */
export function useStoreState<Name extends keyof AppStores, Value>(
  storeName: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Value,
): Value {
  return useStore(useAppContext().stores[storeName], selector);
}

export function useSettings(): Settings {
  return useStoreState('settings', (state) => state.settings);
}

export function useIsOnline(): boolean {
  return useStoreState('network', (state) => state.isOnline);
}
