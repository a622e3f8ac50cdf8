import type { Amount } from '@/types/changes';

import { isArticle, type Meaning, type Term } from '../meaning';

/** How many terms before an amount can modify it: "cut it down by about 2 km". */
const MAX_LOOKBEHIND_TERM_COUNT = 6;
/** How many terms after "8 km is" can make it a complaint: "a bit too far". */
const MAX_COMPLAINT_TERM_COUNT = 3;

/** A shorter distance beside a word for climbing is a height. */
const MAX_CLIMB_KM = 1.5;

/** The terms of the amount's clause that precede it, nearest first. */
export function listPrecedingTerms(terms: Term[], index: number): Term[] {
  const preceding = terms.slice(Math.max(0, index - MAX_LOOKBEHIND_TERM_COUNT), index).reverse();
  const endIndex = preceding.findIndex((term) => {
    const isLeadingSign = term.sign && term.startIndex === 0;
    return term.amounts || term.place || (term.grammar && !isArticle(term) && !isLeadingSign);
  });
  return endIndex < 0 ? preceding : preceding.slice(0, endIndex);
}

/** The nearest preceding term, ignoring the function words of "a maximum of about 5 km". */
function findModifier(preceding: Term[]): Term | undefined {
  return preceding.find((term) => !term.isHedge && !term.grammar && term.text !== 'of' && term.text !== 'is');
}

export function readBound(
  preceding: Term[],
  next: Term | undefined,
  afterNext: Term | undefined,
): Meaning['bound'] {
  // In "10 km, max 3 hours" and "5 km plus a pub", the next word belongs to what follows it.
  const introducesTopic =
    (next?.sign || next?.stance) && (afterNext?.grammar === 'indefinite' || afterNext?.isFeature);
  const isNextTrailing = !afterNext?.amounts && !introducesTopic;
  if (next?.trailingBound && isNextTrailing) return next.trailingBound;
  const modifier = findModifier(preceding);
  const boundTerm = modifier?.bound
    ? modifier
    : preceding.find((term) => term.text === 'limit' || term.text === 'cap');
  if (!boundTerm || boundTerm.bound === 'available') return boundTerm?.bound;
  const governor = preceding
    .slice(preceding.indexOf(boundTerm) + 1)
    .find(
      (term) =>
        term.stance || term.isFeature || term.isAvoidable || term.topic?.rejected[0]?.type === 'scale',
    );
  if (governor?.stance !== 'rejected') return boundTerm.bound;
  return boundTerm.bound === 'min' ? 'max' : 'min';
}

export function readSign(
  preceding: Term[],
  next: Term | undefined,
  afterNext: Term | undefined,
): Meaning['sign'] {
  // "Less" in "8 km less climbing" belongs to the climbing.
  if (next?.trailingSign && (next.topic || !(afterNext?.isFeature || afterNext?.isAvoidable)))
    return next.trailingSign;
  const excess = next?.text === 'too' ? afterNext?.topic?.rejected[0] : undefined;
  if (excess?.type === 'scale') return excess.factor > 1 ? 1 : -1;

  // A sign before a feature belongs to it: "add" in "add a pub 8 km".
  const featureIndex = preceding.findIndex((term) => term.isFeature);
  const signIndex = preceding.findLastIndex(
    (term, index) => term.sign && (featureIndex < 0 || index < featureIndex),
  );
  if (signIndex < 0) return undefined;
  const between = preceding.slice(0, signIndex);
  // "Shorten it to 5 km" and "something shorter like 5 km" state the new length.
  const isAbsolute =
    between.some((term) => /\bto\b|^make/.test(term.text)) ||
    (preceding[signIndex].trailingSign &&
      preceding[signIndex].topic &&
      !between.some((term) => term.text === 'by'));
  return isAbsolute ? undefined : preceding[signIndex].sign;
}

export function isClimbAmount(amount: Amount, neighbours: (Term | undefined)[]): boolean {
  return (
    amount.unit === 'km' &&
    amount.value <= MAX_CLIMB_KM &&
    neighbours.some((term) => term?.measure === 'climb')
  );
}

/** True for "not 10k" and "8 km is too far", but not for the correction "no 10k". */
export function isRejectedAmount(preceding: Term[], [next, ...rest]: Term[]): boolean {
  if (findModifier(preceding)?.stance === 'rejected') return preceding[0].text !== 'no';
  return (
    next?.text === 'is' &&
    rest.slice(0, MAX_COMPLAINT_TERM_COUNT).some((term) => term.stance === 'rejected' || term.degree)
  );
}
