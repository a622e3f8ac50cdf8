import * as fc from 'fast-check';

import { VOCABULARY } from '@/engine/language/vocabulary';

import {
  createTestPlanner,
  runMessages,
  sendMessages,
  summariseRequest,
} from '../../../test/support/conversation/createTestPlanner';

const SEED = 20260621;
const VOCABULARY_WORDS = [
  ...new Set(VOCABULARY.flatMap(({ patterns }) => patterns.join(' ').split(/[ |?]+/))),
];

/** Each refinement, with the request fields that it mentions. */
const REFINEMENTS = {
  shorter: ['targetDistanceKm', 'targetMinutes'],
  'add 1 km': ['targetDistanceKm', 'targetMinutes'],
  'too steep': ['climbPreference'],
  'a hillier walk': ['climbPreference'],
  'add a café': ['finishPoi'],
  'no pub': ['finishPoi'],
  'make it there and back': ['shape'],
  'start from Beer instead': ['start', 'startLabel'],
  'what about Castleton': ['start', 'startLabel'],
  'fewer roads': ['preferences'],
  'toilets on the way': ['preferences'],
  'head west': ['bearingDeg'],
  'something else': [],
  'no cows': [],
  'from Zzyzxton': [],
};

const firstMessage = fc
  .tuple(
    fc.constantFrom('', 'flat', 'a hilly'),
    fc.constantFrom('6 km', '4 miles', 'five k', '50 minute'),
    fc.constantFrom('walk', 'hike', 'run', 'loop', 'out and back'),
    fc.constantFrom('from here', 'from Long Melford', 'near Hope', "starting at Robin Hood's Bay"),
    fc.constantFrom('', 'with a pub', 'by the river', 'heading north'),
  )
  .map((parts) => parts.join(' '));
const refinement = fc.constantFrom(...Object.keys(REFINEMENTS));
const wordSalad = fc
  .array(
    fc.oneof(
      fc.constantFrom(...VOCABULARY_WORDS),
      fc.constantFrom(
        'from',
        'to',
        'no',
        'km',
        'hours',
        ',',
        '-',
        ':',
        'Hope',
        'Newton',
        'constructor',
        '0',
        '2',
        '1.5',
        '999',
      ),
    ),
    { maxLength: 12 },
  )
  .map((words) => words.join(' '));

function checkProperty(numRuns, ...args) {
  return fc.assert(fc.asyncProperty(...args), { seed: SEED, numRuns });
}

test('any text gets a reply with two to four chips, as a first message or a follow-up', async () => {
  const plannedState = (await runMessages('3 km from here')).state;
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), wordSalad, wordSalad);
  await checkProperty(400, anyText, fc.constantFrom(undefined, plannedState), async (text, initialState) => {
    const { reply, state } = await sendMessages(createTestPlanner({}, initialState), text);
    expect(reply).toMatch(/^[A-Z].*[.?]$/s);
    expect(reply).not.toMatch(/undefined|NaN|null/);
    expect([2, 3, 4]).toContain(state.chips.length);
  });
});

test('case and spacing change nothing', async () => {
  const gap = fc.constantFrom('  ', '\t', '\n', '\u00a0');
  await checkProperty(
    40,
    firstMessage,
    gap,
    fc.infiniteStream(fc.boolean()),
    async (text, spacing, isUpperCase) => {
      const recased = [...text].map((letter) =>
        isUpperCase.next().value ? letter.toUpperCase() : letter.toLowerCase(),
      );
      const altered = spacing + recased.join('').replaceAll(' ', spacing) + spacing;
      expect((await runMessages(altered)).state.request).toEqual((await runMessages(text)).state.request);
    },
  );
});

test('a follow-up leaves the fields that it does not mention alone', async () => {
  await checkProperty(60, firstMessage, refinement, async (text, followUp) => {
    const planner = createTestPlanner();
    const before = (await sendMessages(planner, text)).state.request;
    const after = (await sendMessages(planner, followUp)).state.request;
    const mentioned = Object.fromEntries(
      ['id', ...REFINEMENTS[followUp]].map((field) => [field, after[field]]),
    );
    expect(after).toEqual({ ...before, ...mentioned });
  });
});

test('two refinements in one message do what they do in two', async () => {
  const length = fc.constantFrom('a bit longer', 'cut 2 km', 'an hour', '6 km max', 'over 7 km');
  const constraint = fc.constantFrom(
    'less climbing',
    'more hills',
    'a pub',
    'fewer roads',
    'from Hope',
    'a loop',
  );
  const { state } = await runMessages('8 km from here');
  await checkProperty(
    40,
    length,
    constraint,
    fc.constantFrom(' and ', ', ', ' but '),
    fc.boolean(),
    async (first, second, link, isSwapped) => {
      const parts = isSwapped ? [second, first] : [first, second];
      const together = await sendMessages(createTestPlanner({}, state), parts.join(link));
      const apart = await sendMessages(createTestPlanner({}, state), ...parts);
      expect(summariseRequest(together)).toBe(summariseRequest(apart));
    },
  );
});

test('messages sent at once end in the same request as messages sent in turn', async () => {
  const followUps = fc.array(
    fc.oneof(refinement, fc.constantFrom('undo', 'via Box Hill', '90 km', 'flat, near Hope')),
    { minLength: 1, maxLength: 4 },
  );
  await checkProperty(40, firstMessage, followUps, async (text, laterTexts) => {
    const planner = createTestPlanner();
    const turns = await Promise.all([text, ...laterTexts].map((message) => sendMessages(planner, message)));
    expect(summariseRequest(turns.at(-1))).toBe(summariseRequest(await runMessages(text, ...laterTexts)));
  });
});

test('every chip is understood, and does the same typed as tapped', async () => {
  const message = fc.oneof(
    firstMessage,
    refinement,
    fc.constantFrom(
      '6 km',
      'from Newton',
      'from Newport',
      '60 km from here',
      '2 km from Edale via Hope',
      'up Mam Tor',
      'via Penzance',
      'from Paris',
      'help',
      'start again',
    ),
  );
  await checkProperty(20, fc.array(message, { minLength: 1, maxLength: 2 }), async (messages) => {
    const { state } = await runMessages(...messages);
    for (const label of state.chips) {
      const tapped = await sendMessages(createTestPlanner({}, state), label);
      const typed = await sendMessages(
        createTestPlanner({}, state),
        ` ${label.toLowerCase().replaceAll(',', '')}.`,
      );
      expect(tapped.reply).not.toContain("didn't understand");
      expect(typed.state.request).toEqual(tapped.state.request);
    }
  });
});
