import { randomLcg } from 'd3-random';

import { createTrackerDriver } from '../../../test/support/createTrackerDriver';
import { addGpsNoise, createFixes, toGeometry } from '../../../test/support/simulateWalk';

const LOOP = '0,0 0,1000 1000,1000 1000,0 0,0';
const OUT_AND_BACK = '0,0 0,1000 1000,1000 0,1000 0,0';
const LOLLIPOP = '0,0 0,1000 0,1500 500,1500 500,1000 0,1000 0,0';
const FIGURE_OF_EIGHT = '0,0 0,500 1000,500 1000,1000 500,1000 500,0 0,0';
const LOOP_WITH_SPUR = '0,0 0,500 -100,500 0,500 0,900 1000,900 1000,0 0,0';
/** Every route above has this length. */
const LENGTH_M = 4000;

function expectNear(actualM: number, expectedM: number, toleranceM = 45) {
  expect(actualM).toBeGreaterThanOrEqual(expectedM - toleranceM);
  expect(actualM).toBeLessThanOrEqual(expectedM + toleranceM);
}

function walkRoute(route: string, path: string) {
  const driver = createTrackerDriver(route);
  driver.walkThrough(path);
  return driver;
}

describe.each(Object.entries({ LOOP, OUT_AND_BACK, LOLLIPOP, FIGURE_OF_EIGHT, LOOP_WITH_SPUR }))(
  '%s',
  (_, route) => {
    test('does not finish as it starts', () => {
      const driver = walkRoute(route, '10,0 0,0 0,5');
      expect(driver.guidance.hasArrived).toBe(false);
      expectNear(driver.guidance.remainingM, LENGTH_M);
    });

    describe.each([
      ['forwards', route],
      ['in reverse', route.split(' ').reverse().join(' ')],
    ])('walked %s', (_, path) => {
      test('has the true remaining distance at every fix', () => {
        const { remainingHistoryM } = walkRoute(route, path);
        const errorsM = remainingHistoryM.map((remainingM, index) =>
          Math.abs(remainingM - LENGTH_M * (1 - index / remainingHistoryM.length)),
        );
        // The lag peaks at a U-turn, where the user must pass the last step before a new one completes.
        expect(Math.max(...errorsM)).toBeLessThan(110);
      });

      test('arrives having walked its length', () => {
        const driver = walkRoute(route, path);
        expect(driver.guidance.hasArrived).toBe(true);
        expectNear(driver.tracker.walkedM, LENGTH_M);
      });
    });
  },
);

