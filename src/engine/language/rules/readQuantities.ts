import type { Amount, Change, LengthChange } from '@/types/changes';

import { getBaseValue, isDuration } from '../amounts';
import type { Meaning, Term } from '../meaning';
import {
  isClimbAmount,
  isOtherMeasure,
  isRejectedAmount,
  listPrecedingTerms,
  readBound,
  readSign,
} from './amountContext';

type StatedLength = Extract<LengthChange, { type: 'length' }>;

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
  if (isOtherMeasure(amount, preceding, next, afterNext)) return [];
  if (!bound && !sign && isRejectedAmount(preceding, terms.slice(index + 1))) return [];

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
