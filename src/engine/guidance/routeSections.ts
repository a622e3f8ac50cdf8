import type { LatLonTuple } from '@/types/geo';

import type { RouteIndex } from './routeIndex';

/** Reduces a distance along the closed route to [0, lengthM). */
export function wrapDistance(route: RouteIndex, alongM: number): number {
  return ((alongM % route.lengthM) + route.lengthM) % route.lengthM;
}

function findSegmentIndex({ cumulativeM }: RouteIndex, alongM: number): number {
  let low = 0;
  let high = cumulativeM.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (cumulativeM[middle] <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** `alongM` may be negative or exceed the route's length. */
export function getPointAt(route: RouteIndex, alongM: number): LatLonTuple {
  const { points, cumulativeM } = route;
  const wrappedM = wrapDistance(route, alongM);
  const index = findSegmentIndex(route, wrappedM);
  const fraction = (wrappedM - cumulativeM[index]) / (cumulativeM[index + 1] - cumulativeM[index]);
  const from = points[index];
  const to = points[index + 1];
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** The section of `lengthM`, at most one lap, that starts at `fromM`. It may cross the route's start. */
export function sliceRoute(route: RouteIndex, fromM: number, lengthM: number): LatLonTuple[] {
  const startM = wrapDistance(route, fromM);
  const endM = startM + lengthM;
  const firstIndex = findSegmentIndex(route, startM) + 1;
  return [
    getPointAt(route, startM),
    ...route.points.slice(firstIndex, findSegmentIndex(route, endM) + 1),
    ...(endM > route.lengthM ? route.points.slice(0, findSegmentIndex(route, endM - route.lengthM) + 1) : []),
    getPointAt(route, endM),
  ];
}