describe('departures from the plan', () => {
  test('a loop walked the other way round is reported as reversed', () => {
    expect(walkRoute(LOOP, '0,0 100,0').guidance.lap.direction).toBe(-1);
  });

  test('turning back early on an out-and-back leaves only the way home', () => {
    expectNear(walkRoute(OUT_AND_BACK, '0,0 0,800 0,680').guidance.remainingM, 680);
  });

  test('turning back early counts only the distance walked', () => {
    expectNear(walkRoute(OUT_AND_BACK, '0,0 0,800 0,0').tracker.walkedM, 1600);
  });

  test('walking back 50 m does not switch to the return leg', () => {
    const { remainingHistoryM } = walkRoute(OUT_AND_BACK, '0,0 0,800 0,750 0,900');
    expect(Math.min(...remainingHistoryM)).toBeGreaterThan(3000);
  });

  test('a detour shortly before the turning point keeps to the outward leg', () => {
    const { remainingHistoryM } = walkRoute(OUT_AND_BACK, '0,0 0,1000 850,1000 850,1200 850,1000');
    expect(Math.min(...remainingHistoryM)).toBeGreaterThan(2100);
  });

  test('turning back and then carrying on returns to the outward leg', () => {
    expectNear(walkRoute(OUT_AND_BACK, '0,0 0,800 0,500 0,900').guidance.remainingM, 3100);
  });

  test('retreating along a loop leaves only the way home', () => {
    expectNear(walkRoute(LOOP, '0,0 0,900 0,600').guidance.remainingM, 600);
  });

  test('returning to the start just after leaving does not finish the walk', () => {
    const { guidance } = walkRoute(OUT_AND_BACK, '0,0 0,300 0,0');
    expect(guidance.hasArrived).toBe(false);
    expectNear(guidance.remainingM, LENGTH_M);
  });

  test('a short cut rejoins further on', () => {
    expectNear(walkRoute(LOOP, '0,0 0,500 1000,500 1000,400').guidance.remainingM, 1400);
  });

  test('a short cut adds its own length and not that of the skipped section', () => {
    expectNear(walkRoute(LOOP, '0,0 0,500 1000,500 1000,400').tracker.walkedM, 1600);
  });

  test('a skipped spur is not counted as walked', () => {
    expectNear(walkRoute(LOOP_WITH_SPUR, '0,0 0,900').tracker.walkedM, 900);
  });

  test('a loop joined midway does not finish at its planned start', () => {
    expectNear(walkRoute(LOOP, '1000,500 1000,0 0,0').guidance.remainingM, 2500);
  });

  test('a loop joined midway finishes where it was joined', () => {
    expect(walkRoute(LOOP, '1000,500 1000,0 0,0 0,1000 1000,1000 1000,500').guidance.hasArrived).toBe(true);
  });

  test('an out-and-back joined midway still finishes at its start', () => {
    expectNear(walkRoute(OUT_AND_BACK, '0,600 0,700').guidance.remainingM, 3300);
  });

  test('following the end of a loop to reach its start leaves the whole loop to walk', () => {
    expectNear(walkRoute(LOOP, '400,0 0,0 0,100').guidance.remainingM, 3900);
  });

  test('setting off again after the finish starts a new lap', () => {
    const { guidance } = walkRoute(LOOP, `${LOOP} 0,500`);
    expect(guidance.hasArrived).toBe(false);
    expectNear(guidance.remainingM, 3500);
  });

  test('the approach to the route is not counted as walked', () => {
    expect(walkRoute(LOOP, '0,-500 0,-30').tracker.walkedM).toBe(0);
  });

  test('distance covered while paused is not counted as walked', () => {
    const driver = walkRoute(LOOP, '0,0 0,200');
    driver.isPaused = true;
    driver.walkThrough('0,200 0,700');
    driver.isPaused = false;
    driver.walkThrough('0,700 0,800');
    expectNear(driver.tracker.walkedM, 300);
  });
});

describe('a gap in fixes', () => {
  function walkWithGap(route: string, pathBefore: string, gapMinutes: number, pathAfter: string) {
    const driver = walkRoute(route, pathBefore);
    driver.skipSeconds(gapMinutes * 60);
    driver.walkThrough(pathAfter);
    return driver;
  }

  test('is measured along the route', () => {
    expectNear(walkWithGap(LOOP, '0,0 0,200', 32, '1000,400 1000,398').tracker.walkedM, 2600);
  });

  test('is measured along the route when it ends at a pub 150 m away', () => {
    expectNear(walkWithGap(LOOP, '0,0 0,200', 32, '1150,400 1150,398').tracker.walkedM, 2600);
  });

  test.each([
    { gapMinutes: 8, expectedRemainingM: 3200 },
    { gapMinutes: 40, expectedRemainingM: 800 },
  ])('of $gapMinutes minutes selects the leg that fits the time', ({ gapMinutes, expectedRemainingM }) => {
    expectNear(
      walkWithGap(OUT_AND_BACK, '0,0 0,200', gapMinutes, '0,800 0,802').guidance.remainingM,
      expectedRemainingM,
    );
  });

  test('that included a long rest is corrected once the user walks on', () => {
    const driver = walkWithGap(OUT_AND_BACK, '0,0 0,200', 40, '0,800 0,900');
    expectNear(driver.guidance.remainingM, 3100);
    expectNear(driver.tracker.walkedM, 900);
  });

  test('spent at the start does not finish a loop', () => {
    expectNear(walkWithGap(LOOP, '0,0 0,5', 55, '0,150 0,152').guidance.remainingM, 3850);
  });

  describe.each(Object.entries({ LOOP, OUT_AND_BACK, LOLLIPOP }))('as long as a whole %s', (_, route) => {
    test.each([
      ['the start', '0,0 0,2', '0,0 0,2'],
      ['200 m along', '0,0 0,200', '0,0 0,2'],
      ['a car park 100 m from the start', '0,-100 0,-98', '0,-100 0,-98'],
    ])('from %s finishes the walk', (_, pathBefore, pathAfter) => {
      const driver = walkWithGap(route, pathBefore, 55, pathAfter);
      expect(driver.guidance.hasArrived).toBe(true);
      expectNear(driver.tracker.walkedM, LENGTH_M);
    });

    test('is corrected to a rest once the user sets off', () => {
      const driver = walkWithGap(route, '0,0 0,2', 55, '0,0 0,400');
      expectNear(driver.guidance.remainingM, 3600);
      expectNear(driver.tracker.walkedM, 400);
    });

    test('still alerts a user who then sets off the wrong way', () => {
      expect(walkWithGap(route, '0,0 0,2', 55, '0,0 0,-350').alertCount).toBe(1);
    });
  });

  test('too short for a lap is a rest at the start', () => {
    expect(walkWithGap(LOOP, '0,0 0,2', 20, '0,0 0,2').tracker.walkedM).toBe(0);
  });

  test('spent in a car park still points to the start', () => {
    expect(walkWithGap(LOOP, '0,-100 0,-98', 10, '0,-100 0,-90').guidance.target.kind).toBe('start');
  });

  test('that began in a car park is measured from the start', () => {
    expectNear(walkWithGap(LOOP, '0,-100 0,-98', 20, '500,1000 502,1000').tracker.walkedM, 1500);
  });

  test('that ends where it began, midway, is a rest', () => {
    const { remainingHistoryM } = walkWithGap(OUT_AND_BACK, '0,0 0,800', 32, '0,800 0,1000');
    expect(Math.min(...remainingHistoryM)).toBeGreaterThan(2950);
  });

  test('that ends where it began is a round trip if the user then walks homewards', () => {
    expectNear(walkWithGap(OUT_AND_BACK, '0,0 0,800', 32, '0,800 0,600').tracker.walkedM, 3400);
  });

  test('that ends 30 km away adds no distance', () => {
    expectNear(walkWithGap(LOOP, LOOP, 60, '30000,0 30002,0').tracker.walkedM, LENGTH_M);
  });

  test('is counted when the user pauses before the next fix', () => {
    const driver = walkRoute(LOOP, '0,0 0,200');
    driver.skipSeconds(32 * 60);
    driver.isPaused = true;
    driver.walkThrough('1000,400 1000,398');
    expectNear(driver.tracker.walkedM, 2600);
  });
});

