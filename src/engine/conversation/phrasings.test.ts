import {
  createTestPlanner,
  runMessages,
  sendMessages,
  summariseRequest,
} from '../../../test/support/conversation/createTestPlanner';

// Each key is the expected request, as its chips read, for every phrasing in its list. Labels are model-labelled.
const FIRST_MESSAGES = {
  '7.5 km': [
    '7,5 km',
    '7.5k',
    'seven and a half kilometres',
    '7½ km',
    '7 1/2 km',
    'seven point five km',
    '7500m',
    '7,500 metres',
    '10,000 steps',
  ],
  '8 km': [
    'a five-miler',
    '5m',
    '5ish miles',
    '5 or so miles',
    '5 mils',
    '8km circuler',
    "I'm 72, 8 km",
    '8 km, not there and back',
    "8 km, don't care how hilly",
    '8 km, hills ok',
    '8 km, level or steep',
    '8 km, happy to climb',
    '8 km for 2 people',
    '8 km at 10am',
    '8 km, not 10 km',
    "8 km, I don't mind hills",
    '8 km, steep bits are fine',
    '8 km today, we walked 19 km on Sunday',
    '8 km, setting off in 15 minutes',
    '8 km at 4 km/h',
    '8 km, 11:15',
    '8 km on the 21st',
    'we normally do 9 miles but make it 5',
    '8 km, whatever the cost',
    '8 km, my friend Shirley is joining',
    '8 km with Shirley',
    "8 km, that's the deal",
    '8 km, I love the Peak District',
    "8 km, doesn't have to be flat",
  ],
  '21.1 km': ['half marathon'],
  '3 km': ['a short walk', 'something quick', 'short, not too long'],
  '1 h 30 min': [
    '1h30',
    '90 mins',
    'an hour and a half',
    'one and a half hours',
    '1.5hrs',
    '1 hr 30 min',
    '1:30',
    'hour and a half',
  ],
  '45 min': ['three quarters of an hour', '3/4 hour', '.75 hr', 'forty-five minutes', '45m'],
  '2 h': ['a couple of hours', 'a good two hours', '2h'],
  'Up to 2 h': [
    "I've only got two hours",
    'we have 2 hrs',
    '2 hours tops',
    'no more than 2 hours',
    'back in two hours',
    '2 hours to spare',
  ],
  '1 h to 2 h': [
    'an hour or two',
    '1-2 hours',
    'an hour to a couple of hours',
    'between 60 minutes and 2 hours',
  ],
  '4 to 6 km': [
    '4-6 km',
    '4–6km',
    '4\u20116 k\u200bm',
    'between 4 and 6 km',
    'four to six k',
    'over 4 km but under 6 km',
    'min 4km max 6km',
    'more than 4 km and less than 6',
  ],
  'Up to 6 km': [
    'under 6 km',
    '6k max',
    'nothing over 6 km',
    '6 km or less',
    'a maximum of 6 km',
    '<6km',
    "I don't want to walk more than 6 km",
  ],
  'At least 6 km': ['at least 6 km', '6+ km', '6km plus', 'no less than 6k', '6 km minimum'],
  '8 km, Up to 3 h': ['8 km in 3 hours', '8 km, back by 3pm', '8 km and back by 3', '8 km and home by 15:00'],
  '6 km, Less climbing': [
    'flat 6k',
    "6 km, hills aren't my thing",
    '6 km, nothing with lots of hills',
    "6 km, I don't want a walk with hills",
    '6 km, no hills ok',
    '6 flat km',
    '6 km with easy slopes',
    '6 km, no sheep and steep hills',
    '6 km, nothing muddy and steep',
    '6 km nothing too hilly',
    '6 km less climbing',
    '6 km, no steep hills',
    '6 km, keep away from hills',
    '6 km with under 100m of ascent',
    'the flattest 6 km',
  ],
  '6 km, More climbing': ['hilly 6k', 'a tough 6 km', '6 km, no sheep and steep', '6 km with a good climb'],
  '6 km, There and back': [
    '6 km there & back',
    'out-and-back 6k',
    '6 km, back the same way',
    'linear 6 km',
    '6 km, not a loop',
    '3 km each way',
    '6 km, then walk back the way we came',
    '3 km out, then turn around',
  ],
  '6 km, Stopping at a café': ['6 km with a coffee stop', '6 km, tea room halfway'],
  '6 km, Views, Finishing at a pub': ['6 km with a pub at the end and a view on the way'],
  '6 km, Less climbing, Fewer roads': [
    '6 km, no roads or hills',
    '6 km avoiding hills and roads',
    '6 km, no roads and flat',
    'gentle traffic-free 6k',
  ],
  '6 km': ['3 km out, 3 km back'],
  '6 km, Run': ['6 km trial run'],
  '6 km, Views': ['6 km with views of Mam Tor', '6 km overlooking Hope'],
  '6 km, Fewer roads': ['6 km, at most 500 m on roads', '6 km away from the M62'],
  '6 km, Stopping at a pub': ['6 km with a 45 minute lunch stop', '6 km, stop at a pub at 4 km'],
  '6 km, Heading north-west': ['6 km, further north-west', '6 km heading north-west', '6 km NW'],
  '6 km, To Mam Tor': [
    '6 km up Mam Tor',
    '6 km loop to Mam Tor and back',
    '6 km, climb Mam Tor',
    '6 km loop to Mam Tor',
  ],
  '8 km, Via Mam Tor, Via Box Hill': ['8 km via Mam Tor and Box Hill', '8 km taking in Mam Tor, Box Hill'],
  '6 km, Finishing at Fox and Hounds': ['6 km ending at the Fox & Hounds'],
  '6 km, Finishing at The Bull': ['6 km, finish at the Bull'],
};

