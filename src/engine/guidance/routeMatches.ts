import type { LatLon } from '@/types/geo';

import type { RouteIndex } from './routeIndex';

/** The projection of a position onto the route. */
export interface RouteMatch {
  alongM: number;
  /** Distance from the position to the route. */
  offsetM: number;
}

/** Unclamped: below 0 before the segment's start and above 1 past its end. */
function getSegmentFraction(route: RouteIndex, segmentIndex: number, x: number, y: number): number {
  const startX = route.pointX[segmentIndex];
  const startY = route.pointY[segmentIndex];
  const deltaX = route.pointX[segmentIndex + 1] - startX;
  const deltaY = route.pointY[segmentIndex + 1] - startY;
  return ((x - startX) * deltaX + (y - startY) * deltaY) / (deltaX * deltaX + deltaY * deltaY);
}

function interpolateAt(values: number[], index: number, fraction: number): number {
  return values[index] + (values[index + 1] - values[index]) * fraction;
}

function matchSegment(route: RouteIndex, segmentIndex: number, x: number, y: number): RouteMatch {
  const fraction = Math.min(1, Math.max(0, getSegmentFraction(route, segmentIndex, x, y)));
  return {
    alongM: interpolateAt(route.cumulativeM, segmentIndex, fraction),
    offsetM: Math.hypot(
      x - interpolateAt(route.pointX, segmentIndex, fraction),
      y - interpolateAt(route.pointY, segmentIndex, fraction),
    ),
  };
}

/** A minimum at a vertex is attributed to the segment that starts there. */
function hasLocalMinimum(route: RouteIndex, segmentIndex: number, x: number, y: number): boolean {
  const fraction = getSegmentFraction(route, segmentIndex, x, y);
  if (fraction >= 1) return segmentIndex === route.points.length - 2;
  return fraction > 0 || segmentIndex === 0 || getSegmentFraction(route, segmentIndex - 1, x, y) >= 1;
}

/** Every local minimum of the distance to the route within `radiusM`, nearest first. */
export function findMatches(route: RouteIndex, position: LatLon, radiusM: number): RouteMatch[] {
  const x = route.projection.toX(position.lon);
  const y = route.projection.toY(position.lat);
  return route.segmentTree
    .neighbors(x, y, Infinity, radiusM)
    .filter((segmentIndex) => hasLocalMinimum(route, segmentIndex, x, y))
    .map((segmentIndex) => matchSegment(route, segmentIndex, x, y))
    .filter((match) => match.offsetM <= radiusM)
    .sort((first, second) => first.offsetM - second.offsetM);
}

export function findNearestMatch(route: RouteIndex, position: LatLon): RouteMatch {
  const x = route.projection.toX(position.lon);
  const y = route.projection.toY(position.lat);
  // The tree ranks bounding boxes, so its first result only gives an upper bound on the distance.
  const upperBound = matchSegment(route, route.segmentTree.neighbors(x, y, 1)[0], x, y);
  return findMatches(route, position, upperBound.offsetM)[0] ?? upperBound;
}
