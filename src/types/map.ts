import type { ReactElement } from 'react';

import type { BoundingBox, LatLon, LatLonTuple } from './geo';

export type MapTiles =
  | { kind: 'online'; urlTemplate: string }
  /** `directory` is a FileStore path holding `{z}/{x}/{y}` files with no extension, zoom 10 to 16. */
  | { kind: 'pack'; directory: string };

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapCamera =
  | { kind: 'bounds'; bbox: BoundingBox; padding: MapPadding }
  /** Keeps the current zoom when `zoom` is omitted. */
  | { kind: 'center'; center: LatLon; zoom?: number };

export interface MapLine {
  id: string;
  points: LatLonTuple[];
  /** A hex or rgba() colour; native polylines have no separate opacity. */
  color: string;
  width: number;
  isDashed?: boolean;
  onPress?: () => void;
}

export interface MapMarker {
  /** Must change when `view` changes appearance: Android rasterises a marker's view once. */
  id: string;
  position: LatLon;
  /** A square view of side `size`, centred on `position`. */
  view: ReactElement;
  size: number;
  /** Clockwise from north. */
  rotationDeg?: number;
  onPress?: () => void;
}

export interface MapCircle {
  center: LatLon;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

/** A north-up map that fills its parent. Later lines and markers are drawn above earlier ones. */
export interface MapViewProps {
  tiles: MapTiles;
  /** Applied on mount and whenever its identity changes. */
  camera: MapCamera;
  lines: MapLine[];
  markers: MapMarker[];
  circle?: MapCircle;
  onReady?: () => void;
  /** Called when the user drags the map, never for `camera` changes. */
  onUserPan?: () => void;
  onLongPress?: (position: LatLon) => void;
}
