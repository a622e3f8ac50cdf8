import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenErrorBoundary } from '@/components/layout/ScreenErrorBoundary';
import { ResumeWalkDialog } from '@/components/navigate/ResumeWalkDialog';
import type { RootStackParamList } from '@/types/screens';

import { NavigateScreen } from '../screens/NavigateScreen';
import { OfflineDownloadScreen } from '../screens/OfflineDownloadScreen';
import { RouteDetailScreen } from '../screens/RouteDetailScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // From iOS 26 the default lets a rightward drag anywhere go back, which competes with panning a map.
          fullScreenGestureEnabled: false,
        }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="OfflineDownload" component={OfflineDownloadScreen} />
        <Stack.Screen name="Navigate" component={NavigateScreen} />
      </Stack.Navigator>
      <ResumeWalkDialog />
    </>
  );
}
