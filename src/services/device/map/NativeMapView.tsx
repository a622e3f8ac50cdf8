import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type GestureResponderEvent, type LayoutChangeEvent, Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { MAX_MAP_ZOOM, type ViewSize } from '@/engine/geo/viewport';
import type { MapCamera, MapViewProps } from '@/types/map';

import { getRegion, toLatLng } from './coordinates';
import { NativeLines } from './NativeLines';
import { NativeMarkers } from './NativeMarkers';
import { NativeTileLayer } from './NativeTileLayer';

const ANIMATION_MS = 400;

function MeasuredMapView({
  tiles,
  camera,
  lines,
  markers,
  circle,
  onReady,
  onUserPan,
  onLongPress,
  size,
}: MapViewProps & { size: ViewSize }): ReactElement {
  const mapRef = useRef<MapView>(null);
  const hasAppliedCamera = useRef(false);
  const [initialRegion] = useState(() => getRegion(camera, size));
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  const applyCamera = useEffectEvent((map: MapView, nextCamera: MapCamera): void => {
    const isAnimated = hasAppliedCamera.current && !isMotionReduced;
    if (nextCamera.kind === 'bounds') {
      map.animateToRegion(getRegion(nextCamera, size), isAnimated ? ANIMATION_MS : 0);
    } else if (nextCamera.zoom !== undefined || !hasAppliedCamera.current) {
      // Not animated: the next fix would interrupt the animation and keep an intermediate zoom.
      map.animateToRegion(getRegion(nextCamera, size), 0);
    } else if (isAnimated) {
      map.animateCamera({ center: toLatLng(nextCamera.center) }, { duration: ANIMATION_MS });
    } else {
      map.setCamera({ center: toLatLng(nextCamera.center) });
    }
    hasAppliedCamera.current = true;
  });

  useEffect(() => {
    if (isReady && mapRef.current) applyCamera(mapRef.current, camera);
  }, [camera, isReady]);

  return (
    <MapView
      ref={mapRef}
      style={styles.map}
      initialRegion={initialRegion}
      // iOS has no "none" type; there the tile layer replaces the base map.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      maxZoomLevel={MAX_MAP_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        setIsReady(true);
        onReady?.();
      }}
      onPanDrag={onUserPan}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      <NativeTileLayer tiles={tiles} />
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusM}
          strokeColor={circle.strokeColor}
          fillColor={circle.fillColor}
        />
      )}
      <NativeLines lines={lines} />
      <NativeMarkers markers={markers} />
    </MapView>
  );
}

/** Mounts the map only after layout, because a region depends on the view's size. */
export function NativeMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<ViewSize | null>(null);
  const isPinchingRef = useRef(false);
  const { tiles, onUserPan } = props;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  function handleTouchStart({ nativeEvent: { touches } }: GestureResponderEvent): void {
    isPinchingRef.current = touches.length > 1;
  }

  /** Both platforms also report a pinch through `onPanDrag`, whose event has no touch count. */
  function handleUserPan(): void {
    if (!isPinchingRef.current) onUserPan?.();
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout} onTouchStart={handleTouchStart}>
      {size && (
        <MeasuredMapView
          key={tiles.kind === 'pack' ? tiles.directory : tiles.urlTemplate}
          {...props}
          size={size}
          onUserPan={onUserPan && handleUserPan}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android throws when fitting a region to a view with no height, which the keyboard causes in split screen.
  map: { ...StyleSheet.absoluteFill, minHeight: 1 },
});
