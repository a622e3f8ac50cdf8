import type { BoundingBox, LatLon, LatLonTuple } from '@/types/geo';

import { createProjection, getMetresPerLonDegree, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './projection';

export function toLatLon(point: LatLonTuple): LatLon {
  return { lat: point[0], lon: point[1] };
}

function getOffsetM(from: LatLon, to: LatLon): { east: number; north: number } {
  return {
    east: (to.lon - from.lon) * getMetresPerLonDegree((from.lat + to.lat) / 2),
    north: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

export function getDistanceM(from: LatLon, to: LatLon): number {
  const { east, north } = getOffsetM(from, to);
  return Math.sqrt(east * east + north * north);
}

/** Degrees clockwise from north, in [0, 360). */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const { east, north } = getOffsetM(from, to);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function offsetPosition(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  return createProjection(from).toLatLon(distanceM * Math.sin(bearing), distanceM * Math.cos(bearing));
}

/** Distance along `line` at each of its points, starting at 0. */
export function getCumulativeDistancesM(line: LatLonTuple[]): number[] {
  let totalM = 0;
  return line.map((point, index) => {
    if (index > 0) totalM += getDistanceM(toLatLon(line[index - 1]), toLatLon(point));
    return totalM;
  });
}

export function getBoundingBox(points: LatLonTuple[], bufferM = 0): BoundingBox {
  let [minLon, minLat, maxLon, maxLat] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    minLat = Math.min(minLat, point[0]);
    maxLat = Math.max(maxLat, point[0]);
    minLon = Math.min(minLon, point[1]);
    maxLon = Math.max(maxLon, point[1]);
  }
  const latBuffer = bufferM / METRES_PER_DEGREE;
  const lonBuffer = bufferM / getMetresPerLonDegree(maxLat);
  return [minLon - lonBuffer, minLat - latBuffer, maxLon + lonBuffer, maxLat + latBuffer];
}

export function getBoundingBoxCenter([minLon, minLat, maxLon, maxLat]: BoundingBox): LatLon {
  return { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
}
