import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { DialogHost } from '@/components/layout/DialogHost';
import type { IconName } from '@/components/layout/Icon';
import { ToastHost } from '@/components/layout/toast';

import { DARK_THEME, LIGHT_THEME } from './combinedThemes';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Ionicons name={name as IconName} size={size} color={color} aria-hidden />,
};

/** The providers that need no database. PaperProvider also provides the safe-area insets. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <NavigationContainer theme={theme}>
          <DialogHost>{children}</DialogHost>
        </NavigationContainer>
        <ToastHost />
      </PaperProvider>
    </GestureHandlerRootView>
  );
}
