import type { Candidate } from '../ranking/candidate';
import { createPathEvaluator } from '../ranking/evaluatePath';
import { selectCandidates, type SelectionRules } from '../ranking/selectCandidates';
import type { GoalContext } from '../searchContext';
import type { Itinerary } from '../stops/itineraries';
import { createJoinSearch } from './joinSearch';
import { runLabelSearch } from './labelSearch';
import { createOutAndBackSearch } from './outAndBackSearch';
import type { SearchEffort } from './effort';
import type { RunRound, SearchState } from './searchState';
import { buildStems } from './stems';

async function createSearch(
  context: GoalContext,
  state: SearchState,
  itinerary: Itinerary,
): Promise<RunRound> {
  const stems = await buildStems(context, itinerary);
  return itinerary.endNode === null
    ? createOutAndBackSearch(context, state, stems)
    : createJoinSearch(context, state, stems);
}

function getNodeBudget(
  selected: Candidate[],
  { count }: SelectionRules,
  { nodeBudgets }: SearchEffort,
): number {
  if (selected.length === 0) return nodeBudgets.empty;
  return selected.length < count ? nodeBudgets.partial : nodeBudgets.complete;
}

/** Searches `itineraries` in rounds of growing effort, until the node budget is spent. */
async function searchTier(
  context: GoalContext,
  state: SearchState,
  itineraries: Itinerary[],
  rules: SelectionRules,
  effort: SearchEffort,
): Promise<Candidate[]> {
  const searches: RunRound[] = [];
  let selected: Candidate[] = [];
  for (const round of effort.rounds) {
    for (let index = 0; index < itineraries.length; index++) {
      searches[index] ??= await createSearch(context, state, itineraries[index]);
      await searches[index](round);
      selected = selectCandidates(context.network.graph, state.candidates, rules);
      if (state.settledNodeCount >= getNodeBudget(selected, rules, effort)) return selected;
    }
  }
  return selected;
}

function isLoopWithoutStops({ request, stops }: GoalContext): boolean {
  const { outboundStops, inboundStops } = stops.requiredItinerary;
  return request.shape === 'circular' && outboundStops.length + inboundStops.length === 0;
}

/** Up to `rules.count` candidates that differ, best first. */
export async function findCandidates(
  context: GoalContext,
  rules: SelectionRules,
  effort: SearchEffort,
): Promise<Candidate[]> {
  const evaluatePath = createPathEvaluator(context);
  const candidates = context.stops.unpaddedPaths.flatMap((arcs) => evaluatePath(arcs) ?? []);
  const state: SearchState = { evaluatePath, candidates, settledNodeCount: 0 };
  let selected: Candidate[] = [];
  for (const itineraries of context.stops.itineraryTiers) {
    selected = await searchTier(context, state, itineraries, rules, effort);
    const requiredCount = state.settledNodeCount < effort.nodeBudgets.partial ? rules.count : 1;
    if (selected.length >= requiredCount) break;
  }
  if (selected.length === rules.count || !isLoopWithoutStops(context)) return selected;

  await runLabelSearch(context, state);
  return selectCandidates(context.network.graph, state.candidates, rules);
}
