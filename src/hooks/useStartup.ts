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

/** Opens the database, and loads the stores and the icon font. */
export function useStartup(services: AppServices): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) void startApp(services).then(setStartup);
  }, [isLoading, services]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}
