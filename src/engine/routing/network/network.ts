import { createProjection, type Projection } from '@/engine/geo/projection';
import type { PathGraph } from '@/types/graph';

export const NO_ARC = -1;

/**
 * Adjacency lists of a PathGraph. An arc is a directed edge: arc `2e` runs from `edgeFrom[e]` to
 * `edgeTo[e]` and arc `2e + 1` runs back, so `arc >> 1` is its edge and `arc ^ 1` its reverse.
 */
export interface Network {
  graph: PathGraph;
  projection: Projection;
  arcTarget: Int32Array;
  /** Head of each node's linked list of outgoing arcs. */
  firstArc: Int32Array;
  /** Head of the same list without the arcs that enter a dead end. */
  firstThroughArc: Int32Array;
  nextArc: Int32Array;
  /** For a node in a dead end, the arc that leads out of it; otherwise NO_ARC. */
  deadEndExitArc: Int32Array;
}

function listArcTargets({ edgeCount, edgeFrom, edgeTo }: PathGraph): Int32Array {
  const arcTarget = new Int32Array(edgeCount * 2);
  for (let edge = 0; edge < edgeCount; edge++) {
    arcTarget[edge * 2] = edgeTo[edge];
    arcTarget[edge * 2 + 1] = edgeFrom[edge];
  }
  return arcTarget;
}

/** Removes leaves until none is left. At degree 1, the XOR of a node's arcs is its only arc. */
function findDeadEndExits(nodeCount: number, arcTarget: Int32Array): Int32Array {
  const arcCount = arcTarget.length;
  const degree = new Uint8Array(nodeCount);
  const outgoingArcXor = new Int32Array(nodeCount);
  for (let arc = 0; arc < arcCount; arc++) {
    const source = arcTarget[arc ^ 1];
    degree[source]++;
    outgoingArcXor[source] ^= arc;
  }
  const exitArc = new Int32Array(nodeCount).fill(NO_ARC);
  for (let node = 0; node < nodeCount; node++) {
    let leaf = node;
    while (degree[leaf] === 1) {
      const arc = outgoingArcXor[leaf];
      exitArc[leaf] = arc;
      degree[leaf] = 0;
      leaf = arcTarget[arc];
      degree[leaf]--;
      outgoingArcXor[leaf] ^= arc ^ 1;
    }
  }
  return exitArc;
}

export function buildNetwork(graph: PathGraph): Network {
  const { nodeCount } = graph;
  const arcTarget = listArcTargets(graph);
  const arcCount = arcTarget.length;
  const deadEndExitArc = findDeadEndExits(nodeCount, arcTarget);
  const nextArc = new Int32Array(arcCount);

  const firstThroughArc = new Int32Array(nodeCount).fill(NO_ARC);
  for (let arc = 0; arc < arcCount; arc++) {
    if (deadEndExitArc[arcTarget[arc]] === (arc ^ 1)) continue;
    const source = arcTarget[arc ^ 1];
    nextArc[arc] = firstThroughArc[source];
    firstThroughArc[source] = arc;
  }

  const firstArc = firstThroughArc.slice();
  for (let node = 0; node < nodeCount; node++) {
    const exitArc = deadEndExitArc[node];
    if (exitArc === NO_ARC) continue;
    const source = arcTarget[exitArc];
    nextArc[exitArc ^ 1] = firstArc[source];
    firstArc[source] = exitArc ^ 1;
  }

  const projection = createProjection(graph.origin);
  return { graph, projection, arcTarget, firstArc, firstThroughArc, nextArc, deadEndExitArc };
}
