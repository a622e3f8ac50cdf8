import { getAccess } from '../rules/edgeAttributes';
import { Adjacency } from './Adjacency';
import type { EdgeList } from './EdgeList';

const MAX_LENGTH_EXCESS_M = 0.5;

function isStraight(edges: EdgeList, edge: number): boolean {
  const chordM = edges.vertices.getDistanceM(edges.getStartVertex(edge), edges.getEndVertex(edge));
  return edges.getLengthM(edge) - chordM < MAX_LENGTH_EXCESS_M;
}

function isPreferred(edges: EdgeList, edge: number, otherEdge: number): boolean {
  const accessDifference = getAccess(edges.getAttributes(edge)) - getAccess(edges.getAttributes(otherEdge));
  return (accessDifference || edge - otherEdge) < 0;
}

/**
 * Ways that overlap share their nodes, so splitting at junctions leaves identical straight edges, which
 * would let a "loop" go out and back on one path. Keeps the copy with the strongest access.
 */
export function removeDuplicateEdges(edges: EdgeList): EdgeList {
  const adjacency = new Adjacency(edges);
  return edges.filter((edge) => {
    const start = edges.getStartVertex(edge);
    const isPreferredCopy = (otherEdge: number): boolean =>
      otherEdge !== edge &&
      edges.getOppositeVertex(otherEdge, start) === edges.getEndVertex(edge) &&
      isPreferred(edges, otherEdge, edge) &&
      isStraight(edges, otherEdge) &&
      isStraight(edges, edge);
    return !adjacency.hasMatchingEdge(start, isPreferredCopy);
  });
}
