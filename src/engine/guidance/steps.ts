import { getDistanceM } from '@/engine/geo/measure';
import type { ProgressState, UsableFix } from '@/types/navigation';

import { OFF_ROUTE_DISTANCE_M, ON_ROUTE_DISTANCE_M } from './offRoute';
import type { RouteIndex } from './routeIndex';
import { findMatches, type RouteMatch } from './routeMatches';

/** A displacement too large to be GPS drift. Progress and distance change only in steps. */
export interface Step {
  /** Candidate route positions for the end of the step; empty when it ends off route. */
  matches: RouteMatch[];
  accuracyM: number;
  straightLineM: number;
  /** The most likely distance along the route since the last matched step. */
  expectedM: number;
  /** A longer distance along the route cannot have been walked, and means that a section was skipped. */
  maxM: number;
  /** Whether the step is measured along the route rather than in a straight line. */
  followsRoute: boolean;
  endsOnRoute: boolean;
}

const MOVING_THRESHOLD = { minM: 20, accuracyFactor: 2 };
const STATIONARY_THRESHOLD = { minM: 45, accuracyFactor: 5 };
const MIN_MOVING_SPEED_MPS = 0.5;

const MAX_LENGTH_FACTOR = 2;
const LENGTH_TOLERANCE_M = 40;

const MIN_GAP_MS = 30_000;
/** A gap in fixes that ends closer than this to where it began is treated as a rest. */
const MIN_GAP_DISPLACEMENT_M = 100;
const GAP_MAX_LENGTH_FACTOR = 3.5;
/** Covers a phone that is unlocked at a pub, which can be 200 m from the route. */
const GAP_MATCH_RADIUS_M = 250;

/** Drift is slow, so a slow displacement must be larger before it counts as movement. */
export function isStepComplete(anchor: UsableFix, fix: UsableFix): boolean {
  const distanceM = getDistanceM(anchor, fix);
  const isMoving = distanceM >= (MIN_MOVING_SPEED_MPS * (fix.ts - anchor.ts)) / 1000;
  const { minM, accuracyFactor } = isMoving ? MOVING_THRESHOLD : STATIONARY_THRESHOLD;
  return distanceM >= Math.max(minM, accuracyFactor * Math.max(anchor.accuracyM, fix.accuracyM));
}

/** `intervalMs` is the time between `fix` and the fix before it. */
export function measureStep(
  route: RouteIndex,
  progress: ProgressState,
  fix: UsableFix,
  intervalMs: number,
): Step {
  const straightLineM = getDistanceM(progress.anchor, fix);
  const isGap = intervalMs >= MIN_GAP_MS && straightLineM >= MIN_GAP_DISPLACEMENT_M;
  const unobservedM = isGap ? (route.expectedSpeedMps * intervalMs) / 1000 : 0;
  const expectedM = progress.unmatchedM + Math.max(straightLineM, unobservedM);
  const matches = findMatches(route, fix, isGap ? GAP_MATCH_RADIUS_M : OFF_ROUTE_DISTANCE_M);
  const endsOnRoute = matches.length > 0 && matches[0].offsetM <= ON_ROUTE_DISTANCE_M;
  return {
    matches,
    accuracyM: fix.accuracyM,
    straightLineM,
    expectedM,
    maxM: expectedM * (isGap ? GAP_MAX_LENGTH_FACTOR : MAX_LENGTH_FACTOR) + LENGTH_TOLERANCE_M,
    followsRoute: isGap || (progress.isAnchorOnRoute && endsOnRoute),
    endsOnRoute,
  };
}
