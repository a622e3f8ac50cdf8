import { useState } from 'react';

import { getBoundingBox, getDistanceM } from '@/engine/geo/measure';
import { useStoreState } from '@/hooks/useAppContext';
import type { LatLon, LatLonTuple } from '@/types/geo';
import type { MapCamera, MapPadding } from '@/types/map';

const FOLLOW_ZOOM = 16;
/** Smaller movements leave the camera still, so that a resting phone does not redraw the map. */
const MIN_CAMERA_MOVE_M = 5;
/** Beyond this distance from the start, the route would be off screen at `FOLLOW_ZOOM`. */
const MAX_FOLLOW_APPROACH_M = 200;

interface CameraState {
  camera: MapCamera;
  isFollowing: boolean;
  /** The position that `camera` was computed for; null forces a new camera. */
  followedPosition: LatLon | null;
  mapKey: string;
}

interface FollowCamera extends Pick<CameraState, 'camera' | 'isFollowing'> {
  startFollowing(): void;
  stopFollowing(): void;
  showWholeRoute(): void;
}

/** `mapKey` changes when a different map is mounted, which then needs the zoom again. */
export function useFollowCamera(geometry: LatLonTuple[], padding: MapPadding, mapKey: string): FollowCamera {
  const position = useStoreState('navigation', (state) => state.session?.lastFix);
  const target = useStoreState('navigation', (state) => state.guidance?.target);

  const fitPoints = (points: LatLonTuple[]): MapCamera => ({
    kind: 'bounds',
    bbox: getBoundingBox(points),
    padding,
  });
  const [state, setState] = useState<CameraState>(() => ({
    camera: fitPoints(geometry),
    isFollowing: true,
    followedPosition: null,
    mapKey,
  }));
  const updateState = (changes: Partial<CameraState>): void => setState({ ...state, ...changes });
  const followedPosition = state.mapKey === mapKey ? state.followedPosition : null;

  function getFollowCamera(center: LatLon): MapCamera {
    if (target?.kind === 'start' && target.distanceM > MAX_FOLLOW_APPROACH_M) {
      return fitPoints([geometry[0], [center.lat, center.lon]]);
    }
    const keepsUserZoom = followedPosition !== null && state.camera.kind === 'center';
    return { kind: 'center', center, zoom: keepsUserZoom ? undefined : FOLLOW_ZOOM };
  }

  if (
    state.isFollowing &&
    position &&
    (!followedPosition || getDistanceM(followedPosition, position) >= MIN_CAMERA_MOVE_M)
  ) {
    updateState({ camera: getFollowCamera(position), followedPosition: position, mapKey });
  }

  return {
    camera: state.camera,
    isFollowing: state.isFollowing,
    startFollowing: () =>
      updateState({ camera: fitPoints(geometry), isFollowing: true, followedPosition: null }),
    stopFollowing() {
      if (state.isFollowing) updateState({ isFollowing: false });
    },
    showWholeRoute: () => updateState({ camera: fitPoints(geometry), isFollowing: false }),
  };
}
