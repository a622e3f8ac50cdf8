import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Card } from '@/components/layout/Card';
import { FigureStrip } from '@/components/layout/FigureStrip';
import { IconButton } from '@/components/layout/IconButton';
import { TextFieldDialog } from '@/components/layout/TextFieldDialog';
import { SPACING } from '@/constants/theme';
import { SHAPE_LABELS } from '@/engine/format/routeText';
import { formatDistance, formatDuration, formatHeight } from '@/engine/format/units';
import { estimateMinutes, getPaceKmh } from '@/engine/routing/estimateMinutes';
import { MAX_ROUTE_NAME_LENGTH, routeNameSchema } from '@/engine/savedRoutes/routeName';
import { useSettings, useStoreState } from '@/hooks/useAppContext';
import type { Route } from '@/types/route';

export function RouteOverview({ route }: { route: Route }): ReactElement {
  const settings = useSettings();
  const { units } = settings;
  // `route.estMinutes` reflects the pace when the route was planned, which may have changed.
  const minutes = estimateMinutes(route.distanceKm, route.climbM, getPaceKmh(settings, route.activity));
  const renameRoute = useStoreState('routes', (state) => state.renameRoute);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <View style={styles.overview}>
      <View style={styles.titleRow}>
        <View style={styles.titleText}>
          <AppText role="heading" variant="title">
            {route.name}
          </AppText>
          <AppText color="textSecondary">
            {SHAPE_LABELS[route.shape]} · From {route.startLabel}
          </AppText>
        </View>
        <IconButton
          icon="create-outline"
          color="primary"
          accessibilityLabel="Rename"
          onPress={() => setIsRenaming(true)}
        />
      </View>
      <Card style={styles.figures}>
        <FigureStrip
          figures={[
            { label: 'Distance', value: formatDistance(route.distanceKm, units) },
            { label: 'Climb', value: route.climbM === null ? 'Unknown' : formatHeight(route.climbM, units) },
            { label: route.climbM === null ? 'Time (approx.)' : 'Est. time', value: formatDuration(minutes) },
          ]}
        />
      </Card>
      {isRenaming && (
        <TextFieldDialog
          title="Rename walk"
          label="Name"
          hint={`Up to ${MAX_ROUTE_NAME_LENGTH} characters.`}
          initialText={route.name}
          schema={routeNameSchema}
          onSave={(name) => renameRoute(route.id, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  titleRow: { flexDirection: 'row', paddingLeft: SPACING.xs },
  titleText: { flex: 1, gap: 2 },
  figures: { paddingHorizontal: SPACING.xs },
});
