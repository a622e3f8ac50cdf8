import CheapRuler from 'cheap-ruler';

import { createProjection } from '@/engine/geo/projection';
import type { LatLon } from '@/types/geo';
import type { PathGraph } from '@/types/graph';

interface NearbyEdge {
  edge: number;
  /** Bounds on the distance to the edge, known without decoding its shape. */
  minDistanceM: number;
  maxDistanceM: number;
}

export interface EdgePoint {
  edge: number;
  position: LatLon;
  /** Position along the edge, from 0 at `edgeFrom` to 1 at `edgeTo`. */
  fraction: number;
  distanceM: number;
}

/** Edges that may pass within `radiusM`. An edge lies inside the ellipse that has its ends as foci. */
export function listNearbyEdges(graph: PathGraph, position: LatLon, radiusM: number): NearbyEdge[] {
  const { nodeX, nodeY, edgeCount, edgeFrom, edgeTo, edgeLengthM } = graph;
  const projection = createProjection(graph.origin);
  const x = projection.toX(position.lon);
  const y = projection.toY(position.lat);
  const nearbyEdges: NearbyEdge[] = [];
  for (let edge = 0; edge < edgeCount; edge++) {
    const from = edgeFrom[edge];
    const eastM = nodeX[from] - x;
    const reachM = radiusM + edgeLengthM[edge];
    if (eastM > reachM || eastM < -reachM) continue;
    const fromDistanceM = Math.hypot(eastM, nodeY[from] - y);
    if (fromDistanceM > reachM) continue;
    const toDistanceM = Math.hypot(nodeX[edgeTo[edge]] - x, nodeY[edgeTo[edge]] - y);
    const minDistanceM = (fromDistanceM + toDistanceM - edgeLengthM[edge]) / 2;
    if (minDistanceM > radiusM) continue;
    nearbyEdges.push({ edge, minDistanceM, maxDistanceM: Math.min(fromDistanceM, toDistanceM) });
  }
  return nearbyEdges;
}

export function findNearestPointOnEdge(graph: PathGraph, edge: number, position: LatLon): EdgePoint {
  const ruler = new CheapRuler(position.lat, 'meters');
  const line = graph.getEdgeShape(edge).points.map(([lat, lon]): [number, number] => [lon, lat]);
  const { point, index } = ruler.pointOnLine(line, [position.lon, position.lat]);
  const alongM = ruler.lineDistance([...line.slice(0, index + 1), point]);
  return {
    edge,
    position: { lat: point[1], lon: point[0] },
    fraction: alongM === 0 ? 0 : alongM / ruler.lineDistance(line),
    distanceM: ruler.distance(point, [position.lon, position.lat]),
  };
}
