import { findLongestName } from './findLongestName';
import { namesStart } from './findUnknownName';
import { getTopicType, type PlaceCue, type Term } from './meaning';
import type { Message } from './message';
import { type Candidate, listCandidates, MAJOR_SETTLEMENT_KINDS } from './placeCandidates';
import type { PlaceSpan } from './placeSpans';

const ADJACENT_LENGTH_CUE: PlaceCue = { role: 'area', strength: 'likely' };
/** "Amble 6 km" and "Beer 6 km" name places, but "steep 6 km" does not mean the village of Steep. */
const NOUN_TOPIC_TYPES = ['activity', 'poi'];
const ELIGIBLE_KINDS = [...MAJOR_SETTLEMENT_KINDS, 'region'];

/** Lists the runs that open the message and are followed by a number. */
function listLeadingCandidates({ tokens, isStartExpected }: Message, terms: Term[]): Candidate[] {
  const allowsOneWord = isStartExpected && NOUN_TOPIC_TYPES.includes(getTopicType(terms[0]) ?? '');
  return listCandidates(tokens, terms, 0).filter((candidate) => {
    const next = terms.find((term) => term.startIndex >= candidate.endIndex && term.grammar !== 'comma');
    const precedesNumber = next?.number !== undefined && !next.needsUnit;
    return precedesNumber && (candidate.terms.length > 1 || allowsOneWord);
  });
}

/** Lists the runs that follow the first unit and end the message. One word is a keyword there: "6 km amble". */
function listTrailingCandidates({ tokens }: Message, terms: Term[]): Candidate[] {
  const unit = terms.find((term) => term.unit);
  const first = unit && terms.find((term) => term.startIndex >= unit.endIndex && term.grammar !== 'comma');
  if (!first) return [];
  return listCandidates(tokens, terms, first.startIndex).filter(
    (candidate) => candidate.terms.length > 1 && candidate.endIndex === tokens.length,
  );
}

/** Finds a name made only of vocabulary, with no cue but a length beside it: "Ten Mile Bank 4 miles". */
export async function findKeywordSpan(message: Message, terms: Term[]): Promise<PlaceSpan | null> {
  if (terms.some((term) => namesStart(term) || getTopicType(term) === 'start_nearby')) return null;
  const candidates = [...listLeadingCandidates(message, terms), ...listTrailingCandidates(message, terms)];
  const name = await findLongestName(message, candidates, ADJACENT_LENGTH_CUE, []);
  return name && ELIGIBLE_KINDS.includes(name.kind) ? { ...name, isRequired: false } : null;
}
