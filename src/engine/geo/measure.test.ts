import * as fc from 'fast-check';
import LatLonSpherical from 'geodesy/latlon-spherical.js';

import { getBearingDeg, getBoundingBox, getDistanceM, offsetPosition } from './measure';

const EDALE = { lat: 53.368, lon: -1.816 };

test('distances up to 40 km in the UK are within 0.01% of the haversine formula', () => {
  const scenario = fc.record({
    lat: fc.integer({ min: 50, max: 60 }),
    bearingDeg: fc.integer({ min: 0, max: 359 }),
    distanceM: fc.integer({ min: 10, max: 40_000 }),
  });
  fc.assert(
    fc.property(scenario, ({ lat, bearingDeg, distanceM }) => {
      const from = new LatLonSpherical(lat, -2);
      const to = from.destinationPoint(distanceM, bearingDeg);
      expect(Math.abs(getDistanceM(from, to) / distanceM - 1)).toBeLessThan(0.0001);
    }),
    { seed: 1 },
  );
});

test('an offset position lies on the requested bearing', () => {
  expect(getBearingDeg(EDALE, offsetPosition(EDALE, 225, 500))).toBeCloseTo(225, 1);
});

test('a buffered bounding box extends by the buffer distance', () => {
  const [minLon, , , maxLat] = getBoundingBox([[EDALE.lat, EDALE.lon]], 1000);
  expect(getDistanceM(EDALE, { ...EDALE, lon: minLon })).toBeCloseTo(1000);
  expect(getDistanceM(EDALE, { ...EDALE, lat: maxLat })).toBeCloseTo(1000);
});
