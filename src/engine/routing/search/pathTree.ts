import FlatQueue from 'flatqueue';

import { NO_ARC, type Network } from '../network/network';
import type { SearchContext } from '../searchContext';

const NODES_PER_SLICE = 1500;

/**
 * A least-cost tree. Each column holds, by node, a total along the path from the start of `stem`,
 * so that any node can be assessed as the end of a path without tracing that path.
 */
export interface PathTree {
  /** The arcs that lead to the root. */
  stem: number[];
  /** Reached nodes in order of cost; the first is the root. */
  nodes: number[];
  /** The arc by which the path arrives; at the root, the last arc of the stem. */
  parentArc: Int32Array;
  /** Infinity where the tree does not reach. */
  cost: Float64Array;
  lengthM: Float32Array;
  /** Ascent plus descent. */
  verticalM: Float32Array;
  /** Shoelace sum about the graph's origin: over a closed path, twice the signed enclosed area. */
  shoelaceSum: Float32Array;
}

export interface TreeOptions {
  root: number;
  edgeCosts: Float32Array;
  entersDeadEnds: boolean;
  stem?: number[];
  /** A node whose `lengthM` (stem included) exceeds this is a leaf. */
  maxLengthM?: number;
  /** Growth stops once the path to this node is final. */
  targetNode?: number;
}

function createRootedTree({ network, edgeCosts }: SearchContext, { root, stem = [] }: TreeOptions): PathTree {
  const { graph, arcTarget } = network;
  const { nodeCount, nodeX, nodeY } = graph;
  const tree: PathTree = {
    stem,
    nodes: [],
    parentArc: new Int32Array(nodeCount).fill(NO_ARC),
    cost: new Float64Array(nodeCount).fill(Infinity),
    lengthM: new Float32Array(nodeCount),
    verticalM: new Float32Array(nodeCount),
    shoelaceSum: new Float32Array(nodeCount),
  };
  tree.cost[root] = 0;
  stem.forEach((arc) => {
    const edge = arc >> 1;
    const source = arcTarget[arc ^ 1];
    const target = arcTarget[arc];
    tree.parentArc[root] = arc;
    tree.cost[root] += edgeCosts[edge];
    tree.lengthM[root] += graph.edgeLengthM[edge];
    tree.verticalM[root] += graph.edgeAscentM[edge] + graph.edgeDescentM[edge];
    tree.shoelaceSum[root] += nodeX[source] * nodeY[target] - nodeX[target] * nodeY[source];
  });
  return tree;
}

/** Runs Dijkstra's algorithm for at most NODES_PER_SLICE nodes. */
function settleNodes(network: Network, options: TreeOptions, tree: PathTree, queue: FlatQueue<number>): void {
  const { arcTarget, nextArc } = network;
  const { nodeX, nodeY, edgeLengthM, edgeAscentM, edgeDescentM } = network.graph;
  const { edgeCosts, maxLengthM = Infinity, targetNode } = options;
  const { nodes, parentArc, cost, lengthM, verticalM, shoelaceSum } = tree;
  const firstArc = options.entersDeadEnds ? network.firstArc : network.firstThroughArc;

  for (let count = 0; count < NODES_PER_SLICE && queue.length > 0; count++) {
    const nodeCost = queue.peekValue() as number;
    const node = queue.pop() as number;
    if (nodeCost > cost[node]) continue;
    nodes.push(node);
    if (node === targetNode) return queue.clear();

    const nodeLengthM = lengthM[node];
    if (nodeLengthM > maxLengthM) continue;
    for (let arc = firstArc[node]; arc >= 0; arc = nextArc[arc]) {
      const edge = arc >> 1;
      const target = arcTarget[arc];
      const targetCost = nodeCost + edgeCosts[edge];
      if (targetCost < cost[target]) {
        parentArc[target] = arc;
        cost[target] = targetCost;
        lengthM[target] = nodeLengthM + edgeLengthM[edge];
        verticalM[target] = verticalM[node] + edgeAscentM[edge] + edgeDescentM[edge];
        shoelaceSum[target] = shoelaceSum[node] + nodeX[node] * nodeY[target] - nodeX[target] * nodeY[node];
        queue.push(target, targetCost);
      }
    }
  }
}

export async function growTree(context: SearchContext, options: TreeOptions): Promise<PathTree> {
  const tree = createRootedTree(context, options);
  const queue = new FlatQueue<number>();
  queue.push(options.root, tree.cost[options.root]);
  while (queue.length > 0) {
    settleNodes(context.network, options, tree, queue);
    await context.yieldIfDue();
  }
  return tree;
}

/** The arcs from the start of the tree's stem to `lastNode`. */
export function tracePath(
  { arcTarget }: Network,
  { stem, nodes, parentArc, cost }: PathTree,
  lastNode: number,
): number[] {
  const root = nodes[0];
  if (cost[lastNode] === Infinity)
    throw new Error(`The tree from node ${root} does not reach node ${lastNode}.`);
  const arcs: number[] = [];
  for (let node = lastNode; node !== root; node = arcTarget[parentArc[node] ^ 1]) arcs.push(parentArc[node]);
  return stem.concat(arcs.reverse());
}

export function listNodesInRange(
  { nodes, lengthM }: PathTree,
  minLengthM: number,
  maxLengthM: number,
): number[] {
  const nodesInRange: number[] = [];
  for (let index = 0; index < nodes.length; index++) {
    const nodeLengthM = lengthM[nodes[index]];
    if (nodeLengthM >= minLengthM && nodeLengthM <= maxLengthM) nodesInRange.push(nodes[index]);
  }
  return nodesInRange;
}
