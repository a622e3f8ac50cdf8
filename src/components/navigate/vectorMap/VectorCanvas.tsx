import { type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { createProjection } from '@/engine/geo/projection';
import type { Viewport, ViewSize } from '@/engine/geo/viewport';
import type { NearbyPaths } from '@/engine/guidance/nearbyPaths';
import type { LatLon } from '@/types/geo';
import type { MapViewProps } from '@/types/map';

import { VectorLine, VectorNetwork } from './VectorLines';

export interface VectorContent extends Pick<MapViewProps, 'lines' | 'markers' | 'circle'> {
  nearbyPaths: NearbyPaths;
}

interface VectorCanvasProps extends VectorContent {
  viewport: Viewport;
  size: ViewSize;
}

/** The circle and markers are plain views, because any change inside an Svg redraws all of it. */
export function VectorCanvas({
  lines,
  markers,
  circle,
  nearbyPaths,
  viewport,
  size,
}: VectorCanvasProps): ReactElement {
  const { center, metresPerPoint } = viewport;
  const [projection] = useState(() => createProjection(center));
  const originX = size.width / 2 - projection.toX(center.lon) / metresPerPoint;
  const originY = size.height / 2 + projection.toY(center.lat) / metresPerPoint;

  function getSquareStyle({ lat, lon }: LatLon, side: number): ViewStyle {
    return {
      position: 'absolute',
      left: originX + projection.toX(lon) / metresPerPoint - side / 2,
      top: originY - projection.toY(lat) / metresPerPoint - side / 2,
      width: side,
      height: side,
    };
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.canvas]}>
      <Svg width={size.width} height={size.height}>
        <G transform={`translate(${originX} ${originY}) scale(${1 / metresPerPoint})`}>
          <VectorNetwork {...nearbyPaths} projection={projection} metresPerPoint={metresPerPoint} />
          {lines.map((line) => (
            <VectorLine key={line.id} line={line} projection={projection} metresPerPoint={metresPerPoint} />
          ))}
        </G>
      </Svg>
      {circle && (
        <View
          style={[
            styles.circle,
            getSquareStyle(circle.center, (2 * circle.radiusM) / metresPerPoint),
            { borderColor: circle.strokeColor, backgroundColor: circle.fillColor },
          ]}
        />
      )}
      {markers.map((marker) => (
        <View
          key={marker.id}
          style={[
            getSquareStyle(marker.position, marker.size),
            { transform: [{ rotate: `${marker.rotationDeg ?? 0}deg` }] },
          ]}
        >
          {marker.view}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
  circle: { borderRadius: '50%', borderWidth: 1 },
});
