import { hasChange } from '@/engine/language/changeKinds';
import { getPaceKmh } from '@/engine/routing/estimateMinutes';
import { getSearchRadiusKm, planRoutes } from '@/engine/routing/planRoutes';
import { LENGTH_TOLERANCE } from '@/engine/routing/ranking/lengthGoal';
import type { LatLon } from '@/types/geo';
import type { RouteRequest } from '@/types/route';
import type { CancellationSignal, RoutingQuery, RoutingResult } from '@/types/routing';

import { createNoPathDataFailure, createOfflineFailure, createRoutingFailure } from './reply/searchFailures';
import { TurnCancellation, type TurnContext } from './turn';

export type SearchQuery = Omit<RoutingQuery, 'paceKmh'>;
export type SearchResult = Extract<RoutingResult, { status: 'ok' }>;

/** The offline rule: planning needs a connection, a fresh cache of the area, or the user's choice of the bundle. */
async function isPlanningAllowed(
  { services, changes }: TurnContext,
  center: LatLon,
  radiusKm: number,
): Promise<boolean> {
  return (
    services.isOnline() ||
    hasChange(changes, 'use_bundle') ||
    services.graphCache.hasFreshArea(center, radiusKm)
  );
}

/** True when there is a loop of the right length, which failed only by reusing too much of its path. */
function hasRetracingLoop({ shape, targetDistanceKm }: RouteRequest, result: RoutingResult): boolean {
  if (result.status !== 'failed' || result.reason !== 'no_matching_route' || shape !== 'circular')
    return false;
  const loop = result.alternatives.find((alternative) => alternative.shape === shape);
  return Boolean(
    loop && targetDistanceKm && Math.abs(loop.distanceKm / targetDistanceKm - 1) <= LENGTH_TOLERANCE,
  );
}

/** Rejects with TurnCancellation if `signal` is aborted, and with TurnFailure if there is no route. */
export async function searchOptions(
  context: TurnContext,
  query: SearchQuery,
  signal: CancellationSignal,
): Promise<SearchResult> {
  const { services, settings } = context;
  const { request } = query;
  const radiusKm = getSearchRadiusKm(request);
  if (!(await isPlanningAllowed(context, request.start, radiusKm))) throw createOfflineFailure(context);
  if (signal.aborted) throw new TurnCancellation(request);

  const graph = await services.pathSource.fetchWays(request.start, radiusKm);
  if (graph.edgeCount === 0) throw createNoPathDataFailure(context, request);
  // A failed cache write only affects later offline planning, so it must not fail this search.
  await services.graphCache.recordArea(request.start, radiusKm).catch(() => undefined);

  const routingQuery = { ...query, paceKmh: getPaceKmh(settings, request.activity) };
  let result = await planRoutes(graph, routingQuery, signal);
  if (hasRetracingLoop(request, result))
    result = await planRoutes(graph, { ...routingQuery, acceptClosest: true }, signal);
  if (result.status === 'failed') throw createRoutingFailure(context, query, result);
  if (result.status === 'cancelled') throw new TurnCancellation(request);
  return result;
}
