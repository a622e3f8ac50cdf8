import type { ParseContext } from '@/engine/language/parseMessage';
import { findNamedHazard } from '@/engine/places/findNamedHazard';
import { isVenue } from '@/engine/places/placeKinds';
import { listResultPlaces } from '@/engine/places/searchResults';
import type { PlannerServices } from '@/types/chat';
import type { LatLon } from '@/types/geo';

/** Ends the name in "Striding Edge, Cumbria" and "Striding Edge on Helvellyn". */
const QUALIFIER_SEPARATOR_PATTERN = /,| (?:in|on|near|by) /i;

/** Names are ranked from `start`, or from the last known position, until the message names a start of its own. */
export function createPlaceMatcher(
  services: Pick<PlannerServices, 'geocoder' | 'getLastKnownPosition'>,
  start: LatLon | null,
): ParseContext['matchPlace'] {
  let near = start;
  return async (text, role, exactOnly) => {
    near ??= await services.getLastKnownPosition();
    const result = await services.geocoder.search(text, { near, exactOnly });
    if (result.status === 'outside_uk') return { kind: 'foreign', label: '', isSpellingCorrected: false };
    const [place] = listResultPlaces(result);
    const isSpellingCorrected = result.status === 'found' && result.isSpellingCorrected;
    // An exact match is no typo: Tower Bridge is one edit from Tower Ridge.
    const allowsTypo = !exactOnly && (!place || isSpellingCorrected);
    const [name, ...qualifiers] = place ? text.split(QUALIFIER_SEPARATOR_PATTERN) : [text];
    const isNamedVenue = place && isVenue(place.kind) && (role === 'finish' || role === 'stop');
    const hazard = isNamedVenue ? undefined : findNamedHazard(name, allowsTypo ? 1 : 0);
    if (hazard) return { kind: 'landmark', label: hazard.name, isSpellingCorrected: false, hazard };
    if (!place) return null;
    // "Helvellyn by Striding Edge" is two names, although the geocoder reads the second as a qualifier.
    if (place.kind === 'hill' && qualifiers.some((qualifier) => findNamedHazard(qualifier, 0))) return null;
    if (role === 'start') near = place;
    return { kind: place.kind, label: place.label, isSpellingCorrected };
  };
}
