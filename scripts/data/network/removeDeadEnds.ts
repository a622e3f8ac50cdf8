import { EdgeAccess, EdgeKind } from '@/engine/graph/edgeCodes';

import { EdgeTrait, getAccess, getKind } from '../rules/edgeAttributes';
import { Adjacency, countDegrees } from './Adjacency';
import type { EdgeList } from './EdgeList';
import { VertexMark } from './VertexList';

/** No walk turns in a stub this short, and a start there loses little by moving to its junction. */
const MAX_STUB_LENGTH_M = 50;
/** A longer service road may be the only way near a farm or campsite where a walk starts. */
const MAX_SERVICE_ROAD_LENGTH_M = 250;
/** A longer approach, such as the path into Gordale Scar, is a walk in itself. */
const MAX_HAZARD_APPROACH_LENGTH_M = 500;

function getMaxRemovableLengthM(attributes: number): number {
  if (attributes & EdgeTrait.HazardApproach) return MAX_HAZARD_APPROACH_LENGTH_M;
  if (getAccess(attributes) === EdgeAccess.RightOfWay) return MAX_STUB_LENGTH_M;
  if (attributes & EdgeTrait.Driveway) return Infinity;
  return getKind(attributes) === EdgeKind.ServiceRoad ? MAX_SERVICE_ROAD_LENGTH_M : MAX_STUB_LENGTH_M;
}

/** Removes driveways, stubs and approaches to hazards that lead to no feature. Lengths count from the tip. */
export function removeDeadEnds(edges: EdgeList): EdgeList {
  const adjacency = new Adjacency(edges);
  const degrees = countDegrees(edges);
  const isRemoved = new Uint8Array(edges.count);
  const isDeadEnd = (vertex: number): boolean =>
    degrees[vertex] === 1 && !edges.vertices.hasMark(vertex, VertexMark.Pinned);

  function removeBranch(tip: number): void {
    for (let vertex = tip, branchLengthM = 0; isDeadEnd(vertex);) {
      const [edge] = adjacency.listEdges(vertex).filter((candidate) => !isRemoved[candidate]);
      branchLengthM += edges.getLengthM(edge);
      if (branchLengthM > getMaxRemovableLengthM(edges.getAttributes(edge))) return;
      isRemoved[edge] = 1;
      degrees[vertex]--;
      vertex = edges.getOppositeVertex(edge, vertex);
      degrees[vertex]--;
    }
  }

  const tips: number[] = [];
  for (let vertex = 0; vertex < degrees.length; vertex++) {
    if (isDeadEnd(vertex)) tips.push(vertex);
  }
  tips.forEach(removeBranch);
  return edges.filter((edge) => !isRemoved[edge]);
}
