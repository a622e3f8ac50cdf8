import { sampleLine } from './sampleLine';

const NORTH_THEN_SOUTH = [
  [53, -2],
  [53, -2],
  [53.01, -2],
  [53, -2],
];

test.each([
  [0, 53, 0],
  [0.25, 53.005, 0],
  [0.75, 53.005, 180],
  [1, 53, 180],
])(
  'the sample at fraction %s has latitude %s and bearing %s',
  (fraction, expectedLat, expectedBearingDeg) => {
    expect(sampleLine(NORTH_THEN_SOUTH, [fraction])).toEqual([
      {
        position: { lat: expect.closeTo(expectedLat, 6), lon: expect.closeTo(-2, 6) },
        bearingDeg: expectedBearingDeg,
      },
    ]);
  },
);
