import * as fc from 'fast-check';

import { formatGridReference, parseGridReference } from './gridReference';
import { getDistanceM } from './measure';

describe('formatGridReference', () => {
  it('gives the published reference of the summit of Ben Nevis', () => {
    expect(formatGridReference({ lat: 56.79685, lon: -5.00351 }, 6)).toBe('NN 166 712');
  });

  it.each([
    ['the Isles of Scilly', 49.914, -6.315, 'SV'],
    ['Dover', 51.13, 1.33, 'TR'],
    ['Unst', 60.82, -0.87, 'HP'],
    ['St Kilda', 57.812, -8.57, 'NF'],
    ['the Mull of Kintyre', 55.311, -5.8, 'NR'],
    ['the Mull of Galloway', 54.635, -4.857, 'NX'],
    ['St Davids', 51.882, -5.269, 'SM'],
  ])('covers %s', (_name, lat, lon, square) => {
    expect(formatGridReference({ lat, lon }, 6)?.slice(0, 2)).toBe(square);
  });

  it.each([
    ['Cushendall', 55.08, -6.06],
    ['Rathlin Island', 55.3, -6.19],
    ['Donaghadee', 54.64, -5.53],
    ['the Isle of Man', 54.41, -4.37],
    ['Alderney', 49.72, -2.2],
    ['Calais', 50.95, 1.85],
  ])('returns null for %s', (_name, lat, lon) => {
    expect(formatGridReference({ lat, lon }, 6)).toBeNull();
  });
});

describe('parseGridReference', () => {
  it.each(['SK 123 853', 'sk123853', 'SK123 853', ' sk 12 38 53 ', 'SK 123,853'])('reads "%s"', (text) => {
    expect(parseGridReference(text)?.reference).toBe('SK 123 853');
  });

  it('returns the centre of the referenced square', () => {
    const { position } = parseGridReference('SK 12 85');
    expect(getDistanceM(position, parseGridReference('SK 12500 85500').position)).toBeLessThan(1);
  });

  it.each(['SK12', 'SK 123 85', 'SI 123 853', 'TZ 123 853', 'HA 123 853', 'SK 123456 123456', ''])(
    'returns null for "%s"',
    (text) => {
      expect(parseGridReference(text)).toBeNull();
    },
  );

  it('inverts formatGridReference to within a metre', () => {
    const positions = fc.record({
      lat: fc.double({ min: 51, max: 58, noNaN: true }),
      lon: fc.double({ min: -3.5, max: -0.5, noNaN: true }),
    });
    fc.assert(
      fc.property(positions, (position) => {
        const parsed = parseGridReference(formatGridReference(position, 10));
        expect(getDistanceM(parsed.position, position)).toBeLessThan(1);
      }),
      { seed: 1 },
    );
  });
});
