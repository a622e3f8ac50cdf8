import * as fc from 'fast-check';

import { offsetPosition } from '@/engine/geo/measure';

import { createElevationProfile } from './createElevationProfile';

const GEOMETRY = [0, 2100, 8400].map((distanceM) => [
  offsetPosition({ lat: 54, lon: -2 }, 0, distanceM).lat,
  -2,
]);

function listLabels(ticks) {
  return ticks.map((tick) => tick.label);
}

test('points are spaced by distance, not by index', () => {
  expect(createElevationProfile(GEOMETRY, [240, 517, 240], 'km').points[1].x).toBeCloseTo(0.25);
});

test('the axes have round metric ticks', () => {
  const profile = createElevationProfile(GEOMETRY, [240, 517, 240], 'km');

  expect(listLabels(profile.heightTicks)).toEqual(['200 m', '300 m', '400 m', '500 m', '600 m']);
  expect(listLabels(profile.distanceTicks)).toEqual(['0', '2 km', '4 km', '6 km', '8 km']);
});

test('with miles, the axes are in feet and miles', () => {
  const profile = createElevationProfile(GEOMETRY, [240, 517, 240], 'mi');

  expect(listLabels(profile.heightTicks)).toEqual(['500 ft', '1000 ft', '1500 ft', '2000 ft']);
  expect(listLabels(profile.distanceTicks)).toEqual(['0', '2 mi', '4 mi']);
});

test('a towpath is drawn nearly flat', () => {
  const { points } = createElevationProfile(GEOMETRY, [31, 34, 31], 'km');

  expect(points[1].y - points[0].y).toBeLessThanOrEqual(0.05);
});

test('every point lies within the height axis', () => {
  const heights = fc.array(fc.integer({ min: -4, max: 1345 }), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(heights, fc.constantFrom('km', 'mi'), (elevation, units) => {
      const { points } = createElevationProfile(GEOMETRY, elevation, units);

      expect(points.every(({ y }) => y >= 0 && y <= 1)).toBe(true);
    }),
    { seed: 1 },
  );
});
