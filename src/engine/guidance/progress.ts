import { getBearingDeg, getDistanceM, toLatLon } from '@/engine/geo/measure';
import type { ProgressHypothesis, ProgressState, UsableFix } from '@/types/navigation';

import { advanceHypotheses, FINISH_SECTION_M, MAX_OVERRUN_M, mayBeAtStart } from './hypotheses';
import { ON_ROUTE_DISTANCE_M } from './offRoute';
import type { RouteIndex } from './routeIndex';
import { findMatches, findNearestMatch } from './routeMatches';
import {
  GAP_MATCH_RADIUS_M,
  getMaxDistanceM,
  isStepComplete,
  isTurningPoint,
  measureStep,
  type Step,
} from './steps';

/** A route joined within this distance of its start, along the line, also finishes at its start. */
const START_SECTION_M = 250;
const ARRIVAL_REMAINING_M = 30;
/** Reaching the route's start after less than this begins the lap again instead of finishing it. */
const MIN_LAP_M = 1000;
/** A gap in fixes that ends farther than this from the route is taken as the drive home. */
const MAX_WALKED_OFFSET_M = 2000;

export function getRemainingM(route: RouteIndex, progress: ProgressState): number {
  return Math.max(0, route.lengthM - Math.abs(progress.hypotheses[0].signedProgressM));
}

function createProgress(originM: number, anchor: UsableFix, travelledM: number): ProgressState {
  return {
    originM,
    hypotheses: [{ signedProgressM: 0, travelledM, cost: 0 }],
    anchor,
    isAnchorOnRoute: false,
    farthestFix: anchor,
    gapMs: 0,
    unmatchedM: 0,
    courseDeg: null,
    hasArrived: false,
  };
}

function addOffRouteStep(
  route: RouteIndex,
  progress: ProgressState,
  fix: UsableFix,
  step: Step,
): ProgressHypothesis[] {
  if (step.hasGap && findNearestMatch(route, fix).offsetM > MAX_WALKED_OFFSET_M) return progress.hypotheses;
  return progress.hypotheses.map((hypothesis) => ({
    ...hypothesis,
    travelledM: hypothesis.travelledM + step.straightLineM,
  }));
}

function applyStep(route: RouteIndex, progress: ProgressState, fix: UsableFix): ProgressState {
  const step = measureStep(route, progress, fix);
  const isMatched = step.matches.length > 0;
  return {
    ...progress,
    hypotheses: isMatched
      ? advanceHypotheses(route, progress.originM, progress.hypotheses, step)
      : addOffRouteStep(route, progress, fix, step),
    anchor: fix,
    isAnchorOnRoute: step.endsOnRoute,
    farthestFix: fix,
    gapMs: 0,
    unmatchedM: isMatched ? 0 : progress.unmatchedM + step.straightLineM,
    courseDeg: getBearingDeg(progress.anchor, fix),
  };
}

/** Returns null when `fix` is not on the route. */
export function startLap(route: RouteIndex, fix: UsableFix, travelledM = 0): ProgressState | null {
  const matches = findMatches(route, fix, ON_ROUTE_DISTANCE_M);
  if (matches.length === 0) return null;
  const startSectionM = Math.max(START_SECTION_M, route.retracedM + ON_ROUTE_DISTANCE_M);
  const isInStartSection = matches.some(
    ({ alongM }) => Math.min(alongM, route.lengthM - alongM) <= startSectionM,
  );
  const atOrigin = createProgress(isInStartSection ? 0 : matches[0].alongM, fix, travelledM);
  return { ...applyStep(route, atOrigin, fix), courseDeg: null };
}

/**
 * For a phone that was locked at `previousFix`, just short of the route's start. Returns null unless
 * `fix` is on the route, or completes the lap.
 */
export function startLapDuringGap(
  route: RouteIndex,
  previousFix: UsableFix,
  fix: UsableFix,
  gapMs: number,
): ProgressState | null {
  const start = toLatLon(route.points[0]);
  if (gapMs === 0 || getDistanceM(previousFix, start) > GAP_MATCH_RADIUS_M) return null;
  const atStart = createProgress(0, { ...previousFix, ...start }, 0);
  const progress = applyStep(route, { ...atStart, gapMs }, fix);
  if (progress.isAnchorOnRoute) return updateArrival(route, progress);
  const isLapComplete = progress.hypotheses[0].travelledM >= route.lengthM - FINISH_SECTION_M;
  return isLapComplete ? { ...progress, hasArrived: true } : null;
}

/** The last step of a walk is usually short, as is a whole lap with the phone locked. */
function isReachingFinish(route: RouteIndex, progress: ProgressState, fix: UsableFix): boolean {
  if (progress.hasArrived) return false;
  const mayHaveLapped =
    progress.gapMs > 0 && Math.abs(progress.hypotheses[0].signedProgressM) <= START_SECTION_M;
  if (!mayHaveLapped && getRemainingM(route, progress) > FINISH_SECTION_M) return false;
  return getRemainingM(route, applyStep(route, progress, fix)) <= ARRIVAL_REMAINING_M;
}

function updateArrival(route: RouteIndex, progress: ProgressState): ProgressState {
  const arrivalThresholdM = progress.hasArrived ? MAX_OVERRUN_M : ARRIVAL_REMAINING_M;
  // Arrival silences alerts, which a user who has only now set off on the wrong path still needs.
  const mayBeLost = progress.unmatchedM > MAX_OVERRUN_M && mayBeAtStart(progress.hypotheses);
  return { ...progress, hasArrived: getRemainingM(route, progress) <= arrivalThresholdM && !mayBeLost };
}

/** True for a user who followed part of the route to reach its start, or returned just after leaving. */
function shouldRestartLap(route: RouteIndex, progress: ProgressState): boolean {
  if (progress.hypotheses[0].travelledM >= Math.min(MIN_LAP_M, route.lengthM / 2)) return false;
  if (getRemainingM(route, progress) <= ARRIVAL_REMAINING_M) return true;
  return (
    progress.originM !== 0 && getDistanceM(progress.anchor, toLatLon(route.points[0])) <= ON_ROUTE_DISTANCE_M
  );
}

function completeStep(route: RouteIndex, progress: ProgressState, fix: UsableFix): ProgressState {
  const next = applyStep(route, progress, fix);
  const newLap = shouldRestartLap(route, next) ? startLap(route, fix, next.hypotheses[0].travelledM) : null;
  return newLap ?? updateArrival(route, next);
}

/** `gapMs` is the duration of the gap in fixes that `fix` ends, or 0. */
export function updateProgress(
  route: RouteIndex,
  previous: ProgressState,
  fix: UsableFix,
  gapMs: number,
): ProgressState {
  const progress = gapMs > previous.gapMs ? { ...previous, gapMs } : previous;
  const { anchor, farthestFix } = progress;
  if (isStepComplete(anchor, fix) || isReachingFinish(route, progress, fix)) {
    return completeStep(route, progress, fix);
  }
  if (getMaxDistanceM(anchor, fix) > getMaxDistanceM(anchor, farthestFix)) {
    return { ...progress, farthestFix: fix };
  }
  if (!isTurningPoint(farthestFix, fix)) return progress;
  return completeStep(route, applyStep(route, progress, farthestFix), fix);
}
