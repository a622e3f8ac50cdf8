import type { Network } from '../network/network';
import { getNodeDistanceM, getNodePoint } from '../network/points';
import type { SearchContext } from '../searchContext';

/** The nodes that a path must pass. The search is free between the last stop of each list. */
export interface Itinerary {
  outboundStops: number[];
  /** In order from `endNode`. */
  inboundStops: number[];
  /** The start for a loop, the destination for an out-and-back route, or null to turn anywhere. */
  endNode: number | null;
  /** `alternative` keeps off the best path to the outbound stops; `direct` favours short paths throughout. */
  approach: 'best' | 'alternative' | 'direct';
}

function getGapM(network: Network, from: number, to: number | null): number {
  return to === null ? 0 : getNodeDistanceM(network, from, getNodePoint(network, to));
}

/** Inserts `node` among the outbound stops where it adds the least straight-line distance. */
export function insertStop(
  { network, startNode }: SearchContext,
  itinerary: Itinerary,
  node: number,
): Itinerary {
  const { outboundStops, inboundStops, endNode } = itinerary;
  const detoursM = [startNode, ...outboundStops].map((previous, index) => {
    const next = outboundStops[index] ?? inboundStops[inboundStops.length - 1] ?? endNode;
    return Math.round(
      getGapM(network, previous, node) + getGapM(network, node, next) - getGapM(network, previous, next),
    );
  });
  const index = detoursM.lastIndexOf(Math.min(...detoursM));
  return {
    ...itinerary,
    outboundStops: [...outboundStops.slice(0, index), node, ...outboundStops.slice(index)],
  };
}
