import { useEffect, useState } from 'react';

import type { Route } from '@/types/route';

import { useStoreState } from './useAppContext';

type SavedRouteResult = { status: 'ready'; route: Route } | { status: 'loading' | 'failed' };

export function useSavedRoute(routeId: string): SavedRouteResult {
  const loadRoute = useStoreState('routes', (state) => state.loadRoute);
  const route = useStoreState('routes', (state) => state.loadedRoutes[routeId]);
  const [failedRouteId, setFailedRouteId] = useState<string | null>(null);

  useEffect(() => {
    loadRoute(routeId).catch(() => setFailedRouteId(routeId));
  }, [loadRoute, routeId]);

  if (route) return { status: 'ready', route };
  return { status: failedRouteId === routeId ? 'failed' : 'loading' };
}
