import type { Place, PlaceKind, PlaceSearchResult } from '@/types/places';

import { findNearestPlaces } from './findNearestPlaces';
import type { Gazetteer } from './openGazetteer';
import { listResultPlaces, NOT_FOUND, toSingleResult } from './searchResults';

/** How far beyond the edge of a place "its" car park, station or pub can be. */
const MAX_FACILITY_DISTANCE_M = 3000;
const STATION_CANDIDATE_COUNT = 10;
const MAX_ANCHOR_COUNT = 3;

export function isArrivalPoint(kind: PlaceKind): boolean {
  return kind === 'car_park' || kind === 'station';
}

async function findFacility(
  gazetteer: Gazetteer,
  kinds: PlaceKind[],
  anchor: Place,
): Promise<Place | undefined> {
  const facilities = await findNearestPlaces(gazetteer, {
    position: anchor,
    kinds,
    maxDistanceM: anchor.radiusM + MAX_FACILITY_DISTANCE_M,
    // "Manchester station" is Manchester Victoria rather than the nearest tram stop.
    maxCount: kinds.includes('station') ? STATION_CANDIDATE_COUNT : 1,
  });
  // Where no car park or station is mapped, the place itself is the nearest start.
  if (facilities.length === 0) return kinds.some(isArrivalPoint) ? anchor : undefined;
  return facilities.find(({ name }) => name.startsWith(anchor.name)) ?? facilities[0];
}

/** Replaces each place in `anchorResult` with its nearest place of one of `kinds`. */
export async function searchNearAnchor(
  gazetteer: Gazetteer,
  kinds: PlaceKind[],
  anchorResult: PlaceSearchResult,
): Promise<PlaceSearchResult> {
  const facilities: (Place | undefined)[] = [];
  // Sequential, so that the table's index is read once.
  for (const anchor of listResultPlaces(anchorResult).slice(0, MAX_ANCHOR_COUNT)) {
    facilities.push(await findFacility(gazetteer, kinds, anchor));
  }
  const places = facilities.filter((facility) => facility !== undefined);

  if (anchorResult.status === 'ambiguous') {
    return places.length > 1 ? { status: 'ambiguous', candidates: places } : toSingleResult(places[0]);
  }
  if (anchorResult.status !== 'found') return anchorResult;
  if (!facilities[0]) return NOT_FOUND;
  const missingKind = kinds.includes(places[0].kind) ? undefined : kinds[0];
  return { ...anchorResult, place: places[0], alternatives: places.slice(1), missingKind };
}
