import type { LatLonTuple } from '@/types/geo';
import type { EdgeShape, PathGraph } from '@/types/graph';
import type { RouteShape } from '@/types/route';

function appendInDirection<T>(line: T[], values: T[], arc: number): void {
  const orientedValues = arc & 1 ? [...values].reverse() : values;
  line.push(...orientedValues.slice(line.length === 0 ? 0 : 1));
}

function appendReturnLeg<T>(outward: T[]): T[] {
  return outward.concat(outward.slice(0, -1).reverse());
}

/** The points and heights of a whole route; for an out-and-back route, `arcs` is the outward half. */
export function traceLine(graph: PathGraph, arcs: number[], shape: RouteShape): EdgeShape {
  const points: LatLonTuple[] = [];
  const heightsM: number[] = [];
  for (const arc of arcs) {
    const edgeShape = graph.getEdgeShape(arc >> 1);
    appendInDirection(points, edgeShape.points, arc);
    appendInDirection(heightsM, edgeShape.elevation ?? [], arc);
  }
  const elevation = heightsM.length === points.length ? heightsM : null;
  if (shape === 'circular') return { points, elevation };
  return { points: appendReturnLeg(points), elevation: elevation && appendReturnLeg(elevation) };
}
