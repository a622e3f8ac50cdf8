import type { ProgressHypothesis } from '@/types/navigation';

import type { RouteIndex } from './routeIndex';
import { wrapDistance } from './routeSections';
import type { Step } from './steps';

// Costs are in metres of backtracking: a switch to the return leg wins after 70 to 90 m of walking back.
const SKIP_COST = 70;
/** Scaled by the fraction of the route skipped, so that the shorter of two skips wins. */
const FULL_LAP_COST = 20;
const MAX_LENGTH_MISMATCH_COST = 40;
const REVERSE_DIRECTION_COST = 30;
const MAX_BACKTRACK_COST = 90;
const UNRELIABLE_BACKTRACK_WEIGHT = 0.25;
/** Below SKIP_COST, so that the round trip is counted if the user then continues along the later leg. */
const ROUND_TRIP_COST = 45;

/** A gap in fixes that ends this close to where it began was either a rest or a round trip. */
const REST_RADIUS_M = 100;
const MIN_ROUND_TRIP_M = 250;

const BEAM_WIDTH = 8;
/** Progress may pass the finish by this much before it counts as a new lap. */
export const MAX_OVERRUN_M = 250;
export const FINISH_SECTION_M = 250;

interface Candidate {
  signedProgressM: number;
  offsetCost: number;
}

/** Each match can be reached in either direction, and one near the origin also by passing the finish. */
function listCandidates(route: RouteIndex, originM: number, step: Step): Candidate[] {
  return step.matches
    .flatMap((match) =>
      [0, -1, 1, -2].map((lapCount) => ({
        signedProgressM: wrapDistance(route, match.alongM - originM) + lapCount * route.lengthM,
        offsetCost: Math.max(0, match.offsetM - step.accuracyM),
      })),
    )
    .filter((candidate) => Math.abs(candidate.signedProgressM) <= route.lengthM + MAX_OVERRUN_M);
}

function getLengthCost(route: RouteIndex, distanceM: number, { expectedM, maxM }: Step): number {
  if (distanceM > maxM) return SKIP_COST + (FULL_LAP_COST * distanceM) / route.lengthM;
  return (MAX_LENGTH_MISMATCH_COST * Math.abs(distanceM - expectedM)) / (maxM - expectedM);
}

/** A rest is likelier than a round trip, except near the finish, where users unlock the phone to end the walk. */
function getRoundTripCost(route: RouteIndex, fromM: number, toM: number, step: Step): number {
  const isRoundTrip =
    step.hasGap && step.straightLineM < REST_RADIUS_M && Math.abs(toM - fromM) > MIN_ROUND_TRIP_M;
  return isRoundTrip && route.lengthM - Math.abs(toM) > FINISH_SECTION_M ? ROUND_TRIP_COST : 0;
}

function getTransitionCost(route: RouteIndex, fromM: number, toM: number, step: Step): number {
  const coversWholeLap = Math.abs(toM) >= route.lengthM && Math.abs(fromM) < MAX_OVERRUN_M;
  const fitsInGap =
    step.hasGap && Math.abs(toM - fromM) <= Math.min(step.maxM, route.lengthM + REST_RADIUS_M);
  if (coversWholeLap && !fitsInGap) return Infinity;

  const backtrackM = fromM * toM < 0 ? Math.abs(fromM) : Math.max(0, Math.abs(fromM) - Math.abs(toM));
  return (
    getLengthCost(route, Math.abs(toM - fromM), step) +
    getRoundTripCost(route, fromM, toM, step) +
    Math.min(backtrackM * (step.isDirectionReliable ? 1 : UNRELIABLE_BACKTRACK_WEIGHT), MAX_BACKTRACK_COST) +
    (fromM >= 0 && toM < 0 ? REVERSE_DIRECTION_COST : 0)
  );
}

/** A skipped section is not counted: the step is then measured to the nearest candidate along the route. */
function getStepLengthM(fromM: number, toM: number, candidates: Candidate[], step: Step): number {
  const distanceM = Math.abs(toM - fromM);
  const isSideways = distanceM < step.straightLineM / 2;
  if (!step.followsRoute || (isSideways && step.isDirectionReliable)) return step.straightLineM;
  if (distanceM <= step.maxM) return distanceM;
  const shortestM = Math.min(...candidates.map((candidate) => Math.abs(candidate.signedProgressM - fromM)));
  return shortestM <= step.maxM ? Math.max(shortestM, step.straightLineM) : step.straightLineM;
}

/** True when a gap in fixes that was counted as a lap could also have been a rest at the start. */
export function mayBeAtStart(hypotheses: ProgressHypothesis[]): boolean {
  return hypotheses.some(
    ({ signedProgressM, cost }) => Math.abs(signedProgressM) < MAX_OVERRUN_M && cost < SKIP_COST,
  );
}

/** One Viterbi iteration with beam pruning. `step.matches` must not be empty. Returns the best first. */
export function advanceHypotheses(
  route: RouteIndex,
  originM: number,
  hypotheses: ProgressHypothesis[],
  step: Step,
): ProgressHypothesis[] {
  const candidates = listCandidates(route, originM, step);
  const successors = candidates.map(({ signedProgressM, offsetCost }) => {
    const costs = hypotheses.map(
      (hypothesis) =>
        hypothesis.cost + getTransitionCost(route, hypothesis.signedProgressM, signedProgressM, step),
    );
    const minCost = Math.min(...costs);
    const parent = hypotheses[costs.indexOf(minCost)];
    const stepLengthM = getStepLengthM(parent.signedProgressM, signedProgressM, candidates, step);
    return { signedProgressM, travelledM: parent.travelledM + stepLengthM, cost: minCost + offsetCost };
  });
  const beam = successors
    .filter((hypothesis) => Number.isFinite(hypothesis.cost))
    .sort((first, second) => first.cost - second.cost)
    .slice(0, BEAM_WIDTH);
  return beam.map((hypothesis) => ({ ...hypothesis, cost: hypothesis.cost - beam[0].cost }));
}
