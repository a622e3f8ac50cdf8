import {
  estimateTileBytes,
  getPackBoundingBox,
  MAX_PACK_BYTES,
  PACK_ZOOM_MAX,
  PACK_ZOOM_MIN,
} from '@/engine/tiles/packRules';
import { countTiles } from '@/engine/tiles/tileGrid';
import type { LatLonTuple } from '@/types/geo';
import type { OfflinePack } from '@/types/offline';

import { PackError } from './PackError';

/** Throws PackError `too_large` when the estimated size exceeds MAX_PACK_BYTES. */
export function createQueuedPack(id: string, routeId: string, geometry: LatLonTuple[]): OfflinePack {
  const bbox = getPackBoundingBox(geometry);
  const tileCount = countTiles(bbox);
  if (estimateTileBytes(tileCount) > MAX_PACK_BYTES) {
    throw new PackError('too_large', `${tileCount} tiles would exceed ${MAX_PACK_BYTES} bytes.`);
  }
  const now = new Date().toISOString();
  return {
    id,
    routeId,
    bbox,
    zoomMin: PACK_ZOOM_MIN,
    zoomMax: PACK_ZOOM_MAX,
    tileCount,
    bytes: 0,
    state: 'queued',
    progress: 0,
    error: null,
    errorCode: null,
    fetchedAt: now,
    completedAt: null,
    updatedAt: now,
  };
}
