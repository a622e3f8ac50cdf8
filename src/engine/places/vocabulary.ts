import type { PlaceKind } from '@/types/places';

import { SEPARATOR } from './nameKeys';
import { SETTLEMENT_KINDS } from './placeKinds';

/** Phrases are written as `splitWords` outputs them. */
type PhraseTable<Value> = Map<string, Value>;

interface PhraseSplit<Value> {
  value: Value;
  remainingWords: string[];
}

const MAX_PHRASE_WORDS = 3;

function createPhraseTable<Value>(rows: [value: Value, phrases: string][]): PhraseTable<Value> {
  const table: PhraseTable<Value> = new Map();
  for (const [value, phrases] of rows) phrases.split('|').forEach((phrase) => table.set(phrase, value));
  return table;
}

/** Nouns that stand alone ("the lake") or beside a name ("Lake Windermere", "Hathersage station"). */
export const KIND_NOUNS = createPhraseTable<PlaceKind[]>([
  [['station'], 'station|railway station|train station|rail station|tube station|tube|underground station'],
  [['car_park'], 'car park|carpark|parking|parking area|parking lot|layby|lay by'],
  [['pub'], 'pub|public house|inn'],
  [['cafe'], 'cafe|tea room|tea rooms|tearoom|tearooms|tea shop|teashop|coffee shop'],
  [['water'], 'lake|reservoir|loch|lough|llyn|tarn'],
  [['hill'], 'hill|mountain|mount|fell|summit|peak'],
  [['wood'], 'wood|woods|forest|woodland'],
  [['park'], 'park|country park|nature reserve'],
  [['village', 'town'], 'village|village centre'],
  [['town', 'city'], 'town|town centre|city|city centre'],
]);

/** Words that give the kind only beside a name: "the hotel" is the walker's own, not the nearest pub. */
export const KIND_DESCRIPTORS = createPhraseTable<PlaceKind[]>([
  [['pub'], 'hotel|tavern|bar'],
  [['hill'], 'top of|summit of|foot of|bottom of|trig point'],
  [SETTLEMENT_KINDS, 'village|town|city|hamlet|village centre|town centre|city centre|centre|central'],
  [SETTLEMENT_KINDS, 'village of|town of|city of|centre of|middle of|edge of|outskirts of'],
  [['region', 'landmark'], 'isle of|island|island of'],
  [['region'], 'national park|np|aonb|national landscape|hills|mountains'],
]);

/** Parts of a place that the gazetteer rarely names. They resolve to the place itself. */
export const PLACE_PARTS = createPhraseTable<true>([
  [true, 'area|church|cathedral|village hall|village green|town hall|market place|market square|square'],
  [true, 'high street|high st|bus station|post office|visitor centre|youth hostel|yha|campsite'],
  [true, 'harbour|seafront|sea front|beach|pier|quay'],
]);

/** Each is also the name of some distant hamlet or pub, which is not what a walker means by it. */
export const COMMON_NOUNS = createPhraseTable<true>([
  [true, 'home|house|work|office|school|hotel|cottage|farm|camp|campsite|here|there|start|finish|end|top'],
  [
    true,
    'coast|sea|seaside|beach|bay|cove|cliff|cliffs|sands|shore|harbour|quay|pier|island|river|riverside',
  ],
  [true, 'canal|brook|stream|water|waterside|waterfall|pond|moor|moors|hills|fells|mountains|ridge|valley'],
  [true, 'common|green|field|fields|meadow|meadows|heath|church|castle|abbey|bridge|centre|square|road|lane'],
]);

/** "next" excludes the place that the walker is already in. */
export const DETERMINERS = createPhraseTable<'nearest' | 'next'>([
  ['nearest', 'the|a|an|any|some|my|our|nearest|closest|nearby|local|main|public|national trust|nt'],
  ['next', 'next'],
]);

export type Relation = 'in' | 'near';

export const CONNECTORS = createPhraseTable<Relation>([
  ['in', `${SEPARATOR}|in|on|${SEPARATOR} in|${SEPARATOR} on`],
  [
    'near',
    `near|${SEPARATOR} near|near to|nearest|nearest to|closest to|close to|next to|outside|just outside`,
  ],
  ['near', 'at|by|beside|above|below'],
]);

/** Removes the longest phrase of `table` from the start of `words`. */
export function splitLeadingPhrase<Value>(
  words: string[],
  table: PhraseTable<Value>,
): PhraseSplit<Value> | null {
  for (let count = Math.min(MAX_PHRASE_WORDS, words.length); count > 0; count--) {
    const value = table.get(words.slice(0, count).join(' '));
    if (value !== undefined) return { value, remainingWords: words.slice(count) };
  }
  return null;
}

/** Removes the longest phrase of `table` from the end of `words`. */
export function splitTrailingPhrase<Value>(
  words: string[],
  table: PhraseTable<Value>,
): PhraseSplit<Value> | null {
  for (let count = Math.min(MAX_PHRASE_WORDS, words.length); count > 0; count--) {
    const value = table.get(words.slice(-count).join(' '));
    if (value !== undefined) return { value, remainingWords: words.slice(0, -count) };
  }
  return null;
}
