import type { Change } from '@/types/changes';

import { getTopicType, isClauseEnd, isSubject, type Stance, type Term } from '../meaning';

const SCALE_FACTORS = { small: { shorter: 0.85, longer: 1.15 }, large: { shorter: 0.5, longer: 1.6 } };
/** The most terms from "a bit" or "much" to the word that it grades. */
const MAX_DEGREE_DISTANCE = 3;
const QUESTION_VERBS = ['is', 'are', 'does'];

/** True when the stance on `terms[index]` also covers what follows: "no steep hills or roads". */
function isStanceContinued(terms: Term[], index: number): boolean {
  const [next, afterNext, thirdNext] = terms.slice(index + 1, index + 4);
  if (next?.grammar === 'or') return true;
  if (getTopicType(terms[index]) === 'activity') return next?.cue !== undefined || next?.isAvoidable === true;
  if (terms[index].place) return next?.grammar === 'and' && afterNext?.place !== undefined;
  if (!terms[index].isAvoidable) return false;
  if (next?.isAvoidable) return true;
  if (next?.grammar === 'and') {
    const isNewPredicate =
      afterNext?.isAdjective &&
      !terms[index].isAdjective &&
      !thirdNext?.isAvoidable &&
      !thirdNext?.isPartNoun;
    return afterNext?.isAvoidable === true && !isNewPredicate;
  }
  const isListItem = next?.text === ',' && afterNext?.isAvoidable === true;
  return (
    isListItem &&
    (thirdNext?.grammar === 'or' || (thirdNext?.text === ',' && isStanceContinued(terms, index + 2)))
  );
}

/** Finds a stance that follows the topic, or the list that it is in: "streams and stiles are fine". */
function findTrailingStance(terms: Term[], index: number): Stance | undefined {
  const next = terms[index + 1];
  if (next?.trailingStance) return next.trailingStance;
  const itemIndex = next?.grammar === 'and' || next?.grammar === 'or' ? index + 2 : index + 1;
  const isLinked = itemIndex > index + 1 || terms[index].isAvoidable;
  const isSameList = (isLinked && isSubject(terms[itemIndex])) || terms[itemIndex]?.isPartNoun;
  const listStance = isSameList && !terms[index].place ? findTrailingStance(terms, itemIndex) : undefined;
  return listStance === 'accepted' ? listStance : undefined;
}

/** True if the degree word at `degreeIndex` grades the step at `stepIndex`, unlike "a lot" in "longer, a lot flatter". */
function isGrading(terms: Term[], degreeIndex: number, stepIndex: number): boolean {
  if (Math.abs(degreeIndex - stepIndex) > MAX_DEGREE_DISTANCE) return false;
  const next = terms[degreeIndex + 1];
  if (degreeIndex > stepIndex && (next?.topic || next?.trailingSign || next?.text === 'of')) return false;
  const between = terms.slice(Math.min(stepIndex, degreeIndex) + 1, Math.max(stepIndex, degreeIndex));
  return !between.some((term) => isClauseEnd(term) || isSubject(term) || term.grammar === 'and');
}

function applyDegree(change: Change, terms: Term[], stepIndex: number): Change {
  if (change.type !== 'scale') return change;
  const degree = terms.find((term, index) => term.degree && isGrading(terms, index, stepIndex))?.degree;
  if (!degree) return change;
  return { type: 'scale', factor: SCALE_FACTORS[degree][change.factor < 1 ? 'shorter' : 'longer'] };
}

/** True where a stance that has found no topic yet lapses: "we don't drive so a pub is fine". */
function endsStance(term: Term, previous: Term | undefined): boolean {
  if (term.text === 'so') return previous?.stance === undefined && previous?.text !== 'quite';
  if (term.text === 'and' || term.text === ',') return !isSubject(previous);
  return isClauseEnd(term) || term.amounts !== undefined || term.cue?.role === 'start';
}

/** True for the verb of "is the second one hilly?", but not for that of the request "is a pub possible?". */
function opensQuestion(terms: Term[], index: number): boolean {
  const isClauseStart = index === 0 || isClauseEnd(terms[index - 1]);
  return (
    isClauseStart && QUESTION_VERBS.includes(terms[index].text) && terms[index + 1]?.grammar !== 'indefinite'
  );
}

function getNextStance(stance: Stance, terms: Term[], index: number): Stance {
  const term = terms[index];
  const previous: Term | undefined = terms[index - 1];
  if (opensQuestion(terms, index)) return 'asked';
  if (endsStance(term, previous)) return 'requested';
  if (stance === 'asked') {
    if (term.introducesRequest || isClauseEnd(term)) return 'requested';
    // "Is it too steep?" is still a question.
    if (term.text === 'too') return stance;
  }
  // "No nettles with a pub": the negation belonged to the unknown word.
  if (term.introducesRequest && previous?.match === 'unknown') return 'requested';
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
    stance = getNextStance(stance, terms, index);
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
