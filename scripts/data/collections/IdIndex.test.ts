import * as fc from 'fast-check';

import { IdIndexBuilder } from './IdIndex';

function buildIndex(ids: number[]) {
  const builder = new IdIndexBuilder();
  ids.forEach((id) => builder.add(id));
  return builder.build();
}

const ANY_ID = fc
  .tuple(fc.constantFrom(0, 2 ** 16, 2 ** 32, 2 ** 34), fc.integer({ min: -20, max: 20 }))
  .map(([base, offset]) => base + offset);

it('numbers the distinct ids from zero with no gaps', () => {
  fc.assert(
    fc.property(fc.array(ANY_ID, { size: 'medium' }), (ids) => {
      const index = buildIndex(ids);
      const indexes = [...new Set(ids)].map((id) => index.indexOf(id));
      expect(indexes.sort((first, second) => first - second)).toEqual([...Array(index.size).keys()]);
    }),
    { seed: 1 },
  );
});

it('finds only the ids that were added', () => {
  fc.assert(
    fc.property(fc.array(ANY_ID, { size: 'medium' }), ANY_ID, (ids, id) => {
      expect(buildIndex(ids).indexOf(id) >= 0).toBe(ids.includes(id));
    }),
    { seed: 1 },
  );
});

it('finds every id of an almost consecutive range', () => {
  const ids = [...Array(70_000).keys()].filter((id) => id % 10_000 !== 5);
  const index = buildIndex(ids);
  expect(ids.filter((id, position) => index.indexOf(id) !== position)).toEqual([]);
});
