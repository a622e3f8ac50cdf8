import { scaleCosts } from '../costs/edgeCosts';
import { sumLengthM } from '../network/arcs';
import { getPassCount } from '../ranking/penalty';
import type { GoalContext } from '../searchContext';
import { joinTrees } from './joinTrees';
import { growTree, tracePath, type PathTree, type TreeOptions } from './pathTree';
import type { RunRound, SearchState } from './searchState';
import { RETRACE_COST_FACTOR, type Stem, type StemPair } from './stems';
import { chooseTurningPoints } from './turningPoints';

/** Lengths are shares of the length that remains once the stems are subtracted from the target. */
interface Round {
  /** Extent of the tree from the tip of a stem. */
  stemTreeReach: number;
  minLeg: number;
  maxLeg: number;
  /** Extent of the tree from a turning point, including the leg to that point. */
  turningTreeReach: number;
  maxTurningPointCount: number;
  nodeBudget: number;
}

const ROUNDS: Round[] = [
  {
    stemTreeReach: 0.3,
    minLeg: 0.18,
    maxLeg: 0.3,
    turningTreeReach: 0.55,
    maxTurningPointCount: 8,
    nodeBudget: 20_000,
  },
  {
    stemTreeReach: 0.55,
    minLeg: 0.1,
    maxLeg: 0.42,
    turningTreeReach: 0.7,
    maxTurningPointCount: 8,
    nodeBudget: 40_000,
  },
  {
    stemTreeReach: 0.7,
    minLeg: 0.03,
    maxLeg: 0.55,
    turningTreeReach: 0.95,
    maxTurningPointCount: 16,
    nodeBudget: 80_000,
  },
];
export const ROUND_COUNT = ROUNDS.length;

const MIN_TURNING_POINT_COUNT = 4;

interface Side {
  stem: Stem;
  turningTrees: PathTree[];
}

/** Costs for continuing from a turning point. Closing the last arc rules out a spur there. */
function getOnwardCosts(edgeCosts: Float32Array, walkedArcs: number[]): Float32Array {
  const onwardCosts = scaleCosts(edgeCosts, walkedArcs, RETRACE_COST_FACTOR);
  onwardCosts[walkedArcs[walkedArcs.length - 1] >> 1] = Infinity;
  return onwardCosts;
}

/**
 * Searches for paths between the tips of two stems. Each side has a tree from its tip and one from each
 * of its turning points; any outbound tree and any inbound tree join at every node that both reach.
 */
export function createJoinSearch(context: GoalContext, state: SearchState, stems: StemPair): RunRound {
  const { network, goal } = context;
  const stemsLengthM = sumLengthM(network.graph, [...stems.outbound.arcs, ...stems.inbound.arcs]);
  const remainingM = goal.targetM / getPassCount(context) - stemsLengthM;
  const isSymmetric = stemsLengthM === 0 && stems.outbound.tipNode === stems.inbound.tipNode;
  const outbound: Side = { stem: stems.outbound, turningTrees: [] };
  const inbound: Side = isSymmetric ? outbound : { stem: stems.inbound, turningTrees: [] };

  async function growCountedTree(options: Omit<TreeOptions, 'entersDeadEnds'>): Promise<PathTree> {
    const tree = await growTree(context, {
      ...options,
      entersDeadEnds: context.request.shape === 'out_and_back',
    });
    state.settledNodeCount += tree.nodes.length;
    return tree;
  }

  function growStemTree({ arcs, tipNode }: Stem, round: Round): Promise<PathTree> {
    const maxLengthM = sumLengthM(network.graph, arcs) + remainingM * round.stemTreeReach;
    return growCountedTree({ root: tipNode, stem: arcs, edgeCosts: stems.edgeCosts, maxLengthM });
  }

  async function growTurningTrees(
    side: Side,
    tree: PathTree,
    oppositeTree: PathTree,
    round: Round,
  ): Promise<PathTree[]> {
    const affordableCount = Math.floor(round.nodeBudget / tree.nodes.length);
    const turningPoints = chooseTurningPoints(context, {
      tree,
      oppositeTree,
      minLegM: remainingM * round.minLeg,
      maxLegM: remainingM * round.maxLeg,
      count: Math.min(Math.max(affordableCount, MIN_TURNING_POINT_COUNT), round.maxTurningPointCount),
      usedNodes: side.turningTrees.map(({ nodes }) => nodes[0]),
    });
    const maxLengthM = sumLengthM(network.graph, side.stem.arcs) + remainingM * round.turningTreeReach;
    const trees: PathTree[] = [];
    for (const root of turningPoints) {
      const stem = tracePath(network, tree, root);
      trees.push(
        await growCountedTree({
          root,
          stem,
          edgeCosts: getOnwardCosts(stems.edgeCosts, stem),
          maxLengthM,
        }),
      );
    }
    return trees;
  }

  async function joinAll(outboundTrees: PathTree[], inboundTrees: PathTree[]): Promise<void> {
    for (const outboundTree of outboundTrees) {
      for (const inboundTree of inboundTrees) {
        state.candidates.push(...joinTrees(context, state.evaluatePath, outboundTree, inboundTree));
        await context.yieldIfDue();
      }
    }
  }

  return async (roundIndex) => {
    if (remainingM <= 0) return;
    const round = ROUNDS[roundIndex];
    const outboundTree = await growStemTree(outbound.stem, round);
    const inboundTree = isSymmetric ? outboundTree : await growStemTree(inbound.stem, round);
    for (const tree of await growTurningTrees(outbound, outboundTree, inboundTree, round)) {
      await joinAll([tree], [inboundTree, ...inbound.turningTrees]);
      outbound.turningTrees.push(tree);
    }
    if (isSymmetric) return;
    const inboundTrees = await growTurningTrees(inbound, inboundTree, outboundTree, round);
    await joinAll([outboundTree], [inboundTree]);
    await joinAll([outboundTree, ...outbound.turningTrees], inboundTrees);
    inbound.turningTrees.push(...inboundTrees);
  };
}
