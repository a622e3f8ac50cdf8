import { getDistanceM } from '@/engine/geo/measure';
import type { PathGraph } from '@/types/graph';
import type { RouteRequest } from '@/types/route';
import type { CancellationSignal, RoutingQuery, RoutingResult } from '@/types/routing';

import { computeEdgeCosts } from './costs/edgeCosts';
import { explainFailure } from './explainFailure';
import { indexNodeFeatures } from './network/nodeFeatures';
import { snapStart } from './network/snapStart';
import { nameOptions } from './option/nameOptions';
import { findNearestCarPark } from './option/nearestCarPark';
import { MAX_TARGET_KM, MIN_TARGET_KM } from './ranking/lengthGoal';
import type { SearchContext } from './searchContext';
import type { SearchOutcome } from './searchRoutes';
import { searchWithFallbacks } from './searchWithFallbacks';
import { findEncircledLake, findFurthestWaypoint } from './stops/requiredStops';
import { createYieldIfDue, SearchCancelledError, type YieldIfDue } from './yielding';

const SEARCH_MARGIN_KM = 1;
/** Paths to a waypoint may swing this far beyond it, relative to its distance from the start. */
const WAYPOINT_RADIUS_FACTOR = 1.3;

/** Radius of the graph that `planRoutes` needs, round the request's start. */
export function getSearchRadiusKm(request: RouteRequest): number {
  const targetRadiusKm = Math.max(request.targetDistanceKm ?? MIN_TARGET_KM, request.bounds.minKm ?? 0) / 2;
  const waypointRadiusKm = (findFurthestWaypoint(request)?.distanceKm ?? 0) * WAYPOINT_RADIUS_FACTOR;
  const lake = findEncircledLake(request);
  const farShoreKm = lake ? (getDistanceM(request.start, lake) + lake.radiusM) / 1000 : 0;
  return (
    Math.min(Math.max(targetRadiusKm, waypointRadiusKm, farShoreKm), MAX_TARGET_KM / 2) + SEARCH_MARGIN_KM
  );
}

async function completeOptions({
  context,
  options: drafts,
  anchoredOption,
}: SearchOutcome): Promise<RoutingResult> {
  const requestId = context.request.id;
  const names = await nameOptions(context, drafts);
  const nearestCarPark = findNearestCarPark(context);
  const options = drafts.map((draft, index) => ({
    ...draft,
    id: `${requestId}-${index}`,
    requestId,
    name: names[index],
    nearestCarPark,
  }));
  const anchoredOptionId = options.find((_, index) => drafts[index] === anchoredOption)?.id ?? null;
  return { status: 'ok', options, anchoredOptionId };
}

async function runSearch(
  graph: PathGraph,
  query: RoutingQuery,
  yieldIfDue: YieldIfDue,
): Promise<RoutingResult> {
  const { request, paceKmh } = query;
  const radiusKm = getSearchRadiusKm(request);
  const waypoint = findFurthestWaypoint(request);
  if (waypoint && waypoint.distanceKm - waypoint.radiusM / 1000 > radiusKm - SEARCH_MARGIN_KM) {
    return {
      status: 'failed',
      reason: 'waypoint_too_far',
      name: waypoint.name,
      minimumKm: Math.ceil(waypoint.distanceKm * 2),
    };
  }

  const snapped = await snapStart(graph, request.start, radiusKm * 1000, yieldIfDue);
  if (!snapped) return { status: 'failed', reason: 'no_path_near_start' };
  const edgeCosts = await computeEdgeCosts(snapped.network.graph, request, yieldIfDue);
  const nodeFeatures = indexNodeFeatures(snapped.network.graph);
  const context: SearchContext = { ...snapped, request, paceKmh, edgeCosts, nodeFeatures, yieldIfDue };

  const outcome = await searchWithFallbacks(context, query);
  if ('reason' in outcome) return { status: 'failed', ...outcome };
  if (outcome.options.length === 0)
    return { status: 'failed', ...(await explainFailure(outcome.context, query, outcome.stops)) };
  return completeOptions(outcome);
}

/** Finds up to three routes. The same graph and query always give the same routes. */
export async function planRoutes(
  graph: PathGraph,
  query: RoutingQuery,
  signal: CancellationSignal,
): Promise<RoutingResult> {
  try {
    return await runSearch(graph, query, createYieldIfDue(signal));
  } catch (error) {
    if (error instanceof SearchCancelledError) return { status: 'cancelled' };
    throw error;
  }
}
