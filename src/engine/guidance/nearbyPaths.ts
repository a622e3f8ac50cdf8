import { createProjection } from '@/engine/geo/projection';
import { EdgeKind } from '@/engine/graph/edgeCodes';
import type { LatLon, LatLonTuple } from '@/types/geo';
import type { PathSource } from '@/types/graph';

const RADIUS_KM = 3;
/** Bounds the drawing cost in cities, where it is reached at a radius of about 1 km. */
const MAX_EDGE_COUNT = 2500;

export interface NearbyPaths {
  paths: LatLonTuple[][];
  roads: LatLonTuple[][];
}

/** The bundled ways nearest to `center`, for a map without tiles. */
export async function fetchNearbyPaths(pathSource: PathSource, center: LatLon): Promise<NearbyPaths> {
  const graph = await pathSource.fetchWays(center, RADIUS_KM);
  const projection = createProjection(graph.origin);
  const centerX = projection.toX(center.lon);
  const centerY = projection.toY(center.lat);
  const nearestEdges = Array.from({ length: graph.edgeCount }, (_, edgeIndex) => {
    const nodeIndex = graph.edgeFrom[edgeIndex];
    return {
      edgeIndex,
      distanceM: Math.hypot(graph.nodeX[nodeIndex] - centerX, graph.nodeY[nodeIndex] - centerY),
    };
  })
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_EDGE_COUNT);

  const nearby: NearbyPaths = { paths: [], roads: [] };
  for (const { edgeIndex } of nearestEdges) {
    const isRoad = graph.edgeKind[edgeIndex] >= EdgeKind.Pavement;
    (isRoad ? nearby.roads : nearby.paths).push(graph.getEdgeShape(edgeIndex).points);
  }
  return nearby;
}
