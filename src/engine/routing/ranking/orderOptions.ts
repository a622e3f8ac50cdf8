import type { ClimbPreference } from '@/types/route';

import type { DraftOption } from '../option/buildOption';
import type { GoalContext } from '../searchContext';
import { getTargetError } from './lengthGoal';

const CLIMB_SIGNS: Record<ClimbPreference, number> = { less: 1, any: 0, more: -1 };

/** Negative when `a` suits the climb preference better, by climb per kilometre. */
export function compareClimb({ request }: GoalContext, a: DraftOption, b: DraftOption): number {
  return (
    CLIMB_SIGNS[request.climbPreference] * ((a.climbM ?? 0) / a.distanceKm - (b.climbM ?? 0) / b.distanceKm)
  );
}

/** Display order: by climb per kilometre if there is a climb preference, then by closeness to the target. */
export function compareOptions(context: GoalContext, a: DraftOption, b: DraftOption): number {
  const getError = (option: DraftOption): number =>
    getTargetError(context.goal, option.distanceKm * 1000, option.estMinutes);
  return compareClimb(context, a, b) || getError(a) - getError(b);
}
