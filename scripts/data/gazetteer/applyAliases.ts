import { toNameKey } from '@/engine/places/nameKeys';
import { isVenue } from '@/engine/places/placeKinds';

import { createSpatialIndex } from './createSpatialIndex';
import { ALIASES } from './reference/aliases';
import type { SourcePlace } from './sourcePlace';

const MAX_ALIAS_DISTANCE_M = 3000;

export function hasName(place: SourcePlace, name: string): boolean {
  return [place.name, ...place.otherNames].map(toNameKey).includes(toNameKey(name));
}

export function applyAliases(places: SourcePlace[]): void {
  const index = createSpatialIndex(places.filter(({ kind }) => !isVenue(kind)));
  for (const [name, lat, lon, aliases] of ALIASES) {
    for (const place of index.findNearest({ lat, lon }, MAX_ALIAS_DISTANCE_M, Infinity)) {
      if (hasName(place, name)) place.otherNames.push(...aliases);
    }
  }
}
