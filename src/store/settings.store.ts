import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SettingsRepository } from '@/services/database/settings.repository';
import type { Settings } from '@/types/settings';

export interface SettingsState {
  settings: Settings;
  /** Rejects, leaving `settings` unchanged, if the write fails. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export async function createSettingsStore(repository: SettingsRepository): Promise<StoreApi<SettingsState>> {
  const savedSettings = await repository.loadSettings();
  return createStore<SettingsState>((set) => ({
    settings: savedSettings,
    async updateSettings(changes) {
      await repository.saveSettings(changes);
      set((state) => ({ settings: { ...state.settings, ...changes } }));
    },
  }));
}
