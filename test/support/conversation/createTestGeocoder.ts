import { distance } from 'fastest-levenshtein';

import { getDistanceM } from '@/engine/geo/measure';
import { toNameKey } from '@/engine/places/nameKeys';
import type { Geocoder, Place, PlaceKind, PlaceQuery, PlaceSearchResult } from '@/types/places';

import { type Offset, toPosition } from '../testGraphs';

const FOREIGN_NAME_KEYS = ['paris', 'newyork', 'nice'];
const DICTIONARY_WORDS = ['hope', 'deal', 'cost', 'form', 'ponds', 'situation', 'trial'];
const SOUTHERN_LIMIT_LAT = 50;

/** Label, kind and offset from the origin of the test graphs. Many names contain vocabulary on purpose. */
const PLACE_ROWS: [string, PlaceKind, Offset][] = [
  ['Edale', 'village', [0, 0]],
  ['Castleton', 'village', [2000, -1000]],
  ['Hope', 'village', [3000, 0]],
  ['Beer', 'village', [-1000, 1000]],
  ['Ambleside', 'town', [-3000, 3000]],
  ['Long Melford', 'village', [-2000, -2000]],
  ['Six Mile Bottom', 'village', [-3000, 0]],
  ['Ten Mile Bank', 'village', [-3000, -1000]],
  ['Amble', 'town', [3000, 3000]],
  ['Steep', 'village', [3000, 1000]],
  ['Great Ayton', 'village', [0, 3000]],
  ['North Berwick', 'town', [2000, 3000]],
  ['Ashford in the Water', 'village', [0, -3000]],
  ['Bourton-on-the-Water', 'village', [3000, -3000]],
  ["Robin Hood's Bay", 'village', [3000, 2000]],
  ['Newton, Cheshire', 'village', [-2000, 2000]],
  ['Newton, Suffolk', 'village', [1000, -2000]],
  ['Newport, Gwent', 'city', [1000, 2000]],
  ['Newport, Shropshire', 'town', [-1000, -3000]],
  ['Stop For Tea, Devon', 'cafe', [-3000, 1500]],
  ['Lake', 'village', [-3000, -3000]],
  ['Penzance', 'town', [-250_000, -300_000]],
  ['Cornwall', 'region', [-240_000, -310_000]],
  ['Peak District', 'region', [2500, -2500]],
  ['Potters Bar', 'town', [1000, 3000]],
  ['An Cnoc', 'village', [1000, -3000]],
  ['Mermaid Pool', 'water', [-750, 750]],
  ['Deal', 'town', [-2000, 1000]],
  ['Shirley', 'village', [-2000, -1000]],
  ['Mam Tor', 'hill', [500, -1500]],
  ['Tryfan', 'hill', [-1500, -1500]],
  ['Gordale Scar', 'landmark', [1000, 1000]],
  ['Tower Bridge', 'landmark', [-1000, 2000]],
  ['Redbrook', 'village', [-1000, 3000]],
  ['Strood', 'town', [-2000, 3000]],
  ['Box Hill', 'hill', [1500, 500]],
  ['Fox and Hounds', 'pub', [500, 0]],
  ['The Bull', 'pub', [0, 500]],
  ['The Wrekin', 'pub', [-4500, -4500]],
  ['Wrekin', 'hill', [-1500, 500]],
  ['Penny Pot', 'cafe', [-500, 0]],
  ['Edale car park', 'car_park', [250, -250]],
  ['Edale station', 'station', [-250, -250]],
];

export const TEST_PLACES: (Place & { at: Offset })[] = PLACE_ROWS.map(([label, kind, at]) => {
  const [name, county = null] = label.split(', ');
  return { ...toPosition(at), at, name, county, label, kind, radiusM: kind === 'water' ? 600 : 100 };
});

async function search(
  text: string,
  { near, maxDistanceKm = Infinity, kinds, exactOnly }: PlaceQuery,
): Promise<PlaceSearchResult> {
  const key = toNameKey(text);
  if (FOREIGN_NAME_KEYS.includes(key)) return { status: 'outside_uk' };
  const eligible = TEST_PLACES.filter(
    (place) =>
      (kinds?.includes(place.kind) ?? true) && (!near || getDistanceM(near, place) <= maxDistanceKm * 1000),
  );
  const exact = eligible.filter(({ name, label }) => [toNameKey(name), toNameKey(label)].includes(key));
  const [place, ...alternatives] =
    exact.length > 0 || exactOnly
      ? exact
      : eligible.filter(({ name }) => distance(toNameKey(name), key) === 1);
  if (!place) return { status: 'not_found' };
  if (alternatives[0]?.kind === place.kind)
    return { status: 'ambiguous', candidates: [place, ...alternatives] };
  return { status: 'found', place, alternatives, isSpellingCorrected: exact.length === 0 };
}

export function createTestGeocoder(): Geocoder {
  return {
    search,
    find: async (text) => TEST_PLACES.find((place) => place.name === text) ?? null,
    findNearest: async (position, kinds, maxDistanceKm) =>
      TEST_PLACES.filter(
        (place) => kinds.includes(place.kind) && getDistanceM(position, place) <= maxDistanceKm * 1000,
      ).sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second)),
    isInUk: async ({ lat }) => lat > SOUTHERN_LIMIT_LAT,
    isDictionaryWord: async (word) => DICTIONARY_WORDS.includes(word),
  };
}
