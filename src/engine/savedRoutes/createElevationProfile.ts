import { nice, ticks } from 'd3-array';

import { convertFromKm, METRES_PER_FOOT } from '@/engine/format/units';
import { getCumulativeDistancesM } from '@/engine/geo/measure';
import type { LatLonTuple } from '@/types/geo';
import type { Units } from '@/types/settings';

/** The height axis spans at least this, so that a towpath does not look like a mountain. */
const MIN_HEIGHT_RANGE_M = 60;
const HEIGHT_TICK_COUNT = 3;
const DISTANCE_TICK_COUNT = 3;

interface AxisTick {
  label: string;
  position: number;
}

/** Positions are fractions of an axis: 0 at the origin and 1 at the far end. */
export interface ElevationProfile {
  points: { x: number; y: number }[];
  distanceTicks: AxisTick[];
  heightTicks: AxisTick[];
  lowestM: number;
  highestM: number;
}

export function createElevationProfile(
  geometry: LatLonTuple[],
  elevation: number[],
  units: Units,
): ElevationProfile {
  const distances = getCumulativeDistancesM(geometry).map((distanceM) =>
    convertFromKm(distanceM / 1000, units),
  );
  const totalDistance = distances[distances.length - 1];

  const heightUnit = units === 'mi' ? { label: 'ft', metres: METRES_PER_FOOT } : { label: 'm', metres: 1 };
  const lowestM = Math.min(...elevation);
  const highestM = Math.max(...elevation);
  const [axisMin, axisMax] = nice(
    lowestM / heightUnit.metres,
    Math.max(highestM, lowestM + MIN_HEIGHT_RANGE_M) / heightUnit.metres,
    HEIGHT_TICK_COUNT,
  );
  const scaleHeight = (height: number): number => (height - axisMin) / (axisMax - axisMin);

  return {
    points: elevation.map((heightM, index) => ({
      x: distances[index] / totalDistance,
      y: scaleHeight(heightM / heightUnit.metres),
    })),
    distanceTicks: ticks(0, totalDistance, DISTANCE_TICK_COUNT).map((distance) => ({
      label: distance === 0 ? '0' : `${distance} ${units}`,
      position: distance / totalDistance,
    })),
    heightTicks: ticks(axisMin, axisMax, HEIGHT_TICK_COUNT).map((height) => ({
      label: `${height} ${heightUnit.label}`,
      position: scaleHeight(height),
    })),
    lowestM,
    highestM,
  };
}
