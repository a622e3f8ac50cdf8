// Expo compiles only this file; tsx lets it import the TypeScript in plugins/.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import type { RuntimeConfig } from '@/types/services';

import { version } from './package.json';
import { readBuildSettings } from './plugins/readBuildSettings';
import { withBuildChecks } from './plugins/withBuildChecks';
import { withIosBackupExclusion } from './plugins/withIosBackupExclusion';
import { DARK_COLORS, LIGHT_COLORS } from './src/constants/theme';

const settings = readBuildSettings(process.env);
const applicationId = settings.variant === 'store' ? 'uk.fingerpost.app' : 'uk.fingerpost.app.preview';

const runtimeConfig: RuntimeConfig = {
  tileSource: settings.tileSource,
  userAgent: `Fingerpost/${version} (offline walking maps; ${settings.tileContact ?? applicationId})`,
};

const config: ExpoConfig = {
  name: 'Fingerpost',
  slug: 'fingerpost',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: runtimeConfig,
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(settings.buildNumber),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: settings.buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    permissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ],
    // Added by expo-network, expo-file-system and Expo's template for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fingerpost uses your location to start a walk from where you are and to show you on the map. It stays on your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/splash.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.androidMapsApiKey }],
  ],
};

export default withBuildChecks(withIosBackupExclusion(config), settings);
