import { getCumulativeDistancesM } from '@/engine/geo/measure';
import { getGuidance } from '@/engine/guidance/getGuidance';
import { createRouteIndex } from '@/engine/guidance/routeIndex';
import { INITIAL_TRACKER_STATE, trackFix } from '@/engine/guidance/tracker';
import type { LocationFix } from '@/types/location';

import {
  createFix,
  createWalkFixes,
  FIX_INTERVAL_MS,
  parsePoints,
  toGeometry,
  WALKING_SPEED_MPS,
} from './simulateWalk';

export function createTestRouteIndex(points: string) {
  const geometry = toGeometry(parsePoints(points));
  const lengthM = getCumulativeDistancesM(geometry)[geometry.length - 1];
  return createRouteIndex({ geometry, estMinutes: lengthM / WALKING_SPEED_MPS / 60 });
}

/** Feeds scripted fixes to a tracker. Points are in the format of `parsePoints`. */
export function createTrackerDriver(routePoints: string) {
  const route = createTestRouteIndex(routePoints);
  let nextTs = 0;
  let totalPausedMs = 0;

  const driver = {
    tracker: INITIAL_TRACKER_STATE,
    guidance: getGuidance(route, INITIAL_TRACKER_STATE),
    isPaused: false,
    alertCount: 0,
    remainingHistoryM: [] as number[],

    sendFix(fix: LocationFix) {
      const { tracker, shouldAlert } = trackFix(
        route,
        driver.tracker,
        { ...fix, ts: nextTs },
        { isPaused: driver.isPaused, totalPausedMs },
      );
      driver.skipSeconds(FIX_INTERVAL_MS / 1000);
      driver.tracker = tracker;
      driver.guidance = getGuidance(route, tracker);
      driver.alertCount += Number(shouldAlert);
      driver.remainingHistoryM.push(driver.guidance.remainingM);
    },
    /** One fix at each point. */
    sendFixes(points: string, accuracyM: number | null = 10) {
      parsePoints(points).forEach((point) => driver.sendFix({ ...createFix(point, 0), accuracyM }));
    },
    walkThrough(points: string) {
      createWalkFixes(points).forEach(driver.sendFix);
    },
    skipSeconds(seconds: number) {
      nextTs += seconds * 1000;
      if (driver.isPaused) totalPausedMs += seconds * 1000;
    },
  };
  return driver;
}
