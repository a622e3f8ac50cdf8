import { SCRAMBLE_ZONES, TIDAL_ZONES } from '@/engine/places/hazardZones';

import type { EdgeList } from '../network/EdgeList';
import { createZoneMask } from './createZoneMask';
import type { HazardDetector } from './removeHazards';

/** Detects every vertex in a listed zone, whatever its tags say. */
export function createZoneDetector(edges: EdgeList): HazardDetector {
  const mask = createZoneMask([...SCRAMBLE_ZONES, ...TIDAL_ZONES]);
  return (edge, markUnsafe) => {
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      const { lat, lon } = edges.vertices.getPosition(edges.getVertex(index));
      if (mask.contains(lat, lon)) markUnsafe(index);
    }
  };
}
