import type { Change } from '@/types/changes';

import { createFixedTopic, createTopic, definePhrases, type Topic, type VocabularyEntry } from '../meaning';

export const SHORTER: Change = { type: 'scale', factor: 0.7 };
export const LONGER: Change = { type: 'scale', factor: 1.3 };
const LENGTH_QUESTION: Change = { type: 'question', subject: 'length' };

function createSizeTopic(distanceKm: number, ...rejected: Change[]): Topic {
  return createTopic([{ type: 'size', distanceKm }], { rejected, withdrawn: [], asked: [LENGTH_QUESTION] });
}

function createScaleTopic(factor: number): Topic {
  return createTopic([{ type: 'scale', factor }]);
}

export const LENGTH_VOCABULARY: VocabularyEntry[] = [
  definePhrases(
    { topic: createSizeTopic(3, LONGER) },
    'short|shortish|quick|quickie|brief',
    'leg stretch|stretcher',
    'little|wee|small walk|stroll|wander|one',
  ),
  definePhrases(
    { topic: createSizeTopic(8) },
    'medium|middling|moderate length|distance?',
    'mid|average|decent|reasonable length|distance|sized',
    'proper|decent walk',
  ),
  definePhrases(
    { topic: createSizeTopic(12) },
    'longish|halfday',
    'half a|the? day|days',
    'all|whole morning|afternoon',
    'most of the morning|afternoon',
  ),
  definePhrases({ topic: createSizeTopic(15, SHORTER) }, 'long|lengthy', 'big walk|one'),
  definePhrases(
    { topic: createSizeTopic(20, SHORTER) },
    'epic',
    'full|whole|all|big|long day|days out?',
    'most of the|a day',
    'a days',
    'day walk|out',
  ),
  definePhrases({ topic: createSizeTopic(10.549) }, 'quarter marathon', 'a quarter marathon'),
  definePhrases({ topic: createSizeTopic(21.0975) }, 'half a? marathon', 'a half marathon'),
  definePhrases({ topic: createSizeTopic(42.195) }, 'marathon'),
  definePhrases(
    { topic: createTopic([], { rejected: [SHORTER], withdrawn: [], asked: [LENGTH_QUESTION] }) },
    'far|distance|mileage|miles|kilometres|big',
  ),

  definePhrases({ topic: createTopic([SHORTER]), sign: -1, trailingSign: -1 }, 'shorter|quicker|smaller'),
  definePhrases(
    { topic: createTopic([SHORTER]), sign: -1 },
    'shorten|trim|shrink|shave',
    'cut|bring|scale|take|knock it|that|this? down|back|short',
    'reduce|decrease|cut it|that|this',
    'reduce|decrease|cut the? distance|length|time|mileage',
  ),
  definePhrases(
    { topic: createFixedTopic(SHORTER) },
    'less time|walking',
    'short on|of time',
    'bit|little short on|of time',
    'pushed|pressed for time',
    'running out|short|low of|on time',
    'running late',
    'in a hurry|rush',
    'not|havent got? enough|much time',
    'dont|havent have|got that|so? much time',
    'dont|havent have|got that|so? long',
    'too much walking',
    'dont|havent have|got the? time',
    'too many miles',
    'not as|so far|long as that|this|those|these',
    'less|shorter than that|this|those|these',
  ),
  definePhrases({ topic: createTopic([LONGER]), sign: 1, trailingSign: 1 }, 'longer|further|farther|bigger'),
  definePhrases(
    { topic: createTopic([LONGER]), sign: 1 },
    'extend|lengthen',
    'increase it|that|this',
    'increase|up the distance|length|time|mileage',
    'stretch|bump|push it|that|this out|up?',
  ),
  definePhrases(
    { topic: createFixedTopic(LONGER) },
    'more distance|mileage|time|walking',
    'more|longer|further than that|this|those|these',
    'want|need|add|with|bit more miles|km|kilometres',
    'not|isnt|arent quite|nearly? long|far enough',
  ),
  definePhrases(
    { topic: createTopic([SHORTER]), degree: 'small' },
    'knock|take|cut|shave|lop|chop a bit|little off',
    'bit|tad|touch|little|rather long|far|lengthy|much',
    'on the long side',
  ),
  definePhrases(
    { topic: createFixedTopic(LONGER), degree: 'small' },
    'not too? much longer|further',
    'add a bit|little on',
    'bit|tad|touch|little|rather short',
  ),
  definePhrases({ topic: createScaleTopic(2 / 3) }, 'a third shorter|less|off'),
  definePhrases({ topic: createScaleTopic(4 / 3) }, 'a third longer|more|further'),
  definePhrases({ topic: createScaleTopic(0.75) }, 'a quarter shorter|less|off'),
  definePhrases({ topic: createScaleTopic(1.25) }, 'a quarter longer|more|further'),
  definePhrases({ topic: createScaleTopic(2) }, 'double|twice', 'twice as long|far'),
  definePhrases({ topic: createScaleTopic(3) }, 'triple|treble', 'three|3 times as? long|far|longer'),
  definePhrases({ topic: createScaleTopic(1.5) }, 'half as long|far|much again'),
  definePhrases(
    { topic: createScaleTopic(0.5) },
    'halve',
    'half that|it|this',
    'half of that|it|this',
    'half as long|far',
    'half the distance|length|time',
    'cut|shorten|reduce it|that|this? in|by half',
  ),
  definePhrases(
    { topic: createFixedTopic({ type: 'clear_bounds' }) },
    'any length|distance',
    'no time|distance? limit|limits|rush|hurry',
    'forget|remove|drop|ignore the time|distance? limit|limits',
  ),
  definePhrases(
    {
      topic: createTopic([{ type: 'deadline', minuteOfDay: null }], {
        asked: [{ type: 'question', subject: 'sunset' }],
      }),
    },
    'before|by|until|till dark|sunset|dusk|nightfall|sundown',
    'back|home|done|finish|finished|finishing home? before|by dark|sunset|dusk|nightfall|sundown',
    'and back home? before|by dark|sunset|dusk|nightfall|sundown',
    'it|its gets|goes|is? dark',
    'the sun goes|sets down?',
    'the light|daylight goes|fades|fails',
    'lose the? light|daylight',
    'in the? daylight',
    'while its|theres still? light|daylight',
  ),

  definePhrases(
    { bound: 'max' },
    'under|below|within|inside|max|maximum|sub|limit|cap|upto|<',
    'less|fewer|shorter|quicker than|then',
    'up to',
    'at the? most',
    'only got|have|manage|spare|do',
  ),
  definePhrases(
    { bound: 'min' },
    'over|above|beyond|min|minimum|atleast|exceed|exceeding|>',
    'more|longer|further|farther|greater than|then',
    'at the? least',
    'upwards of',
  ),
  definePhrases(
    { bound: 'available' },
    'got|have|ive|weve|spare',
    'back|home|done|finished in',
    'and back home? in',
    'train|bus|ferry|meeting|appointment is|leaves|goes? in',
  ),
  definePhrases({ trailingBound: 'max' }, 'max|maximum|tops|limit', 'at the? very? most|outside|max'),
  definePhrases({ trailingBound: 'min' }, 'min|minimum|plus|+', 'at the? very? least'),
  definePhrases({ trailingBound: 'available' }, 'spare|available|free', 'to spare|kill', 'to play with'),
  definePhrases({ sign: 1 }, 'add|adding|another|extra|additional|increase|plus|+', 'tack|stick on'),
  definePhrases(
    { sign: -1 },
    'cut|reduce|decrease|knock|lop|chop|drop|lose|remove|minus|subtract|-',
    'take|cut off|away|out',
  ),
  definePhrases({}, 'round it? up|down to', 'take|bring|put|move it up to'),
  definePhrases({ trailingSign: 1 }, 'more|extra|additional'),
  definePhrases({ trailingSign: -1 }, 'less|fewer|off'),
  definePhrases(
    { measure: 'leg', topic: createTopic([{ type: 'shape', shape: 'out_and_back' }]) },
    'each way',
    'in each direction',
    'then|and|,|out ,? and? then? turn round|around|back',
  ),
  definePhrases({ measure: 'travel' }, 'away|drive|driving|radius|ago', 'by car', 'drive|driving from|to'),
  definePhrases(
    { measure: 'delay' },
    'leave|leaving|start|starting|going|arrive|arriving|there in',
    'set|setting|head|heading|going off|out in',
  ),
  definePhrases(
    { tense: 'past' },
    'i|we|ive|weve|just|already just|already? did|done|walked|ran|hiked|managed',
  ),
  definePhrases({ tense: 'habitual' }, 'usually|normally|usual|typically'),
  definePhrases(
    { degree: 'small' },
    'bit|little|slightly|tad|touch|smidge|smidgen|fraction|marginally|somewhat|shade',
  ),
  definePhrases(
    { degree: 'large' },
    'much|lot|lots|loads|way|considerably|significantly|substantially|massively|alot',
    'good|great deal',
    'good|fair bit',
    'quite a bit',
  ),
  definePhrases({ degree: 'large', stance: 'rejected' }, 'far too', 'thats|its|is miles too'),
  definePhrases({ degree: 'large', topic: createTopic([SHORTER]) }, 'far shorter'),
  definePhrases({ degree: 'large', topic: createTopic([LONGER]) }, 'far longer'),
];

/** Phrases that match only straight after a number or unit, so that "shorter and less climbing" is not a bound. */
export const AMOUNT_SUFFIX_VOCABULARY: VocabularyEntry[] = [
  definePhrases({ trailingBound: 'max' }, 'or less|under|fewer|shorter|below'),
  definePhrases({ trailingBound: 'min' }, 'or more|over|longer|above|further', 'and above|upwards'),
  definePhrases({ trailingSign: -1 }, 'off the'),
  definePhrases({ measure: 'pace' }, 'mph|kph|kmh|kmph', '/|per h|hr|hour|k|km|mi|mile', 'an hour pace'),
  definePhrases({ measure: 'days' }, 'days|nights'),
  definePhrases({ unit: { name: 'hours', factor: 1 } }, 'and a bit hours'),
  definePhrases({ unit: { name: 'mi', factor: 1 } }, 'and a bit miles'),
];
