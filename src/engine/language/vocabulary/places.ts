import type { PlaceRole } from '@/types/changes';
import type { PlaceKind } from '@/types/places';

import {
  createFixedTopic,
  createTopic,
  definePhrases,
  type PlaceCue,
  type Topic,
  type VocabularyEntry,
} from '../meaning';

const START = 'start|starts|starting|begin|begins|beginning';
const FINISH = 'finish|finishes|finishing|end|ends|ending';
const GO = 'go|goes|head|heads|walk|walking|run|out';
const TRAVEL = 'drive|driving|drove|travel|travelling|train|bus|taxi|lift';
const NEAREST = 'nearest|closest|local|nearby';

function defineCue(role: PlaceRole, strength: PlaceCue['strength'], ...patterns: string[]): VocabularyEntry {
  return definePhrases({ cue: { role, strength } }, ...patterns);
}

function createNearestTopic(kind: PlaceKind, overrides?: Partial<Topic>): Topic {
  return createTopic([{ type: 'start_nearest', kind }], overrides);
}

function defineBearing(bearingDeg: number, ...patterns: string[]): VocabularyEntry {
  const topic = createTopic([{ type: 'bearing', bearingDeg }], {
    rejected: [{ type: 'bearing', bearingDeg: null }],
  });
  // "Further north" is a direction, and not a longer walk.
  const comparatives = patterns.map((pattern) => `further|farther ${pattern}`);
  return definePhrases({ topic, isFeature: true }, ...patterns, ...comparatives);
}

export const FINISH_CUE_PATTERN = `${FINISH} up|off? at|in|by|near`;
export const STOP_CUE_PATTERN = 'stop|stops|stopping|call|calling|pause|break off|in? at|in|by';

