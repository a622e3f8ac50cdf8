import { createPathSource } from '@/engine/graph/createPathSource';
import { createGeocoder } from '@/engine/places/createGeocoder';

import { describeWithUkData, openUkBundle } from '../../../test/support/bundles';
import {
  createFixedPathSource,
  createTestPlanner,
  sendMessages,
} from '../../../test/support/conversation/createTestPlanner';

const BAKEWELL = { lat: 53.215, lon: -1.676 };

describeWithUkData('a start in the UK gazetteer', () => {
  /** With no paths, the reply names the resolved start without a route search. */
  async function getReply(text) {
    const planner = createTestPlanner({
      geocoder: createGeocoder(openUkBundle()),
      pathSource: createFixedPathSource({ ways: [] }),
      getLastKnownPosition: async () => BAKEWELL,
    });
    return (await sendMessages(planner, text)).reply;
  }

  test.each([
    ['6 km from Newcastle, Co. Down', 'Newcastle, Northern Ireland'],
    ['6 km from Deer Park, Devon with a pub', 'Deer Park, Devon'],
    ['Stanton Harcort near Witney, 6 km', 'Stanton Harcourt, Oxfordshire'],
  ])('"%s" is %s', async (text, label) => {
    expect(await getReply(text)).toContain(`around ${label}.`);
  });

  test.each(['Helvellyn by Striding Edge', 'from Striding Edge, Cumbria'])(
    '"%s" is recognised as a scramble',
    async (text) => {
      expect(await getReply(text)).toMatch(/^Striding Edge involves a scramble/);
    },
  );

  test.each(['6 km from the Red Lion in Edale', '6 km from Castleton, Cornwall'])(
    '"%s" is not replaced by a namesake elsewhere',
    async (text) => {
      expect(await getReply(text)).toMatch(/^I couldn't find that place/);
    },
  );
});

describeWithUkData('a hill in the UK gazetteer', () => {
  function sendUkMessage(text) {
    const bundle = openUkBundle();
    const planner = createTestPlanner({
      geocoder: createGeocoder(bundle),
      pathSource: createPathSource(bundle),
    });
    return sendMessages(planner, text);
  }

  test.each([
    ['up An Teallach from Dundonnell', "Bidein a' Ghlas Thuill"],
    ['up An Stuc from Lawers', 'An Stùc'],
    ["up A' Mhaighdean from Kinlochewe", "A' Mhaighdean"],
  ])('the Gaelic article in "%s" is read as part of the name', async (text, expectedName) => {
    expect((await sendUkMessage(text)).reply).toContain(`to ${expectedName}`);
  });

  test('every option is named after the destination', async () => {
    const { newOptions } = await sendUkMessage('up Whernside from Ribblehead');
    expect(newOptions.filter(({ name }) => name.includes('Whernside'))).toHaveLength(3);
  });
});
