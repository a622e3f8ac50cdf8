import { getBearingDeg, getDistanceM, toLatLon } from '@/engine/geo/measure';
import type { ProgressState, UsableFix } from '@/types/navigation';

import { advanceHypotheses, MAX_OVERRUN_M } from './hypotheses';
import { ON_ROUTE_DISTANCE_M } from './offRoute';
import type { RouteIndex } from './routeIndex';
import { findMatches } from './routeMatches';
import { isStepComplete, measureStep } from './steps';

/** A route joined within this distance of its start, along the line, also finishes at its start. */
const START_SECTION_M = 250;
const FINISH_SECTION_M = 250;
const ARRIVAL_REMAINING_M = 30;
/** Reaching the route's start after less than this begins the lap again instead of finishing it. */
const MIN_LAP_M = 1000;

export function getRemainingM(route: RouteIndex, progress: ProgressState): number {
  return Math.max(0, route.lengthM - Math.abs(progress.hypotheses[0].signedProgressM));
}

/** Returns null when `fix` is not on the route. */
export function startLap(route: RouteIndex, fix: UsableFix, travelledM = 0): ProgressState | null {
  const matches = findMatches(route, fix, ON_ROUTE_DISTANCE_M);
  if (matches.length === 0) return null;
  const startSectionM = Math.max(START_SECTION_M, route.retracedM + ON_ROUTE_DISTANCE_M);
  const isInStartSection = matches.some(
    ({ alongM }) => Math.min(alongM, route.lengthM - alongM) <= startSectionM,
  );
  const atOrigin: ProgressState = {
    originM: isInStartSection ? 0 : matches[0].alongM,
    hypotheses: [{ signedProgressM: 0, travelledM, cost: 0 }],
    anchor: fix,
    isAnchorOnRoute: false,
    unmatchedM: 0,
    courseDeg: null,
    hasArrived: false,
  };
  return { ...applyStep(route, atOrigin, fix, 0), courseDeg: null };
}

function applyStep(
  route: RouteIndex,
  progress: ProgressState,
  fix: UsableFix,
  intervalMs: number,
): ProgressState {
  const step = measureStep(route, progress, fix, intervalMs);
  const isMatched = step.matches.length > 0;
  return {
    ...progress,
    hypotheses: isMatched
      ? advanceHypotheses(route, progress.originM, progress.hypotheses, step)
      : progress.hypotheses.map((hypothesis) => ({
          ...hypothesis,
          travelledM: hypothesis.travelledM + step.straightLineM,
        })),
    anchor: fix,
    isAnchorOnRoute: step.endsOnRoute,
    unmatchedM: isMatched ? 0 : progress.unmatchedM + step.straightLineM,
    courseDeg: getBearingDeg(progress.anchor, fix),
  };
}

/** The last step of a walk is usually short, so reaching the finish completes it. */
function isReachingFinish(route: RouteIndex, progress: ProgressState, fix: UsableFix): boolean {
  if (progress.hasArrived || getRemainingM(route, progress) > FINISH_SECTION_M) return false;
  return getRemainingM(route, applyStep(route, progress, fix, 0)) <= ARRIVAL_REMAINING_M;
}

/** True for a user who followed part of the route to reach its start, or returned just after leaving. */
function shouldRestartLap(route: RouteIndex, progress: ProgressState): boolean {
  if (progress.hypotheses[0].travelledM >= Math.min(MIN_LAP_M, route.lengthM / 2)) return false;
  if (getRemainingM(route, progress) <= ARRIVAL_REMAINING_M) return true;
  return (
    progress.originM !== 0 && getDistanceM(progress.anchor, toLatLon(route.points[0])) <= ON_ROUTE_DISTANCE_M
  );
}

/** `intervalMs` is the time since the previous fix. Returns `progress` itself until a step completes. */
export function updateProgress(
  route: RouteIndex,
  progress: ProgressState,
  fix: UsableFix,
  intervalMs: number,
): ProgressState {
  if (!isStepComplete(progress.anchor, fix) && !isReachingFinish(route, progress, fix)) return progress;
  const next = applyStep(route, progress, fix, intervalMs);
  const newLap = shouldRestartLap(route, next) ? startLap(route, fix, next.hypotheses[0].travelledM) : null;
  if (newLap) return newLap;
  const arrivalThresholdM = progress.hasArrived ? MAX_OVERRUN_M : ARRIVAL_REMAINING_M;
  return { ...next, hasArrived: getRemainingM(route, next) <= arrivalThresholdM };
}
