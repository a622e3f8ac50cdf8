import {
  BASE_PROMINENCE,
  isSettlement,
  isTownOrCity,
  isVenue,
  type StoredKind,
} from '@/engine/places/placeKinds';

import { createSpatialIndex, type SpatialIndex } from './createSpatialIndex';
import type { RankedPlace, SourcePlace } from './sourcePlace';

const LOCALITY_PROMINENCE = 7;
/** A village's recorded population is often its whole parish's or ward's. */
const MAX_VILLAGE_POPULATION_BONUS = 4;
const METRES_OF_HEIGHT_PER_POINT = 80;
const MAX_ELEVATION_M = 1345;
const REFERENCE_RADIUS_M = 200;
const POINTS_PER_DOUBLING = { radius: 2.5, translations: 2, refreshments: 3 };
const REFRESHMENT_RADIUS_M = 600;
const MAX_REFRESHMENT_COUNT = 15;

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
  if (!isSettlement(place.kind)) return 0;
  const count = refreshments.findNearest(place, REFRESHMENT_RADIUS_M, MAX_REFRESHMENT_COUNT).length;
  const bonus = POINTS_PER_DOUBLING.refreshments * Math.log2(1 + count);
  // The pubs around a suburb or a hamlet mostly belong to the town next to it.
  return place.kind === 'suburb' || place.kind === 'hamlet' ? bonus / 2 : bonus;
}

function getProminence(place: SourcePlace, refreshments: SpatialIndex<SourcePlace>): number {
  if (isVenue(place.kind) || place.kind === 'station') return BASE_PROMINENCE[place.kind];
  const fameBonus = POINTS_PER_DOUBLING.translations * Math.log2(1 + place.translationCount);
  const baseProminence = place.isLocality ? LOCALITY_PROMINENCE : BASE_PROMINENCE[place.kind];
  return Math.round(baseProminence + getSizeBonus(place) + fameBonus + getVisitorBonus(place, refreshments));
}

function getRadiusM(place: SourcePlace): number {
  if (isVenue(place.kind)) return 0;
  if (place.radiusM === 0) return DEFAULT_RADIUS_M[place.kind] ?? 0;
  return Math.ceil(place.radiusM / RADIUS_STEP_M) * RADIUS_STEP_M;
}

/** Gives each place its prominence and extent. Returns the most prominent first. */
export function rankPlaces(places: SourcePlace[]): RankedPlace[] {
  const refreshments = createSpatialIndex(places.filter(({ kind }) => kind === 'pub' || kind === 'cafe'));
  return places
    .map((place) => ({
      ...place,
      radiusM: getRadiusM(place),
      prominence: getProminence(place, refreshments),
    }))
    .sort((first, second) => second.prominence - first.prominence);
}
