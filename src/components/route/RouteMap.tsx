import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { MapButton } from '@/components/map/MapButton';
import {
  createArrowMarkers,
  createPoiMarker,
  createRouteLines,
  createStartMarker,
} from '@/components/map/routeOverlays';
import { TopoMap } from '@/components/map/TopoMap';
import { RADII, ROUTE_COLORS, SPACING } from '@/constants/theme';
import { getBoundingBox, toLatLon } from '@/engine/geo/measure';
import { isPackUsable } from '@/engine/tiles/packRules';
import { useStoreState } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';
import type { MapViewProps } from '@/types/map';
import type { Route } from '@/types/route';

const PREVIEW_HEIGHT = 232;
const CAMERA_PADDING = { top: 42, right: 32, bottom: 42, left: 32 };
const ARROW_COUNT = 4;

interface RouteMapProps {
  route: Route;
  /** Expanded, the map fills its parent and takes gestures. A preview leaves them to the scroll view. */
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

export function RouteMap({ route, isExpanded, onToggleExpanded }: RouteMapProps): ReactElement {
  const styles = useStyles();
  const { id, geometry, shape, pois } = route;
  const packId = useStoreState('packs', ({ packs }) => (isPackUsable(packs[id]) ? packs[id]?.id : undefined));
  const mapContent = useMemo<Pick<MapViewProps, 'camera' | 'lines' | 'markers'>>(
    () => ({
      camera: { kind: 'bounds', bbox: getBoundingBox(geometry), padding: CAMERA_PADDING },
      lines: createRouteLines({ id, points: geometry, color: ROUTE_COLORS[0] }),
      markers: [
        ...createArrowMarkers({ geometry, shape }, ROUTE_COLORS[0], ARROW_COUNT),
        ...pois.map((poi) => createPoiMarker(poi, toLatLon(geometry[0]))),
        createStartMarker(toLatLon(geometry[0])),
      ],
    }),
    [id, geometry, shape, pois],
  );

  return (
    <View style={isExpanded ? styles.fill : styles.preview}>
      <View style={[styles.fill, !isExpanded && styles.static]}>
        <TopoMap packId={packId} {...mapContent} />
      </View>
      <View style={styles.button}>
        <MapButton
          icon={isExpanded ? 'contract-outline' : 'expand-outline'}
          accessibilityLabel={isExpanded ? 'Show details' : 'Enlarge map'}
          onPress={onToggleExpanded}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  preview: {
    height: PREVIEW_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  static: { pointerEvents: 'none' },
  button: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
