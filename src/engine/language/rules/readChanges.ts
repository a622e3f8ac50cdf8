import type { Change } from '@/types/changes';

import { filterChanges, hasChange, isLengthChange, isStartChange } from '../changeKinds';
import { getTopicType, type Term } from '../meaning';
import { readQuantities } from './readQuantities';
import { readTopics } from './readTopics';
import { removeIncidentalTerms } from './removeIncidentalTerms';

/** A message states one length: an amount outranks a size ("short"), which outranks a step ("shorter"). */
function chooseVagueLength(topicChanges: Change[], quantityChanges: Change[]): Change[] {
  if (quantityChanges.some(isLengthChange)) {
    // "A short walk, under 2 hours" keeps its size when the amounts only set a maximum.
    const hasOnlyMaximum = filterChanges(quantityChanges, 'length').some(
      (length) => !length.target && length.minimums.length === 0,
    );
    return hasOnlyMaximum ? filterChanges(topicChanges, 'size').slice(0, 1) : [];
  }
  const [size] = filterChanges(topicChanges, 'size');
  // "Too long, make it much shorter" is one step, and the request follows the complaint.
  return size ? [size] : filterChanges(topicChanges, 'scale').slice(-1);
}

/** "Walk" sets the activity beside a start or a length, or on its own, but not in "a shorter walk". */
function readGenericNouns(terms: Term[], changes: Change[]): Change[] {
  const hasStartOrLength = changes.some(isStartChange) || hasChange(changes, 'length');
  const isOnlyRequest = changes.every(
    (change) => change.type === 'small_talk' && ['greeting', 'help'].includes(change.kind),
  );
  if (!hasStartOrLength && !isOnlyRequest) return [];
  return terms.flatMap((term, index) =>
    term.isGenericNoun && terms[index - 1]?.grammar !== 'definite' ? (term.topic?.requested ?? []) : [],
  );
}

/** "To X" with no shape is a one-way request, which is offered as a there-and-back. */
function readImpliedShape(changes: Change[]): Change[] {
  const hasDestination = filterChanges(changes, 'place').some((place) => place.role === 'destination');
  if (!hasDestination || hasChange(changes, 'shape')) return [];
  return [
    { type: 'shape', shape: 'out_and_back' },
    { type: 'caveat', caveat: 'one_way' },
  ];
}

/** "A pub and a café" loses one of them, which the reply must say; "a pub or a café" does not. */
function readSecondStop(terms: Term[], changes: Change[]): Change[] {
  const kinds = filterChanges(changes, 'poi').map(({ kind }) => kind);
  const asksForBoth =
    kinds.includes('pub') && kinds.includes('cafe') && !terms.some((term) => term.grammar === 'or');
  return asksForBoth ? [{ type: 'caveat', caveat: 'second_stop' }] : [];
}

function readUnknownWords(terms: Term[]): Change[] {
  const runs: string[] = [];
  terms.forEach((term, index) => {
    if (term.match !== 'unknown') return;
    runs.push(terms[index - 1]?.match === 'unknown' ? `${runs.pop()} ${term.text}` : term.text);
  });
  return runs.map((text) => ({ type: 'unknown', text }));
}

/** With no options to choose from, "the flattest" is a constraint and "the first" means nothing. */
function convertSelection(change: Change): Change[] {
  if (change.type !== 'select') return [change];
  if (change.selector === 'flattest') return [{ type: 'climb', preference: 'less' }];
  return change.selector === 'hilliest' ? [{ type: 'climb', preference: 'more' }] : [];
}

export function readChanges(terms: Term[], hasOptions: boolean): Change[] {
  const quantityChanges = readQuantities(terms);
  // "Is Hope on the way?" is a question, but "is there a pub near Hope?" names where to search.
  const isNewSearch = terms.some(
    (term, index) =>
      getTopicType(term) === 'start_here' ||
      (term.place && isStartChange(term.place.change) && terms[index - 1]?.text !== 'is'),
  );
  const asksForWalk = !hasOptions && terms.some((term) => term.isGenericNoun);
  const allowsQuestions = !asksForWalk && !isNewSearch && quantityChanges.length === 0;
  const topicChanges = readTopics(removeIncidentalTerms(terms), allowsQuestions).flatMap((change) =>
    isNewSearch ? convertSelection(change) : [change],
  );
  // Length comes last, because a duration converts at the pace of the message's activity.
  const changes = [
    ...topicChanges.filter((change) => change.type !== 'size' && change.type !== 'scale'),
    ...chooseVagueLength(topicChanges, quantityChanges),
    ...quantityChanges,
  ];
  const unknownWords = readUnknownWords(terms);
  return [
    ...readGenericNouns(
      terms,
      hasOptions ? [...changes, ...unknownWords] : changes.filter((change) => change.type !== 'caveat'),
    ),
    ...readImpliedShape(changes),
    ...changes,
    ...readSecondStop(terms, changes),
    ...unknownWords,
  ];
}
