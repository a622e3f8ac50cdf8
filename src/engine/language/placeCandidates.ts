import { isSettlement } from '@/engine/places/placeKinds';
import type { NamedHazard, PlaceKind } from '@/types/places';

import { getTopicType, isArticle, isClauseEnd, type PlaceCue, type Term } from './meaning';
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
  hazard?: NamedHazard;
}

const MAX_NAME_TOKEN_COUNT = 9;
/** "Bourne End", "Over Haddon", "Snake Pass", "Start Point". */
const CUE_WORDS_IN_NAMES = ['end', 'over', 'pass', 'start'];
const CONNECTOR_WORDS = ['the', 'a', 'an', 'and', 'of', 'in', 'on', 'at', 'by', 'near'];
/** "Co. Down" ends in a keyword, but is a county. */
const COUNTY_PREFIXES = ['co', 'county'];
export const MAJOR_SETTLEMENT_KINDS: PlaceMatch['kind'][] = ['city', 'town', 'village'];
/** Kinds that are so often named with everyday words that one word is no evidence of them. */
const MINOR_KINDS: PlaceMatch['kind'][] = ['pub', 'cafe', 'car_park', 'wood'];

export function isOutOfVocabulary(term: Term): boolean {
  return term.match !== 'exact';
}

function isNameTerminator(term: Term, next: Term | undefined): boolean {
  if (isOutOfVocabulary(term)) return false;
  if (term.endsName || (/^\d/.test(term.text) && next?.unit)) return true;
  if (!term.cue || CUE_WORDS_IN_NAMES.includes(term.text.split(' ')[0])) return false;
  return (
    term.cue.strength === 'certain' ||
    term.cue.role === 'via' ||
    term.cue.role === 'avoid' ||
    (term.cue.role === 'area' && next?.grammar === 'indefinite')
  );
}

/** Lists the runs that begin at `startIndex`, longest first. */
export function listCandidates(tokens: Token[], terms: Term[], startIndex: number): Candidate[] {
  const firstIndex = terms.findIndex((term) => term.endIndex > startIndex);
  const following = firstIndex < 0 ? [] : terms.slice(firstIndex, firstIndex + MAX_NAME_TOKEN_COUNT + 1);
  // A name can begin with a negation or a shape: "No Man's Heath", "Loop Head".
  const terminator = following.find(
    (term, index) =>
      term.place ||
      (isNameTerminator(term, following[index + 1]) &&
        (index > 0 || !(term.stance === 'rejected' || getTopicType(term) === 'shape'))),
  );
  const maxEndIndex = Math.min(terminator?.startIndex ?? tokens.length, startIndex + MAX_NAME_TOKEN_COUNT);
  const grammar = following[0]?.match === 'exact' ? following[0].grammar : undefined;
  const article = grammar === 'definite' || grammar === 'indefinite' ? grammar : null;

  const candidates: Candidate[] = [];
  for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex -= 1) {
    const runTerms = following.slice(article ? 1 : 0).filter((term) => term.startIndex < endIndex);
    const lastToken = tokens[endIndex - 1];
    const endsInConnector =
      (lastToken.type === 'symbol' && lastToken.text !== ')') || CONNECTOR_WORDS.includes(lastToken.text);
    if (runTerms.length > 0 && !endsInConnector)
      candidates.push({ startIndex, endIndex, terms: runTerms, article });
  }
  return candidates;
}

function isNameBoundary(term: Term | undefined): boolean {
  return (
    !term ||
    isClauseEnd(term) ||
    Boolean(term.topic || term.unit || term.isHedge || term.stance || (term.number && !term.needsUnit))
  );
}

/** True when no sentence runs through the candidate: "Deal, 5 km" and "a Deal walk", but not "what a deal". */
export function isIsolated(
  terms: Term[],
  { startIndex, endIndex }: Candidate,
  isStartExpected: boolean,
): boolean {
  const previous = terms.findLast((term) => term.endIndex <= startIndex);
  const next = terms.find((term) => term.startIndex >= endIndex);
  if (isArticle(previous)) return next?.topic !== undefined;
  const beginsRequest = isStartExpected && ['for', 'with', 'today', 'tomorrow'].includes(next?.text ?? '');
  return isNameBoundary(previous) && (isNameBoundary(next) || next?.cue !== undefined || beginsRequest);
}

