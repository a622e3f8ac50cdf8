import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTestConnection } from '../../../test/support/createTestDatabase';
import { MIGRATIONS } from './migrations';
import { DatabaseVersionError, prepareDatabase } from './prepareDatabase';

test('a new database is migrated to the latest version', async () => {
  const database = await prepareDatabase(createTestConnection());

  expect(await database.getFirst('PRAGMA user_version')).toEqual({ user_version: MIGRATIONS.length });
});

test('a migration that fails midway leaves no change', async () => {
  const connection = createTestConnection();
  await connection.execAsync('CREATE TABLE chat_messages (text TEXT)');

  await expect(prepareDatabase(connection)).rejects.toThrow('already exists');

  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([{ name: 'chat_messages' }]);
});

describe('a database file that cannot be used', () => {
  let directory;
  let filePath;

  beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), 'fingerpost-'));
    filePath = join(directory, 'test.db');
    await createTestConnection(filePath).execAsync(
      `BEGIN; ${MIGRATIONS[0]} PRAGMA user_version = 1; COMMIT;`,
    );
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  test.each([
    [
      'from a newer release',
      () => createTestConnection(filePath).execAsync('PRAGMA user_version = 99'),
      DatabaseVersionError,
    ],
    ['truncated', () => truncateSync(filePath, 10_000), 'malformed'],
    ['overwritten', () => writeFileSync(filePath, 'corrupt'.repeat(1000)), 'not a database'],
  ])('is rejected and left unchanged when it is %s', async (_description, alterFile, expectedError) => {
    await alterFile();
    const originalBytes = readFileSync(filePath);

    await expect(prepareDatabase(createTestConnection(filePath))).rejects.toThrow(expectedError);

    expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
  });
});
