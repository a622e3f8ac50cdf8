import type { PlaceSearchResult } from '@/types/places';

/** The label of the place found, the sorted labels of the ambiguous candidates, or else the status. */
export function describeResult(result: PlaceSearchResult): string | string[] {
  if (result.status === 'found') return result.place.label;
  return result.status === 'ambiguous' ? result.candidates.map(({ label }) => label).sort() : result.status;
}
