import { getCumulativeDistancesM } from '@/engine/geo/measure';
import type { PathGraph } from '@/types/graph';
import type { RouteOption, RoutePoi } from '@/types/route';

import { estimateMinutes } from '../estimateMinutes';
import { reverseArcs } from '../network/arcs';
import { splitEdge } from '../network/splitEdge';
import type { Candidate } from '../ranking/candidate';
import { getPreferenceFulfilment } from '../ranking/preferences';
import type { GoalContext } from '../searchContext';
import { ON_ROUTE_DISTANCE_M } from '../stops/poiCatchment';
import { measureClimbM } from './measureClimb';
import { measureAccessMix, measurePathMix } from './mixes';
import { listFitNotes, listHazardNotes } from './notes';
import { traceLine } from './traceLine';

/** A RouteOption without the fields that depend on the other options or are shared with them. */
export type DraftOption = Omit<RouteOption, 'id' | 'requestId' | 'name' | 'nearestCarPark'>;

/** Splits the last edge of a path that turns part-way along it. */
function applyTrim(graph: PathGraph, { arcs, trimM }: Candidate): { graph: PathGraph; arcs: number[] } {
  if (trimM === 0) return { graph, arcs };
  const lastArc = arcs[arcs.length - 1];
  const edge = lastArc >> 1;
  const trimmedShare = trimM / graph.edgeLengthM[edge];
  if ((lastArc & 1) === 0) return { graph: splitEdge(graph, edge, 1 - trimmedShare), arcs };
  return {
    graph: splitEdge(graph, edge, trimmedShare),
    arcs: [...arcs.slice(0, -1), graph.edgeCount * 2 + 1],
  };
}

function listPois({ poiVisit }: Candidate, distanceKm: number): RoutePoi[] {
  if (!poiVisit) return [];
  const { id, kind, name, lat, lon } = poiVisit.feature;
  const atKm = Math.round(distanceKm * poiVisit.progress * 1000) / 1000;
  const poi: RoutePoi = { id, kind: kind === 'cafe' ? 'cafe' : 'pub', name, lat, lon, atKm };
  return [
    poiVisit.distanceM > ON_ROUTE_DISTANCE_M ? { ...poi, offRouteM: Math.round(poiVisit.distanceM) } : poi,
  ];
}

export function buildOption(context: GoalContext, candidate: Candidate): DraftOption {
  const { shape, preferences } = context.request;
  const { graph, arcs } = applyTrim(context.network.graph, candidate);
  const { points: geometry, elevation } = traceLine(graph, arcs, shape);
  const distanceKm = Math.round(getCumulativeDistancesM(geometry)[geometry.length - 1]) / 1000;
  const climbM = elevation && measureClimbM(elevation);
  const estMinutes = estimateMinutes(distanceKm, climbM, context.paceKmh);
  const pois = listPois(candidate, distanceKm);
  const walkedArcs = shape === 'circular' ? arcs : arcs.concat(reverseArcs(arcs));
  const path = { arcs, featureBits: candidate.featureBits };
  return {
    shape,
    geometry,
    elevation,
    distanceKm,
    climbM,
    estMinutes,
    pathMix: measurePathMix(graph, arcs),
    accessMix: measureAccessMix(graph, arcs),
    pois,
    poiIds: pois.map(({ id }) => id),
    notes: [
      ...listFitNotes(context, { geometry, distanceKm, estMinutes }, candidate.repeatedM),
      ...listHazardNotes(graph, walkedArcs, elevation),
    ],
    satisfiedPreferences: preferences.filter(
      (preference) => getPreferenceFulfilment(graph, path, preference) === 1,
    ),
  };
}
