import { findKeywordSpan } from './findKeywordSpan';
import { correctTokens, matchTerms } from './matchTerms';
import { getTopicType, type PlaceCue, type PlaceMention, type Term } from './meaning';
import { getSourceText, type Message, type PlaceContext } from './message';
import { isOutOfVocabulary } from './placeCandidates';
import { findAnswerSpan, findCuedSpan, findUncuedSpan, type PlaceSpan } from './placeSpans';
import type { Token } from './tokenise';

/** Bounds the geocoder calls for a long message of unknown words. */
const MAX_UNCUED_WORD_COUNT = 4;

/** Replaces the span's terms with one place term, and matches again any phrase that the span cuts. */
function insertPlace(message: Message, terms: Term[], span: PlaceSpan | null): Term[] {
  if (!span) return terms;
  const { startIndex, endIndex, cue, kind, hazard, isRequired } = span;
  const text = getSourceText(message, span);
  const place: PlaceMention = {
    change: { type: 'place', role: cue.role, text, isRequired, isEncircled: cue.isEncircled },
    cue,
    kind,
    hazard,
  };
  const before = terms.filter((term) => term.endIndex <= startIndex);
  const after = terms.filter((term) => term.startIndex >= endIndex);
  return before.concat(
    matchTerms(message.tokens, message.words, before[before.length - 1]?.endIndex ?? 0, startIndex),
    { text, startIndex, endIndex, match: 'exact', place },
    matchTerms(message.tokens, message.words, endIndex, after[0]?.startIndex ?? message.tokens.length),
    after,
  );
}

/** The previous term can change a cue: "via X and Y", "a circuit of X", "the nearest station to X". */
function getCue(term: Term, previous: Term | undefined): PlaceCue | undefined {
  const followsVia = previous?.place?.cue.role === 'via';
  if (followsVia && ['and', ',', 'then'].includes(term.text)) return { role: 'via', strength: 'possible' };
  if (term.text === 'of' && getTopicType(previous) === 'shape')
    return { role: 'area', strength: 'possible', isEncircled: true };
  const followsNearest = /^(nearest|closest)/.test(previous?.text ?? '');
  return followsNearest && term.text === 'to' ? { role: 'area', strength: 'likely' } : term.cue;
}

/**
 * Returns the message's terms, with each place name as one term. Names may contain vocabulary ("Long Melford"),
 * so the geocoder settles their extent: of the runs that could be a name, the longest that it knows wins.
 */
export async function markPlaces(text: string, tokens: Token[], context: PlaceContext): Promise<Term[]> {
  const words = await correctTokens(tokens, context.isDictionaryWord);
  const message: Message = { ...context, text, tokens, words, searchCount: 0, typoSearchCount: 0 };
  let terms = matchTerms(tokens, message.words, 0, tokens.length);
  terms = insertPlace(message, terms, await findAnswerSpan(message, terms));

  let uncuedWordCount = 0;
  for (let index = 0; index < terms.length; index += 1) {
    const term = terms[index];
    const previous = terms[index - 1];
    // An unknown word straight after a place is the rest of a name that the gazetteer lacks: "Rydal Hall".
    const mayBeName =
      isOutOfVocabulary(term) && !previous?.place && uncuedWordCount++ < MAX_UNCUED_WORD_COUNT;
    const uncuedSpan = mayBeName ? await findUncuedSpan(message, terms, term) : null;
    const cue = getCue(term, previous);
    const span = uncuedSpan ?? (cue ? await findCuedSpan(message, terms, term.endIndex, cue) : null);
    if (!span) continue;
    terms = insertPlace(message, terms, span);
    index = terms.findIndex((other) => other.startIndex === span.startIndex);
  }
  return insertPlace(message, terms, await findKeywordSpan(message, terms));
}
