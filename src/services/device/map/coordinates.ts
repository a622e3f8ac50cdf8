import type { LatLng, Region } from 'react-native-maps';

import { getMetresPerLonDegree, METRES_PER_DEGREE } from '@/engine/geo/projection';
import { getViewport, type ViewSize } from '@/engine/geo/viewport';
import type { LatLon } from '@/types/geo';
import type { MapCamera } from '@/types/map';

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

/** A region sets the scale on both platforms, whereas a camera takes `zoom` on Android and `altitude` on iOS. */
export function getRegion(camera: MapCamera, size: ViewSize): Region {
  const { center, metresPerPoint } = getViewport(camera, size);
  return {
    ...toLatLng(center),
    latitudeDelta: (size.height * metresPerPoint) / METRES_PER_DEGREE,
    longitudeDelta: (size.width * metresPerPoint) / getMetresPerLonDegree(center.lat),
  };
}
