import { planRoutes } from '@/engine/routing/planRoutes';
import type { PathGraph } from '@/types/graph';
import type { RouteOption, RouteRequest, Waypoint } from '@/types/route';
import type { RoutingQuery, RoutingResult } from '@/types/routing';

import { createTestRequest } from './routeFixtures';
import { toOffset, toPosition, type Offset } from './testGraphs';

/** A 4 km loop from the origin at 4.5 km/h, unless overridden. */
export function createTestQuery(
  request: Partial<RouteRequest> = {},
  query: Partial<RoutingQuery> = {},
): RoutingQuery {
  return { request: createTestRequest({ start: toPosition([0, 0]), ...request }), paceKmh: 4.5, ...query };
}

export function planTestRoutes(
  graph: PathGraph,
  request?: Partial<RouteRequest>,
  query?: Partial<RoutingQuery>,
): Promise<RoutingResult> {
  return planRoutes(graph, createTestQuery(request, query), { aborted: false });
}

/** As `planTestRoutes`, but throws unless the search succeeds. */
export async function planTestOptions(
  graph: PathGraph,
  request?: Partial<RouteRequest>,
  query?: Partial<RoutingQuery>,
): Promise<RouteOption[]> {
  const result = await planTestRoutes(graph, request, query);
  if (result.status !== 'ok') throw new Error(`Expected status "ok", received ${JSON.stringify(result)}`);
  return result.options;
}

export function createWaypoint(name: string, at: Offset, radiusM = 50): Waypoint {
  return { name, ...toPosition(at), radiusM };
}

/** Distance from a point to the nearest vertex of an option's line. */
export function getClosestApproachM({ geometry }: RouteOption, [x, y]: Offset): number {
  return Math.min(...geometry.map(toOffset).map(([pointX, pointY]) => Math.hypot(pointX - x, pointY - y)));
}

/** The segments of an option's line; `key` is the same in both directions. */
export function listSegments({
  geometry,
}: RouteOption): { from: Offset; to: Offset; key: string; lengthM: number }[] {
  const offsets = geometry.map(toOffset);
  return offsets.slice(1).map((to, index) => {
    const from = offsets[index];
    const key = [from, to]
      .map((point) => point.map(Math.round).join())
      .sort()
      .join(' ');
    return { from, to, key, lengthM: Math.hypot(to[0] - from[0], to[1] - from[1]) };
  });
}

function sumLengthKm(segments: { lengthM: number }[]): number {
  return segments.reduce((sum, { lengthM }) => sum + lengthM, 0) / 1000;
}

export function getDrawnLengthKm(option: RouteOption): number {
  return sumLengthKm(listSegments(option));
}

/** Share of `option` that `other` also covers. */
export function getSharedFraction(option: RouteOption, other: RouteOption): number {
  const otherKeys = new Set(listSegments(other).map(({ key }) => key));
  return sumLengthKm(listSegments(option).filter(({ key }) => otherKeys.has(key))) / getDrawnLengthKm(option);
}

/** Share of `option` on a second or later pass. */
export function getRepeatedFraction(option: RouteOption): number {
  const segmentByKey = new Map(listSegments(option).map((segment) => [segment.key, segment]));
  return 1 - sumLengthKm([...segmentByKey.values()]) / getDrawnLengthKm(option);
}
