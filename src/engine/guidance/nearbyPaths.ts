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
  const edgeDistancesM = Float64Array.from(graph.edgeFrom.subarray(0, graph.edgeCount), (nodeIndex) =>
    Math.hypot(graph.nodeX[nodeIndex] - centerX, graph.nodeY[nodeIndex] - centerY),
  );
  const cutoffM = edgeDistancesM.slice().sort()[MAX_EDGE_COUNT] ?? Infinity;

  const nearby: NearbyPaths = { paths: [], roads: [] };
  for (let edgeIndex = 0; edgeIndex < graph.edgeCount; edgeIndex++) {
    if (edgeDistancesM[edgeIndex] >= cutoffM) continue;
    const isRoad = graph.edgeKind[edgeIndex] >= EdgeKind.Pavement;
    (isRoad ? nearby.roads : nearby.paths).push(graph.getEdgeShape(edgeIndex).points);
  }
  return nearby;
}
