import { pairs } from 'd3-array';

import type { Point } from './mercator';

const MIN_CUT_PX = 1.5;

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function resampleLine(line: Point[], spacing: number): Point[] {
  const samples: Point[] = [];
  let offset = 0;
  for (const [from, to] of pairs(line)) {
    const length = getDistance(from, to);
    for (; offset < length; offset += spacing) samples.push(interpolatePoint(from, to, offset / length));
    offset -= length;
  }
  return samples;
}

/** Radial-distance simplification, which keeps both ends. */
export function dropClosePoints(line: Point[], minSpacing: number): Point[] {
  const keptPoints = [line[0]];
  for (let index = 1; index < line.length; index++) {
    const isLast = index === line.length - 1;
    if (isLast || getDistance(keptPoints[keptPoints.length - 1], line[index]) >= minSpacing)
      keptPoints.push(line[index]);
  }
  return keptPoints;
}

function cutCorners(line: Point[], maxCutPx: number): Point[] {
  const points: Point[] = [];
  for (const [from, to] of pairs(line)) {
    const fraction = Math.min(1 / 4, maxCutPx / getDistance(from, to));
    points.push(interpolatePoint(from, to, fraction), interpolatePoint(to, from, fraction));
  }
  const [start, end] = [line[0], line[line.length - 1]];
  return getDistance(start, end) === 0 ? [...points, points[0]] : [start, ...points, end];
}

/** Chaikin's algorithm, limited to `maxCutPx` from each corner so that long straight edges stay straight. */
export function roundCorners(line: Point[], maxCutPx: number): Point[] {
  return maxCutPx < MIN_CUT_PX ? line : roundCorners(cutCorners(line, maxCutPx), maxCutPx / 3);
}
