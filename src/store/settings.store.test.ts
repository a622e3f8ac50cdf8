import { DEFAULT_SETTINGS } from '@/constants/settings';
import { createSettingsRepository } from '@/services/database/settings.repository';

import { createTestDatabase } from '../../test/support/createTestDatabase';
import { createSettingsStore } from './settings.store';

let repository;
let store;

beforeEach(async () => {
  repository = createSettingsRepository(await createTestDatabase());
  store = await createSettingsStore(repository);
});

test('a fresh install uses kilometres, 4.5 km/h for walking and 9 km/h for running', () => {
  expect(store.getState().settings).toMatchObject({ units: 'km', paceWalk: 4.5, paceRun: 9 });
});

test('concurrent updates are both applied', async () => {
  const { updateSettings } = store.getState();

  await Promise.all([updateSettings({ units: 'mi' }), updateSettings({ paceRun: 11 })]);

  expect(store.getState().settings).toMatchObject({ units: 'mi', paceRun: 11 });
});

test('changed settings survive a restart', async () => {
  const changes = { paceWalk: 3.8, safetyAcknowledged: true };
  await store.getState().updateSettings(changes);

  const restartedStore = await createSettingsStore(repository);

  expect(restartedStore.getState().settings).toEqual({ ...DEFAULT_SETTINGS, ...changes });
});
