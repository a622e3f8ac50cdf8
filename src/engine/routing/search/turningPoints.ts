import { NodeFeature } from '../network/nodeFeatures';
import { getNodeDistanceM, getNodePoint } from '../network/points';
import { getBearingDeviation } from '../ranking/bearing';
import { getPassCount } from '../ranking/penalty';
import type { GoalContext } from '../searchContext';
import { findBestPerCell, type RankedNode } from './bestPerCell';
import { listNodesInRange, type PathTree } from './pathTree';

const DETOUR_WEIGHT = 0.6;
const TURNING_POINT_BEARING_WEIGHT = 3;
const VIEW_REWARD = 0.1;
const PROXIMITY_WEIGHT = 1.5;
/** Shares of the longest leg to a turning point. */
const CELL_SIZE_SHARE = 0.1;
const SPACING_SHARE = 0.8;

interface TurningPointQuery {
  tree: PathTree;
  /** The tree from the other end of the route, whose root must stay within reach. */
  oppositeTree: PathTree;
  /** Range of path lengths from the root of `tree`. */
  minLegM: number;
  maxLegM: number;
  count: number;
  usedNodes: number[];
}

/** Prefers nodes that are reached directly and at a low mean cost. */
function rankNodes(
  context: GoalContext,
  { tree, oppositeTree, minLegM, maxLegM }: TurningPointQuery,
): RankedNode[] {
  const { network, nodeFeatures } = context;
  const root = tree.nodes[0];
  const rootPoint = getNodePoint(network, root);
  const oppositeRoot = oppositeTree.nodes[0];
  const oppositePoint = getNodePoint(network, oppositeRoot);
  const availableM = context.goal.maxLengthM / getPassCount(context) - oppositeTree.lengthM[oppositeRoot];
  const nodes = listNodesInRange(tree, tree.lengthM[root] + minLegM, tree.lengthM[root] + maxLegM);

  return findBestPerCell(network.graph, nodes, maxLegM * CELL_SIZE_SHARE, (node) => {
    if (tree.lengthM[node] + getNodeDistanceM(network, node, oppositePoint) > availableM) return Infinity;
    const legM = tree.lengthM[node] - tree.lengthM[root];
    return (
      Math.log((tree.cost[node] - tree.cost[root]) / legM) +
      DETOUR_WEIGHT * Math.log(legM / getNodeDistanceM(network, node, rootPoint)) -
      (nodeFeatures[node] & NodeFeature.View ? VIEW_REWARD : 0)
    );
  });
}

/** Picks low-penalty nodes of a tree that are spread out, both from each other and from `usedNodes`. */
export function chooseTurningPoints(context: GoalContext, query: TurningPointQuery): number[] {
  const { network } = context;
  const spacingM = query.maxLegM * SPACING_SHARE;
  let entries = rankNodes(context, query).map(({ node, penalty }) => ({
    node,
    penalty:
      penalty + TURNING_POINT_BEARING_WEIGHT * getBearingDeviation(context, getNodePoint(network, node)),
    proximityPenalty: 0,
  }));

  function markUsed(usedNode: number): void {
    const point = getNodePoint(network, usedNode);
    entries = entries.filter((entry) => entry.node !== usedNode);
    entries.forEach((entry) => {
      const proximityPenalty =
        PROXIMITY_WEIGHT * (1 - getNodeDistanceM(network, entry.node, point) / spacingM);
      if (proximityPenalty > entry.proximityPenalty) entry.proximityPenalty = proximityPenalty;
    });
  }

  query.usedNodes.forEach(markUsed);
  const turningPoints: number[] = [];
  while (turningPoints.length < query.count && entries.length > 0) {
    const { node } = entries.reduce((best, entry) =>
      entry.penalty + entry.proximityPenalty < best.penalty + best.proximityPenalty ? entry : best,
    );
    turningPoints.push(node);
    markUsed(node);
  }
  return turningPoints;
}
