import { createNoise2D } from 'simplex-noise';

import { getLakeHalfWidthM, getSeparationM, getStreamX } from './valleyGeometry';
import { HILLS, LAKE, STREAMS, VALLEY_HALF_WIDTH_M, type ValleyPoint } from './valleyLayout';

export type HeightField = (point: ValleyPoint) => number;

/** Terrain continues past the paths and descends to a plain, so that the map has no visible edge. */
export const TERRAIN_HALF_WIDTH_M = 20_000;

const PLAIN_RADIUS_M = 18_500;
const FLOOR_HEIGHT_M = 124;
const FLOOR_GRADIENT = 0.003;
const FLOOR_HALF_WIDTH_M = 120;
const MOOR_RISE_M = 210;
const MOOR_DISTANCE_M = 2600;
const SIDE_VALLEY_HALF_WIDTH_M = 750;
const SIDE_VALLEY_DEPTH_RATIO = 0.8;
const WARP = { wavelengthM: 2100, maxDistanceM: 260, growthRate: 0.2 };
const NOISE_OCTAVES = [
  { wavelengthM: 3600, amplitude: 0.13 },
  { wavelengthM: 1500, amplitude: 0.085 },
  { wavelengthM: 620, amplitude: 0.03 },
  { wavelengthM: 260, amplitude: 0.008 },
];

function getSmoothstep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** The share of the relief that remains after the streams have cut their side valleys. */
function getUnerodedRatio({ x, y }: ValleyPoint): number {
  let ratio = 1;
  for (const stream of STREAMS) {
    const upstreamFraction = y / stream.sourceY;
    if (upstreamFraction < 0) continue;
    const depthRatio = SIDE_VALLEY_DEPTH_RATIO * (1 - getSmoothstep(0, 1.35, upstreamFraction));
    ratio *= 1 - depthRatio * Math.exp(-Math.abs(x - getStreamX(stream, y)) / SIDE_VALLEY_HALF_WIDTH_M);
  }
  return ratio;
}

function getReliefM(point: ValleyPoint): number {
  const floorDistanceM = Math.abs(point.y) - FLOOR_HALF_WIDTH_M;
  let reliefM = MOOR_RISE_M;
  for (const hill of HILLS) {
    reliefM += hill.riseM * Math.exp(-((getSeparationM(point, hill) / hill.radiusM) ** 2));
  }
  return reliefM * getSmoothstep(getLakeHalfWidthM(point.x), MOOR_DISTANCE_M, floorDistanceM);
}

/** Returns a function from position to metres above sea level. */
export function createHeightField(random: () => number): HeightField {
  const getNoise = createNoise2D(random);
  return (point) => {
    let roughness = 1;
    for (const { wavelengthM, amplitude } of NOISE_OCTAVES) {
      roughness += amplitude * getNoise(point.x / wavelengthM, point.y / wavelengthM);
    }
    // The floor is level upstream of the lake's outflow, so that no contour crosses the water.
    const floorM = FLOOR_HEIGHT_M - FLOOR_GRADIENT * Math.max(point.x, LAKE.x + LAKE.halfLengthM);
    // Displacing the point gives the hills spurs and hollows; the valley floor stays in position.
    const warpM = Math.min(WARP.maxDistanceM, WARP.growthRate * Math.abs(point.y));
    const [noiseX, noiseY] = [point.x / WARP.wavelengthM, point.y / WARP.wavelengthM];
    const warpedPoint = {
      x: point.x + warpM * getNoise(noiseX, noiseY),
      y: point.y + warpM * getNoise(noiseY, noiseX),
    };
    const heightM = floorM + getReliefM(warpedPoint) * getUnerodedRatio(point) * roughness;
    const plainRatio = getSmoothstep(
      VALLEY_HALF_WIDTH_M,
      PLAIN_RADIUS_M,
      getSeparationM(point, { x: 0, y: 0 }),
    );
    return heightM * (1 - plainRatio);
  };
}
