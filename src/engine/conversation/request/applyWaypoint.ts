import { getDistanceM } from '@/engine/geo/measure';
import { isLengthChange } from '@/engine/language/changeKinds';
import { isVenue } from '@/engine/places/placeKinds';
import { listResultPlaces } from '@/engine/places/searchResults';
import type { NamedPlaceChange } from '@/types/changes';
import type { LatLon } from '@/types/geo';
import type { Place } from '@/types/places';
import type { RouteRequest, Waypoint } from '@/types/route';

import { describeCaveats } from '../reply/describeCaveats';
import {
  createDistantPlaceFailure,
  createOutsideUkFailure,
  createPlaceNotFoundFailure,
} from '../reply/placeFailures';
import { quoteText } from '../reply/sentences';
import { type TurnContext, TurnFailure } from '../turn';
import { lookUpNearby, searchNearby } from './lookUpPlace';

const MAX_WAYPOINT_COUNT = 5;
const SAME_PLACE_TOLERANCE_M = 50;
/** Beyond this, a pub of the same name is not the one that "the Castle" means. */
const MAX_PREFERRED_VENUE_DISTANCE_M = 5000;
const MAX_IMPLIED_LAKE_RADIUS_M = 1200;

function isSamePlace(first: LatLon | null | undefined, second: LatLon): boolean {
  return Boolean(first && getDistanceM(first, second) < SAME_PLACE_TOLERANCE_M);
}

function removePlace(request: RouteRequest, place: Place): RouteRequest {
  return {
    ...request,
    via: request.via.filter((waypoint) => !isSamePlace(waypoint, place)),
    avoid: request.avoid.filter((waypoint) => !isSamePlace(waypoint, place)),
    destination: isSamePlace(request.destination, place) ? null : request.destination,
    finishPoi: isSamePlace(request.finishPoi?.position, place) ? null : request.finishPoi,
  };
}

function convertToWaypoint({ kind, name, lat, lon, radiusM }: Place): Waypoint {
  return { kind, name, lat, lon, radiusM };
}

function appendWaypoint(waypoints: Waypoint[], waypoint: Waypoint): Waypoint[] {
  if (waypoints.length < MAX_WAYPOINT_COUNT) return [...waypoints, waypoint];
  throw new TurnFailure(
    `I can pass or avoid up to ${MAX_WAYPOINT_COUNT} places on one walk. Remove one first.`,
    [],
    { question: null, changes: [] },
  );
}

async function findWaypointPlace(
  context: TurnContext,
  { role, text }: NamedPlaceChange,
  start: LatLon,
): Promise<Place | null> {
  const place = await lookUpNearby(context, text, start);
  // "Up the Wrekin" means the hill, although The Wrekin Inn is nearer.
  if (role === 'summit' && place && isVenue(place.kind))
    return (await lookUpNearby(context, text, start, ['hill'])) ?? place;
  const prefersVenue = (role === 'finish' || role === 'stop') && /^the /i.test(text);
  if (!prefersVenue) return place;
  const venue = await lookUpNearby(context, text, start, ['pub', 'cafe']);
  return venue && (!place || getDistanceM(start, venue) <= MAX_PREFERRED_VENUE_DISTANCE_M) ? venue : place;
}

async function createMissingPlaceFailure(
  context: TurnContext,
  request: RouteRequest,
  change: NamedPlaceChange,
): Promise<TurnFailure> {
  const result = await context.services.geocoder.search(change.text, {
    near: request.start,
    exactOnly: true,
  });
  if (result.status === 'outside_uk') return createOutsideUkFailure(context);
  const isKnown = listResultPlaces(result).length > 0;
  return isKnown
    ? createDistantPlaceFailure(context, change, request)
    : createPlaceNotFoundFailure(context, change);
}

function addPlace(
  context: TurnContext,
  previous: RouteRequest,
  role: NamedPlaceChange['role'],
  place: Place,
): RouteRequest {
  const request = removePlace(previous, place);
  const { kind, name, lat, lon, radiusM } = place;
  const waypoint = convertToWaypoint(place);
  const containsStart = getDistanceM(request.start, place) <= radiusM;

  if (role === 'avoid') {
    // Rejecting the chosen pub or the previous start only takes that choice back.
    if (request.finishPoi !== previous.finishPoi) return request;
    if (containsStart) context.sentences.push(`The walk starts in ${name}, so it can't avoid it.`);
    if (containsStart || isSamePlace(context.state.request?.start, place)) return request;
    return { ...request, avoid: appendWaypoint(request.avoid, waypoint) };
  }
  if (role === 'destination' || role === 'summit')
    return isSamePlace(request.start, place) ? request : { ...request, destination: waypoint };
  if (kind === 'pub' || kind === 'cafe') {
    return {
      ...request,
      finishPoi: { kind, name, position: { lat, lon }, timing: role === 'finish' ? 'end' : 'midway' },
    };
  }
  if (role !== 'via' && (containsStart || kind === 'region')) return request;
  if (role === 'finish') context.sentences.push(...describeCaveats(['one_way']));
  return { ...request, via: appendWaypoint(request.via, waypoint) };
}

/** Returns `request` with a circuit of the lake that `change` names, or null if it does not mean one. */
export async function applyLakeCircuit(
  context: TurnContext,
  request: RouteRequest,
  change: NamedPlaceChange,
): Promise<RouteRequest | null> {
  if (!change.isEncircled) return null;
  const [place] = listResultPlaces(await searchNearby(context, change.text, request.start));
  const [lake] = listResultPlaces(await searchNearby(context, change.text, request.start, ['water']));
  if (!place || !lake) return null;
  // Buttermere and Windermere are each a village too. The lake is meant only if it is small and no length is given.
  const isLakeMeant =
    place.kind === 'water' ||
    (lake.name === place.name &&
      lake.radiusM <= MAX_IMPLIED_LAKE_RADIUS_M &&
      !context.changes.some(isLengthChange));
  if (!isLakeMeant) return null;
  const remaining = removePlace(request, lake);
  return {
    ...remaining,
    via: appendWaypoint(remaining.via, { ...convertToWaypoint(lake), isEncircled: true }),
  };
}

/** Adds a place other than the start to the request. Rejects with TurnFailure if a required one is not in reach. */
export async function applyWaypoint(
  context: TurnContext,
  request: RouteRequest,
  change: NamedPlaceChange,
): Promise<RouteRequest> {
  const place = await findWaypointPlace(context, change, request.start);
  if (place) return addPlace(context, request, change.role, place);
  if (change.isRequired) throw await createMissingPlaceFailure(context, request, change);
  context.sentences.push(`I couldn't find ${quoteText(change.text)} nearby, so I've left it out.`);
  return request;
}

export async function removeWaypoint(
  context: TurnContext,
  request: RouteRequest,
  text: string,
): Promise<RouteRequest> {
  const place = await lookUpNearby(context, text, request.start);
  return place ? removePlace(request, place) : request;
}
