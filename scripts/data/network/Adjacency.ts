import FlatQueue from 'flatqueue';

import type { EdgeList } from './EdgeList';

interface ReachedVertex {
  distanceM: number;
  /** The last edge of the shortest path; -1 at the source. */
  edge: number;
}

/** The edges that end at each vertex, for all of a network or a subset of its edges. */
export class Adjacency {
  /** Linked lists of edge ends (twice the edge, plus one for its end vertex), stored plus one so zero ends a list. */
  private readonly heads: Int32Array;
  private readonly links: Int32Array;

  constructor(
    private readonly edges: EdgeList,
    isIncluded: (edge: number) => boolean = () => true,
  ) {
    this.heads = new Int32Array(edges.vertices.count);
    this.links = new Int32Array(edges.count * 2);
    for (let edge = 0; edge < edges.count; edge++) {
      if (!isIncluded(edge)) continue;
      this.addEdgeEnd(edges.getStartVertex(edge), edge * 2);
      this.addEdgeEnd(edges.getEndVertex(edge), edge * 2 + 1);
    }
  }

  hasEdges(vertex: number): boolean {
    return this.heads[vertex] !== 0;
  }

  /** A self-loop appears twice. */
  listEdges(vertex: number): number[] {
    const edges: number[] = [];
    for (let link = this.heads[vertex]; link !== 0; link = this.links[link - 1]) edges.push((link - 1) >> 1);
    return edges;
  }

  /** Like `listEdges(vertex).some(isMatch)`, without the array. */
  hasMatchingEdge(vertex: number, isMatch: (edge: number) => boolean): boolean {
    for (let link = this.heads[vertex]; link !== 0; link = this.links[link - 1]) {
      if (isMatch((link - 1) >> 1)) return true;
    }
    return false;
  }

  /** Dijkstra's algorithm, limited to `maxDistanceM`. The search does not continue past a terminal vertex. */
  findShortestPaths(
    source: number,
    maxDistanceM: number,
    isTerminal: (vertex: number) => boolean = () => false,
  ): Map<number, ReachedVertex> {
    const reached = new Map([[source, { distanceM: 0, edge: -1 }]]);
    const queue = new FlatQueue<number>();
    for (let vertex: number | undefined = source; vertex !== undefined; vertex = queue.pop()) {
      const vertexDistanceM = reached.get(vertex)?.distanceM ?? 0;
      for (const edge of this.listEdges(vertex)) {
        const neighbour = this.edges.getOppositeVertex(edge, vertex);
        const distanceM = vertexDistanceM + this.edges.getLengthM(edge);
        if (distanceM > maxDistanceM || distanceM >= (reached.get(neighbour)?.distanceM ?? Infinity))
          continue;
        reached.set(neighbour, { distanceM, edge });
        if (!isTerminal(neighbour)) queue.push(neighbour, distanceM);
      }
    }
    return reached;
  }

  private addEdgeEnd(vertex: number, edgeEnd: number): void {
    this.links[edgeEnd] = this.heads[vertex];
    this.heads[vertex] = edgeEnd + 1;
  }
}

/** For each vertex, the number of selected edges that end there, capped at 255. */
export function countDegrees(
  edges: EdgeList,
  isIncluded: (edge: number) => boolean = () => true,
): Uint8ClampedArray {
  const degrees = new Uint8ClampedArray(edges.vertices.count);
  for (let edge = 0; edge < edges.count; edge++) {
    if (!isIncluded(edge)) continue;
    degrees[edges.getStartVertex(edge)]++;
    degrees[edges.getEndVertex(edge)]++;
  }
  return degrees;
}
