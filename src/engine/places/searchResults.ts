import type { Place, PlaceSearchResult } from '@/types/places';

export const NOT_FOUND: PlaceSearchResult = { status: 'not_found' };
export const OUTSIDE_UK: PlaceSearchResult = { status: 'outside_uk' };

/** The result of a search that has at most one answer. */
export function toSingleResult(place: Place | undefined): PlaceSearchResult {
  return place ? { status: 'found', place, alternatives: [], isSpellingCorrected: false } : NOT_FOUND;
}

/** Best first. */
export function listResultPlaces(result: PlaceSearchResult): Place[] {
  if (result.status === 'found') return [result.place, ...result.alternatives];
  return result.status === 'ambiguous' ? result.candidates : [];
}
