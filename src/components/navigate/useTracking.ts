import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { RouteIndex } from '@/engine/guidance/routeIndex';
import { useServices, useStoreState } from '@/hooks/useAppContext';

/** While `isEnabled`, feeds fixes to the route's session and, unless it is paused, keeps the screen on. */
export function useTracking(routeId: string, routeIndex: RouteIndex, isEnabled: boolean): void {
  const services = useServices();
  const openSession = useStoreState('navigation', (state) => state.openSession);
  const startTracking = useStoreState('navigation', (state) => state.startTracking);
  const saveSession = useStoreState('navigation', (state) => state.saveSession);
  const interruptSession = useStoreState('navigation', (state) => state.interruptSession);
  const isActive = useStoreState('navigation', (state) => state.session?.state === 'active');

  useEffect(() => {
    if (!isEnabled) return;
    openSession(routeId, routeIndex);
    const stopTracking = startTracking();
    // A backgrounded app can be killed without notice.
    const subscription = AppState.addEventListener('change', saveSession);
    return () => {
      subscription.remove();
      stopTracking();
    };
  }, [isEnabled, routeId, routeIndex, openSession, startTracking, saveSession]);

  // The screen unmounts mid-walk when Android recreates the activity.
  useEffect(() => interruptSession, [interruptSession]);

  useEffect(
    () => (isEnabled && isActive ? services.acquireWakeLock() : undefined),
    [isEnabled, isActive, services],
  );
}
