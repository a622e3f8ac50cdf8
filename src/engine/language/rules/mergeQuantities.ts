import type { Amount } from '@/types/changes';

import { isDuration, MINUTES_PER_HOUR } from '../amounts';
import { createFixedTopic, getTopicType, type Meaning, type Term } from '../meaning';

interface Parsed<Value> {
  value: Value;
  /** Index of the first term after the value. */
  nextIndex: number;
}

/** "5m" is miles, "45m" is minutes and "500m" is metres. */
const MAX_MILES_FOR_M = 26;
const MAX_MINUTES_FOR_M = 99;
/** Without "am" or "pm", earlier hours are in the afternoon. */
const EARLIEST_MORNING_HOUR = 9;

function readFraction(terms: Term[], index: number): Parsed<number> | null {
  const fractionIndex = terms[index]?.grammar === 'and' ? index + 1 : index;
  const value = terms[fractionIndex]?.number;
  return value !== undefined && value > 0 && value < 1 ? { value, nextIndex: fractionIndex + 1 } : null;
}

/** "7", "twenty five", "five hundred", "two point five", "six and a half", "a couple of". */
function readNumber(terms: Term[], index: number): Parsed<number> | null {
  let value = terms[index]?.number;
  if (value === undefined) return null;
  let nextIndex = index + 1;
  const next = terms[nextIndex]?.number;
  if (next !== undefined && terms[index].grammar === 'indefinite') return readNumber(terms, nextIndex);

  if (next !== undefined && !/^\d/.test(terms[nextIndex].text) && !terms[nextIndex].grammar) {
    if (next >= 100) [value, nextIndex] = [value * next, nextIndex + 1];
    else if (value >= 20 && next >= 1 && next < 10) [value, nextIndex] = [value + next, nextIndex + 1];
  }
  const decimals = terms[nextIndex]?.text === 'point' ? terms[nextIndex + 1]?.number : undefined;
  if (decimals !== undefined) return { value: parseFloat(`${value}.${decimals}`), nextIndex: nextIndex + 2 };
  const fraction = readFraction(terms, nextIndex);
  return { value: value + (fraction?.value ?? 0), nextIndex: fraction?.nextIndex ?? nextIndex };
}

function createAmount(value: number, { name, factor }: NonNullable<Meaning['unit']>): Amount {
  if (name !== 'm') return { value: value * factor, unit: name };
  if (value <= MAX_MILES_FOR_M) return { value, unit: 'mi' };
  return value <= MAX_MINUTES_FOR_M ? { value, unit: 'minutes' } : { value: value / 1000, unit: 'km' };
}

/** The minutes of "1h30", "1 hour and 20 minutes" or "1:30", as a fraction of an hour. */
function readTrailingMinutes(terms: Term[], index: number): Parsed<number> | null {
  const minutes = readNumber(terms, terms[index]?.grammar === 'and' ? index + 1 : index);
  if (!minutes || minutes.value >= MINUTES_PER_HOUR || terms[minutes.nextIndex - 1].needsUnit) return null;
  const unitName = terms[minutes.nextIndex]?.unit?.name;
  if (unitName === 'km' || unitName === 'mi') return null;
  return { value: minutes.value / MINUTES_PER_HOUR, nextIndex: minutes.nextIndex + (unitName ? 1 : 0) };
}

/** An infix with a meaning of its own: "2 more miles", "3 flat miles". */
function isMeaningfulInfix(term: Term): boolean {
  return !term.unit && Boolean(term.trailingSign || term.trailingBound || getTopicType(term) === 'climb');
}

/** Words between a number and its unit: "5 or so miles", "2 more miles", "10+ km", "3/4 of an hour". */
function isInfix(term: Term | undefined, number: number): boolean {
  if (!term || term.unit) return false;
  const followsFraction = number < 1 && (term.text === 'of' || term.grammar === 'indefinite');
  return term.isHedge || isMeaningfulInfix(term) || followsFraction;
}

