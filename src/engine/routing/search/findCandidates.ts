import type { Candidate } from '../ranking/candidate';
import { createPathEvaluator } from '../ranking/evaluatePath';
import { selectCandidates, type SelectionRules } from '../ranking/selectCandidates';
import type { GoalContext } from '../searchContext';
import type { Itinerary } from '../stops/itineraries';
import { createJoinSearch } from './joinSearch';
import { createOutAndBackSearch } from './outAndBackSearch';
import { ROUNDS } from './rounds';
import type { RunRound, SearchState } from './searchState';
import { buildStems } from './stems';

/** The search stops after this many settled nodes, depending on what it has found. */
const NODE_BUDGETS = { complete: 10_000, partial: 120_000, empty: 1_000_000 };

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

function getNodeBudget(selected: Candidate[], { count }: SelectionRules): number {
  if (selected.length === 0) return NODE_BUDGETS.empty;
  return selected.length < count ? NODE_BUDGETS.partial : NODE_BUDGETS.complete;
}

/** Searches `itineraries` in rounds of growing effort, until the node budget is spent. */
async function searchTier(
  context: GoalContext,
  state: SearchState,
  itineraries: Itinerary[],
  rules: SelectionRules,
): Promise<Candidate[]> {
  const searches: RunRound[] = [];
  let selected: Candidate[] = [];
  for (const round of ROUNDS) {
    for (let index = 0; index < itineraries.length; index++) {
      searches[index] ??= await createSearch(context, state, itineraries[index]);
      await searches[index](round);
      selected = selectCandidates(context.network.graph, state.candidates, rules);
      if (state.settledNodeCount >= getNodeBudget(selected, rules)) return selected;
    }
  }
  return selected;
}

/** Up to `rules.count` candidates that differ, best first. */
export async function findCandidates(context: GoalContext, rules: SelectionRules): Promise<Candidate[]> {
  const evaluatePath = createPathEvaluator(context);
  const unpadded = evaluatePath(context.stops.unpaddedPath);
  const state: SearchState = { evaluatePath, candidates: unpadded ? [unpadded] : [], settledNodeCount: 0 };
  let selected: Candidate[] = [];
  for (const itineraries of context.stops.itineraryTiers) {
    selected = await searchTier(context, state, itineraries, rules);
    const requiredCount = state.settledNodeCount < NODE_BUDGETS.partial ? rules.count : 1;
    if (selected.length >= requiredCount) break;
  }
  return selected;
}
