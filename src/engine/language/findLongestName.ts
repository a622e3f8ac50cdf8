import { isVocabularyWord } from './matchTerms';
import type { PlaceCue } from './meaning';
import { getSourceText, type Message } from './message';
import {
  type Candidate,
  isOutOfVocabulary,
  isPlausibleMatch,
  isPossibleName,
  type PlaceMatch,
} from './placeCandidates';

export interface MatchedName extends Candidate, Pick<PlaceMatch, 'kind' | 'hazard'> {
  cue: PlaceCue;
}

/** Limits per message, by cue strength. Weak cues run out first, so that a stated start is still looked up. */
const MAX_SEARCH_COUNT = { possible: 24, likely: 32, certain: 48 };
const MAX_TYPO_SEARCH_COUNT = { possible: 2, likely: 3, certain: 4 };
const COMPOUND_REMAINDER_PATTERN = /^-(under|on|upon|in|le|by|cum|super|next)-/i;

function mayHaveTypo({ terms }: Candidate): boolean {
  const lastTerm = terms[terms.length - 1];
  return (
    terms.some((term) => term.match === 'unknown') &&
    (isOutOfVocabulary(lastTerm) || lastTerm.isFeature === true)
  );
}

/** True when the match is only the first part of an unknown name: "Stoke" in "Stoke-under-Zzyzx". */
async function isPartialMatch(
  message: Message,
  { endIndex }: Candidate,
  match: PlaceMatch,
): Promise<boolean> {
  const { text, tokens, words } = message;
  const remainingText = text.slice(tokens[endIndex - 1].endOffset);
  if (COMPOUND_REMAINDER_PATTERN.test(remainingText)) return true;
  if (!match.isSpellingCorrected || tokens[endIndex]?.type !== 'word') return false;
  return !isVocabularyWord(words[endIndex]) && !(await message.isDictionaryWord(words[endIndex]));
}

/** `candidates` are longest first. Only those also in `typoCandidates` are searched with typo correction. */
export async function findLongestName(
  message: Message,
  candidates: Candidate[],
  cue: PlaceCue,
  typoCandidates = candidates,
): Promise<MatchedName | null> {
  for (const candidate of candidates.filter((other) => isPossibleName(other, cue))) {
    if (message.searchCount >= MAX_SEARCH_COUNT[cue.strength]) return null;
    message.searchCount += 1;
    const allowsTypos =
      typoCandidates.includes(candidate) &&
      mayHaveTypo(candidate) &&
      message.typoSearchCount < MAX_TYPO_SEARCH_COUNT[cue.strength];
    const match = await message.matchPlace(getSourceText(message, candidate), cue.role, !allowsTypos);
    const isName =
      match && isPlausibleMatch(candidate, cue, match) && !(await isPartialMatch(message, candidate, match));
    if (isName) return { ...candidate, cue, kind: match.kind, hazard: match.hazard };
    if (allowsTypos) message.typoSearchCount += 1;
  }
  return null;
}
