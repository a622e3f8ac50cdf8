import type { Place } from '@/types/places';

import { countWordsBeforeSeparator, joinNameKey, toNameKey } from './nameKeys';
import { decodeRows, type Gazetteer, readCounties } from './openGazetteer';

/** Finds the place whose label is `words`. The compiler makes the keys of labels unique. */
export async function findByLabel(gazetteer: Gazetteer, words: string[]): Promise<Place | undefined> {
  const labelKey = joinNameKey(words);
  const counties = await readCounties(gazetteer);

  for (let length = countWordsBeforeSeparator(words); length > 0; length--) {
    const entry = await gazetteer.names.get(joinNameKey(words.slice(0, length)));
    const record = (await decodeRows(gazetteer, entry?.rows)).find(({ place, councilIndex }) => {
      // Comparing counties first avoids computing a key for each of several hundred Red Lions.
      const county = counties[councilIndex];
      if (county && place.label.endsWith(county.name) && !labelKey.endsWith(county.key)) return false;
      return toNameKey(place.label) === labelKey;
    });
    if (record) return record.place;
  }
  return undefined;
}
