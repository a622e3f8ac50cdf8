import type { Place } from '@/types/places';

import { countWordsBeforeSeparator, joinNameKey, toNameKey } from './nameKeys';
import { decodeRows, type Gazetteer } from './openGazetteer';

/** No county or nation has a shorter last word. */
const COUNTY_ENDING_LENGTH = 3;

function hasLabelKey(place: Place, labelKey: string): boolean {
  // Comparing endings first avoids computing a key for each of several hundred Red Lions.
  const endsWithCounty = place.county !== null && place.kind !== 'region';
  if (endsWithCounty && !labelKey.endsWith(place.label.slice(-COUNTY_ENDING_LENGTH).toLowerCase()))
    return false;
  return toNameKey(place.label) === labelKey;
}

/** Finds the place whose label is `words`. The compiler makes the keys of labels unique. */
export async function findByLabel(gazetteer: Gazetteer, words: string[]): Promise<Place | undefined> {
  const labelKey = joinNameKey(words);
  for (let length = countWordsBeforeSeparator(words); length > 0; length--) {
    const entry = await gazetteer.names.get(joinNameKey(words.slice(0, length)));
    const record = (await decodeRows(gazetteer, entry?.rows)).find(({ place }) =>
      hasLabelKey(place, labelKey),
    );
    if (record) return record.place;
  }
  return undefined;
}
