import { SCRAMBLE_ZONES, TIDAL_ZONES } from '@/engine/places/hazardZones';

import { runMessages, summariseRequest } from '../../../test/support/conversation/createTestPlanner';

const STRIDING_EDGE_SENTENCE = "Striding Edge involves a scramble, which Fingerpost doesn't route over.";

describe('a named scramble or tidal crossing', () => {
  test.each(['via Striding Edge', 'by striding edge', 'via Stridng Edge'])(
    'is left out of "up Mam Tor %s", and the rest is planned',
    async (phrase) => {
      const { reply, state } = await runMessages(`up Mam Tor ${phrase} from Edale`);
      expect(reply).toContain(STRIDING_EDGE_SENTENCE);
      expect(state.request).toMatchObject({ destination: { name: 'Mam Tor' }, via: [] });
    },
  );

  test.each([
    ['6 km from Edale via Tryfan', 'Tryfan involves a scramble'],
    ['6 km up Stac Pollaidh from Edale', 'Stac Pollaidh involves a scramble'],
    ['6 km to Hilbre Island from Edale', 'Hilbre Island involves a tidal crossing'],
    ['walk the Broomway from Edale, 6 km', 'The Broomway involves a tidal crossing'],
  ])('is not claimed for "%s"', async (text, expectedSentence) => {
    const turn = await runMessages(text);
    expect(turn.reply).toContain(expectedSentence);
    expect(summariseRequest(turn)).toBe('6 km');
  });

  test('is not offered a car park', async () => {
    const { state } = await runMessages('hike up Crib Goch');
    expect(state.chips).toEqual(['From here', 'From the nearest car park']);
  });

  test('is refused as a start', async () => {
    const { reply } = await runMessages('4 km from Edale', '6 km from Striding Edge');
    expect(reply).toBe(`${STRIDING_EDGE_SENTENCE} Where would you like to start?`);
  });

  test('stays in the request when a safe path reaches a place of that name', async () => {
    const turn = await runMessages('6 km from Edale via Gordale Scar');
    expect(turn.reply).toContain("Fingerpost doesn't route over the scramble at Gordale Scar.");
    expect(summariseRequest(turn)).toBe('6 km, Via Gordale Scar');
  });

  test.each(['Tower Bridge', 'Redbrook', 'Strood'])('is not confused with %s', async (name) => {
    expect(summariseRequest(await runMessages(`4 km from ${name}`))).toBe(`From ${name}, 4 km`);
  });

  test.each([...SCRAMBLE_ZONES, ...TIDAL_ZONES])('is recognised in "via $name"', async ({ name }) => {
    expect((await runMessages(`via ${name}`)).reply).toContain("Fingerpost doesn't route over");
  });
});
