import { createProjection } from '@/engine/geo/projection';
import type { PathGraph } from '@/types/graph';

import { processInChunks, type IndexRange, type YieldIfDue } from '../yielding';
import { NO_ARC, type Network } from './network';

/** The outgoing arcs that each node has left. At degree 1, their XOR is the only arc. */
interface RemainingArcs {
  degree: Uint8Array;
  arcXor: Int32Array;
}

function addArcs(
  { graph, arcTarget }: Network,
  { degree, arcXor }: RemainingArcs,
  { start, end }: IndexRange,
): void {
  const { edgeFrom, edgeTo } = graph;
  for (let edge = start; edge < end; edge++) {
    const from = edgeFrom[edge];
    const to = edgeTo[edge];
    const arc = edge * 2;
    arcTarget[arc] = to;
    arcTarget[arc ^ 1] = from;
    degree[from]++;
    degree[to]++;
    arcXor[from] ^= arc;
    arcXor[to] ^= arc ^ 1;
  }
}

/** Removes each leaf, and then each node that its removal turns into a leaf. */
function markDeadEnds(
  { arcTarget, deadEndExitArc }: Network,
  { degree, arcXor }: RemainingArcs,
  { start, end }: IndexRange,
): void {
  for (let node = start; node < end; node++) {
    let leaf = node;
    while (degree[leaf] === 1) {
      const arc = arcXor[leaf];
      deadEndExitArc[leaf] = arc;
      degree[leaf] = 0;
      leaf = arcTarget[arc];
      degree[leaf]--;
      arcXor[leaf] ^= arc ^ 1;
    }
  }
}

function linkThroughArcs(
  { arcTarget, deadEndExitArc, firstThroughArc, nextArc }: Network,
  { start, end }: IndexRange,
): void {
  for (let arc = start; arc < end; arc++) {
    if (deadEndExitArc[arcTarget[arc]] === (arc ^ 1)) continue;
    const source = arcTarget[arc ^ 1];
    nextArc[arc] = firstThroughArc[source];
    firstThroughArc[source] = arc;
  }
}

function linkDeadEndArcs(
  { arcTarget, deadEndExitArc, firstArc, nextArc }: Network,
  { start, end }: IndexRange,
): void {
  for (let node = start; node < end; node++) {
    const exitArc = deadEndExitArc[node];
    if (exitArc < 0) continue;
    const source = arcTarget[exitArc];
    nextArc[exitArc ^ 1] = firstArc[source];
    firstArc[source] = exitArc ^ 1;
  }
}

export async function buildNetwork(graph: PathGraph, yieldIfDue: YieldIfDue): Promise<Network> {
  const { nodeCount, edgeCount } = graph;
  const arcCount = edgeCount * 2;
  const network: Network = {
    graph,
    projection: createProjection(graph.origin),
    arcTarget: new Int32Array(arcCount),
    firstArc: new Int32Array(nodeCount),
    firstThroughArc: new Int32Array(nodeCount).fill(NO_ARC),
    nextArc: new Int32Array(arcCount),
    deadEndExitArc: new Int32Array(nodeCount).fill(NO_ARC),
  };
  const remainingArcs = { degree: new Uint8Array(nodeCount), arcXor: new Int32Array(nodeCount) };
  await processInChunks(edgeCount, yieldIfDue, (edges) => addArcs(network, remainingArcs, edges));
  await processInChunks(nodeCount, yieldIfDue, (nodes) => markDeadEnds(network, remainingArcs, nodes));
  await processInChunks(arcCount, yieldIfDue, (arcs) => linkThroughArcs(network, arcs));
  network.firstArc.set(network.firstThroughArc);
  await processInChunks(nodeCount, yieldIfDue, (nodes) => linkDeadEndArcs(network, nodes));
  return network;
}
