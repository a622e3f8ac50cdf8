import type { LatLon } from '@/types/geo';
import type { MapCamera } from '@/types/map';

import { getBoundingBoxCenter } from './measure';
import { createProjection, getMetresPerLonDegree } from './projection';

const TILE_SIZE = 256;
const DEFAULT_ZOOM = 15;
const MAX_FIT_ZOOM = 16;
export const MAX_MAP_ZOOM = 18;

/** In density-independent points. */
export interface ViewSize {
  width: number;
  height: number;
}

export interface Viewport {
  center: LatLon;
  metresPerPoint: number;
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return (getMetresPerLonDegree(lat) * 360) / (TILE_SIZE * 2 ** zoom);
}

/** The area that `camera` shows in a view of `size`. */
export function getViewport(camera: MapCamera, size: ViewSize): Viewport {
  if (camera.kind === 'center') {
    const { center, zoom = DEFAULT_ZOOM } = camera;
    return { center, metresPerPoint: getMetresPerPoint(center.lat, zoom) };
  }
  const [, , maxLon, maxLat] = camera.bbox;
  const { top, right, bottom, left } = camera.padding;
  const projection = createProjection(getBoundingBoxCenter(camera.bbox));
  // The keyboard can shrink a map to less than its padding.
  const innerWidth = Math.max(size.width - left - right, size.width / 4);
  const innerHeight = Math.max(size.height - top - bottom, size.height / 4);
  const metresPerPoint = Math.max(
    (2 * projection.toX(maxLon)) / innerWidth,
    (2 * projection.toY(maxLat)) / innerHeight,
    getMetresPerPoint(maxLat, MAX_FIT_ZOOM),
  );
  const center = projection.toLatLon(
    ((right - left) / 2) * metresPerPoint,
    ((top - bottom) / 2) * metresPerPoint,
  );
  return { center, metresPerPoint };
}
