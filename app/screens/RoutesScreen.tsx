import { type ReactElement, useCallback } from 'react';

import { Button } from '@/components/layout/Button';
import { MessageView } from '@/components/layout/MessageView';
import { Screen, TAB_SCREEN_EDGES } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { RouteList } from '@/components/route/RouteList';
import { useStoreState } from '@/hooks/useAppContext';
import type { TabScreenProps } from '@/types/screens';

export function RoutesScreen({ navigation }: TabScreenProps<'Routes'>): ReactElement {
  const summaries = useStoreState('routes', (state) => state.summaries);
  const openRoute = useCallback(
    (routeId: string) => navigation.navigate('RouteDetail', { routeId }),
    [navigation],
  );

  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <TabHeader title="Routes" />
      {summaries.length > 0 ? (
        <RouteList summaries={summaries} onOpen={openRoute} />
      ) : (
        <MessageView icon="trail-sign-outline" message="No saved walks yet. Plan one in the Plan tab.">
          <Button label="Plan a walk" onPress={() => navigation.navigate('Plan')} />
        </MessageView>
      )}
    </Screen>
  );
}
