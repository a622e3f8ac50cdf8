import type { SQLiteBindParams, SQLiteRunResult } from 'expo-sqlite';
import pLimit from 'p-limit';

import type { SqlConnection } from '@/types/services';

export interface Database {
  getAll<Row>(sql: string, params?: SQLiteBindParams): Promise<Row[]>;
  getFirst<Row>(sql: string, params?: SQLiteBindParams): Promise<Row | null>;
  runStatement(sql: string, params?: SQLiteBindParams): Promise<SQLiteRunResult>;
  /** Rolls back if `task` rejects. `task` must use `connection`: calling this Database would deadlock. */
  runTransaction<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

/**
 * Runs operations one at a time, in call order. On a shared connection, a statement issued during
 * another caller's transaction would otherwise read its uncommitted rows or be rolled back with it.
 */
export function createDatabase(connection: SqlConnection): Database {
  const enqueue = pLimit(1);
  return {
    getAll: <Row>(sql: string, params: SQLiteBindParams = []) =>
      enqueue(() => connection.getAllAsync<Row>(sql, params)),
    getFirst: <Row>(sql: string, params: SQLiteBindParams = []) =>
      enqueue(() => connection.getFirstAsync<Row>(sql, params)),
    runStatement: (sql, params = []) => enqueue(() => connection.runAsync(sql, params)),
    runTransaction: (task) => enqueue(() => runTransaction(connection, task)),
  };
}

async function runTransaction<Result>(
  connection: SqlConnection,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; ROLLBACK then fails and must not mask `error`.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
