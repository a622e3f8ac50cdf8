import type { Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  units: 'km',
  paceWalk: 4.5,
  paceRun: 9,
  safetyAcknowledged: false,
  screenLockAcknowledged: false,
};
