import { formatDistance } from '@/engine/format/units';
import type { Change } from '@/types/changes';
import type { ChipAction } from '@/types/chat';

import type { TurnContext } from '../turn';

export const OFFLINE_CHIP_LABEL = 'Try with the paths on this phone';

/** A chip that runs a failed turn again with `changes`, which already include any pending ones. */
export function createReplayChip(label: string, changes: Change[]): ChipAction {
  return { label, changes: [{ type: 'replay' }, ...changes] };
}

/** Runs the turn again with `distanceKm` in place of every length, bound and deadline. */
export function createDistanceChip({ changes, settings }: TurnContext, distanceKm: number): ChipAction {
  return createReplayChip(`Make it ${formatDistance(distanceKm, settings.units)}`, [
    ...changes.filter((change) => change.type !== 'deadline'),
    { type: 'clear_bounds' },
    { type: 'size', distanceKm },
    { type: 'accept_closest' },
  ]);
}
