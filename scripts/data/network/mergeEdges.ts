import { TypedList } from '../collections/TypedList';
import { countDegrees } from './Adjacency';
import type { EdgeList } from './EdgeList';
import { VertexMark } from './VertexList';

/** Returns the edge that continues `edge` through `vertex`, or -1 if the chain ends there. */
type ContinuationFinder = (edge: number, vertex: number) => number;

function createContinuationFinder(edges: EdgeList): ContinuationFinder {
  const degrees = countDegrees(edges);
  // At a vertex of degree two, the XOR of both edges and either one of them gives the other.
  const edgeXors = new Int32Array(edges.vertices.count);
  for (let edge = 0; edge < edges.count; edge++) {
    edgeXors[edges.getStartVertex(edge)] ^= edge;
    edgeXors[edges.getEndVertex(edge)] ^= edge;
  }
  return (edge, vertex) => {
    if (degrees[vertex] !== 2 || edges.vertices.hasMark(vertex, VertexMark.Pinned)) return -1;
    const nextEdge = edgeXors[vertex] ^ edge;
    return edges.getAttributes(nextEdge) === edges.getAttributes(edge) ? nextEdge : -1;
  };
}

/** Joins chains of edges that have equal attributes and meet at unpinned vertices of degree two. */
export function mergeEdges(edges: EdgeList): EdgeList {
  const result = edges.createEmpty(new TypedList(Int32Array, edges.sequence.length + edges.count));
  const findContinuation = createContinuationFinder(edges);
  const isMerged = new Uint8Array(edges.count);

  function addChain(firstEdge: number, startVertex: number): void {
    const firstIndex = result.sequence.length;
    result.sequence.push(startVertex);
    let vertex = startVertex;
    for (let edge = firstEdge; edge >= 0 && !isMerged[edge]; edge = findContinuation(edge, vertex)) {
      isMerged[edge] = 1;
      const first = edges.getFirstIndex(edge);
      const last = edges.getLastIndex(edge);
      const isForward = edges.getVertex(first) === vertex;
      const offset = result.sequence.extend(last - first);
      for (let step = 1; step <= last - first; step++) {
        vertex = edges.getVertex(isForward ? first + step : last - step);
        result.sequence.values[offset + step - 1] = vertex;
      }
    }
    result.add(firstIndex, result.sequence.length - 1, edges.getAttributes(firstEdge));
  }

  function addChainIfItStartsAt(edge: number, vertex: number): void {
    if (!isMerged[edge] && findContinuation(edge, vertex) < 0) addChain(edge, vertex);
  }

  for (let edge = 0; edge < edges.count; edge++) {
    addChainIfItStartsAt(edge, edges.getStartVertex(edge));
    addChainIfItStartsAt(edge, edges.getEndVertex(edge));
  }
  // Only isolated cycles remain.
  for (let edge = 0; edge < edges.count; edge++) {
    if (!isMerged[edge]) addChain(edge, edges.getStartVertex(edge));
  }
  return result;
}
