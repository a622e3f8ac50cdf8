import type { LatLonTuple } from '@/types/geo';

import type { Lap } from './getGuidance';
import type { RouteIndex } from './routeIndex';
import { sliceRoute } from './routeSections';

/** Distances from the lap's origin, in the direction of travel. */
export interface LapRange {
  fromM: number;
  toM: number;
}

/** The points of `range` in walking order; empty for an empty range. */
export function sliceLap(
  route: RouteIndex,
  { originM, direction }: Omit<Lap, 'completedM'>,
  { fromM, toM }: LapRange,
): LatLonTuple[] {
  if (toM <= fromM) return [];
  return direction === 1
    ? sliceRoute(route, originM + fromM, toM - fromM)
    : sliceRoute(route, originM - toM, toM - fromM).reverse();
}

function getRetracedM(route: RouteIndex, lap: Lap): number {
  return lap.originM === 0 ? route.retracedM : 0;
}

/** After halfway this excludes the retraced opening section, which is then the way home. */
export function getWalkedRange(route: RouteIndex, lap: Lap): LapRange {
  const isPastHalfway = lap.completedM > route.lengthM / 2;
  return { fromM: isPastHalfway ? getRetracedM(route, lap) : 0, toM: lap.completedM };
}

/**
 * The next `intervalCount` intervals of `intervalM`, counting the current one. The range never holds
 * both passes of the retraced section, where arrows would point both ways.
 */
export function getUpcomingRange(
  route: RouteIndex,
  lap: Lap,
  intervalM: number,
  intervalCount: number,
): LapRange {
  const isPastHalfway = lap.completedM > route.lengthM / 2;
  const fromM = Math.max(getWalkedRange(route, lap).fromM, lap.completedM - (lap.completedM % intervalM));
  const limitM = route.lengthM - (isPastHalfway ? 0 : getRetracedM(route, lap));
  return { fromM, toM: Math.min(limitM, fromM + intervalM * intervalCount) };
}
