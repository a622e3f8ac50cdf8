import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRoute } from '@/engine/savedRoutes/createRoute';
import type { RoutesRepository } from '@/services/database/routes.repository';
import type { Route, RouteOption, RouteRequest } from '@/types/route';
import type { RouteSummary } from '@/types/routeSummary';

/** Each action writes before it changes the state, so a rejected action leaves the state unchanged. */
export interface RoutesState {
  /** Most recently opened first. */
  summaries: RouteSummary[];
  /** The routes loaded in full so far, by id. */
  loadedRoutes: Partial<Record<string, Route>>;
  /** Resolves to the route's id. Saving an option again resolves to the route that was saved first. */
  saveRoute(option: RouteOption, request: RouteRequest): Promise<string>;
  /** Rejects if the route does not exist or cannot be read. */
  loadRoute(routeId: string): Promise<Route>;
  markRouteOpened(routeId: string): Promise<void>;
  renameRoute(routeId: string, name: string): Promise<void>;
  deleteRoute(routeId: string): Promise<void>;
}

interface RoutesStoreDependencies {
  repository: RoutesRepository;
  createId(): string;
  deletePack(routeId: string): Promise<void>;
}

function patchLoadedRoute(
  state: RoutesState,
  routeId: string,
  changes: Partial<Route>,
): RoutesState['loadedRoutes'] {
  const route = state.loadedRoutes[routeId];
  return route ? { ...state.loadedRoutes, [routeId]: { ...route, ...changes } } : state.loadedRoutes;
}

export async function createRoutesStore({
  repository,
  createId,
  deletePack,
}: RoutesStoreDependencies): Promise<StoreApi<RoutesState>> {
  const savedSummaries = await repository.listSummaries();
  // The second save of a double tap must find the first one's row.
  const enqueueSave = pLimit(1);

  return createStore<RoutesState>((set, get) => ({
    summaries: savedSummaries,
    loadedRoutes: {},

    saveRoute: (option, request) =>
      enqueueSave(async () => {
        const route = createRoute(option, request, createId(), new Date());
        const duplicateId = await repository.findDuplicateId(route);
        if (duplicateId !== null) return duplicateId;
        const summary = await repository.insertRoute(route);
        set((state) => ({
          summaries: [summary, ...state.summaries],
          loadedRoutes: { ...state.loadedRoutes, [route.id]: route },
        }));
        return route.id;
      }),

    async loadRoute(routeId) {
      const route = get().loadedRoutes[routeId] ?? (await repository.findRoute(routeId));
      if (route === null) throw new Error(`No route exists with routeId "${routeId}".`);
      set((state) => ({ loadedRoutes: { ...state.loadedRoutes, [routeId]: route } }));
      return route;
    },

    async markRouteOpened(routeId) {
      const lastOpenedAt = new Date().toISOString();
      await repository.updateLastOpenedAt(routeId, lastOpenedAt);
      set((state) => ({
        summaries: [
          ...state.summaries.filter((summary) => summary.id === routeId),
          ...state.summaries.filter((summary) => summary.id !== routeId),
        ],
        loadedRoutes: patchLoadedRoute(state, routeId, { lastOpenedAt }),
      }));
    },

    async renameRoute(routeId, name) {
      await repository.updateName(routeId, name);
      set((state) => ({
        summaries: state.summaries.map((summary) =>
          summary.id === routeId ? { ...summary, name } : summary,
        ),
        loadedRoutes: patchLoadedRoute(state, routeId, { name }),
      }));
    },

    async deleteRoute(routeId) {
      await repository.deleteRoute(routeId);
      set((state) => ({
        summaries: state.summaries.filter((summary) => summary.id !== routeId),
        loadedRoutes: { ...state.loadedRoutes, [routeId]: undefined },
      }));
      // Not awaited: the route is gone either way, and the next launch deletes any orphaned tiles.
      deletePack(routeId).catch((error) =>
        console.warn(`Failed to delete the pack of route ${routeId}.`, error),
      );
    },
  }));
}