const STARTS = {
  'Six Mile Bottom': ['6 km from Six Mile Bottom', 'six mile bottom 6km'],
  'Long Melford': ['6 km from long melford please', 'Long Melford, 6 km', '6 km from Long Melfrd'],
  Beer: ['6 km from Beer', '6 km near Beer', '6k in beer'],
  Hope: [
    'I hope to do 6 km from Hope',
    'Hope 6k',
    'off to Hope on Saturday, 6 km',
    "we're parked at Hope, 6 km",
    '6 km form Hope',
    "6 km from Hope, we're travelling from Ambleside",
    '6 km from Hope, we live in Castleton',
    "I'm in Ambleside but fancy 6 km near Hope",
    "I'm from Paris, 6 km round Hope",
    'a friend drops us at Hope, 6 km from there',
    'bus to Hope then 6 km',
    '6 km from Hope in the Peak District',
  ],
  'Box Hill': ['6 km from Box Hill', '6 km round Box Hill'],
  'North Berwick': ['6 km from North Berwick'],
  'Great Ayton': ['Great Ayton 6 km'],
  'Ashford in the Water': ['6 km loop in Ashford in the Water'],
  'Bourton-on-the-Water': ['start and finish at bourton on the water, 6km'],
  "Robin Hood's Bay": ['6 km from Robin Hood’s Bay'],
  'Newport, Shropshire': ['from Newport, Shropshire, 6 km'],
  Lake: ['6 km from Lake'],
  'Potters Bar': ['Potters Bar 6 km'],
  'An Cnoc': ['6 km from An Cnoc'],
  Deal: ['Deal, 6 km', 'a Deal walk of 6 km', 'Deal for 6 km', '6 km in Deal', 'coming from Deal, 6 km'],
  'Edale car park': ['6 km from the nearest car park', '6 km from the closest car park to Hope'],
  'Edale station': ["I'm near the station, 6 km"],
};

