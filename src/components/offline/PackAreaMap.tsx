import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRouteLines, createStartMarker } from '@/components/map/routeOverlays';
import { TopoMap } from '@/components/map/TopoMap';
import { LIGHT_COLORS, ROUTE_COLORS, SPACING } from '@/constants/theme';
import { toLatLon } from '@/engine/geo/measure';
import { useIsOnline } from '@/hooks/useAppContext';
import type { BoundingBox, LatLonTuple } from '@/types/geo';
import type { MapCamera, MapLine, MapViewProps } from '@/types/map';

interface PackAreaMapProps {
  geometry: LatLonTuple[];
  bbox: BoundingBox;
  /** The pack to draw from when there is no connection. */
  packId: string | undefined;
}

const CAMERA_PADDING = { top: SPACING.lg, right: SPACING.lg, bottom: SPACING.xxl, left: SPACING.lg };

function createCamera(bbox: BoundingBox): MapCamera {
  return { kind: 'bounds', bbox, padding: CAMERA_PADDING };
}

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
  const [camera, setCamera] = useState(() => createCamera(bbox));
  const overlays = useMemo<Pick<MapViewProps, 'lines' | 'markers'>>(
    () => ({
      lines: [
        createOutline(bbox),
        ...createRouteLines({ id: 'route', points: geometry, color: ROUTE_COLORS[0] }),
      ],
      markers: [createStartMarker(toLatLon(geometry[0]))],
    }),
    [geometry, bbox],
  );
  // The panel below changes height with its message, so the box is fitted again after each layout.
  return (
    <View style={styles.container} onLayout={() => setCamera(createCamera(bbox))}>
      <TopoMap {...overlays} camera={camera} packId={isOnline ? undefined : packId} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
});
