import { LruCache } from './LruCache';

it('evicts the least recently used entry', () => {
  const cache = new LruCache<string, number>(2);
  cache.set('first', 1);
  cache.set('second', 2);
  cache.get('first');
  cache.set('third', 3);
  expect(['first', 'second', 'third'].map((key) => cache.get(key))).toEqual([1, undefined, 3]);
});

it('counts the size of a replaced value once', () => {
  const cache = new LruCache<number, string>(6, (text) => text.length);
  cache.set(1, 'abc');
  cache.set(2, 'def');
  cache.set(2, 'ghi');
  expect(cache.get(1)).toBe('abc');
});
