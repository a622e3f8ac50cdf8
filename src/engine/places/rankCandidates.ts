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
/** A smaller lead than this is a toss-up. */
export const MIN_WINNING_MARGIN = 5;
/** A namesake this far behind, in both fame and score, is not worth offering. */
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
function isOutweighed(winner: Candidate, candidates: Candidate[]): boolean {
  const rivalWeight = candidates
    .filter(({ place }) => !isVenue(place.kind) && !isSameLocation(winner.place, place))
    .reduce((sum, rival) => sum + 10 ** ((rival.score - winner.score) / 10), 0);
  return rivalWeight > 1;
}

/** Takes the clearly nearest or best-known candidate, or reports a toss-up. */
export function rankCandidates(
  candidates: Candidate[],
  near: LatLon | null,
  isSpellingCorrected: boolean,
): PlaceSearchResult {
  const sortedCandidates = candidates
    .map((candidate) => (near ? applyDistancePenalty(candidate, near) : candidate))
    .sort((first, second) => second.score - first.score);
  const best = selectDistinctCandidates(sortedCandidates);
  if (best.length === 0) return NOT_FOUND;
  const [winner, ...others] = best;
  const isCloseContest = others.length > 0 && winner.score - others[0].score < MIN_WINNING_MARGIN;
  if (isCloseContest || isOutweighed(winner, sortedCandidates)) {
    return { status: 'ambiguous', candidates: best.map(({ place }) => place) };
  }
  const alternatives = others
    .filter(
      (other) =>
        Math.min(winner.score - other.score, winner.prominence - other.prominence) <= MAX_ALTERNATIVE_MARGIN,
    )
    .map(({ place }) => place);
  return { status: 'found', place: winner.place, alternatives, isSpellingCorrected };
}
