import type { Amount, Change } from '@/types/changes';

import { isDuration } from '../amounts';
import { getTopicType, isClauseEnd, type Term } from '../meaning';

/** An amount with the terms of its clause around it, nearest first. */
export interface AmountContext {
  amount: Amount;
  preceding: Term[];
  following: Term[];
}

const COUNT_INTRODUCERS = [
  'of',
  'for',
  'im',
  'am',
  'is',
  'are',
  'were',
  'the',
  'aged',
  'shes',
  'hes',
  'junction',
  'number',
];
const POSITION_PREPOSITIONS = ['at', 'after', 'in', 'into', 'from', 'before', 'every'];

/** A number with no unit counts other things as often as length: "2 dogs", "a group of 6", "bus 27". */
function isCount(previous: Term | undefined, next: Term | undefined): boolean {
  if (previous && COUNT_INTRODUCERS.includes(previous.text)) return true;
  if (getTopicType(previous) === 'caveat') return true;
  if (!next || next.isHedge || next.trailingBound || next.trailingSign || next.cue?.role === 'start')
    return false;
  const nextType = getTopicType(next);
  return nextType !== 'shape' && nextType !== 'activity' && !isClauseEnd(next);
}

/** True for an amount that is never the walk's length: "a pub after 4 miles", "leaving in an hour". */
export function isOtherMeasure({ amount, preceding, following }: AmountContext): boolean {
  const previous = preceding.find((term) => !term.isHedge);
  const [next, afterNext] = following;
  if (previous?.tense === 'past' || (previous?.measure === 'delay' && isDuration(amount))) return true;
  if (amount.unit === null) return !next?.isPercent && isCount(preceding[0], next);
  if (previous?.text === 'after') return preceding.some((term) => getTopicType(term) === 'poi');
  if (next?.measure === 'travel') return afterNext?.text !== 'from';
  return previous?.text === 'within' && next?.text === 'of';
}

/** True for an amount that is the length only if no other is: "a pub at 5 km", "I usually do 5 miles". */
export function isSecondaryAmount({ amount, preceding, following }: AmountContext): boolean {
  const [next, afterNext] = following;
  const purpose = next?.text === 'for' ? afterNext : next;
  if (preceding.some((term) => term.tense === 'habitual')) return true;
  if (getTopicType(next) === 'bearing') return afterNext?.text === 'of';
  if (isDuration(amount) && /\b(stop|break|lunch|rest)$/.test(purpose?.text ?? '')) return true;
  const [previous, beforePrevious] = preceding.filter((term) => !term.isHedge);
  if (getTopicType(previous) === 'poi')
    return POSITION_PREPOSITIONS.includes(next?.text) && !afterNext?.place;
  return getTopicType(beforePrevious) === 'poi' && POSITION_PREPOSITIONS.includes(previous.text);
}

/** Returns the caveat for a pace or a number of days, neither of which a request can hold. */
export function readUnsupportedMeasure({ following: [next] }: AmountContext): Change | null {
  if (next?.measure === 'pace') return { type: 'caveat', caveat: 'pace' };
  return next?.measure === 'days' ? { type: 'caveat', caveat: 'multi_day' } : null;
}

/** Returns the avoidable feature that the amount is a share of: "roads" in "1 km on roads". */
export function findLimitedFeature({ following: [next, afterNext] }: AmountContext): Term | undefined {
  return (next?.text === 'on' || next?.text === 'of') && afterNext?.isAvoidable && !afterNext.isAdjective
    ? afterNext
    : undefined;
}
