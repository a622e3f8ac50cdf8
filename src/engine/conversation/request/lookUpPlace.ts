import { isSettlement } from '@/engine/places/placeKinds';
import { listResultPlaces } from '@/engine/places/searchResults';
import { MAX_TARGET_KM } from '@/engine/routing/ranking/lengthGoal';
import type { NamedPlaceChange } from '@/types/changes';
import type { LatLon } from '@/types/geo';
import type { Place, PlaceKind } from '@/types/places';

import {
  createNamesakeQuestion,
  createOutsideUkFailure,
  createPlaceNotFoundFailure,
} from '../reply/placeFailures';
import type { TurnContext } from '../turn';

/** No route that returns to its start can reach further. */
const MAX_WAYPOINT_DISTANCE_KM = MAX_TARGET_KM / 2;
const MAX_ALTERNATIVE_CHIP_COUNT = 2;

function describeCorrection(text: string, place: Place): string {
  return `I took “${text}” to mean ${place.name}.`;
}

/** Rejects with TurnFailure unless the name resolves to one UK place. */
export async function lookUpStart(context: TurnContext, change: NamedPlaceChange): Promise<Place> {
  const { services, state } = context;
  const near = state.request?.start ?? (await services.getLastKnownPosition());
  const result = await services.geocoder.search(change.text, { near });
  if (result.status === 'not_found') throw createPlaceNotFoundFailure(context, change);
  if (result.status === 'outside_uk') throw createOutsideUkFailure(context);
  if (result.status === 'ambiguous') throw createNamesakeQuestion(context, change, result.candidates);

  if (result.isSpellingCorrected) context.notes.push(describeCorrection(change.text, result.place));
  // The geocoder falls back to the settlement when it has no such facility.
  const facility = /car ?park|station/.exec(change.text.toLowerCase())?.[0];
  if (facility && isSettlement(result.place.kind)) context.notes.push(`I don't know of a ${facility} there.`);
  for (const { label } of result.alternatives.slice(0, MAX_ALTERNATIVE_CHIP_COUNT)) {
    context.extraChips.push({
      label,
      changes: [{ type: 'place', role: 'start', text: label, isRequired: true }],
    });
  }
  return result.place;
}

/** Resolves to the best match within walking reach of `start`, or null. */
export async function lookUpNearby(
  context: TurnContext,
  text: string,
  start: LatLon,
  kinds?: PlaceKind[],
): Promise<Place | null> {
  const result = await context.services.geocoder.search(text, {
    near: start,
    maxDistanceKm: MAX_WAYPOINT_DISTANCE_KM,
    kinds,
  });
  if (result.status === 'found' && result.isSpellingCorrected)
    context.notes.push(describeCorrection(text, result.place));
  return listResultPlaces(result)[0] ?? null;
}
