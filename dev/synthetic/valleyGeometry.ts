import { convertGridToLatLon } from '@/engine/geo/gridReference';
import type { LatLon } from '@/types/geo';

import { LAKE, type STREAMS, type ValleyPoint } from './valleyLayout';

/** A corner of four 10 km National Grid squares in inland England. */
export const VALLEY_CENTER = { easting: 410_000, northing: 360_000 };

const MEANDER_DECAY_M = 300;

// The sine terms in this file only make the shapes look natural; their constants are arbitrary metres.

/** Northing of the valley's axis, relative to `VALLEY_CENTER`. */
export function getAxisOffsetM(x: number): number {
  return 850 * Math.sin(x / 3300 + 0.4) + 170 * Math.sin(x / 1150);
}

/**
 * Bends the straight line y = 0 into a meandering river. The mapping is continuous and one-to-one,
 * so ways cross each other or the river only where they do in valley coordinates.
 */
export function convertValleyToLatLon({ x, y }: ValleyPoint): LatLon {
  const meanderM = 55 * Math.sin(x / 170 + 1.5 * Math.sin(x / 610)) + 45 * Math.sin(x / 390);
  const northM = y + getAxisOffsetM(x) + meanderM * Math.exp(-Math.abs(y) / MEANDER_DECAY_M);
  return convertGridToLatLon(VALLEY_CENTER.easting + x, VALLEY_CENTER.northing + northM);
}

export function getSeparationM(from: ValleyPoint, to: ValleyPoint): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** Zero beyond the ends of the lake. */
export function getLakeHalfWidthM(x: number): number {
  const fraction = (x - LAKE.x) / LAKE.halfLengthM;
  return LAKE.halfWidthM * Math.max(0, 1 - fraction ** 2) ** 0.7 * (1 + 0.14 * Math.sin(x / 230));
}

export function getStreamX({ mouthX, slant }: (typeof STREAMS)[number], y: number): number {
  const distanceM = Math.abs(y);
  return mouthX + slant * distanceM + 190 * (Math.sin(distanceM / 780 + mouthX) - Math.sin(mouthX));
}

/** Evenly spaced values from `start` to `end`, both included, about `step` apart. */
export function createRange(start: number, end: number, step: number): number[] {
  const stepCount = Math.max(1, Math.round(Math.abs(end - start) / step));
  return Array.from({ length: stepCount + 1 }, (_, index) => start + ((end - start) * index) / stepCount);
}
