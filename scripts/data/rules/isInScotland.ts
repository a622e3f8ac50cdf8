import { isInsideRing } from '@/engine/geo/polygon';
import type { LatLon } from '@/types/geo';

const SOUTHERNMOST_LAT = 54.5;

/** Longitude and latitude pairs from the Solway to Berwick, accurate to about 1 km. */
// prettier-ignore
const LAND_BORDER = [
  -3.057, 54.985,  -3.047, 55.005,  -3.028, 55.035,  -3.05, 55.052,  -2.96, 55.05,  -2.935, 55.07,
  -2.895, 55.08,  -2.86, 55.11,  -2.825, 55.138,  -2.785, 55.143,  -2.705, 55.174,  -2.668, 55.22,
  -2.63, 55.224,  -2.612, 55.247,  -2.646, 55.26,  -2.61, 55.284,  -2.56, 55.317,  -2.52, 55.323,
  -2.475, 55.355,  -2.415, 55.359,  -2.378, 55.349,  -2.337, 55.367,  -2.335, 55.408,  -2.26, 55.433,
  -2.23, 55.429,  -2.166, 55.468,  -2.202, 55.476,  -2.229, 55.51,  -2.24, 55.556,  -2.289, 55.58,
  -2.31, 55.628,  -2.336, 55.632,  -2.305, 55.647,  -2.235, 55.642,  -2.245, 55.656,  -2.217, 55.675,
  -2.167, 55.706,  -2.177, 55.719,  -2.15, 55.724,  -2.142, 55.74,  -2.107, 55.76,  -2.086, 55.762,
  -2.086, 55.793,  -2.034, 55.811,
];

/** Continues at sea, anticlockwise around the islands and between Kintyre and Antrim. */
// prettier-ignore
const SEA_BORDER = [
  0, 56,  0, 61.2,  -9.5, 61.2,  -9.5, 56,  -6.4, 55.45,  -5.98, 55.28,  -5.1, SOUTHERNMOST_LAT,
  -4, SOUTHERNMOST_LAT,  -3.4, 54.94,  -3.2, 54.963,  -3.12, 54.955,
];

const SCOTLAND_RING = [...LAND_BORDER, ...SEA_BORDER];

export function isInScotland(position: LatLon): boolean {
  return position.lat > SOUTHERNMOST_LAT && isInsideRing(position, SCOTLAND_RING);
}
