import type { LocationFix } from './location';

/** A fix whose accuracy is known and is 50 m or better. */
export interface UsableFix extends LocationFix {
  accuracyM: number;
}

export interface OutlierFilterState {
  lastFix: UsableFix | null;
  /** Distance between the last two fixes, which lets sustained fast movement pass the filter. */
  lastDisplacementM: number;
  /** An implausibly distant fix, held until the next fix confirms or refutes it. */
  pendingFix: UsableFix | null;
}

export interface OffRouteState {
  consecutiveFixCount: number;
  /** Null while on route. */
  lastAlertTs: number | null;
}

/** One explanation of the fixes so far. Several coexist where a route crosses or retraces itself. */
export interface ProgressHypothesis {
  /** Distance along the route from the lap's origin; negative against the route's direction. */
  signedProgressM: number;
  travelledM: number;
  /** Cost relative to the best hypothesis, in metres of backtracking. */
  cost: number;
}

export interface ProgressState {
  /** Distance along the route at which the lap starts and ends: 0 unless a loop was joined midway. */
  originM: number;
  /** Best first; never empty. */
  hypotheses: ProgressHypothesis[];
  /** The fix that ended the last step. */
  anchor: UsableFix;
  isAnchorOnRoute: boolean;
  /** The fix farthest from `anchor` since that step, counting its accuracy as distance. */
  farthestFix: UsableFix;
  /** The longest gap in fixes since that step; 0 if there was none. */
  gapMs: number;
  /** Distance travelled since a step last ended near the route. */
  unmatchedM: number;
  /** Bearing of the last step. */
  courseDeg: number | null;
  hasArrived: boolean;
}

/** Plain JSON, so that it can be stored with the session. */
export interface TrackerState {
  filter: OutlierFilterState;
  offRoute: OffRouteState;
  /** Null until the user first reaches the route. */
  progress: ProgressState | null;
  walkedM: number;
  /** `PauseState.totalPausedMs` at the last accepted fix. */
  totalPausedMs: number;
}

export interface PauseState {
  isPaused: boolean;
  /** Time since the start of the session that does not count as elapsed. */
  totalPausedMs: number;
}

export interface NavSession {
  id: string;
  routeId: string;
  state: 'active' | 'paused' | 'ended';
  startedAt: string;
  walkedKm: number;
  offRoute: boolean;
  lastFix: UsableFix | null;
  /** Unpaused time up to `updatedAt`. */
  elapsedMs: number;
  updatedAt: string;
  tracker: TrackerState;
}

/** `searching`: no fix yet. `weak`: too inaccurate for off-route alerts. `stale`: fixes have stopped. */
export type FixStatus = 'searching' | 'good' | 'weak' | 'stale';

export interface WalkSummary {
  walkedKm: number;
  elapsedMs: number;
}
