import { EdgeFlag } from '@/engine/graph/edgeCodes';

import type { EdgeList } from '../network/EdgeList';
import { EdgeTrait, getKind, isOffRoad } from '../rules/edgeAttributes';

/** Over a shorter distance, a gradient from the 50 m terrain grid is mostly position error. */
const HALF_WINDOW_M = 30;
const STEEP_GRADIENT = 0.3;

/** Absolute rise over run along `edge`, in a window around the vertex at `sequenceIndex`. */
export function getPathGradient(
  edges: EdgeList,
  edge: number,
  sequenceIndex: number,
  elevationsM: Float32Array,
): number {
  let first = sequenceIndex;
  let last = sequenceIndex;
  let runM = 0;
  while (first > edges.getFirstIndex(edge) && runM < HALF_WINDOW_M) runM += edges.getSegmentLengthM(--first);
  while (last < edges.getLastIndex(edge) && runM < 2 * HALF_WINDOW_M) runM += edges.getSegmentLengthM(last++);
  const riseM = elevationsM[edges.getVertex(last)] - elevationsM[edges.getVertex(first)];
  return Math.abs(riseM) / Math.max(runM, 2 * HALF_WINDOW_M);
}

/** Takes ground elevations, so that a ramp up to a smoothed embankment does not count. */
export function markSteepEdges(edges: EdgeList, elevationsM: Float32Array): void {
  for (let edge = 0; edge < edges.count; edge++) {
    const followsGround = !edges.hasAnyBit(edge, EdgeTrait.Structure | EdgeTrait.Level);
    if (!followsGround || !isOffRoad(getKind(edges.getAttributes(edge)))) continue;
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      if (getPathGradient(edges, edge, index, elevationsM) >= STEEP_GRADIENT)
        edges.addBits(edge, EdgeFlag.Steep);
    }
  }
}
