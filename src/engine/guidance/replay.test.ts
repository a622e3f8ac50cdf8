import { getCumulativeDistancesM } from '@/engine/geo/measure';

import valleyRoutes from '../../../test/fixtures/valleyRoutes.json';
import { describeWithUkData, openUkBundle } from '../../../test/support/bundles';
import { planWalks, replayWalks } from '../../../test/support/replayPlannedWalks';
import { parsePoints, toGeometry, WALKING_SPEED_MPS } from '../../../test/support/simulateWalk';

const SEED = 1;
/** Allows for a weak fix, and for a stray that runs alongside the route. */
const MAX_REMAINING_ERROR_M = 250;
const MAX_WALKED_ERROR = 0.03;
const WALKS_PER_STORED_ROUTE = 4;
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

let results;

function parseRoute(points: string) {
  const geometry = toGeometry(parsePoints(points));
  return { geometry, estMinutes: getCumulativeDistancesM(geometry).at(-1) / WALKING_SPEED_MPS / 60 };
}

function countResults(predicate) {
  return results.filter(predicate).length;
}

/** `minAccurateCount` of the 200 walks must meet each limit on progress. Alerts allow no exception. */
function defineReplayTests({ minAccurateCount }) {
  test('none raises a false alert', () => {
    expect(results.filter((result) => result.falseAlertCount > 0)).toEqual([]);
  });

  test('every stray alerts on its third qualifying fix', () => {
    expect(results.filter((result) => result.alertDelay !== 0)).toEqual([]);
  });

  test(`${minAccurateCount} never jump to another leg`, () => {
    const accurateCount = countResults((result) => result.maxRemainingErrorM <= MAX_REMAINING_ERROR_M);
    expect(accurateCount).toBeGreaterThanOrEqual(minAccurateCount);
  });

  test(`${minAccurateCount} end within 3% of the true distance`, () => {
    const accurateCount = countResults((result) => Math.abs(result.walkedError) <= MAX_WALKED_ERROR);
    expect(accurateCount).toBeGreaterThanOrEqual(minAccurateCount);
  });

  test(`${minAccurateCount} arrive`, () => {
    expect(countResults((result) => result.hasArrived)).toBeGreaterThanOrEqual(minAccurateCount);
  });
}

// The router planned these routes once, so only a change to the tracker can alter the results.
describe('200 walks of stored routes in the synthetic valley', () => {
  beforeAll(() => {
    const routes = valleyRoutes.flatMap((points) => Array(WALKS_PER_STORED_ROUTE).fill(parseRoute(points)));
    results = replayWalks(routes, SEED);
  });

  defineReplayTests({ minAccurateCount: 200 });
});

// Any change to the router or the data draws a new sample of noise, so a rare outlier is tolerated.
describeWithUkData('200 newly planned walks in the UK', () => {
  beforeAll(async () => {
    results = replayWalks(await planWalks(openUkBundle(), UK_PLACES, SEED), SEED);
  });

  defineReplayTests({ minAccurateCount: 197 });
});
