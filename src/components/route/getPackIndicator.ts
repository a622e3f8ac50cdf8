import type { IconName } from '@/components/layout/Icon';
import type { ColorToken } from '@/constants/theme';
import { isPackInProgress, isPackUsable } from '@/engine/tiles/packRules';
import type { OfflinePack } from '@/types/offline';

interface PackIndicator {
  icon: IconName;
  color: ColorToken;
  label: string;
  accessibilityLabel: string;
}

const USABLE: PackIndicator = {
  icon: 'checkmark-circle',
  color: 'tealText',
  label: 'Offline',
  accessibilityLabel: 'Available offline',
};

const IN_PROGRESS: PackIndicator = {
  icon: 'cloud-download-outline',
  color: 'primary',
  label: 'Downloading',
  accessibilityLabel: 'Downloading the map',
};

const FAILED: PackIndicator = {
  icon: 'warning-outline',
  color: 'amberText',
  label: 'Map incomplete',
  accessibilityLabel: 'Map incomplete',
};

/** Returns a constant, so that a row that selects it does not re-render as a download progresses. */
export function getPackIndicator(pack: OfflinePack | undefined): PackIndicator | null {
  if (!pack) return null;
  if (isPackUsable(pack)) return USABLE;
  return isPackInProgress(pack) ? IN_PROGRESS : FAILED;
}
