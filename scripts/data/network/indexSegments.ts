import { PointGrid } from '../spatial/PointGrid';
import type { EdgeList } from './EdgeList';

/** Locates each segment of the included edges by its midpoint. Its id is the sequence index of its first vertex. */
export function indexSegments(edges: EdgeList, isIncluded: (edge: number) => boolean): PointGrid {
  const { vertices } = edges;
  const grid = new PointGrid(edges.sequence.length);
  for (let edge = 0; edge < edges.count; edge++) {
    if (!isIncluded(edge)) continue;
    for (let index = edges.getFirstIndex(edge); index < edges.getLastIndex(edge); index++) {
      const from = edges.getVertex(index);
      const to = edges.getVertex(index + 1);
      grid.add(
        index,
        (vertices.getLatUnits(from) + vertices.getLatUnits(to)) >> 1,
        (vertices.getLonUnits(from) + vertices.getLonUnits(to)) >> 1,
      );
    }
  }
  return grid;
}
