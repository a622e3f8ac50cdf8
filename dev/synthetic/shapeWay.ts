import type { NoiseFunction2D } from 'simplex-noise';

import { crossesRiver } from './createJunctionMesh';
import { FORD_X } from './plannedRoutes';
import type { ValleyWay } from './valleyFeatures';
import { createRange, getSeparationM } from './valleyGeometry';
import type { ValleyPoint } from './valleyLayout';

const POINT_SPACING_M = 30;
const NOISE_WAVELENGTH_M = 330;
/** Largest displacement of an unnamed way from its curve, as a share of the distance between junctions. */
const NOISE_AMPLITUDE_RATIO = 0.04;
const FORD_TOLERANCE_M = 20;

function getDirection(from: ValleyPoint, to: ValleyPoint): ValleyPoint {
  const lengthM = getSeparationM(from, to);
  return { x: (to.x - from.x) / lengthM, y: (to.y - from.y) / lengthM };
}

/** Evaluates the cubic Hermite spline of `points` at `fraction` of the segment that starts at `index`. */
function getSplinePoint(points: ValleyPoint[], index: number, fraction: number): ValleyPoint {
  const [start, end] = points.slice(index, index + 2);
  const startDirection = getDirection(points[index - 1] ?? start, end);
  const endDirection = getDirection(start, points[index + 2] ?? end);
  const tangentWeight = getSeparationM(start, end) * fraction * (1 - fraction);
  const interpolateAxis = (axis: 'x' | 'y'): number =>
    start[axis] +
    (end[axis] - start[axis]) * fraction ** 2 * (3 - 2 * fraction) +
    tangentWeight * (startDirection[axis] * (1 - fraction) - endDirection[axis] * fraction);
  return { x: interpolateAxis('x'), y: interpolateAxis('y') };
}

/** Adds points on a smooth, slightly irregular curve between the junctions of a way. */
export function interpolateCurve({ points, tags }: ValleyWay, getNoise: NoiseFunction2D): ValleyWay {
  const amplitudeRatio = tags.name ? 0 : NOISE_AMPLITUDE_RATIO;
  const curve = points.slice(1).flatMap((end, index) => {
    const lengthM = getSeparationM(points[index], end);
    const fractions = createRange(0, 1, POINT_SPACING_M / lengthM).slice(1, -1);
    const innerPoints = fractions.map((fraction) => {
      const { x, y } = getSplinePoint(points, index, fraction);
      const amplitudeM = amplitudeRatio * lengthM * Math.sin(Math.PI * fraction);
      return {
        x: x + amplitudeM * getNoise(x / NOISE_WAVELENGTH_M, y / NOISE_WAVELENGTH_M),
        y: y + amplitudeM * getNoise(y / NOISE_WAVELENGTH_M, x / NOISE_WAVELENGTH_M),
      };
    });
    return [...innerPoints, end];
  });
  return { points: [points[0], ...curve], tags };
}

/** Makes each segment that crosses the river a way of its own, tagged as a bridge or the ford. */
export function splitAtRiver({ points, tags }: ValleyWay): ValleyWay[] {
  const endIndex = points.findIndex((point, index) => index > 0 && crossesRiver(points[index - 1], point));
  if (endIndex === -1) return [{ points, tags }];
  const crossingKey = Math.abs(points[endIndex].x - FORD_X) < FORD_TOLERANCE_M ? 'ford' : 'bridge';
  return [
    { points: points.slice(0, endIndex), tags },
    { points: points.slice(endIndex - 1, endIndex + 1), tags: { ...tags, [crossingKey]: 'yes' } },
    ...splitAtRiver({ points: points.slice(endIndex), tags }),
  ].filter((way) => way.points.length > 1);
}
