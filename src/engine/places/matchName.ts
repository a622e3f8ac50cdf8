import { getDistanceM } from '@/engine/geo/measure';
import type { Place, PlaceKind, PlaceQuery } from '@/types/places';

import { FOREIGN_RANK, type NameEntry } from './gazetteerFormat';
import { ARTICLE, getContentWords, joinNameKey } from './nameKeys';
import { isOutrankedByForeignPlace } from './namesakeRules';
import { decodeRows, type Gazetteer, type PlaceRecord } from './openGazetteer';
import { findCorrections } from './spelling';
import { KIND_DESCRIPTORS, KIND_NOUNS, splitLeadingPhrase, splitTrailingPhrase } from './vocabulary';

/** Everything that a name may refer to. */
export interface NameMatches {
  records: PlaceRecord[];
  /** The entries of the name as a whole, which say whether it is also an area or a place abroad. */
  entries: NameEntry[];
  isSpellingCorrected: boolean;
}

/** One way to read a name: "Hope station" is the name "Hope" with the kind `station`. */
interface NameReading {
  words: string[];
  kinds: PlaceKind[] | null;
}

function listReadings(words: string[]): NameReading[] {
  const nameWords = words[0] === ARTICLE ? words.slice(1) : words;
  const readings: NameReading[] = [{ words, kinds: null }];
  for (const splitPhrase of [splitTrailingPhrase, splitLeadingPhrase]) {
    const split = splitPhrase(nameWords, KIND_DESCRIPTORS) ?? splitPhrase(nameWords, KIND_NOUNS);
    if (split && getContentWords(split.remainingWords).length > 0) {
      readings.push({ words: split.remainingWords, kinds: split.value });
    }
  }
  return readings;
}

export function getForeignRank(entries: NameEntry[]): number {
  return Math.max(FOREIGN_RANK.none, ...entries.map((entry) => entry.foreignRank ?? FOREIGN_RANK.none));
}

export function satisfiesQuery(place: Place, query: PlaceQuery): boolean {
  if (query.kinds && !query.kinds.includes(place.kind)) return false;
  if (query.near === null || query.maxDistanceKm === undefined) return true;
  // A region's position is its base village, which is no use as a waypoint.
  return place.kind !== 'region' && getDistanceM(query.near, place) <= query.maxDistanceKm * 1000;
}

/** Finds the places whose name is exactly `editCount` edits from `words`. A place may appear twice. */
export async function matchName(
  gazetteer: Gazetteer,
  words: string[],
  editCount: number,
): Promise<NameMatches> {
  const matches: NameMatches = { records: [], entries: [], isSpellingCorrected: editCount > 0 };
  // Two edits are searched for only in the name as a whole, to bound the time.
  const readings = editCount < 2 ? listReadings(words) : [{ words, kinds: null }];
  for (const reading of readings) {
    const lookups =
      editCount === 0
        ? [{ key: joinNameKey(reading.words), minProminence: 0 }]
        : await findCorrections(gazetteer, reading.words, editCount);

    for (const { key, minProminence } of lookups) {
      // Two edits that include the first letter make a different name.
      if (editCount > 1 && key[0] !== joinNameKey(words)[0]) continue;
      const entry = await gazetteer.names.get(key);
      if (!entry) continue;
      if (reading.kinds === null) matches.entries.push(entry);
      const records = (await decodeRows(gazetteer, entry.rows)).filter(
        (record) =>
          record.prominence >= minProminence && (reading.kinds?.includes(record.place.kind) ?? true),
      );
      // "Pariss" is a typo of the capital, not of the hamlet.
      if (editCount > 0 && isOutrankedByForeignPlace(records, getForeignRank([entry]))) continue;
      matches.records = matches.records.concat(records);
    }
  }
  return matches;
}
