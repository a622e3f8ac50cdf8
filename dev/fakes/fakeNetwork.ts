import type { Unsubscribe } from '@/types/location';

import { simulatorStore } from '../simulator/simulator.store';

export function watchNetwork(onChange: (isOnline: boolean) => void): Unsubscribe {
  return simulatorStore.subscribe((state) => !state.isAirplaneMode, onChange, { fireImmediately: true });
}

/** Requests a tile under the simulator's airplane mode and tile server fault. */
export async function fetchTile(url: string, signal: AbortSignal): Promise<Response> {
  const { isAirplaneMode, tileFault } = simulatorStore.getState();
  if (isAirplaneMode) throw new TypeError('Network request failed');
  return fetch(tileFault === 'none' ? url : `${url}?fault=${tileFault}`, { signal });
}
