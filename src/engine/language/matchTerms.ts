import type { Change } from '@/types/changes';

import type { Term } from './meaning';
import { createPhraseIndex, findLongestPhrase } from './phraseIndex';
import { createSpellingCorrector, isVariant } from './spelling';
import type { Token } from './tokenise';
import { VOCABULARY } from './vocabulary';
import { STANDALONE_VOCABULARY } from './vocabulary/commands';
import { AMOUNT_SUFFIX_VOCABULARY } from './vocabulary/length';

const PHRASE_INDEX = createPhraseIndex(VOCABULARY);
const AMOUNT_SUFFIX_INDEX = createPhraseIndex(AMOUNT_SUFFIX_VOCABULARY);
const STANDALONE_INDEX = createPhraseIndex(STANDALONE_VOCABULARY);
const correctSpelling = createSpellingCorrector([...PHRASE_INDEX.keys()]);

export function isVocabularyWord(word: string): boolean {
  return PHRASE_INDEX.has(word);
}

/**
 * Returns each token's text, with misspelt vocabulary corrected. A correctly spelt word stays ("cost" is not
 * "coast"), unless it is a variant of its correction or stands where a unit would.
 */
export async function correctTokens(
  tokens: Token[],
  isDictionaryWord: (word: string) => Promise<boolean>,
): Promise<string[]> {
  const words = tokens.map((token) => token.text);
  for (let index = 0; index < tokens.length; index += 1) {
    const word = words[index];
    if (tokens[index].type !== 'word' || isVocabularyWord(word)) continue;
    const correction = correctSpelling(word);
    if (correction === word) continue;
    const isLikelyTypo = tokens[index - 1]?.type === 'number' || isVariant(word, correction);
    if (isLikelyTypo || !(await isDictionaryWord(word))) words[index] = correction;
  }
  return words;
}

function matchTerm(tokens: Token[], words: string[], startIndex: number, previous: Term | undefined): Term {
  const token = tokens[startIndex];
  const followsAmount = previous?.unit || (previous?.number && !previous.needsUnit);
  const suffix = followsAmount ? findLongestPhrase(AMOUNT_SUFFIX_INDEX, words, startIndex) : null;
  const phrase = suffix ?? findLongestPhrase(PHRASE_INDEX, words, startIndex);
  const endIndex = phrase?.endIndex ?? startIndex + 1;
  if (!phrase) {
    const term = { text: token.text, startIndex, endIndex };
    if (token.type === 'number') return { ...term, match: 'exact', number: Number(token.text) };
    return { ...term, match: token.type === 'symbol' ? 'exact' : 'unknown' };
  }
  const phraseWords = words.slice(startIndex, endIndex);
  const isCorrected = phraseWords.some((word, offset) => word !== tokens[startIndex + offset].text);
  return {
    ...phrase.meaning,
    text: phraseWords.join(' '),
    startIndex,
    endIndex,
    match: isCorrected ? 'corrected' : 'exact',
  };
}

/** Splits `tokens[startIndex…endIndex)` into terms, taking the longest vocabulary phrase at each step. */
export function matchTerms(tokens: Token[], words: string[], startIndex: number, endIndex: number): Term[] {
  if (startIndex >= endIndex) return [];
  const availableWords = words.slice(0, endIndex);
  const terms: Term[] = [];
  for (let index = startIndex; index < endIndex; index = terms[terms.length - 1].endIndex) {
    terms.push(matchTerm(tokens, availableWords, index, terms[terms.length - 1]));
  }
  return terms;
}

/** Returns the changes of a message that is one standalone phrase ("another", "go back"), or null. */
export function matchStandalonePhrase(tokens: Token[]): Change[] | null {
  const words = tokens
    .filter((token) => token.type !== 'symbol' && token.text !== 'please')
    .map((token) => token.text);
  const phrase = findLongestPhrase(STANDALONE_INDEX, words, 0);
  return phrase?.endIndex === words.length ? (phrase.meaning.topic?.requested ?? null) : null;
}
