import type { SQLiteDatabase } from 'expo-sqlite';
import type { ComponentType } from 'react';

import type { BundleReader } from './bundle';
import type { NamedPoint } from './geo';
import type { LocationService, Unsubscribe } from './location';
import type { MapViewProps } from './map';
import type { FetchTile, FileStore, TileSource } from './offline';

export type SqlConnection = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;

export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** The `extra` section of app.config.ts, validated at build time and read by the phone entry. */
export interface RuntimeConfig {
  tileSource: TileSource;
  userAgent: string;
}

/** Everything that the app needs from the device. Each entry point supplies one implementation. */
export interface AppServices {
  openDatabase(): Promise<SqlConnection>;
  createId(): string;
  bundle: BundleReader;
  MapView: ComponentType<MapViewProps>;
  tileSource: TileSource;
  fetchTile: FetchTile;
  files: FileStore;
  location: LocationService;
  /** Calls `onChange` with the current state as soon as it is known, and on each change. */
  watchNetwork(onChange: (isOnline: boolean) => void): Unsubscribe;
  triggerHapticPulse(): void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  openDeviceSettings(): Promise<void>;
  openInMapsApp(destination: NamedPoint): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  copyText(text: string): Promise<void>;
}
