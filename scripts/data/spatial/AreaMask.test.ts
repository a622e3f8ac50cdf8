import * as fc from 'fast-check';

import { isInsideRing } from '@/engine/geo/polygon';
import type { LatLonTuple } from '@/types/geo';

import { AreaMaskBuilder } from './AreaMask';

const point = fc
  .tuple(fc.nat(997), fc.nat(997))
  .map(([north, east]): LatLonTuple => [53 + north / 10_000, -2 + east / 1000]);

it('agrees with ray casting on a union of polygons, to within a pixel', () => {
  const ring = fc.array(point, { minLength: 3, maxLength: 7 }).map((points) => [...points, points[0]]);
  const property = fc.property(
    fc.array(ring, { maxLength: 4 }),
    fc.array(point, { minLength: 50 }),
    (rings, samples) => {
      const builder = new AreaMaskBuilder();
      for (const points of rings) builder.addPolygon([points]);
      const mask = builder.build();
      const outlines = rings.map((points) => points.flatMap(([lat, lon]) => [lon, lat]));
      const isInside = (lat: number, lon: number) =>
        outlines.some((outline) => isInsideRing({ lat, lon }, outline));
      for (const [lat, lon] of samples) {
        expect([isInside(lat, lon - 0.0001), isInside(lat, lon + 0.0001)]).toContain(mask.contains(lat, lon));
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 30, unbiased: true });
});

it('buffers an east-west line by the given distance', () => {
  const builder = new AreaMaskBuilder();
  builder.addLine(
    [
      [53, -2],
      [53, -1.99],
    ],
    50,
  );
  const mask = builder.build();
  expect([53.0004, 53.0006].map((lat) => mask.contains(lat, -1.995))).toEqual([true, false]);
});
