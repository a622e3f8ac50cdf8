import { computeDirectCosts, scaleCosts } from '../costs/edgeCosts';
import type { SearchContext } from '../searchContext';
import type { Itinerary } from '../stops/itineraries';
import { growTree, tracePath } from './pathTree';

/** Retracing stays possible, since a summit or a pub may be up a dead end. */
const RETRACE_COST_FACTOR = 6;
const ALTERNATIVE_COST_FACTOR = 1.8;

/** The fixed part of a route: a path from one of its ends through a list of stops. */
export interface Stem {
  arcs: number[];
  tipNode: number;
}

export interface StemPair {
  outbound: Stem;
  /** Runs from the end of the path, against the direction of travel. */
  inbound: Stem;
  /** Costs for the rest of the route, which discourage retracing either stem. */
  edgeCosts: Float32Array;
}

async function buildStem(
  context: SearchContext,
  edgeCosts: Float32Array,
  firstNode: number,
  stopNodes: number[],
): Promise<Stem> {
  let stem: Stem = { arcs: [], tipNode: firstNode };
  for (const targetNode of stopNodes) {
    const tree = await growTree(context, {
      root: stem.tipNode,
      stem: stem.arcs,
      edgeCosts: scaleCosts(edgeCosts, stem.arcs, RETRACE_COST_FACTOR),
      entersDeadEnds: true,
      targetNode,
    });
    stem = { arcs: tracePath(context.network, tree, targetNode), tipNode: targetNode };
  }
  return stem;
}

async function getStemCosts(context: SearchContext, itinerary: Itinerary): Promise<Float32Array> {
  const { network, edgeCosts, startNode } = context;
  switch (itinerary.approach) {
    case 'best':
      return edgeCosts;
    case 'direct':
      return computeDirectCosts(network.graph, edgeCosts);
    case 'alternative': {
      const bestStem = await buildStem(context, edgeCosts, startNode, itinerary.outboundStops);
      return scaleCosts(edgeCosts, bestStem.arcs, ALTERNATIVE_COST_FACTOR);
    }
  }
}

/** Every stop of `itinerary` must be reachable from the start. */
export async function buildStems(context: SearchContext, itinerary: Itinerary): Promise<StemPair> {
  const outboundCosts = await getStemCosts(context, itinerary);
  const outbound = await buildStem(context, outboundCosts, context.startNode, itinerary.outboundStops);
  const inboundCosts = scaleCosts(outboundCosts, outbound.arcs, RETRACE_COST_FACTOR);
  const inbound = await buildStem(
    context,
    inboundCosts,
    itinerary.endNode ?? outbound.tipNode,
    itinerary.inboundStops,
  );
  return { outbound, inbound, edgeCosts: scaleCosts(inboundCosts, inbound.arcs, RETRACE_COST_FACTOR) };
}

/** The least-cost path through the stops of `itinerary` to its end, with no detour to add length. */
export async function findUnpaddedPath(context: SearchContext, itinerary: Itinerary): Promise<number[]> {
  const { outboundStops, inboundStops, endNode } = itinerary;
  const stopNodes = [
    ...outboundStops,
    ...[...inboundStops].reverse(),
    ...(endNode === null ? [] : [endNode]),
  ];
  const { arcs } = await buildStem(
    context,
    await getStemCosts(context, itinerary),
    context.startNode,
    stopNodes,
  );
  return arcs;
}
