import { getDistanceM } from '@/engine/geo/measure';
import type { PathGraph } from '@/types/graph';
import type { Activity, RouteRequest } from '@/types/route';

import { getEdgeAttributes } from '../network/edgeClasses';
import { findNearestPointOnEdge, listNearbyEdges } from '../network/nearbyEdges';
import { processInChunks, type IndexRange, type YieldIfDue } from '../yielding';
import { getCostFactor } from './costFactors';

/** Cost of one metre of ascent or descent. Both count, because a closed route has equal amounts. */
const VERTICAL_COSTS: Record<Activity, number> = { walk: 2, hike: 0, run: 2.5 };
const LESS_CLIMB_VERTICAL_COST = 30;
/** With more climbing requested, each vertical metre short of this gradient has a cost. */
const HILLY_GRADIENT = 0.14;
const MISSING_VERTICAL_COST = 20;

const MIN_AVOID_RADIUS_M = 150;
/** A hill is mapped as its summit, but avoiding it means keeping off its upper slopes too. */
const MIN_AVOIDED_HILL_RADIUS_M = 400;
const AVOIDED_START_AREA_FACTOR = 6;

const DIRECT_COST_EXPONENT = 0.25;

const KIND_BIT_COUNT = 4;
const ACCESS_BIT_COUNT = 2;

function fillSurfaceCosts(
  graph: PathGraph,
  request: RouteRequest,
  costs: Float32Array,
  { start, end }: IndexRange,
): void {
  const { edgeKind, edgeAccess, edgeFlags, edgeLengthM, edgeAscentM, edgeDescentM } = graph;
  const prefersHills = request.climbPreference === 'more' && graph.hasElevation;
  const verticalCost =
    request.climbPreference === 'less' ? LESS_CLIMB_VERTICAL_COST : VERTICAL_COSTS[request.activity];
  const factorByAttributes = new Map<number, number>();
  for (let edge = start; edge < end; edge++) {
    const key =
      (((edgeFlags[edge] << ACCESS_BIT_COUNT) | edgeAccess[edge]) << KIND_BIT_COUNT) | edgeKind[edge];
    let factor = factorByAttributes.get(key);
    if (factor === undefined) {
      factor = getCostFactor(getEdgeAttributes(graph, edge), request);
      factorByAttributes.set(key, factor);
    }
    const lengthM = edgeLengthM[edge];
    const verticalM = edgeAscentM[edge] + edgeDescentM[edge];
    const gradientCost = prefersHills
      ? Math.max(0, lengthM * HILLY_GRADIENT - verticalM) * MISSING_VERTICAL_COST
      : verticalM * verticalCost;
    costs[edge] = lengthM * factor + gradientCost;
  }
}

/** Cost of each edge, the same in both directions. Edges through an avoided place cost Infinity. */
export async function computeEdgeCosts(
  graph: PathGraph,
  request: RouteRequest,
  yieldIfDue: YieldIfDue,
): Promise<Float32Array> {
  const costs = new Float32Array(graph.edgeCount);
  await processInChunks(graph.edgeCount, yieldIfDue, (edges) =>
    fillSurfaceCosts(graph, request, costs, edges),
  );
  for (const place of request.avoid) {
    const radiusM = Math.max(
      place.radiusM,
      place.kind === 'hill' ? MIN_AVOIDED_HILL_RADIUS_M : MIN_AVOID_RADIUS_M,
    );
    // A route must be able to leave an avoided place that contains its start.
    const factor = getDistanceM(request.start, place) <= radiusM ? AVOIDED_START_AREA_FACTOR : Infinity;
    for (const { edge, maxDistanceM } of listNearbyEdges(graph, place, radiusM)) {
      if (maxDistanceM <= radiusM || findNearestPointOnEdge(graph, edge, place).distanceM <= radiusM) {
        costs[edge] *= factor;
      }
    }
  }
  return costs;
}

/** Returns `costs` with the edges of `arcs` multiplied by `factor`; the argument is not modified. */
export function scaleCosts(costs: Float32Array, arcs: number[], factor: number): Float32Array {
  if (arcs.length === 0) return costs;
  const scaledCosts = costs.slice();
  arcs.forEach((arc) => (scaledCosts[arc >> 1] = costs[arc >> 1] * factor));
  return scaledCosts;
}

/** Costs with each edge's factor reduced towards 1, so that length dominates. Infinite costs stay infinite. */
export function computeDirectCosts({ edgeLengthM }: PathGraph, costs: Float32Array): Float32Array {
  return costs.map((cost, edge) =>
    cost === 0 ? 0 : edgeLengthM[edge] * (cost / edgeLengthM[edge]) ** DIRECT_COST_EXPONENT,
  );
}
