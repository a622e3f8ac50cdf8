import type { LocationFix } from '@/types/location';
import type { PauseState, ProgressState, TrackerState, UsableFix } from '@/types/navigation';

import { isPreciseFix, isUsableFix } from './fixAccuracy';
import { ON_ROUTE_STATE, updateOffRoute } from './offRoute';
import { filterOutliers, INITIAL_FILTER_STATE } from './outlierFilter';
import { startLap, startLapDuringGap, updateProgress } from './progress';
import type { RouteIndex } from './routeIndex';

export const INITIAL_TRACKER_STATE: TrackerState = {
  filter: INITIAL_FILTER_STATE,
  offRoute: ON_ROUTE_STATE,
  progress: null,
  walkedM: 0,
  totalPausedMs: 0,
};

const NEVER_PAUSED: PauseState = { isPaused: false, totalPausedMs: 0 };
const MIN_GAP_MS = 30_000;

interface TrackerUpdate {
  tracker: TrackerState;
  /** True when this fix raises or repeats the off-route alert. */
  shouldAlert: boolean;
}

/** The unpaused time since the last accepted fix, or 0 if that is too short to be a gap. */
function getGapMs(tracker: TrackerState, fix: UsableFix, pause: PauseState): number {
  const { lastFix } = tracker.filter;
  if (!lastFix) return 0;
  const intervalMs = fix.ts - lastFix.ts - (pause.totalPausedMs - tracker.totalPausedMs);
  return intervalMs >= MIN_GAP_MS ? intervalMs : 0;
}

/** `gapMs` precedes the first of `fixes`. */
function applyFixes(
  route: RouteIndex,
  tracker: TrackerState,
  fixes: UsableFix[],
  gapMs: number,
): ProgressState | null {
  const { lastFix } = tracker.filter;
  return fixes.reduce((progress, fix, index) => {
    if (progress) return updateProgress(route, progress, fix, index === 0 ? gapMs : 0);
    const lapDuringGap = lastFix && startLapDuringGap(route, lastFix, fix, gapMs);
    return lapDuringGap ?? (isPreciseFix(fix) ? startLap(route, fix) : null);
  }, tracker.progress);
}

function getTravelledM(progress: ProgressState | null): number {
  return progress?.hypotheses[0].travelledM ?? 0;
}

/** Pure. While paused, position and progress still update, but distance and alerts do not. */
export function trackFix(
  route: RouteIndex,
  tracker: TrackerState,
  fix: LocationFix,
  pause = NEVER_PAUSED,
): TrackerUpdate {
  if (!isUsableFix(fix)) return { tracker, shouldAlert: false };

  const { filter, acceptedFixes } = filterOutliers(tracker.filter, fix);
  const gapMs = getGapMs(tracker, fix, pause);
  const progress = applyFixes(route, tracker, acceptedFixes, gapMs);
  // A user who unlocks the phone and pauses before the first fix has still walked during the gap.
  const isWalking = !pause.isPaused || gapMs > 0;
  // Negative when a later step corrects the leg that was assumed after a gap in fixes.
  const addedM = isWalking ? getTravelledM(progress) - getTravelledM(tracker.progress) : 0;
  const totalPausedMs = acceptedFixes.length > 0 ? pause.totalPausedMs : tracker.totalPausedMs;

  // The off-route rule sees unfiltered fixes: requiring three in a row is its own outlier filter.
  const isMonitoring = progress !== null && !progress.hasArrived && !pause.isPaused;
  const offRoute = isMonitoring ? updateOffRoute(route, tracker.offRoute, fix) : ON_ROUTE_STATE;

  return {
    tracker: { filter, offRoute, progress, walkedM: Math.max(0, tracker.walkedM + addedM), totalPausedMs },
    shouldAlert: offRoute.lastAlertTs !== null && offRoute.lastAlertTs !== tracker.offRoute.lastAlertTs,
  };
}

export function clearOffRouteAlert(tracker: TrackerState): TrackerState {
  return { ...tracker, offRoute: ON_ROUTE_STATE };
}
