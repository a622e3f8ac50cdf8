import { getDistanceM } from '@/engine/geo/measure';
import { filterChanges, findLastChange, hasChange, isFullRequest } from '@/engine/language/changeKinds';
import { formatPosition } from '@/engine/places/coordinates';
import { isSettlement, SETTLEMENT_KINDS } from '@/engine/places/placeKinds';
import { listResultPlaces } from '@/engine/places/searchResults';
import type { Change } from '@/types/changes';
import type { LatLon } from '@/types/geo';
import type { Place, PlaceKind } from '@/types/places';
import type { RouteRequest } from '@/types/route';

import { createLocationFailure, createOutsideUkFailure, createStartQuestion } from '../reply/placeFailures';
import { describeMissingFacility } from '../reply/sentences';
import type { TurnContext } from '../turn';
import { lookUpStart, searchNearby } from './lookUpPlace';

export type Start = Pick<RouteRequest, 'start' | 'startLabel'>;

const MAX_FACILITY_DISTANCE_KM = 10;
const MAX_LABEL_DISTANCE_KM = 5;
const START_KINDS: PlaceKind[] = [
  'station',
  'car_park',
  'postcode',
  'grid_reference',
  'coordinates',
  'region',
];

function convertToStart(place: Place): Start {
  return { start: { lat: place.lat, lon: place.lon }, startLabel: place.label };
}

/** The label is saved with the route, so it names the nearest settlement and never says "here". */
async function resolvePosition(context: TurnContext, { lat, lon }: LatLon): Promise<Start> {
  const { geocoder } = context.services;
  const start = { lat, lon };
  if (!(await geocoder.isInUk(start))) throw createOutsideUkFailure(context);
  const [settlement] = await geocoder.findNearest(start, SETTLEMENT_KINDS, MAX_LABEL_DISTANCE_KM);
  if (!settlement) return { start, startLabel: formatPosition(start) };
  const isInside = getDistanceM(start, settlement) <= settlement.radiusM;
  return { start, startLabel: isInside ? settlement.name : `a spot near ${settlement.name}` };
}

async function resolveCurrentPosition(context: TurnContext): Promise<Start> {
  const result = await context.services.getCurrentPosition();
  if (result.status !== 'ok') throw createLocationFailure(context, result.status);
  return resolvePosition(context, result.position);
}

async function moveToNearest(context: TurnContext, origin: Start, kind: PlaceKind): Promise<Start> {
  const [place] = await context.services.geocoder.findNearest(origin.start, [kind], MAX_FACILITY_DISTANCE_KM);
  if (!place) context.sentences.push(describeMissingFacility(kind));
  return place ? convertToStart(place) : origin;
}

/**
 * Returns the change that names the start, if any. A place with no stated role is the start, except that a
 * refinement goes via a nearby lake, hill or pub: "round Ladybower".
 */
export async function findStartChange(context: TurnContext): Promise<Change | undefined> {
  const { changes, state } = context;
  const statedStart = changes.findLast(
    (change) => change.type === 'start_position' || (change.type === 'place' && change.role === 'start'),
  );
  const here = findLastChange(changes, 'start_here');
  if (statedStart || here) return statedStart ?? here;

  const area = filterChanges(changes, 'place').find((change) => change.role === 'area');
  if (!area || !state.request || state.pending?.question || isFullRequest(changes)) return area;
  const [nearby] = listResultPlaces(await searchNearby(context, area.text, state.request.start));
  return !nearby || isSettlement(nearby.kind) || START_KINDS.includes(nearby.kind) ? area : undefined;
}

async function resolveOrigin(context: TurnContext, startChange: Change | undefined): Promise<Start> {
  const { changes, state } = context;
  if (startChange?.type === 'place') {
    const place = await lookUpStart(context, startChange);
    if (place.kind === 'region') context.sentences.push('Name a village to try another part of it.');
    return convertToStart(place);
  }
  if (startChange?.type === 'start_position') return resolvePosition(context, startChange.position);
  if (startChange) return resolveCurrentPosition(context);

  if (hasChange(changes, 'ask_start')) throw createStartQuestion(context);
  if (state.request) return { start: state.request.start, startLabel: state.request.startLabel };
  if (hasChange(changes, 'start_nearby', 'start_nearest')) return resolveCurrentPosition(context);
  throw createStartQuestion(context);
}

/** Rejects with TurnFailure if there is no usable start. */
export async function resolveStart(context: TurnContext, startChange: Change | undefined): Promise<Start> {
  const origin = await resolveOrigin(context, startChange);
  const nearest = findLastChange(context.changes, 'start_nearest');
  return nearest ? moveToNearest(context, origin, nearest.kind) : origin;
}
