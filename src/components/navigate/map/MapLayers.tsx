import { type ReactElement, useMemo } from 'react';

import { TopoMap } from '@/components/map/TopoMap';
import { toLatLon } from '@/engine/geo/measure';
import type { RouteIndex } from '@/engine/guidance/routeIndex';
import type { MapViewProps } from '@/types/map';

import { BundledPathsMap } from '../vectorMap/BundledPathsMap';
import type { BaseMap } from './useBaseMap';
import { usePositionOverlays } from './usePositionOverlays';

interface MapLayersProps extends Pick<MapViewProps, 'camera' | 'lines' | 'markers' | 'onUserPan'> {
  baseMap: BaseMap;
  routeIndex: RouteIndex;
}

/** Adds the position to the route's overlays. A compass event re-renders nothing above this component. */
export function MapLayers({
  baseMap,
  routeIndex,
  lines,
  markers,
  ...cameraProps
}: MapLayersProps): ReactElement {
  const position = usePositionOverlays();
  const mapProps = {
    ...cameraProps,
    lines: useMemo(() => [...lines, ...position.lines], [lines, position.lines]),
    markers: [...markers, ...position.markers],
    circle: position.circle,
  };
  return (
    <>
      {baseMap.tileMapKey !== null && (
        <TopoMap
          key={baseMap.tileMapKey}
          {...mapProps}
          packId={baseMap.packId}
          onReady={baseMap.markTileMapReady}
        />
      )}
      {baseMap.showsVectorMap && (
        <BundledPathsMap
          {...mapProps}
          pathsCenter={position.circle?.center ?? toLatLon(routeIndex.points[0])}
        />
      )}
    </>
  );
}
