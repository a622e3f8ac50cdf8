import * as Location from 'expo-location';

import { getAngleBetweenDeg } from '@/engine/geo/compass';
import type { LatLon } from '@/types/geo';
import type {
  CurrentPositionResult,
  LocationFix,
  LocationPermission,
  LocationService,
  Unsubscribe,
} from '@/types/location';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_CACHED_POSITION_AGE_MS = 15_000;
/** A cached position this good plans a walk without waiting for the GPS. */
const RECENT_POSITION: Location.LocationLastKnownOptions = {
  maxAge: MAX_CACHED_POSITION_AGE_MS,
  requiredAccuracy: 50,
};
const RESUBSCRIBE_DELAY_MS = 3000;
/** The compass reports up to 20 times a second, and each report redraws the position marker. */
const MIN_HEADING_CHANGE_DEG = 10;
const HEADING_INTERVAL_MS = 250;

const WATCH_OPTIONS: Location.LocationOptions = {
  // BestForNavigation adds sensors that Apple advises using only on external power.
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // With any other value, a stationary phone gets no fixes.
  distanceInterval: 0,
  // Android's dialog asks for network location, and declining it would fail a watch that GPS alone can serve.
  mayShowUserSettingsDialog: false,
};

async function resolvePermission(response: Location.LocationPermissionResponse): Promise<LocationPermission> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  if (!response.granted) return 'denied';
  return response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse'
    ? 'approximate'
    : 'granted';
}

async function requestPermission(): Promise<LocationPermission> {
  return resolvePermission(await Location.requestForegroundPermissionsAsync());
}

function toPosition({ coords }: Location.LocationObject): LatLon {
  return { lat: coords.latitude, lon: coords.longitude };
}

function toFix(location: Location.LocationObject): LocationFix {
  // An unknown accuracy is negative on iOS and 0 on Android.
  const { accuracy } = location.coords;
  return {
    ...toPosition(location),
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    ts: location.timestamp,
  };
}

/** Resolves to null on timeout, for which expo-location has no option. */
async function fetchLocation(): Promise<Location.LocationObject | null> {
  const recentLocation = await Location.getLastKnownPositionAsync(RECENT_POSITION);
  if (recentLocation) return recentLocation;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function getCurrentPosition(): Promise<CurrentPositionResult> {
  const permission = await requestPermission();
  if (permission === 'disabled') return { status: 'unavailable' };
  if (permission !== 'granted') return { status: permission };
  const location = await fetchLocation().catch(() => null);
  return location ? { status: 'ok', position: toPosition(location) } : { status: 'unavailable' };
}

/** Resubscribes after a failure, because on iOS any error ends the stream. */
function subscribeWithRetry(
  subscribe: (onError: () => void) => Promise<Location.LocationSubscription>,
): Unsubscribe {
  let subscription: Promise<Location.LocationSubscription | void>;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isActive = true;

  function closeSubscription(): void {
    clearTimeout(retryTimer);
    void subscription.then((opened) => opened?.remove());
  }

  function handleError(): void {
    closeSubscription();
    if (isActive) retryTimer = setTimeout(openSubscription, RESUBSCRIBE_DELAY_MS);
  }

  function openSubscription(): void {
    subscription = subscribe(handleError).catch(handleError);
  }

  openSubscription();
  return () => {
    isActive = false;
    closeSubscription();
  };
}

function watchPosition(onFix: (fix: LocationFix) => void): Unsubscribe {
  let isFirstLocation = true;

  // A watch can begin with a cached position of any age. Only that one is checked, since the clock may be wrong.
  function handleLocation(location: Location.LocationObject): void {
    const isOutdated = isFirstLocation && Date.now() - location.timestamp > MAX_CACHED_POSITION_AGE_MS;
    isFirstLocation = false;
    if (!isOutdated) onFix(toFix(location));
  }

  return subscribeWithRetry((onError) => Location.watchPositionAsync(WATCH_OPTIONS, handleLocation, onError));
}

function watchHeading(onHeading: (headingDeg: number) => void): Unsubscribe {
  let latestDeg: number | null = null;
  let reportedDeg: number | null = null;

  // Sampling, unlike dropping events, still delivers the last reading of a turn.
  const sampleTimer = setInterval(() => {
    if (latestDeg === null) return;
    if (reportedDeg !== null && getAngleBetweenDeg(reportedDeg, latestDeg) < MIN_HEADING_CHANGE_DEG) return;
    reportedDeg = latestDeg;
    onHeading(latestDeg);
  }, HEADING_INTERVAL_MS);

  const unsubscribe = subscribeWithRetry((onError) =>
    Location.watchHeadingAsync(({ trueHeading, magHeading }) => {
      // trueHeading is -1 until the device knows its magnetic declination.
      latestDeg = trueHeading >= 0 ? trueHeading : magHeading;
    }, onError),
  );
  return () => {
    clearInterval(sampleTimer);
    unsubscribe();
  };
}

export const deviceLocation: LocationService = {
  requestPermission,
  getPermission: async () => resolvePermission(await Location.getForegroundPermissionsAsync()),
  getCurrentPosition,
  async getLastKnownPosition() {
    // Rejects when permission has not been granted.
    const location = await Location.getLastKnownPositionAsync().catch(() => null);
    return location && toPosition(location);
  },
  watchPosition,
  watchHeading,
};
