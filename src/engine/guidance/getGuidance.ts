import { getBearingDeg, getDistanceM, toLatLon } from '@/engine/geo/measure';
import type { LatLon } from '@/types/geo';
import type { TrackerState } from '@/types/navigation';

import { ON_ROUTE_DISTANCE_M } from './offRoute';
import { getRemainingM } from './progress';
import type { RouteIndex } from './routeIndex';
import { findNearestMatch } from './routeMatches';
import { getPointAt } from './routeSections';

/** Smaller negative progress is GPS noise at the start. */
const MIN_REVERSE_PROGRESS_M = 40;

export interface GuidanceTarget {
  kind: 'start' | 'rejoin';
  position: LatLon;
  distanceM: number;
  bearingDeg: number;
}

/** One circuit of the route, from where the user joined it. */
export interface Lap {
  originM: number;
  /** -1 when the route is walked in reverse. */
  direction: 1 | -1;
  completedM: number;
}

export interface Guidance {
  lap: Lap;
  remainingM: number;
  hasArrived: boolean;
  /** Where to head for while not on the route. */
  target: GuidanceTarget | null;
}

function createTarget(kind: GuidanceTarget['kind'], from: LatLon, position: LatLon): GuidanceTarget {
  return {
    kind,
    position,
    distanceM: getDistanceM(from, position),
    bearingDeg: getBearingDeg(from, position),
  };
}

function getTarget(route: RouteIndex, { filter, offRoute, progress }: TrackerState): GuidanceTarget | null {
  if (!filter.lastFix) return null;
  if (offRoute.lastAlertTs !== null) {
    const rejoinPoint = getPointAt(route, findNearestMatch(route, filter.lastFix).alongM);
    return createTarget('rejoin', filter.lastFix, toLatLon(rejoinPoint));
  }
  if (progress) return null;
  const start = createTarget('start', filter.lastFix, toLatLon(route.points[0]));
  return start.distanceM > ON_ROUTE_DISTANCE_M ? start : null;
}

/** Derives what the Navigate screen shows from the tracker's state. */
export function getGuidance(route: RouteIndex, tracker: TrackerState): Guidance {
  const { progress } = tracker;
  const signedProgressM = progress?.hypotheses[0].signedProgressM ?? 0;
  const direction = signedProgressM < -MIN_REVERSE_PROGRESS_M ? -1 : 1;
  const completedM = Math.min(route.lengthM, Math.max(0, direction * signedProgressM));
  return {
    lap: { originM: progress?.originM ?? 0, direction, completedM },
    remainingM: progress ? getRemainingM(route, progress) : route.lengthM,
    hasArrived: progress?.hasArrived ?? false,
    target: getTarget(route, tracker),
  };
}
