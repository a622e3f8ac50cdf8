import { parseGridReference } from '@/engine/geo/gridReference';
import { isVenue } from '@/engine/places/placeKinds';

import { createSpatialIndex } from './createSpatialIndex';
import { WELL_KNOWN_PLACES } from './reference/wellKnownPlaces';
import { createSourcePlace, hasName, type SourcePlace } from './sourcePlace';

const MAX_MATCH_DISTANCE_M = 5000;

function listReferencePlaces(): SourcePlace[] {
  return WELL_KNOWN_PLACES.map(([joinedNames, kind, gridReference]) => {
    const position = parseGridReference(gridReference)?.position;
    if (!position) throw new Error(`Invalid gridReference "${gridReference}" for ${joinedNames}`);
    return createSourcePlace('reference', joinedNames.split('|'), kind, position, { isWellKnown: true });
  });
}

/** Marks the well-known places and gives them their other names. Adds those that the sources lack. */
export function applyWellKnownPlaces(places: SourcePlace[]): void {
  const index = createSpatialIndex(places.filter(({ name }) => name !== ''));
  const missingPlaces: SourcePlace[] = [];
  for (const reference of listReferencePlaces()) {
    const names = [reference.name, ...reference.otherNames];
    const matches = index
      .findNearest(reference, MAX_MATCH_DISTANCE_M, Infinity)
      .filter(
        (place) =>
          isVenue(place.kind) === isVenue(reference.kind) && names.some((name) => hasName(place, name)),
      );
    const match = matches.find(({ kind }) => kind === reference.kind) ?? matches[0];
    if (match) {
      match.otherNames.push(...names);
      match.isWellKnown = true;
      // GeoNames can be 1 km out, and a route to a hill must reach its summit.
      if (match.source === 'geonames' && reference.kind === 'hill') {
        match.lat = reference.lat;
        match.lon = reference.lon;
      }
    } else {
      missingPlaces.push(reference);
    }
  }
  // Sources that lack most of these places are regional or generated, and have no gaps to fill.
  if (missingPlaces.length < WELL_KNOWN_PLACES.length / 2) places.push(...missingPlaces);
}
