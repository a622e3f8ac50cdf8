import * as Location from 'expo-location';

import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const removeSubscription = jest.fn();
const POSITION = { lat: 53.37, lon: -1.816 };

function createLocation(accuracy: number | null = 8) {
  return { coords: { latitude: POSITION.lat, longitude: POSITION.lon, accuracy }, timestamp: 1234 };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 1234 });
  jest.clearAllMocks();
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  library.getCurrentPositionAsync.mockResolvedValue(createLocation());
  library.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
  library.watchHeadingAsync.mockResolvedValue({ remove: removeSubscription });
});

afterEach(() => jest.clearAllTimers());

describe('permission', () => {
  test.each([
    [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ granted: false }, 'denied'],
  ])('%j is reported as %s', async (response, expectedPermission) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await deviceLocation.getPermission()).toBe(expectedPermission);
  });

  test('is disabled when location services are off', async () => {
    library.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await deviceLocation.requestPermission()).toBe('disabled');
  });
});

describe('getCurrentPosition', () => {
  test('resolves to a new fix', async () => {
    expect(await deviceLocation.getCurrentPosition()).toEqual({ status: 'ok', position: POSITION });
  });

  test('uses a recent cached position without starting the GPS', async () => {
    library.getLastKnownPositionAsync.mockResolvedValue(createLocation());
    expect(await deviceLocation.getCurrentPosition()).toEqual({ status: 'ok', position: POSITION });
    expect(library.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('reports a denied permission', async () => {
    library.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await deviceLocation.getCurrentPosition()).toEqual({ status: 'denied' });
  });

  test('times out after 15 s', async () => {
    library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const result = deviceLocation.getCurrentPosition();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await result).toEqual({ status: 'unavailable' });
  });

  test('reports a provider error as unavailable', async () => {
    library.getCurrentPositionAsync.mockRejectedValue(new Error('No provider'));
    expect(await deviceLocation.getCurrentPosition()).toEqual({ status: 'unavailable' });
  });
});

describe('watchPosition', () => {
  test('requests a GPS fix every second, even when stationary', () => {
    deviceLocation.watchPosition(jest.fn());
    expect(library.watchPositionAsync.mock.calls[0][0]).toEqual({
      accuracy: Location.Accuracy.Highest,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  test.each([
    [8, 8],
    [null, null],
    [0, null],
    [-1, null],
  ])('reports an accuracy of %s as %s', (accuracy, expectedAccuracyM) => {
    const onFix = jest.fn();
    deviceLocation.watchPosition(onFix);
    const [, emitLocation] = library.watchPositionAsync.mock.calls[0];
    emitLocation(createLocation(accuracy));
    expect(onFix).toHaveBeenCalledWith({ ...POSITION, accuracyM: expectedAccuracyM, ts: 1234 });
  });

  test('drops an outdated first position, but no later one', () => {
    const onFix = jest.fn();
    deviceLocation.watchPosition(onFix);
    const [, emitLocation] = library.watchPositionAsync.mock.calls[0];
    jest.advanceTimersByTime(60_000);
    emitLocation(createLocation(8));
    emitLocation(createLocation(9));
    expect(onFix.mock.calls).toEqual([[expect.objectContaining({ accuracyM: 9 })]]);
  });

  test('replaces the subscription after a stream error', async () => {
    deviceLocation.watchPosition(jest.fn());
    const [, , emitError] = library.watchPositionAsync.mock.calls[0];
    emitError('Location unavailable');
    await jest.runAllTimersAsync();
    expect(removeSubscription).toHaveBeenCalledTimes(1);
    expect(library.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test('retries a subscription that was refused', async () => {
    library.watchPositionAsync.mockRejectedValueOnce(new Error('Services disabled'));
    deviceLocation.watchPosition(jest.fn());
    await jest.runAllTimersAsync();
    expect(library.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test('does not retry after unsubscribing', async () => {
    library.watchPositionAsync.mockRejectedValueOnce(new Error('Services disabled'));
    const unsubscribe = deviceLocation.watchPosition(jest.fn());
    unsubscribe();
    await jest.runAllTimersAsync();
    expect(library.watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  test('removes a subscription that opens after unsubscribing', async () => {
    const unsubscribe = deviceLocation.watchPosition(jest.fn());
    unsubscribe();
    await jest.runAllTimersAsync();
    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});

describe('watchHeading', () => {
  function collectHeadings(trueHeadings: number[], intervalMs: number) {
    const headings: number[] = [];
    deviceLocation.watchHeading((headingDeg) => headings.push(headingDeg));
    const [emitHeading] = library.watchHeadingAsync.mock.calls[0];
    for (const trueHeading of trueHeadings) {
      emitHeading({ trueHeading, magHeading: 123, accuracy: 3 });
      jest.advanceTimersByTime(intervalMs);
    }
    return headings;
  }

  test('reports only the last reading of a quick turn', () => {
    expect(collectHeadings([0, 30, 60, 90, 120], 50)).toEqual([120]);
  });

  test('drops changes under 10 degrees, also across north', () => {
    expect(collectHeadings([358, 3, 355, 20], 1000)).toEqual([358, 20]);
  });

  test('uses the magnetic heading until the true heading is known', () => {
    expect(collectHeadings([-1], 1000)).toEqual([123]);
  });
});
