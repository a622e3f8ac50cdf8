import { MINUTES_PER_HOUR } from '@/engine/language/amounts';
import { MAX_TARGET_KM, MIN_TARGET_KM } from '@/engine/routing/ranking/lengthGoal';
import type { LengthBounds } from '@/types/route';

export interface Target {
  targetDistanceKm: number;
  targetMinutes: number | null;
}

/** A target taken from a bound lies this far inside it, so that routes on either side of the target qualify. */
const BOUND_MARGIN = 0.07;

export function createDistanceTarget(distanceKm: number): Target {
  return { targetDistanceKm: Number(distanceKm.toFixed(3)), targetMinutes: null };
}

export function createDurationTarget(minutes: number, paceKmh: number): Target {
  return { ...createDistanceTarget((minutes / MINUTES_PER_HOUR) * paceKmh), targetMinutes: minutes };
}

/** Returns `bounds` without those that `target` breaks. A broken range goes whole. */
export function filterBounds(bounds: LengthBounds, target: Target, paceKmh: number): LengthBounds {
  const km = target.targetDistanceKm;
  const minutes = target.targetMinutes ?? (km / paceKmh) * MINUTES_PER_HOUR;
  const { minKm = 0, maxKm = Infinity, minMinutes = 0, maxMinutes = Infinity } = bounds;
  const isSatisfied = (name: string): boolean =>
    name.endsWith('Km') ? km > minKm && km < maxKm : minutes > minMinutes && minutes < maxMinutes;
  return Object.fromEntries(
    Object.entries(bounds).filter(([name, bound]) => bound !== undefined && isSatisfied(name)),
  );
}

/** The middle of a distance range, or else just inside its one bound. */
export function deriveDistanceTarget({ minKm, maxKm }: LengthBounds): Target {
  const limitKm = Math.max(minKm ?? 0, Math.min(maxKm ?? MAX_TARGET_KM, MAX_TARGET_KM));
  if (minKm === undefined)
    return createDistanceTarget(Math.max(limitKm * (1 - BOUND_MARGIN), Math.min(limitKm, MIN_TARGET_KM)));
  return createDistanceTarget(
    maxKm === undefined ? Math.min(minKm * (1 + BOUND_MARGIN), limitKm) : (minKm + limitKm) / 2,
  );
}

/** A time limit needs no margin, because the search itself lowers the distance until the time fits. */
export function deriveTargetMinutes({ minMinutes, maxMinutes }: LengthBounds): number | undefined {
  if (minMinutes === undefined) return maxMinutes;
  return maxMinutes === undefined ? minMinutes * (1 + BOUND_MARGIN) : (minMinutes + maxMinutes) / 2;
}

/** A minimum distance decides the target; otherwise the tighter of distance and time does. */
export function deriveTarget(bounds: LengthBounds, paceKmh: number): Target {
  const byDistance = deriveDistanceTarget(bounds);
  const byDuration = createDurationTarget(deriveTargetMinutes(bounds) ?? Infinity, paceKmh);
  return bounds.minKm === undefined && byDuration.targetDistanceKm < byDistance.targetDistanceKm
    ? byDuration
    : byDistance;
}
