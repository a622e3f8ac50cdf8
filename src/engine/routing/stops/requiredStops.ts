import { getDistanceM } from '@/engine/geo/measure';
import type { GraphFeature } from '@/types/graph';
import type { FinishPoi, RouteRequest, Waypoint } from '@/types/route';
import type { RoutingFailure } from '@/types/routing';

import { getNodePosition } from '../network/points';
import type { PathTree } from '../search/pathTree';
import type { SearchContext } from '../searchContext';
import { insertStop, type Itinerary } from './itineraries';
import { findLakeCircuit, type LakeCircuit } from './lakeCircuit';
import {
  findPoiCatchment,
  getPoiStopNode,
  MAX_POI_DISTANCE_M,
  ON_ROUTE_DISTANCE_M,
  type PoiCatchment,
} from './poiCatchment';
import { findWaypointNode } from './waypoints';

/** The gazetteer and the graph hold the same POI at positions no further apart than this. */
const POI_MATCH_DISTANCE_M = 30;

interface RequiredStops {
  itinerary: Itinerary;
  namedPoi: PoiCatchment | null;
  lakeCircuit: LakeCircuit | null;
}

function getNamedPoiWaypoint(finishPoi: FinishPoi | null): Waypoint | null {
  return finishPoi?.position && finishPoi.name
    ? { ...finishPoi.position, name: finishPoi.name, radiusM: 0 }
    : null;
}

/** The places that every route must pass. */
export function listRequiredWaypoints({ via, destination, finishPoi }: RouteRequest): Waypoint[] {
  return [...via, destination, getNamedPoiWaypoint(finishPoi)].filter((waypoint) => waypoint !== null);
}

export function findEncircledLake({ shape, via }: RouteRequest): Waypoint | undefined {
  return shape === 'circular' ? via.find(({ isEncircled }) => isEncircled) : undefined;
}

export function findFurthestWaypoint(request: RouteRequest): (Waypoint & { distanceKm: number }) | undefined {
  return listRequiredWaypoints(request)
    .map((waypoint) => ({ ...waypoint, distanceKm: getDistanceM(request.start, waypoint) / 1000 }))
    .sort((a, b) => b.distanceKm - a.distanceKm)[0];
}

export function addPoiStop(context: SearchContext, itinerary: Itinerary, catchment: PoiCatchment): Itinerary {
  const { request, startNode } = context;
  const node = getPoiStopNode(context, catchment);
  const isBesideStart = (catchment.distanceByNode.get(startNode) ?? Infinity) <= ON_ROUTE_DISTANCE_M;
  if (isBesideStart || node === startNode) return itinerary;
  const isLastStop = request.shape === 'circular' && request.finishPoi?.timing === 'end';
  return isLastStop ? { ...itinerary, inboundStops: [node] } : insertStop(context, itinerary, node);
}

function findNamedPoi(
  context: SearchContext,
  startTree: PathTree,
  waypoint: Waypoint,
  { kind }: FinishPoi,
): GraphFeature | null {
  const { name, lat, lon } = waypoint;
  const [match] = context.network.graph.features
    .filter((feature) => feature.kind === kind && getDistanceM(feature, waypoint) <= POI_MATCH_DISTANCE_M)
    .sort((a, b) => getDistanceM(a, waypoint) - getDistanceM(b, waypoint));
  const isMatchReachable = match !== undefined && startTree.cost[match.nodeIndex] !== Infinity;
  const nodeIndex = isMatchReachable ? match.nodeIndex : findWaypointNode(context, startTree, waypoint);
  if (nodeIndex === null) return null;
  const offsetM = getDistanceM(waypoint, getNodePosition(context.network, nodeIndex));
  if (offsetM > MAX_POI_DISTANCE_M) return null;
  return { id: match?.id ?? `${kind}:${lat},${lon}`, kind, name, lat, lon, nodeIndex, offsetM };
}

export function resolveRequiredStops(
  context: SearchContext,
  startTree: PathTree,
): RequiredStops | RoutingFailure {
  const { shape, destination, via, finishPoi } = context.request;
  const endNode = shape === 'circular' ? context.startNode : null;
  const lake = findEncircledLake(context.request);
  const lakeCircuit = lake ? findLakeCircuit(context, startTree, lake) : null;
  if (lake && !lakeCircuit) return { reason: 'waypoint_unreachable', name: lake.name };
  const outboundStops = lakeCircuit?.stopNodes ?? [];
  let itinerary: Itinerary = { outboundStops, inboundStops: [], endNode, approach: 'best' };

  for (const waypoint of destination ? [destination, ...via] : via) {
    if (waypoint === lake) continue;
    const node = findWaypointNode(context, startTree, waypoint);
    if (node === null) return { reason: 'waypoint_unreachable', name: waypoint.name };
    const isTurningPoint = waypoint === destination && shape === 'out_and_back' && node !== context.startNode;
    itinerary = isTurningPoint ? { ...itinerary, endNode: node } : insertStop(context, itinerary, node);
  }

  const poiWaypoint = getNamedPoiWaypoint(finishPoi);
  if (!finishPoi || !poiWaypoint) return { itinerary, namedPoi: null, lakeCircuit };
  const feature = findNamedPoi(context, startTree, poiWaypoint, finishPoi);
  if (!feature) return { reason: 'waypoint_unreachable', name: poiWaypoint.name };
  const namedPoi = findPoiCatchment(context.network, feature);
  return { itinerary: addPoiStop(context, itinerary, namedPoi), namedPoi, lakeCircuit };
}
