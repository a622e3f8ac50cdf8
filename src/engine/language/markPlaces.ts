import type { Change } from '@/types/changes';

import { correctTokens, matchTerms } from './matchTerms';
import { createTopic, type PlaceCue, type Term } from './meaning';
import { isUnfamiliar } from './placeCandidates';
import {
  findAnswerSpan,
  findCuedSpan,
  findUncuedSpan,
  getSourceText,
  type Message,
  type PlaceContext,
  type PlaceSpan,
} from './placeSpans';
import type { Token } from './tokenise';

/** Bounds the geocoder calls for a long message of unknown words. */
const MAX_UNCUED_WORD_COUNT = 4;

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

      topic,
      stance: role === 'start' ? 'requested' : undefined,
    },
    ...matchTerms(message.tokens, message.words, endIndex, after[0]?.startIndex ?? message.tokens.length),
    ...after,
  ];
}

/** The previous term can change a cue: "via X and Y" has two vias, and "the nearest station to X" no destination. */
function getCue(term: Term, previous: Term | undefined): PlaceCue | undefined {
  const previousChange = previous?.topic?.requested[0];
  const followsVia = previousChange?.type === 'place' && previousChange.role === 'via';
  if (followsVia && ['and', ',', 'then'].includes(term.text)) return { role: 'via', strength: 'possible' };
  const followsNearest = /^(nearest|closest)/.test(previous?.text ?? '');
  return followsNearest && term.text === 'to' ? { role: 'area', strength: 'likely' } : term.cue;
}

/**
 * Returns the message's terms, with each place name as one term. Names may contain vocabulary ("Long Melford"),
 * so the geocoder settles their extent: of the runs that could be a name, the longest that it knows wins.
 */
export async function markPlaces(text: string, tokens: Token[], context: PlaceContext): Promise<Term[]> {
  const message: Message = { ...context, text, tokens, words: correctTokens(tokens), typoSearchCount: 0 };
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
    const cue = terms.includes(term) && getCue(term, previous);
    if (cue) terms = insertPlace(message, terms, await findCuedSpan(message, terms, term.endIndex, cue));
  }
  return terms;
}
