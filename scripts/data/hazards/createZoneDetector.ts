import type { EdgeList } from '../network/EdgeList';
import { AreaMaskBuilder } from '../spatial/AreaMask';
import { HAZARD_ZONES } from './hazardZones';
import type { HazardDetector } from './removeHazards';

/** Detects every vertex in a listed zone, whatever its tags say. */
export function createZoneDetector(edges: EdgeList): HazardDetector {
  const builder = new AreaMaskBuilder();
  for (const { line, bufferM } of HAZARD_ZONES) builder.addLine(line, bufferM);
  const mask = builder.build();

  return (edge) => {
    const unsafeIndexes: number[] = [];
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      const { lat, lon } = edges.vertices.getPosition(edges.getVertex(index));
      if (mask.contains(lat, lon)) unsafeIndexes.push(index);
    }
    return unsafeIndexes;
  };
}
