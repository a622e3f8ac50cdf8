import Flatbush from 'flatbush';

import { getMetresPerLonDegree, METRES_PER_DEGREE } from '@/engine/geo/projection';
import type { LatLon } from '@/types/geo';

/** Of the sinusoidal projection, whose distortion grows with the distance from this meridian. */
const CENTRAL_MERIDIAN = -3;

export interface SpatialIndex<Item> {
  /** Nearest first. */
  findNearest(position: LatLon, maxDistanceM: number, maxCount: number): Item[];
}

function projectPosition({ lat, lon }: LatLon): [x: number, y: number] {
  return [(lon - CENTRAL_MERIDIAN) * getMetresPerLonDegree(lat), lat * METRES_PER_DEGREE];
}

export function createSpatialIndex<Item extends LatLon>(items: Item[]): SpatialIndex<Item> {
  if (items.length === 0) return { findNearest: () => [] };
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...projectPosition(item));
  index.finish();
  return {
    findNearest: (position, maxDistanceM, maxCount) =>
      index
        .neighbors(...projectPosition(position), maxCount, maxDistanceM)
        .map((itemIndex) => items[itemIndex]),
  };
}
