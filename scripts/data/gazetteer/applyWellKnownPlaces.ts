import { parseGridReference } from '@/engine/geo/gridReference';
import { isVenue } from '@/engine/places/placeKinds';

import { createSpatialIndex } from './createSpatialIndex';
import { WELL_KNOWN_PLACES } from './reference/wellKnownPlaces';
import { createSourcePlace, hasName, type SourcePlace } from './sourcePlace';

const MAX_MATCH_DISTANCE_M = 5000;

/** Marks the well-known places and gives them their other names. Adds those that the sources lack. */
export function applyWellKnownPlaces(places: SourcePlace[]): void {
  const index = createSpatialIndex(places.filter(({ name }) => name !== ''));
  for (const [joinedNames, kind, gridReference] of WELL_KNOWN_PLACES) {
    const position = parseGridReference(gridReference)?.position;
    if (!position) throw new Error(`Invalid gridReference "${gridReference}" for ${joinedNames}`);
    const names = joinedNames.split('|');
    const neighbours = index.findNearest(position, MAX_MATCH_DISTANCE_M, Infinity);
    const matches = neighbours.filter(
      (place) => isVenue(place.kind) === isVenue(kind) && names.some((name) => hasName(place, name)),
    );

    const match = matches.find((place) => place.kind === kind) ?? matches[0];
    if (match) {
      match.otherNames.push(...names);
      match.isWellKnown = true;
    } else if (neighbours.some(({ council }) => council !== null)) {
      // A council shows that the bundle has real data here, which a generated one does not.
      places.push(createSourcePlace('reference', names, kind, position, { isWellKnown: true }));
    }
  }
}
