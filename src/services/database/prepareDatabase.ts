import type { SqlConnection } from '@/types/services';

import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';

/** The database was written by a later release of the app. */
export class DatabaseVersionError extends Error {
  override name = 'DatabaseVersionError';
}

/** Applies pending migrations, each atomically. A newer or unreadable database is rejected unchanged. */
export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  const database = createDatabase(connection);
  const [{ user_version: storedVersion }] = await database.getAll<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new DatabaseVersionError(
      `Database user_version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}.`,
    );
  }

  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version++) {
    await database.runTransaction((transaction) =>
      transaction.execAsync(`${MIGRATIONS[version - 1]} PRAGMA user_version = ${version};`),
    );
  }
  return database;
}
