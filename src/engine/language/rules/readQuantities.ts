import type { Amount, Change, LengthChange } from '@/types/changes';

import { getBaseValue, isDuration } from '../amounts';
import { getTopicType, type Meaning, type Term } from '../meaning';

type StatedLength = Extract<LengthChange, { type: 'length' }>;

/** How many terms before an amount can modify it: "cut it down by about 2 km". */
const MAX_LOOKBEHIND_TERM_COUNT = 6;
/** How many terms after "8 km is" can make it a complaint: "a bit too far". */
const MAX_COMPLAINT_TERM_COUNT = 3;
const COUNT_INTRODUCERS = ['of', 'for', 'im', 'am', 'aged', 'shes', 'hes'];
/** A shorter distance beside a word for climbing is a height. */
const MAX_CLIMB_KM = 1.5;

/** The terms of the amount's clause that precede it, nearest first. */
function listPrecedingTerms(terms: Term[], index: number): Term[] {
  const preceding = terms.slice(Math.max(0, index - MAX_LOOKBEHIND_TERM_COUNT), index).reverse();
  const endIndex = preceding.findIndex((term) => {
    const isArticle = term.grammar === 'definite' || term.grammar === 'indefinite';
    const isMinusSign = term.text === '-' && term.startIndex === 0;
    return term.amounts || term.isPlace || (term.grammar && !isArticle && !isMinusSign);
  });
  return endIndex < 0 ? preceding : preceding.slice(0, endIndex);
}

/** The nearest preceding term, ignoring the padding of "a maximum of about 5 km". */
function findModifier(preceding: Term[]): Term | undefined {
  return preceding.find((term) => !term.isHedge && !term.grammar && term.text !== 'of' && term.text !== 'is');
}

function readBound(preceding: Term[], next: Term | undefined, afterNext: Term | undefined): Meaning['bound'] {
  // In "10 km, max 3 hours" and "5 km plus a pub", the next word belongs to what follows it.
  const isNextTrailing = !afterNext?.amounts && afterNext?.grammar !== 'indefinite' && !afterNext?.isFeature;
  if (next?.trailingBound && isNextTrailing) return next.trailingBound;
  const modifier = findModifier(preceding);
  const boundTerm = modifier?.bound
    ? modifier
    : preceding.find((term) => term.text === 'limit' || term.text === 'cap');
  if (!boundTerm || boundTerm.bound === 'available') return boundTerm?.bound;
  const governor = preceding
    .slice(preceding.indexOf(boundTerm) + 1)
    .find(
      (term) => term.stance || term.isFeature || term.isDrawback || term.topic?.rejected[0]?.type === 'scale',
    );
  if (governor?.stance !== 'rejected') return boundTerm.bound;
  return boundTerm.bound === 'min' ? 'max' : 'min';
}

function readSign(preceding: Term[], next: Term | undefined, afterNext: Term | undefined): Meaning['sign'] {
  // "Less" in "8 km less climbing" belongs to the climbing.
  if (next?.trailingSign && (next.topic || !(afterNext?.isFeature || afterNext?.isDrawback)))
    return next.trailingSign;
  const excess = next?.text === 'too' ? afterNext?.topic?.rejected[0] : undefined;
  if (excess?.type === 'scale') return excess.factor > 1 ? 1 : -1;

  const signIndex = preceding.findLastIndex((term) => term.sign);
  if (signIndex < 0) return undefined;
  const between = preceding.slice(0, signIndex);
  // "Shorten it to 5 km" and "something shorter like 5 km" state the new length.
  const isAbsolute =
    between.some((term) => /\bto\b/.test(term.text) || term.isFeature) ||
    (preceding[signIndex].trailingSign &&
      preceding[signIndex].topic &&
      !between.some((term) => term.text === 'by'));
  return isAbsolute ? undefined : preceding[signIndex].sign;
}

function isClimbAmount(amount: Amount, neighbours: (Term | undefined)[]): boolean {
  return (
    amount.unit === 'km' &&
    amount.value <= MAX_CLIMB_KM &&
    neighbours.some((term) => term?.measure === 'climb')
  );
}

/** A number with no unit counts other things as often as length: "2 dogs", "a group of 6". */
function isCount(previous: Term | undefined, next: Term | undefined): boolean {
  if (previous && COUNT_INTRODUCERS.includes(previous.text)) return true;
  if (!next || next.isHedge || next.trailingBound || next.trailingSign || next.cue?.role === 'start')
    return false;
  const nextType = getTopicType(next);
  return (
    nextType !== 'shape' && nextType !== 'activity' && next.grammar !== 'comma' && next.grammar !== 'boundary'
  );
}

