import { getDistanceM, toLatLon } from '@/engine/geo/measure';
import type { ProgressState, UsableFix } from '@/types/navigation';

import { isPreciseFix } from './fixAccuracy';
import { OFF_ROUTE_DISTANCE_M, ON_ROUTE_DISTANCE_M } from './offRoute';
import type { RouteIndex } from './routeIndex';
import { findMatches, type RouteMatch } from './routeMatches';
import { getPointAt } from './routeSections';

/** A displacement too large to be GPS drift. Progress and distance change only in steps. */
export interface Step {
  /** Candidate route positions for the end of the step; empty when it ends off route. */
  matches: RouteMatch[];
  accuracyM: number;
  straightLineM: number;
  /** The most likely distance along the route. */
  expectedM: number;
  /** A longer distance along the route cannot have been walked, and means that a section was skipped. */
  maxM: number;
  /** Whether the step is measured along the route rather than in a straight line. */
  followsRoute: boolean;
  endsOnRoute: boolean;
  /** False for a weak fix or a detour, which can move backwards without the user having turned back. */
  isDirectionReliable: boolean;
  /** True when fixes stopped during the step, as they do while the phone is locked. */
  hasGap: boolean;
}

const MOVING_THRESHOLD = { minM: 20, accuracyFactor: 2 };
const STATIONARY_THRESHOLD = { minM: 45, accuracyFactor: 5 };
const MAX_MOVING_STEP_MS = 40_000;
const MAX_MOVING_ACCURACY_M = 15;
/** Over a longer time, drift alone can exceed STATIONARY_THRESHOLD between two extremes. */
const MAX_TURN_MS = 80_000;

const MAX_LENGTH_FACTOR = 2;
const LENGTH_TOLERANCE_M = 40;
const WINDING_SAMPLE_M = 10;

const GAP_MAX_LENGTH_FACTOR = 3.5;
/** Covers a phone that is unlocked at a pub or car park, which can be 200 m from the route. */
export const GAP_MATCH_RADIUS_M = 250;

function exceedsThreshold(from: UsableFix, to: UsableFix, threshold: typeof MOVING_THRESHOLD): boolean {
  return getDistanceM(from, to) >= Math.max(threshold.minM, threshold.accuracyFactor * to.accuracyM);
}

/** A slow or imprecise displacement may be drift, so it must be larger before it counts as movement. */
export function isStepComplete(anchor: UsableFix, fix: UsableFix): boolean {
  const isMoving = fix.ts - anchor.ts <= MAX_MOVING_STEP_MS && fix.accuracyM <= MAX_MOVING_ACCURACY_M;
  return exceedsThreshold(anchor, fix, isMoving ? MOVING_THRESHOLD : STATIONARY_THRESHOLD);
}

/** True when the user has left `farthestFix` too quickly for drift, so that it was a turning point. */
export function isTurningPoint(farthestFix: UsableFix, fix: UsableFix): boolean {
  return (
    fix.ts - farthestFix.ts <= MAX_TURN_MS &&
    farthestFix.accuracyM <= MAX_MOVING_ACCURACY_M &&
    exceedsThreshold(farthestFix, fix, STATIONARY_THRESHOLD)
  );
}

/** How far from `anchor` the user may have been at `fix`, given its accuracy. */
export function getMaxDistanceM(anchor: UsableFix, fix: UsableFix): number {
  return getDistanceM(anchor, fix) + fix.accuracyM;
}

/** The length of route that stays within the step's radius, which on switchbacks far exceeds that radius. */
function getWindingLengthM(route: RouteIndex, progress: ProgressState, fix: UsableFix): number {
  const { anchor, farthestFix, originM, hypotheses } = progress;
  const startM = originM + hypotheses[0].signedProgressM;
  const direction = hypotheses[0].signedProgressM < 0 ? -1 : 1;
  const start = toLatLon(getPointAt(route, startM));
  const radiusM = Math.max(getMaxDistanceM(anchor, fix), getMaxDistanceM(anchor, farthestFix));
  const maxWalkableM = Math.min(
    route.lengthM,
    MAX_LENGTH_FACTOR * getExpectedDistanceM(route, fix.ts - anchor.ts),
  );
  let lengthM = 0;
  while (lengthM < maxWalkableM) {
    const nextPoint = getPointAt(route, startM + direction * (lengthM + WINDING_SAMPLE_M));
    if (getDistanceM(start, toLatLon(nextPoint)) > radiusM) break;
    lengthM += WINDING_SAMPLE_M;
  }
  return lengthM;
}

function getExpectedDistanceM(route: RouteIndex, durationMs: number): number {
  return (route.expectedSpeedMps * durationMs) / 1000;
}

export function measureStep(route: RouteIndex, progress: ProgressState, fix: UsableFix): Step {
  const straightLineM = getDistanceM(progress.anchor, fix);
  const hasGap = progress.gapMs > 0;
  const onRouteRadiusM = Math.max(ON_ROUTE_DISTANCE_M, MOVING_THRESHOLD.accuracyFactor * fix.accuracyM);
  const matches = findMatches(
    route,
    fix,
    hasGap ? GAP_MATCH_RADIUS_M : Math.max(OFF_ROUTE_DISTANCE_M, onRouteRadiusM),
  );
  const endsOnRoute = matches.length > 0 && matches[0].offsetM <= onRouteRadiusM;
  const followsRoute = hasGap || (progress.isAnchorOnRoute && endsOnRoute);

  const alongRouteM = hasGap
    ? getExpectedDistanceM(route, progress.gapMs)
    : getWindingLengthM(route, progress, fix);
  const expectedM = Math.max(straightLineM, followsRoute ? alongRouteM : 0);
  // A detour raises only the limit, because most return to where they left the route.
  const coveredM = progress.unmatchedM + expectedM;
  return {
    matches,
    accuracyM: fix.accuracyM,
    straightLineM,
    expectedM,
    maxM: coveredM * (hasGap ? GAP_MAX_LENGTH_FACTOR : MAX_LENGTH_FACTOR) + LENGTH_TOLERANCE_M,
    followsRoute,
    endsOnRoute,
    hasGap,
    isDirectionReliable: followsRoute && isPreciseFix(progress.anchor) && isPreciseFix(fix),
  };
}
