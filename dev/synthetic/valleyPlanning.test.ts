import { createPlanner } from '@/engine/conversation/createPlanner';
import { createPathSource } from '@/engine/graph/createPathSource';
import { createGeocoder } from '@/engine/places/createGeocoder';

import { createTerminalServices } from '../../scripts/plan/createTerminalServices';
import { openSyntheticBundle } from '../../test/support/bundles';
import { VALLEY_DEFAULT_POSITION, VALLEY_PLACES } from './valleyPlaces';

const bundle = openSyntheticBundle();
const plannerData = { geocoder: createGeocoder(bundle), pathSource: createPathSource(bundle) };

function sendMessage(text: string) {
  return createPlanner(createTerminalServices(plannerData, VALLEY_DEFAULT_POSITION)).send({
    type: 'text',
    text,
  });
}

function matchItem(fields: object) {
  return expect.arrayContaining([expect.objectContaining(fields)]);
}

test('the bundle declares that it is synthetic', () => {
  expect(bundle.manifest.coverage).toBe('synthetic');
});

describe.each(VALLEY_PLACES)('from $name', ({ name }) => {
  test.each([2, 5, 8, 20, 40])('there is a loop within 15%% of %i km', async (targetKm) => {
    const [option] = (await sendMessage(`${targetKm} km loop from ${name}`)).newOptions;
    expect(option.shape).toBe('circular');
    expect(option.notes).not.toEqual(matchItem({ kind: 'repeated_path' }));
    expect(Math.abs(option.distanceKm / targetKm - 1)).toBeLessThanOrEqual(0.15);
  });
});

test.each([
  ['8 km loop from here finishing at a pub', { pois: matchItem({ name: 'The Drovers Rest' }) }],
  ['6 km from Herongarth with a café at the end', { pois: matchItem({ name: 'Boathouse Café' }) }],
  ['5 km there and back from here', { shape: 'out_and_back' }],
  ['up Merlin Pike from Fernthwaite', { name: expect.stringContaining('Merlin Pike') }],
  ['7 km from Fernthwaite via Foxglove Wood', { name: expect.stringContaining('Foxglove Wood') }],
  ['7 km by water from Herongarth', { satisfiedPreferences: ['water'] }],
  ['6 km through woods from Fernthwaite', { satisfiedPreferences: ['woods'] }],
  ['8 km with views from Fernthwaite', { satisfiedPreferences: ['views'] }],
])('"%s" is satisfied', async (text, expectedFields) => {
  expect((await sendMessage(text)).newOptions).toEqual(matchItem(expectedFields));
});

test.each([
  ['Wendlebridge station', /Wendlebridge station/i],
  ['the car park in Rowanby', /Rowanby Car Park/i],
  ['The Ferryman', /Ferryman/],
  ['ZZ1 1AA', /ZZ1 1AA/],
  ['Kirkhazel, Marlowshire', /Kirkhazel, Marlowshire/],
])('a walk can start from %s', async (start, expectedLabel) => {
  const { state, newOptions } = await sendMessage(`an hour's walk from ${start}`);
  expect(state.request?.startLabel).toMatch(expectedLabel);
  expect(newOptions).not.toHaveLength(0);
});

test.each([
  ['Paris', /^Routes are available in the UK only\.$/],
  ['Kirkhazel', /^Which/],
])('a walk from %s gets the reply %s', async (start, expectedReply) => {
  expect((await sendMessage(`a walk from ${start}`)).reply).toMatch(expectedReply);
});
