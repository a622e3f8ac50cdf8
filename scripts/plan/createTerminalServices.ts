import { DEFAULT_SETTINGS } from '@/constants/settings';
import type { PlannerServices } from '@/types/chat';
import type { LatLon } from '@/types/geo';
import type { Units } from '@/types/settings';

export type PlannerData = Pick<PlannerServices, 'geocoder' | 'pathSource'>;

/** Services for one conversation: online, at the default pace. A null `here` means location is denied. */
export function createTerminalServices(
  data: PlannerData,
  here: LatLon | null,
  units: Units = DEFAULT_SETTINGS.units,
): PlannerServices {
  let idCount = 0;
  return {
    ...data,
    // The cache only decides whether planning is allowed offline, so the terminal stores nothing.
    graphCache: { hasFreshArea: async () => false, recordArea: async () => undefined },
    getCurrentPosition: async () => (here ? { status: 'ok', position: here } : { status: 'denied' }),
    getLastKnownPosition: async () => here,
    isOnline: () => true,
    getSettings: () => ({ ...DEFAULT_SETTINGS, units }),
    getCurrentTime: () => new Date(),
    createId: () => `request-${++idCount}`,
  };
}
