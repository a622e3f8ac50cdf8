import type { RouteOption } from '@/types/route';
import type { RoutingQuery } from '@/types/routing';

import { scaleCosts } from './costs/edgeCosts';
import { matchLineToArcs } from './network/matchLine';
import { buildOption, type DraftOption } from './option/buildOption';
import type { Candidate } from './ranking/candidate';
import { isWithinBounds } from './ranking/lengthGoal';
import { compareClimb, compareOptions } from './ranking/orderOptions';
import {
  createEdgeSet,
  getOverlap,
  isDistinct,
  MAX_OPTION_COUNT,
  type EdgeSet,
  type SelectionRules,
} from './ranking/selectCandidates';
import { ANCHORED_EFFORT, FULL_EFFORT } from './search/effort';
import { findCandidates } from './search/findCandidates';
import type { GoalContext } from './searchContext';

const ANCHOR_COST_FACTOR = 0.2;
const MIN_ANCHOR_OVERLAP = 0.5;
/** Without this, a search for different routes would pick the same turning points again. */
const EXCLUDED_COST_FACTOR = 1.5;

export interface ChosenOptions {
  /** In display order. */
  options: DraftOption[];
  anchoredOption: DraftOption | null;
}

function matchOption({ network, startNode }: GoalContext, { geometry }: RouteOption): EdgeSet {
  return createEdgeSet(network.graph, matchLineToArcs(network, startNode, geometry));
}

/** The search estimates climb from edge totals, so hard limits are checked again on the finished option. */
function meetsBounds(context: GoalContext, candidate: Candidate): boolean {
  if (Object.keys(context.request.bounds).length === 0) return true;
  const { distanceKm, estMinutes } = buildOption(context, candidate);
  return isWithinBounds(context.goal, distanceKm, estMinutes);
}

function findAnchoredCandidates(
  context: GoalContext,
  anchorOption: RouteOption,
  rules: SelectionRules,
): Promise<Candidate[]> {
  const anchor = matchOption(context, anchorOption);
  const isValid = (candidate: Candidate): boolean =>
    getOverlap(context.network.graph, candidate, anchor) >= MIN_ANCHOR_OVERLAP && rules.isValid(candidate);
  const edgeCosts = scaleCosts(context.edgeCosts, anchor.arcs, ANCHOR_COST_FACTOR);
  return findCandidates({ ...context, edgeCosts }, { ...rules, count: 1, isValid }, ANCHORED_EFFORT);
}

/** The best of the options just shown, if it suits the climb preference better than every new one. */
function findRetainedBaseline(
  context: GoalContext,
  baselineOptions: RouteOption[],
  options: DraftOption[],
): RouteOption | undefined {
  const [best] = [...baselineOptions].sort((a, b) => compareClimb(context, a, b));
  return best && options.every((option) => compareClimb(context, best, option) < 0) ? best : undefined;
}

export async function chooseOptions(
  context: GoalContext,
  query: RoutingQuery,
  count = MAX_OPTION_COUNT,
): Promise<ChosenOptions> {
  const { graph } = context.network;
  const { excludedOptions = [], anchorOption, climbBaselineOptions = [] } = query;
  const rules: SelectionRules = {
    count,
    excludedEdgeSets: excludedOptions.map((option) => matchOption(context, option)),
    isValid: (candidate) => meetsBounds(context, candidate),
  };
  const anchored = anchorOption ? await findAnchoredCandidates(context, anchorOption, rules) : [];
  const excludedArcs = rules.excludedEdgeSets.flatMap(({ arcs }) => arcs);
  const edgeCosts = scaleCosts(context.edgeCosts, excludedArcs, EXCLUDED_COST_FACTOR);
  const others = await findCandidates(
    { ...context, edgeCosts },
    {
      ...rules,
      count: count - anchored.length,
      excludedEdgeSets: [
        ...rules.excludedEdgeSets,
        ...anchored.map(({ arcs }) => createEdgeSet(graph, arcs)),
      ],
    },
    FULL_EFFORT,
  );

  const candidates = [...anchored, ...others];
  let options = candidates.map((candidate) => buildOption(context, candidate));
  const anchoredOption = anchored.length > 0 ? options[0] : null;
  const baseline = findRetainedBaseline(context, climbBaselineOptions, options);
  if (baseline) {
    const baselineEdges = matchOption(context, baseline);
    const distinctOptions = options.filter((_, index) => isDistinct(graph, candidates[index], baselineEdges));
    options = [baseline, ...distinctOptions].slice(0, MAX_OPTION_COUNT);
  }
  return { options: options.sort((a, b) => compareOptions(context, a, b)), anchoredOption };
}
