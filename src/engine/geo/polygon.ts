import type { LatLon } from '@/types/geo';

/** Ray casting. `ring` holds interleaved longitudes and latitudes, and need not repeat its first vertex. */
export function isInsideRing(position: LatLon, ring: ArrayLike<number>): boolean {
  const { lat, lon } = position;
  let isInside = false;
  for (let index = 0, previous = ring.length - 2; index < ring.length; previous = index, index += 2) {
    const fromLat = ring[previous + 1];
    const toLat = ring[index + 1];
    if (fromLat > lat === toLat > lat) continue;
    const fraction = (lat - fromLat) / (toLat - fromLat);
    if (lon < ring[previous] + fraction * (ring[index] - ring[previous])) isInside = !isInside;
  }
  return isInside;
}
