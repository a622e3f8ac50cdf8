import { createTestRouteIndex } from '../../../test/support/createTrackerDriver';
import { parsePoints, toGeometry } from '../../../test/support/simulateWalk';
import { getUpcomingRange, getWalkedRange, sliceLap } from './lapSections';

const LOOP = createTestRouteIndex('0,0 0,1000 1000,1000 1000,0 0,0');
const OUT_AND_BACK = createTestRouteIndex('0,0 0,2000 0,0');

function createLineMatcher(points: string) {
  return toGeometry(parsePoints(points)).map((point) => point.map((degrees) => expect.closeTo(degrees, 4)));
}

test('a section of a loop joined midway continues across the planned start', () => {
  const section = sliceLap(LOOP, { originM: 2500, direction: 1 }, { fromM: 0, toM: 2000 });
  expect(section).toEqual(createLineMatcher('1000,500 1000,0 0,0 0,500'));
});

test('a section of a reversed lap is in walking order', () => {
  const section = sliceLap(LOOP, { originM: 0, direction: -1 }, { fromM: 0, toM: 1500 });
  expect(section).toEqual(createLineMatcher('0,0 1000,0 1000,500'));
});

test('a whole lap has every corner', () => {
  const section = sliceLap(LOOP, { originM: 0, direction: 1 }, { fromM: 0, toM: LOOP.lengthM });
  expect(section).toEqual(createLineMatcher('0,0 0,1000 1000,1000 1000,0 0,0'));
});

test('on the return leg, the way home is not drawn as walked', () => {
  const range = getWalkedRange(OUT_AND_BACK, { originM: 0, direction: 1, completedM: 2600 });
  expect(range).toEqual({ fromM: expect.closeTo(2000), toM: 2600 });
});

test('on the outward leg, arrows stop at the turning point', () => {
  const range = getUpcomingRange(OUT_AND_BACK, { originM: 0, direction: 1, completedM: 1600 }, 250, 8);
  expect(range).toEqual({ fromM: 1500, toM: expect.closeTo(2000) });
});
