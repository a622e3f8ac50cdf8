import { DEFAULT_SETTINGS } from '@/constants/settings';

import { createTestGeocoder } from '../../../test/support/conversation/createTestGeocoder';
import {
  createFixedPathSource,
  createTestPlanner,
  runMessages,
  sendMessages,
  summariseRequest,
} from '../../../test/support/conversation/createTestPlanner';
import { createGridWays, toPosition } from '../../../test/support/testGraphs';
import { listRequestChips } from './listRequestChips';
import { EXAMPLE_REQUEST, SAMPLE_PROMPTS } from './samplePrompts';

/** Sunset at the test origin is at about 15:52 UTC on this day. */
const createWinterPlanner = (time) =>
  createTestPlanner({ getCurrentTime: () => new Date(`2026-12-21T${time}Z`) });

describe('a first request', () => {
  test.each([...new Set([...SAMPLE_PROMPTS.km, ...SAMPLE_PROMPTS.mi, EXAMPLE_REQUEST])])(
    'plans the sample prompt "%s"',
    async (prompt) => {
      expect((await runMessages(prompt)).newOptions.length).toBeGreaterThan(0);
    },
  );

  test.each([
    ['0.6 miles there and back', 1],
    ['24.9 miles', 40],
  ])('of %s, a limit as it is shown in miles, targets %i km', async (length, expectedKm) => {
    expect((await runMessages(`${length} from here`)).state.request.targetDistanceKm).toBe(expectedKm);
  });

  test('says what was understood', async () => {
    const { reply } = await runMessages('8 km loop from Edale finishing at a pub');
    expect(reply).toContain('Here are three circular walks from Edale: about 8 km, finishing at a pub.');
  });

  test('says that it assumed 5 km when no length is given', async () => {
    expect((await runMessages('a walk from Hope')).reply).toContain('so I went for 5 km');
  });

  test("replies in the user's units", async () => {
    const planner = createTestPlanner({ getSettings: () => ({ ...DEFAULT_SETTINGS, units: 'mi' }) });
    expect((await sendMessages(planner, '8 km from here')).reply).toContain('5 mi');
  });

  test('echoes miles beside the units of the settings', async () => {
    expect((await runMessages('5 miles from here')).reply).toContain('about 5 mi (8 km)');
  });

  test('says when a village stands in for a station that it lacks', async () => {
    const geocoder = createTestGeocoder();
    const search = async () => ({
      ...(await geocoder.search('Hope', { near: null })),
      missingKind: 'station',
    });
    const { reply } = await sendMessages(
      createTestPlanner({ geocoder: { ...geocoder, search } }),
      '5 km from Hope stn',
    );
    expect(reply).toContain("I don't know of a station there");
  });

  test.each(['4 km round Mermaid Pool', 'a circuit of Mermaid Pool from Edale'])(
    '"%s" asks to circle the lake',
    async (text) => {
      expect((await runMessages(text)).state.request.via).toMatchObject([
        { name: 'Mermaid Pool', isEncircled: true },
      ]);
    },
  );

  test('goes up a hill, and not to the pub named after it', async () => {
    expect((await runMessages('up the Wrekin from Edale')).state.request.destination.kind).toBe('hill');
  });

  test('only starts at a lake that is too large to circle', async () => {
    expect(summariseRequest(await runMessages('2 km round Mermaid Pool'))).toBe('From Mermaid Pool, 2 km');
  });

  test('converts a duration at the pace setting', async () => {
    const planner = createTestPlanner({ getSettings: () => ({ ...DEFAULT_SETTINGS, paceWalk: 3 }) });
    expect((await sendMessages(planner, 'two hours from here')).state.request.targetDistanceKm).toBe(6);
  });

  test('says what it took a misspelt place for', async () => {
    expect((await runMessages('5 km from Amblside')).reply).toContain('I took “Amblside” to mean Ambleside.');
  });

  test('starts at a position pressed on the map', async () => {
    const position = toPosition([750, 750]);
    const { state } = await createTestPlanner().send({ type: 'map_start', position });
    expect(state.request).toMatchObject({ start: position, startLabel: 'a spot near Edale' });
  });
});

