import type { Projection } from '@/engine/geo/projection';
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
