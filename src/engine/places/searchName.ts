import type { PlaceQuery, PlaceSearchResult } from '@/types/places';

import { applyQualifiers } from './applyQualifiers';
import { FOREIGN_RANK } from './gazetteerFormat';
import { getForeignRank, matchName, type NameMatches, satisfiesQuery } from './matchName';
import { ARTICLE, countWordsBeforeSeparator, getContentWords, joinNameKey } from './nameKeys';
import {
  isMeantByCommonNoun,
  isObscure,
  isOutrankedByForeignPlace,
  isPubReference,
  removeOutrankedVenues,
} from './namesakeRules';
import type { Gazetteer, PlaceRecord } from './openGazetteer';
import { isVenue } from './placeKinds';
import { type Candidate, rankCandidates } from './rankCandidates';
import { NOT_FOUND, OUTSIDE_UK } from './searchResults';
import { isOrdinaryEnglish } from './spelling';
import { COMMON_NOUNS, CONNECTORS, splitLeadingPhrase } from './vocabulary';

/** How many edits the name and its last qualifier are from their correct spellings. */
export interface EditCounts {
  name: number;
  qualifier: number;
}

/** "The Roaches" is more likely the hill of that name than a suburb called Roaches. */
const ARTICLE_MATCH_BONUS = 6;

function toCandidates(records: PlaceRecord[], words: string[]): Candidate[] {
  return records.map(({ place, prominence, councilIndex }) => {
    const isArticleMatch = words[0] === ARTICLE && !isVenue(place.kind) && place.name.startsWith('The ');
    return {
      place,
      prominence,
      councilIndex,
      score: prominence + (isArticleMatch ? ARTICLE_MATCH_BONUS : 0),
    };
  });
}

async function resolveUnqualifiedName(
  gazetteer: Gazetteer,
  words: string[],
  matches: NameMatches,
  query: PlaceQuery,
): Promise<PlaceRecord[] | 'abroad'> {
  const { records, entries } = matches;
  if (COMMON_NOUNS.has(joinNameKey(words)))
    return records.filter((record) => isMeantByCommonNoun(record, words, query));

  const isForeignArea = entries.some((entry) => entry.isForeignArea);
  if (!isForeignArea && isPubReference(words, records, query.near)) {
    return records.filter(({ place }) => place.kind === 'pub');
  }

  const isLocalMatch = records.length > 0 && query.maxDistanceKm !== undefined;
  const foreignRank = isLocalMatch ? FOREIGN_RANK.none : getForeignRank(entries);
  if (isOutrankedByForeignPlace(records, foreignRank)) return 'abroad';

  // Some café is called "Shorter" or "Relax", but that is not what the walker means.
  const mayBeOrdinaryWord = !query.kinds && getContentWords(words).length === 1 && records.some(isObscure);
  if (mayBeOrdinaryWord && (await isOrdinaryEnglish(gazetteer, words))) {
    return records.filter((record) => !isObscure(record));
  }
  return records;
}

/** A cheap test that spares the spelling search for a split that cannot succeed. */
async function mayBeQualifier(gazetteer: Gazetteer, words: string[]): Promise<boolean> {
  if (splitLeadingPhrase(words, CONNECTORS)) return true;
  return (await gazetteer.names.get(joinNameKey(words))) !== undefined;
}

/** Resolves a name and any qualifiers after it, taking the longest name that fits. */
export async function searchName(
  gazetteer: Gazetteer,
  words: string[],
  query: PlaceQuery,
  editCounts: EditCounts,
): Promise<PlaceSearchResult> {
  for (let length = countWordsBeforeSeparator(words); length > 0; length--) {
    const qualifierWords = words.slice(length);
    const isQualified = qualifierWords.length > 0;
    if (isQualified && editCounts.name > 0 && !(await mayBeQualifier(gazetteer, qualifierWords))) continue;

    const matches = await matchName(gazetteer, words.slice(0, length), editCounts.name);
    matches.records = matches.records.filter(({ place }) => satisfiesQuery(place, query));
    const records = isQualified
      ? matches.records
      : await resolveUnqualifiedName(gazetteer, words, matches, query);
    if (records === 'abroad') return OUTSIDE_UK;

    const candidates = await applyQualifiers(
      gazetteer,
      toCandidates(records, words),
      qualifierWords,
      editCounts.qualifier,
    );
    if (candidates.length > 0) {
      return rankCandidates(
        removeOutrankedVenues(candidates),
        query.near,
        editCounts.name + editCounts.qualifier > 0,
      );
    }
  }
  return NOT_FOUND;
}
