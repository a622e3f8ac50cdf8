import { getBoundingBox, getDistanceM } from '@/engine/geo/measure';
import type { LatLon, LatLonTuple } from '@/types/geo';

import type { OsmWay } from './osmTypes';

export function isClosedWay({ nodeIndexes }: OsmWay): boolean {
  return nodeIndexes[0] === nodeIndexes[nodeIndexes.length - 1];
}

/** The centre of the bounding box of `points`, and half its diagonal. */
export function getEnclosingCircle(points: LatLonTuple[]): LatLon & { radiusM: number } {
  const [minLon, minLat, maxLon, maxLat] = getBoundingBox(points);
  const center = { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
  return { ...center, radiusM: getDistanceM(center, { lat: maxLat, lon: maxLon }) };
}
