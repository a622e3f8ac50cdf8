import type { IconName } from '@/components/layout/Icon';
import type { Tone } from '@/constants/theme';
import { MAX_PACK_BYTES, STALE_AFTER_DAYS } from '@/engine/tiles/packRules';
import { PACK_ERROR_TEXT } from '@/services/packs/PackError';
import type { OfflinePack, PackErrorCode } from '@/types/offline';

export type DownloadAction = 'download' | 'retry' | 'refresh' | 'repair' | 'cancel' | 'replan' | 'done';

export interface DownloadDescription {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
  actions: DownloadAction[];
}

const NOT_DOWNLOADED: DownloadDescription = {
  title: 'Map not downloaded',
  message: 'Download it now, and this walk will work with no signal.',
  icon: 'cloud-download-outline',
  tone: 'info',
  actions: ['download'],
};

const TOO_LARGE: DownloadDescription = {
  title: 'Too big to download',
  message: PACK_ERROR_TEXT.too_large,
  icon: 'expand-outline',
  tone: 'warning',
  actions: ['replan'],
};

const DAMAGED: DownloadDescription = {
  title: 'Map needs repair',
  message: PACK_ERROR_TEXT.damaged,
  icon: 'build-outline',
  tone: 'warning',
  actions: ['repair'],
};

const DESCRIPTIONS_BY_STATE: Record<Exclude<OfflinePack['state'], 'failed'>, DownloadDescription> = {
  queued: {
    title: 'Waiting to download',
    message: 'Maps download one at a time. This one will start by itself.',
    icon: 'time-outline',
    tone: 'info',
    actions: ['cancel'],
  },
  downloading: {
    title: 'Downloading map',
    message: 'You can leave this screen. The download carries on while Fingerpost is open.',
    icon: 'cloud-download-outline',
    tone: 'info',
    actions: ['cancel'],
  },
  ready: {
    title: 'Map ready',
    message: 'Everything inside the dashed line is on this phone and works with no signal.',
    icon: 'checkmark-circle-outline',
    tone: 'success',
    actions: ['done'],
  },
  stale: {
    title: `Map over ${STALE_AFTER_DAYS} days old`,
    message: 'It still works with no signal. Refresh it to pick up any changes.',
    icon: 'calendar-outline',
    tone: 'warning',
    actions: ['refresh'],
  },
};

function describeFailure(errorCode: PackErrorCode): DownloadDescription {
  if (errorCode === 'damaged') return DAMAGED;
  if (errorCode === 'too_large') return { ...TOO_LARGE, actions: ['cancel', 'replan'] };
  return {
    title: 'Download stopped',
    message: PACK_ERROR_TEXT[errorCode],
    icon: 'alert-circle-outline',
    tone: 'error',
    actions: ['cancel', 'retry'],
  };
}

export function describeDownload(pack: OfflinePack | undefined, estimatedBytes: number): DownloadDescription {
  if (!pack) return estimatedBytes > MAX_PACK_BYTES ? TOO_LARGE : NOT_DOWNLOADED;
  return pack.state === 'failed'
    ? describeFailure(pack.errorCode ?? 'damaged')
    : DESCRIPTIONS_BY_STATE[pack.state];
}
