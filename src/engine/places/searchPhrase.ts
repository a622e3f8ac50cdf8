import { getDistanceM } from '@/engine/geo/measure';
import type { PlaceKind, PlaceQuery, PlaceSearchResult } from '@/types/places';

import { findNearestPlaces } from './findNearestPlaces';
import { SEPARATOR } from './nameKeys';
import type { Gazetteer } from './openGazetteer';
import { SETTLEMENT_KINDS } from './placeKinds';
import { type EditCounts, searchName } from './searchName';
import { isArrivalPoint, searchNearAnchor } from './searchNearAnchor';
import { NOT_FOUND, toSingleResult } from './searchResults';
import {
  CONNECTORS,
  DETERMINERS,
  KIND_NOUNS,
  PLACE_PARTS,
  splitLeadingPhrase,
  splitTrailingPhrase,
} from './vocabulary';

const DEFAULT_NEAREST_DISTANCE_KM = 25;
const NEXT_PLACE_CANDIDATE_COUNT = 5;

/** A phrase that gives a kind in place of a name: "the nearest pub", "the car park in Castleton". */
interface KindPhrase {
  kinds: PlaceKind[];
  excludesCurrentPlace: boolean;
  /** Empty if the phrase is relative to `query.near`. */
  anchorWords: string[];
}

function parseKindPhrase(words: string[], excludesCurrentPlace = false): KindPhrase | null {
  const determiner = splitLeadingPhrase(words, DETERMINERS);
  const noun = splitLeadingPhrase(words, KIND_NOUNS);
  if (!noun) return determiner && parseKindPhrase(determiner.remainingWords, determiner.value === 'next');

  const anchorWords = splitLeadingPhrase(noun.remainingWords, CONNECTORS)?.remainingWords ?? [];
  if (noun.remainingWords.length > 0 && anchorWords.length === 0) return null;
  return { kinds: noun.value, excludesCurrentPlace, anchorWords };
}

function restrictKinds(kinds: PlaceKind[], query: PlaceQuery): PlaceKind[] {
  return kinds.filter((kind) => query.kinds?.includes(kind) ?? true);
}

async function searchNearQueryPosition(
  gazetteer: Gazetteer,
  phrase: KindPhrase,
  query: PlaceQuery,
): Promise<PlaceSearchResult> {
  const position = query.near;
  if (!position) return NOT_FOUND;
  const places = await findNearestPlaces(gazetteer, {
    position,
    kinds: restrictKinds(phrase.kinds, query),
    maxDistanceM: (query.maxDistanceKm ?? DEFAULT_NEAREST_DISTANCE_KM) * 1000,
    maxCount: phrase.excludesCurrentPlace ? NEXT_PLACE_CANDIDATE_COUNT : 1,
  });
  return toSingleResult(
    places.find((place) => !phrase.excludesCurrentPlace || getDistanceM(position, place) > place.radiusM),
  );
}

/** Resolves a name, or a place described by its kind and what it is near. */
export async function searchPhrase(
  gazetteer: Gazetteer,
  words: string[],
  query: PlaceQuery,
  editCounts: EditCounts,
): Promise<PlaceSearchResult> {
  async function searchFacility(kinds: PlaceKind[], anchorWords: string[]): Promise<PlaceSearchResult> {
    const anchorResult = await searchPhrase(
      gazetteer,
      anchorWords,
      { ...query, kinds: undefined },
      editCounts,
    );
    return searchNearAnchor(gazetteer, restrictKinds(kinds, query), anchorResult);
  }

  const phrase = parseKindPhrase(words);
  if (phrase?.anchorWords.length === 0) return searchNearQueryPosition(gazetteer, phrase, query);

  // A name such as "The Inn at Whitewell" comes first if it is spelt exactly. No car park or station has one.
  const hasEdits = editCounts.name + editCounts.qualifier > 0;
  if (phrase && (hasEdits || phrase.kinds.some(isArrivalPoint)))
    return searchFacility(phrase.kinds, phrase.anchorWords);

  const namedResult = await searchName(gazetteer, words, query, editCounts);
  if (namedResult.status !== 'not_found') return namedResult;
  if (phrase) return searchFacility(phrase.kinds, phrase.anchorWords);
  if (words.includes(SEPARATOR)) return NOT_FOUND;

  // Other trailing nouns describe the walk rather than its start: "a Bakewell pub walk".
  const noun = splitTrailingPhrase(words, KIND_NOUNS);
  if (noun?.value.some(isArrivalPoint)) {
    return searchFacility(noun.value, noun.remainingWords);
  }

  const part = splitTrailingPhrase(words, PLACE_PARTS);
  if (!part) return NOT_FOUND;
  const kinds = restrictKinds([...SETTLEMENT_KINDS, 'region'], query);
  return searchName(gazetteer, part.remainingWords, { ...query, kinds }, editCounts);
}
