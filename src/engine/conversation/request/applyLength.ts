import { formatDistance } from '@/engine/format/units';
import { getBaseValue, isDuration } from '@/engine/language/amounts';
import { type ChangeOf, findLastChange, isLengthChange } from '@/engine/language/changeKinds';
import { getPaceKmh } from '@/engine/routing/estimateMinutes';
import { MAX_TARGET_KM, MIN_TARGET_KM } from '@/engine/routing/ranking/lengthGoal';
import type { Amount, LengthChange, LengthUnit } from '@/types/changes';
import type { LengthBounds, RouteRequest } from '@/types/route';
import type { Units } from '@/types/settings';

import { getSelectedOption } from '../conversationState';
import type { TurnContext } from '../turn';
import {
  createDistanceTarget,
  createDurationTarget,
  deriveTarget,
  filterBounds,
  type Target,
} from './lengthTargets';

export const DEFAULT_DISTANCE_KM = 5;

/** True when this turn gave `request` the default length, because nothing else decided one. */
export function isLengthAssumed({ changes, state }: TurnContext, request: RouteRequest): boolean {
  return (
    request.targetDistanceKm === DEFAULT_DISTANCE_KM &&
    !state.request?.targetDistanceKm &&
    !changes.some(isLengthChange)
  );
}

/** The unit of the most recently stated length, which a bare number takes. */
export function getLastLengthUnit({ changes, state }: TurnContext): LengthUnit | null {
  const length = findLastChange(changes, 'length');
  return (length?.target ?? length?.maximums[0] ?? length?.minimums[0])?.unit ?? state.lastLengthUnit;
}

/** The distance units that the user last wrote, or else those of the settings. */
export function getTypedUnits(context: TurnContext): Units {
  const unit = getLastLengthUnit(context);
  return unit === 'km' || unit === 'mi' ? unit : context.settings.units;
}

function convertToBounds(minimums: Amount[], maximums: Amount[]): LengthBounds {
  const bounds: LengthBounds = {};
  for (const amount of minimums) bounds[isDuration(amount) ? 'minMinutes' : 'minKm'] = getBaseValue(amount);
  for (const amount of maximums) bounds[isDuration(amount) ? 'maxMinutes' : 'maxKm'] = getBaseValue(amount);
  return bounds;
}

/** Replies give the limits as 0.6 and 24.9 mi, which lie just outside them and must still be accepted. */
function getStatedDistanceKm(amount: Amount): number {
  const distanceKm = getBaseValue(amount);
  const clampedKm = Math.min(Math.max(distanceKm, MIN_TARGET_KM), MAX_TARGET_KM);
  const isSameInMiles = formatDistance(clampedKm, 'mi') === formatDistance(distanceKm, 'mi');
  return amount.unit === 'mi' && isSameInMiles ? clampedKm : distanceKm;
}

function applyStatedLength(
  request: RouteRequest,
  change: ChangeOf<'length'>,
  paceKmh: number,
): Partial<RouteRequest> {
  const stated = convertToBounds(change.minimums, change.maximums);
  const { targetDistanceKm, targetMinutes } = request;
  let target = deriveTarget(stated, paceKmh);
  if (change.target) {
    target = isDuration(change.target)
      ? createDurationTarget(getBaseValue(change.target), paceKmh)
      : createDistanceTarget(getStatedDistanceKm(change.target));
  } else if (targetDistanceKm !== null && (change.minimums.length === 0 || change.maximums.length === 0)) {
    // A new bound that the current target already meets leaves the target alone, unless it replaces an older one.
    const current = { targetDistanceKm, targetMinutes };
    const metBounds = filterBounds(stated, current, paceKmh);
    if (Object.keys(stated).every((name) => name in metBounds && !(name in request.bounds))) target = current;
  }
  return { ...target, bounds: { ...filterBounds(request.bounds, target, paceKmh), ...stated } };
}

/** Returns the fields of `request` that `change` alters. A new target removes the older bounds that it breaks. */
export function applyLength(
  context: TurnContext,
  request: RouteRequest,
  change: LengthChange,
): Partial<RouteRequest> {
  const { settings, state } = context;
  const { targetMinutes, bounds } = request;
  const paceKmh = getPaceKmh(settings, request.activity);
  const currentKm =
    request.targetDistanceKm ??
    (getSelectedOption(state) ?? state.options[0])?.distanceKm ??
    DEFAULT_DISTANCE_KM;
  const addUnit = (amount: Amount): Amount => ({
    ...amount,
    unit: amount.unit ?? getLastLengthUnit(context) ?? settings.units,
  });
  const setTarget = (target: Target): Partial<RouteRequest> => {
    // A target that is also the time limit stays one as it changes, since the limit decides the length.
    const isTimeLimit = target.targetMinutes !== null && targetMinutes === bounds.maxMinutes;
    return {
      ...target,
      bounds: {
        ...filterBounds(bounds, target, paceKmh),
        ...(isTimeLimit && { maxMinutes: target.targetMinutes ?? undefined }),
      },
    };
  };

  switch (change.type) {
    case 'clear_bounds':
      return { bounds: {} };
    case 'size':
      return setTarget(createDistanceTarget(change.distanceKm));
    case 'scale':
      return setTarget(
        targetMinutes === null
          ? createDistanceTarget(currentKm * change.factor)
          : createDurationTarget(targetMinutes * change.factor, paceKmh),
      );
    case 'adjust': {
      const amount = addUnit(change.amount);
      const delta = getBaseValue(amount);
      if (!isDuration(amount)) return setTarget(createDistanceTarget(currentKm + delta));
      if (targetMinutes !== null) return setTarget(createDurationTarget(targetMinutes + delta, paceKmh));
      return setTarget(
        createDistanceTarget(currentKm + createDurationTarget(delta, paceKmh).targetDistanceKm),
      );
    }
    case 'length': {
      const { target, minimums, maximums } = change;
      return applyStatedLength(
        request,
        {
          ...change,
          target: target && addUnit(target),
          minimums: minimums.map(addUnit),
          maximums: maximums.map(addUnit),
        },
        paceKmh,
      );
    }
  }
}
