import { VALLEY_PLACES } from '../../../dev/synthetic/valleyPlaces';
import { describeWithUkData, openSyntheticBundle, openUkBundle } from '../../../test/support/bundles';
import { replayPlannedWalks } from '../../../test/support/replayPlannedWalks';

const SEED = 1;
/** Allows for a weak fix, and for a stray that runs alongside the route. */
const MAX_REMAINING_ERROR_M = 250;
const UK_PLACES = [
  { name: 'Edale', lat: 53.368, lon: -1.816 },
  { name: 'Grasmere', lat: 54.459, lon: -3.024 },
  { name: 'Malham', lat: 54.062, lon: -2.153 },
  { name: 'Llanberis', lat: 53.119, lon: -4.129 },
  { name: 'Aviemore', lat: 57.195, lon: -3.826 },
  { name: 'Alfriston', lat: 50.807, lon: 0.156 },
  { name: 'Cushendall', lat: 55.08, lon: -6.063 },
  { name: 'Hampstead', lat: 51.556, lon: -0.178 },
];

function defineReplayTests(openBundle, places) {
  let results;

  beforeAll(async () => {
    results = await replayPlannedWalks(openBundle(), places, SEED);
  });

  test('none raises a false alert', () => {
    expect(results.filter((result) => result.falseAlertCount > 0)).toEqual([]);
  });

  test('every stray alerts on its third qualifying fix', () => {
    expect(results.filter((result) => result.alertDelay !== 0)).toEqual([]);
  });

  test('none jumps to another leg', () => {
    expect(results.filter((result) => result.maxRemainingErrorM > MAX_REMAINING_ERROR_M)).toEqual([]);
  });

  test('every distance walked is within 3% of the true distance', () => {
    expect(results.filter((result) => Math.abs(result.walkedError) > 0.03)).toEqual([]);
  });

  test('all arrive', () => {
    expect(results.filter((result) => result.hasArrived)).toHaveLength(200);
  });
}

describe('200 planned walks in the synthetic valley', () =>
  defineReplayTests(openSyntheticBundle, VALLEY_PLACES));

describeWithUkData('200 planned walks in the UK', () => defineReplayTests(openUkBundle, UK_PLACES));
