import { formatDistance } from '@/engine/format/units';
import type { Change } from '@/types/changes';
import type { ChipAction } from '@/types/chat';

import type { TurnContext } from '../turn';

export const OFFLINE_CHIP_LABEL = 'Try with the paths on this phone';

/** A chip that runs a failed turn again with `changes`, which already include any pending ones. */
export function createReplayChip(label: string, changes: Change[]): ChipAction {
  return { label, changes: [{ type: 'replay' }, ...changes] };
}

/** The turn's changes, with `distanceKm` in place of every length, bound and deadline. */
export function overrideDistance({ changes }: TurnContext, distanceKm: number): Change[] {
  return [
    ...changes.filter((change) => change.type !== 'deadline'),
    { type: 'clear_bounds' },
    { type: 'size', distanceKm },
  ];
}

export function createDistanceChip(context: TurnContext, distanceKm: number): ChipAction {
  return createReplayChip(`Make it ${formatDistance(distanceKm, context.settings.units)}`, [
    ...overrideDistance(context, distanceKm),
    { type: 'accept_closest' },
  ]);
}
