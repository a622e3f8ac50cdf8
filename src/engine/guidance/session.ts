import dayjs from 'dayjs';

import type { NavSession, TrackerState, WalkSummary } from '@/types/navigation';

import { INITIAL_TRACKER_STATE } from './tracker';

/** The system often kills a locked phone's app mid-walk. After a longer interruption the walk had stopped. */
const MAX_COUNTED_INTERRUPTION_HOURS = 3;

export function createSession(id: string, routeId: string, now: Date): NavSession {
  return {
    id,
    routeId,
    state: 'active',
    startedAt: now.toISOString(),
    walkedKm: 0,
    offRoute: false,
    lastFix: null,
    elapsedMs: 0,
    updatedAt: now.toISOString(),
    tracker: INITIAL_TRACKER_STATE,
  };
}

export function applyTracker(session: NavSession, tracker: TrackerState): NavSession {
  return {
    ...session,
    tracker,
    walkedKm: tracker.walkedM / 1000,
    offRoute: tracker.offRoute.lastAlertTs !== null,
    lastFix: tracker.filter.lastFix,
  };
}

export function summarizeSession(session: NavSession, now: Date): WalkSummary {
  const runningMs = session.state === 'active' ? Math.max(0, dayjs(now).diff(session.updatedAt)) : 0;
  return { walkedKm: session.walkedKm, elapsedMs: session.elapsedMs + runningMs };
}

/** Brings `elapsedMs` and `updatedAt` up to `now`. */
export function advanceClock(session: NavSession, now: Date): NavSession {
  return { ...session, elapsedMs: summarizeSession(session, now).elapsedMs, updatedAt: now.toISOString() };
}

/** Continues a session that was stored before the app was killed. */
export function restoreSession(session: NavSession, now: Date): NavSession {
  const wasStillWalking = dayjs(now).diff(session.updatedAt, 'hour') < MAX_COUNTED_INTERRUPTION_HOURS;
  return wasStillWalking ? advanceClock(session, now) : { ...session, updatedAt: now.toISOString() };
}
