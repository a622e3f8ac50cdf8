import type { GraphFeature } from '@/types/graph';

import { NO_ARC, type Network } from '../network/network';
import type { SearchContext } from '../searchContext';

export const MAX_POI_DISTANCE_M = 200;
/** A POI this close to a route by path is on it. */
export const ON_ROUTE_DISTANCE_M = 50;

/** The nodes from which a pub or café is within MAX_POI_DISTANCE_M by path. */
export interface PoiCatchment {
  feature: GraphFeature;
  distanceByNode: Map<number, number>;
}

export function findPoiCatchment(
  { graph, firstArc, nextArc, arcTarget }: Network,
  feature: GraphFeature,
): PoiCatchment {
  const distanceByNode = new Map([[feature.nodeIndex, feature.offsetM]]);
  const queue = [{ node: feature.nodeIndex, distanceM: feature.offsetM }];
  for (let entry = queue.shift(); entry; entry = queue.shift()) {
    for (let arc = firstArc[entry.node]; arc !== NO_ARC; arc = nextArc[arc]) {
      const node = arcTarget[arc];
      const distanceM = entry.distanceM + graph.edgeLengthM[arc >> 1];
      if (distanceM >= (distanceByNode.get(node) ?? MAX_POI_DISTANCE_M)) continue;
      distanceByNode.set(node, distanceM);
      queue.push({ node, distanceM });
    }
  }
  return { feature, distanceByNode };
}

/** The POI's own node or, if that is in a short dead end, the junction that leads to it, to avoid a spur. */
export function getPoiStopNode(
  { network, edgeCosts }: SearchContext,
  { feature, distanceByNode }: PoiCatchment,
): number {
  const { deadEndExitArc, arcTarget } = network;
  let node = feature.nodeIndex;
  while (deadEndExitArc[node] !== NO_ARC && Number.isFinite(edgeCosts[deadEndExitArc[node] >> 1])) {
    node = arcTarget[deadEndExitArc[node]];
  }
  return distanceByNode.has(node) ? node : feature.nodeIndex;
}
