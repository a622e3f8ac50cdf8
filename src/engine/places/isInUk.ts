import { isInsideRing } from '@/engine/geo/polygon';
import type { LatLon } from '@/types/geo';

import { getOutlineBand } from './gazetteerFormat';
import type { Gazetteer } from './openGazetteer';

/** The outline includes territorial waters, so beaches, piers and causeways are inside it. */
export async function isInUk(gazetteer: Gazetteer, position: LatLon): Promise<boolean> {
  const rings = (await gazetteer.outline.get(String(getOutlineBand(position.lat)))) ?? [];
  return rings.some((ring) => isInsideRing(position, ring));
}
