import type { LatLon } from '@/types/geo';

/** One degree of arc on a sphere of the Earth's mean radius. */
export const METRES_PER_DEGREE = 111_195;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Equirectangular projection to metres east (x) and north (y) of an origin. */
export interface Projection {
  toX(lon: number): number;
  toY(lat: number): number;
  toLatLon(x: number, y: number): LatLon;
}

export function getMetresPerLonDegree(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function createProjection(origin: LatLon): Projection {
  const metresPerLonDegree = getMetresPerLonDegree(origin.lat);
  return {
    toX: (lon) => (lon - origin.lon) * metresPerLonDegree,
    toY: (lat) => (lat - origin.lat) * METRES_PER_DEGREE,
    toLatLon: (x, y) => ({
      lat: origin.lat + y / METRES_PER_DEGREE,
      lon: origin.lon + x / metresPerLonDegree,
    }),
  };
}
