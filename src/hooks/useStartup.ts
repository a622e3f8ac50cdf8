import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState } from 'react';

import { createStores } from '@/store/createStores';
import type { AppServices } from '@/types/services';

import type { AppContextValue } from './useAppContext';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; context: AppContextValue }
  | { status: 'failed'; error: unknown };

async function startApp(services: AppServices): Promise<Startup> {
  try {
    const [stores] = await Promise.all([createStores(services), Ionicons.loadFont()]);
    return { status: 'ready', context: { services, stores } };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/**
 * Android remounts the root component in the same JavaScript runtime when it recreates the activity, as
 * on a change of text size. A second set of stores would download into the same packs as the first.
 */
const startupsByServices = new WeakMap<AppServices, Promise<Startup>>();

async function startAppOnce(services: AppServices): Promise<Startup> {
  const pendingStartup = startupsByServices.get(services) ?? startApp(services);
  startupsByServices.set(services, pendingStartup);
  const startup = await pendingStartup;
  if (startup.status === 'failed') startupsByServices.delete(services);
  return startup;
}

/** Opens the database, and loads the stores and the icon font. */
export function useStartup(services: AppServices): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) void startAppOnce(services).then(setStartup);
  }, [isLoading, services]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}