describe('GPS noise', () => {
  test.each([10, 20, 30, 50])('an hour of standing still at %d m accuracy adds no distance', (accuracyM) => {
    const driver = walkRoute(OUT_AND_BACK, '0,0 0,500');
    const fixes = createFixes(toGeometry(Array(3600).fill([0, 500])), accuracyM);
    addGpsNoise(fixes, randomLcg(1)).forEach(driver.sendFix);
    expectNear(driver.tracker.walkedM, 500, 20);
  });

  test('a 70 m drift at 30 m accuracy, straight after stopping, adds no distance', () => {
    const driver = walkRoute(OUT_AND_BACK, '0,0 0,500');
    driver.sendFixes('0,535 0,570 0,535 0,500', 30);
    expectNear(driver.tracker.walkedM, 500, 20);
  });

  test('a turn just after a rest is counted', () => {
    const driver = walkRoute(OUT_AND_BACK, '0,0 0,1000 975,1000');
    driver.sendFixes(Array(300).fill('975,1000').join(' '));
    driver.walkThrough('975,1000 1000,1000 800,1000');
    expectNear(driver.tracker.walkedM, 2200, 20);
  });

  test.each(['0,560', '1000,500', '400,400', '90000,0'])('one outlier at %s changes nothing', (outlier) => {
    const driver = walkRoute(LOOP, '0,0 0,500');
    const { progress, walkedM, filter } = driver.tracker;
    driver.sendFixes(outlier);
    expect(driver.tracker).toMatchObject({ progress, walkedM, filter: { lastFix: filter.lastFix } });
  });

  test('an outlier straight after a gap adds no distance', () => {
    const driver = walkRoute(LOOP, '0,0 0,500');
    driver.skipSeconds(600);
    driver.sendFixes('0,900 0,500 0,500');
    expectNear(driver.tracker.walkedM, 500);
  });

  test('widely spaced fixes are followed once they agree', () => {
    const driver = createTrackerDriver(LOOP);
    driver.sendFixes('0,0 0,200 0,400 0,600');
    expectNear(driver.tracker.walkedM, 600);
  });
});

test('the state survives a JSON round trip', () => {
  const { tracker } = walkRoute(LOLLIPOP, '0,0 0,700 80,700');
  expect(JSON.parse(JSON.stringify(tracker))).toEqual(tracker);
});
