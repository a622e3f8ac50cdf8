import { getCumulativeDistancesM } from '@/engine/geo/measure';
import { createProjection } from '@/engine/geo/projection';
import type { LatLonTuple } from '@/types/geo';
import type { EdgeShape, PathGraph } from '@/types/graph';

type Column = Float32Array | Int32Array | Int16Array | Uint16Array | Uint8Array;

function appendValue<T extends Column>(column: T, value: number): T {
  const extended = new (column.constructor as new (length: number) => T)(column.length + 1);
  extended.set(column);
  extended[column.length] = value;
  return extended;
}

function splitValue<T extends Column>(column: T, edge: number, fraction: number): T {
  const extended = appendValue(column, column[edge] * (1 - fraction));
  extended[edge] -= extended[column.length];
  return extended;
}

function splitShape(
  { points, elevation }: EdgeShape,
  fraction: number,
): { head: EdgeShape; tail: EdgeShape } {
  const distancesM = getCumulativeDistancesM(points);
  const splitAtM = distancesM[points.length - 1] * fraction;
  const next = distancesM.findIndex((distanceM) => distanceM >= splitAtM);
  const segmentFraction = (splitAtM - distancesM[next - 1]) / (distancesM[next] - distancesM[next - 1]);
  const interpolate = (from: number, to: number): number => from + (to - from) * segmentFraction;
  const point: LatLonTuple = [
    interpolate(points[next - 1][0], points[next][0]),
    interpolate(points[next - 1][1], points[next][1]),
  ];
  const heightM = elevation ? interpolate(elevation[next - 1], elevation[next]) : 0;
  return {
    head: {
      points: [...points.slice(0, next), point],
      elevation: elevation && [...elevation.slice(0, next), heightM],
    },
    tail: {
      points: [point, ...points.slice(next)],
      elevation: elevation && [heightM, ...elevation.slice(next)],
    },
  };
}

/**
 * Returns a copy of `graph` with a new last node at `fraction` (exclusive range 0 to 1) along `edge`.
 * `edge` then ends at that node, and a new last edge continues from it.
 */
export function splitEdge(graph: PathGraph, edge: number, fraction: number): PathGraph {
  const { head, tail } = splitShape(graph.getEdgeShape(edge), fraction);
  const [lat, lon] = tail.points[0];
  const projection = createProjection(graph.origin);
  const edgeTo = appendValue(graph.edgeTo, graph.edgeTo[edge]);
  edgeTo[edge] = graph.nodeCount;
  return {
    ...graph,
    nodeCount: graph.nodeCount + 1,
    nodeX: appendValue(graph.nodeX, projection.toX(lon)),
    nodeY: appendValue(graph.nodeY, projection.toY(lat)),
    nodeElevationM: appendValue(graph.nodeElevationM, tail.elevation?.[0] ?? 0),
    edgeCount: graph.edgeCount + 1,
    edgeFrom: appendValue(graph.edgeFrom, graph.nodeCount),
    edgeTo,
    edgeLengthM: splitValue(graph.edgeLengthM, edge, fraction),
    edgeAscentM: splitValue(graph.edgeAscentM, edge, fraction),
    edgeDescentM: splitValue(graph.edgeDescentM, edge, fraction),
    edgeKind: appendValue(graph.edgeKind, graph.edgeKind[edge]),
    edgeAccess: appendValue(graph.edgeAccess, graph.edgeAccess[edge]),
    edgeFlags: appendValue(graph.edgeFlags, graph.edgeFlags[edge]),
    getEdgeShape(edgeIndex) {
      if (edgeIndex === edge) return head;
      return edgeIndex === graph.edgeCount ? tail : graph.getEdgeShape(edgeIndex);
    },
  };
}
