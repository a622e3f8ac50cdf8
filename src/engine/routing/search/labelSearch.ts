import FlatQueue from 'flatqueue';

import type { PathGraph } from '@/types/graph';

import { extendRoadLinkM, MAX_MAIN_ROAD_LINK_M } from '../network/mainRoads';
import { NO_ARC } from '../network/network';
import { getCompactnessPenalty, getRoundness } from '../ranking/penalty';
import type { GoalContext } from '../searchContext';
import { growTree } from './pathTree';
import type { SearchState } from './searchState';

/** Upper limit on the node count times the bucket count. */
const MAX_STATE_COUNT = 12_000;
const MIN_BUCKET_COUNT = 10;
const MAX_BUCKET_COUNT = 60;
/** Higher than for a finished loop, since a path that retraces early has no allowance left to return. */
const REPEATED_SHARE_WEIGHT = 9;
/** Exceeds any penalty, so the queue is ordered by bucket and then by penalty. */
const PRIORITY_PER_BUCKET = 100;
const LABELS_PER_SLICE = 300;

/** A path from the start, stored as its last arc and the label that it extends. */
interface Label {
  parent: Label | null;
  arc: number;
  node: number;
  lengthM: number;
  cost: number;
  /** About the start node, as if a straight line closed the path. */
  shoelaceSum: number;
  repeatedM: number;
  mainRoadLinkM: number;
}

function containsEdge(label: Label, edge: number): boolean {
  for (let current: Label | null = label; current; current = current.parent) {
    if (current.arc >> 1 === edge) return true;
  }
  return false;
}

function listArcs(label: Label): number[] {
  const arcs: number[] = [];
  for (let current = label; current.parent; current = current.parent) arcs.push(current.arc);
  return arcs.reverse();
}

function getCrossProduct({ nodeX, nodeY }: PathGraph, origin: number, from: number, to: number): number {
  return (
    (nodeX[from] - nodeX[origin]) * (nodeY[to] - nodeY[origin]) -
    (nodeX[to] - nodeX[origin]) * (nodeY[from] - nodeY[origin])
  );
}

function extendLabel({ network, edgeCosts, startNode }: GoalContext, parent: Label, arc: number): Label {
  const { edgeLengthM } = network.graph;
  const edge = arc >> 1;
  const node = network.arcTarget[arc];
  return {
    parent,
    arc,
    node,
    lengthM: parent.lengthM + edgeLengthM[edge],
    cost: parent.cost + edgeCosts[edge],
    shoelaceSum: parent.shoelaceSum + getCrossProduct(network.graph, startNode, parent.node, node),
    repeatedM: parent.repeatedM + (containsEdge(parent, edge) ? edgeLengthM[edge] : 0),
    mainRoadLinkM: extendRoadLinkM(network.graph, parent.mainRoadLinkM, edge),
  };
}

/** The extensions of `parent` by one arc that can still become a loop within the hard rules. */
function listExtensions(context: GoalContext, returnLengthsM: Float64Array, parent: Label): Label[] {
  const { firstArc, nextArc, arcTarget, deadEndExitArc, graph } = context.network;
  const { maxLengthM, maxRepeatedShare } = context.goal;
  const labels: Label[] = [];
  for (let arc = firstArc[parent.node]; arc !== NO_ARC; arc = nextArc[arc]) {
    const returnM = returnLengthsM[arcTarget[arc]];
    const entersDeadEnd =
      deadEndExitArc[arcTarget[arc]] === (arc ^ 1) && returnM > returnLengthsM[parent.node];
    if (arc === (parent.arc ^ 1) || entersDeadEnd || context.edgeCosts[arc >> 1] === Infinity) continue;
    if (parent.lengthM + graph.edgeLengthM[arc >> 1] + returnM > maxLengthM) continue;
    const label = extendLabel(context, parent, arc);
    if (label.repeatedM <= maxLengthM * maxRepeatedShare && label.mainRoadLinkM <= MAX_MAIN_ROAD_LINK_M)
      labels.push(label);
  }
  return labels;
}

function getLabelPenalty({ cost, lengthM, shoelaceSum, repeatedM }: Label, returnM: number): number {
  return (
    Math.log(cost / lengthM) +
    getCompactnessPenalty(getRoundness(shoelaceSum, lengthM + returnM)) +
    (REPEATED_SHARE_WEIGHT * repeatedM) / lengthM
  );
}

/**
 * Adds loops that are not made of least-cost paths, which joined trees cannot form. It extends paths arc by
 * arc, keeping the best for each pair of last arc and length bucket. It skips a network that is too large.
 */
export async function runLabelSearch(context: GoalContext, state: SearchState): Promise<void> {
  const { network, goal, startNode } = context;
  const { nodes, cost: returnLengthsM } = await growTree(context, {
    root: startNode,
    edgeCosts: network.graph.edgeLengthM,
    entersDeadEnds: false,
    maxLengthM: goal.maxLengthM / 2,
  });
  const bucketCount = Math.min(Math.floor(MAX_STATE_COUNT / nodes.length), MAX_BUCKET_COUNT);
  if (bucketCount < MIN_BUCKET_COUNT) return;

  const getBucket = ({ lengthM }: Label): number => Math.floor((lengthM / goal.maxLengthM) * bucketCount);
  const expandedStates = new Set<number>();
  const queue = new FlatQueue<Label>();
  const totals = { lengthM: 0, cost: 0, shoelaceSum: 0, repeatedM: 0, mainRoadLinkM: 0 };
  queue.push({ parent: null, arc: NO_ARC, node: startNode, ...totals }, 0);

  for (let label = queue.pop(); label; label = queue.pop()) {
    if (label.node === startNode && label.lengthM >= goal.minLengthM) {
      const candidate = state.evaluatePath(listArcs(label));
      if (candidate) state.candidates.push(candidate);
    }
    const stateKey = label.arc * (bucketCount + 1) + getBucket(label);
    if (expandedStates.has(stateKey)) continue;
    expandedStates.add(stateKey);
    for (const extension of listExtensions(context, returnLengthsM, label)) {
      const penalty = getLabelPenalty(extension, returnLengthsM[extension.node]);
      queue.push(extension, getBucket(extension) * PRIORITY_PER_BUCKET + penalty);
    }
    if (expandedStates.size % LABELS_PER_SLICE === 0) await context.yieldIfDue();
  }
}