function readAmount(terms: Term[], index: number): Parsed<Amount> | null {
  const number = terms[index]?.isSingular ? { value: 1, nextIndex: index } : readNumber(terms, index);
  if (!number) return null;
  const clockMinutes =
    terms[number.nextIndex]?.text === ':' ? readTrailingMinutes(terms, number.nextIndex + 1) : null;
  if (clockMinutes)
    return {
      value: { value: number.value + clockMinutes.value, unit: 'hours' },
      nextIndex: clockMinutes.nextIndex,
    };

  let unitIndex = number.nextIndex;
  while (!terms[index].grammar && isInfix(terms[unitIndex], number.value)) unitIndex += 1;
  const unit = terms[unitIndex]?.unit;
  // "A few steps" and "a foot" are not lengths.
  if (!unit || (unit.factor < 1 && terms[unitIndex - 1].needsUnit))
    return { value: { value: number.value, unit: null }, nextIndex: number.nextIndex };
  const remainder =
    readFraction(terms, unitIndex + 1) ??
    (unit.name === 'hours' ? readTrailingMinutes(terms, unitIndex + 1) : null);
  return {
    value: createAmount(number.value + (remainder?.value ?? 0), unit),
    nextIndex: remainder?.nextIndex ?? unitIndex + 1,
  };
}

/** One amount, or a range: "4-6 miles", "an hour or two", "between 45 minutes and an hour". */
function readAmounts(terms: Term[], index: number): Parsed<Amount[]> | null {
  const first = readAmount(terms, index);
  if (!first) return null;
  const second = terms[first.nextIndex]?.isRangeLink ? readAmount(terms, first.nextIndex + 1) : null;
  if (second && !terms[second.nextIndex - 1].grammar) {
    const low = { ...first.value, unit: first.value.unit ?? second.value.unit };
    const high = { ...second.value, unit: second.value.unit ?? first.value.unit };
    if (isDuration(low) === isDuration(high)) return { value: [low, high], nextIndex: second.nextIndex };
  }
  const isLength = first.value.unit !== null || !terms[index].needsUnit;
  return isLength ? { value: [first.value], nextIndex: first.nextIndex } : null;
}

/** Returns the meaning of a time of day ("back by 4", "at 10am"), or null if `amount` is not one. */
function readClockTime(
  amount: Amount,
  previous: Term | undefined,
  parts: Term[],
  next: Term | undefined,
): Meaning | null {
  const hasColon = parts.some((part) => part.text === ':');
  if ((amount.unit !== null && !hasColon) || amount.value > 24 || next?.measure === 'pace') return null;
  const suffix = next?.clock === 'deadline' ? undefined : next?.clock;
  const isDeadline =
    previous?.clock === 'deadline' || (suffix && (previous?.text === 'by' || previous?.text === 'before'));
  const isTooLongForDuration = hasColon && amount.value >= EARLIEST_MORNING_HOUR;
  if (!isDeadline) return suffix || isTooLongForDuration || /\bat$/.test(previous?.text ?? '') ? {} : null;

  const hour = Math.floor(amount.value);
  // "4.30" is half past four.
  const minute = Math.round((amount.value - hour) * (hasColon ? MINUTES_PER_HOUR : 100));
  const isAfternoon = hour < 12 && (suffix === 'pm' || (suffix !== 'am' && hour < EARLIEST_MORNING_HOUR));
  return {
    topic: createFixedTopic({
      type: 'deadline',
      minuteOfDay: (hour + (isAfternoon ? 12 : 0)) * MINUTES_PER_HOUR + minute,
    }),
  };
}

/** Replaces each run of number and unit terms with one term that has `amounts`. */
export function mergeQuantities(terms: Term[]): Term[] {
  const merged: Term[] = [];
  for (let index = 0; index < terms.length;) {
    const mayBeginAmount = terms[index].number !== undefined || terms[index].isSingular;
    const amounts = mayBeginAmount ? readAmounts(terms, index) : null;
    if (!amounts) {
      merged.push(terms[index++]);
      continue;
    }
    const parts = terms.slice(index, amounts.nextIndex);
    const meaning = readClockTime(amounts.value[0], terms[index - 1], parts, terms[amounts.nextIndex]) ?? {
      amounts: amounts.value,
    };
    const text = parts.map((part) => part.text).join(' ');
    merged.push({
      ...meaning,
      text,
      startIndex: parts[0].startIndex,
      endIndex: parts[parts.length - 1].endIndex,
      match: 'exact',
    });
    // An infix moves behind the amount, so that "2 more miles" reads as "2 miles more".
    merged.push(...parts.filter(isMeaningfulInfix));
    index = amounts.nextIndex;
  }
  return merged;
}
