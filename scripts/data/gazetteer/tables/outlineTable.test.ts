import * as fc from 'fast-check';

import { isInsideRing } from '@/engine/geo/polygon';
import { getOutlineBand } from '@/engine/places/gazetteerFormat';

import { buildOutlineTable } from './outlineTable';

describe('buildOutlineTable', () => {
  it('classifies every position as the whole ring does', () => {
    const degrees = fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((value) => value / 1e6);
    const rings = fc.array(fc.tuple(degrees, degrees), { minLength: 3, maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(rings, fc.record({ lat: degrees, lon: degrees }), (ring, position) => {
        const [clippedRing = []] = buildOutlineTable([ring]).get(String(getOutlineBand(position.lat))) ?? [];
        expect(isInsideRing(position, clippedRing)).toBe(isInsideRing(position, ring.flat()));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
