import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createStores } from '@/store/createStores';

import { createFakeServices } from '../../../test/support/createFakeServices';
import { createTestConnection, createTestDatabase } from '../../../test/support/createTestDatabase';
import { createPacksRepository } from './packs.repository';
import { prepareDatabase } from './prepareDatabase';

const VERSION_1_SQL = readFileSync(join(__dirname, '../../../test/fixtures/databaseVersion1.sql'), 'utf8');
const SELECT_SCHEMA = "SELECT name, replace(sql, ' ', '') AS definition FROM sqlite_schema ORDER BY name";

async function openVersion1Database() {
  const connection = createTestConnection();
  await connection.execAsync(VERSION_1_SQL);
  return connection;
}

describe('a version 1 database', () => {
  let connection;
  let stores;

  beforeEach(async () => {
    connection = await openVersion1Database();
    stores = await createStores(createFakeServices({ openDatabase: async () => connection }));
  });

  test('is migrated to the schema of a fresh install', async () => {
    const freshDatabase = await createTestDatabase();

    expect(await connection.getAllAsync(SELECT_SCHEMA)).toEqual(await freshDatabase.getAll(SELECT_SCHEMA));
  });

  test('lists its routes by last opened', () => {
    expect(stores.routes.getState().summaries).toMatchObject([
      { name: `Tom's "quick" run 🥾`, shape: 'out_and_back', distanceKm: 2 },
      { name: 'Thornbeck Edge', shape: 'circular', distanceKm: 4 },
    ]);
  });

  test('keeps the geometry, heights and pub of a route', async () => {
    expect(await stores.routes.getState().loadRoute('route-1')).toMatchObject({
      geometry: expect.arrayContaining([[53.379, -1.801]]),
      elevation: [240, 300, 360, 280, 240],
      pois: [{ name: "The Drover's Rest" }],
    });
  });

  test('keeps its settings', () => {
    expect(stores.settings.getState().settings).toMatchObject({ units: 'mi', paceWalk: 4 });
  });

  test('keeps its conversation', () => {
    expect(stores.chat.getState()).toMatchObject({
      messages: [{ author: 'app' }, { author: 'user', text: '4 km loop from Thornbeck' }],
      conversation: { request: { targetDistanceKm: 4 }, options: [{ id: 'option-1' }] },
    });
  });

  test('keeps its offline pack', async () => {
    const database = await prepareDatabase(await openVersion1Database());

    expect(await createPacksRepository(database).listPacks()).toMatchObject([
      { progress: 1, bytes: 6_200_000 },
    ]);
  });

  test('keeps its interrupted navigation session', () => {
    expect(stores.navigation.getState().interruptedSession).toMatchObject({
      routeId: 'route-1',
      elapsedMs: 450_000,
    });
  });
});
