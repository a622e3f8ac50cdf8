import { distance as getLevenshteinDistance } from 'fastest-levenshtein';

import { getSpellingKeys } from './gazetteerFormat';
import { getContentWords, joinNameKey } from './nameKeys';
import type { Gazetteer } from './openGazetteer';
import { BASE_PROMINENCE } from './placeKinds';

export const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MAX_CORRECTION_COUNT = 32;
const HOMOPHONE_ENDINGS = ['borough', 'brough', 'burgh', 'boro'];

/** Characters typed per edit that justify a correction to any place, and to a hamlet. */
const LENGTH_PER_EDIT = { anyPlace: 6, hamlet: 5 };

interface Correction {
  key: string;
  /** The less evidence there is for a correction, the better known its place must be. */
  minProminence: number;
}

/** Levenshtein distance, except that one transposition of adjacent characters counts as a single edit. */
function countEdits(typedKey: string, transpositions: string[], key: string, maxEdits: number): number {
  let editCount = getLevenshteinDistance(typedKey, key);
  if (editCount < 2 || editCount > maxEdits + 1) return editCount;
  for (const transposed of transpositions) {
    editCount = Math.min(editCount, 1 + getLevenshteinDistance(transposed, key));
  }
  return editCount;
}

function listTranspositions(key: string): string[] {
  return Array.from(
    { length: key.length - 1 },
    (_, index) => key.slice(0, index) + key[index + 1] + key[index] + key.slice(index + 2),
  );
}

/** Writing "Edinborough" for "Edinburgh" is one mistake, although it is three edits. */
function listHomophones(key: string): string[] {
  const typedEnding = HOMOPHONE_ENDINGS.find((ending) => key.endsWith(ending));
  if (!typedEnding) return [];
  const stem = key.slice(0, -typedEnding.length);
  return HOMOPHONE_ENDINGS.filter((ending) => ending !== typedEnding).map((ending) => stem + ending);
}

async function findSimilarKeys(gazetteer: Gazetteer, typedKey: string, editCount: number): Promise<string[]> {
  const transpositions = listTranspositions(typedKey);
  const similarKeys = new Set(editCount === 1 ? listHomophones(typedKey) : []);
  for (let length = typedKey.length - editCount; length <= typedKey.length + editCount; length++) {
    for (const spellingKey of getSpellingKeys(typedKey, length)) {
      (await gazetteer.spelling.get(spellingKey))?.forEach((key) => {
        if (countEdits(typedKey, transpositions, key, editCount) === editCount) similarKeys.add(key);
      });
    }
  }
  return [...similarKeys];
}

function getMinProminence(typedLength: number, editCount: number): number {
  const lengthPerEdit = typedLength / editCount;
  if (lengthPerEdit >= LENGTH_PER_EDIT.anyPlace) return 0;
  return lengthPerEdit >= LENGTH_PER_EDIT.hamlet ? BASE_PROMINENCE.hamlet : BASE_PROMINENCE.village;
}

export async function isOrdinaryEnglish(gazetteer: Gazetteer, words: string[]): Promise<boolean> {
  for (const word of getContentWords(words)) {
    if (!(await gazetteer.dictionary.get(word))) return false;
  }
  return true;
}

/**
 * Returns the name keys that are exactly `editCount` edits from `words`. Correctly spelt English is not a
 * typo, unless it is a longer name with a possessive "s" lost or gained: "Robin Hood Bay".
 */
export async function findCorrections(
  gazetteer: Gazetteer,
  words: string[],
  editCount: number,
): Promise<Correction[]> {
  const typedKey = joinNameKey(words);
  const minLength = editCount === 1 ? MIN_CORRECTED_LENGTH : MIN_LENGTH_FOR_TWO_EDITS;
  if (typedKey.length < minLength || /\d/.test(typedKey)) return [];

  const isEnglish = await isOrdinaryEnglish(gazetteer, words);
  if (isEnglish && (editCount > 1 || getContentWords(words).length === 1)) return [];

  const minProminence = Math.max(
    getMinProminence(typedKey.length, editCount),
    isEnglish ? BASE_PROMINENCE.hill : 0,
  );
  return (await findSimilarKeys(gazetteer, typedKey, editCount))
    .filter((key) => !isEnglish || key.replace(/s/g, '') === typedKey.replace(/s/g, ''))
    .slice(0, MAX_CORRECTION_COUNT)
    .map((key) => ({ key, minProminence }));
}
