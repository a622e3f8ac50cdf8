import { useEffect, useState } from 'react';

import { useIsOnline, useStoreState } from '@/hooks/useAppContext';

const MAP_READY_TIMEOUT_MS = 4000;
/** Tiles along the route are downloaded first, so a pack this complete is more reliable than a signal. */
const MIN_PARTIAL_PACK_PROGRESS = 0.5;

export interface BaseMap {
  /** Undefined for the online tile source. */
  packId: string | undefined;
  canToggleMap: boolean;
  /** Null when no tile map is mounted. One that times out stays mounted, and takes over if it becomes ready. */
  tileMapKey: string | null;
  showsVectorMap: boolean;
  /** Identifies the visible map. */
  mapKey: string;
  markTileMapReady(): void;
  toggleVectorMap(): void;
}

/** Chooses between the offline pack, online tiles and the vector map of bundled paths. */
export function useBaseMap(routeId: string): BaseMap {
  const isOnline = useIsOnline();
  const packId = useStoreState('packs', ({ packs }) => {
    const pack = packs[routeId];
    return pack && pack.progress >= MIN_PARTIAL_PACK_PROGRESS ? pack.id : undefined;
  });
  const [prefersVectorMap, setPrefersVectorMap] = useState(false);
  const [tileMapStatus, setTileMapStatus] = useState<'loading' | 'ready' | 'timed_out'>('loading');
  const hasTiles = packId !== undefined || isOnline;
  const tileMapKey = hasTiles && !prefersVectorMap ? (packId ?? 'online') : null;
  const [previousTileMapKey, setPreviousTileMapKey] = useState(tileMapKey);
  if (tileMapKey !== previousTileMapKey) {
    setPreviousTileMapKey(tileMapKey);
    setTileMapStatus('loading');
  }
  const showsVectorMap = tileMapKey === null || tileMapStatus === 'timed_out';

  useEffect(() => {
    if (tileMapKey === null || tileMapStatus !== 'loading') return;
    const timer = setTimeout(() => setTileMapStatus('timed_out'), MAP_READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tileMapKey, tileMapStatus]);

  return {
    packId,
    canToggleMap: hasTiles && tileMapStatus !== 'timed_out',
    tileMapKey,
    showsVectorMap,
    mapKey: showsVectorMap ? 'vector' : `${tileMapKey}:${tileMapStatus}`,
    markTileMapReady: () => setTileMapStatus('ready'),
    toggleVectorMap: () => setPrefersVectorMap(!prefersVectorMap),
  };
}
