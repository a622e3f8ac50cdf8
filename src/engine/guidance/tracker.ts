import type { LocationFix } from '@/types/location';
import type { ProgressState, TrackerState, UsableFix } from '@/types/navigation';

import { isPreciseFix, isUsableFix } from './fixAccuracy';
import { ON_ROUTE_STATE, updateOffRoute } from './offRoute';
import { filterOutliers, INITIAL_FILTER_STATE } from './outlierFilter';
import { startLap, updateProgress } from './progress';
import type { RouteIndex } from './routeIndex';

export const INITIAL_TRACKER_STATE: TrackerState = {
  filter: INITIAL_FILTER_STATE,
  offRoute: ON_ROUTE_STATE,
  progress: null,
  walkedM: 0,
};

interface TrackerUpdate {
  tracker: TrackerState;
  /** True when this fix raises or repeats the off-route alert. */
  shouldAlert: boolean;
}

function applyFixes(route: RouteIndex, tracker: TrackerState, fixes: UsableFix[]): ProgressState | null {
  let progress = tracker.progress;
  let previousFix = tracker.filter.lastFix;
  for (const fix of fixes) {
    if (progress && previousFix) progress = updateProgress(route, progress, fix, fix.ts - previousFix.ts);
    else if (isPreciseFix(fix)) progress = startLap(route, fix);
    previousFix = fix;
  }
  return progress;
}

function getTravelledM(progress: ProgressState | null): number {
  return progress?.hypotheses[0].travelledM ?? 0;
}

/** Pure. While `isPaused`, position and progress still update, but distance and alerts do not. */
export function trackFix(
  route: RouteIndex,
  tracker: TrackerState,
  fix: LocationFix,
  isPaused = false,
): TrackerUpdate {
  if (!isUsableFix(fix)) return { tracker, shouldAlert: false };

  const { filter, acceptedFixes } = filterOutliers(tracker.filter, fix);
  const progress = applyFixes(route, tracker, acceptedFixes);
  // Negative when a later step corrects the leg that was assumed after a gap in fixes.
  const addedM = isPaused ? 0 : getTravelledM(progress) - getTravelledM(tracker.progress);

  // The off-route rule sees unfiltered fixes: requiring three in a row is its own outlier filter.
  const isMonitoring = progress !== null && !progress.hasArrived && !isPaused;
  const offRoute = isMonitoring ? updateOffRoute(route, tracker.offRoute, fix) : ON_ROUTE_STATE;

  return {
    tracker: { filter, offRoute, progress, walkedM: Math.max(0, tracker.walkedM + addedM) },
    shouldAlert: offRoute.lastAlertTs !== null && offRoute.lastAlertTs !== tracker.offRoute.lastAlertTs,
  };
}

export function clearOffRouteAlert(tracker: TrackerState): TrackerState {
  return { ...tracker, offRoute: ON_ROUTE_STATE };
}
