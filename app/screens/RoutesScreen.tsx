import type { ReactElement } from 'react';

import { MessageView } from '@/components/layout/MessageView';
import { Screen, TAB_SCREEN_EDGES } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function RoutesScreen(): ReactElement {
  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <TabHeader title="Routes" />
      <MessageView icon="trail-sign-outline" message="No saved walks yet. Plan one in the Plan tab." />
    </Screen>
  );
}
