import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import { AppContext } from '@/hooks/useAppContext';
import { useStartup } from '@/hooks/useStartup';
import type { AppServices } from '@/types/services';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigators/RootNavigator';
import { StartupErrorScreen } from './screens/StartupErrorScreen';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement {
  const { startup, retryStartup } = useStartup(services);

  useEffect(() => {
    if (startup.status !== 'loading') SplashScreen.hide();
  }, [startup.status]);

  return (
    <AppContext value={startup.status === 'ready' ? startup.context : null}>
      <AppProviders>
        <StatusBar style="auto" />
        {startup.status === 'ready' && <RootNavigator />}
        {startup.status === 'failed' && <StartupErrorScreen error={startup.error} onRetry={retryStartup} />}
      </AppProviders>
    </AppContext>
  );
}
