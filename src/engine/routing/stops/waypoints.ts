import { getDistanceM } from '@/engine/geo/measure';
import type { GraphFeature, PathGraph } from '@/types/graph';
import type { Waypoint } from '@/types/route';

import { NO_ARC } from '../network/network';
import { NodeFeature } from '../network/nodeFeatures';
import { getNodeDistanceM, projectPosition } from '../network/points';
import type { PathTree } from '../search/pathTree';
import type { SearchContext } from '../searchContext';

/** A `via` waypoint is unreachable when no path comes this close to its edge. */
const MAX_VIA_GAP_M = 400;
// A route that stops further short of its destination invites a pathless scramble or a tidal crossing.
const MAX_DESTINATION_DISTANCE_M = 250;
const MAX_HILL_DISTANCE_M = { summitNode: 150, otherNode: 100 };
/** How much further from the centre a through node may be than the nearest dead end, to avoid a spur. */
const DEAD_END_PENALTY_SHARE_OF_RADIUS = 0.4;
/** Parts of a lake or town beyond this path length from the start are used only if no other part is. */
const RANGE_SHARE_OF_TARGET = 0.4;
const RANGE_WITHOUT_TARGET_M = 3500;

/** The points at which paths pass a lake or river. */
export function listShoreFeatures({ features }: PathGraph, water: Waypoint): GraphFeature[] {
  return features.filter(
    (feature) =>
      feature.kind === 'water' &&
      feature.name === water.name &&
      getDistanceM(feature, water) <= water.radiusM,
  );
}

function getMaxDistanceM({ request, nodeFeatures }: SearchContext, waypoint: Waypoint, node: number): number {
  if (waypoint.kind === 'hill')
    return MAX_HILL_DISTANCE_M[nodeFeatures[node] & NodeFeature.View ? 'summitNode' : 'otherNode'];
  if (waypoint === request.destination) return Math.max(waypoint.radiusM, MAX_DESTINATION_DISTANCE_M);
  return waypoint.radiusM + MAX_VIA_GAP_M;
}

/** The circle round a long lake is mostly dry land, so only its shore counts. */
function findShoreNode(
  { network, request }: SearchContext,
  startTree: PathTree,
  water: Waypoint,
): number | undefined {
  const { targetDistanceKm } = request;
  const rangeM =
    targetDistanceKm === null ? RANGE_WITHOUT_TARGET_M : targetDistanceKm * 1000 * RANGE_SHARE_OF_TARGET;
  const nodes = listShoreFeatures(network.graph, water)
    .map(({ nodeIndex }) => nodeIndex)
    .filter((node) => startTree.cost[node] !== Infinity)
    .sort((a, b) => startTree.lengthM[a] - startTree.lengthM[b]);
  const throughNodesInRange = nodes.filter(
    (node) => startTree.lengthM[node] <= rangeM && network.deadEndExitArc[node] === NO_ARC,
  );
  return throughNodesInRange.pop() ?? nodes[0];
}

function findCentralNode(context: SearchContext, startTree: PathTree, waypoint: Waypoint): number | null {
  const { network, request } = context;
  const point = projectPosition(network, waypoint);
  const rangeM = (request.targetDistanceKm ?? Infinity) * 1000 * RANGE_SHARE_OF_TARGET;
  let bestNode: number | null = null;
  let bestPenaltyM = Infinity;
  startTree.nodes.forEach((node) => {
    const distanceM = getNodeDistanceM(network, node, point);
    if (distanceM >= bestPenaltyM || distanceM > getMaxDistanceM(context, waypoint, node)) return;
    const isInsideAndInRange = distanceM <= waypoint.radiusM && startTree.lengthM[node] <= rangeM;
    const isDeadEnd = network.deadEndExitArc[node] !== NO_ARC;
    const penaltyM =
      distanceM +
      (isInsideAndInRange ? 0 : waypoint.radiusM) +
      (isDeadEnd ? waypoint.radiusM * DEAD_END_PENALTY_SHARE_OF_RADIUS : 0);
    if (penaltyM < bestPenaltyM) {
      bestNode = node;
      bestPenaltyM = penaltyM;
    }
  });
  return bestNode;
}

/** The node at which a route passes `waypoint`, among those that `startTree` reaches. */
export function findWaypointNode(
  context: SearchContext,
  startTree: PathTree,
  waypoint: Waypoint,
): number | null {
  const shoreNode = waypoint.kind === 'water' ? findShoreNode(context, startTree, waypoint) : undefined;
  return shoreNode ?? findCentralNode(context, startTree, waypoint);
}
