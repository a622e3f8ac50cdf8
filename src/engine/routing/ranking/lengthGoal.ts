import type { LengthBounds, RouteRequest } from '@/types/route';

import { estimateExactMinutes } from '../estimateMinutes';

export const LENGTH_TOLERANCE = 0.15;
export const MAX_REPEATED_SHARE = 0.1;
export const MIN_TARGET_KM = 1;
export const MAX_TARGET_KM = 40;

const MIN_ROUTE_LENGTH_M = 600;
/** Keeps a result inside a limit when it is measured again from its rounded geometry. */
const ROUNDING_MARGIN = 0.002;
/** On the steepest ground, a time limit lowers the distance to this share of the target. */
const MIN_TIME_LIMITED_RATIO = 0.25;

export interface Tolerance {
  /** Limits on the size of a route relative to the target. */
  minRatio: number;
  maxRatio: number;
  maxRepeatedShare: number;
}

export const STRICT_TOLERANCE: Tolerance = {
  minRatio: 1 - LENGTH_TOLERANCE + ROUNDING_MARGIN,
  maxRatio: 1 + LENGTH_TOLERANCE - ROUNDING_MARGIN,
  maxRepeatedShare: MAX_REPEATED_SHARE - ROUNDING_MARGIN,
};
export const CLOSEST_TOLERANCE: Tolerance = { minRatio: 0, maxRatio: 2.5, maxRepeatedShare: 0.4 };

export interface LengthGoal extends Tolerance {
  targetM: number;
  targetMinutes: number | null;
  paceKmh: number;
  bounds: Required<LengthBounds>;
  /** No route outside this range meets the goal, whatever its climb. */
  minLengthM: number;
  maxLengthM: number;
}

export function createLengthGoal(
  { request, paceKmh }: { request: RouteRequest; paceKmh: number },
  targetKm: number,
  tolerance: Tolerance,
): LengthGoal {
  const { minKm = 0, maxKm = Infinity, minMinutes = 0, maxMinutes = Infinity } = request.bounds;
  const levelGroundLimitKm = (maxMinutes / 60) * paceKmh;
  const targetM = Math.min(Math.max(targetKm, minKm), maxKm, levelGroundLimitKm) * 1000;
  const minRatio = maxMinutes === Infinity ? tolerance.minRatio : MIN_TIME_LIMITED_RATIO;
  return {
    ...tolerance,
    targetM,
    targetMinutes: request.targetMinutes,
    paceKmh,
    bounds: { minKm, maxKm, minMinutes, maxMinutes },
    minLengthM: Math.max(targetM * minRatio, minKm * 1000, MIN_ROUTE_LENGTH_M),
    maxLengthM: Math.min(
      targetM * tolerance.maxRatio,
      maxKm * 1000,
      MAX_TARGET_KM * 1000 * STRICT_TOLERANCE.maxRatio,
    ),
  };
}

export function isWithinBounds({ bounds }: LengthGoal, distanceKm: number, minutes: number): boolean {
  return (
    distanceKm >= bounds.minKm &&
    distanceKm <= bounds.maxKm &&
    minutes >= bounds.minMinutes &&
    minutes <= bounds.maxMinutes
  );
}

/** 1 is on target. A hilly route that fills a time limit is on target at less than the target distance. */
export function getSizeRatio(goal: LengthGoal, lengthM: number, minutes: number): number {
  return Math.max(lengthM / goal.targetM, minutes / goal.bounds.maxMinutes);
}

/** Relative distance from the target: in time when a duration was requested, otherwise in size. */
export function getTargetError(goal: LengthGoal, lengthM: number, minutes: number): number {
  const ratio =
    goal.targetMinutes === null ? getSizeRatio(goal, lengthM, minutes) : minutes / goal.targetMinutes;
  return Math.abs(ratio - 1);
}

/** The target error of a route, or Infinity when it is outside the goal's tolerance or bounds. */
export function getGoalError(goal: LengthGoal, lengthM: number, climbM: number): number {
  const minutes = estimateExactMinutes(lengthM / 1000, climbM, goal.paceKmh);
  const isAcceptable =
    lengthM >= goal.minLengthM &&
    lengthM <= goal.maxLengthM &&
    getSizeRatio(goal, lengthM, minutes) >= goal.minRatio &&
    isWithinBounds(goal, lengthM / 1000, minutes);
  return isAcceptable ? getTargetError(goal, lengthM, minutes) : Infinity;
}
