import type { RoutingFailure, RoutingQuery } from '@/types/routing';

import { chooseOptions, type ChosenOptions } from './chooseOptions';
import type { DraftOption } from './option/buildOption';
import { CLOSEST_TOLERANCE, createLengthGoal, STRICT_TOLERANCE, type Tolerance } from './ranking/lengthGoal';
import type { SearchContext } from './searchContext';
import { planStops, type StopPlan } from './stops/planStops';

/** With no target length, alternatives may be this much shorter or longer than the least-cost route. */
const OPEN_LENGTH_RATIOS = { minRatio: 0.6, maxRatio: 1.4 };

export interface SearchOutcome extends ChosenOptions {
  /** Holds the request and the start that `options` are for. */
  context: SearchContext;
  stops: StopPlan;
}

function listTolerances({ request, acceptClosest }: RoutingQuery): Tolerance[] {
  if (request.targetDistanceKm === null) {
    return [STRICT_TOLERANCE, CLOSEST_TOLERANCE].map((tolerance) => ({
      ...tolerance,
      ...OPEN_LENGTH_RATIOS,
    }));
  }
  return acceptClosest ? [STRICT_TOLERANCE, CLOSEST_TOLERANCE] : [STRICT_TOLERANCE];
}

/** The options that are within the length tolerance, or all of them if none is. */
function filterOnTarget(options: DraftOption[]): DraftOption[] {
  const onTargetOptions = options.filter(({ notes }) => notes.every(({ kind }) => kind !== 'off_target'));
  return onTargetOptions.length > 0 ? onTargetOptions : options;
}

/** Searches with each tolerance that the query allows, strictest first. `options` is empty if none succeeds. */
export async function searchRoutes(
  baseContext: SearchContext,
  query: RoutingQuery,
): Promise<SearchOutcome | RoutingFailure> {
  const context = { ...baseContext, request: query.request };
  const stops = await planStops(context);
  if ('reason' in stops) return stops;
  for (const tolerance of listTolerances(query)) {
    const goal = createLengthGoal(context, stops.targetKm, tolerance);
    const chosen = await chooseOptions({ ...context, goal, stops }, query);
    if (chosen.options.length > 0)
      return { ...chosen, options: filterOnTarget(chosen.options), context, stops };
  }
  return { options: [], anchoredOption: null, context, stops };
}
