import { EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';

import { getKind, isPublicRoad } from '../rules/edgeAttributes';
import type { AreaMask } from '../spatial/AreaMask';
import { toDegrees } from '../spatial/units';
import { countDegrees } from './Adjacency';
import type { EdgeList } from './EdgeList';
import { VertexMark } from './VertexList';

/** A road this short that meets a street is inside a settlement. */
const MAX_BLOCK_LENGTH_M = 200;

/** The EdgeFlag or EdgeTrait bits that an edge gains if it lies mostly inside `mask`. */
interface CoverLayer {
  mask: AreaMask;
  flags: number;
}

/** The flags of the layers that cover the position at `fraction` of the way through the edge's vertices. */
function sampleLayers(edges: EdgeList, edge: number, fraction: number, layers: CoverLayer[]): number {
  const { vertices } = edges;
  const index = edges.getFirstIndex(edge) + (edges.getLastIndex(edge) - edges.getFirstIndex(edge)) * fraction;
  const from = edges.getVertex(Math.floor(index));
  const to = edges.getVertex(Math.floor(index) + 1);
  const weight = index - Math.floor(index);
  const lat = toDegrees(vertices.getLatUnits(from) * (1 - weight) + vertices.getLatUnits(to) * weight);
  const lon = toDegrees(vertices.getLonUnits(from) * (1 - weight) + vertices.getLonUnits(to) * weight);
  let flags = 0;
  for (const layer of layers) {
    if (layer.mask.contains(lat, lon)) flags |= layer.flags;
  }
  return flags;
}

/** The flags of the layers that cover at least two of three evenly spread samples. A short edge has one sample. */
export function getCoverFlags(edges: EdgeList, edge: number, layers: CoverLayer[]): number {
  const isShort = edges.getLastIndex(edge) - edges.getFirstIndex(edge) <= 2;
  if (isShort) return sampleLayers(edges, edge, 1 / 2, layers);
  const firstFlags = sampleLayers(edges, edge, 1 / 6, layers);
  const lastFlags = sampleLayers(edges, edge, 5 / 6, layers);
  if (firstFlags === lastFlags) return firstFlags;
  return (firstFlags & lastFlags) | ((firstFlags | lastFlags) & sampleLayers(edges, edge, 1 / 2, layers));
}

export function markLandCover(edges: EdgeList, layers: CoverLayer[]): void {
  for (let edge = 0; edge < edges.count; edge++) edges.addBits(edge, getCoverFlags(edges, edge, layers));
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
    if (!startsAtStreet && !endsAtStreet) continue;
    if ((startsAtStreet && endsAtStreet) || edges.getLengthM(edge) <= MAX_BLOCK_LENGTH_M)
      edges.addBits(edge, EdgeFlag.BuiltUp);
  }
}

export function markFords(edges: EdgeList): void {
  for (let edge = 0; edge < edges.count; edge++) {
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      if (edges.vertices.hasMark(edges.getVertex(index), VertexMark.Ford)) edges.addBits(edge, EdgeFlag.Ford);
    }
  }
}
