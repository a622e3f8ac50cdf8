import { toLatLon } from '@/engine/geo/measure';
import type { LatLonTuple } from '@/types/geo';

import { indexLine } from './indexLine';
import { listNearbyEdges } from './nearbyEdges';
import { NO_ARC, type Network } from './network';

/** Wide enough to include the pavement beside a road that the line follows. */
const MATCH_DISTANCE_M = 10;

/** One arc for each edge that an earlier route covers, found by a flood fill along its line. */
export function matchLineToArcs(network: Network, startNode: number, line: LatLonTuple[]): number[] {
  const { graph, firstArc, nextArc, arcTarget } = network;
  const index = indexLine(network, line);
  const isOnLine = (node: number): boolean =>
    index.within(graph.nodeX[node], graph.nodeY[node], MATCH_DISTANCE_M).length > 0;
  // Either route may have an alternative start.
  const seedNodes = isOnLine(startNode)
    ? [startNode]
    : listNearbyEdges(graph, toLatLon(line[0]), MATCH_DISTANCE_M).map(({ edge }) => graph.edgeFrom[edge]);
  const matchedNodes = new Set(seedNodes);
  const arcByEdge = new Map<number, number>();
  // Set.forEach also visits the nodes that are added while it runs.
  matchedNodes.forEach((node) => {
    for (let arc = firstArc[node]; arc !== NO_ARC; arc = nextArc[arc]) {
      const target = arcTarget[arc];
      if (!matchedNodes.has(target) && !isOnLine(target)) continue;
      matchedNodes.add(target);
      arcByEdge.set(arc >> 1, arc);
    }
  });
  return [...arcByEdge.values()];
}