function addRange(length: StatedLength, amounts: Amount[], bound: Meaning['bound']): void {
  const [low, high] = [...amounts].sort((first, second) => getBaseValue(first) - getBaseValue(second));
  if (bound !== 'min') length.maximums.push(high);
  if (bound === undefined || bound === 'min') length.minimums.push(low);
}

function addAmount(length: StatedLength, amount: Amount, bound: Meaning['bound']): void {
  if (bound === 'min') length.minimums.push(amount);
  else if (bound === 'max') length.maximums.push(amount);
  else if (length.target && isDuration(length.target) !== isDuration(amount)) {
    // "10 km in 3 hours": the distance is the target and the time is a limit.
    length.maximums.push(isDuration(amount) ? amount : length.target);
    if (!isDuration(amount)) length.target = amount;
  } else {
    length.target = amount;
    if (bound === 'available' && isDuration(amount)) length.maximums.push(amount);
  }
}

/** Adds a target, bound or range to `length`, and returns any other change that the amount makes. */
function readQuantity(terms: Term[], index: number, amounts: Amount[], length: StatedLength): Change[] {
  const [amount] = amounts;
  const [next, afterNext, thirdNext] = terms.slice(index + 1);
  const preceding = listPrecedingTerms(terms, index);
  const bound = readBound(preceding, next, afterNext);
  const sign = next?.isPercent
    ? readSign(preceding, afterNext, thirdNext)
    : readSign(preceding, next, afterNext);

  if (next?.isPercent) return sign ? [{ type: 'scale', factor: 1 + (sign * amount.value) / 100 }] : [];
  if (isClimbAmount(amount, [next, afterNext, ...preceding.slice(0, 3)])) {
    const preference = bound === 'max' || sign === -1 ? 'less' : 'more';
    return [
      { type: 'caveat', caveat: 'climb_amount' },
      { type: 'climb', preference },
    ];
  }
  const isTravel =
    (next?.measure === 'travel' && afterNext?.text !== 'from') ||
    (preceding[0]?.text === 'within' && next?.text === 'of');
  const isComplaint =
    next?.text === 'is' &&
    terms
      .slice(index + 2, index + 2 + MAX_COMPLAINT_TERM_COUNT)
      .some((term) => term.stance === 'rejected' || term.degree);
  const isRejected = !bound && !sign && (findModifier(preceding)?.stance === 'rejected' || isComplaint);
  const isOtherNumber = amount.unit === null && isCount(preceding[0], next);
  if (isTravel || isRejected || isOtherNumber) return [];

  // "Change it from 8 km to 10 km" is a new target, not a range.
  const isReplacement =
    preceding[0]?.text === 'from' && preceding.some((term) => term.sign || term.text === 'change');
  if (isReplacement) addAmount(length, amounts[amounts.length - 1], undefined);
  else if (sign && !bound) return [{ type: 'adjust', amount: { ...amount, value: sign * amount.value } }];
  else if (amounts.length > 1) addRange(length, amounts, bound);
  else addAmount(length, amount, bound);
  return [];
}

function readMatchingQuantities(terms: Term[], isIncluded: (amount: Amount) => boolean): Change[] {
  const length: StatedLength = { type: 'length', target: null, minimums: [], maximums: [] };
  const changes = terms.flatMap((term, index) => {
    const legCount = terms[index + 1]?.measure === 'leg' ? 2 : 1;
    const amounts = term.amounts?.map((amount) => ({ ...amount, value: amount.value * legCount }));
    return amounts && isIncluded(amounts[0]) ? readQuantity(terms, index, amounts, length) : [];
  });
  const isLengthStated = length.target || length.minimums.length > 0 || length.maximums.length > 0;
  return isLengthStated ? [length, ...changes] : changes;
}

/**
 * Reads each amount as a target, a bound, a range or a relative change, from the words around it. Bare numbers count
 * only when no amount with a unit does.
 */
export function readQuantities(terms: Term[]): Change[] {
  const changes = readMatchingQuantities(terms, (amount) => amount.unit !== null);
  return changes.length > 0 ? changes : readMatchingQuantities(terms, (amount) => amount.unit === null);
}
