import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

let config;
let androidManifest;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ANDROID_MAPS_API_KEY: 'test-key',
      TILE_CONTACT: 'https://example.org',
    },
  });
  config = JSON.parse(output);
  androidManifest = config._internal.modResults.android.manifest.manifest;
});

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) => path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]+android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

test('Android asks only for while-using location, network and vibration, libraries included', () => {
  const entries = androidManifest['uses-permission'].map((element) => element.$);
  const permissions = new Set(listLibraryPermissions());
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    else permissions.add(entry['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS asks only for while-using location', () => {
  const keys = Object.keys(config._internal.modResults.ios.infoPlist);

  expect(keys.filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('Android keeps the app out of cloud backups', () => {
  expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the Android map key comes from the environment', () => {
  expect(androidManifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
  });
});

test('the User-Agent names the app, its version and a contact', () => {
  expect(config.extra.userAgent).toBe(
    `Fingerpost/${config.version} (offline walking maps; https://example.org)`,
  );
});
