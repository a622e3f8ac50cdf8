import type { GraphFeature } from '@/types/graph';

import { getPassCount } from '../ranking/penalty';
import type { GoalContext } from '../searchContext';
import { ON_ROUTE_DISTANCE_M, type PoiCatchment } from './poiCatchment';

const IDEAL_PROGRESS = { end: 1, midway: 0.5 };
const TIMING_WEIGHT = 2.5;
const PENALTY_PER_DETOUR_M = 0.002;

export interface PoiVisit {
  feature: GraphFeature;
  /** Share of the route completed at the POI, after any reversal. */
  progress: number;
  /** Distance by path from the route to the POI. */
  distanceM: number;
  penalty: number;
  /** The POI comes later when the loop is walked the other way round. */
  needsReversal: boolean;
}

interface Approach {
  distanceM: number;
  alongM: number;
}

function findClosestApproaches(
  { network, startNode, stops }: GoalContext,
  arcs: number[],
): Map<PoiCatchment, Approach> {
  const { arcTarget, graph } = network;
  const approaches = new Map<PoiCatchment, Approach>();

  function recordApproaches(node: number, alongM: number): void {
    for (const catchment of stops.poiCatchments) {
      const distanceM = catchment.distanceByNode.get(node) ?? Infinity;
      if (distanceM < (approaches.get(catchment)?.distanceM ?? Infinity))
        approaches.set(catchment, { distanceM, alongM });
    }
  }

  recordApproaches(startNode, 0);
  let alongM = 0;
  for (let index = 0; index < arcs.length; index++) {
    const node = arcTarget[arcs[index]];
    alongM += graph.edgeLengthM[arcs[index] >> 1];
    if (stops.poiNodes.has(node)) recordApproaches(node, alongM);
  }
  return approaches;
}

/** The pub or café that the path passes most closely and nearest the requested timing; null if it passes none. */
export function findPoiVisit(context: GoalContext, arcs: number[], pathLengthM: number): PoiVisit | null {
  const { finishPoi, shape } = context.request;
  if (!finishPoi) return null;
  let bestVisit: PoiVisit | null = null;
  for (const [{ feature }, { alongM, distanceM }] of findClosestApproaches(context, arcs)) {
    const firstProgress = alongM / pathLengthM / getPassCount(context);
    const progress = Math.max(firstProgress, 1 - firstProgress);
    const timingError = Math.abs(progress - IDEAL_PROGRESS[finishPoi.timing]);
    const penalty =
      TIMING_WEIGHT * timingError + PENALTY_PER_DETOUR_M * Math.max(0, distanceM - ON_ROUTE_DISTANCE_M);
    if (bestVisit && bestVisit.penalty <= penalty) continue;
    bestVisit = {
      feature,
      progress,
      distanceM,
      penalty,
      needsReversal: shape === 'circular' && firstProgress < progress,
    };
  }
  return bestVisit;
}
