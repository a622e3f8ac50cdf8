import Flatbush from 'flatbush';

import { getCumulativeDistancesM, toLatLon } from '@/engine/geo/measure';
import { createProjection, type Projection } from '@/engine/geo/projection';
import type { LatLonTuple } from '@/types/geo';
import type { RouteData } from '@/types/route';

/** A route prepared for spatial queries. Every route is closed: it ends where it starts. */
export interface RouteIndex {
  points: LatLonTuple[];
  cumulativeM: number[];
  lengthM: number;
  /** Length of the opening section that the route retraces at its end; half of an out-and-back. */
  retracedM: number;
  expectedSpeedMps: number;
  projection: Projection;
  pointX: number[];
  pointY: number[];
  /** Item `i` is the segment from point `i` to point `i + 1`. */
  segmentTree: Flatbush;
}

function isSamePoint(first: LatLonTuple, second: LatLonTuple): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

function findLastRetracedIndex(points: LatLonTuple[]): number {
  const lastIndex = points.length - 1;
  let index = 1;
  while (index <= lastIndex / 2 && isSamePoint(points[index], points[lastIndex - index])) index++;
  return index - 1;
}

function buildSegmentTree(pointX: number[], pointY: number[]): Flatbush {
  const tree = new Flatbush(pointX.length - 1);
  for (let index = 1; index < pointX.length; index++) {
    tree.add(
      Math.min(pointX[index - 1], pointX[index]),
      Math.min(pointY[index - 1], pointY[index]),
      Math.max(pointX[index - 1], pointX[index]),
      Math.max(pointY[index - 1], pointY[index]),
    );
  }
  tree.finish();
  return tree;
}

export function createRouteIndex(route: Pick<RouteData, 'geometry' | 'estMinutes'>): RouteIndex {
  const { geometry, estMinutes } = route;
  const points = geometry.filter((point, index) => index === 0 || !isSamePoint(point, geometry[index - 1]));
  const cumulativeM = getCumulativeDistancesM(points);
  const lengthM = cumulativeM[points.length - 1];
  const projection = createProjection(toLatLon(points[0]));
  const pointX = points.map((point) => projection.toX(point[1]));
  const pointY = points.map((point) => projection.toY(point[0]));
  return {
    points,
    cumulativeM,
    lengthM,
    retracedM: cumulativeM[findLastRetracedIndex(points)],
    expectedSpeedMps: lengthM / (estMinutes * 60),
    projection,
    pointX,
    pointY,
    segmentTree: buildSegmentTree(pointX, pointY),
  };
}
