import { getMetresPerLonDegree, METRES_PER_DEGREE } from '@/engine/geo/projection';
import { UNITS_PER_DEGREE } from '@/engine/graph/cellGrid';

/** The cosine changes by under 0.01% within a band of 2^8 units. */
const BAND_SHIFT = 8;

const METRES_PER_LON_UNIT_BY_BAND = Float64Array.from(
  { length: ((90 * UNITS_PER_DEGREE) >> BAND_SHIFT) + 1 },
  (_, band) => getMetresPerLonDegree(((band + 0.5) * 2 ** BAND_SHIFT) / UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
);

export const METRES_PER_LAT_UNIT = METRES_PER_DEGREE / UNITS_PER_DEGREE;

export function getMetresPerLonUnit(latUnits: number): number {
  return METRES_PER_LON_UNIT_BY_BAND[Math.abs(latUnits) >> BAND_SHIFT];
}

export function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

export function toDegrees(units: number): number {
  return units / UNITS_PER_DEGREE;
}
