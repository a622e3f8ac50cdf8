import type { Activity } from '@/types/route';
import type { Settings } from '@/types/settings';

/** Naismith's rule: one extra minute for every 10 m of ascent. */
const CLIMB_M_PER_MINUTE = 10;

export function getPaceKmh(settings: Pick<Settings, 'paceWalk' | 'paceRun'>, activity: Activity): number {
  return activity === 'run' ? settings.paceRun : settings.paceWalk;
}

/** Whole minutes. A null `climbM` (no terrain data) gives the time for the distance alone. */
export function estimateMinutes(distanceKm: number, climbM: number | null, paceKmh: number): number {
  return Math.round((distanceKm / paceKmh) * 60 + (climbM ?? 0) / CLIMB_M_PER_MINUTE);
}
