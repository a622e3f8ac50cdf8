import type { Change } from '@/types/changes';

import type { Term } from './meaning';
import { createPhraseIndex, findLongestPhrase } from './phraseIndex';
import { createSpellingCorrector } from './spelling';
import type { Token } from './tokenise';
import { VOCABULARY } from './vocabulary';
import { STANDALONE_VOCABULARY } from './vocabulary/commands';
import { AMOUNT_SUFFIX_VOCABULARY } from './vocabulary/length';

const PHRASE_INDEX = createPhraseIndex(VOCABULARY);
const AMOUNT_SUFFIX_INDEX = createPhraseIndex(AMOUNT_SUFFIX_VOCABULARY);
const STANDALONE_INDEX = createPhraseIndex(STANDALONE_VOCABULARY);
const correctSpelling = createSpellingCorrector([...PHRASE_INDEX.keys()]);

/** Returns each token's text, with misspelt vocabulary corrected. */
export function correctTokens(tokens: Token[]): string[] {
  return tokens.map(({ type, text }) =>
    type !== 'word' || PHRASE_INDEX.has(text) ? text : correctSpelling(text),
  );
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
