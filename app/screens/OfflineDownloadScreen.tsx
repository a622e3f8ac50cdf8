import { type ReactElement, useEffect, useMemo } from 'react';

import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { DeletePackButton } from '@/components/offline/DeletePackButton';
import { DownloadPanel } from '@/components/offline/DownloadPanel';
import { PackAreaMap } from '@/components/offline/PackAreaMap';
import { usePackActions } from '@/components/offline/usePackActions';
import { SavedRouteLoader } from '@/components/route/SavedRouteLoader';
import { estimateTileBytes, getPackBoundingBox, MAX_PACK_BYTES } from '@/engine/tiles/packRules';
import { countTiles } from '@/engine/tiles/tileGrid';
import { useStoreState } from '@/hooks/useAppContext';
import type { Route } from '@/types/route';
import type { RootStackScreenProps } from '@/types/screens';

function OfflineDownloadPage({ route }: { route: Route }): ReactElement {
  const { startDownload } = usePackActions(route.id);
  const packId = useStoreState('packs', (state) => state.packs[route.id]?.id);
  const canDeletePack = useStoreState('packs', (state) => Boolean(state.packs[route.id]?.completedAt));
  const bbox = useMemo(() => getPackBoundingBox(route.geometry), [route.geometry]);
  const estimatedBytes = estimateTileBytes(countTiles(bbox));

  // Every link to this screen is a request to download, refresh or repair.
  useEffect(() => {
    if (estimatedBytes <= MAX_PACK_BYTES) startDownload();
  }, [estimatedBytes, startDownload]);

  return (
    <Screen edges={['top', 'left', 'right']}>
      <PageHeader title="Offline map" action={canDeletePack && <DeletePackButton routeId={route.id} />} />
      <PackAreaMap geometry={route.geometry} bbox={bbox} packId={packId} />
      <DownloadPanel routeId={route.id} estimatedBytes={estimatedBytes} />
    </Screen>
  );
}

export function OfflineDownloadScreen({
  route: { params },
}: RootStackScreenProps<'OfflineDownload'>): ReactElement {
  return (
    <SavedRouteLoader routeId={params.routeId}>
      {(route) => <OfflineDownloadPage route={route} />}
    </SavedRouteLoader>
  );
}
