import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';

import type { AppServices } from '@/types/services';

import { createMemoryFileStore } from './createMemoryFileStore';
import { createScriptedLocation } from './createScriptedLocation';
import { createTestConnection } from './createTestDatabase';
import { createDetailedPng } from './tileImages';

/** `openDatabase` always returns one connection, so creating the stores again simulates a restart. */
export function createFakeServices(overrides: Partial<AppServices> = {}): AppServices {
  const connection = createTestConnection();
  return {
    openDatabase: async () => connection,
    createId: randomUUID,
    bundle: {
      manifest: {
        formatVersion: 1,
        bundleId: 'test-bundle',
        coverage: 'synthetic',
        credits: [],
        fileNames: [],
      },
      readRange: async () => new Uint8Array(),
    },
    MapView: jest.fn(() => null),
    tileSource: {
      urlTemplate: 'http://tiles.test/{z}/{x}/{y}.png',
      attribution: '© Test tiles',
      maxConnections: 2,
    },
    fetchTile: async () => ({
      status: 200,
      headers: new Headers(),
      arrayBuffer: async () => new Uint8Array(createDetailedPng()).buffer,
    }),
    files: createMemoryFileStore(),
    location: createScriptedLocation(),
    watchNetwork: (onChange) => {
      onChange(true);
      return () => {};
    },
    triggerHapticPulse: jest.fn(),
    acquireWakeLock: jest.fn(() => () => {}),
    openDeviceSettings: jest.fn(async () => {}),
    openInMapsApp: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
    ...overrides,
  };
}
