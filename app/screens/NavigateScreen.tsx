import { type ReactElement, useState } from 'react';

import { NavigationView } from '@/components/navigate/NavigationView';
import { WalkSummaryView } from '@/components/navigate/WalkSummaryView';
import { SavedRouteLoader } from '@/components/route/SavedRouteLoader';
import type { WalkSummary } from '@/types/navigation';
import type { RootStackScreenProps } from '@/types/screens';

export function NavigateScreen({
  navigation,
  route: { params },
}: RootStackScreenProps<'Navigate'>): ReactElement {
  const [summary, setSummary] = useState<WalkSummary | null>(null);
  return (
    <SavedRouteLoader routeId={params.routeId}>
      {(route) =>
        summary ? (
          <WalkSummaryView routeName={route.name} summary={summary} onDone={navigation.goBack} />
        ) : (
          <NavigationView route={route} onEnded={setSummary} />
        )
      }
    </SavedRouteLoader>
  );
}
