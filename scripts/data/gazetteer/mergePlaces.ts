import { getDistanceM } from '@/engine/geo/measure';
import { toNameKey } from '@/engine/places/nameKeys';
import { BASE_PROMINENCE, isSettlement, isTownOrCity, isVenue } from '@/engine/places/placeKinds';

import { createSpatialIndex } from './createSpatialIndex';
import { appendToGroup } from './groupBy';
import { getDisplayName } from './placeNames';
import { listNameKeys, type SourcePlace } from './sourcePlace';

/** How far apart two records of one name can be and still describe the same place. */
const DUPLICATE_DISTANCE_M = { venue: 300, osm: 1000, geonames: 3500, forest: 10_000 };
/** More than the diagonal of a 100 m grid square, so that a grid reference identifies one car park. */
const MIN_CAR_PARK_SPACING_M = 180;

/** A landmark is often a second record of a natural feature, such as the viewpoint on a summit. */
function canDescribeSamePlace(first: SourcePlace, second: SourcePlace): boolean {
  if (first.kind === second.kind) return true;
  const pair = [first, second];
  if (pair.some(({ kind }) => isVenue(kind) || kind === 'station')) return false;
  if (pair.some(({ isLocality }) => isLocality)) return true;
  if (pair.some(({ kind }) => isSettlement(kind))) return pair.every(({ kind }) => isSettlement(kind));
  return (
    pair.some(({ kind }) => kind === 'landmark') ||
    pair.every(({ kind }) => kind === 'wood' || kind === 'park')
  );
}

function getMaxDuplicateDistanceM(kept: SourcePlace, place: SourcePlace): number {
  if (isVenue(place.kind)) return DUPLICATE_DISTANCE_M.venue;
  if (place.name.endsWith(' Forest')) return DUPLICATE_DISTANCE_M.forest;
  return DUPLICATE_DISTANCE_M[place.source === 'osm' ? 'osm' : 'geonames'] + kept.radiusM + place.radiusM;
}

function isDuplicate(kept: SourcePlace, place: SourcePlace): boolean {
  // Within one source, neighbours such as Upper and Lower Slaughter can share an alternate name.
  if (kept.source === place.source && kept.key !== place.key) return false;
  return (
    getDistanceM(kept, place) <= getMaxDuplicateDistanceM(kept, place) && canDescribeSamePlace(kept, place)
  );
}

/** Prefers the nearest record, but a locality only if there is no other. */
function getMergeCost(kept: SourcePlace, place: SourcePlace): number {
  return getDistanceM(kept, place) + (kept.isLocality ? DUPLICATE_DISTANCE_M.geonames : 0);
}

/** `kept` retains its position. */
function mergeInto(kept: SourcePlace, place: SourcePlace): void {
  const names = new Set([kept.name, ...kept.otherNames, place.name, ...place.otherNames]);
  // Where OSM gives two languages, GeoNames says which is used in English.
  if (isSettlement(place.kind) && kept.otherNames.includes(place.name)) {
    kept.name = place.name;
    kept.key = place.key;
  }
  kept.otherNames = [...names].filter((name) => name !== kept.name);

  const isLargerSettlement = kept.kind === 'hamlet' && (place.kind === 'village' || isTownOrCity(place.kind));
  if (kept.kind === 'landmark' || isLargerSettlement) kept.kind = place.kind;
  kept.isLocality &&= place.isLocality;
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
    const keys = listNameKeys(place);
    const [duplicate] = keys
      .flatMap((key) => keptByKey.get(key)?.filter((kept) => isDuplicate(kept, place)) ?? [])
      .sort((first, second) => getMergeCost(first, place) - getMergeCost(second, place));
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

/** A car park that is named after the pub beside it is for that pub's customers. */
function removePubCarParks(places: SourcePlace[]): SourcePlace[] {
  const pubIndex = createSpatialIndex(places.filter(({ kind }) => kind === 'pub'));
  const isPubCarPark = (carPark: SourcePlace): boolean =>
    pubIndex
      .findNearest(carPark, DUPLICATE_DISTANCE_M.venue, Infinity)
      .some((pub) => carPark.key === toNameKey(getDisplayName(pub.name, 'car_park')));
  return places.filter((place) => place.kind !== 'car_park' || !isPubCarPark(place));
}

/** Merges the records that describe one place. OSM's position wins, because GeoNames can be 1 km out. */
export function mergePlaces(osmPlaces: SourcePlace[], geoNamesPlaces: SourcePlace[]): SourcePlace[] {
  const places = [...sortLargestFirst(osmPlaces), ...sortLargestFirst(geoNamesPlaces)];
  const namedPlaces = mergeNamedPlaces(places.filter((place) => place.name !== ''));
  return [...removePubCarParks(namedPlaces), ...selectUnnamedCarParks(places)];
}
