import { useCallback, useState } from 'react';

import { createProjection } from '@/engine/geo/projection';
import {
  getMetresPerPoint,
  getViewport,
  MAX_MAP_ZOOM,
  type Viewport,
  type ViewSize,
} from '@/engine/geo/viewport';
import type { MapCamera } from '@/types/map';

const MIN_ZOOM = 8;

interface ViewportControls {
  viewport: Viewport;
  /** Moves the map's content by a number of points right and down. */
  panBy(deltaX: number, deltaY: number): void;
  zoomBy(scale: number): void;
}

/** The visible area, which follows `camera` and the user's gestures. */
export function useViewport(camera: MapCamera, size: ViewSize): ViewportControls {
  const [viewport, setViewport] = useState(() => getViewport(camera, size));
  const [appliedCamera, setAppliedCamera] = useState(camera);
  if (camera !== appliedCamera) {
    setAppliedCamera(camera);
    const keepsZoom = camera.kind === 'center' && camera.zoom === undefined;
    setViewport(keepsZoom ? { ...viewport, center: camera.center } : getViewport(camera, size));
  }

  const panBy = useCallback((deltaX: number, deltaY: number) => {
    setViewport(({ center, metresPerPoint }) => ({
      center: createProjection(center).toLatLon(-deltaX * metresPerPoint, deltaY * metresPerPoint),
      metresPerPoint,
    }));
  }, []);

  const zoomBy = useCallback((scale: number) => {
    setViewport(({ center, metresPerPoint }) => ({
      center,
      metresPerPoint: Math.min(
        getMetresPerPoint(center.lat, MIN_ZOOM),
        Math.max(getMetresPerPoint(center.lat, MAX_MAP_ZOOM), metresPerPoint / scale),
      ),
    }));
  }, []);

  return { viewport, panBy, zoomBy };
}
