import type { IconName } from '@/components/layout/Icon';
import type { Tone } from '@/constants/theme';
import { formatMegabytes } from '@/engine/format/formatMegabytes';
import { isPackInProgress, STALE_AFTER_DAYS } from '@/engine/tiles/packRules';
import type { OfflinePack } from '@/types/offline';

interface OfflineStatus {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  /** The label of the button that opens Offline Download. */
  actionLabel?: string;
}

const NOT_DOWNLOADED: OfflineStatus = {
  icon: 'cloud-offline-outline',
  tone: 'info',
  title: 'Map not downloaded',
  description: 'Download it to walk with no signal.',
  actionLabel: 'Download map',
};

const STALE: OfflineStatus = {
  icon: 'time-outline',
  tone: 'warning',
  title: 'Available offline',
  description: `The map still works, but is over ${STALE_AFTER_DAYS} days old.`,
  actionLabel: 'Refresh map',
};

function describeProgress(pack: OfflinePack, title: string): OfflineStatus {
  return {
    icon: 'cloud-download-outline',
    tone: 'info',
    title,
    description: pack.state === 'queued' ? 'Waiting to start.' : `${Math.floor(pack.progress * 100)}% done.`,
    actionLabel: 'View download',
  };
}

export function describeOfflineStatus(
  pack: OfflinePack | undefined,
  refresh: OfflinePack | undefined,
): OfflineStatus {
  switch (pack?.state) {
    case undefined:
      return NOT_DOWNLOADED;
    case 'queued':
    case 'downloading':
      return describeProgress(pack, 'Downloading the map');
    case 'stale':
      return refresh && isPackInProgress(refresh) ? describeProgress(refresh, 'Refreshing the map') : STALE;
    case 'ready':
      return {
        icon: 'checkmark-circle-outline',
        tone: 'success',
        title: 'Available offline',
        description: `The map is on this phone (${formatMegabytes(pack.bytes)}).`,
      };
    case 'failed':
      return {
        icon: 'warning-outline',
        tone: 'warning',
        title: 'Map incomplete',
        description: pack.error ?? NOT_DOWNLOADED.description,
        actionLabel: pack.errorCode === 'damaged' ? 'Repair map' : 'Retry download',
      };
  }
}
