import { distance } from 'fastest-levenshtein';

/** Shorter words are too often one edit away from a different real word. */
const MIN_LENGTH_FOR_OMISSION = 3;
const MIN_LENGTH_FOR_ANY_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MAX_EDIT_COUNT = 2;
const INFLECTIONS = ['s', 'd', 'y'];

function isTransposition(typed: string, word: string): boolean {
  let index = 0;
  while (index < typed.length && typed[index] === word[index]) index += 1;
  return (
    typed[index] === word[index + 1] &&
    typed[index + 1] === word[index] &&
    typed.slice(index + 2) === word.slice(index + 2)
  );
}

function collapseRepeats(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

/** True for a transposition ("form", "from") or another inflection ("otter", "otters"). */
export function isVariant(typed: string, word: string): boolean {
  const [stem, longer] = typed.length < word.length ? [typed, word] : [word, typed];
  return isTransposition(typed, word) || INFLECTIONS.some((suffix) => stem + suffix === longer);
}

/** A cheap filter before the edit distance: one typo leaves the second or the last letter of a longer word intact. */
function isRoughlySimilar(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > MAX_EDIT_COUNT) return false;
  return (
    typed[1] === word[1] ||
    typed[typed.length - 1] === word[word.length - 1] ||
    typed.length === MIN_LENGTH_FOR_OMISSION
  );
}

/** Lower is likelier; Infinity means that `typed` is not a plausible misspelling of `word`. */
function getTypoCost(typed: string, word: string): number {
  const editCount = distance(typed, word);
  if (editCount > MAX_EDIT_COUNT) return Infinity;
  if (isTransposition(typed, word) || collapseRepeats(typed) === collapseRepeats(word)) return 0;
  if (editCount === 1 && word.length > typed.length) return 1;
  if (editCount === 1 && typed.length >= MIN_LENGTH_FOR_ANY_EDIT) return 2;
  return typed.length >= MIN_LENGTH_FOR_TWO_EDITS ? 3 : Infinity;
}

/** The returned function keeps the first letter, and breaks ties by the order of `words`. */
export function createSpellingCorrector(words: string[]): (typed: string) => string {
  const wordsByInitial: Record<string, string[]> = {};
  for (const word of words) (wordsByInitial[word[0]] ??= []).push(word);

  return (typed) => {
    if (typed.length < MIN_LENGTH_FOR_OMISSION) return typed;
    let correction = typed;
    let lowestCost = Infinity;
    for (const word of wordsByInitial[typed[0]]?.filter((other) => isRoughlySimilar(typed, other)) ?? []) {
      const cost = getTypoCost(typed, word);
      if (cost < lowestCost) [correction, lowestCost] = [word, cost];
    }
    return correction;
  };
}
