import { isSettlement } from '@/engine/places/placeKinds';
import type { PlaceKind } from '@/types/places';

import { getTopicType, type PlaceCue, type Term } from './meaning';
import type { Token } from './tokenise';

/** A run of tokens that may be a place name. */
export interface Candidate {
  startIndex: number;
  endIndex: number;
  /** The terms that overlap the run, without its leading article. */
  terms: Term[];
  article: 'definite' | 'indefinite' | null;
}

export interface PlaceMatch {
  kind: PlaceKind | 'foreign';
  label: string;
  isSpellingCorrected: boolean;
}

const MAX_NAME_TOKEN_COUNT = 9;
const LINKING_WORDS = ['the', 'a', 'an', 'and', 'of', 'in', 'on', 'at', 'by', 'near'];
const MAJOR_SETTLEMENT_KINDS: PlaceMatch['kind'][] = ['city', 'town', 'village'];
/** Kinds that are so often named with everyday words that one word is no evidence of them. */
const MINOR_KINDS: PlaceMatch['kind'][] = ['pub', 'cafe', 'car_park', 'wood'];

export function isUnfamiliar(term: Term): boolean {
  return term.match !== 'exact';
}

function isNameTerminator(term: Term, next: Term | undefined): boolean {
  if (isUnfamiliar(term)) return false;
  const isQuantity = /^\d/.test(term.text) && next?.unit !== undefined;
  const isLeadingCue = term.cue?.strength === 'certain' && term.cue.role !== 'finish';
  return term.endsName === true || isQuantity || isLeadingCue;
}

/** Lists the runs that begin at `startIndex`, longest first. */
export function listCandidates(tokens: Token[], terms: Term[], startIndex: number): Candidate[] {
  const following = terms.filter((term) => term.endIndex > startIndex);
  // A name can begin with a negation: "No Man's Heath".
  const terminator = following.find(
    (term, index) =>
      term.isPlace ||
      (isNameTerminator(term, following[index + 1]) && (index > 0 || term.stance !== 'rejected')),
  );
  const maxEndIndex = Math.min(terminator?.startIndex ?? tokens.length, startIndex + MAX_NAME_TOKEN_COUNT);
  const grammar = following[0]?.match === 'exact' ? following[0].grammar : undefined;
  const article = grammar === 'definite' || grammar === 'indefinite' ? grammar : null;

  const candidates: Candidate[] = [];
  for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex -= 1) {
    const runTerms = following.slice(article ? 1 : 0).filter((term) => term.startIndex < endIndex);
    const lastToken = tokens[endIndex - 1];
    const isDangling =
      (lastToken.type === 'symbol' && lastToken.text !== ')') || LINKING_WORDS.includes(lastToken.text);
    if (runTerms.length > 0 && !isDangling)
      candidates.push({ startIndex, endIndex, terms: runTerms, article });
  }
  return candidates;
}

/** False for runs that are not worth a geocoder call, such as "a pub", "the lake" or "north of Hope". */
export function isPossibleName({ terms, article }: Candidate, cue: PlaceCue): boolean {
  if (getTopicType(terms[0]) === 'bearing' && terms[1]?.text === 'of') return false;
  if (terms.some(isUnfamiliar)) return true;
  if (article === 'indefinite') return false;
  if (terms.length > 1) return cue.strength !== 'possible' || terms.some((term) => term.isFeature);
  if (cue.strength === 'certain') return !terms[0].isFeature || (cue.role === 'start' && article === null);
  return terms[0].topic !== undefined && !terms[0].isFeature && article === null;
}

/** True for "York by the river", where a village called River is the match's qualifier, but not for "Ashford in the Water". */
function endsInWish(terms: Term[], label: string): boolean {
  const linkIndex = terms.findLastIndex((term) => term.cue || term.grammar === 'comma');
  const tail = linkIndex > 0 ? terms.slice(linkIndex + 1) : [];
  const labelWords = label.toLowerCase().split(/\W+/);
  return (
    !tail.some(isUnfamiliar) &&
    tail.some((term) => term.topic && !labelWords.includes(term.text.split(' ')[0]))
  );
}

/** The weaker the cue and the more ordinary the words, the more notable the matched place must be. */
export function isConvincingMatch({ terms, article }: Candidate, cue: PlaceCue, match: PlaceMatch): boolean {
  if (endsInWish(terms, match.label)) return false;
  const isMajorSettlement = MAJOR_SETTLEMENT_KINDS.includes(match.kind);
  const isCertain = cue.strength === 'certain';
  if (terms.some(isUnfamiliar)) {
    if (isCertain) return true;
    if (match.isSpellingCorrected)
      return isMajorSettlement || match.kind === 'hill' || (terms.length > 1 && cue.strength === 'likely');
    return (
      cue.strength === 'likely' ||
      terms.length > 1 ||
      article === 'definite' ||
      !MINOR_KINDS.includes(match.kind)
    );
  }
  if (terms.length > 1) return isCertain || !MINOR_KINDS.includes(match.kind);
  if (article === 'definite') return match.kind === 'pub';
  if (!isCertain || terms[0].isFeature) return isMajorSettlement;
  return (
    match.kind === 'foreign' ||
    (terms[0].topic || terms[0].cue ? isSettlement(match.kind) : isMajorSettlement)
  );
}
