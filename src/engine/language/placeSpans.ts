import { findLongestName, type MatchedName } from './findLongestName';
import { findUnknownName } from './findUnknownName';
import type { PlaceCue, PlaceMention, Term } from './meaning';
import { getSourceText, type Message } from './message';
import {
  type Candidate,
  followsPerson,
  isIsolated,
  isOutOfVocabulary,
  isPossibleName,
  listCandidates,
} from './placeCandidates';

export interface PlaceSpan extends Pick<Term, 'startIndex' | 'endIndex'>, Omit<PlaceMention, 'change'> {
  isRequired: boolean;
}

const NO_CUE: PlaceCue = { role: 'area', strength: 'possible' };
/** How many vocabulary words may begin a name that has no cue: "Six Mile Bottom". */
const MAX_LEADING_WORD_COUNT = 2;

/** Tries the rest of the message as one address, however much vocabulary it holds: "Deer Park Cafe, Devon". */
async function findAddressSpan(
  message: Message,
  terms: Term[],
  startIndex: number,
  cue: PlaceCue,
): Promise<PlaceSpan | null> {
  const lastWord = terms.findLast((term) => !term.grammar);
  if (!lastWord || !isOutOfVocabulary(lastWord) || lastWord.startIndex < startIndex) return null;
  if (!terms.some((term) => term.startIndex > startIndex && (term.text === ',' || term.text === '(')))
    return null;
  const span = { startIndex, endIndex: lastWord.endIndex, cue, isRequired: true };
  const match = await message.matchPlace(getSourceText(message, span), cue.role, true);
  // The geocoder calls any text that ends in a country foreign, so that says nothing of where the name begins.
  return match && match.kind !== 'foreign' ? { ...span, kind: match.kind, hazard: match.hazard } : null;
}

export async function findCuedSpan(
  message: Message,
  terms: Term[],
  startIndex: number,
  cue: PlaceCue,
): Promise<PlaceSpan | null> {
  const address = cue.role === 'start' && (await findAddressSpan(message, terms, startIndex, cue));
  if (address) return address;
  const candidates = listCandidates(message.tokens, terms, startIndex);
  if (!candidates.some((candidate) => isPossibleName(candidate, cue))) return null;
  const name = await findLongestName(message, candidates, cue);
  if (name)
    return {
      ...name,
      isRequired: cue.strength !== 'possible' || cue.role === 'destination' || cue.role === 'summit',
    };

  const unknownName = await findUnknownName(terms, candidates, cue, message.isDictionaryWord);
  return unknownName && { ...unknownName, cue, kind: null, isRequired: true };
}

function mayBeFirstName({ terms, article, kind }: MatchedName): boolean {
  return terms.length === 1 && !article && kind !== 'hill' && kind !== 'water';
}

/** Finds a name that contains the out-of-vocabulary `word`: "Keswick, 8 miles". */
export async function findUncuedSpan(message: Message, terms: Term[], word: Term): Promise<PlaceSpan | null> {
  const hasOtherPlace = terms.some((term) => term.place || term.text === 'here');
  const isPerson = followsPerson(terms, terms.indexOf(word));
  const isOrdinaryWord = await message.isDictionaryWord(message.tokens[word.startIndex].text);
  const firstStartIndex = Math.max(0, word.startIndex - MAX_LEADING_WORD_COUNT);

  for (let startIndex = firstStartIndex; startIndex < word.endIndex; startIndex += 1) {
    if (message.tokens[startIndex].type === 'symbol') continue;
    const candidates = listCandidates(message.tokens, terms, startIndex).filter(
      ({ endIndex }) => endIndex >= word.endIndex,
    );
    const isolated = candidates.filter((candidate) => isIsolated(terms, candidate, message.isStartExpected));
    const allowsTypos = startIndex === word.startIndex && !hasOtherPlace && !isPerson;
    // Inside a sentence, one ordinary word is not a name: "I need a bath".
    const isEligible = (candidate: Candidate): boolean =>
      !isOrdinaryWord || candidate.terms.length > 1 || isolated.includes(candidate);
    const name = await findLongestName(
      message,
      candidates.filter(isEligible),
      NO_CUE,
      allowsTypos ? isolated : [],
    );
    if (name) return isPerson && mayBeFirstName(name) ? null : { ...name, isRequired: false };
  }
  return null;
}

/** A whole message that answers "Where would you like to start?" may be any name, even "Beer". */
export async function findAnswerSpan(message: Message, terms: Term[]): Promise<PlaceSpan | null> {
  const cue: PlaceCue = { role: 'start', strength: terms[0].match === 'unknown' ? 'likely' : 'possible' };
  const address = await findAddressSpan(message, terms, 0, message.isStartExpected ? cue : NO_CUE);
  if (address) return address;
  const [candidate] = listCandidates(message.tokens, terms, 0);
  if (!message.isStartExpected || !candidate || candidate.terms.length > MAX_LEADING_WORD_COUNT + 1)
    return null;
  const isWholeMessage = terms.every((term) =>
    candidate.terms.includes(term) ? !term.cue : term.grammar || term.isHedge,
  );
  const name = isWholeMessage ? await findLongestName(message, [candidate], cue) : null;
  return name && { ...name, isRequired: true };
}
