import { RADIANS_PER_DEGREE } from '@/engine/geo/projection';

import { getNodePoint, getPointDistanceM, type Point } from '../network/points';
import type { SearchContext } from '../searchContext';

/** Penalty of a route in the direction opposite to the one requested. */
export const BEARING_WEIGHT = 8;

/**
 * 0 when `point` lies in the requested direction from the start (or none is requested), 1 when opposite.
 * A point nearer than `minDistanceM` counts as only partly in its direction.
 */
export function getBearingDeviation(
  { request, network, startNode }: SearchContext,
  point: Point,
  minDistanceM = 1,
): number {
  if (request.bearingDeg === null) return 0;
  const start = getNodePoint(network, startNode);
  const bearing = request.bearingDeg * RADIANS_PER_DEGREE;
  const progressM = (point.x - start.x) * Math.sin(bearing) + (point.y - start.y) * Math.cos(bearing);
  return (1 - progressM / Math.max(getPointDistanceM(start, point), minDistanceM)) / 2;
}
