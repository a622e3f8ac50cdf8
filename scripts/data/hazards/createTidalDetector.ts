import { EdgeKind } from '@/engine/graph/edgeCodes';
import type { LatLonTuple } from '@/types/geo';

import type { EdgeList } from '../network/EdgeList';
import { EdgeTrait, getKind } from '../rules/edgeAttributes';
import { AreaMaskBuilder, type AreaMask } from '../spatial/AreaMask';
import type { HazardDetector } from './removeHazards';

/** Promenades and sea walls lie up to this far outside the generalised coastline. */
const COASTLINE_TOLERANCE_M = 150;
/** Sandbanks and salt marsh reach this height. Higher ground is dry land, whatever the coastline says. */
const MAX_FORESHORE_ELEVATION_M = 5;
/** These kinds cross the sea only on embankments. */
const EMBANKED_KINDS = new Set<number>([
  EdgeKind.Cycleway,
  EdgeKind.Pavement,
  EdgeKind.TertiaryRoad,
  EdgeKind.BRoad,
  EdgeKind.ARoad,
]);

function createCoastlineMasks(landPolygons: LatLonTuple[][][]): { land: AreaMask; shore: AreaMask } {
  const land = new AreaMaskBuilder();
  const shore = new AreaMaskBuilder();
  for (const rings of landPolygons) {
    land.addPolygon(rings);
    for (const ring of rings) shore.addLine(ring, COASTLINE_TOLERANCE_M);
  }
  return { land: land.build(), shore: shore.build() };
}

/** Detects each run of low vertices outside the coastline that reaches well out to sea. */
export function createTidalDetector(
  edges: EdgeList,
  landPolygons: LatLonTuple[][][],
  elevationsM: Float32Array,
): HazardDetector {
  const { land, shore } = createCoastlineMasks(landPolygons);

  function isLowAndOutside(mask: AreaMask, sequenceIndex: number): boolean {
    const vertex = edges.getVertex(sequenceIndex);
    if (elevationsM[vertex] > MAX_FORESHORE_ELEVATION_M) return false;
    const { lat, lon } = edges.vertices.getPosition(vertex);
    return !mask.contains(lat, lon);
  }

  return (edge, markUnsafe) => {
    const isExempt =
      edges.hasAnyBit(edge, EdgeTrait.Structure) || EMBANKED_KINDS.has(getKind(edges.getAttributes(edge)));
    if (isExempt) return;
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      if (!isLowAndOutside(land, index)) continue;
      const run = [index];
      while (index < edges.getLastIndex(edge) && isLowAndOutside(land, index + 1)) run.push(++index);
      if (run.some((runIndex) => isLowAndOutside(shore, runIndex))) run.forEach(markUnsafe);
    }
  };
}