export const PLACE_VOCABULARY: VocabularyEntry[] = [
  defineCue(
    'start',
    'certain',
    'from|frm|fro|fae',
    `${START} off|out|it|point? from|at|in|near|on|by|is|to|outside|:`,
    `${START} and|/ ${FINISH} at|in|from?`,
    `${START} close|next to`,
    'set|sets|setting off|out from|at',
    'leave|leaving|depart|departing from',
    'move|change|switch|shift the? start point? to',
    'move|shift it|that|this? to',
  ),
  defineCue('start', 'likely', START, 'park|parked|parking up? at|in|near|outside', 'out of', 'leaving'),
  definePhrases(
    { cue: { role: 'start', strength: 'likely', relation: 'residence' } },
    'im|am|were|are|staying|based|camping|live|living|work|holiday currently|now|up? at|in|near|outside',
  ),
  definePhrases(
    { cue: { role: 'start', strength: 'possible', relation: 'origin' } },
    `${TRAVEL}|come|coming|came|visiting|arriving over|up|down|in|out|across? from`,
    'im|am|were|are|originally from',
  ),
  definePhrases(
    { isStartAnaphor: true },
    'from|near|around|round there',
    `${START}|park|parking from? there`,
  ),
  defineCue('area', 'likely', `${TRAVEL} up|down|over|out|across? to`),
  definePhrases({ cue: { role: 'area', strength: 'likely', isEncircled: true } }, 'round|around'),
  defineCue('area', 'likely', 'near|nr|outside', 'close|next|near to', 'not too? far from'),
  defineCue(
    'area',
    'possible',
    'in|at|on|by|of|try|about|explore|exploring|meant|mean|said|fancy',
    'go|stick with',
    'switch|change it? to',
    'visiting',
    'back to',
    'off|going|heading|coming|trip|moved up|down|over? to',
    'how|what about',
    'make it|that',
  ),
  defineCue(
    'destination',
    'likely',
    `${GO} to`,
    'head|heading|aim|aiming for',
    'as far as',
    'turn|turning round|around|back? at',
    'then|and|,|out ,? and? then? turn round|around|back? at',
  ),
  defineCue('destination', 'possible', 'to'),
  defineCue('summit', 'likely', 'top|summit of', 'ascent of'),
  defineCue('summit', 'possible', 'up|climb|climbing|ascend|summit|bag', 'up to'),
  defineCue('via', 'certain', 'via', 'by way of'),
  defineCue(
    'via',
    'likely',
    'past|through|thru|towards|toward|visit|visits',
    'pass|passes|passing by|through?',
    'take|takes|taking in',
  ),
  defineCue(
    'via',
    'possible',
    'over|along|alongside|across|include|includes|including|incl|add|see|follow|following',
    'how far away? is',
  ),
  defineCue(
    'avoid',
    'possible',
    'avoid|avoids|avoiding|bypass|bypassing|skip|forget|drop|remove|without|not',
    'away from',
    'keep|keeps|keeping|stay|stays|staying|steer|steering me|us|it? well? away|clear|off|out from|of?',
    'cut|leave|take|miss out',
  ),
  defineCue('finish', 'certain', FINISH_CUE_PATTERN),
  defineCue('stop', 'certain', STOP_CUE_PATTERN),

  definePhrases(
    { topic: createTopic([{ type: 'start_here' }]), isFeature: true },
    'here|hereabouts|gps',
    'where i|we am|are',
    'where im|were standing|at|parked|staying',
    'my|our|current|this|present current? location|position|spot',
    'near|around|round|nr me|us',
    'close|near|next to me|us',
    'my|our|the front? door|doorstep',
    'from hear|her',
  ),
  definePhrases(
    { topic: createTopic([{ type: 'start_here' }, { type: 'caveat', caveat: 'home' }]), isFeature: true },
    'from|near|at my|our? home|house|mine|work',
    `${START} from|near|at my|our? home|house|mine|work`,
    'close|closer|nearer to? home',
  ),
  definePhrases(
    { topic: createTopic([{ type: 'start_nearby' }]) },
    'nearby|local|locally|closeby',
    'close|near by',
    'in the|this|my area',
  ),
  definePhrases(
    { topic: createFixedTopic({ type: 'ask_start' }) },
    'different|another|new|other start|starting point|place?',
    'change|move the? start|starting point|place?',
    `${START} from? somewhere else|different`,
    `${START} elsewhere`,
    `${START} a? bit|little? further|farther|higher|lower|closer|nearer`,
  ),
  definePhrases(
    {
      topic: createNearestTopic('car_park', { asked: [{ type: 'question', subject: 'parking' }] }),
      isFeature: true,
    },
    'carpark|carparks|parking',
    'car park|parks|parking',
    `${NEAREST} carpark|parking`,
    `${NEAREST} car park`,
    'somewhere|anywhere|place|easy to park',
    'i|we can park',
  ),
  definePhrases(
    {
      topic: createNearestTopic('station', { asked: [{ type: 'caveat', caveat: 'transport' }] }),
      isFeature: true,
    },
    'station|stn',
    `${NEAREST}|same|train|railway|rail train|railway? station`,
  ),
  definePhrases(
    { topic: createNearestTopic('pub') },
    `from a|the ${NEAREST}? pub`,
    `${START} from|at a|the ${NEAREST}? pub`,
  ),
  definePhrases(
    { topic: createNearestTopic('cafe') },
    `from a|the ${NEAREST}? cafe`,
    `${START} from|at a|the ${NEAREST}? cafe`,
  ),
  definePhrases(
    {
      topic: createTopic([
        { type: 'place', role: 'destination', text: 'the next village', isRequired: true },
      ]),
      isFeature: true,
    },
    'next|neighbouring village',
  ),

  definePhrases({ isFeature: true }, 'village|hotel|valley|church'),
  definePhrases(
    { isAccommodation: true },
    'hotel|campsite|cottage|hostel|tent|caravan|airbnb|accommodation|office',
    'b and b',
  ),

  defineBearing(0, 'north|northwards|northward|northerly|northbound'),
  defineBearing(45, 'northeast|ne', 'north east|eastwards'),
  defineBearing(90, 'east|eastwards|eastward|easterly|eastbound'),
  defineBearing(135, 'southeast|se', 'south east|eastwards'),
  defineBearing(180, 'south|southwards|southward|southerly|southbound'),
  defineBearing(225, 'southwest|sw', 'south west|westwards'),
  defineBearing(270, 'west|westwards|westward|westerly|westbound'),
  defineBearing(315, 'northwest|nw', 'north west|westwards'),
  definePhrases({ topic: createFixedTopic({ type: 'bearing', bearingDeg: null }) }, 'any direction'),
];
