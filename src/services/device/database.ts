import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/services';

const DATABASE_NAME = 'fingerpost.db';

export function openDeviceDatabase(): Promise<SqlConnection> {
  // On Android a second open shares the cached connection, which closes when either object is garbage-collected.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}
