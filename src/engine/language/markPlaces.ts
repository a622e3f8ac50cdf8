import type { Change, PlaceRole } from '@/types/changes';

import { correctTokens, matchTerms } from './matchTerms';
import { createTopic, type PlaceCue, type Term } from './meaning';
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

interface Message extends PlaceContext {
  text: string;
  tokens: Token[];
  words: string[];
}

interface PlaceSpan extends Pick<Term, 'startIndex' | 'endIndex'> {
  role: PlaceRole;
  isRequired: boolean;
}

const NO_CUE: PlaceCue = { role: 'area', strength: 'possible' };
/** How many vocabulary words may begin a name that has no cue: "Six Mile Bottom". */
const MAX_LEADING_WORD_COUNT = 2;
/** Bounds the geocoder calls for a long message of unknown words. */
const MAX_UNCUED_WORD_COUNT = 4;

function getSourceText({ text, tokens }: Message, span: Pick<Term, 'startIndex' | 'endIndex'>): string {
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
    const match = await message.matchPlace(getSourceText(message, candidate), cue.role, !mayHaveTypo);
    if (match && isConvincingMatch(candidate, cue, match)) return candidate;
  }
  return null;
}

async function findCuedSpan(
  message: Message,
  terms: Term[],
  startIndex: number,
  cue: PlaceCue,
): Promise<PlaceSpan | null> {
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

async function findUncuedSpan(message: Message, terms: Term[], word: Term): Promise<PlaceSpan | null> {
  for (
    let startIndex = Math.max(0, word.startIndex - MAX_LEADING_WORD_COUNT);
    startIndex < word.endIndex;
    startIndex += 1
  ) {
    const candidates = listCandidates(message.tokens, terms, startIndex).filter(
      (candidate) => candidate.endIndex > word.startIndex,
    );
    const allowsTypos =
      startIndex === word.startIndex && !terms.some((term) => term.isPlace || term.text === 'here');
    const name =
      message.tokens[startIndex].type === 'symbol'
        ? null
        : await findLongestName(message, candidates, NO_CUE, allowsTypos);
    if (name) return { ...name, role: 'area', isRequired: false };
  }
  return null;
}

/** Replaces the span's terms with one place term, and matches again any phrase that the span cuts. */
function insertPlace(message: Message, terms: Term[], span: PlaceSpan | null): Term[] {
  if (!span) return terms;
  const { startIndex, endIndex, role, isRequired } = span;
  const text = getSourceText(message, span);
  const requested: Change = { type: 'place', role, text, isRequired };
  const topic = createTopic([requested], {
    rejected: [{ type: 'place', role: 'avoid', text, isRequired: false }],
    withdrawn: [{ type: 'remove_place', text }],
  });
  // In "climb Win Hill", the cue does not also ask for more climbing.
  const before = terms
    .filter((term) => term.endIndex <= startIndex)
    .map((term) =>
      role === 'summit' && term.endIndex === startIndex ? { ...term, topic: undefined } : term,
    );
  const after = terms.filter((term) => term.startIndex >= endIndex);
  return [
    ...before,
    ...matchTerms(message.tokens, message.words, before[before.length - 1]?.endIndex ?? 0, startIndex),
    {
      text,
      startIndex,
      endIndex,
      match: 'exact',
      isPlace: true,
      isDrawback: role === 'area',
      topic,
      stance: role === 'start' ? 'requested' : undefined,
    },
    ...matchTerms(message.tokens, message.words, endIndex, after[0]?.startIndex ?? message.tokens.length),
    ...after,
  ];
}

/** A whole message that answers "Where would you like to start?" may be any name, even "Beer". */
async function findAnswerSpan(message: Message, terms: Term[]): Promise<PlaceSpan | null> {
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

/** In "via X and Y", the conjunction introduces another via. */
function getListCue(term: Term, previous: Term | undefined): PlaceCue | null {
  const previousChange = previous?.topic?.requested[0];
  const followsVia = previousChange?.type === 'place' && previousChange.role === 'via';
  return followsVia && ['and', ',', 'then'].includes(term.text)
    ? { role: 'via', strength: 'possible' }
    : null;
}

/**
 * Returns the message's terms, with each place name as one term. Names may contain vocabulary ("Long Melford"),
 * so the geocoder settles their extent: of the runs that could be a name, the longest that it knows wins.
 */
export async function markPlaces(text: string, tokens: Token[], context: PlaceContext): Promise<Term[]> {
  const message: Message = { ...context, text, tokens, words: correctTokens(tokens) };
  let terms = matchTerms(tokens, message.words, 0, tokens.length);
  terms = insertPlace(message, terms, await findAnswerSpan(message, terms));

  let uncuedWordCount = 0;
  for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex += 1) {
    const termIndex = terms.findIndex((other) => other.startIndex === tokenIndex);
    if (termIndex < 0) continue;
    const [term, previous] = [terms[termIndex], terms[termIndex - 1]];
    // An unknown word straight after a place is the rest of a name that the gazetteer lacks: "Rydal Hall".
    if (isUnfamiliar(term) && !previous?.isPlace && uncuedWordCount++ < MAX_UNCUED_WORD_COUNT) {
      terms = insertPlace(message, terms, await findUncuedSpan(message, terms, term));
    }
    const cue = terms.includes(term) && (term.cue ?? getListCue(term, previous));
    if (cue) terms = insertPlace(message, terms, await findCuedSpan(message, terms, term.endIndex, cue));
  }
  return terms;
}
