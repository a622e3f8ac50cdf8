import * as fc from 'fast-check';

import { offsetPosition, toLatLon } from '@/engine/geo/measure';

import { getPackBoundingBox } from './packRules';
import { planTiles } from './planTiles';
import { countTiles, getTileKey } from './tileGrid';

const ZOOM_LEVELS = [10, 11, 12, 13, 14, 15, 16];
const PARAMETERS = { seed: 1, numRuns: 40 };

const geometryArbitrary = fc
  .record({
    lat: fc.integer({ min: 50_000, max: 60_000 }),
    lon: fc.integer({ min: -7000, max: 1700 }),
    bearingsDeg: fc.array(fc.nat(359), { minLength: 1, maxLength: 6 }),
  })
  .map(({ lat, lon, bearingsDeg }) => {
    const positions = [{ lat: lat / 1000, lon: lon / 1000 }];
    for (const bearingDeg of bearingsDeg) positions.push(offsetPosition(positions.at(-1), bearingDeg, 1000));
    return positions.map((position) => [position.lat, position.lon]);
  });

/** The Web Mercator formula, independent of tilebelt. */
function getExpectedKey({ lat, lon }, z: number): string {
  const x = ((lon + 180) / 360) * 2 ** z;
  const y = ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z;
  return `${z}/${Math.floor(x)}/${Math.floor(y)}`;
}

test('a plan covers 1 km around every point of the route at zoom 10 to 16', () => {
  const property = fc.property(geometryArbitrary, fc.nat(359), (geometry, bearingDeg) => {
    const keys = planTiles(getPackBoundingBox(geometry), geometry).map(getTileKey);
    const positions = geometry.map((point) => offsetPosition(toLatLon(point), bearingDeg, 999));
    const expectedKeys = positions.flatMap((position) => ZOOM_LEVELS.map((z) => getExpectedKey(position, z)));

    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
});

test('a plan lists each counted tile exactly once', () => {
  const property = fc.property(geometryArbitrary, (geometry) => {
    const bbox = getPackBoundingBox(geometry);
    const keys = planTiles(bbox, geometry).map(getTileKey);

    expect([keys.length, new Set(keys).size]).toEqual([countTiles(bbox), countTiles(bbox)]);
  });
  fc.assert(property, PARAMETERS);
});

test('the tiles under a long straight segment come before all others', () => {
  const geometry = [
    [53.37, -1.9],
    [53.37, -1.8],
  ];
  const positions = Array.from({ length: 1001 }, (_, index) => ({ lat: 53.37, lon: -1.9 + index / 10_000 }));
  const expectedKeys = new Set(
    ZOOM_LEVELS.flatMap((z) => positions.map((position) => getExpectedKey(position, z))),
  );

  const keys = planTiles(getPackBoundingBox(geometry), geometry).map(getTileKey);

  expect(new Set(keys.slice(0, expectedKeys.size))).toEqual(expectedKeys);
});

test('a route along the edge between tiles is not expected to show on them', () => {
  const meridian = [
    [51.47, 0],
    [51.48, 0],
  ];

  expect(planTiles(getPackBoundingBox(meridian), meridian).filter((tile) => tile.containsRoute)).toEqual([]);
});
