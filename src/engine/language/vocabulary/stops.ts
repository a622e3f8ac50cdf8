import type { Change } from '@/types/changes';
import type { PoiKind } from '@/types/route';

import { createFixedTopic, createTopic, definePhrases, type Topic, type VocabularyEntry } from '../meaning';
import { FINISH_CUE_PATTERN, STOP_CUE_PATTERN } from './places';

const PUB = 'pub|pubs|inn|boozer|tavern|bar|alehouse|hostelry|gastropub';
const CAFE = 'cafe|cafes|caff|tearoom|tearooms|teashop|coffeeshop|bakery';

const VENUE_DETAILS: Change = { type: 'caveat', caveat: 'venue_details' };

function createPoiTopic(kind: PoiKind, ...caveats: Change[]): Topic {
  return createTopic([{ type: 'poi', kind }, ...caveats], {
    rejected: [{ type: 'remove_poi', kind }],
    asked: [{ type: 'question', subject: kind }],
  });
}

export const STOP_VOCABULARY: VocabularyEntry[] = [
  definePhrases(
    { topic: createPoiTopic('pub'), isFeature: true },
    PUB,
    `nearest|closest|local|village|country|good|nice|decent|cosy|proper ${PUB}`,
    'public house',
    'watering hole',
  ),
  definePhrases(
    { topic: createPoiTopic('pub', VENUE_DETAILS), isFeature: true },
    'beer garden',
    'log|open|real fire',
    'real ale|ales',
  ),
  definePhrases(
    { topic: createPoiTopic('pub', { type: 'caveat', caveat: 'second_stop' }) },
    'two|2|three|3|several pubs',
    'couple of pubs',
    'pub crawl',
  ),
  definePhrases(
    { topic: createFixedTopic(VENUE_DETAILS) },
    'does|serves|serving|doing good|hot|nice? food|lunch|meals',
    'opening times|hours',
    'open on|today|tomorrow|now|late|until|till',
    'thats|be|still open',
    'vegan|vegetarian',
  ),
  definePhrases({ topic: createTopic([], { asked: [VENUE_DETAILS] }), isModifier: true }, 'open'),
  definePhrases(
    { topic: createPoiTopic('pub') },
    'pint|pints|beer|beers|ale|ales|cider|lager|shandy|wine|bevvy',
    'swift half',
    'quick pint|beer|half|drink',
    'cold one',
    'sunday roast',
  ),
  definePhrases(
    { topic: createPoiTopic('cafe'), isFeature: true },
    CAFE,
    `nearest|closest|local|village|good|nice|decent|cosy|little ${CAFE}`,
    'tea|coffee room|rooms|shop|shops|house',
  ),
  definePhrases(
    { topic: createPoiTopic('cafe') },
    'coffee|coffees|tea|cuppa|brew|cake|cakes|scone|scones|latte|cappuccino|brunch|icecream',
    'ice cream|creams',
    'cream tea',
    'quick coffee|brew|cuppa',
    'flat white',
    'hot chocolate|drink',
    'bacon butty|sarnie|roll|sandwich',
    'fry up',
  ),
  definePhrases(
    {
      topic: createTopic([{ type: 'poi', kind: null }], {
        rejected: [{ type: 'remove_poi', kind: null }],
        asked: [{ type: 'question', subject: 'pub' }],
      }),
    },
    'food|refreshments|refreshment|meal|drink|drinks|eat|bite|snack|grub|restaurant',
    'somewhere|place for lunch|dinner|breakfast',
    'with|and|then|have|get|grab lunch|dinner|breakfast',
  ),
  definePhrases(
    {
      topic: createTopic(
        [
          { type: 'poi', kind: null },
          { type: 'poi_timing', timing: 'midway' },
        ],
        { rejected: [{ type: 'remove_poi', kind: null }] },
      ),
    },
    'lunch stop',
    'stop|stopping off? for lunch|dinner|breakfast',
  ),
  definePhrases(
    { topic: createTopic([{ type: 'poi', kind: null }]), cue: { role: 'stop', strength: 'likely' } },
    'lunch|dinner|breakfast at|in',
  ),
  definePhrases(
    { topic: createFixedTopic({ type: 'remove_poi', kind: null }, { type: 'poi', kind: 'pub' }) },
    'any old? pub will|is do|fine',
  ),
  definePhrases(
    { topic: createFixedTopic({ type: 'remove_poi', kind: null }) },
    'no|without stops|stop|stopping',
    `take|leave|cut|miss the ${PUB}|${CAFE} out|off`,
  ),
  definePhrases(
    { topic: createTopic([{ type: 'poi_timing', timing: 'end' }], { asked: [] }), isModifier: true },
    FINISH_CUE_PATTERN,
    'finish|finishes|finishing|end|ends|ending with?',
    'afterwards',
    'at|near|towards the end|finish',
  ),
  definePhrases(
    { topic: createTopic([{ type: 'poi_timing', timing: 'midway' }], { asked: [] }), isModifier: true },
    STOP_CUE_PATTERN,
    'stop|stopping|break|halfway|midway|partway|enroute|pitstop',
    'half|mid|part way round|through|along?',
    'on|along the way round?',
    'en|on route',
    'in the middle',
    'mid walk',
    'quick|short|long stop|break',
  ),
];
