import type { RouteRequest } from '@/types/route';

import { NodeFeature } from '../network/nodeFeatures';
import type { GoalContext } from '../searchContext';
import { getGoalError } from './lengthGoal';

// A penalty is on a logarithmic scale: 0.1 equals walking on ground that costs about 10% more.
const TARGET_ERROR_WEIGHT = 1;
const SQUARED_TARGET_ERROR_WEIGHT = 6;
const COMPACTNESS_WEIGHT = 1.6;
/** A loop this round needs no further reward: a square is 0.79. */
const IDEAL_COMPACTNESS = 0.75;
const CLIMB_WEIGHTS = { less: 0.7, more: -0.9 };
/** Added to a route's gradient, so that differences between nearly level routes count for little. */
const LEVEL_GRADIENT = 0.004;

/** Above this climb per metre, a route is a hike rather than a walk or a run. */
const GENTLE_GRADIENT = 0.035;
const EXCESS_GRADIENT_WEIGHTS = { walk: 14, hike: 0, run: 14 };

const TURNING_POINT_REWARDS = [
  { bit: NodeFeature.View, reward: 0.75 },
  { bit: NodeFeature.Sight, reward: 0.6 },
  { bit: NodeFeature.MinorSight, reward: 0.45 },
];

/** Enclosed area relative to a circle with the same perimeter. */
export function getRoundness(shoelaceSum: number, lengthM: number): number {
  return (2 * Math.PI * Math.abs(shoelaceSum)) / (lengthM * lengthM);
}

/** How many times a route follows its path: an out-and-back path is the outward half. */
export function getPassCount({ request }: Pick<GoalContext, 'request'>): number {
  return request.shape === 'circular' ? 1 : 2;
}

export function getCompactnessPenalty(compactness: number): number {
  const shortfall = IDEAL_COMPACTNESS - compactness;
  return shortfall > 0 ? COMPACTNESS_WEIGHT * shortfall * shortfall : 0;
}

function getClimbPenalty({ climbPreference, activity, destination }: RouteRequest, gradient: number): number {
  if (climbPreference !== 'any') return CLIMB_WEIGHTS[climbPreference] * Math.log(gradient + LEVEL_GRADIENT);
  // A destination fixes the climb, so a penalty on the gradient would only reward a longer way.
  return gradient > GENTLE_GRADIENT && !destination
    ? EXCESS_GRADIENT_WEIGHTS[activity] * (gradient - GENTLE_GRADIENT)
    : 0;
}

/**
 * The part of a path's penalty that follows from the totals in a PathTree; Infinity if it misses the goal.
 * `compactness` runs from 0 to 1: roundness for a loop, straightness for an outward path.
 */
export function getBasePenalty(
  context: GoalContext,
  lengthM: number,
  verticalM: number,
  cost: number,
  compactness: number,
): number {
  const passCount = getPassCount(context);
  const error = getGoalError(context.goal, lengthM * passCount, (verticalM * passCount) / 2);
  // With no target, extra length has no value, so the total cost counts instead of the mean.
  const referenceM = context.request.targetDistanceKm === null ? context.goal.targetM / passCount : lengthM;
  return (
    Math.log(cost / referenceM) +
    (TARGET_ERROR_WEIGHT + SQUARED_TARGET_ERROR_WEIGHT * error) * error +
    getCompactnessPenalty(compactness) +
    getClimbPenalty(context.request, verticalM / 2 / lengthM)
  );
}

/** Subtracted from the penalty of an out-and-back route that turns at a node with these NodeFeature bits. */
export function getTurningPointReward(featureBits: number): number {
  if (featureBits === 0) return 0;
  return TURNING_POINT_REWARDS.find(({ bit }) => featureBits & bit)?.reward ?? 0;
}
