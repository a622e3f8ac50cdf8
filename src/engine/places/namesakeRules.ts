import { getDistanceM } from '@/engine/geo/measure';
import type { LatLon } from '@/types/geo';
import type { PlaceQuery } from '@/types/places';

import { FOREIGN_RANK } from './gazetteerFormat';
import { ARTICLE } from './nameKeys';
import type { PlaceRecord } from './openGazetteer';
import { BASE_PROMINENCE, isTownOrCity, isVenue } from './placeKinds';

const MAX_COMMON_NOUN_DISTANCE_M = 3000;
/** That of a large village. */
const MIN_COMMON_NOUN_PROMINENCE = 33;
const MAX_LOCAL_DISTANCE_M = 15_000;
/** A name that this many pubs share is a pub name wherever it is said. */
const MIN_COMMON_PUB_NAME_COUNT = 20;

/** Venues, and named spots such as fields and farms. */
export function isMinorPlace(record: PlaceRecord): boolean {
  return (
    isVenue(record.place.kind) ||
    (record.place.kind === 'landmark' && record.prominence < BASE_PROMINENCE.pub)
  );
}

export function isLocal({ place }: PlaceRecord, near: LatLon | null): boolean {
  return near !== null && getDistanceM(near, place) <= MAX_LOCAL_DISTANCE_M;
}

/** "The bridge" means one nearby, but "Bridge" can also mean the village in Kent. */
export function isMeantByCommonNoun(
  { place, prominence }: PlaceRecord,
  words: string[],
  query: PlaceQuery,
): boolean {
  if (isVenue(place.kind)) return query.kinds !== undefined;
  if (words[0] !== ARTICLE && prominence >= MIN_COMMON_NOUN_PROMINENCE) return true;
  return query.near !== null && getDistanceM(query.near, place) <= MAX_COMMON_NOUN_DISTANCE_M;
}

function isKnownWithArticle({ place, prominence }: PlaceRecord): boolean {
  return place.kind === 'region' || (prominence >= BASE_PROMINENCE.suburb && place.name.startsWith('The '));
}

/** "The Craven Arms" is a pub if one is nearby, although "Craven Arms" is a town. */
export function isPubReference(words: string[], records: PlaceRecord[], near: LatLon | null): boolean {
  if (words[0] !== ARTICLE || records.some(isKnownWithArticle)) return false;
  const pubs = records.filter(({ place }) => place.kind === 'pub');
  return pubs.length >= MIN_COMMON_PUB_NAME_COUNT || pubs.some((pub) => isLocal(pub, near));
}

/** A settlement, hill or lake outranks the pubs, cafés and car parks that are named after it. */
export function removeOutrankedVenues<Item extends PlaceRecord>(records: Item[]): Item[] {
  return records.every(isMinorPlace) ? records : records.filter(({ place }) => !isVenue(place.kind));
}

/** The highest rank of foreign namesake that a UK place outranks. */
function getMaxOutrankedForeignRank(record: PlaceRecord): number {
  const { kind } = record.place;
  if (isTownOrCity(kind) || kind === 'region') return FOREIGN_RANK.major;
  if (kind === 'village' || record.prominence >= BASE_PROMINENCE.village) return FOREIGN_RANK.wellKnown;
  return isMinorPlace(record) ? FOREIGN_RANK.none : FOREIGN_RANK.minor;
}

/** Paris outranks a hamlet; a village outranks all but capitals and cities of a million; a town outranks them all. */
export function isOutrankedByForeignPlace(records: PlaceRecord[], foreignRank: number): boolean {
  return (
    foreignRank > FOREIGN_RANK.none &&
    records.every((record) => getMaxOutrankedForeignRank(record) < foreignRank)
  );
}
