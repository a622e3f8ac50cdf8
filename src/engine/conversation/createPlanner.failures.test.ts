import { BundleDataError } from '@/engine/bundle/BundleDataError';

import { createTestGeocoder } from '../../../test/support/conversation/createTestGeocoder';
import {
  createFixedPathSource,
  createTestPlanner,
  runMessages,
  sendMessages,
  summariseRequest,
} from '../../../test/support/conversation/createTestPlanner';
import { createWay } from '../../../test/support/testGraphs';
import { GEOCODER_TIMEOUT_MS } from './addGeocoderTimeout';

describe('a failed message', () => {
  test.each([
    ['from Zzyzxton', /^I couldn't find that place/],
    ['12 km via Zzyzxton', /^I couldn't find that place/],
    ['from BT44 0QR', /no postcodes for Northern Ireland/],
    ['via Penzance', /too far from Edale to walk there and back/],
    ['from Hope, Cornwall', /^I couldn't find that place \(“Hope, Cornwall”\)/],
    ['from the Bull in Penzance', /^I couldn't find that place/],
    ['from Amblside Zzyzx', /^I couldn't find that place/],
    ['from Hope-under-Zzyzx', /^I couldn't find that place/],
    ['what about Zzyzxton?', /^I couldn't find that place/],
    ['from Circle Point', /^I couldn't find that place/],
    ['from Circular Road', /^I couldn't find that place \(“Circular Road”\)/],
    ['<script>alert(1)</script>', /^I didn't understand “script” or “alert”\./],
    ['<div>3</div>', /^I didn't understand “div”\./],
    ['room 12', /^I didn't understand “room”/],
    ['table for 4', /^I didn't understand “table”/],
    ['we are 6', /^I didn't understand that/],
    ['bus 27', /^I can't check for buses/],
    ['bus 272 goes at 5', /^I can't check for buses/],
    ['from our campsite', /^Where would you like to start/],
    ['a walk from Paris', /^Routes are available in the UK only\.$/],
    ['from Nice', /^Routes are available in the UK only\.$/],
    ['60 km', /too long.*1 to 40 km/],
    ['500 m', /too short.*1 to 40 km/],
    ['cut 10 km', /too short/],
    ['over 20 km in under 2 hours', /won't fit in 2 h/],
    ['flibbertigibbet', /didn't understand “flibbertigibbet”/],
    ['', /^Tell me in a few words/],
    ['🥾🍺', /^Tell me in a few words/],
    ['shorter '.repeat(63), /keep it to 500 characters/],
  ])(
    '%#: gets its own reply, and leaves the request and options as they were',
    async (text, expectedReply) => {
      const planner = createTestPlanner();
      const { request, options } = (await sendMessages(planner, '8 km from here')).state;
      const turn = await sendMessages(planner, text);
      expect(turn).toMatchObject({
        reply: expect.stringMatching(expectedReply),
        state: { request, options },
        newOptions: [],
      });
    },
  );

  test('has no effect on the next refinement', async () => {
    expect(summariseRequest(await runMessages('8 km from here', '12 km from Zzyzxton', 'from Hope'))).toBe(
      'From Hope, 8 km',
    );
  });

  test('that is the first one keeps its valid parts for the correction', async () => {
    expect(summariseRequest(await runMessages('60 km run from Hope', '10 km'))).toBe('From Hope, 10 km, Run');
  });

  test('reports damaged map data', async () => {
    const pathSource = { fetchWays: () => Promise.reject(new BundleDataError('Checksum mismatch')) };
    const { reply } = await sendMessages(createTestPlanner({ pathSource }), '5 km from here');
    expect(reply).toContain("I couldn't read the map data");
  });

  test('tells a UK start with no bundled paths from one abroad', async () => {
    const planner = createTestPlanner({ pathSource: createFixedPathSource({ ways: [] }) });
    expect((await sendMessages(planner, '5 km from Hope')).reply).toContain('no path data around Hope');
  });
});

describe('a missing start', () => {
  test('is asked for, with a "From here" chip', async () => {
    const { reply, state } = await runMessages('8 km loop');
    expect([reply, state.chips[0]]).toEqual(['Where would you like to start?', 'From here']);
  });

  test.each(['Beer', 'Six Mile Bottom', 'Stop For Tea, Devon'])(
    'is answered by "%s", though it is made of vocabulary',
    async (label) => {
      expect(summariseRequest(await runMessages('6 km', label))).toBe(`From ${label}, 6 km`);
    },
  );

  test('for a summit offers a car park below it', async () => {
    const turn = await runMessages('up Mam Tor', 'From a car park near Mam Tor');
    expect(summariseRequest(turn)).toBe('From Edale car park, To Mam Tor');
  });

  test('survives an answer that is not found', async () => {
    const planner = createTestPlanner();
    expect((await sendMessages(planner, '8 km run', 'Zzyzxton')).reply).toContain(
      "I couldn't find that place",
    );
    expect(summariseRequest(await sendMessages(planner, 'Hope'))).toBe('From Hope, 8 km, Run');
  });

  test.each(['denied', 'approximate', 'unavailable'])(
    'asks for a place name when location is %s',
    async (status) => {
      const planner = createTestPlanner({ getCurrentPosition: async () => ({ status }) });
      expect((await sendMessages(planner, '8 km from here')).reply).toContain('place name');
      expect(summariseRequest(await sendMessages(planner, 'Hope'))).toBe('From Hope, 8 km');
    },
  );

  test('is refused when the current position is abroad', async () => {
    const planner = createTestPlanner({
      getCurrentPosition: async () => ({ status: 'ok', position: { lat: 48, lon: 2 } }),
    });
    expect((await sendMessages(planner, '5 km from here')).reply).toBe(
      'Routes are available in the UK only.',
    );
  });
});

describe('namesakes', () => {
  test('that are ambiguous get a question with a chip each', async () => {
    const { reply, state } = await runMessages('6 km from Newton');
    expect(reply).toMatch(/^Which Newton/);
    expect(state.chips).toEqual(['Newton, Cheshire', 'Newton, Suffolk']);
  });

  test.each(['Newton, Suffolk', 'newton suffolk', 'Suffolk', 'the one in Suffolk', 'the second one'])(
    'are settled by "%s"',
    async (answer) => {
      expect(summariseRequest(await runMessages('6 km from Newton', answer))).toBe(
        'From Newton, Suffolk, 6 km',
      );
    },
  );

  test('apply a relative change once when the question is answered', async () => {
    const turn = await runMessages('10 km from here', 'shorter, from Newton', 'Newton, Suffolk');
    expect(summariseRequest(turn)).toBe('From Newton, Suffolk, 7 km');
  });

  test('are still asked about after an emoji-only message', async () => {
    expect(summariseRequest(await runMessages('6 km from Newton', '🤔', 'Suffolk'))).toBe(
      'From Newton, Suffolk, 6 km',
    );
  });

  test('that were passed over are offered as chips', async () => {
    const planner = createTestPlanner();
    const [chip] = (await sendMessages(planner, '6 km from Newport')).state.chips;
    expect(summariseRequest(await sendMessages(planner, chip))).toBe('From Newport, Shropshire, 6 km');
  });
});

describe('a routing failure', () => {
  test('offers the closest fit as a chip that plans it', async () => {
    const pathSource = createFixedPathSource({ ways: [createWay('0,0 1000,0 2000,0 3000,0 4000,0')] });
    const planner = createTestPlanner({ pathSource });
    const [chip] = (await sendMessages(planner, '6 km loop from here')).state.chips;
    expect(chip).toBe('Closest there-and-back, 6 km');
    expect((await sendMessages(planner, chip)).newOptions[0].shape).toBe('out_and_back');
  });

  test('is avoided when a loop of the right length only retraces too much', async () => {
    const ways = [
      createWay('0,0 1000,0'),
      createWay('1000,0 2000,0 2000,1000'),
      createWay('2000,1000 1000,1000 1000,0'),
    ];
    const turn = await sendMessages(
      createTestPlanner({ pathSource: createFixedPathSource({ ways }) }),
      '6 km loop from here',
    );
    expect(turn.newOptions).toHaveLength(1);
    expect(turn.reply).toContain('by retracing part of it');
  });

  test.each([
    [0, /^[67] km, Via Hope$/],
    [1, /^3 km$/],
  ])('for a distant waypoint is resolved by chip %i', async (chipIndex, expectedSummary) => {
    const planner = createTestPlanner();
    const { chips } = (await sendMessages(planner, '3 km from here via Hope')).state;
    expect(summariseRequest(await sendMessages(planner, chips[chipIndex]))).toMatch(expectedSummary);
  });
});

describe('offline', () => {
  function createOfflinePlanner(isCached) {
    const graphCache = { hasFreshArea: async () => isCached, recordArea: async () => void (isCached = true) };
    return createTestPlanner({ isOnline: () => false, graphCache });
  }

  test('with no cache, nothing is planned and one chip is offered', async () => {
    expect(await sendMessages(createOfflinePlanner(false), '5 km from here')).toMatchObject({
      reply: 'Planning needs a connection. Saved walks still work.',
      state: { request: null, chips: ['Try with the paths on this phone'] },
    });
  });

  test('the chip plans from the bundle and caches the area for refinements', async () => {
    const turn = await sendMessages(
      createOfflinePlanner(false),
      '8 km from here',
      'Try with the paths on this phone',
      'shorter',
    );
    expect(summariseRequest(turn)).toBe('5.6 km');
  });

  test('a fresh cache allows planning', async () => {
    expect((await sendMessages(createOfflinePlanner(true), '5 km from here')).newOptions).toHaveLength(3);
  });
});

describe('a geocoder timeout', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ['parsing', 1],
    ['look-up', 2],
  ])('during %s gives a retry chip that completes the request', async (_, stalledCallNumber) => {
    const geocoder = createTestGeocoder();
    let callCount = 0;
    const search = (...args) =>
      ++callCount === stalledCallNumber ? new Promise(() => {}) : geocoder.search(...args);
    const planner = createTestPlanner({ geocoder: { ...geocoder, search } });

    jest.useFakeTimers();
    const timedOutTurn = sendMessages(planner, '6 km', 'from Hope');
    await jest.advanceTimersByTimeAsync(GEOCODER_TIMEOUT_MS);
    expect((await timedOutTurn).state.chips[0]).toBe('Retry');
    jest.useRealTimers();

    expect(summariseRequest(await sendMessages(planner, 'Retry'))).toBe('From Hope, 6 km');
  });
});
