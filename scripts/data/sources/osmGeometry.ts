import { getBoundingBox, getBoundingBoxCenter, getDistanceM } from '@/engine/geo/measure';
import type { LatLon, LatLonTuple } from '@/types/geo';

import type { OsmWay } from './osmTypes';

export function isClosedWay({ nodeIndexes }: OsmWay): boolean {
  return nodeIndexes[0] === nodeIndexes[nodeIndexes.length - 1];
}

/** The centre of the bounding box of `points`, and half its diagonal. */
export function getEnclosingCircle(points: LatLonTuple[]): LatLon & { radiusM: number } {
  const boundingBox = getBoundingBox(points);
  const center = getBoundingBoxCenter(boundingBox);
  const [, , maxLon, maxLat] = boundingBox;
  return { ...center, radiusM: getDistanceM(center, { lat: maxLat, lon: maxLon }) };
}
