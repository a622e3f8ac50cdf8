import type { EdgeList } from './EdgeList';

export interface Components {
  /** Index into `lengthsM` for each edge; -1 for an edge that is not included. */
  componentByEdge: Int32Array;
  lengthsM: number[];
  /** One edge of each component. */
  sampleEdges: number[];
}

/** Union-find with path halving. `parents` holds each vertex's parent plus one, so that zero marks a root. */
function findRoot(parents: Int32Array, vertex: number): number {
  let root = vertex;
  while (parents[root] !== 0) {
    parents[root] = parents[parents[root] - 1] || parents[root];
    root = parents[root] - 1;
  }
  return root;
}

/** The connected components of the included edges. */
export function findComponents(
  edges: EdgeList,
  isIncluded: (edge: number) => boolean = () => true,
): Components {
  const parents = new Int32Array(edges.vertices.count);
  for (let edge = 0; edge < edges.count; edge++) {
    if (!isIncluded(edge)) continue;
    const startRoot = findRoot(parents, edges.getStartVertex(edge));
    const endRoot = findRoot(parents, edges.getEndVertex(edge));
    if (startRoot !== endRoot) parents[Math.max(startRoot, endRoot)] = Math.min(startRoot, endRoot) + 1;
  }

  const componentByRoot = new Map<number, number>();
  const componentByEdge = new Int32Array(edges.count).fill(-1);
  const lengthsM: number[] = [];
  const sampleEdges: number[] = [];
  for (let edge = 0; edge < edges.count; edge++) {
    if (!isIncluded(edge)) continue;
    const root = findRoot(parents, edges.getStartVertex(edge));
    let component = componentByRoot.get(root);
    if (component === undefined) {
      component = lengthsM.length;
      componentByRoot.set(root, component);
      lengthsM.push(0);
      sampleEdges.push(edge);
    }
    componentByEdge[edge] = component;
    lengthsM[component] += edges.getLengthM(edge);
  }
  return { componentByEdge, lengthsM, sampleEdges };
}
