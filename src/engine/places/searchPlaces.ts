import type { PlaceQuery, PlaceSearchResult } from '@/types/places';

import { findByLabel } from './findByLabel';
import { findNearestPlaces } from './findNearestPlaces';
import { satisfiesQuery } from './matchName';
import { joinNameKey, splitWords, toNameKey } from './nameKeys';
import type { Gazetteer } from './openGazetteer';
import type { EditCounts } from './searchName';
import { searchPhrase } from './searchPhrase';
import { searchPosition } from './searchPosition';
import { listResultPlaces, NOT_FOUND, OUTSIDE_UK, toSingleResult } from './searchResults';
import { isOrdinaryEnglish } from './spelling';
import { CONNECTORS, splitTrailingPhrase } from './vocabulary';

/** Longer than any label. */
const MAX_TEXT_LENGTH = 200;
const MAX_WORD_COUNT = 30;
const MAX_FOREIGN_AREA_WORDS = 4;
/** Covers the 100 m square of a six-figure grid reference. */
const CAR_PARK_LABEL_TOLERANCE_M = 100;

/** A position in brackets, or a full postcode, at the end of an address. */
const TRAILING_POSITION_PATTERN =
  /[\s,(]([a-z]{1,2}\d[a-z\d]?\s*\d[a-z]{2}|[a-z]{2}\s*\d{3,5}\s*\d{3,5}|\d\d\.\d+[\s,]+-?\d\.\d+)[\s).]*$/i;

const NO_EDITS: EditCounts = { name: 0, qualifier: 0 };

/** Resolves "Castleton car park (SK 149 829)" to that car park, and any other address to its position. */
async function searchTrailingPosition(
  gazetteer: Gazetteer,
  text: string,
  query: PlaceQuery,
): Promise<PlaceSearchResult> {
  const match = TRAILING_POSITION_PATTERN.exec(text);
  const result = match && (await searchPosition(gazetteer, match[1]));
  if (result?.status !== 'found') return NOT_FOUND;

  const [carPark] = await findNearestPlaces(gazetteer, {
    position: result.place,
    kinds: ['car_park'],
    maxDistanceM: CAR_PARK_LABEL_TOLERANCE_M,
    maxCount: 1,
  });
  if (carPark && toNameKey(carPark.label) === toNameKey(text)) return toSingleResult(carPark);
  // This ignores the words before the position, which is unsafe when they may not be an address.
  return query.exactOnly ? NOT_FOUND : result;
}

/** False for the start of a sentence that ends in a first name, such as "Edale with" before "Kerry". */
async function mayBePlaceName(gazetteer: Gazetteer, words: string[]): Promise<boolean> {
  const nameWords = splitTrailingPhrase(words, CONNECTORS)?.remainingWords ?? words;
  if (await gazetteer.names.get(joinNameKey(nameWords))) return true;
  return !(await isOrdinaryEnglish(gazetteer, nameWords.slice(-1)));
}

/** Recognises "Annecy, France" and "Sulby Isle of Man", whether or not the town is in the gazetteer. */
async function searchForeignQualifier(gazetteer: Gazetteer, words: string[]): Promise<PlaceSearchResult> {
  // Longest first, so that "Northern Ireland" is seen before "Ireland".
  for (let count = Math.min(MAX_FOREIGN_AREA_WORDS, words.length - 1); count > 0; count--) {
    const entry = await gazetteer.names.get(joinNameKey(words.slice(-count)));
    if (entry?.isForeignArea && (await mayBePlaceName(gazetteer, words.slice(0, -count)))) return OUTSIDE_UK;
    if (entry?.area || entry?.rows) return NOT_FOUND;
  }
  return NOT_FOUND;
}

async function searchExactly(
  gazetteer: Gazetteer,
  words: string[],
  query: PlaceQuery,
): Promise<PlaceSearchResult> {
  const place = await findByLabel(gazetteer, words);
  const result = await searchPhrase(gazetteer, words, query, NO_EDITS);
  if (!place || !satisfiesQuery(place, query)) return result;

  const alternatives = listResultPlaces(result).filter(({ label }) => label !== place.label);
  return { status: 'found', place, alternatives, isSpellingCorrected: false };
}

/** Tries each reading of `text`, from the most literal to the least. */
export async function searchPlaces(
  gazetteer: Gazetteer,
  text: string,
  query: PlaceQuery,
): Promise<PlaceSearchResult> {
  if (text.length > MAX_TEXT_LENGTH) return NOT_FOUND;
  const words = splitWords(text);
  if (words.length === 0 || words.length > MAX_WORD_COUNT) return NOT_FOUND;

  const positionResult = await searchPosition(gazetteer, text);
  if (positionResult?.status === 'found' && !satisfiesQuery(positionResult.place, query)) return NOT_FOUND;
  if (positionResult) return positionResult;

  const searchWithTypos = async (editCounts: EditCounts): Promise<PlaceSearchResult> =>
    query.exactOnly ? NOT_FOUND : searchPhrase(gazetteer, words, query, editCounts);
  const searches = [
    () => searchExactly(gazetteer, words, query),
    () => searchTrailingPosition(gazetteer, text, query),
    () => searchWithTypos({ name: 1, qualifier: 0 }),
    () => searchWithTypos({ name: 0, qualifier: 1 }),
    // After single edits ("Nothern Ireland"), but before double ones, which could absorb "USA".
    () => searchForeignQualifier(gazetteer, words),
    () => searchWithTypos({ name: 2, qualifier: 0 }),
    () => searchWithTypos({ name: 0, qualifier: 2 }),
  ];
  for (const search of searches) {
    const result = await search();
    if (result.status !== 'not_found') return result;
  }
  return NOT_FOUND;
}
