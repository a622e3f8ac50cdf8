import type { RoutingFailure, RoutingQuery } from '@/types/routing';

import { listAlternativeStarts } from './alternativeStarts';
import type { DraftOption } from './option/buildOption';
import type { SearchContext } from './searchContext';
import { searchRoutes, type SearchOutcome } from './searchRoutes';
import { planStops } from './stops/planStops';
import { findEncircledLake } from './stops/requiredStops';

/** When the shape is left open, a loop may be this much longer than the out-and-back route. */
const MAX_LOOP_EXCESS_KM = 2.5;

function getFirstOption(outcome: SearchOutcome | RoutingFailure): DraftOption | undefined {
  return 'reason' in outcome ? undefined : outcome.options[0];
}

/** Loops if they are nearly as short as the out-and-back route and retrace little; otherwise that route. */
async function searchEitherShape(
  context: SearchContext,
  query: RoutingQuery,
): Promise<SearchOutcome | RoutingFailure> {
  const outAndBack = await searchRoutes(context, {
    ...query,
    request: { ...query.request, shape: 'out_and_back' },
  });
  const outAndBackKm = getFirstOption(outAndBack)?.distanceKm;
  if (outAndBackKm === undefined) return searchRoutes(context, query);

  const maxLoopKm = outAndBackKm + MAX_LOOP_EXCESS_KM;
  const loopStops = await planStops({ ...context, request: query.request });
  if ('reason' in loopStops || loopStops.targetKm > maxLoopKm) return outAndBack;
  const loops = await searchRoutes(context, query);
  const loop = getFirstOption(loops);
  const isLoopSuitable =
    loop && loop.distanceKm <= maxLoopKm && loop.notes.every(({ kind }) => kind !== 'repeated_path');
  return isLoopSuitable ? loops : outAndBack;
}

async function searchNearStart(
  context: SearchContext,
  query: RoutingQuery,
): Promise<SearchOutcome | RoutingFailure> {
  const outcome = await searchRoutes(context, query);
  if ('reason' in outcome || getFirstOption(outcome)) return outcome;
  for (const startNode of await listAlternativeStarts(outcome.context)) {
    const movedOutcome = await searchRoutes({ ...context, startNode }, query);
    if (getFirstOption(movedOutcome)) return movedOutcome;
  }
  return outcome;
}

/**
 * As `searchRoutes`, but where that would fail or give a poor result, it passes a lake instead of circling it,
 * changes the shape if `query.acceptOutAndBack` is set, or moves the start a little.
 */
export async function searchWithFallbacks(
  context: SearchContext,
  query: RoutingQuery,
): Promise<SearchOutcome | RoutingFailure> {
  const { request } = query;
  if (findEncircledLake(request)) {
    const outcome = await searchRoutes(context, query);
    if (getFirstOption(outcome)) return outcome;
    const via = request.via.map((waypoint) => ({ ...waypoint, isEncircled: false }));
    return searchWithFallbacks(context, { ...query, request: { ...request, via } });
  }
  const isShapeOpen =
    query.acceptOutAndBack && request.shape === 'circular' && request.targetDistanceKm === null;
  return isShapeOpen ? searchEitherShape(context, query) : searchNearStart(context, query);
}