const FOLLOW_UP_CONTEXT = '8 km hike from here';
const FOLLOW_UPS = {
  '5.6 km, Hike': [
    'shorter',
    'shoter',
    '8km is too long',
    "that's too long",
    'not so far',
    'a shorter walk',
    'too long, make it shorter',
    '30% shorter',
    'not as far as that',
    'we did 15 km yesterday, so shorter',
    'is there a shorter one?',
    'thanks, can you shorten it?',
  ],
  '6.8 km, Hike': [
    'a bit shorter',
    'a little too long',
    'shorten it a touch',
    "that's a bit far",
    'bit long for us',
  ],
  '4 km, Hike': [
    'much shorter',
    'way too far',
    'halve it',
    '8k is too far, try 4',
    'make it 4',
    'shorten it to 4 km',
    'something shorter like 4k',
  ],
  '10.4 km, Hike': ['longer', 'too short', 'not long enough', 'can we go further'],
  '6 km, Hike': [
    'cut 2km',
    '2 km shorter',
    'take 2k off',
    'take 2k off the route',
    'no 6k',
    'shorten it by 2 km',
    '2 km less',
    '-2km',
    '2 km too long',
  ],
  '10 km, Hike': [
    'add 2km',
    'extend it by 2 km',
    '2 more km',
    'an extra 2k',
    'another couple of km',
    '+2 km',
    'bring it up to 10k',
    'change it from 8km to 10km',
  ],
  '10.3 km, Hike': ['another half hour', '30 mins longer'],
  '8 km, Up to 10 km, Hike': ['no longer than 10 km'],
  '8 km, Hike, Less climbing': [
    'too steep',
    'that looks a bit hilly',
    'flatter',
    'not so much climbing',
    'skip the hills',
    'do they need to be so steep?',
    'half the ascent',
    "my knees won't like that",
  ],
  '8 km, Hike, More climbing': [
    'hillier',
    'too flat',
    'not hilly enough',
    'not enough hills',
    'twice as steep',
    'more of a challenge',
  ],
  '5.6 km, Hike, Less climbing, Finishing at a pub': [
    'shorter and flatter with a pub',
    'shorter and a lot less climbing, pub at the end',
  ],
  '8 km, Hike, Finishing at a café': [
    'a café rather than a pub',
    'swap the pub for a cafe',
    'cafe not pub',
    'how about a cafe',
    'is it possible to add a cafe?',
    'is there one with a café?',
  ],
  '8 km': ['make it a walk', "I'll walk instead"],
  '8 km, Run': ['make it a run', 'a run, not a hike'],
  '8 km, Hike, Via Box Hill': ['go via Box Hill', 'include Box Hill', 'round Box Hill'],
  '8 km, Hike, Avoiding Castleton': ['avoid Castleton', "don't go through Castleton"],
  'From Hope, 8 km, Hike': [
    'Hope',
    'what about Hope?',
    'no I said Hope',
    'from Hope instead of Edale',
    'move the start to Hope',
  ],
  'There and back, Hike, To Hope': ['to Hope and back'],
};

function listCases(phrasingsByExpected) {
  return Object.entries(phrasingsByExpected).flatMap(([expected, texts]) =>
    texts.map((text) => [text, expected]),
  );
}

test.each(listCases(FIRST_MESSAGES))('"%s" asks for %s', async (text, expected) => {
  expect(summariseRequest(await runMessages(`from here, ${text}`))).toBe(expected);
});

test.each(listCases(STARTS))('"%s" starts from %s', async (text, expected) => {
  expect(summariseRequest(await runMessages(text))).toBe(`From ${expected}, 6 km`);
});

describe(`after "${FOLLOW_UP_CONTEXT}"`, () => {
  let state;
  beforeAll(async () => {
    ({ state } = await runMessages(FOLLOW_UP_CONTEXT));
  });

  test.each(listCases(FOLLOW_UPS))('"%s" gives %s', async (text, expected) => {
    expect(summariseRequest(await sendMessages(createTestPlanner({}, state), text))).toBe(expected);
  });
});

describe('a name made of keywords, with no "from"', () => {
  test.each([
    ['Ten Mile Bank 4 miles', 'From Ten Mile Bank, 6.4 km'],
    ['4 miles, Ten Mile Bank', 'From Ten Mile Bank, 6.4 km'],
    ['Amble 6km', 'From Amble, 6 km'],
  ])('is the start in "%s"', async (text, expected) => {
    expect(summariseRequest(await runMessages(text))).toBe(expected);
  });

  test.each(['a gentle amble, 6km', '6km amble', 'steep 6km'])('is not read into "%s"', async (text) => {
    expect((await runMessages(text)).reply).toBe('Where would you like to start?');
  });
});
