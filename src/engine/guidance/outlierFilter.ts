import { getDistanceM } from '@/engine/geo/measure';
import type { OutlierFilterState, UsableFix } from '@/types/navigation';

const MAX_SPEED_MPS = 8;
/** Caps the speed allowance, so that the first fix after a long gap also needs confirmation. */
const MAX_UNCONFIRMED_DISPLACEMENT_M = 80;
const MAX_DISPLACEMENT_GROWTH = 2;

export const INITIAL_FILTER_STATE: OutlierFilterState = {
  lastFix: null,
  lastDisplacementM: 0,
  pendingFix: null,
};

interface FilterResult {
  filter: OutlierFilterState;
  /** In time order: none, the new fix, or a confirmed pending fix and then the new fix. */
  acceptedFixes: UsableFix[];
}

function isReachable(from: UsableFix, to: UsableFix, lastDisplacementM: number): boolean {
  const elapsedSeconds = Math.max(1, (to.ts - from.ts) / 1000);
  const allowanceM = Math.max(
    Math.min(MAX_SPEED_MPS * elapsedSeconds, MAX_UNCONFIRMED_DISPLACEMENT_M),
    MAX_DISPLACEMENT_GROWTH * lastDisplacementM,
  );
  return getDistanceM(from, to) <= from.accuracyM + to.accuracyM + allowanceM;
}

function acceptFix(previousFix: UsableFix, fix: UsableFix, acceptedFixes = [fix]): FilterResult {
  const filter = { lastFix: fix, lastDisplacementM: getDistanceM(previousFix, fix), pendingFix: null };
  return { filter, acceptedFixes };
}

/** Drops a single outlier, and delays a real jump in position by one fix. */
export function filterOutliers(filter: OutlierFilterState, fix: UsableFix): FilterResult {
  const { lastFix, lastDisplacementM, pendingFix } = filter;
  if (!lastFix) return acceptFix(fix, fix);
  if (isReachable(lastFix, fix, lastDisplacementM)) return acceptFix(lastFix, fix);
  if (pendingFix) {
    if (isReachable(pendingFix, fix, 0)) return acceptFix(pendingFix, fix, [pendingFix, fix]);
    const isMovingAway = getDistanceM(pendingFix, fix) < getDistanceM(lastFix, fix);
    if (isMovingAway) return acceptFix(pendingFix, fix);
  }
  return { filter: { ...filter, pendingFix: fix }, acceptedFixes: [] };
}
