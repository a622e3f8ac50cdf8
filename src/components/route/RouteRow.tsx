import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/layout/AppText';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/layout/Icon';
import { IconButton } from '@/components/layout/IconButton';
import { SIZES, SPACING } from '@/constants/theme';
import { SHAPE_LABELS } from '@/engine/format/routeText';
import { formatDistance } from '@/engine/format/units';
import { useSettings, useStoreState } from '@/hooks/useAppContext';
import type { RouteSummary } from '@/types/routeSummary';

import { getPackIndicator } from './getPackIndicator';
import { RouteThumbnail } from './RouteThumbnail';

interface RouteRowProps {
  summary: RouteSummary;
  onOpen: (routeId: string) => void;
  onDelete: (routeId: string) => void;
}

export const RouteRow = memo(function RouteRow({ summary, onOpen, onDelete }: RouteRowProps): ReactElement {
  const { units } = useSettings();
  const packIndicator = useStoreState('packs', (state) => getPackIndicator(state.packs[summary.id]));
  const figures = `${formatDistance(summary.distanceKm, units)} · ${SHAPE_LABELS[summary.shape]}`;
  const start = `From ${summary.startLabel}`;

  return (
    <Card style={styles.card}>
      <TouchableRipple
        role="button"
        aria-label={[summary.name, figures, start, packIndicator?.accessibilityLabel]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen(summary.id)}
      >
        <View style={styles.row}>
          <RouteThumbnail outline={summary.outline} />
          <View style={styles.text}>
            <AppText variant="label" numberOfLines={2}>
              {summary.name}
            </AppText>
            <AppText>{figures}</AppText>
            <View style={styles.footer}>
              <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.start}>
                {start}
              </AppText>
              {packIndicator && (
                <View style={styles.packIndicator}>
                  <Icon name={packIndicator.icon} size={15} color={packIndicator.color} />
                  <AppText variant="caption" color={packIndicator.color}>
                    {packIndicator.label}
                  </AppText>
                </View>
              )}
            </View>
          </View>
        </View>
      </TouchableRipple>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        accessibilityLabel={`Delete ${summary.name}`}
        onPress={() => onDelete(summary.id)}
        style={styles.deleteButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { justifyContent: 'center', padding: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SIZES.touchTarget,
  },
  text: { flex: 1, gap: 2 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 2 },
  start: { maxWidth: '100%' },
  packIndicator: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  deleteButton: { position: 'absolute', right: SPACING.xs },
});
