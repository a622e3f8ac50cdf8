import { circle, divIcon, type Map as LeafletMap, marker, polyline } from 'leaflet';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapCircle, MapLine, MapMarker } from '@/types/map';

/** Redraws all lines together, because Leaflet stacks them in insertion order. */
export function LineOverlays({ map, lines }: { map: LeafletMap; lines: MapLine[] }): null {
  useEffect(() => {
    const layers = lines.map(({ id, points, color, width, isDashed, onPress }) => {
      const style = { color, weight: width, dashArray: isDashed ? '2 8' : undefined };
      const layer = polyline(points, { ...style, interactive: onPress !== undefined }).addTo(map);
      layer.getElement()?.setAttribute('data-line-id', id);
      return layer.on('click', () => onPress?.());
    });
    return () => layers.forEach((layer) => layer.remove());
  }, [map, lines]);
  return null;
}

export function CircleOverlay({
  map,
  center,
  radiusM,
  strokeColor,
  fillColor,
}: MapCircle & { map: LeafletMap }): null {
  useEffect(() => {
    const style = { color: strokeColor, weight: 1, fillColor, fillOpacity: 1 };
    const layer = circle([center.lat, center.lon], { ...style, radius: radiusM, interactive: false }).addTo(
      map,
    );
    return () => void layer.remove();
  }, [map, center.lat, center.lon, radiusM, strokeColor, fillColor]);
  return null;
}

export function MarkerOverlay(props: MapMarker & { map: LeafletMap; stackIndex: number }): ReactElement {
  const { map, stackIndex, id, position, size, rotationDeg = 0, view, onPress } = props;
  const [host] = useState(() => document.createElement('div'));

  useEffect(() => {
    const icon = divIcon({ html: host, className: '', iconSize: [size, size] });
    // Leaflet adds each marker's pixel row to its z-index; the offset must outweigh that.
    const options = { icon, keyboard: false, interactive: false, zIndexOffset: stackIndex * 1000 };
    const layer = marker([position.lat, position.lon], options).addTo(map);
    return () => void layer.remove();
  }, [map, host, size, stackIndex, position.lat, position.lon]);

  return createPortal(
    <div
      data-marker-id={id}
      data-position={`${position.lat},${position.lon}`}
      onClick={onPress}
      style={{ display: 'flex', rotate: `${rotationDeg}deg`, pointerEvents: onPress ? 'auto' : 'none' }}
    >
      {view}
    </div>,
    host,
  );
}
