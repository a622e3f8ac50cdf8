import type { PlaceRole } from '@/types/changes';

import type { PlaceCue, Term } from './meaning';
import {
  type Candidate,
  isConvincingMatch,
  isPossibleName,
  isUnfamiliar,
  listCandidates,
  type PlaceMatch,
} from './placeCandidates';
import type { Token } from './tokenise';

export interface PlaceContext {
  /** Resolves to null when `text` names no place. */
  matchPlace(text: string, role: PlaceRole, isExactOnly: boolean): Promise<PlaceMatch | null>;
  /** True when the request has no start, or the last reply asked for one. */
  isStartExpected: boolean;
}

export interface Message extends PlaceContext {
  text: string;
  tokens: Token[];
  words: string[];
  typoSearchCount: number;
}

export interface PlaceSpan extends Pick<Term, 'startIndex' | 'endIndex'> {
  role: PlaceRole;
  isRequired: boolean;
}

const NO_CUE: PlaceCue = { role: 'area', strength: 'possible' };
/** How many vocabulary words may begin a name that has no cue: "Six Mile Bottom". */
const MAX_LEADING_WORD_COUNT = 2;
/** A search with typo correction costs several times an exact one. */
const MAX_TYPO_SEARCH_COUNT = 6;

export function getSourceText(
  { text, tokens }: Message,
  span: Pick<Term, 'startIndex' | 'endIndex'>,
): string {
  return text.slice(tokens[span.startIndex].startOffset, tokens[span.endIndex - 1].endOffset);
}

function endsInUnknownWord({ terms }: Candidate): boolean {
  return terms[terms.length - 1].match === 'unknown';
}

async function findLongestName(
  message: Message,
  candidates: Candidate[],
  cue: PlaceCue,
  allowsTypos: boolean,
): Promise<Candidate | null> {
  for (const candidate of candidates) {
    if (!isPossibleName(candidate, cue)) continue;
    const lastTerm = candidate.terms[candidate.terms.length - 1];
    const mayHaveTypo =
      allowsTypos &&
      candidate.terms.some((term) => term.match === 'unknown') &&
      (isUnfamiliar(lastTerm) || lastTerm.isFeature);
    const isExactOnly = !mayHaveTypo || message.typoSearchCount++ >= MAX_TYPO_SEARCH_COUNT;
    const match = await message.matchPlace(getSourceText(message, candidate), cue.role, isExactOnly);
    if (match && isConvincingMatch(candidate, cue, match)) return candidate;
  }
  return null;
}

/** Tries the rest of the message as one address, however much vocabulary it holds: "Deer Park Cafe, Devon". */
async function findAddressSpan(
  message: Message,
  terms: Term[],
  startIndex: number,
  role: PlaceRole,
): Promise<PlaceSpan | null> {
  const following = terms.filter((term) => term.startIndex >= startIndex);
  const lastWord = following.findLast((term) => !term.grammar);
  if (!lastWord || !isUnfamiliar(lastWord) || !following.some(({ text }) => text === ',' || text === '('))
    return null;
  const span = { startIndex, endIndex: lastWord.endIndex, role, isRequired: true };
  const match = await message.matchPlace(getSourceText(message, span), role, true);
  // The geocoder calls any text that ends in a country foreign, so that says nothing of where the name begins.
  return match && match.kind !== 'foreign' ? span : null;
}

export async function findCuedSpan(
  message: Message,
  terms: Term[],
  startIndex: number,
  cue: PlaceCue,
): Promise<PlaceSpan | null> {
  const address = cue.role === 'start' && (await findAddressSpan(message, terms, startIndex, cue.role));
  if (address) return address;
  const candidates = listCandidates(message.tokens, terms, startIndex);
  const name = await findLongestName(message, candidates, cue, true);
  if (name)
    return { ...name, role: cue.role, isRequired: cue.strength !== 'possible' || cue.role === 'destination' };

  // Unknown words after a strong cue are a place that the gazetteer lacks, which the reply must report.
  const unknownName = candidates.find(
    (candidate) =>
      endsInUnknownWord(candidate) && candidate.terms.every((term) => !term.grammar && !term.cue),
  );
  if (!unknownName) return null;
  const followsPlace =
    cue.role === 'destination' &&
    terms.some((term) => term.endIndex === startIndex - 1 && (term.isPlace || term.text === 'here'));
  const isRequired =
    cue.strength === 'certain' ||
    ((cue.strength === 'likely' || followsPlace) &&
      !unknownName.article &&
      isUnfamiliar(unknownName.terms[0]));
  return isRequired ? { ...unknownName, role: cue.role, isRequired } : null;
}

/** Finds a name that contains the unfamiliar `word`: "Keswick, 8 miles". */
export async function findUncuedSpan(message: Message, terms: Term[], word: Term): Promise<PlaceSpan | null> {
  const hasOtherPlace = terms.some((term) => term.isPlace || term.text === 'here');
  // A word that reads as a misspelt keyword is tried only as the last word of a name.
  const maxEndIndex = word.match === 'corrected' ? word.endIndex : Infinity;
  const firstStartIndex = Math.max(0, word.startIndex - MAX_LEADING_WORD_COUNT);

  for (let startIndex = firstStartIndex; startIndex < word.endIndex; startIndex += 1) {
    if (message.tokens[startIndex].type === 'symbol') continue;
    const candidates = listCandidates(message.tokens, terms, startIndex).filter(
      ({ endIndex }) => endIndex >= word.endIndex && endIndex <= maxEndIndex,
    );
    const allowsTypos = startIndex === word.startIndex && !hasOtherPlace;
    const name = await findLongestName(message, candidates, NO_CUE, allowsTypos);
    if (name) return { ...name, role: 'area', isRequired: false };
  }
  return null;
}

/** A whole message that answers "Where would you like to start?" may be any name, even "Beer". */
export async function findAnswerSpan(message: Message, terms: Term[]): Promise<PlaceSpan | null> {
  const address = await findAddressSpan(message, terms, 0, message.isStartExpected ? 'start' : 'area');
  if (address) return address;
  const [candidate] = listCandidates(message.tokens, terms, 0);
  if (!message.isStartExpected || !candidate || candidate.terms.length > MAX_LEADING_WORD_COUNT + 1)
    return null;
  const isWholeMessage = terms.every((term) =>
    candidate.terms.includes(term) ? !term.cue : term.grammar || term.isHedge,
  );
  const cue: PlaceCue = { role: 'start', strength: terms[0].match === 'unknown' ? 'likely' : 'possible' };
  const name = isWholeMessage ? await findLongestName(message, [candidate], cue, true) : null;
  return name && { ...name, role: 'start', isRequired: true };
}
