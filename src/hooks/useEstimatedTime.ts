import { formatEstimatedTime } from '@/engine/format/routeText';
import { estimateMinutes, getPaceKmh } from '@/engine/routing/estimateMinutes';
import type { Route } from '@/types/route';

import { useSettings } from './useAppContext';

/** A saved route's time at the current pace, which may differ from the pace that it was planned with. */
export function useEstimatedTime({
  distanceKm,
  climbM,
  activity,
}: Pick<Route, 'distanceKm' | 'climbM' | 'activity'>): string {
  const paceKmh = getPaceKmh(useSettings(), activity);
  return formatEstimatedTime({ climbM, estMinutes: estimateMinutes(distanceKm, climbM, paceKmh) });
}
