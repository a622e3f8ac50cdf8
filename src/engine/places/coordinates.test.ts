import { getDistanceM } from '@/engine/geo/measure';

import { parseCoordinates } from './coordinates';

const GRASMERE = { lat: 54.459, lon: -3.024 };

describe('parseCoordinates', () => {
  it.each([
    '54.459, -3.024',
    '54.459,-3.024',
    '54.459 −3.024',
    '54,459 -3,024',
    '-3.024, 54.459',
    'lat 54.459 lon -3.024',
    '54.459° N, 3.024° W',
    'N54.459 W3.024',
    '54°27\'32"N 3°01\'26"W',
    '54° 27′ 32″ N, 3° 1′ 26″ W',
    'N 54° 27.54 W 003° 01.44',
  ])('reads %s', (text) => {
    expect(getDistanceM(parseCoordinates(text), GRASMERE)).toBeLessThan(30);
  });

  it('reads the easting and northing of the summit of Ben Nevis', () => {
    expect(getDistanceM(parseCoordinates('216666, 771288'), { lat: 56.79685, lon: -5.00351 })).toBeLessThan(
      30,
    );
  });

  it.each([
    '4 - 6',
    '2.5, 3',
    '10.5 12.5',
    '54.459',
    '95.12, 3.12',
    '54.459, 200.1',
    '800000, 500000',
    'Edale',
  ])('returns null for "%s"', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});
