import { useEffect, useMemo, useState } from 'react';

import { showToast } from '@/components/layout/toast';
import { getDistanceM } from '@/engine/geo/measure';
import { createPathSource } from '@/engine/graph/createPathSource';
import { fetchNearbyPaths, type NearbyPaths } from '@/engine/guidance/nearbyPaths';
import { useServices } from '@/hooks/useAppContext';
import type { LatLon } from '@/types/geo';

const RELOAD_DISTANCE_M = 500;

export function useNearbyPaths(position: LatLon): NearbyPaths {
  const { bundle } = useServices();
  const pathSource = useMemo(() => createPathSource(bundle), [bundle]);
  const [center, setCenter] = useState(position);
  const [nearbyPaths, setNearbyPaths] = useState<NearbyPaths>({ paths: [], roads: [] });
  if (getDistanceM(center, position) > RELOAD_DISTANCE_M) setCenter(position);

  useEffect(() => {
    let isCurrent = true;
    fetchNearbyPaths(pathSource, center).then(
      (result) => isCurrent && setNearbyPaths(result),
      () =>
        isCurrent &&
        showToast('error', 'The paths around you couldn’t be loaded. Your route is still shown.'),
    );
    return () => {
      isCurrent = false;
    };
  }, [pathSource, center]);

  return nearbyPaths;
}
