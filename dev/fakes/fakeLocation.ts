import type { LocationPermission, LocationService } from '@/types/location';

import { simulatorStore } from '../simulator/simulator.store';

async function getPermission(): Promise<LocationPermission> {
  return simulatorStore.getState().permission;
}

export const fakeLocation: LocationService = {
  getPermission,
  requestPermission: getPermission,
  async getCurrentPosition() {
    const { permission, position } = simulatorStore.getState();
    if (permission === 'granted') return { status: 'ok', position };
    return { status: permission === 'disabled' ? 'unavailable' : permission };
  },
  async getLastKnownPosition() {
    const { permission, position } = simulatorStore.getState();
    return permission === 'granted' ? position : null;
  },
  watchPosition: (onFix) =>
    simulatorStore.subscribe(
      (state) => state.lastFix,
      (fix) => fix && onFix(fix),
    ),
  watchHeading: (onHeading) =>
    simulatorStore.subscribe((state) => state.headingDeg, onHeading, { fireImmediately: true }),
};
