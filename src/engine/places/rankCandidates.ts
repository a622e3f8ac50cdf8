import { getDistanceM } from '@/engine/geo/measure';
import type { LatLon } from '@/types/geo';
import type { Place, PlaceSearchResult } from '@/types/places';

import type { PlaceRecord } from './openGazetteer';
import { isSettlement, isVenue } from './placeKinds';
import { NOT_FOUND } from './searchResults';

/** A place ten times as far away needs a hundred times the population to rank equally. */
const PENALTY_PER_DISTANCE_DECADE = 20;
const WALKER_DISTANCE_OFFSET_KM = 3;
/** A pub is usually named from its doorstep, so short distances count for more. */
const VENUE_DISTANCE_OFFSET_KM = 0.5;
/** Beyond a day trip, one distance is as likely as another. */
const MAX_PENALISED_DISTANCE_KM = 100;
/** Scores that differ by less than this are tied. */
export const MIN_SCORE_MARGIN = 5;
const MIN_TIE_BREAK_DISTANCE_RATIO = 5;
/** A namesake this far below the best, in both prominence and score, is not offered. */
const MAX_ALTERNATIVE_MARGIN = 28;
const SAME_LOCATION_DISTANCE_M = 2500;
const MAX_RESULT_COUNT = 4;

export interface Candidate extends PlaceRecord {
  /** Prominence, adjusted by the evidence in the text. */
  score: number;
}

/** `offsetKm` is the distance below which being nearer stops making much difference. */
export function getDistancePenalty(distanceM: number, offsetKm: number): number {
  const distanceKm = Math.min(distanceM / 1000, MAX_PENALISED_DISTANCE_KM);
  return PENALTY_PER_DISTANCE_DECADE * Math.log10(distanceKm + offsetKm);
}

/** A village and the lake or station named after it are one answer, not a choice. */
function isSameLocation(first: Place, second: Place): boolean {
  if (first.label === second.label) return true;
  if (first.kind === 'pub' && second.kind === 'pub') return false;
  const isSameKind = first.kind === second.kind || (isSettlement(first.kind) && isSettlement(second.kind));
  const toleranceM = SAME_LOCATION_DISTANCE_M + (isSameKind ? 0 : first.radiusM + second.radiusM);
  return getDistanceM(first, second) <= toleranceM;
}

function applyDistancePenalty(candidate: Candidate, near: LatLon): Candidate {
  const offsetKm = isVenue(candidate.place.kind) ? VENUE_DISTANCE_OFFSET_KM : WALKER_DISTANCE_OFFSET_KM;
  return {
    ...candidate,
    score: candidate.score - getDistancePenalty(getDistanceM(near, candidate.place), offsetKm),
  };
}

function selectDistinctCandidates(sortedCandidates: Candidate[]): Candidate[] {
  const distinct: Candidate[] = [];
  for (const candidate of sortedCandidates) {
    if (!distinct.some((other) => isSameLocation(other.place, candidate.place))) distinct.push(candidate);
    if (distinct.length === MAX_RESULT_COUNT) break;
  }
  return distinct;
}

/** The best known of eighty Newtons is still less likely than all the others together. */
function isOutweighed(best: Candidate, candidates: Candidate[]): boolean {
  const otherWeight = candidates
    .filter(({ place }) => !isVenue(place.kind) && !isSameLocation(best.place, place))
    .reduce((sum, other) => sum + 10 ** ((other.score - best.score) / 10), 0);
  return otherWeight > 1;
}

/** Returns the candidate that is many times closer to `near` than every other, if there is one. */
function findClearlyNearest(candidates: Candidate[], near: LatLon): Candidate | undefined {
  return candidates.find((candidate) => {
    const minOtherDistanceM = Math.max(
      MAX_PENALISED_DISTANCE_KM * 1000,
      getDistanceM(near, candidate.place) * MIN_TIE_BREAK_DISTANCE_RATIO,
    );
    return candidates.every(
      (other) => other === candidate || getDistanceM(near, other.place) >= minOtherDistanceM,
    );
  });
}

/** Returns undefined when the name is ambiguous. Both lists are sorted by descending score. */
function selectBestCandidate(
  distinctCandidates: Candidate[],
  allCandidates: Candidate[],
  near: LatLon | null,
): Candidate | undefined {
  const [first] = distinctCandidates;
  const tiedCandidates = distinctCandidates.filter(({ score }) => first.score - score < MIN_SCORE_MARGIN);
  if (tiedCandidates.length > 1) return near ? findClearlyNearest(tiedCandidates, near) : undefined;
  return isOutweighed(first, allCandidates) ? undefined : first;
}

/** Selects the clearly nearest or best-known candidate, or reports the name as ambiguous. */
export function rankCandidates(
  candidates: Candidate[],
  near: LatLon | null,
  isSpellingCorrected: boolean,
): PlaceSearchResult {
  const sortedCandidates = candidates
    .map((candidate) => (near ? applyDistancePenalty(candidate, near) : candidate))
    .sort((first, second) => second.score - first.score);
  const distinctCandidates = selectDistinctCandidates(sortedCandidates);
  if (distinctCandidates.length === 0) return NOT_FOUND;
  const best = selectBestCandidate(distinctCandidates, sortedCandidates, near);
  if (!best) return { status: 'ambiguous', candidates: distinctCandidates.map(({ place }) => place) };
  const alternatives = distinctCandidates
    .filter(
      (other) =>
        other !== best &&
        Math.min(best.score - other.score, best.prominence - other.prominence) <= MAX_ALTERNATIVE_MARGIN,
    )
    .map(({ place }) => place);
  return { status: 'found', place: best.place, alternatives, isSpellingCorrected };
}
