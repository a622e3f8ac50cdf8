import type { StoreApi } from 'zustand/vanilla';

import { createPlannerServices } from '@/services/createPlannerServices';
import { createChatRepository } from '@/services/database/chat.repository';
import { createGraphCacheRepository } from '@/services/database/graphCache.repository';
import { createNavSessionRepository } from '@/services/database/navSession.repository';
import { createPacksRepository } from '@/services/database/packs.repository';
import { prepareDatabase } from '@/services/database/prepareDatabase';
import { createRoutesRepository } from '@/services/database/routes.repository';
import { createSettingsRepository } from '@/services/database/settings.repository';
import type { AppServices } from '@/types/services';

import { type ChatState, createChatStore } from './chat.store';
import { createNavigationStore, type NavigationState } from './navigation.store';
import { createNetworkStore, type NetworkState } from './network.store';
import { createPacksStore, type PacksStore } from './packs.store';
import { createRoutesStore, type RoutesState } from './routes.store';
import { createSettingsStore, type SettingsState } from './settings.store';

export interface AppStores {
  chat: StoreApi<ChatState>;
  navigation: StoreApi<NavigationState>;
  network: StoreApi<NetworkState>;
  packs: PacksStore;
  routes: StoreApi<RoutesState>;
  settings: StoreApi<SettingsState>;
}

/** Opens and migrates the database, and resolves once every store holds its saved state. */
export async function createStores(services: AppServices): Promise<AppStores> {
  const database = await prepareDatabase(await services.openDatabase());
  const routesRepository = createRoutesRepository(database);

  const network = createNetworkStore(services);
  const settings = await createSettingsStore(createSettingsRepository(database));
  const navigation = await createNavigationStore({
    repository: createNavSessionRepository(database),
    services,
  });

  const plannerServices = createPlannerServices({
    services,
    graphCache: createGraphCacheRepository(database, services.bundle.manifest.bundleId),
    isOnline: () => network.getState().isOnline,
    getSettings: () => settings.getState().settings,
  });
  const chat = await createChatStore({ repository: createChatRepository(database), plannerServices });

  const packs = createPacksStore({
    repository: createPacksRepository(database),
    services,
    pathSource: plannerServices.pathSource,
    getRouteGeometry: async (routeId) => (await routesRepository.findRoute(routeId))?.geometry ?? null,
  });
  const routes = await createRoutesStore({
    repository: routesRepository,
    createId: services.createId,
    deletePack: packs.getState().deletePack,
  });
  // Last, because it starts background downloads, which must not outlive a failed start-up.
  await packs.getState().load();

  return { chat, navigation, network, packs, routes, settings };
}
