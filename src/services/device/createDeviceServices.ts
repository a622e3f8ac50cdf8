import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import type { BundleAssetTable } from '@/types/bundle';
import type { AppServices, RuntimeConfig } from '@/types/services';

import { createDeviceBundleReader } from './bundleReader';
import { copyText } from './clipboard';
import { openDeviceDatabase } from './database';
import { deviceFiles } from './files';
import { triggerHapticPulse } from './haptics';
import { deviceLocation } from './location';
import { NativeMapView } from './map/NativeMapView';
import { openInMapsApp } from './mapsApp';
import { watchNetwork } from './network';
import { shareFile } from './sharing';
import { createTileFetcher } from './tileFetcher';
import { acquireWakeLock } from './wakeLock';

export function createDeviceServices(assetTable: BundleAssetTable): AppServices {
  const { tileSource, userAgent } = Constants.expoConfig?.extra as RuntimeConfig;
  return {
    openDatabase: openDeviceDatabase,
    createId: randomUUID,
    bundle: createDeviceBundleReader(assetTable),
    MapView: NativeMapView,
    tileSource,
    fetchTile: createTileFetcher(userAgent),
    files: deviceFiles,
    location: deviceLocation,
    watchNetwork,
    triggerHapticPulse,
    acquireWakeLock,
    openDeviceSettings: openSettings,
    openInMapsApp,
    shareFile,
    copyText,
  };
}
