import { EdgeFlag } from '@/engine/graph/edgeCodes';

import type { EdgeList } from '../network/EdgeList';
import { EdgeTrait, getKind, isOffRoad } from '../rules/edgeAttributes';

const STEEP_WINDOW_M = 80;
const MIN_STEEP_GRADIENT = 0.3;

/** Absolute rise over run along `edge`, in a window around a vertex. A shorter edge counts as level beyond its ends. */
type GradientSampler = (edge: number, sequenceIndex: number, windowM: number) => number;

export function createGradientSampler(edges: EdgeList, elevationsM: Float32Array): GradientSampler {
  return (edge, sequenceIndex, windowM) => {
    let first = sequenceIndex;
    let last = sequenceIndex;
    let runM = 0;
    while (first > edges.getFirstIndex(edge) && runM < windowM / 2) runM += edges.getSegmentLengthM(--first);
    while (last < edges.getLastIndex(edge) && runM < windowM) runM += edges.getSegmentLengthM(last++);
    const riseM = elevationsM[edges.getVertex(last)] - elevationsM[edges.getVertex(first)];
    return Math.abs(riseM) / Math.max(runM, windowM);
  };
}

/** Both are NaN where there is no terrain data. */
export function getElevationRange(
  edges: EdgeList,
  edge: number,
  elevationsM: Float32Array,
): { minM: number; maxM: number } {
  let minM = Infinity;
  let maxM = -Infinity;
  for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
    minM = Math.min(minM, elevationsM[edges.getVertex(index)]);
    maxM = Math.max(maxM, elevationsM[edges.getVertex(index)]);
  }
  return { minM, maxM };
}

/** Takes ground elevations, so that a ramp up to a smoothed embankment does not count. */
export function markSteepEdges(edges: EdgeList, elevationsM: Float32Array): void {
  const getGradient = createGradientSampler(edges, elevationsM);
  for (let edge = 0; edge < edges.count; edge++) {
    const followsGround = !edges.hasAnyBit(edge, EdgeTrait.Structure | EdgeTrait.Level);
    if (!followsGround || !isOffRoad(getKind(edges.getAttributes(edge)))) continue;
    const { minM, maxM } = getElevationRange(edges, edge, elevationsM);
    if (maxM - minM < STEEP_WINDOW_M * MIN_STEEP_GRADIENT) continue;
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      if (getGradient(edge, index, STEEP_WINDOW_M) >= MIN_STEEP_GRADIENT) edges.addBits(edge, EdgeFlag.Steep);
    }
  }
}
