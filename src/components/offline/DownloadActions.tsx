import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/layout/Button';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

import type { DownloadAction } from './describeDownload';
import { usePackActions } from './usePackActions';

interface DownloadActionsProps {
  routeId: string;
  actions: DownloadAction[];
}

export function DownloadActions({ routeId, actions }: DownloadActionsProps): ReactElement {
  const navigation = useNavigation();
  const { startDownload, cancelDownload } = usePackActions(routeId);
  const detectDoubleTap = useDoubleTapGuard();
  const buttons: Record<DownloadAction, ComponentProps<typeof Button>> = {
    download: { label: 'Download map', icon: 'download-outline', onPress: startDownload },
    retry: { label: 'Retry', icon: 'refresh-outline', onPress: startDownload },
    refresh: { label: 'Refresh map', icon: 'refresh-outline', onPress: startDownload },
    repair: { label: 'Repair map', icon: 'download-outline', onPress: startDownload },
    cancel: { label: 'Cancel', variant: 'neutral', onPress: cancelDownload },
    replan: {
      label: 'Plan a shorter walk',
      onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true }),
    },
    done: { label: 'Done', onPress: navigation.goBack },
  };

  // Cancel replaces Retry under the finger, so a double tap would discard the downloaded tiles.
  function runAction(action: DownloadAction): void {
    if (!detectDoubleTap()) buttons[action].onPress();
  }

  return (
    <ButtonRow>
      {actions.map((action) => (
        <Button key={action} {...buttons[action]} onPress={() => runAction(action)} />
      ))}
    </ButtonRow>
  );
}
