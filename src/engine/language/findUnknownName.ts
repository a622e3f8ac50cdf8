import { getTopicType, type PlaceCue, type Term } from './meaning';
import { type Candidate, isOutOfVocabulary } from './placeCandidates';

const STREET_NAME_PATTERN = /. (road|street|lane)$/;

/** True for keywords that make no sense as keywords after "from": "Loop Head", "Short Cross", "Circular Road". */
function isKeywordName(terms: Term[], { terms: nameTerms, article, endIndex }: Candidate): boolean {
  const next = terms.find((term) => term.startIndex >= endIndex);
  if (article || next?.text === 'to') return false;
  if (STREET_NAME_PATTERN.test(nameTerms.map(({ text }) => text).join(' '))) return true;
  const [first, ...rest] = nameTerms;
  const isPlainWord = (term: Term): boolean => !term.topic && !term.number && !term.unit && !term.isHedge;
  return (
    ['shape', 'size', 'climb'].includes(getTopicType(first) ?? '') &&
    rest.length > 0 &&
    rest.every(isPlainWord)
  );
}

export function namesStart(term: Term): boolean {
  return term.place !== undefined || term.cue?.role === 'start' || getTopicType(term) === 'start_here';
}

/** Finds the words after `cue` that must be a place although the gazetteer lacks it, so that the reply can say so. */
export async function findUnknownName(
  terms: Term[],
  candidates: Candidate[],
  cue: PlaceCue,
  isDictionaryWord: (word: string) => Promise<boolean>,
): Promise<Candidate | null> {
  const name = candidates.find(
    (candidate) =>
      candidate.terms.every((term) => !term.grammar && !term.cue) &&
      (candidate.terms[candidate.terms.length - 1].match === 'unknown' ||
        (cue.role === 'start' && isKeywordName(terms, candidate))),
  );
  if (!name || cue.strength === 'certain') return name ?? null;
  const [firstTerm] = name.terms;
  if (name.article || !isOutOfVocabulary(firstTerm)) return null;
  if (cue.strength === 'likely') return name;

  // A weak cue needs more evidence: "from Hope to Zzyzx", or "try Zzyzx" with no other start.
  if (cue.role === 'destination')
    return terms.some((term) => term.endIndex === name.startIndex - 1 && namesStart(term)) ? name : null;
  if (cue.role !== 'area' || terms.some(namesStart)) return null;
  return (await isDictionaryWord(firstTerm.text)) ? null : name;
}
