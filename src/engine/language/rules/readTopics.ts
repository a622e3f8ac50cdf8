import type { Change } from '@/types/changes';

import { getTopicType, type Stance, type Term } from '../meaning';

const SCALE_FACTORS = { small: { shorter: 0.85, longer: 1.15 }, large: { shorter: 0.5, longer: 1.6 } };
/** How many terms may lie between "a bit" or "much" and the word that it grades. */
const DEGREE_REACH = 3;

function isClauseEnd(term: Term): boolean {
  return term.grammar === 'boundary' || term.grammar === 'comma';
}

/** True for a topic that uses up the stance before it, unlike "walk" in "don't walk on roads". */
function isSubject(term: Term | undefined): boolean {
  return term?.topic !== undefined && !term.isModifier && !term.isGenericNoun;
}

/** True when the stance on `terms[index]` also covers what follows: "no steep hills or roads". */
function isStanceContinued(terms: Term[], index: number): boolean {
  const [next, afterNext] = terms.slice(index + 1);
  if (next?.grammar === 'or') return true;
  if (getTopicType(terms[index]) === 'activity') return next?.cue !== undefined || next?.isDrawback === true;
  if (terms[index].isPlace) return next?.grammar === 'and' && afterNext?.isPlace === true;
  if (!terms[index].isDrawback) return false;
  if (next?.isDrawback || next?.grammar === 'and') return (next.isDrawback ?? afterNext?.isDrawback) === true;
  const isListItem = next?.text === ',' && afterNext?.isDrawback === true;
  return (
    isListItem &&
    (terms[index + 3]?.grammar === 'or' ||
      (terms[index + 3]?.text === ',' && isStanceContinued(terms, index + 2)))
  );
}

/** Finds a stance that follows the topic, or the list that it is in: "streams and stiles are fine". */
function findTrailingStance(terms: Term[], index: number): Stance | undefined {
  const next = terms[index + 1];
  if (next?.trailingStance) return next.trailingStance;
  const itemIndex = next?.grammar === 'and' || next?.grammar === 'or' ? index + 2 : index + 1;
  const isLinked = itemIndex > index + 1 || terms[index].isDrawback;
  const isSameList = (isLinked && isSubject(terms[itemIndex])) || terms[itemIndex]?.isPartNoun;
  const listStance = isSameList && !terms[index].isPlace ? findTrailingStance(terms, itemIndex) : undefined;
  return listStance === 'accepted' ? listStance : undefined;
}

function applyDegree(change: Change, terms: Term[], index: number): Change {
  if (change.type !== 'scale') return change;
  const isGrading = (term: Term, termIndex: number): boolean => {
    if (!term.degree || Math.abs(termIndex - index) > DEGREE_REACH) return false;
    const between = terms.slice(Math.min(index, termIndex) + 1, Math.max(index, termIndex));
    const gradesOther =
      termIndex > index &&
      terms[termIndex + 1] !== undefined &&
      (terms[termIndex + 1].topic || terms[termIndex + 1].trailingSign || terms[termIndex + 1].text === 'of');
    return (
      !gradesOther &&
      !between.some((other) => isClauseEnd(other) || isSubject(other) || other.grammar === 'and')
    );
  };
  const degree = terms.find(isGrading)?.degree;
  return degree
    ? { type: 'scale', factor: SCALE_FACTORS[degree][change.factor < 1 ? 'shorter' : 'longer'] }
    : change;
}

/** True where a stance that has found no topic yet lapses: "we don't drive so a pub is fine". */
function endsStance(term: Term, previous: Term | undefined): boolean {
  if (term.text === 'so') return previous?.stance === undefined && previous?.text !== 'quite';
  if (term.text === 'and' || term.text === ',') return !isSubject(previous);
  return isClauseEnd(term) || term.amounts !== undefined || term.cue?.role === 'start';
}

function getNextStance(stance: Stance, term: Term, previous: Term | undefined): Stance {
  if (endsStance(term, previous)) return 'requested';
  if (stance === 'asked') {
    if (term.introducesWish || isClauseEnd(term)) return 'requested';
    // "Is it too steep?" is still a question.
    if (term.text === 'too') return stance;
  }
  // "No nettles with a pub": the negation belonged to the unknown word.
  if (term.introducesWish && previous?.match === 'unknown') return 'requested';
  // "I don't care how hilly" is not a question.
  return term.stance === 'asked' && stance !== 'requested' ? stance : (term.stance ?? stance);
}

/**
 * Yields each topic's changes under the stance that governs it. Requests come after rejections, so that they win:
 * "a hike, not a run". Unless `allowsQuestions`, a question is read as a request: "is there a flat walk?".
 */
export function readTopics(terms: Term[], allowsQuestions: boolean): Change[] {
  const rejections: Change[] = [];
  const requests: Change[] = [];
  let stance: Stance = 'requested';

  terms.forEach((term, index) => {
    stance = getNextStance(stance, term, terms[index - 1]);
    if (stance === 'asked' && !allowsQuestions) stance = 'requested';
    if (!term.topic || term.isGenericNoun) return;

    const trailingStance = findTrailingStance(terms, index);
    // "No hills, OK" is not an acceptance of hills.
    const topicStance =
      trailingStance === 'accepted' && stance !== 'requested' && !terms[index + 1].text.includes(' ')
        ? stance
        : (trailingStance ?? stance);
    const changes = term.topic[topicStance].map((change) => applyDegree(change, terms, index));
    (topicStance === 'requested' ? requests : rejections).push(...changes);
    if (stance !== 'asked' && isSubject(term) && !isStanceContinued(terms, index)) stance = 'requested';
  });
  return [...rejections, ...requests];
}
