import type { RoutingFailure } from '@/types/routing';

import { sumLengthM } from '../network/arcs';
import { NEGLIGIBLE_MAIN_ROAD_M, sumMainRoadLengthM } from '../network/mainRoads';
import { MIN_TARGET_KM, STRICT_TOLERANCE } from '../ranking/lengthGoal';
import { getPassCount } from '../ranking/penalty';
import { growTree } from '../search/pathTree';
import { findUnpaddedPath } from '../search/stems';
import type { SearchContext } from '../searchContext';
import { insertStop, type Itinerary } from './itineraries';
import type { LakeCircuit } from './lakeCircuit';
import { choosePois, choosePreferenceStops, type StopRange } from './optionalStops';
import { findPoiCatchment, type PoiCatchment } from './poiCatchment';
import { addPoiStop, listRequiredWaypoints, resolveRequiredStops } from './requiredStops';

export interface StopPlan {
  /** The request's target or, when it has none, the length that its waypoints need. */
  targetKm: number;
  /** The least-cost path and the direct path through the stops; empty when the request has a target. */
  unpaddedPaths: number[][];
  /** The stops that every route must pass. */
  requiredItinerary: Itinerary;
  /** Each tier has fewer optional stops than the last, and is searched only if options are still lacking. */
  itineraryTiers: Itinerary[][];
  lakeCircuit: LakeCircuit | null;
  poiCatchments: PoiCatchment[];
  /** The nodes of all `poiCatchments`. */
  poiNodes: Set<number>;
}

export function getRouteLengthKm(context: SearchContext, arcs: number[]): number {
  return (sumLengthM(context.network.graph, arcs) * getPassCount(context)) / 1000;
}

async function findUnpaddedPaths(context: SearchContext, itinerary: Itinerary): Promise<number[][]> {
  return [
    await findUnpaddedPath(context, itinerary),
    await findUnpaddedPath(context, { ...itinerary, approach: 'direct' }),
  ];
}

/** The length of the first of `paths`, or of a shorter one that has hardly more main road. */
function deriveTargetKm(context: SearchContext, paths: number[][]): number {
  const { graph } = context.network;
  const maxMainRoadM = sumMainRoadLengthM(graph, paths[0]) + NEGLIGIBLE_MAIN_ROAD_M;
  const lengthsKm = paths
    .filter((arcs) => sumMainRoadLengthM(graph, arcs) <= maxMainRoadM)
    .map((arcs) => getRouteLengthKm(context, arcs));
  return Math.max(MIN_TARGET_KM, Math.min(...lengthsKm));
}

/** How far from the start to look for stops. */
function getStopRangeM({ request }: SearchContext): number {
  if (request.targetDistanceKm === null || listRequiredWaypoints(request).length > 0) return Infinity;
  const hasOptionalStops =
    request.finishPoi || request.preferences.includes('views') || request.preferences.includes('toilets');
  return hasOptionalStops ? (request.targetDistanceKm * 1000 * STRICT_TOLERANCE.maxRatio) / 2 : 0;
}

/** Adds two more ways of reaching the stops of the first itinerary that has any. */
function addApproaches(itineraries: Itinerary[]): Itinerary[] {
  const first = itineraries.find(({ outboundStops }) => outboundStops.length > 0);
  return first
    ? [...itineraries, { ...first, approach: 'direct' }, { ...first, approach: 'alternative' }]
    : itineraries;
}

/** One itinerary for each way of taking a node from every list in `stopChoices`. */
function combineStops(context: SearchContext, base: Itinerary, stopChoices: number[][]): Itinerary[] {
  return stopChoices.reduce(
    (itineraries, nodes) =>
      nodes.flatMap((node) => itineraries.map((itinerary) => insertStop(context, itinerary, node))),
    [base],
  );
}

/** Later tiers drop the summit and toilet stops first, and the pub or café last. */
function listItineraryTiers(
  context: SearchContext,
  range: StopRange,
  required: Itinerary,
  optionalPois: PoiCatchment[],
): Itinerary[][] {
  const preferenceStops = choosePreferenceStops(context, range);
  const withPoi = [...new Set(optionalPois.map((catchment) => addPoiStop(context, required, catchment)))];
  // A POI beside the start needs no stop, so `withPoi` may hold the required itinerary itself.
  const withoutPoi = withPoi.includes(required) ? [] : [required];

  const tiers: Itinerary[][] = [];
  for (const itineraries of [withPoi, withoutPoi]) {
    if (itineraries.length === 0) continue;
    if (preferenceStops.length > 0)
      tiers.push(addApproaches(combineStops(context, itineraries[0], preferenceStops)));
    tiers.push(addApproaches(itineraries));
  }
  if (required.outboundStops.length === 0) tiers.push([{ ...required, approach: 'direct' }]);
  return tiers;
}

export async function planStops(context: SearchContext): Promise<StopPlan | RoutingFailure> {
  const { request, network, startNode, edgeCosts } = context;
  const tree = await growTree(context, {
    root: startNode,
    edgeCosts,
    entersDeadEnds: true,
    maxLengthM: getStopRangeM(context),
  });
  const required = resolveRequiredStops(context, tree);
  if ('reason' in required) return required;

  const { itinerary, namedPoi, lakeCircuit } = required;
  const unpaddedPaths = request.targetDistanceKm === null ? await findUnpaddedPaths(context, itinerary) : [];
  const targetKm = request.targetDistanceKm ?? deriveTargetKm(context, unpaddedPaths);
  const range = { tree, routeLengthM: targetKm * 1000 };
  const pois = request.finishPoi && !namedPoi ? choosePois(context, range, request.finishPoi) : [];
  const optionalPois = pois.map((feature) => findPoiCatchment(network, feature));
  const poiCatchments = namedPoi ? [namedPoi] : optionalPois;
  return {
    targetKm,
    unpaddedPaths,
    requiredItinerary: itinerary,
    itineraryTiers: listItineraryTiers(context, range, itinerary, optionalPois),
    lakeCircuit,
    poiCatchments,
    poiNodes: new Set(poiCatchments.flatMap(({ distanceByNode }) => [...distanceByNode.keys()])),
  };
}
