import type { Waypoint } from '@/types/route';

import { reverseArcs, sumLengthM } from '../network/arcs';
import type { Network } from '../network/network';
import { projectPosition, type Point } from '../network/points';
import { tracePath, type PathTree } from '../search/pathTree';
import type { SearchContext } from '../searchContext';
import { listShoreFeatures } from './waypoints';

/** Each lake point has one bit of a Uint16 mask. */
const MAX_LAKE_POINT_COUNT = 16;
/** Shore points move this far towards the centre, so that a straight edge along the shore stays outside them. */
const INSET_SHARE = 0.1;
/** Below 1, because a point can still fall on land, or beyond a bridge over a bay. */
const MIN_ENCLOSED_SHARE = 0.7;
const STOP_FRACTIONS = [0.25, 0.5, 0.75];

/** Points spread over the lake: its shore features, or its centre if no path passes it. */
function listLakePoints(network: Network, lake: Waypoint): Point[] {
  const center = projectPosition(network, lake);
  const shoreFeatures = listShoreFeatures(network.graph, lake);
  if (shoreFeatures.length === 0) return [center];
  const step = Math.ceil(shoreFeatures.length / MAX_LAKE_POINT_COUNT);
  return shoreFeatures
    .filter((_, index) => index % step === 0)
    .map((feature) => projectPosition(network, feature))
    .map(({ x, y }) => ({ x: x + (center.x - x) * INSET_SHARE, y: y + (center.y - y) * INSET_SHARE }));
}

/**
 * Bit i is set if `arc` crosses the ray that runs east from `points[i]`. By the even-odd rule, the XOR of
 * these masks over a closed path marks the points that it encloses.
 */
function getCrossingMask({ graph, arcTarget }: Network, points: Point[], arc: number): number {
  const fromX = graph.nodeX[arcTarget[arc ^ 1]];
  const fromY = graph.nodeY[arcTarget[arc ^ 1]];
  const toX = graph.nodeX[arcTarget[arc]];
  const toY = graph.nodeY[arcTarget[arc]];
  let mask = 0;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    if (fromY > y !== toY > y && x < fromX + ((y - fromY) / (toY - fromY)) * (toX - fromX))
      mask |= 1 << index;
  }
  return mask;
}

function isLakeEnclosed(points: Point[], mask: number): boolean {
  return points.filter((_, index) => mask & (1 << index)).length >= points.length * MIN_ENCLOSED_SHARE;
}

/** The least-cost loop round `points` that is two paths of `tree` joined by one edge; null if there is none. */
function findEnclosingLoop(
  { network, edgeCosts }: SearchContext,
  tree: PathTree,
  points: Point[],
): number[] | null {
  const { graph, arcTarget } = network;
  const masks = new Uint16Array(graph.nodeCount);
  tree.nodes.slice(1).forEach((node) => {
    const arc = tree.parentArc[node];
    masks[node] = masks[arcTarget[arc ^ 1]] ^ getCrossingMask(network, points, arc);
  });

  let bestEdge: number | null = null;
  let bestCost = Infinity;
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    const from = graph.edgeFrom[edge];
    const to = graph.edgeTo[edge];
    const cost = tree.cost[from] + edgeCosts[edge] + tree.cost[to];
    if (cost >= bestCost) continue;
    const mask = masks[from] ^ getCrossingMask(network, points, edge * 2) ^ masks[to];
    if (mask === 0 || !isLakeEnclosed(points, mask)) continue;
    bestEdge = edge;
    bestCost = cost;
  }
  if (bestEdge === null) return null;
  return [
    ...tracePath(network, tree, graph.edgeFrom[bestEdge]),
    bestEdge * 2,
    ...reverseArcs(tracePath(network, tree, graph.edgeTo[bestEdge])),
  ];
}

function findNodeAtFraction({ graph, arcTarget }: Network, arcs: number[], fraction: number): number {
  let remainingM = sumLengthM(graph, arcs) * fraction;
  const arc = arcs.find((current) => (remainingM -= graph.edgeLengthM[current >> 1]) <= 0);
  return arcTarget[arc ?? arcs[0]];
}

export interface LakeCircuit {
  /** Nodes on the way round, in order. */
  stopNodes: number[];
  isEnclosedBy(arcs: number[]): boolean;
}

/** `tree` is the least-cost tree from the start. Returns null if no loop in the graph goes round `lake`. */
export function findLakeCircuit(context: SearchContext, tree: PathTree, lake: Waypoint): LakeCircuit | null {
  const { network } = context;
  const points = listLakePoints(network, lake);
  const loopArcs = findEnclosingLoop(context, tree, points);
  if (!loopArcs) return null;
  const arcSet = new Set(loopArcs);
  const ringArcs = loopArcs.filter((arc) => !arcSet.has(arc ^ 1));
  return {
    stopNodes: STOP_FRACTIONS.map((fraction) => findNodeAtFraction(network, ringArcs, fraction)),
    isEnclosedBy: (arcs) =>
      isLakeEnclosed(
        points,
        arcs.reduce((mask, arc) => mask ^ getCrossingMask(network, points, arc), 0),
      ),
  };
}
