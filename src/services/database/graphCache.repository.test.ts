import { offsetPosition } from '@/engine/geo/measure';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { createGraphCacheRepository } from './graphCache.repository';

const CENTER = { lat: 53.37, lon: -1.816 };
const TWO_KM_EAST = offsetPosition(CENTER, 90, 2000);

let database;
let cache;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-01T12:00:00Z') });
  database = await createTestDatabase();
  cache = createGraphCacheRepository(database, 'bundle-1');
  await cache.recordArea(CENTER, 5);
});

afterEach(() => jest.useRealTimers());

test('an area inside a recorded one is fresh', async () => {
  expect(await cache.hasFreshArea(TWO_KM_EAST, 2.9)).toBe(true);
});

test('an area that extends past a recorded one is not fresh', async () => {
  expect(await cache.hasFreshArea(TWO_KM_EAST, 3.1)).toBe(false);
});

test('an area is fresh until it is 30 days old', async () => {
  jest.setSystemTime(new Date('2027-01-31T11:59:00Z'));
  expect(await cache.hasFreshArea(CENTER, 5)).toBe(true);

  jest.setSystemTime(new Date('2027-01-31T12:00:00Z'));
  expect(await cache.hasFreshArea(CENTER, 5)).toBe(false);
});

test('an area from another bundle is not fresh', async () => {
  expect(await createGraphCacheRepository(database, 'bundle-2').hasFreshArea(CENTER, 5)).toBe(false);
});

test('recording an area deletes expired ones', async () => {
  jest.setSystemTime(new Date('2027-03-01T12:00:00Z'));

  await cache.recordArea(TWO_KM_EAST, 3);

  expect(await database.getAll('SELECT radius_km FROM path_graph_cache')).toEqual([{ radius_km: 3 }]);
});
