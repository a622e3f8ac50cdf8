import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { createRouteIndex } from '@/engine/guidance/routeIndex';
import { useStoreState } from '@/hooks/useAppContext';
import type { WalkSummary } from '@/types/navigation';
import type { Route } from '@/types/route';

import { EndWalkDialog } from './EndWalkDialog';
import { GuidanceBanner } from './GuidanceBanner';
import { NavigationMap } from './map/NavigationMap';
import { NavigationNotice } from './NavigationNotice';
import { NavigationPanel } from './NavigationPanel';
import { useLocationPermission } from './useLocationPermission';
import { useTracking } from './useTracking';

interface NavigationViewProps {
  route: Route;
  onEnded: (summary: WalkSummary) => void;
}

export function NavigationView({ route, onEnded }: NavigationViewProps): ReactElement {
  const navigation = useNavigation();
  const [routeIndex] = useState(() => createRouteIndex(route));
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const hasSession = useStoreState('navigation', (state) => state.session !== null);
  const permission = useLocationPermission();
  const hasLocationAccess = permission === 'granted' || permission === 'approximate';

  useTracking(route.id, routeIndex, hasLocationAccess);
  // The End button, Android's back button and the iOS swipe all arrive here.
  usePreventRemove(hasSession, () => setIsConfirmingEnd(true));

  return (
    <Screen edges={['left', 'right']}>
      <StatusBar style="dark" />
      <NavigationMap
        route={route}
        routeIndex={routeIndex}
        banner={hasLocationAccess && <GuidanceBanner isApproximate={permission === 'approximate'} />}
      />
      <NavigationPanel
        notice={<NavigationNotice routeId={route.id} permission={permission} />}
        onLeave={navigation.goBack}
      />
      {isConfirmingEnd && <EndWalkDialog onEnded={onEnded} onCancel={() => setIsConfirmingEnd(false)} />}
    </Screen>
  );
}
