import { type BindValues, Database as WasmDatabase } from 'node-sqlite3-wasm';

import type { Database } from '@/services/database/database';
import { prepareDatabase } from '@/services/database/prepareDatabase';
import type { SqlConnection } from '@/types/services';

/** Real SQLite behind expo-sqlite's async interface; in memory unless `filePath` is given. */
export function createTestConnection(filePath?: string): SqlConnection {
  const sqlite = new WasmDatabase(filePath);
  // This build enables foreign keys by default and expo-sqlite's does not.
  sqlite.exec('PRAGMA foreign_keys = OFF');
  return {
    execAsync: async (sql: string) => sqlite.exec(sql),
    runAsync: async (sql: string, params?: BindValues) => {
      const { changes, lastInsertRowid } = sqlite.run(sql, params);
      return { changes, lastInsertRowId: Number(lastInsertRowid) };
    },
    getAllAsync: async (sql: string, params?: BindValues) => sqlite.all(sql, params),
    getFirstAsync: async (sql: string, params?: BindValues) => sqlite.get(sql, params),
  } as SqlConnection;
}

export function createTestDatabase(): Promise<Database> {
  return prepareDatabase(createTestConnection());
}

/** Makes every later write on `connection` fail, as a full disk would. */
export function rejectWrites(connection: SqlConnection): Promise<void> {
  return connection.execAsync('PRAGMA query_only = ON');
}
