import { type ReactElement, useEffect, useState } from 'react';

import { Chip } from '@/components/layout/Chip';
import { IconButton } from '@/components/layout/IconButton';
import { showToast } from '@/components/layout/toast';
import { describeWriteFailure } from '@/constants/text';
import { useIsOnline, useServices, useSettings, useStoreState } from '@/hooks/useAppContext';
import type { LocationPermission } from '@/types/location';

import { PanelNotice } from './PanelNotice';

const PERMISSION_MESSAGES: Record<Exclude<LocationPermission, 'granted'>, string> = {
  denied: 'Fingerpost can’t follow your position without location access. Allow it while using the app.',
  disabled: 'Fingerpost can’t follow your position while location is switched off.',
  approximate: 'Turn on precise location so that Fingerpost can follow your position.',
};

function PermissionNotice({ permission }: { permission: keyof typeof PERMISSION_MESSAGES }): ReactElement {
  const services = useServices();
  const openSettings = (): Promise<void> =>
    services
      .openDeviceSettings()
      .catch(() => showToast('error', 'Open your phone’s Settings and find Fingerpost.'));
  return (
    <PanelNotice tone="warning" message={PERMISSION_MESSAGES[permission]}>
      <Chip label="Open settings" onPress={openSettings} />
    </PanelNotice>
  );
}

function PackNotice({ routeId, onDismiss }: { routeId: string; onDismiss: () => void }): ReactElement {
  const isOnline = useIsOnline();
  const startDownload = useStoreState('packs', (state) => state.startDownload);
  const repairPack = (): Promise<void> =>
    startDownload(routeId).then(
      () => showToast('success', 'Repairing the map while you walk.'),
      () => showToast('error', describeWriteFailure('start the repair')),
    );
  return (
    <PanelNotice
      tone="warning"
      message={`Part of the offline map is missing.${isOnline ? '' : ' Repair it when you have a signal.'}`}
    >
      {isOnline && <Chip label="Repair" onPress={repairPack} />}
      <IconButton icon="close-outline" accessibilityLabel="Dismiss" onPress={onDismiss} />
    </PanelNotice>
  );
}

function ScreenLockNotice(): ReactElement {
  const updateSettings = useStoreState('settings', (state) => state.updateSettings);
  const acknowledgeNotice = (): Promise<void> =>
    updateSettings({ screenLockAcknowledged: true }).catch(() =>
      showToast('error', describeWriteFailure('save that')),
    );
  return (
    <PanelNotice
      tone="info"
      message="Alerts stop while your phone is locked. Your walk catches up when you unlock it."
    >
      <Chip label="Got it" onPress={acknowledgeNotice} />
    </PanelNotice>
  );
}

interface NavigationNoticeProps {
  routeId: string;
  permission: LocationPermission | null;
}

/** Verifies the route's pack, and shows the most important notice that applies. */
export function NavigationNotice({ routeId, permission }: NavigationNoticeProps): ReactElement | null {
  const { screenLockAcknowledged } = useSettings();
  const hasSaveFailed = useStoreState('navigation', (state) => state.hasSaveFailed);
  const hasPackFailed = useStoreState('packs', (state) => state.packs[routeId]?.state === 'failed');
  const verifyPack = useStoreState('packs', (state) => state.verifyPack);
  const [isPackNoticeDismissed, setIsPackNoticeDismissed] = useState(false);

  useEffect(() => {
    // Verification moves a damaged pack to the failed state.
    verifyPack(routeId).catch(() => showToast('error', 'The offline map couldn’t be checked.'));
  }, [routeId, verifyPack]);

  if (permission === null) return null;
  if (permission !== 'granted') return <PermissionNotice permission={permission} />;
  if (hasSaveFailed) {
    return (
      <PanelNotice
        tone="warning"
        message="Your progress can’t be saved, so keep the app open. Your phone may be full."
      />
    );
  }
  if (hasPackFailed && !isPackNoticeDismissed) {
    return <PackNotice routeId={routeId} onDismiss={() => setIsPackNoticeDismissed(true)} />;
  }
  return screenLockAcknowledged ? null : <ScreenLockNotice />;
}
