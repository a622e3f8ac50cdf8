import type { ReactElement } from 'react';

import { MessageView } from '@/components/layout/MessageView';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { useSavedRoute } from '@/hooks/useSavedRoute';
import type { Route } from '@/types/route';

interface SavedRouteLoaderProps {
  routeId: string;
  /** Renders the whole screen once the route has loaded. */
  children: (route: Route) => ReactElement;
}

export function SavedRouteLoader({ routeId, children }: SavedRouteLoaderProps): ReactElement {
  const result = useSavedRoute(routeId);
  if (result.status === 'ready') return children(result.route);
  return (
    <Screen>
      <PageHeader title="Saved walk" />
      {result.status === 'failed' && (
        <MessageView
          icon="alert-circle-outline"
          tone="error"
          title="This walk couldn’t be opened"
          message="Go back and try again. Your other walks are not affected."
        />
      )}
    </Screen>
  );
}
