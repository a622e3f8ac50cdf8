import { EdgeAccess, EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';

import { getAccess, getKind, isOffRoad } from '../rules/edgeAttributes';
import { Adjacency, countDegrees } from './Adjacency';
import type { EdgeList } from './EdgeList';

const MAX_LINK_LENGTH_M = 400;

function isUnconfirmedVehicleWay(attributes: number): boolean {
  const kind = getKind(attributes);
  return (
    getAccess(attributes) === EdgeAccess.Unconfirmed &&
    (kind === EdgeKind.Track || kind === EdgeKind.ServiceRoad)
  );
}

function isPath(attributes: number): boolean {
  if (getAccess(attributes) === EdgeAccess.RightOfWay) return true;
  return isOffRoad(getKind(attributes)) && !isUnconfirmedVehicleWay(attributes);
}

/**
 * Flags the unconfirmed tracks and service roads that lead within 400 m from a path to another path or to a
 * road. Such a link usually carries the right of way between them, however long the whole track is.
 */
export function markShortLinks(edges: EdgeList): void {
  const isCandidate = (edge: number): boolean => isUnconfirmedVehicleWay(edges.getAttributes(edge));
  const candidates = new Adjacency(edges, isCandidate);
  const pathDegrees = countDegrees(edges, (edge) => isPath(edges.getAttributes(edge)));
  const exitDegrees = countDegrees(edges, (edge) => !isCandidate(edge));
  const isExit = (vertex: number): boolean => exitDegrees[vertex] > 0;

  for (let source = 0; source < pathDegrees.length; source++) {
    if (pathDegrees[source] === 0 || !candidates.hasEdges(source)) continue;
    const reached = candidates.findShortestPaths(source, MAX_LINK_LENGTH_M, isExit);
    for (const exit of [...reached.keys()].filter(isExit)) {
      let vertex = exit;
      for (let step = reached.get(vertex); step && step.edge >= 0; step = reached.get(vertex)) {
        edges.addBits(step.edge, EdgeFlag.ShortLink);
        vertex = edges.getOppositeVertex(step.edge, vertex);
      }
    }
  }
}
