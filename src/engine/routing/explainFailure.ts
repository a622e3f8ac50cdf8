import type { RouteShape } from '@/types/route';
import type { RoutingFailure, RoutingQuery } from '@/types/routing';

import { chooseOptions } from './chooseOptions';
import {
  CLOSEST_TOLERANCE,
  createLengthGoal,
  MAX_TARGET_KM,
  MIN_TARGET_KM,
  STRICT_TOLERANCE,
  type Tolerance,
} from './ranking/lengthGoal';
import { MAX_OPTION_COUNT } from './ranking/selectCandidates';
import { findUnpaddedPath } from './search/stems';
import type { SearchContext } from './searchContext';
import { getRouteLengthKm, planStops, type StopPlan } from './stops/planStops';
import { findFurthestWaypoint } from './stops/requiredStops';

const SHAPES: RouteShape[] = ['circular', 'out_and_back'];
const MINIMUM_LENGTH_FACTORS = [1, 1.25, 1.5];

/** The length of the first of `optionCount` routes. A count of 1 takes the least effort. */
async function findRouteLengthKm(
  baseContext: SearchContext,
  query: RoutingQuery,
  tolerance: Tolerance,
  optionCount = 1,
): Promise<number | undefined> {
  const context = { ...baseContext, request: query.request };
  const stops = await planStops(context);
  if ('reason' in stops) return undefined;
  const goal = createLengthGoal(context, stops.targetKm, tolerance);
  const { options } = await chooseOptions({ ...context, goal, stops }, query, optionCount);
  return options[0]?.distanceKm;
}

/** The length of the closest route of `shape`, once a request for that length is confirmed to succeed. */
async function findAlternativeKm(
  context: SearchContext,
  { paceKmh, excludedOptions }: RoutingQuery,
  shape: RouteShape,
  targetKm: number,
): Promise<number | undefined> {
  function planClosestKm(targetDistanceKm: number, optionCount?: number): Promise<number | undefined> {
    const request = { ...context.request, shape, targetDistanceKm, targetMinutes: null };
    return findRouteLengthKm(context, { request, paceKmh, excludedOptions }, CLOSEST_TOLERANCE, optionCount);
  }

  const closestKm = await planClosestKm(targetKm, MAX_OPTION_COUNT);
  if (closestKm === undefined) return undefined;
  const distanceKm = Math.min(Math.max(Math.round(closestKm * 10) / 10, MIN_TARGET_KM), MAX_TARGET_KM);
  const isConfirmed = distanceKm === targetKm || (await planClosestKm(distanceKm)) !== undefined;
  return isConfirmed ? distanceKm : undefined;
}

/** The shortest path may break a rule, so this tries longer targets until one succeeds. */
async function findMinimumKm(context: SearchContext, shortestKm: number): Promise<number> {
  const targetsKm = MINIMUM_LENGTH_FACTORS.map((factor) => Math.ceil(shortestKm * factor));
  for (const targetDistanceKm of targetsKm.filter((targetKm) => targetKm <= MAX_TARGET_KM)) {
    const request = { ...context.request, targetDistanceKm, targetMinutes: null, bounds: {} };
    const lengthKm = await findRouteLengthKm(
      context,
      { request, paceKmh: context.paceKmh },
      STRICT_TOLERANCE,
    );
    if (lengthKm !== undefined) return targetDistanceKm;
  }
  return targetsKm[0];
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
    const shortestKm = getRouteLengthKm(context, shortestPath);
    const { maxLengthM } = createLengthGoal(context, stops.targetKm, STRICT_TOLERANCE);
    if (shortestKm * 1000 > maxLengthM) {
      const minimumKm = await findMinimumKm(context, shortestKm);
      return { reason: 'waypoint_too_far', name: waypoint.name, minimumKm };
    }
  }

  const alternatives = [];
  for (const shape of SHAPES) {
    const distanceKm = await findAlternativeKm(context, query, shape, stops.targetKm);
    if (distanceKm !== undefined) alternatives.push({ shape, distanceKm });
  }
  return { reason: 'no_matching_route', alternatives };
}
