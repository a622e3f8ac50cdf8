import { scaleCosts } from '../costs/edgeCosts';
import { sumLengthM } from '../network/arcs';
import { getPassCount } from '../ranking/penalty';
import type { GoalContext } from '../searchContext';
import { joinTrees } from './joinTrees';
import { growTree, tracePath, type PathTree, type TreeOptions } from './pathTree';
import type { SearchRound } from './effort';
import type { RunRound, SearchState } from './searchState';
import type { Stem, StemPair } from './stems';
import { chooseTurningPoints } from './turningPoints';

const MIN_TURNING_POINT_COUNT = 4;

/** A stem, and the trees from the turning points chosen for it so far. */
interface TreeGroup {
  stem: Stem;
  turningTrees: PathTree[];
}

/** Costs for continuing from a turning point. Closing the last arc rules out a spur there. */
function getOnwardCosts(edgeCosts: Float32Array, walkedArcs: number[], round: SearchRound): Float32Array {
  const onwardCosts = scaleCosts(edgeCosts, walkedArcs, round.retraceCostFactor);
  onwardCosts[walkedArcs[walkedArcs.length - 1] >> 1] = Infinity;
  return onwardCosts;
}

/**
 * Searches for paths between the tips of two stems. Each stem has a tree from its tip and one from each
 * of its turning points; any outbound tree and any inbound tree join at every node that both reach.
 */
export function createJoinSearch(context: GoalContext, state: SearchState, stems: StemPair): RunRound {
  const { network, goal } = context;
  const stemsLengthM = sumLengthM(network.graph, [...stems.outbound.arcs, ...stems.inbound.arcs]);
  const remainingM = goal.targetM / getPassCount(context) - stemsLengthM;
  const isSymmetric = stemsLengthM === 0 && stems.outbound.tipNode === stems.inbound.tipNode;
  const outbound: TreeGroup = { stem: stems.outbound, turningTrees: [] };
  const inbound: TreeGroup = isSymmetric ? outbound : { stem: stems.inbound, turningTrees: [] };

  async function growCountedTree(options: Omit<TreeOptions, 'entersDeadEnds'>): Promise<PathTree> {
    const tree = await growTree(context, {
      ...options,
      entersDeadEnds: context.request.shape === 'out_and_back',
    });
    state.settledNodeCount += tree.nodes.length;
    return tree;
  }

  function growStemTree({ arcs, tipNode }: Stem, round: SearchRound): Promise<PathTree> {
    const maxLengthM = sumLengthM(network.graph, arcs) + remainingM * round.stemTreeLengthShare;
    return growCountedTree({ root: tipNode, stem: arcs, edgeCosts: stems.edgeCosts, maxLengthM });
  }

  async function growTurningTrees(
    group: TreeGroup,
    tree: PathTree,
    oppositeTree: PathTree,
    round: SearchRound,
  ): Promise<PathTree[]> {
    const countWithinBudget = Math.floor(round.nodeBudget / tree.nodes.length);
    const turningPoints = chooseTurningPoints(context, {
      tree,
      oppositeTree,
      minLegM: remainingM * round.minLegShare,
      maxLegM: remainingM * round.maxLegShare,
      count: Math.min(Math.max(countWithinBudget, MIN_TURNING_POINT_COUNT), round.maxTurningPointCount),
      usedNodes: group.turningTrees.map(({ nodes }) => nodes[0]),
    });
    const maxLengthM = sumLengthM(network.graph, group.stem.arcs) + remainingM * round.turningTreeLengthShare;
    const trees: PathTree[] = [];
    for (const root of turningPoints) {
      const stem = tracePath(network, tree, root);
      trees.push(
        await growCountedTree({
          root,
          stem,
          edgeCosts: getOnwardCosts(stems.edgeCosts, stem, round),
          maxLengthM,
        }),
      );
    }
    return trees;
  }

  async function joinTreePairs(outboundTrees: PathTree[], inboundTrees: PathTree[]): Promise<void> {
    for (const outboundTree of outboundTrees) {
      for (const inboundTree of inboundTrees) {
        state.candidates.push(...joinTrees(context, state.evaluatePath, outboundTree, inboundTree));
        await context.yieldIfDue();
      }
    }
  }

  return async (round) => {
    if (remainingM <= 0) return;
    const outboundTree = await growStemTree(outbound.stem, round);
    const inboundTree = isSymmetric ? outboundTree : await growStemTree(inbound.stem, round);
    for (const tree of await growTurningTrees(outbound, outboundTree, inboundTree, round)) {
      await joinTreePairs([tree], [inboundTree, ...inbound.turningTrees]);
      outbound.turningTrees.push(tree);
    }
    if (isSymmetric) return;
    const inboundTrees = await growTurningTrees(inbound, inboundTree, outboundTree, round);
    await joinTreePairs([outboundTree], [inboundTree]);
    await joinTreePairs([outboundTree, ...outbound.turningTrees], inboundTrees);
    inbound.turningTrees.push(...inboundTrees);
  };
}
