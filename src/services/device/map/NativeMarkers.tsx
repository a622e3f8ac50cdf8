import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '@/types/map';

import { toLatLng } from './coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const NativeMarker = memo(function NativeMarker({
  marker,
  zIndex,
}: {
  marker: MapMarker;
  zIndex: number;
}): ReactElement {
  const { position, size, view, rotationDeg = 0, onPress } = marker;
  // Apple Maps ignores `rotation` but shows a live view; Android rotates a bitmap of the view.
  const transform = Platform.OS === 'ios' ? [{ rotate: `${rotationDeg}deg` }] : [];
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      rotation={rotationDeg}
      zIndex={zIndex}
      onPress={onPress}
    >
      <View collapsable={false} style={{ width: size, height: size }}>
        <View style={{ flex: 1, transform }}>{view}</View>
      </View>
    </Marker>
  );
});

/** Android reads a marker's zIndex only when creating it, so the index is part of the key. */
export function NativeMarkers({ markers }: { markers: MapMarker[] }): ReactElement[] {
  return markers.map((marker, index) => (
    <NativeMarker key={`${marker.id}:${index}`} marker={marker} zIndex={index + 1} />
  ));
}
