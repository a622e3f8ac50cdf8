import { randomUUID } from 'node:crypto';

import { offsetPosition } from '@/engine/geo/measure';
import { isPackInProgress } from '@/engine/tiles/packRules';
import { createPacksRepository } from '@/services/database/packs.repository';
import { prepareDatabase } from '@/services/database/prepareDatabase';
import { createRoutesRepository } from '@/services/database/routes.repository';
import type { RequestTiming } from '@/services/packs/tileClient';
import { createPacksStore, type PacksState, type PacksStore } from '@/store/packs.store';
import type { LatLonTuple } from '@/types/geo';
import type { PathGraph, PathSource } from '@/types/graph';
import type { FetchTile } from '@/types/offline';

import { createMemoryFileStore } from '../createMemoryFileStore';
import { createTestConnection } from '../createTestDatabase';
import { createTestRoute } from '../routeFixtures';
import { createDetailedPng } from '../tileImages';
import { createKillSwitch } from './createKillSwitch';

const ROUTE_START = { lat: 53.37, lon: -1.816 };

/** A straight route to the north-east, whose start is `eastOffsetM` east of a fixed position. */
export function createStraightGeometry(lengthM = 600, eastOffsetM = 0): LatLonTuple[] {
  const start = offsetPosition(ROUTE_START, 90, eastOffsetM);
  return [start, offsetPosition(start, 45, lengthM)].map(({ lat, lon }) => [lat, lon]);
}

/** Every area has `nodeCount` nodes at its centre. */
export function createUniformPathSource(nodeCount: number): PathSource {
  const coordinates = new Float32Array(nodeCount);
  return {
    fetchWays: async (origin) => ({ origin, nodeCount, nodeX: coordinates, nodeY: coordinates }) as PathGraph,
  };
}

/** Resolves once no download is queued or running and background clean-up has finished. */
export async function waitUntilIdle(store: PacksStore): Promise<PacksState> {
  for (;;) {
    // Actions run in order, so one that changes nothing waits for all earlier work.
    await store.getState().cancelDownload('unknown-route');
    const state = store.getState();
    if (![...Object.values(state.packs), ...Object.values(state.refreshes)].some(isPackInProgress)) {
      await new Promise(setImmediate);
      if (store.getState() === state) return state;
    } else {
      await waitForChange(store);
    }
  }
}

function waitForChange(store: PacksStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** A database and a disk that outlive app launches. Tests replace its fields to inject faults. */
export async function createPackTestDevice() {
  const connection = createTestConnection();
  const database = await prepareDatabase(connection);
  const routes = createRoutesRepository(database);

  const device = {
    connection,
    routes,
    repository: createPacksRepository(database),
    files: createMemoryFileStore(),
    pathSource: createUniformPathSource(0),
    /** With this template, a request's URL is the tile key. */
    urlTemplate: '{z}/{x}/{y}',
    requestTiming: { timeoutMs: 10_000, retryDelayMs: 0, defaultRetryAfterMs: 0 } as RequestTiming,
    fetchTile: (async (url) => new Response(createDetailedPng(url))) as FetchTile,
    requestedUrls: [] as string[],
    killSwitch: createKillSwitch(),
    setOnline: (_isOnline: boolean): void => {},

    async saveRoute(id: string, geometry = createStraightGeometry()): Promise<void> {
      await routes.insertRoute(createTestRoute({ id, geometry }));
    },

    /** Kills the previous launch first. */
    async launchApp(): Promise<PacksStore> {
      device.killSwitch.killAfterCalls(0);
      device.killSwitch = createKillSwitch();
      const { guardMethods, killed } = device.killSwitch;
      const network = guardMethods({
        fetchTile(url: string, signal: AbortSignal) {
          device.requestedUrls.push(url);
          return device.fetchTile(url, signal);
        },
      });
      const store = createPacksStore({
        repository: guardMethods(device.repository),
        pathSource: { fetchWays: (center, radiusKm) => device.pathSource.fetchWays(center, radiusKm) },
        requestTiming: device.requestTiming,
        getRouteGeometry: async (routeId) => (await routes.findRoute(routeId))?.geometry ?? null,
        services: {
          // A killed launch's requests fail at once, so that their timers do not outlive the test.
          fetchTile: (url, signal) =>
            Promise.race([network.fetchTile(url, signal), killed.then(Response.error)]),
          createId: randomUUID,
          files: guardMethods(device.files),
          tileSource: { urlTemplate: device.urlTemplate, attribution: '', maxConnections: 2 },
          watchNetwork(onChange) {
            device.setOnline = onChange;
            onChange(true);
            return () => {};
          },
        },
      });
      await store.getState().load();
      return store;
    },
  };
  return device;
}

export type PackTestDevice = Awaited<ReturnType<typeof createPackTestDevice>>;

export async function downloadUntilIdle(store: PacksStore, routeId: string): Promise<PacksState> {
  await store.getState().startDownload(routeId);
  return waitUntilIdle(store);
}
