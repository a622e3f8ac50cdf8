import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/services';

const DATABASE_NAME = 'fingerpost.db';

export function openDeviceDatabase(): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_NAME);
}
