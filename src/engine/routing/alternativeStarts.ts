import { NEGLIGIBLE_MAIN_ROAD_M, sumRuralMainRoadLengthM } from './network/mainRoads';
import { NO_ARC } from './network/network';
import { getNodeDistanceM, projectPosition, takeSpacedItems } from './network/points';
import { growTree, tracePath } from './search/pathTree';
import type { SearchContext } from './searchContext';
import { listRequiredWaypoints } from './stops/requiredStops';

/** About five minutes' walk from the requested start: in a straight line, and by path. */
const MAX_OFFSET_M = 480;
const MAX_PATH_LENGTH_M = 650;
const MIN_SPACING_M = 130;
const MAX_START_COUNT = 8;
/** Upper limit on the start count times the graph's node count, since each start repeats the search. */
const MAX_TOTAL_NODE_COUNT = 20_000;

/**
 * Nodes near the start, nearest first, from which a loop may fit when none fits from the start itself.
 * There are none with a waypoint, or with an upper bound, which the walk to another start could break.
 */
export async function listAlternativeStarts(context: SearchContext): Promise<number[]> {
  const { network, request, startNode } = context;
  const { maxKm, maxMinutes } = request.bounds;
  const hasUpperBound = maxKm !== undefined || maxMinutes !== undefined;
  if (request.shape !== 'circular' || hasUpperBound || listRequiredWaypoints(request).length > 0) return [];

  const tree = await growTree(context, {
    root: startNode,
    edgeCosts: network.graph.edgeLengthM,
    entersDeadEnds: false,
    maxLengthM: MAX_PATH_LENGTH_M,
  });
  const requestedPoint = projectPosition(network, request.start);
  const nodes = tree.nodes.filter(
    (node) =>
      node === startNode ||
      (network.deadEndExitArc[node] === NO_ARC &&
        tree.lengthM[node] <= MAX_PATH_LENGTH_M &&
        sumRuralMainRoadLengthM(network.graph, tracePath(network, tree, node)) <= NEGLIGIBLE_MAIN_ROAD_M &&
        getNodeDistanceM(network, node, requestedPoint) <= MAX_OFFSET_M),
  );
  const count = Math.min(Math.floor(MAX_TOTAL_NODE_COUNT / network.graph.nodeCount), MAX_START_COUNT);
  return takeSpacedItems(network, nodes, (node) => node, { count: count + 1, spacingM: MIN_SPACING_M }).slice(
    1,
  );
}
