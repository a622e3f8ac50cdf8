import { EdgeFlag } from '@/engine/graph/edgeCodes';
import type { PathGraph } from '@/types/graph';

import { sumMatchingLengthM } from './arcs';
import { isMainRoad } from './edgeClasses';

/** No route follows an A or B road for longer than this at a stretch, as weighted by `getRoadLinkWeight`. */
export const MAX_MAIN_ROAD_LINK_M = 800;
/** A total up to this is only crossings, and needs no note. */
export const NEGLIGIBLE_MAIN_ROAD_M = 200;

/** A main road in a built-up area nearly always has a pavement. */
const BUILT_UP_ROAD_LINK_WEIGHT = 0.5;

/** How much a metre of `edge` adds to a stretch of main road; 0 if it is not a main road. */
export function getRoadLinkWeight({ edgeKind, edgeFlags }: PathGraph, edge: number): number {
  if (!isMainRoad(edgeKind[edge])) return 0;
  return edgeFlags[edge] & EdgeFlag.BuiltUp ? BUILT_UP_ROAD_LINK_WEIGHT : 1;
}

/** The weighted length of the current stretch of main road after `edge`, given `linkM` before it. */
export function extendRoadLinkM(graph: PathGraph, linkM: number, edge: number): number {
  const weight = getRoadLinkWeight(graph, edge);
  return weight === 0 ? 0 : linkM + graph.edgeLengthM[edge] * weight;
}

export function sumMainRoadLengthM(graph: PathGraph, arcs: number[]): number {
  return sumMatchingLengthM(graph, arcs, (edge) => isMainRoad(graph.edgeKind[edge]));
}

/** A main road outside a built-up area, and so probably without a pavement. */
export function isRuralMainRoad(graph: PathGraph, edge: number): boolean {
  return getRoadLinkWeight(graph, edge) > BUILT_UP_ROAD_LINK_WEIGHT;
}

export function sumRuralMainRoadLengthM(graph: PathGraph, arcs: number[]): number {
  return sumMatchingLengthM(graph, arcs, (edge) => isRuralMainRoad(graph, edge));
}
