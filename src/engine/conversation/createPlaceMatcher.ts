import type { ParseContext } from '@/engine/language/parseMessage';
import { listResultPlaces } from '@/engine/places/searchResults';
import type { PlannerServices } from '@/types/chat';
import type { LatLon } from '@/types/geo';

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
    if (!place) return null;
    if (role === 'start') near = place;
    return {
      kind: place.kind,
      label: place.label,
      isSpellingCorrected: result.status === 'found' && result.isSpellingCorrected,
    };
  };
}
