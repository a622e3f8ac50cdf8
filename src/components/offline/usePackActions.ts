import { useMemo } from 'react';

import { showToast } from '@/components/layout/toast';
import { describeWriteFailure } from '@/constants/text';
import { useStoreState } from '@/hooks/useAppContext';

type PackActions = Record<'startDownload' | 'cancelDownload' | 'deletePack', () => void>;

function reportFailure(operation: Promise<void>, actionText: string): void {
  operation.catch(() => showToast('error', describeWriteFailure(actionText)));
}

/** The store's actions for one route, as stable handlers that show a toast on failure. */
export function usePackActions(routeId: string): PackActions {
  const startDownload = useStoreState('packs', (state) => state.startDownload);
  const cancelDownload = useStoreState('packs', (state) => state.cancelDownload);
  const deletePack = useStoreState('packs', (state) => state.deletePack);
  return useMemo(
    () => ({
      startDownload: () => reportFailure(startDownload(routeId), 'start the download'),
      cancelDownload: () => reportFailure(cancelDownload(routeId), 'cancel the download'),
      deletePack: () => reportFailure(deletePack(routeId), 'delete the map'),
    }),
    [routeId, startDownload, cancelDownload, deletePack],
  );
}
