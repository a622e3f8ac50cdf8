import CheapRuler from 'cheap-ruler';
import * as fc from 'fast-check';

import { getDistanceM } from '@/engine/geo/measure';

import { createTestRouteIndex } from '../../../test/support/createTrackerDriver';
import { createFix } from '../../../test/support/simulateWalk';
import { findMatches, findNearestMatch } from './routeMatches';

test('the nearest match is within 0.5 m of an exhaustive search with cheap-ruler', () => {
  const coordinate = fc.integer({ min: -500, max: 500 });
  const point = fc.tuple(coordinate, coordinate);
  fc.assert(
    fc.property(fc.array(point, { minLength: 1, maxLength: 80, size: 'max' }), point, (vertices, query) => {
      const route = createTestRouteIndex(`600,0 ${vertices.join(' ')} 600,0`);
      const fix = createFix(query, 0);
      const line = route.points.map(([lat, lon]) => [lon, lat]);
      const [lon, lat] = new CheapRuler(fix.lat).pointOnLine(line, [fix.lon, fix.lat]).point;
      expect(findNearestMatch(route, fix).offsetM).toBeCloseTo(getDistanceM(fix, { lat, lon }), 0);
    }),
    { seed: 1 },
  );
});

test('a position beside an out-and-back has one match on each leg', () => {
  const route = createTestRouteIndex('0,0 0,290 0,310 0,1000 0,310 0,290 0,0');
  const distancesM = findMatches(route, createFix([10, 300], 0), 50).map((match) => Math.round(match.alongM));
  expect(distancesM.sort((first, second) => first - second)).toEqual([300, 1700]);
});

test('repeated points in the geometry do not affect matching', () => {
  const route = createTestRouteIndex('0,0 0,0 0,500 0,500 500,0 0,0');
  expect(findNearestMatch(route, createFix([0, 530], 0)).offsetM).toBeCloseTo(30);
});
