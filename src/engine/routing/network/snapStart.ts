import type { LatLon } from '@/types/geo';
import type { PathGraph } from '@/types/graph';

import type { YieldIfDue } from '../yielding';
import { buildNetwork } from './buildNetwork';
import { createComponentClassifier, type ComponentClass } from './components';
import { getRoadLinkWeight, isRuralMainRoad } from './mainRoads';
import { findNearestPointOnEdge, listNearbyEdges, type EdgePoint } from './nearbyEdges';
import type { Network } from './network';
import { splitEdge } from './splitEdge';

const SNAP_RADII_M = [150, 2000];
/** A start this close to a path is on it, which matters on a bridge. */
const ON_PATH_DISTANCE_M = 10;
const MIN_SPLIT_LENGTH_M = 5;
const MAIN_ROAD_PENALTY = { fixedM: 100, perMetreAway: 4 };
/** An isolated network is used only when the connected one is much further away, as on a real island. */
const COMPONENT_PENALTY_M: Record<ComponentClass, number> = {
  connected: 0,
  isolated: 600,
  fragment: Infinity,
};

interface SnappedStart {
  network: Network;
  startNode: number;
}

/** A main road suits a start that is already on it, but not one in a field or lake nearby. */
function getMainRoadPenaltyM(graph: PathGraph, { edge, distanceM }: EdgePoint): number {
  return (
    getRoadLinkWeight(graph, edge) * (MAIN_ROAD_PENALTY.fixedM + MAIN_ROAD_PENALTY.perMetreAway * distanceM)
  );
}

/** The point with the least distance plus penalty, among those on the same bank as `start`. */
function findNearestPoint(
  graph: PathGraph,
  start: LatLon,
  getPenaltyM: (edge: number) => number,
): EdgePoint | null {
  let nearest: EdgePoint | null = null;
  let nearestCostM = Infinity;
  for (const radiusM of SNAP_RADII_M) {
    const nearbyEdges = listNearbyEdges(graph, start, radiusM).sort(
      (a, b) => a.minDistanceM - b.minDistanceM,
    );
    for (const { edge, minDistanceM } of nearbyEdges) {
      if (minDistanceM >= nearestCostM) break;
      const point = findNearestPointOnEdge(graph, edge, start);
      const costM = point.distanceM + getPenaltyM(edge) + getMainRoadPenaltyM(graph, point);
      if (point.distanceM > radiusM || costM >= nearestCostM) continue;
      if (point.distanceM > ON_PATH_DISTANCE_M && graph.isAcrossWater(start, point.position)) continue;
      nearest = point;
      nearestCostM = costM;
    }
    if (nearestCostM <= radiusM) break;
  }
  return nearest;
}

async function buildNetworkAt(
  graph: PathGraph,
  { edge, fraction }: EdgePoint,
  yieldIfDue: YieldIfDue,
): Promise<SnappedStart> {
  await yieldIfDue();
  const distanceToNodeM = Math.min(fraction, 1 - fraction) * graph.edgeLengthM[edge];
  if (distanceToNodeM >= MIN_SPLIT_LENGTH_M) {
    return {
      network: await buildNetwork(splitEdge(graph, edge, fraction), yieldIfDue),
      startNode: graph.nodeCount,
    };
  }
  return {
    network: await buildNetwork(graph, yieldIfDue),
    startNode: fraction < 0.5 ? graph.edgeFrom[edge] : graph.edgeTo[edge],
  };
}

/** Builds the network with a node at the nearest usable point to `start`; null if there is none. */
export async function snapStart(
  graph: PathGraph,
  start: LatLon,
  graphRadiusM: number,
  yieldIfDue: YieldIfDue,
): Promise<SnappedStart | null> {
  const nearest = findNearestPoint(graph, start, () => 0);
  if (!nearest) return null;
  const snapped = await buildNetworkAt(graph, nearest, yieldIfDue);
  const classifyComponent = createComponentClassifier(snapped.network, start, graphRadiusM);
  if (classifyComponent(snapped.startNode) === 'connected') return snapped;

  const usable = findNearestPoint(graph, start, (edge) =>
    isRuralMainRoad(graph, edge) ? Infinity : COMPONENT_PENALTY_M[classifyComponent(graph.edgeFrom[edge])],
  );
  return usable && buildNetworkAt(graph, usable, yieldIfDue);
}
