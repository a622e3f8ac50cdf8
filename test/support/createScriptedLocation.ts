import type { LocationFix, LocationPermission, LocationService, Unsubscribe } from '@/types/location';

interface ScriptedLocation extends LocationService {
  permission: LocationPermission;
  emitFix(fix: LocationFix): void;
  emitHeading(headingDeg: number): void;
  countListeners(): number;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createScriptedLocation(permission: LocationPermission = 'granted'): ScriptedLocation {
  const fixListeners = new Set<(fix: LocationFix) => void>();
  const headingListeners = new Set<(headingDeg: number) => void>();
  const location: ScriptedLocation = {
    permission,
    requestPermission: async () => location.permission,
    getPermission: async () => location.permission,
    getCurrentPosition: async () => ({ status: 'unavailable' }),
    getLastKnownPosition: async () => null,
    watchPosition: (onFix) => addListener(fixListeners, onFix),
    watchHeading: (onHeading) => addListener(headingListeners, onHeading),
    emitFix: (fix) => fixListeners.forEach((listener) => listener(fix)),
    emitHeading: (headingDeg) => headingListeners.forEach((listener) => listener(headingDeg)),
    countListeners: () => fixListeners.size + headingListeners.size,
  };
  return location;
}
