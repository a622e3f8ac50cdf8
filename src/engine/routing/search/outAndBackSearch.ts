import { scaleCosts } from '../costs/edgeCosts';
import { getNodeDistanceM, getNodePoint } from '../network/points';
import { BEARING_WEIGHT, getBearingDeviation } from '../ranking/bearing';
import { getBasePenalty, getTurningPointReward } from '../ranking/penalty';
import type { GoalContext } from '../searchContext';
import { findBestPerCell } from './bestPerCell';
import { growTree, listNodesInRange, tracePath, type PathTree } from './pathTree';
import type { RunRound, SearchState } from './searchState';
import type { StemPair } from './stems';

const CELL_SIZE_SHARE = 0.04;
const MAX_TRACED_PATHS = 40;
/** A junction is easier to recognise than a point part-way along a path. */
const MID_EDGE_TURN_PENALTY = 0.08;
/** Each round raises the cost of the last round's best path, so that the next one goes another way. */
const USED_PATH_COST_FACTOR = 1.7;

interface Turn {
  trimM: number;
  penalty: number;
}

/** The better of turning at `node`, and turning on the arc that leads to it at half the target. */
function getBestTurn(context: GoalContext, tree: PathTree, node: number): Turn {
  const { network, goal, nodeFeatures, startNode } = context;
  const lengthM = tree.lengthM[node];
  const straightness = getNodeDistanceM(network, node, getNodePoint(network, startNode)) / lengthM;
  const getPenalty = (keptShare: number): number =>
    getBasePenalty(
      context,
      lengthM * keptShare,
      tree.verticalM[node] * keptShare,
      tree.cost[node] * keptShare,
      straightness,
    );

  const turnAtNode = { trimM: 0, penalty: getPenalty(1) - getTurningPointReward(nodeFeatures[node]) };
  const trimM = Math.ceil(lengthM - goal.targetM / 2);
  const isRoot = node === tree.nodes[0];
  if (isRoot || trimM <= 0 || trimM >= network.graph.edgeLengthM[tree.parentArc[node] >> 1])
    return turnAtNode;
  const penalty = getPenalty(1 - trimM / lengthM) + MID_EDGE_TURN_PENALTY;
  return penalty < turnAtNode.penalty ? { trimM, penalty } : turnAtNode;
}

/** Searches for outward paths that continue the outbound stem to any turning point. */
export function createOutAndBackSearch(context: GoalContext, state: SearchState, stems: StemPair): RunRound {
  const { network, goal } = context;
  let { edgeCosts } = stems;

  return async () => {
    const { arcs: stem, tipNode: root } = stems.outbound;
    const tree = await growTree(context, {
      root,
      stem,
      edgeCosts,
      entersDeadEnds: true,
      maxLengthM: goal.maxLengthM / 2,
    });
    state.settledNodeCount += tree.nodes.length;

    const nodes = listNodesInRange(tree, goal.minLengthM / 2, Infinity);
    const turningPoints = findBestPerCell(
      network.graph,
      nodes,
      goal.targetM * CELL_SIZE_SHARE,
      (node) =>
        getBestTurn(context, tree, node).penalty +
        BEARING_WEIGHT * getBearingDeviation(context, getNodePoint(network, node)),
    )
      .sort((a, b) => a.penalty - b.penalty)
      .slice(0, MAX_TRACED_PATHS);
    for (const { node } of turningPoints) {
      const candidate = state.evaluatePath(
        tracePath(network, tree, node),
        getBestTurn(context, tree, node).trimM,
      );
      if (candidate) state.candidates.push(candidate);
      await context.yieldIfDue();
    }
    if (turningPoints.length > 0) {
      edgeCosts = scaleCosts(
        edgeCosts,
        tracePath(network, tree, turningPoints[0].node),
        USED_PATH_COST_FACTOR,
      );
    }
  };
}
