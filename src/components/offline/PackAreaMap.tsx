import { memo, type ReactElement, useMemo } from 'react';

import { createRouteLines, createStartMarker } from '@/components/map/routeOverlays';
import { TopoMap } from '@/components/map/TopoMap';
import { LIGHT_COLORS, ROUTE_COLORS, SPACING } from '@/constants/theme';
import { toLatLon } from '@/engine/geo/measure';
import { getPackDirectory } from '@/engine/tiles/packRules';
import { useIsOnline } from '@/hooks/useAppContext';
import type { BoundingBox, LatLonTuple } from '@/types/geo';
import type { MapLine, MapTiles, MapViewProps } from '@/types/map';

interface PackAreaMapProps {
  geometry: LatLonTuple[];
  bbox: BoundingBox;
  /** The pack to draw from when there is no connection. */
  packId: string | undefined;
}

const CAMERA_PADDING = { top: SPACING.lg, right: SPACING.lg, bottom: SPACING.xxl, left: SPACING.lg };

function createOutline([minLon, minLat, maxLon, maxLat]: BoundingBox): MapLine {
  const points: LatLonTuple[] = [
    [minLat, minLon],
    [maxLat, minLon],
    [maxLat, maxLon],
    [minLat, maxLon],
    [minLat, minLon],
  ];
  return { id: 'pack-area', points, color: LIGHT_COLORS.primary, width: 3, isDashed: true };
}

/** Memoised, so that progress updates do not render the map again. */
export const PackAreaMap = memo(function PackAreaMap({
  geometry,
  bbox,
  packId,
}: PackAreaMapProps): ReactElement {
  const isOnline = useIsOnline();
  const tiles = useMemo<MapTiles | undefined>(
    () => (packId && !isOnline ? { kind: 'pack', directory: getPackDirectory(packId) } : undefined),
    [packId, isOnline],
  );
  const content = useMemo<Pick<MapViewProps, 'camera' | 'lines' | 'markers'>>(
    () => ({
      camera: { kind: 'bounds', bbox, padding: CAMERA_PADDING },
      lines: [
        createOutline(bbox),
        ...createRouteLines({ id: 'route', points: geometry, color: ROUTE_COLORS[0] }),
      ],
      markers: [createStartMarker(toLatLon(geometry[0]))],
    }),
    [geometry, bbox],
  );
  return <TopoMap {...content} tiles={tiles} />;
});
