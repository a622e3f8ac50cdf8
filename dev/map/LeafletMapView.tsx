import './map.css';

import { type LeafletMouseEvent, Map as LeafletMap } from 'leaflet';
import { type ReactElement, useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { MapCamera, MapViewProps } from '@/types/map';

import { useSimulator } from '../simulator/simulator.store';
import { createTileLayer } from './createTileLayer';
import { emitContextMenuOnMouseHold } from './emitContextMenuOnMouseHold';
import { CircleOverlay, LineOverlays, MarkerOverlay } from './overlays';

const DEFAULT_ZOOM = 15;
const MAP_OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  zoomSnap: 0.25,
  minZoom: 4,
  maxZoom: 19,
  zoomAnimation: false,
};

function applyCamera(map: LeafletMap, camera: MapCamera): void {
  map.invalidateSize();
  if (camera.kind === 'center') {
    map.setView([camera.center.lat, camera.center.lon], camera.zoom);
    return;
  }
  const [minLon, minLat, maxLon, maxLat] = camera.bbox;
  const { top, right, bottom, left } = camera.padding;
  map.fitBounds(
    [
      [minLat, minLon],
      [maxLat, maxLon],
    ],
    { paddingTopLeft: [left, top], paddingBottomRight: [right, bottom], animate: false },
  );
}

function MapContent({
  map,
  tiles,
  camera,
  lines,
  markers,
  circle,
  ...callbacks
}: MapViewProps & { map: LeafletMap }): ReactElement {
  const notifyReady = useEffectEvent(() => callbacks.onReady?.());
  const notifyUserPan = useEffectEvent(() => callbacks.onUserPan?.());
  const notifyLongPress = useEffectEvent(({ latlng }: LeafletMouseEvent) =>
    callbacks.onLongPress?.({ lat: latlng.lat, lon: latlng.lng }),
  );
  const addTileLayer = useEffectEvent(() => createTileLayer(tiles).addTo(map));
  // Tiles that failed are requested again when the simulated network changes.
  const networkKey = useSimulator(
    (state) => tiles.kind === 'online' && `${state.isAirplaneMode}${state.tileFault}`,
  );
  const tilesKey = JSON.stringify(tiles);

  useEffect(() => applyCamera(map, camera), [map, camera]);

  useEffect(() => {
    const layer = addTileLayer();
    return () => void layer.remove();
  }, [tilesKey, networkKey]);

  useEffect(() => {
    map.on({ dragstart: () => notifyUserPan(), contextmenu: (event) => notifyLongPress(event) });
    emitContextMenuOnMouseHold(map);
    notifyReady();
  }, [map]);

  return (
    <>
      {circle && <CircleOverlay map={map} {...circle} />}
      <LineOverlays map={map} lines={lines} />
      {markers.map((marker, index) => (
        <MarkerOverlay key={marker.id} map={map} stackIndex={index} {...marker} />
      ))}
    </>
  );
}

/** The browser's replacement for the phone's map view. */
export function LeafletMapView(props: MapViewProps): ReactElement {
  const [map, setMap] = useState<LeafletMap | null>(null);

  const mountMap = useCallback((container: HTMLDivElement) => {
    // Layers need a view before they can be added; `camera` replaces this one before any tile loads.
    const leafletMap = new LeafletMap(container, MAP_OPTIONS).setView([0, 0], DEFAULT_ZOOM);
    const resizeObserver = new ResizeObserver(() => leafletMap.invalidateSize());
    resizeObserver.observe(container);
    setMap(leafletMap);
    return () => {
      resizeObserver.disconnect();
      leafletMap.remove();
    };
  }, []);

  return (
    <>
      <div ref={mountMap} role="application" aria-label="Map" />
      {map && <MapContent map={map} {...props} />}
    </>
  );
}
