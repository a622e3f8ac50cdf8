import { EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';

import { getKind, isPublicRoad } from '../rules/edgeAttributes';
import type { AreaMask } from '../spatial/AreaMask';
import { toDegrees } from '../spatial/units';
import { countDegrees } from './Adjacency';
import type { EdgeList } from './EdgeList';
import { VertexMark } from './VertexList';

/** A road this short that meets a street is inside a settlement. */
const MAX_BLOCK_LENGTH_M = 200;

/** Tests the position at `fraction` of the way through the edge's vertices. */
function isSampleInside(edges: EdgeList, edge: number, fraction: number, mask: AreaMask): boolean {
  const { vertices } = edges;
  const index = edges.getFirstIndex(edge) + (edges.getLastIndex(edge) - edges.getFirstIndex(edge)) * fraction;
  const from = edges.getVertex(Math.floor(index));
  const to = edges.getVertex(Math.floor(index) + 1);
  const weight = index - Math.floor(index);
  return mask.contains(
    toDegrees(vertices.getLatUnits(from) * (1 - weight) + vertices.getLatUnits(to) * weight),
    toDegrees(vertices.getLonUnits(from) * (1 - weight) + vertices.getLonUnits(to) * weight),
  );
}

/** Whether at least two of three evenly spread samples are in `mask`. One sample serves for a short edge. */
export function isMostlyInside(edges: EdgeList, edge: number, mask: AreaMask): boolean {
  const isShort = edges.getLastIndex(edge) - edges.getFirstIndex(edge) <= 2;
  if (isShort) return isSampleInside(edges, edge, 1 / 2, mask);
  const isFirstInside = isSampleInside(edges, edge, 1 / 6, mask);
  return isFirstInside === isSampleInside(edges, edge, 5 / 6, mask)
    ? isFirstInside
    : isSampleInside(edges, edge, 1 / 2, mask);
}

export function markEdgesInside(edges: EdgeList, mask: AreaMask, flag: number): void {
  for (let edge = 0; edge < edges.count; edge++) {
    if (isMostlyInside(edges, edge, mask)) edges.addBits(edge, flag);
  }
}

/** Finds settlements from their streets, since many have no land use mapped. */
export function markSettlementRoads(edges: EdgeList): void {
  const isStreet = (edge: number): boolean =>
    getKind(edges.getAttributes(edge)) === EdgeKind.ResidentialStreet;
  const streetDegrees = countDegrees(edges, isStreet);
  for (let edge = 0; edge < edges.count; edge++) {
    if (!isPublicRoad(getKind(edges.getAttributes(edge)))) continue;
    const startsAtStreet = streetDegrees[edges.getStartVertex(edge)] > 0;
    const endsAtStreet = streetDegrees[edges.getEndVertex(edge)] > 0;
    const isShortBlock = (startsAtStreet || endsAtStreet) && edges.getLengthM(edge) <= MAX_BLOCK_LENGTH_M;
    if ((startsAtStreet && endsAtStreet) || isShortBlock) edges.addBits(edge, EdgeFlag.BuiltUp);
  }
}

export function markFords(edges: EdgeList): void {
  for (let edge = 0; edge < edges.count; edge++) {
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      if (edges.vertices.hasMark(edges.getVertex(index), VertexMark.Ford)) edges.addBits(edge, EdgeFlag.Ford);
    }
  }
}
