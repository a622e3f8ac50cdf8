import { formatDistance, formatDuration } from '@/engine/format/units';
import { isLengthChange, isPlanningChange } from '@/engine/language/changeKinds';
import { estimateMinutes, getPaceKmh } from '@/engine/routing/estimateMinutes';
import { MAX_TARGET_KM, MIN_TARGET_KM } from '@/engine/routing/ranking/lengthGoal';
import type { RouteRequest } from '@/types/route';

import { createDistanceChip } from '../reply/replayChips';
import { type TurnContext, TurnFailure } from '../turn';
import { getTypedUnits } from './applyLength';

/** Throws TurnFailure if the target is outside the limits, or the bounds contradict each other. */
export function assertValidLength(context: TurnContext, request: RouteRequest): void {
  const { settings, changes, state } = context;
  const { targetDistanceKm: targetKm, bounds } = request;
  if (targetKm === null) return;
  const pending = { question: null, changes: changes.filter((change) => !isLengthChange(change)) };

  if (!(targetKm >= MIN_TARGET_KM && targetKm <= MAX_TARGET_KM)) {
    const isTooShort = targetKm < MIN_TARGET_KM;
    const limitKm = isTooShort ? MIN_TARGET_KM : MAX_TARGET_KM;
    const isAlreadyPlanned =
      state.request?.targetDistanceKm === limitKm && !pending.changes.some(isPlanningChange);
    const inMiles = [settings.units, getTypedUnits(context)].includes('mi')
      ? ` (${formatDistance(MIN_TARGET_KM, 'mi')} to ${formatDistance(MAX_TARGET_KM, 'mi')})`
      : '';
    throw new TurnFailure(
      `That would be too ${isTooShort ? 'short' : 'long'}. I can plan from ${MIN_TARGET_KM} to ${MAX_TARGET_KM} km${inMiles}.`,
      isAlreadyPlanned ? [] : [createDistanceChip(context, limitKm)],
      pending,
    );
  }

  const leastMinutes = estimateMinutes(bounds.minKm ?? 0, null, getPaceKmh(settings, request.activity));
  if (bounds.minKm !== undefined && bounds.maxMinutes !== undefined && leastMinutes > bounds.maxMinutes) {
    throw new TurnFailure(
      `At your pace ${formatDistance(bounds.minKm, settings.units)} takes at least ${formatDuration(leastMinutes)}, so it won't fit in ${formatDuration(bounds.maxMinutes)}.`,
      [createDistanceChip(context, bounds.minKm)],
      pending,
    );
  }
}
