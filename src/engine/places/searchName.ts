import type { PlaceQuery, PlaceSearchResult } from '@/types/places';

import { applyQualifiers, isKnownQualifier } from './applyQualifiers';
import { matchName, satisfiesQuery } from './matchName';
import { ARTICLE, countWordsBeforeSeparator } from './nameKeys';
import { removeOutrankedVenues } from './namesakeRules';
import type { Gazetteer, PlaceRecord } from './openGazetteer';
import { BASE_PROMINENCE, isVenue } from './placeKinds';
import { type Candidate, rankCandidates } from './rankCandidates';
import { NOT_FOUND, OUTSIDE_UK } from './searchResults';
import { selectUnqualifiedRecords } from './selectUnqualifiedRecords';
import { CONNECTORS, splitLeadingPhrase } from './vocabulary';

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

/** A cheap test that spares the spelling search for a split that cannot succeed. */
async function mayBeQualifier(gazetteer: Gazetteer, words: string[]): Promise<boolean> {
  return (
    splitLeadingPhrase(words, CONNECTORS) !== null || isKnownQualifier(gazetteer, words, BASE_PROMINENCE.town)
  );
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
      : await selectUnqualifiedRecords(gazetteer, words, matches, query);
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
