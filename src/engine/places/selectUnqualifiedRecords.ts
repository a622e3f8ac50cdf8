import type { PlaceQuery } from '@/types/places';

import { FOREIGN_RANK } from './gazetteerFormat';
import { getForeignRank, matchName, type NameMatches } from './matchName';
import { ARTICLE, getContentWords, joinNameKey } from './nameKeys';
import {
  isLocal,
  isMeantByCommonNoun,
  isMinorPlace,
  isOutrankedByForeignPlace,
  isPubReference,
} from './namesakeRules';
import type { Gazetteer, PlaceRecord } from './openGazetteer';
import { BASE_PROMINENCE } from './placeKinds';
import { isOrdinaryEnglish } from './spelling';
import { COMMON_NOUNS } from './vocabulary';

/** A shorter text is one edit from the name of some distant pub or field by chance. */
const MIN_DISTINCTIVE_KEY_LENGTH = 10;

function isAbroad({ records, entries, isSpellingCorrected }: NameMatches, query: PlaceQuery): boolean {
  if (query.maxDistanceKm !== undefined && records.length > 0) return false;
  if (isSpellingCorrected && !records.every(isMinorPlace)) return false;
  const foreignRank = getForeignRank(entries);
  // A country outranks even a town's short name: "Holland" is not Holland-on-Sea.
  const isCountry = foreignRank === FOREIGN_RANK.major && entries.some((entry) => entry.isForeignArea);
  return isCountry || isOutrankedByForeignPlace(records, foreignRank);
}

/** "Conniston" is a pub in Nuneaton and "Kendall" a suburb of Miami, but both are more likely typos. */
async function isLikelyTypo(
  gazetteer: Gazetteer,
  words: string[],
  matches: NameMatches,
  query: PlaceQuery,
): Promise<boolean> {
  const { records, entries, isSpellingCorrected } = matches;
  if (isSpellingCorrected || query.exactOnly || query.kinds || words[0] === ARTICLE) return false;
  const isWeakMatch =
    entries.length > 0 &&
    getForeignRank(entries) <= FOREIGN_RANK.minor &&
    records.every((record) => isMinorPlace(record) && !isLocal(record, query.near));
  return (
    isWeakMatch &&
    (await matchName(gazetteer, words, 1)).records.some(
      ({ prominence }) => prominence >= BASE_PROMINENCE.town,
    )
  );
}

/** Keeps the matches that a name can plausibly mean when no county or nearby place comes with it. */
export async function selectUnqualifiedRecords(
  gazetteer: Gazetteer,
  words: string[],
  matches: NameMatches,
  query: PlaceQuery,
): Promise<PlaceRecord[] | 'abroad'> {
  const { records, entries } = matches;
  const key = joinNameKey(words);
  if (COMMON_NOUNS.has(key)) return records.filter((record) => isMeantByCommonNoun(record, words, query));
  if (!entries.some((entry) => entry.isForeignArea) && isPubReference(words, records, query.near)) {
    return records.filter(({ place }) => place.kind === 'pub');
  }
  if (await isLikelyTypo(gazetteer, words, matches, query)) return [];
  if (isAbroad(matches, query)) return 'abroad';
  if (matches.isSpellingCorrected && key.length < MIN_DISTINCTIVE_KEY_LENGTH) {
    return records.filter((record) => !isMinorPlace(record) || isLocal(record, query.near));
  }

  if (query.kinds || getContentWords(words).length > 1) return records;

  // A café is called "Relax" and a distant hamlet "Junk", but those are not what the walker means.
  const credibleRecords = records.filter(
    (record) =>
      record.prominence >= BASE_PROMINENCE.village || (!isMinorPlace(record) && isLocal(record, query.near)),
  );
  return credibleRecords.length < records.length && (await isOrdinaryEnglish(gazetteer, words))
    ? credibleRecords
    : records;
}
