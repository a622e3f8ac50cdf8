import { getDistanceM } from '@/engine/geo/measure';
import {
  filterChanges,
  findLastChange,
  isFullRequest,
  isLengthChange,
  isConstraintChange,
} from '@/engine/language/changeKinds';
import { getPaceKmh } from '@/engine/routing/estimateMinutes';
import type { Change } from '@/types/changes';
import type { LatLon } from '@/types/geo';
import type { RouteRequest, Waypoint } from '@/types/route';

import type { TurnContext } from '../turn';
import { applyDeadline } from './applyDeadline';
import { applyLength, DEFAULT_DISTANCE_KM } from './applyLength';
import { applyLakeCircuit, applyWaypoint, removeWaypoint } from './applyWaypoint';
import { applyConstraint } from './applyConstraint';
import { assertValidLength } from './lengthLimits';
import { createDurationTarget } from './lengthTargets';
import { findStartChange, resolveStart, type Start } from './resolveStart';

/** A start that moves less than this is the same place. */
const SAME_START_TOLERANCE_M = 500;
/** The reach of a request whose waypoints, and not a target, decide its length. */
const OPEN_LENGTH_REACH_KM = 8;
/** Even a narrow lake is twice its diameter round. */
const MIN_CIRCUIT_LENGTH_IN_RADII = 4;

const DEFAULT_FIELDS: Omit<RouteRequest, keyof Start | 'id' | 'createdAt'> = {
  shape: 'circular',
  targetDistanceKm: null,
  targetMinutes: null,
  activity: 'walk',
  climbPreference: 'any',
  finishPoi: null,
  bounds: {},
  destination: null,
  via: [],
  avoid: [],
  bearingDeg: null,
  preferences: [],
};

/**
 * Returns the waypoints that survive a change of start: those still within reach, and none if the message
 * is a full new request. A named pub that does not survive becomes any pub.
 */
function filterWaypoints(previous: RouteRequest, start: LatLon, changes: Change[]): Partial<RouteRequest> {
  if (getDistanceM(previous.start, start) < SAME_START_TOLERANCE_M) return {};
  const { targetDistanceKm, destination, finishPoi } = previous;
  const reachKm = targetDistanceKm === null ? OPEN_LENGTH_REACH_KM : targetDistanceKm / 2;
  const isKept = (place: LatLon): boolean =>
    !isFullRequest(changes) && getDistanceM(start, place) <= reachKm * 1000;
  return {
    via: previous.via.filter(isKept),
    avoid: previous.avoid.filter(isKept),
    ...(destination && !isKept(destination) && { destination: null, shape: DEFAULT_FIELDS.shape }),
    ...(finishPoi?.position &&
      !isKept(finishPoi.position) && { finishPoi: { ...finishPoi, name: null, position: null } }),
  };
}

async function applyChange(
  context: TurnContext,
  request: RouteRequest,
  change: Change,
  startChange: Change | undefined,
): Promise<Partial<RouteRequest>> {
  if (isConstraintChange(change)) return applyConstraint(request, change);
  if (isLengthChange(change)) return applyLength(context, request, change);
  if (change.type === 'remove_place') return removeWaypoint(context, request, change.text);
  if (change.type !== 'place' || change.role === 'start') return {};
  const circuit = await applyLakeCircuit(context, request, change);
  return circuit ?? (change === startChange ? {} : applyWaypoint(context, request, change));
}

export function hasNewDestination({ state }: TurnContext, { destination }: RouteRequest): boolean {
  return destination !== null && destination.name !== state.request?.destination?.name;
}

/** "3 km round Ullswater" cannot circle the lake, so the lake only says where to start. */
function isStartOnly({ start, targetDistanceKm }: RouteRequest, waypoint: Waypoint): boolean {
  if (!waypoint.isEncircled || targetDistanceKm === null || getDistanceM(start, waypoint) > 0) return false;
  return targetDistanceKm * 1000 < MIN_CIRCUIT_LENGTH_IN_RADII * waypoint.radiusM;
}

function completeLength(context: TurnContext, request: RouteRequest): Partial<RouteRequest> {
  const { changes, settings } = context;
  const { destination, via, targetMinutes, targetDistanceKm } = request;
  if (hasNewDestination(context, request) && !changes.some(isLengthChange)) {
    const { maxKm, maxMinutes } = request.bounds;
    return { targetDistanceKm: null, targetMinutes: null, bounds: { maxKm, maxMinutes } };
  }
  // The activity may have changed the pace since the duration was stated.
  if (targetMinutes !== null)
    return createDurationTarget(targetMinutes, getPaceKmh(settings, request.activity));
  const isDecided = targetDistanceKm !== null || destination !== null || via.length > 0;
  return isDecided ? {} : { targetDistanceKm: DEFAULT_DISTANCE_KM };
}

/** Applies the turn's changes, in order, to the request in force. Rejects with TurnFailure if it cannot be planned. */
export async function buildRequest(context: TurnContext): Promise<RouteRequest> {
  const { services, state, changes } = context;
  const startChange = await findStartChange(context);
  const start = await resolveStart(context, startChange);
  let request: RouteRequest = {
    ...DEFAULT_FIELDS,
    ...(state.request && { ...state.request, ...filterWaypoints(state.request, start.start, changes) }),
    ...start,
    id: services.createId(),
    createdAt: services.getCurrentTime().toISOString(),
  };

  // A timing can precede its pub ("finish at a pub"), so timings apply last.
  const otherChanges = changes.filter((change) => change.type !== 'poi_timing');
  for (const change of [...otherChanges, ...filterChanges(changes, 'poi_timing')]) {
    request = { ...request, ...(await applyChange(context, request, change, startChange)) };
  }
  request = { ...request, via: request.via.filter((waypoint) => !isStartOnly(request, waypoint)) };
  request = { ...request, ...completeLength(context, request) };
  const deadline = findLastChange(changes, 'deadline');
  if (deadline) request = { ...request, ...applyDeadline(context, request, deadline) };
  assertValidLength(context, request);
  return request;
}
