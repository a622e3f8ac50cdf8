import type { Waypoint } from '@/types/route';

import { NO_ARC } from '../network/network';
import { getNodeDistanceM, projectPosition } from '../network/points';
import type { PathTree } from '../search/pathTree';
import type { SearchContext } from '../searchContext';

/** A waypoint is unreachable when no path comes this close to its edge. */
const MAX_GAP_M = 400;
/** How much further from the centre a through node may be than the nearest dead end, to spare a spur. */
const DEAD_END_PENALTY_SHARE_OF_RADIUS = 0.4;
/** Inside a lake or a town, parts beyond this share of the target length count as out of reach. */
const REACHABLE_SHARE_OF_TARGET = 0.4;

/** The node at which a route passes `waypoint`, among those that `reachTree` reaches from the start. */
export function findWaypointNode(
  { network, request }: SearchContext,
  reachTree: PathTree,
  waypoint: Waypoint,
): number | null {
  const point = projectPosition(network, waypoint);
  const reachableM = (request.targetDistanceKm ?? Infinity) * 1000 * REACHABLE_SHARE_OF_TARGET;
  let bestNode: number | null = null;
  let bestPenaltyM = Infinity;
  reachTree.nodes.forEach((node) => {
    const distanceM = getNodeDistanceM(network, node, point);
    if (distanceM > waypoint.radiusM + MAX_GAP_M) return;
    const isInsideAndReachable = distanceM <= waypoint.radiusM && reachTree.lengthM[node] <= reachableM;
    const isDeadEnd = network.deadEndExitArc[node] !== NO_ARC;
    const penaltyM =
      distanceM +
      (isInsideAndReachable ? 0 : waypoint.radiusM) +
      (isDeadEnd ? waypoint.radiusM * DEAD_END_PENALTY_SHARE_OF_RADIUS : 0);
    if (penaltyM < bestPenaltyM) {
      bestNode = node;
      bestPenaltyM = penaltyM;
    }
  });
  return bestNode;
}
