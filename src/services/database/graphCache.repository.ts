import dayjs from 'dayjs';

import { getDistanceM } from '@/engine/geo/measure';
import type { LatLon } from '@/types/geo';
import type { PathGraphCache } from '@/types/graph';

import type { Database } from './database';

const MAX_AGE_DAYS = 30;

function getExpiryCutoff(): string {
  return dayjs().subtract(MAX_AGE_DAYS, 'day').toISOString();
}

/** Stores each area's extent, not its ways: the bundle identified by `bundleId` already holds them. */
export function createGraphCacheRepository(database: Database, bundleId: string): PathGraphCache {
  return {
    async hasFreshArea(center, radiusKm) {
      const areas = await database.getAll<LatLon & { radiusKm: number }>(
        'SELECT lat, lon, radius_km AS radiusKm FROM path_graph_cache WHERE bundle_id = ? AND fetched_at > ?',
        [bundleId, getExpiryCutoff()],
      );
      return areas.some((area) => getDistanceM(area, center) / 1000 + radiusKm <= area.radiusKm);
    },

    recordArea: ({ lat, lon }, radiusKm) =>
      database.runTransaction(async (connection) => {
        await connection.runAsync('DELETE FROM path_graph_cache WHERE bundle_id <> ? OR fetched_at <= ?', [
          bundleId,
          getExpiryCutoff(),
        ]);
        await connection.runAsync(
          `INSERT OR REPLACE INTO path_graph_cache (area_key, bundle_id, lat, lon, radius_km, fetched_at)
           VALUES (?, ?, ?, ?, ?, ?)`,
          [`${lat},${lon},${radiusKm}`, bundleId, lat, lon, radiusKm, dayjs().toISOString()],
        );
      }),
  };
}
