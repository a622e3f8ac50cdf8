import type { EdgeList } from '../network/EdgeList';
import { VertexMark } from '../network/VertexList';

/** Calls `markUnsafe` with the sequence index of each vertex of `edge` that is unsafe to walk through. */
export type HazardDetector = (edge: number, markUnsafe: (sequenceIndex: number) => void) => void;

/** Removes the segments on both sides of every unsafe vertex, and marks their ends with `HazardEnd`. */
export function removeHazards(edges: EdgeList, detectors: HazardDetector[]): EdgeList {
  const isUnsafe = new Uint8Array(edges.sequence.length);
  function markUnsafe(sequenceIndex: number): void {
    isUnsafe[sequenceIndex] = 1;
  }

  const result = edges.createEmpty();
  for (let edge = 0; edge < edges.count; edge++) {
    for (const detectHazards of detectors) detectHazards(edge, markUnsafe);
    const lastIndex = edges.getLastIndex(edge);
    let start = edges.getFirstIndex(edge);
    for (let index = start; index < lastIndex; index++) {
      if (!isUnsafe[index] && !isUnsafe[index + 1]) continue;
      edges.vertices.addMark(edges.getVertex(index), VertexMark.HazardEnd);
      edges.vertices.addMark(edges.getVertex(index + 1), VertexMark.HazardEnd);
      if (index > start) result.add(start, index, edges.getAttributes(edge));
      start = index + 1;
    }
    if (lastIndex > start) result.add(start, lastIndex, edges.getAttributes(edge));
  }
  return result;
}
