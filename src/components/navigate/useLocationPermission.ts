import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useAppContext';
import type { LocationPermission } from '@/types/location';

/** Location can be switched off from the quick settings, which raises no event in the app. */
const POLL_INTERVAL_MS = 5000;

/** Prompts once, then follows changes made in the device's settings. Null until the user has answered. */
export function useLocationPermission(): LocationPermission | null {
  const { location } = useServices();
  const [permission, setPermission] = useState<LocationPermission | null>(null);
  const hasAnswer = permission !== null;

  useEffect(() => {
    location.requestPermission().then(setPermission, () => setPermission('denied'));
  }, [location]);

  useEffect(() => {
    if (!hasAnswer) return;
    const refreshPermission = (): void => void location.getPermission().then(setPermission);
    const timer = setInterval(refreshPermission, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [hasAnswer, location]);

  return permission;
}
