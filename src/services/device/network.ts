import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Unsubscribe } from '@/types/location';

export function watchNetwork(onChange: (isOnline: boolean) => void): Unsubscribe {
  let lastIsOnline: boolean | null = null;
  let isSubscribed = true;

  /** Android emits on every change of signal strength, so repeats are dropped. */
  function reportState(state: NetworkState): void {
    const isOnline = state.isInternetReachable === true;
    if (isOnline === lastIsOnline) return;
    lastIsOnline = isOnline;
    onChange(isOnline);
  }

  const subscription = addNetworkStateListener(reportState);
  // On iOS this query can take 5 s, by which time an event may have reported a newer state.
  void getNetworkStateAsync().then((state) => {
    if (isSubscribed && lastIsOnline === null) reportState(state);
  });

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
