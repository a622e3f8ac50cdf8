import type { LatLon } from './geo';

export interface LocationFix extends LatLon {
  accuracyM: number | null;
  /** Unix time in milliseconds. */
  ts: number;
}

/** `approximate` is a granted permission without precise location; `disabled` is location switched off. */
export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'disabled';

export type CurrentPositionResult =
  | { status: 'ok'; position: LatLon }
  | { status: 'denied' }
  | { status: 'approximate' }
  | { status: 'unavailable' };

export type Unsubscribe = () => void;

export interface LocationService {
  /** Prompts if the user has not yet answered. */
  requestPermission(): Promise<LocationPermission>;
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  /** Requests permission, then one fix; a timeout resolves to `unavailable`. */
  getCurrentPosition(): Promise<CurrentPositionResult>;
  getLastKnownPosition(): Promise<LatLon | null>;
  watchPosition(onFix: (fix: LocationFix) => void): Unsubscribe;
  /** Compass heading in degrees clockwise from true north. */
  watchHeading(onHeading: (headingDeg: number) => void): Unsubscribe;
}
