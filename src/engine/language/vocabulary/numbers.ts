import { METRES_PER_FOOT, METRES_PER_YARD } from '@/engine/format/units';

import { definePhrases, type VocabularyEntry } from '../meaning';

const SMALL_NUMBERS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty|fourty fifty sixty seventy eighty ninety';
const KM_PER_STEP = 0.00075;

export const NUMBER_VOCABULARY: VocabularyEntry[] = [
  ...SMALL_NUMBERS.split(' ').map((word, index) => definePhrases({ number: index + 1 }, word)),
  ...TENS.split(' ').map((word, index) => definePhrases({ number: (index + 2) * 10 }, word)),
  definePhrases({ number: 100 }, 'hundred'),
  definePhrases({ number: 1000 }, 'thousand'),
  definePhrases({ number: 1, needsUnit: true }, 'a|an|one'),
  definePhrases({ number: 2, needsUnit: true }, 'couple|coupla of?'),
  definePhrases({ number: 3, needsUnit: true }, 'few', 'a few'),
  definePhrases({ number: 4, needsUnit: true }, 'several'),
  definePhrases({ number: 6, needsUnit: true }, 'half a? dozen'),
  definePhrases({ number: 12, needsUnit: true }, 'dozen'),
  definePhrases({ number: 0.25, needsUnit: true }, 'quarter of? a|an?', 'a quarter of? a|an?'),
  definePhrases({ number: 0.5, needsUnit: true }, 'half of? a|an?', 'a half'),
  definePhrases({ number: 0.75, needsUnit: true }, 'three|3 quarters|quarter of? a|an?'),

  definePhrases(
    { unit: { name: 'km', factor: 1 } },
    'km|kms|k|ks|kay|kilometre|kilometres|kilometer|kilometers|klicks|clicks',
  ),
  definePhrases({ unit: { name: 'mi', factor: 1 } }, 'mile|miles|mi|miler|milers|ml|mls|mileish|milesish'),
  definePhrases({ unit: { name: 'km', factor: 1 } }, 'kish|kmish'),
  definePhrases({ unit: { name: 'km', factor: 0.001 } }, 'metre|metres|meter|meters|mtrs'),
  definePhrases({ unit: { name: 'km', factor: METRES_PER_YARD / 1000 } }, 'yard|yards|yd|yds'),
  definePhrases({ unit: { name: 'km', factor: METRES_PER_FOOT / 1000 } }, 'ft|feet|foot'),
  definePhrases({ unit: { name: 'km', factor: KM_PER_STEP } }, 'steps'),
  definePhrases({ unit: { name: 'm', factor: 1 } }, 'm'),
  definePhrases({ unit: { name: 'hours', factor: 1 } }, 'hour|hours|hr|hrs|h|hourish|hoursish'),
  definePhrases({ unit: { name: 'minutes', factor: 1 } }, 'minute|minutes|min|mins'),
  definePhrases({ isSingular: true }, 'km|kilometre|kilometer|mile|hour|hr|hourish'),

  definePhrases(
    { isHedge: true },
    'ish|odd|about|around|round|roughly|approx|approximately|maybe|perhaps|say|like|good|just|only|please|instead|then|total',
    'or so|thereabouts',
    'in total',
    'actually|sorry|oh|um|erm|hmm|probably',

    'give or take',
    'more or less',
  ),
  definePhrases({ isRangeLink: true }, 'to|-|/|or|and'),
  definePhrases({ isPercent: true }, '%|percent', 'per cent'),
  definePhrases({ clock: 'am' }, 'am'),
  definePhrases({ clock: 'pm' }, 'pm'),
  definePhrases({ clock: 'oclock' }, 'oclock', 'o clock'),
  definePhrases(
    { clock: 'deadline' },
    'back|home|done|finish|finished|finishing|return|returning home? by|before',
    'back|home at|for',
    'and back home? by|before',
    'until|till|til',
  ),
];
