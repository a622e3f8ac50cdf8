import type { LatLonTuple } from '@/types/geo';

import { indexLine } from './indexLine';
import { NO_ARC, type Network } from './network';

/** Wide enough to include the pavement beside a road that the line follows. */
const MATCH_DISTANCE_M = 10;

/** One arc for each edge that an earlier route covers, found by spreading from their common start. */
export function matchLineToArcs(network: Network, startNode: number, line: LatLonTuple[]): number[] {
  const { graph, firstArc, nextArc, arcTarget } = network;
  const index = indexLine(network, line);
  const matchedNodes = new Set([startNode]);
  const arcByEdge = new Map<number, number>();
  // Set.forEach also visits the nodes that are added while it runs.
  matchedNodes.forEach((node) => {
    for (let arc = firstArc[node]; arc !== NO_ARC; arc = nextArc[arc]) {
      const target = arcTarget[arc];
      if (index.within(graph.nodeX[target], graph.nodeY[target], MATCH_DISTANCE_M).length === 0) continue;
      matchedNodes.add(target);
      arcByEdge.set(arc >> 1, arc);
    }
  });
  return [...arcByEdge.values()];
}
