import { getDistanceM } from '@/engine/geo/measure';
import { getContentWords, joinNameKey, splitWords } from '@/engine/places/nameKeys';
import {
  BASE_PROMINENCE,
  isSettlement,
  isTownOrCity,
  isVenue,
  type StoredKind,
} from '@/engine/places/placeKinds';

import { createSpatialIndex, type SpatialIndex } from './createSpatialIndex';
import { groupBy } from './groupBy';
import type { SourcePlace } from './sourcePlace';

const LOCALITY_PROMINENCE = 5;
const MIN_WELL_KNOWN_PROMINENCE = 45;
/** A village's recorded population is often its whole parish's or ward's. */
const MAX_VILLAGE_POPULATION_BONUS = 4;
const METRES_OF_HEIGHT_PER_POINT = 60;
/** Ben Nevis. A greater value is in feet. */
const MAX_ELEVATION_M = 1345;
const REFERENCE_RADIUS_M = 200;
const POINTS_PER_DOUBLING = { radius: 2.5, translations: 2, refreshments: 3, derivedNames: 2 };
const REFRESHMENT_RADIUS_M = { settlement: 600, feature: 1500 };
const MAX_REFRESHMENT_COUNT = 15;
const MAX_DERIVED_NAME_DISTANCE_M = 3000;

/** For places that are mapped as a point. */
const DEFAULT_RADIUS_M: Partial<Record<StoredKind, number>> = {
  city: 4000,
  town: 1500,
  village: 600,
  suburb: 600,
  hamlet: 300,
  water: 300,
  wood: 300,
  park: 300,
};
const RADIUS_STEP_M = 50;

function getBaseProminence(place: SourcePlace): number {
  if (place.isLocality) return LOCALITY_PROMINENCE;
  // GeoNames lists thousands of single streets and estates as suburbs.
  const isMinorSuburb = place.kind === 'suburb' && place.source === 'geonames' && place.population === 0;
  return BASE_PROMINENCE[isMinorSuburb ? 'hamlet' : place.kind];
}

function getSizeBonus(place: SourcePlace): number {
  if (isSettlement(place.kind)) {
    const bonus = Math.max(0, 10 * Math.log10(place.population) - BASE_PROMINENCE[place.kind]);
    return isTownOrCity(place.kind) ? bonus : Math.min(bonus, MAX_VILLAGE_POPULATION_BONUS);
  }
  if (place.kind === 'hill') return Math.min(place.elevationM, MAX_ELEVATION_M) / METRES_OF_HEIGHT_PER_POINT;
  return POINTS_PER_DOUBLING.radius * Math.log2(1 + place.radiusM / REFERENCE_RADIUS_M);
}

/** Pubs and cafés measure visitors, and so tell Castleton in the Peak District from its larger namesakes. */
function getVisitorBonus(place: SourcePlace, refreshments: SpatialIndex<SourcePlace>): number {
  if (place.isLocality) return 0;
  const radiusM = REFRESHMENT_RADIUS_M[isSettlement(place.kind) ? 'settlement' : 'feature'];
  const count = refreshments.findNearest(place, radiusM, MAX_REFRESHMENT_COUNT).length;
  const bonus = POINTS_PER_DOUBLING.refreshments * Math.log2(1 + count);
  // The pubs around anything else may belong to the town next to it.
  return place.kind === 'village' || isTownOrCity(place.kind) ? bonus : bonus / 2;
}

/** Counts the neighbours that are named after each place, as "Box Hill Café" is. */
function countDerivedNames(places: SourcePlace[]): Map<SourcePlace, number> {
  const placesByKey = groupBy(
    places.filter(({ kind }) => !isVenue(kind)),
    ({ key }) => key,
  );
  const counts = new Map<SourcePlace, number>();
  for (const derived of places.filter(({ name }) => name.includes(' '))) {
    const words = getContentWords(splitWords(derived.name));
    for (let length = 1; length < words.length; length++) {
      for (const place of placesByKey.get(joinNameKey(words.slice(0, length))) ?? []) {
        if (getDistanceM(place, derived) <= MAX_DERIVED_NAME_DISTANCE_M)
          counts.set(place, (counts.get(place) ?? 0) + 1);
      }
    }
  }
  return counts;
}

function getProminence(
  place: SourcePlace,
  refreshments: SpatialIndex<SourcePlace>,
  derivedNameCount: number,
): number {
  if (isVenue(place.kind) || place.kind === 'station') return BASE_PROMINENCE[place.kind];
  const prominence =
    getBaseProminence(place) +
    getSizeBonus(place) +
    getVisitorBonus(place, refreshments) +
    POINTS_PER_DOUBLING.translations * Math.log2(1 + place.translationCount) +
    POINTS_PER_DOUBLING.derivedNames * Math.log2(1 + derivedNameCount);
  return Math.max(Math.round(prominence), place.isWellKnown ? MIN_WELL_KNOWN_PROMINENCE : 0);
}

function getRadiusM(place: SourcePlace): number {
  if (isVenue(place.kind)) return 0;
  if (place.radiusM === 0) return DEFAULT_RADIUS_M[place.kind] ?? 0;
  return Math.ceil(place.radiusM / RADIUS_STEP_M) * RADIUS_STEP_M;
}

/** Sets each place's prominence and extent. Returns the most prominent first. */
export function rankPlaces(places: SourcePlace[]): SourcePlace[] {
  const refreshments = createSpatialIndex(places.filter(({ kind }) => kind === 'pub' || kind === 'cafe'));
  const derivedNameCounts = countDerivedNames(places);
  for (const place of places) {
    place.prominence = getProminence(place, refreshments, derivedNameCounts.get(place) ?? 0);
    place.radiusM = getRadiusM(place);
  }
  return [...places].sort((first, second) => second.prominence - first.prominence);
}
