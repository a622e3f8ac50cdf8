import { DEFAULT_SETTINGS } from '@/constants/settings';
import type { Settings } from '@/types/settings';

import type { Database } from './database';

export interface SettingsRepository {
  /** A setting that was never saved has its default value. */
  loadSettings(): Promise<Settings>;
  saveSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsRepository(database: Database): SettingsRepository {
  return {
    async loadSettings() {
      const rows = await database.getAll<{ key: string; valueJson: string }>(
        'SELECT key, value AS valueJson FROM settings',
      );
      const savedSettings = Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.valueJson)]));
      return { ...DEFAULT_SETTINGS, ...savedSettings };
    },

    saveSettings: (changes) =>
      database.runTransaction(async (connection) => {
        for (const [key, value] of Object.entries(changes)) {
          await connection.runAsync('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
            key,
            JSON.stringify(value),
          ]);
        }
      }),
  };
}
