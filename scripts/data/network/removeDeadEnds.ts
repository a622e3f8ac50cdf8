import { EdgeAccess, EdgeKind } from '@/engine/graph/edgeCodes';

import { isOnWalkingRoute } from '../hazards/isOnWalkingRoute';
import { EdgeTrait, getAccess, getKind } from '../rules/edgeAttributes';
import { Adjacency, countDegrees } from './Adjacency';
import type { EdgeList } from './EdgeList';
import { VertexMark } from './VertexList';

/** No walk turns in a stub this short, and a start there loses little by moving to its junction. */
const MAX_STUB_LENGTH_M = 50;
/** A longer service road may be the only way near a farm or campsite where a walk starts. */
const MAX_SERVICE_ROAD_LENGTH_M = 250;
/** The detectors find only the worst of a scramble or tidal crossing, not the exposed ground that leads to it. */
const HAZARD_APPROACH_LENGTH_M = 400;

function getMaxRemovableLengthM(attributes: number): number {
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

  const isHazardEnd = (vertex: number): boolean =>
    edges.vertices.hasMark(vertex, VertexMark.HazardEnd) &&
    !isOnWalkingRoute(edges.vertices.getPosition(vertex));

  function getRemainingEdge(deadEnd: number): number {
    return adjacency.listEdges(deadEnd).filter((edge) => !isRemoved[edge])[0];
  }

  /** Returns the edge's other end. */
  function removeEdge(edge: number, deadEnd: number): number {
    const nextVertex = edges.getOppositeVertex(edge, deadEnd);
    isRemoved[edge] = 1;
    degrees[deadEnd]--;
    degrees[nextVertex]--;
    return nextVertex;
  }

  function removeStub(tip: number): void {
    for (let vertex = tip, branchLengthM = 0; isDeadEnd(vertex);) {
      const edge = getRemainingEdge(vertex);
      branchLengthM += edges.getLengthM(edge);
      if (branchLengthM > getMaxRemovableLengthM(edges.getAttributes(edge))) return;
      vertex = removeEdge(edge, vertex);
    }
  }

  function removeHazardApproach(tip: number): void {
    for (let vertex = tip, remainingM = HAZARD_APPROACH_LENGTH_M; isDeadEnd(vertex);) {
      const edge = getRemainingEdge(vertex);
      if (edges.getLengthM(edge) > remainingM + MAX_STUB_LENGTH_M)
        return edges.trim(edge, vertex, remainingM);
      remainingM -= edges.getLengthM(edge);
      vertex = removeEdge(edge, vertex);
    }
  }

  const tips: number[] = [];
  for (let vertex = 0; vertex < degrees.length; vertex++) {
    if (isDeadEnd(vertex)) tips.push(vertex);
  }
  // Stubs go first, so that one on an approach does not count as a junction.
  tips.filter((tip) => !isHazardEnd(tip)).forEach(removeStub);
  tips.filter(isHazardEnd).forEach(removeHazardApproach);
  return edges.filter((edge) => !isRemoved[edge]);
}
