import { getBaseValue, isDuration, MINUTES_PER_HOUR } from '@/engine/language/amounts';
import { type ChangeOf, findLastChange } from '@/engine/language/changeKinds';
import { getPaceKmh } from '@/engine/routing/estimateMinutes';
import { MAX_TARGET_KM, MIN_TARGET_KM } from '@/engine/routing/ranking/lengthGoal';
import type { Amount, LengthChange, LengthUnit } from '@/types/changes';
import type { LengthBounds, RouteRequest } from '@/types/route';

import { getSelectedOption } from '../conversationState';
import type { TurnContext } from '../turn';

interface Target {
  targetDistanceKm: number;
  targetMinutes: number | null;
}

export const DEFAULT_DISTANCE_KM = 5;
/** A target taken from a bound lies this far inside it, so that routes on either side of the target qualify. */
const BOUND_MARGIN = 0.07;

function createDistanceTarget(distanceKm: number): Target {
  return { targetDistanceKm: Number(distanceKm.toFixed(3)), targetMinutes: null };
}

export function createDurationTarget(minutes: number, paceKmh: number): Target {
  return { ...createDistanceTarget((minutes / MINUTES_PER_HOUR) * paceKmh), targetMinutes: minutes };
}

/** The unit of the most recently stated length, which a bare number takes. */
export function getLastLengthUnit({ changes, state }: TurnContext): LengthUnit | null {
  const length = findLastChange(changes, 'length');
  return (length?.target ?? length?.maximums[0] ?? length?.minimums[0])?.unit ?? state.lastLengthUnit;
}

/** Returns `bounds` without those that `target` breaks. */
function filterBounds(bounds: LengthBounds, target: Target, paceKmh: number): LengthBounds {
  const km = target.targetDistanceKm;
  const minutes = target.targetMinutes ?? (km / paceKmh) * MINUTES_PER_HOUR;
  const isSatisfied = (name: string, bound: number): boolean => {
    const value = name.endsWith('Km') ? km : minutes;
    return name.startsWith('min') ? value > bound : value < bound;
  };
  return Object.fromEntries(Object.entries(bounds).filter(([name, bound]) => isSatisfied(name, bound)));
}

/** The middle of a range, or else just inside the bound that binds. */
function deriveTarget({ minKm, maxKm, minMinutes, maxMinutes }: LengthBounds, paceKmh: number): Target {
  if (minKm !== undefined && maxKm !== undefined)
    return createDistanceTarget((minKm + Math.max(minKm, Math.min(maxKm, MAX_TARGET_KM))) / 2);
  if (minKm !== undefined)
    return createDistanceTarget(Math.min(minKm * (1 + BOUND_MARGIN), Math.max(minKm, MAX_TARGET_KM)));

  const limitKm = Math.min(maxKm ?? MAX_TARGET_KM, MAX_TARGET_KM);
  const byDistance = createDistanceTarget(
    Math.max(limitKm * (1 - BOUND_MARGIN), Math.min(limitKm, MIN_TARGET_KM)),
  );
  const minutes =
    minMinutes === undefined
      ? maxMinutes
      : (minMinutes + (maxMinutes ?? minMinutes * (1 + 2 * BOUND_MARGIN))) / 2;
  const byDuration = createDurationTarget(minutes ?? Infinity, paceKmh);
  return byDuration.targetDistanceKm < byDistance.targetDistanceKm ? byDuration : byDistance;
}

function convertToBounds(minimums: Amount[], maximums: Amount[]): LengthBounds {
  const bounds: LengthBounds = {};
  for (const amount of minimums) bounds[isDuration(amount) ? 'minMinutes' : 'minKm'] = getBaseValue(amount);
  for (const amount of maximums) bounds[isDuration(amount) ? 'maxMinutes' : 'maxKm'] = getBaseValue(amount);
  return bounds;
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
    const value = getBaseValue(change.target);
    target = isDuration(change.target) ? createDurationTarget(value, paceKmh) : createDistanceTarget(value);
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
