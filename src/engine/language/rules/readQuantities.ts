import type { Amount, Change, LengthChange } from '@/types/changes';

import { getBaseValue, isDuration } from '../amounts';
import type { Meaning, Term } from '../meaning';
import { isClimbAmount, isRejectedAmount, listPrecedingTerms, readBound, readSign } from './amountContext';
import {
  type AmountContext,
  findLimitedFeature,
  isOtherMeasure,
  isSecondaryAmount,
  readUnsupportedMeasure,
} from './otherMeasures';

type StatedLength = Extract<LengthChange, { type: 'length' }>;

interface Quantity extends AmountContext {
  /** `amount` alone, or the two ends of a range. */
  amounts: Amount[];
}

/** How many terms after an amount can modify it: "8 km is a bit too far". */
const MAX_LOOKAHEAD_TERM_COUNT = 4;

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
function readQuantity(quantity: Quantity, length: StatedLength): Change[] {
  const { amount, amounts, preceding, following } = quantity;
  const [next, afterNext, thirdNext] = following;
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

  const limitedFeature = findLimitedFeature(quantity);
  if (limitedFeature && bound === 'max') return limitedFeature.topic?.rejected ?? [];
  if (limitedFeature && length.target) return [];
  if (!bound && !sign && isRejectedAmount(preceding, following)) return [];

  // "Change it from 8 km to 10 km" is a new target, not a range.
  const isReplacement =
    preceding[0]?.text === 'from' && preceding.some((term) => term.sign || term.text === 'change');
  if (isReplacement) addAmount(length, amounts[amounts.length - 1], undefined);
  else if (sign && !bound) return [{ type: 'adjust', amount: { ...amount, value: sign * amount.value } }];
  else if (amounts.length > 1) addRange(length, amounts, bound);
  else addAmount(length, amount, bound);
  return [];
}

/** "3 km each way" and "3 km out and 3 km back" both state half of the length. */
function getLegCount(terms: Term[], index: number): number {
  const next: Term | undefined = terms[index + 1];
  const isReturnLeg =
    next?.text === 'back' && terms.slice(0, index).some((term) => term.text === terms[index].text);
  return isReturnLeg || next?.measure === 'leg' ? 2 : 1;
}

function listQuantities(terms: Term[]): Quantity[] {
  return terms.flatMap((term, index) => {
    if (!term.amounts) return [];
    const amounts = term.amounts.map((amount) => ({
      ...amount,
      value: amount.value * getLegCount(terms, index),
    }));
    const following = terms.slice(index + 1, index + 1 + MAX_LOOKAHEAD_TERM_COUNT);
    return { amount: amounts[0], amounts, preceding: listPrecedingTerms(terms, index), following };
  });
}

function isBound({ preceding, following: [next, afterNext] }: Quantity): boolean {
  const bound = readBound(preceding, next, afterNext);
  return bound === 'min' || bound === 'max';
}

/** True when a unit or a word marks the number as a length: "6 km", "make it 6", "under 6", "2 longer". */
function isExplicitLength({ amount, preceding, following: [next] }: Quantity): boolean {
  if (amount.unit !== null || next?.isPercent || next?.trailingSign) return true;
  const words = preceding.filter(({ text }) => /[a-z]/.test(text));
  return words.some(({ sign, bound, text }) => sign || bound || text.startsWith('make'));
}

function addUnit(quantity: Quantity, defaultUnit: Amount['unit']): Quantity {
  const amounts = quantity.amounts.map(({ value, unit }) => ({ value, unit: unit ?? defaultUnit }));
  return { ...quantity, amount: amounts[0], amounts };
}

/** A bare number takes `defaultUnit`: "at least 4 miles but under 6". */
function readLength(quantities: Quantity[], defaultUnit: Amount['unit']): Change[] {
  const length: StatedLength = { type: 'length', target: null, minimums: [], maximums: [] };
  const changes = quantities
    .filter((quantity) => !isOtherMeasure(quantity))
    .flatMap((quantity) => readQuantity(addUnit(quantity, defaultUnit), length));
  const isLengthStated = length.target || length.minimums.length > 0 || length.maximums.length > 0;
  return isLengthStated ? [length, ...changes] : changes;
}

/**
 * Reads each amount as a target, a bound, a range or a relative change, from the words around it. Amounts with a
 * unit take precedence over bare numbers, and those over secondary amounts. Among unknown words, a bare number
 * could mean anything and is ignored.
 */
export function readQuantities(terms: Term[]): Change[] {
  const hasUnknownWords = terms.some((term) => term.match === 'unknown');
  const quantities = listQuantities(terms).filter(
    (quantity) => !hasUnknownWords || isExplicitLength(quantity),
  );
  const lengths = quantities.filter((quantity) => !readUnsupportedMeasure(quantity));
  const primary = lengths.filter((quantity) => !isSecondaryAmount(quantity));
  const statedUnit = lengths.find((quantity) => quantity.amount.unit && !isOtherMeasure(quantity))?.amount
    .unit;
  const readings = [
    primary.filter(
      (quantity) => quantity.amount.unit !== null || quantity.following[0]?.isPercent || isBound(quantity),
    ),
    primary.filter(({ amount }) => amount.unit === null),
    lengths.filter(isSecondaryAmount),
  ].map((candidates) => readLength(candidates, statedUnit ?? null));
  const caveats = quantities.flatMap((quantity) => readUnsupportedMeasure(quantity) ?? []);
  return [...(readings.find((changes) => changes.length > 0) ?? []), ...caveats];
}
