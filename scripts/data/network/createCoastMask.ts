import type { LatLonTuple } from '@/types/geo';

import { AreaMaskBuilder, type AreaMask } from '../spatial/AreaMask';

const COASTAL_DISTANCE_M = 200;

/** The area near the sea. A segment that two polygons share is a land border, so it is left out. */
export function createCoastMask(landPolygons: LatLonTuple[][][]): AreaMask {
  const segmentsByKey = new Map<string, LatLonTuple[]>();
  for (const [outerRing] of landPolygons) {
    for (let index = 1; index < outerRing.length; index++) {
      const segment = outerRing.slice(index - 1, index + 1);
      const key = segment.map(String).sort().join();
      if (!segmentsByKey.delete(key)) segmentsByKey.set(key, segment);
    }
  }
  const builder = new AreaMaskBuilder();
  segmentsByKey.forEach((segment) => builder.addLine(segment, COASTAL_DISTANCE_M));
  return builder.build();
}