describe('a constraint that is not met', () => {
  test.each([
    ['no cows', /can't check for cows/],
    ['with the dog', /can't check for dog restrictions/],
    ['OK for a wheelchair', /can't check wheelchair access/],
    ['through woods', /couldn't find one with a good stretch of woodland/],
    ['with llamas', /didn't understand “llamas”/],
    ['one way', /includes the way back/],
    ['with a waterfall', /one kind of water from another/],
    ['along the Pennine Way', /named trail/],
    ['with views of Mam Tor', /a particular view/],
    ['with a beer garden', /opening times, menus or gardens/],
    ['with the dog, no mud', /can't check for mud or dog restrictions\./],
  ])('"%s" is named in the reply, and the rest is planned', async (constraint, expectedReply) => {
    const { reply, newOptions } = await runMessages(`5 km from here ${constraint}`);
    expect(reply).toMatch(expectedReply);
    expect(newOptions).not.toHaveLength(0);
  });

  test('a distance is not promised when the time limit cuts it', async () => {
    expect((await runMessages('12 km in an hour from here')).reply).toMatch(
      /, taking up to 1 h\. Only about [\d.]+ km fits/,
    );
  });

  test('a pub is not promised where there is none', async () => {
    const planner = createTestPlanner({
      pathSource: createFixedPathSource({ ways: createGridWays(2000, 250) }),
    });
    const { reply } = await sendMessages(planner, '5 km from here with a pub');
    expect(reply).toContain("about 5 km. I couldn't find one with a pub on the way.");
  });

  test('less climbing is not promised where there are no heights', async () => {
    const pathSource = createFixedPathSource({ ways: createGridWays(2000, 250), getElevationM: null });
    const { reply } = await sendMessages(createTestPlanner({ pathSource }), 'flat 5 km from here');
    expect(reply).toContain('5 km. I have no heights for this area');
  });
});

describe('a refinement', () => {
  test('says only what changed', async () => {
    const { reply } = await runMessages('8 km from here with a pub', 'shorter, no pub');
    expect(reply).toBe("Now about 5.6 km. I've dropped “Finishing at a pub”.");
  });

  test('to a run keeps a duration and changes its distance', async () => {
    const { state } = await runMessages('an hour from here', 'make it a run');
    expect(state.request).toMatchObject({ targetMinutes: 60, targetDistanceKm: 9 });
  });

  test('that is a full new request drops the places of the old start, and says so', async () => {
    const turn = await runMessages('8 km from Edale via Mam Tor ending at the Bull', 'a 10 km run from Hope');
    expect(summariseRequest(turn)).toBe('From Hope, 10 km, Run, Finishing at a pub');
    expect(turn.reply).toContain("I've dropped “Via Mam Tor”.");
  });

  test('to a length outside a range drops the whole range', async () => {
    expect(summariseRequest(await runMessages('6-9 km from here', '4 km'))).toBe('4 km');
  });

  test('to a destination keeps a time limit', async () => {
    expect(summariseRequest(await runMessages('3 hours max from here', 'up Mam Tor'))).toBe(
      'Up to 3 h, To Mam Tor',
    );
  });

  test('keeps the selected walk as the selected result', async () => {
    const { state, reply } = await runMessages('8 km from here', 'the second one', 'a bit shorter');
    expect(state.options.map((option) => option.id)).toContain(state.selectedOptionId);
    expect(reply).toContain('follows the one you chose');
  });

  test('removes exactly the constraint of a request chip', async () => {
    const { state } = await runMessages(
      'flat run from Edale under 9 km via Mam Tor avoiding Beer, head south, woods, pub',
    );
    const chips = listRequestChips(state.request, 'km').filter((chip) => chip.isRemovable);
    expect(chips).toHaveLength(8);
    for (const { key } of chips) {
      const turn = await createTestPlanner({}, state).send({ type: 'remove_constraint', key });
      const remaining = listRequestChips(turn.state.request, 'km').filter((chip) => chip.isRemovable);
      expect(remaining).toEqual(chips.filter((chip) => chip.key !== key));
    }
  });
});

describe('a command', () => {
  test('"undo" brings back the very options shown before', async () => {
    const planner = createTestPlanner();
    const before = await sendMessages(planner, '8 km from here', 'something else');
    expect((await sendMessages(planner, 'shorter', 'undo')).newOptions).toEqual(before.newOptions);
  });

  test('"undo" goes back through several refinements', async () => {
    const turn = await runMessages(
      '8 km from here',
      'shorter',
      'add a pub',
      'flatter',
      'undo',
      'undo',
      'undo',
    );
    expect(summariseRequest(turn)).toBe('8 km');
    expect(turn.newOptions).toHaveLength(3);
  });

  test('"the other way round" reverses each line', async () => {
    const planner = createTestPlanner();
    const [before] = (await sendMessages(planner, '8 km from here')).newOptions;
    const [after] = (await sendMessages(planner, 'the other way round')).newOptions;
    expect(after.geometry).toEqual([...before.geometry].reverse());
  });

  test('"undo" takes back a reversal', async () => {
    const planner = createTestPlanner();
    const before = await sendMessages(planner, '8 km from here', 'shorter');
    expect((await sendMessages(planner, 'reverse it', 'undo')).newOptions).toEqual(before.newOptions);
  });

  test('"clockwise" passes the northernmost point heading east', async () => {
    const [{ geometry }] = (await runMessages('8 km from here heading north', 'clockwise')).newOptions;
    const maxLat = Math.max(...geometry.map(([lat]) => lat));
    const northernPoints = geometry.filter(([lat]) => lat === maxLat);
    expect(northernPoints[1][1]).toBeGreaterThan(northernPoints[0][1]);
  });

  test('"something else" shows none of the same lines', async () => {
    const planner = createTestPlanner();
    const lines = (await sendMessages(planner, '8 km from here')).newOptions.map((option) => option.geometry);
    expect(lines).not.toContainEqual((await sendMessages(planner, 'something else')).newOptions[0].geometry);
  });

  test.each(['the second one', 'B', 'option 2', "I'll take b please"])(
    '"%s" selects without planning again',
    async (text) => {
      const { state, newOptions } = await runMessages('8 km from here', text);
      expect([state.selectedOptionId, newOptions]).toEqual([state.options[1].id, []]);
    },
  );

  test('"again" repeats the last step', async () => {
    expect(summariseRequest(await runMessages('8 km from here', 'cut 1 km', 'and again'))).toBe('6 km');
  });

  test('"start again" clears the request and the options', async () => {
    expect((await runMessages('8 km from here', 'start again')).state).toMatchObject({
      request: null,
      options: [],
    });
  });
});

describe('a question', () => {
  test.each([
    ['how hilly is it?', /^A climbs \d+ m\. B climbs/],
    ['is it steep', /^A climbs/],
    ['how long will the walk take?', /^A is [\d.]+ km and takes \d h/],
    ["where's the pub?", /^A passes (The Bull|Fox and Hounds)/],
    ['is there a café on the way?', /haven't planned these around a café/],
    ['how much is on roads?', /^Each is 0% lanes and roads/],
    ['where can I park?', /Edale car park/],
    ['are there any cows?', /can't check for cows/],
    ['is it wheelchair accessible?', /can't check wheelchair access/],
    ['is the second one hilly?', /^B climbs \d+ m\.$/],
    ['does it go through Ambleside?', /^Ambleside is 4.2 km from the start.*isn't on these walks/],
    ['is the pub open?', /can't check for opening times/],
    ['how far is Hope?', /^Hope is 3 km from the start/],
    ['compare them', /^A is [\d.]+ km and climbs \d+ m\. B is/],
    ["I think we're lost", /call 999/],
    ['help', /^Tell me a distance or a time/],
    ["thanks, that's great", /^You're welcome/],
  ])('"%s" is answered without planning again', async (question, expectedReply) => {
    const { reply, newOptions } = await runMessages('8 km from here with a pub', question);
    expect(reply).toMatch(expectedReply);
    expect(newOptions).toEqual([]);
  });

  test('is answered for the selected option alone', async () => {
    expect((await runMessages('8 km from here', 'C', 'how hilly is it?')).reply).toMatch(
      /^C climbs \d+ m\.$/,
    );
  });
});

describe('daylight', () => {
  test('"back before dark" limits the time to what is left before sunset', async () => {
    const { state } = await sendMessages(createWinterPlanner('14:22'), '12 km from here, back before dark');
    expect(Math.abs(state.request.bounds.maxMinutes - 90)).toBeLessThan(3);
  });

  test('"back before dark" after sunset plans without a limit, and says so', async () => {
    const { reply, state } = await sendMessages(createWinterPlanner('18:00'), '5 km from here before dark');
    expect(reply).toContain("I haven't set a time limit");
    expect(state.request.bounds).toEqual({});
  });

  test('a walk that would end after sunset gets the note once', async () => {
    const planner = createWinterPlanner('15:00');
    expect((await sendMessages(planner, '8 km from here')).reply).toContain(
      'it would be getting dark before you were back',
    );
    expect((await sendMessages(planner, '2 km', '10 km')).reply).not.toContain('Sunset');
  });

  test('the note comes again for a new start', async () => {
    const { reply } = await sendMessages(createWinterPlanner('15:00'), '8 km from here', 'from Castleton');
    expect(reply).toContain('Sunset');
  });

  test('the note comes again on another day', async () => {
    const { state } = await sendMessages(createWinterPlanner('15:00'), '8 km from here');
    const planner = createTestPlanner({ getCurrentTime: () => new Date('2026-12-22T15:00Z') }, state);
    expect((await sendMessages(planner, 'longer')).reply).toContain('Sunset');
  });

  test('a walk that ends in daylight gets no note', async () => {
    expect((await sendMessages(createWinterPlanner('10:00'), '8 km from here')).reply).not.toMatch(/sunset/i);
  });
});

describe('the stored state', () => {
  test('continues the conversation after a round trip through JSON', async () => {
    const { state } = await runMessages('8 km with a pub from Newton');
    const turn = await sendMessages(
      createTestPlanner({}, JSON.parse(JSON.stringify(state))),
      'Newton, Suffolk',
    );
    expect(summariseRequest(turn)).toBe('From Newton, Suffolk, 8 km, Finishing at a pub');
  });

  test('keeps a short undo history, with options in the newest entry only', async () => {
    const { state } = await runMessages('3 km from here', ...Array(6).fill(['add 1 km', 'cut 1 km']).flat());
    expect(state.undoHistory.map((entry) => entry.options.length)).toEqual([0, 0, 0, 0, 0, 0, 0, 3]);
  });
});
