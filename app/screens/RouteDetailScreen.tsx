import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { showToast } from '@/components/layout/toast';
import { ElevationSection } from '@/components/route/ElevationSection';
import { OfflineStatusSection } from '@/components/route/OfflineStatusSection';
import { PathTypesSection } from '@/components/route/PathTypesSection';
import { RouteActionsSection } from '@/components/route/RouteActionsSection';
import { RouteMap } from '@/components/route/RouteMap';
import { RouteNotesSection } from '@/components/route/RouteNotesSection';
import { RouteOverview } from '@/components/route/RouteOverview';
import { RouteStartSection } from '@/components/route/RouteStartSection';
import { SavedRouteLoader } from '@/components/route/SavedRouteLoader';
import { StartNavigationBar } from '@/components/route/StartNavigationBar';
import { describeWriteFailure } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import { useStoreState } from '@/hooks/useAppContext';
import type { RootStackScreenProps } from '@/types/screens';

export function RouteDetailScreen({
  navigation,
  route: { params },
}: RootStackScreenProps<'RouteDetail'>): ReactElement {
  const { routeId } = params;
  const markRouteOpened = useStoreState('routes', (state) => state.markRouteOpened);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const toggleMap = (): void => setIsMapExpanded(!isMapExpanded);
  const openDownload = (): void => navigation.navigate('OfflineDownload', { routeId });

  // Going back from the expanded map returns to the details.
  usePreventRemove(isMapExpanded, toggleMap);

  useEffect(() => {
    markRouteOpened(routeId).catch(() =>
      showToast('error', describeWriteFailure('update your list of walks')),
    );
  }, [markRouteOpened, routeId]);

  return (
    <SavedRouteLoader routeId={routeId}>
      {(route) => (
        <Screen>
          <PageHeader title={isMapExpanded ? route.name : 'Saved walk'} />
          {isMapExpanded ? (
            <RouteMap route={route} isExpanded onToggleExpanded={toggleMap} />
          ) : (
            <ScrollView contentContainerStyle={styles.content}>
              <RouteMap route={route} isExpanded={false} onToggleExpanded={toggleMap} />
              <RouteOverview route={route} />
              <OfflineStatusSection routeId={routeId} onOpenDownload={openDownload} />
              <ElevationSection route={route} />
              <RouteNotesSection route={route} />
              <PathTypesSection route={route} />
              <RouteStartSection route={route} />
              <RouteActionsSection route={route} onDeleted={navigation.goBack} />
            </ScrollView>
          )}
          <StartNavigationBar
            routeId={routeId}
            onStart={() => navigation.navigate('Navigate', { routeId })}
            onOpenDownload={openDownload}
          />
        </Screen>
      )}
    </SavedRouteLoader>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: 0 },
});
