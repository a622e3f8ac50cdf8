import { RADIANS_PER_DEGREE } from '@/engine/geo/projection';

import { getNodePoint, type Point } from '../network/points';
import type { SearchContext } from '../searchContext';

/** 0 when `point` lies in the requested direction from the start (or none is requested), 1 when opposite. */
export function getBearingDeviation({ request, network, startNode }: SearchContext, point: Point): number {
  if (request.bearingDeg === null) return 0;
  const start = getNodePoint(network, startNode);
  const bearing = Math.atan2(point.x - start.x, point.y - start.y);
  return (1 - Math.cos(bearing - request.bearingDeg * RADIANS_PER_DEGREE)) / 2;
}
