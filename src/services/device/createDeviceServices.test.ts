import { fetch } from 'expo/fetch';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createDeviceServices } from './createDeviceServices';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { userAgent: 'Fingerpost/1.2.3', tileSource: { maxConnections: 3 } } },
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

const services = createDeviceServices({ manifest: {}, assets: {} });

beforeEach(() => jest.clearAllMocks());

test('the tile source comes from the app config', () => {
  expect(services.tileSource).toEqual({ maxConnections: 3 });
});

test('a tile request names the app, sends no cookies and can be aborted', async () => {
  const { signal } = new AbortController();

  await services.fetchTile('https://tiles.test/10/1/2.png', signal);

  expect(fetch).toHaveBeenCalledWith('https://tiles.test/10/1/2.png', {
    headers: expect.objectContaining({ 'User-Agent': 'Fingerpost/1.2.3' }),
    credentials: 'omit',
    signal,
  });
});

test('the database keeps the file name that installed apps use', async () => {
  await services.openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('fingerpost.db', expect.anything());
});

test('the database does not share a connection with a failed start-up', async () => {
  await services.openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith(expect.anything(), { useNewConnection: true });
});

test('the haptic pulse is the warning pattern', () => {
  services.triggerHapticPulse();

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Warning);
});

test('releasing one wake lock leaves another held', () => {
  const releaseFirstLock = services.acquireWakeLock();
  services.acquireWakeLock();

  releaseFirstLock();

  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});

test('the device settings open through expo-linking', async () => {
  await services.openDeviceSettings();

  expect(openSettings).toHaveBeenCalled();
});

test.each([
  ['ios', 'https://maps.apple.com/?ll=51.477800,0.000000&q=Fox%20%26%20Hounds%20%28rear%29'],
  ['android', 'geo:51.477800,0.000000?q=51.477800,0.000000(Fox%20%26%20Hounds%20%28rear%29)'],
])('the maps app on %s opens at a labelled position', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await services.openInMapsApp({ lat: 51.4778, lon: 1e-7, name: 'Fox & Hounds (rear)' });

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('text is copied to the clipboard', async () => {
  await services.copyText('SK 123 853');

  expect(setStringAsync).toHaveBeenCalledWith('SK 123 853');
});

test('a refused clipboard write is rejected', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(false);

  await expect(services.copyText('SK 123 853')).rejects.toThrow();
});
