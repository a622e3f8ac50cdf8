import { Adjacency } from './Adjacency';
import type { EdgeList } from './EdgeList';

export interface Components {
  /** Index into `lengthsM` for each edge; -1 for an edge that is not included. */
  componentByEdge: Int32Array;
  lengthsM: number[];
  /** One edge of each component. */
  sampleEdges: number[];
}

/** The connected components of the included edges. */
export function findComponents(
  edges: EdgeList,
  isIncluded: (edge: number) => boolean = () => true,
): Components {
  const adjacency = new Adjacency(edges, isIncluded);
  const componentByEdge = new Int32Array(edges.count).fill(-1);
  const lengthsM: number[] = [];
  const sampleEdges: number[] = [];
  for (let seedEdge = 0; seedEdge < edges.count; seedEdge++) {
    if (componentByEdge[seedEdge] >= 0 || !isIncluded(seedEdge)) continue;
    let lengthM = 0;
    const pendingVertices = [edges.getStartVertex(seedEdge)];
    for (let vertex = pendingVertices.pop(); vertex !== undefined; vertex = pendingVertices.pop()) {
      for (const edge of adjacency.listEdges(vertex)) {
        if (componentByEdge[edge] >= 0) continue;
        componentByEdge[edge] = lengthsM.length;
        lengthM += edges.getLengthM(edge);
        pendingVertices.push(edges.getOppositeVertex(edge, vertex));
      }
    }
    lengthsM.push(lengthM);
    sampleEdges.push(seedEdge);
  }
  return { componentByEdge, lengthsM, sampleEdges };
}
