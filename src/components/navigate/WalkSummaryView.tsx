import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Button } from '@/components/layout/Button';
import { Card } from '@/components/layout/Card';
import { FigureStrip } from '@/components/layout/FigureStrip';
import { IconTile } from '@/components/layout/IconTile';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/theme';
import { formatDistance, formatDuration } from '@/engine/format/units';
import { useSettings } from '@/hooks/useAppContext';
import type { WalkSummary } from '@/types/navigation';

const MS_PER_MINUTE = 60_000;

interface WalkSummaryViewProps {
  routeName: string;
  summary: WalkSummary;
  onDone: () => void;
}

export function WalkSummaryView({ routeName, summary, onDone }: WalkSummaryViewProps): ReactElement {
  const { units } = useSettings();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <IconTile icon="trail-sign-outline" size="large" />
        <AppText role="heading" variant="title">
          Walk ended
        </AppText>
        <AppText color="textSecondary" style={styles.routeName}>
          {routeName}
        </AppText>
        <Card style={styles.card}>
          <FigureStrip
            size="large"
            figures={[
              { label: 'Distance', value: formatDistance(summary.walkedKm, units) },
              { label: 'Time', value: formatDuration(summary.elapsedMs / MS_PER_MINUTE) },
            ]}
          />
        </Card>
      </ScrollView>
      <Button label="Done" onPress={onDone} style={styles.button} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  routeName: { textAlign: 'center' },
  card: { alignSelf: 'stretch', marginTop: SPACING.md },
  button: { margin: SPACING.lg },
});
