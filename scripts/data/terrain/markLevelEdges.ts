import { EdgeKind } from '@/engine/graph/edgeCodes';

import type { EdgeList } from '../network/EdgeList';
import { findComponents } from '../network/findComponents';
import { getCoverFlags } from '../network/markSurroundings';
import { EdgeTrait, getKind, isOffRoad } from '../rules/edgeAttributes';
import type { AreaMask } from '../spatial/AreaMask';

/** Length over chord. A 400 m arc of a railway's tightest curve, 300 m in radius, has 1.08. */
const MAX_RAILWAY_SINUOSITY = 1.08;
const MIN_RAILWAY_LENGTH_M = 2000;

export function markTowpaths(edges: EdgeList, canalMask: AreaMask): void {
  const layers = [{ mask: canalMask, flags: EdgeTrait.Level }];
  for (let edge = 0; edge < edges.count; edge++) {
    const kind = getKind(edges.getAttributes(edge));
    if (isOffRoad(kind) && kind !== EdgeKind.Steps) edges.addBits(edge, getCoverFlags(edges, edge, layers));
  }
}

/** Few former railways are tagged, but only they give a cycleway or trail kilometres of gentle curves. */
export function markFormerRailways(edges: EdgeList): void {
  const { componentByEdge, lengthsM } = findComponents(edges, (edge) => {
    if (!edges.hasAnyBit(edge, EdgeTrait.PossibleRailway) || !isOffRoad(getKind(edges.getAttributes(edge))))
      return false;
    const chordM = edges.vertices.getDistanceM(edges.getStartVertex(edge), edges.getEndVertex(edge));
    return edges.getLengthM(edge) <= chordM * MAX_RAILWAY_SINUOSITY;
  });
  componentByEdge.forEach((component, edge) => {
    if (component >= 0 && lengthsM[component] >= MIN_RAILWAY_LENGTH_M) edges.addBits(edge, EdgeTrait.Level);
  });
}
