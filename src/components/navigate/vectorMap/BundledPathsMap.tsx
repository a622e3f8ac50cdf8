import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, Text, View } from 'react-native';

import { LIGHT_COLORS, SPACING } from '@/constants/theme';
import type { ViewSize } from '@/engine/geo/viewport';
import type { LatLon } from '@/types/geo';
import type { MapViewProps } from '@/types/map';

import { MAP_COLORS } from '../map/mapColors';
import { useNearbyPaths } from './useNearbyPaths';
import { VectorMapView } from './VectorMapView';

interface BundledPathsMapProps extends Omit<MapViewProps, 'tiles' | 'onReady' | 'onLongPress'> {
  /** Bundled paths are drawn around this position. */
  pathsCenter: LatLon;
}

/** A map that needs no tiles, network or native map view. It covers its parent. */
export function BundledPathsMap({ pathsCenter, ...mapProps }: BundledPathsMapProps): ReactElement {
  const nearbyPaths = useNearbyPaths(pathsCenter);
  const [size, setSize] = useState<ViewSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setSize(layout);
  }

  return (
    <View testID="bundled-paths-map" style={[StyleSheet.absoluteFill, styles.map]} onLayout={handleLayout}>
      {size && <VectorMapView {...mapProps} nearbyPaths={nearbyPaths} size={size} />}
      <Text allowFontScaling={false} style={styles.attribution}>
        Paths only · © OpenStreetMap contributors
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: MAP_COLORS.ground },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.xs,
    fontSize: 10,
    color: LIGHT_COLORS.textSecondary,
    backgroundColor: MAP_COLORS.ground,
  },
});
