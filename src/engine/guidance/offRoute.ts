import type { OffRouteState, UsableFix } from '@/types/navigation';

import { isPreciseFix } from './fixAccuracy';
import type { RouteIndex } from './routeIndex';
import { findMatches } from './routeMatches';

export const OFF_ROUTE_DISTANCE_M = 50;
export const ON_ROUTE_DISTANCE_M = 25;
const REQUIRED_FIX_COUNT = 3;
const ALERT_INTERVAL_MS = 60_000;

export const ON_ROUTE_STATE: OffRouteState = { consecutiveFixCount: 0, lastAlertTs: null };

export function updateOffRoute(route: RouteIndex, state: OffRouteState, fix: UsableFix): OffRouteState {
  const matches = findMatches(route, fix, OFF_ROUTE_DISTANCE_M);
  if (matches.length > 0) {
    return matches[0].offsetM <= ON_ROUTE_DISTANCE_M ? ON_ROUTE_STATE : { ...state, consecutiveFixCount: 0 };
  }
  if (!isPreciseFix(fix)) return state;

  const consecutiveFixCount = state.consecutiveFixCount + 1;
  const isAlertDue =
    consecutiveFixCount >= REQUIRED_FIX_COUNT &&
    (state.lastAlertTs === null || fix.ts - state.lastAlertTs >= ALERT_INTERVAL_MS);
  return { consecutiveFixCount, lastAlertTs: isAlertDue ? fix.ts : state.lastAlertTs };
}
