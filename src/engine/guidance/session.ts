import dayjs from 'dayjs';

import type { NavSession, PauseState, TrackerState, WalkSummary } from '@/types/navigation';

import type { RouteIndex } from './routeIndex';
import { INITIAL_TRACKER_STATE } from './tracker';

/** The longest plausible walk takes this multiple of its estimated time, plus MAX_REST_SECONDS. */
const MAX_DURATION_FACTOR = 1.5;
const MAX_REST_SECONDS = 3 * 60 * 60;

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

/**
 * Brings `elapsedMs` and `updatedAt` up to `now`. A locked phone's app is suspended or killed, so an
 * interruption counts as elapsed time, unless it is longer than the whole walk could take.
 */
export function advanceClock(session: NavSession, route: RouteIndex, now: Date): NavSession {
  const maxWalkSeconds = (MAX_DURATION_FACTOR * route.lengthM) / route.expectedSpeedMps + MAX_REST_SECONDS;
  const wasWalking = dayjs(now).diff(session.updatedAt, 'second') <= maxWalkSeconds;
  const { elapsedMs } = wasWalking ? summarizeSession(session, now) : session;
  return { ...session, elapsedMs, updatedAt: now.toISOString() };
}

export function getPauseState(session: NavSession, now: Date): PauseState {
  return {
    isPaused: session.state === 'paused',
    totalPausedMs: dayjs(now).diff(session.startedAt) - summarizeSession(session, now).elapsedMs,
  };
}
