import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MapButton } from '@/components/map/MapButton';
import { SPACING } from '@/constants/theme';
import type { ViewSize } from '@/engine/geo/viewport';
import type { MapViewProps } from '@/types/map';

import { ScaleBar } from './ScaleBar';
import { useViewport } from './useViewport';
import { VectorCanvas, type VectorContent } from './VectorCanvas';

const ZOOM_STEP = 2;

interface VectorMapViewProps extends VectorContent, Pick<MapViewProps, 'camera' | 'onUserPan'> {
  size: ViewSize;
}

export function VectorMapView({ camera, onUserPan, size, ...content }: VectorMapViewProps): ReactElement {
  const { viewport, panBy, zoomBy } = useViewport(camera, size);
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('vector-map-pan')
      .runOnJS(true)
      .maxPointers(1)
      .onStart(() => onUserPan?.())
      .onChange(({ changeX, changeY }) => panBy(changeX, changeY)),
    Gesture.Pinch()
      .withTestId('vector-map-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomBy(scaleChange)),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          role="img"
          aria-label="Map of the route and nearby paths"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <VectorCanvas {...content} viewport={viewport} size={size} />
        </View>
      </GestureDetector>
      <ScaleBar metresPerPoint={viewport.metresPerPoint} />
      <View style={styles.zoomButtons}>
        <MapButton icon="add-outline" accessibilityLabel="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
        <MapButton
          icon="remove-outline"
          accessibilityLabel="Zoom out"
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  zoomButtons: { position: 'absolute', right: SPACING.md, bottom: SPACING.xxl, gap: SPACING.sm },
});
