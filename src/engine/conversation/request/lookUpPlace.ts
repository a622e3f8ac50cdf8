import { getDistanceM } from '@/engine/geo/measure';
import { isTownOrCity } from '@/engine/places/placeKinds';
import { listResultPlaces, NOT_FOUND } from '@/engine/places/searchResults';
import { MAX_TARGET_KM } from '@/engine/routing/ranking/lengthGoal';
import type { NamedPlaceChange } from '@/types/changes';
import type { LatLon } from '@/types/geo';
import type { Place, PlaceKind, PlaceSearchResult } from '@/types/places';

import {
  createNamesakeQuestion,
  createOutsideUkFailure,
  createPlaceNotFoundFailure,
} from '../reply/placeFailures';
import { describeMissingFacility, quoteText } from '../reply/sentences';
import type { TurnContext } from '../turn';

/** No route that returns to its start can reach further. */
const MAX_WAYPOINT_DISTANCE_KM = MAX_TARGET_KM / 2;
const MAX_ALTERNATIVE_CHIP_COUNT = 2;

/** How far from a town, or from a region's base village, a place may loosely be said to be in it. */
const MAX_QUALIFIER_DISTANCE_M = { region: 60_000, settlement: 6000 };

function describeCorrection(text: string, place: Place): string {
  return `I took ${quoteText(text)} to mean ${place.name}.`;
}

/** Rejects with TurnFailure if every place of that name is far from its qualifier: "Castleton, Cornwall". */
async function searchQualifiedName(
  context: TurnContext,
  change: NamedPlaceChange,
  qualifierText: string,
  near: LatLon | null,
): Promise<PlaceSearchResult> {
  const { geocoder } = context.services;
  const qualifiedResult = await geocoder.search(`${change.text}, ${qualifierText}`, { near });
  if (qualifiedResult.status !== 'not_found') return qualifiedResult;
  const [qualifier] = listResultPlaces(await geocoder.search(qualifierText, { near }));
  if (!qualifier) return NOT_FOUND;

  const result = await geocoder.search(change.text, { near: qualifier });
  const places = listResultPlaces(result);
  const maxDistanceM = MAX_QUALIFIER_DISTANCE_M[qualifier.kind === 'region' ? 'region' : 'settlement'];
  if (places.length === 0 || getDistanceM(qualifier, places[0]) <= maxDistanceM) return result;
  throw createPlaceNotFoundFailure(context, change, places);
}

/** Rejects with TurnFailure unless the name resolves to one UK place. */
export async function lookUpStart(context: TurnContext, change: NamedPlaceChange): Promise<Place> {
  const { services, state } = context;
  const near = state.request?.start ?? (await services.getLastKnownPosition());
  const result = await (change.qualifierText
    ? searchQualifiedName(context, change, change.qualifierText, near)
    : services.geocoder.search(change.text, { near }));
  if (result.status === 'not_found') throw createPlaceNotFoundFailure(context, change);
  if (result.status === 'outside_uk') throw createOutsideUkFailure(context);
  if (result.status === 'ambiguous') throw createNamesakeQuestion(context, change, result.candidates);

  if (result.isSpellingCorrected) context.sentences.push(describeCorrection(change.text, result.place));
  if (result.missingKind) context.sentences.push(describeMissingFacility(result.missingKind));
  for (const { label } of result.alternatives.slice(0, MAX_ALTERNATIVE_CHIP_COUNT)) {
    context.extraChips.push({
      label,
      changes: [{ type: 'place', role: 'start', text: label, isRequired: true }],
    });
  }
  return result.place;
}

/** Searches within walking reach of `start`. A distant town is not read as a typo of something nearer. */
export async function searchNearby(
  { services: { geocoder } }: TurnContext,
  text: string,
  start: LatLon,
  kinds?: PlaceKind[],
): Promise<PlaceSearchResult> {
  const result = await geocoder.search(text, { near: start, maxDistanceKm: MAX_WAYPOINT_DISTANCE_KM, kinds });
  if (result.status !== 'found' || !result.isSpellingCorrected) return result;
  const exactMatches = listResultPlaces(await geocoder.search(text, { near: start, exactOnly: true }));
  return exactMatches.some(({ kind }) => isTownOrCity(kind)) ? NOT_FOUND : result;
}

/** Resolves to the best match within walking reach of `start`, or null. */
export async function lookUpNearby(
  context: TurnContext,
  text: string,
  start: LatLon,
  kinds?: PlaceKind[],
): Promise<Place | null> {
  const result = await searchNearby(context, text, start, kinds);
  if (result.status === 'found' && result.isSpellingCorrected)
    context.sentences.push(describeCorrection(text, result.place));
  return listResultPlaces(result)[0] ?? null;
}
