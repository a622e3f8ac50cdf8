import { distance } from 'fastest-levenshtein';

/** Shorter words are too often one edit away from a different real word. */
const MIN_LENGTH_FOR_OMISSION = 3;
const MIN_LENGTH_FOR_ANY_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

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

/** Lower is likelier; Infinity means that `typed` is not a plausible misspelling of `word`. */
function getTypoCost(typed: string, word: string): number {
  if (Math.abs(typed.length - word.length) > 2) return Infinity;
  const editCount = distance(typed, word);
  if (editCount > 2) return Infinity;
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
    for (const word of wordsByInitial[typed[0]] ?? []) {
      const cost = getTypoCost(typed, word);
      if (cost < lowestCost) [correction, lowestCost] = [word, cost];
    }
    return correction;
  };
}
