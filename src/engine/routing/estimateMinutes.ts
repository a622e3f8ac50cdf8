import type { Activity } from '@/types/route';
import type { Settings } from '@/types/settings';

/** Naismith's rule: one extra minute for every 10 m of ascent. */
const CLIMB_M_PER_MINUTE = 10;

export function getPaceKmh(settings: Pick<Settings, 'paceWalk' | 'paceRun'>, activity: Activity): number {
  return activity === 'run' ? settings.paceRun : settings.paceWalk;
}

export function estimateExactMinutes(distanceKm: number, climbM: number, paceKmh: number): number {
  return (distanceKm / paceKmh) * 60 + climbM / CLIMB_M_PER_MINUTE;
}

/** Whole minutes. A null `climbM` (no terrain data) gives the time for the distance alone. */
export function estimateMinutes(distanceKm: number, climbM: number | null, paceKmh: number): number {
  return Math.round(estimateExactMinutes(distanceKm, climbM ?? 0, paceKmh));
}
