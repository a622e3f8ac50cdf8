import { getDistanceM } from '@/engine/geo/measure';
import { toNameKey } from '@/engine/places/nameKeys';
import { BASE_PROMINENCE, isSettlement, isTownOrCity, isVenue } from '@/engine/places/placeKinds';

import { createSpatialIndex } from './createSpatialIndex';
import { appendToGroup } from './groupBy';
import type { SourcePlace } from './sourcePlace';

/** How far apart two records of one name can be and still describe the same place. */
const DUPLICATE_DISTANCE_M = { venue: 300, sameSource: 1000, otherSource: 3500 };
/** Over twice the half-diagonal of a 100 m grid square, so that a grid reference identifies one car park. */
const MIN_CAR_PARK_SPACING_M = 180;

function isDuplicate(kept: SourcePlace, place: SourcePlace): boolean {
  const isSameKind = kept.kind === place.kind || (isSettlement(kept.kind) && isSettlement(place.kind));
  const distanceM = getDistanceM(kept, place);
  if (isVenue(place.kind) || isVenue(kept.kind)) return isSameKind && distanceM <= DUPLICATE_DISTANCE_M.venue;
  if (!isSameKind && !kept.isLocality && !place.isLocality) return false;
  const maxDistanceM = DUPLICATE_DISTANCE_M[kept.source === place.source ? 'sameSource' : 'otherSource'];
  return distanceM <= maxDistanceM + kept.radiusM + place.radiusM;
}

/** `kept` retains its name and position. */
function mergeInto(kept: SourcePlace, place: SourcePlace): void {
  const isLargerSettlement = kept.kind === 'hamlet' && (place.kind === 'village' || isTownOrCity(place.kind));
  if (kept.isLocality || isLargerSettlement) kept.kind = place.kind;
  kept.isLocality &&= place.isLocality;
  kept.otherNames = [...new Set([...kept.otherNames, place.name, ...place.otherNames])].filter(
    (name) => name !== kept.name,
  );
  kept.radiusM = Math.max(kept.radiusM, place.radiusM);
  kept.population = Math.max(kept.population, place.population);
  kept.translationCount = Math.max(kept.translationCount, place.translationCount);
  kept.elevationM ||= place.elevationM;
  kept.council ??= place.council;
}

function sortLargestFirst(places: SourcePlace[]): SourcePlace[] {
  const getRank = (place: SourcePlace): number => (place.isLocality ? 0 : BASE_PROMINENCE[place.kind]);
  return [...places].sort(
    (first, second) => getRank(second) - getRank(first) || second.radiusM - first.radiusM,
  );
}

function mergeNamedPlaces(places: SourcePlace[]): SourcePlace[] {
  const keptPlaces: SourcePlace[] = [];
  const keptByKey = new Map<string, SourcePlace[]>();
  for (const place of places) {
    const keys = [...new Set([place.name, ...place.otherNames].map(toNameKey))];
    // Within one source, neighbours such as Upper and Lower Slaughter can share an alternate name.
    const duplicate = keys
      .flatMap((key) => keptByKey.get(key) ?? [])
      .find(
        (kept) =>
          isDuplicate(kept, place) && (kept.source !== place.source || toNameKey(kept.name) === keys[0]),
      );
    if (duplicate) {
      mergeInto(duplicate, place);
    } else {
      keptPlaces.push(place);
      keys.forEach((key) => appendToGroup(keptByKey, key, place));
    }
  }
  return keptPlaces;
}

/** One car park is often mapped as several bays. Keeps every named one, and the largest of the others. */
function selectUnnamedCarParks(places: SourcePlace[]): SourcePlace[] {
  const carParks = places.filter((place) => place.kind === 'car_park');
  const index = createSpatialIndex(carParks);
  const selected = new Set<SourcePlace>();
  for (const carPark of carParks) {
    const neighbours = index.findNearest(carPark, MIN_CAR_PARK_SPACING_M, Infinity);
    if (neighbours.every((neighbour) => neighbour.name === '' && !selected.has(neighbour)))
      selected.add(carPark);
  }
  return [...selected];
}

/** Merges the records that describe one place. OSM's position wins, because GeoNames can be 1 km out. */
export function mergePlaces(osmPlaces: SourcePlace[], geoNamesPlaces: SourcePlace[]): SourcePlace[] {
  const places = [...sortLargestFirst(osmPlaces), ...sortLargestFirst(geoNamesPlaces)];
  return [...mergeNamedPlaces(places.filter((place) => place.name !== '')), ...selectUnnamedCarParks(places)];
}
