import { getDistanceM } from '@/engine/geo/measure';
import type { RouteRequest, RouteShape, Waypoint } from '@/types/route';
import type { RoutingFailure, RoutingQuery } from '@/types/routing';

import { createLengthGoal, MAX_TARGET_KM, MIN_TARGET_KM, STRICT_TOLERANCE } from './ranking/lengthGoal';
import { findUnpaddedPath } from './search/stems';
import type { SearchContext } from './searchContext';
import { searchRoutes } from './searchRoutes';
import { getRouteLengthKm, type StopPlan } from './stops/planStops';
import { listRequiredWaypoints } from './stops/requiredStops';

const SHAPES: RouteShape[] = ['circular', 'out_and_back'];

export function findFurthestWaypoint(request: RouteRequest): (Waypoint & { distanceKm: number }) | undefined {
  return listRequiredWaypoints(request)
    .map((waypoint) => ({ ...waypoint, distanceKm: getDistanceM(request.start, waypoint) / 1000 }))
    .sort((a, b) => b.distanceKm - a.distanceKm)[0];
}

/** Length of the first option that a request for this shape and length gets with `acceptClosest`. */
async function findClosestKm(
  context: SearchContext,
  query: RoutingQuery,
  shape: RouteShape,
  targetDistanceKm: number,
): Promise<number | undefined> {
  const request = { ...context.request, shape, targetDistanceKm, targetMinutes: null };
  const { paceKmh, excludedOptions } = query;
  const outcome = await searchRoutes(
    { ...context, request },
    { request, paceKmh, excludedOptions, acceptClosest: true },
  );
  return 'reason' in outcome ? undefined : outcome.options[0]?.distanceKm;
}

async function findAlternativeKm(
  context: SearchContext,
  query: RoutingQuery,
  shape: RouteShape,
  targetKm: number,
): Promise<number | undefined> {
  const closestKm = await findClosestKm(context, query, shape, targetKm);
  if (closestKm === undefined) return undefined;
  const distanceKm = Math.min(Math.max(Math.round(closestKm * 10) / 10, MIN_TARGET_KM), MAX_TARGET_KM);
  const isConfirmed =
    distanceKm === targetKm || (await findClosestKm(context, query, shape, distanceKm)) !== undefined;
  return isConfirmed ? distanceKm : undefined;
}

/** Says why a search found nothing, and what would succeed instead. */
export async function explainFailure(
  context: SearchContext,
  query: RoutingQuery,
  stops: StopPlan,
): Promise<RoutingFailure> {
  const waypoint = findFurthestWaypoint(context.request);
  if (waypoint) {
    const shortestPath = await findUnpaddedPath(context, { ...stops.requiredItinerary, approach: 'direct' });
    const minimumKm = Math.ceil(getRouteLengthKm(context, shortestPath) * 10) / 10;
    const { maxLengthM } = createLengthGoal(context, stops.targetKm, STRICT_TOLERANCE);
    if (minimumKm * 1000 > maxLengthM) return { reason: 'waypoint_too_far', name: waypoint.name, minimumKm };
  }

  const alternatives = [];
  for (const shape of SHAPES) {
    const distanceKm = await findAlternativeKm(context, query, shape, stops.targetKm);
    if (distanceKm !== undefined) alternatives.push({ shape, distanceKm });
  }
  return { reason: 'no_matching_route', alternatives };
}
