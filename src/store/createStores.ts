import type { StoreApi } from 'zustand/vanilla';

import { prepareDatabase } from '@/services/database/prepareDatabase';
import { createRoutesRepository } from '@/services/database/routes.repository';
import { createSettingsRepository } from '@/services/database/settings.repository';
import type { AppServices } from '@/types/services';

import { createNetworkStore, type NetworkState } from './network.store';
import { createRoutesStore, type RoutesState } from './routes.store';
import { createSettingsStore, type SettingsState } from './settings.store';

export interface AppStores {
  network: StoreApi<NetworkState>;
  settings: StoreApi<SettingsState>;
  routes: StoreApi<RoutesState>;
}

/** Opens and migrates the database, and resolves once every store holds its saved state. */
export async function createStores(services: AppServices): Promise<AppStores> {
  const database = await prepareDatabase(await services.openDatabase());
  const network = createNetworkStore(services);
  const settings = await createSettingsStore(createSettingsRepository(database));
  const routes = await createRoutesStore({
    repository: createRoutesRepository(database),
    createId: services.createId,
    onRouteDeleted: async () => {},
  });
  return { network, settings, routes };
}
