import type { EdgeList } from '../network/EdgeList';
import { AreaMaskBuilder, type AreaMask } from '../spatial/AreaMask';
import { SCRAMBLE_ZONES, TIDAL_ZONES, type Zone } from './hazardZones';
import type { HazardDetector } from './removeHazards';

export function createZoneMask(zones: Zone[]): AreaMask {
  const builder = new AreaMaskBuilder();
  for (const { line, bufferM } of zones) builder.addLine(line, bufferM);
  return builder.build();
}

/** Detects every vertex in a listed zone, whatever its tags say. */
export function createZoneDetector(edges: EdgeList): HazardDetector {
  const mask = createZoneMask([...SCRAMBLE_ZONES, ...TIDAL_ZONES]);
  return (edge) => {
    const unsafeIndexes: number[] = [];
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      const { lat, lon } = edges.vertices.getPosition(edges.getVertex(index));
      if (mask.contains(lat, lon)) unsafeIndexes.push(index);
    }
    return unsafeIndexes;
  };
}
