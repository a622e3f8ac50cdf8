import { getTopicType, isSubject, type Term } from '../meaning';

/** Removes each "on the way" or "at the end" but the one nearest the pub or café, since the others time other things. */
function removeUnrelatedTimings(terms: Term[]): Term[] {
  const timings = terms.filter((term) => getTopicType(term) === 'poi_timing');
  const stopIndex = terms.findLastIndex((term) => getTopicType(term) === 'poi');
  const hasOtherSubject = terms.some(isSubject);
  const getDistance = (term: Term): number => Math.abs(terms.indexOf(term) - stopIndex);
  const [nearest] =
    stopIndex < 0 && hasOtherSubject
      ? []
      : [...timings].reverse().sort((first, second) => getDistance(first) - getDistance(second));
  return terms.filter((term) => term === nearest || !timings.includes(term));
}

/** "And back" sets the shape only when there is somewhere to come back from, and no other shape is stated. */
function removeIncidentalReturn(terms: Term[]): Term[] {
  const hasOtherShape = terms.some((term) => !term.isReturnLeg && getTopicType(term) === 'shape');
  const hasTurningPoint =
    terms.some((term) => term.cue?.role === 'destination' || term.cue?.role === 'summit') ||
    terms.filter((term) => term.place).length > 1;
  const isLastTerm = terms[terms.length - 1].isReturnLeg;
  return hasOtherShape || !(hasTurningPoint || isLastTerm)
    ? terms.filter((term) => !term.isReturnLeg)
    : terms;
}

/** Removes the terms whose usual meaning does not apply in this message. */
export function removeIncidentalTerms(terms: Term[]): Term[] {
  return removeUnrelatedTimings(removeIncidentalReturn(terms));
}