/** True for both names of "with Barry and Shirley". */
export function followsPerson(terms: Term[], index: number): boolean {
  const isListed = terms[index - 1]?.grammar === 'and' && terms[index - 2]?.match === 'unknown';
  return isListed ? followsPerson(terms, index - 2) : terms[index - 1]?.introducesPerson === true;
}

/** False for runs that are not worth a geocoder call, such as "a pub near Hope", "the lake" or "north of Hope". */
export function isPossibleName({ terms, article }: Candidate, cue: PlaceCue): boolean {
  if (getTopicType(terms[0]) === 'bearing' && terms[1]?.text === 'of') return false;
  const isKindNearPlace = terms[1]?.cue !== undefined || terms[1]?.grammar === 'comma';
  const isAnyOfKind =
    terms[0].isFeature && (article === 'indefinite' || (cue.role === 'avoid' && isKindNearPlace));
  if (isAnyOfKind && cue.role !== 'start' && cue.role !== 'area') return false;
  if (terms.some(isOutOfVocabulary)) return true;
  if (article === 'indefinite') return false;
  if (terms.length > 1) return cue.strength !== 'possible' || terms.some((term) => term.isFeature);
  if (cue.strength === 'certain') return !terms[0].isFeature || (cue.role === 'start' && article === null);
  return terms[0].topic !== undefined && !terms[0].isFeature && article === null;
}

/**
 * True when the geocoder took a constraint for a qualifier, as in "York by the river" or "Hope, more": there are villages
 * called River and More. In "Ashford in the Water" the words are in the label, so they are part of the name.
 */
function endsInKeyword(terms: Term[], label: string): boolean {
  const last = terms[terms.length - 1];
  if (terms.length === 1 || isOutOfVocabulary(last) || label.toLowerCase().includes(last.text.split(' ')[0]))
    return false;
  if (
    COUNTY_PREFIXES.includes(terms[terms.length - 2].text) ||
    COUNTY_PREFIXES.includes(terms[terms.length - 3]?.text)
  )
    return false;
  const linkIndex = terms.findLastIndex((term) => term.cue || term.grammar);
  if (linkIndex > 0) return !terms.slice(linkIndex).some(isOutOfVocabulary);
  // A kind may follow a name directly: "Ladybower reservoir".
  return !last.isFeature || last.isAvoidable === true;
}

function isPlausibleOutOfVocabularyName(
  { terms, article }: Candidate,
  cue: PlaceCue,
  match: PlaceMatch,
): boolean {
  if (cue.strength === 'certain') return true;
  // The Gaelic article is spelt like the English indefinite one: "An Teallach", but not "a windmill".
  if (article === 'indefinite' && terms.length === 1)
    return !match.isSpellingCorrected && !MINOR_KINDS.includes(match.kind);
  const isLikely = cue.strength === 'likely';
  if (match.isSpellingCorrected) {
    return (
      MAJOR_SETTLEMENT_KINDS.includes(match.kind) || match.kind === 'hill' || (isLikely && terms.length > 1)
    );
  }
  return isLikely || terms.length > 1 || article === 'definite' || !MINOR_KINDS.includes(match.kind);
}

/** For a name made only of vocabulary: "Peak Forest", "the Bull", "Beer". */
function isPlausibleVocabularyName(
  { terms, article }: Candidate,
  cue: PlaceCue,
  { kind }: PlaceMatch,
): boolean {
  const isCertain = cue.strength === 'certain';
  if (terms.length > 1) return isCertain || !MINOR_KINDS.includes(kind);
  if (article === 'definite') return kind === 'pub';
  if (MAJOR_SETTLEMENT_KINDS.includes(kind)) return true;
  const [term] = terms;
  if (!isCertain || term.isFeature) return false;
  return kind === 'foreign' || (isSettlement(kind) && Boolean(term.topic ?? term.cue));
}

/** The weaker the cue and the more ordinary the words, the more notable the matched place must be. */
export function isPlausibleMatch(candidate: Candidate, cue: PlaceCue, match: PlaceMatch): boolean {
  if (match.kind !== 'foreign' && endsInKeyword(candidate.terms, match.label)) return false;
  return candidate.terms.some(isOutOfVocabulary)
    ? isPlausibleOutOfVocabularyName(candidate, cue, match)
    : isPlausibleVocabularyName(candidate, cue, match);
}
