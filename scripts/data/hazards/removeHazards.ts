import type { EdgeList } from '../network/EdgeList';
import { EdgeTrait } from '../rules/edgeAttributes';

/** Lists the sequence indexes of the vertices of `edge` that are unsafe to walk through. */
export type HazardDetector = (edge: number) => number[];

/** Removes the segments on both sides of every unsafe vertex, and marks what is left of those edges. */
export function removeHazards(edges: EdgeList, detectors: HazardDetector[]): EdgeList {
  const result = edges.createEmpty();
  for (let edge = 0; edge < edges.count; edge++) {
    const unsafeIndexes: number[] = [];
    for (const detectHazards of detectors) unsafeIndexes.push(...detectHazards(edge));
    const attributes = edges.getAttributes(edge) | (unsafeIndexes.length > 0 ? EdgeTrait.HazardApproach : 0);
    let start = edges.getFirstIndex(edge);
    for (const unsafeIndex of unsafeIndexes.sort((first, second) => first - second)) {
      if (unsafeIndex - 1 > start) result.add(start, unsafeIndex - 1, attributes);
      start = unsafeIndex + 1;
    }
    if (edges.getLastIndex(edge) > start) result.add(start, edges.getLastIndex(edge), attributes);
  }
  return result;
}
