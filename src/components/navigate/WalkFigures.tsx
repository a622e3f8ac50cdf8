import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { SPACING } from '@/constants/theme';
import { formatElapsedTime } from '@/engine/format/formatElapsedTime';
import { convertFromKm } from '@/engine/format/units';
import { summarizeSession } from '@/engine/guidance/session';
import { useSettings, useStoreState } from '@/hooks/useAppContext';

const CLOCK_INTERVAL_MS = 1000;

function LiveFigure({ label, value, unit }: { label: string; value: string; unit?: string }): ReactElement {
  const suffix = unit === undefined ? '' : ` ${unit}`;
  return (
    <View accessible role="group" aria-label={`${label}: ${value}${suffix}`} style={styles.figure}>
      <AppText style={styles.value}>
        {value}
        <AppText variant="label">{suffix}</AppText>
      </AppText>
      <AppText color="textSecondary">{label}</AppText>
    </View>
  );
}

/** The clock's state lives here, so that a tick re-renders only the figures. */
export function WalkFigures(): ReactElement | null {
  const { units } = useSettings();
  const session = useStoreState('navigation', (state) => state.session);
  const remainingM = useStoreState('navigation', (state) => state.guidance?.remainingM ?? 0);
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (!session) return null;
  const { walkedKm, elapsedMs } = summarizeSession(session, now);
  const formatKm = (distanceKm: number): string => convertFromKm(distanceKm, units).toFixed(1);
  return (
    <View style={styles.row}>
      <LiveFigure label="Walked" value={formatKm(walkedKm)} unit={units} />
      <LiveFigure label="Remaining" value={formatKm(remainingM / 1000)} unit={units} />
      <LiveFigure label="Elapsed" value={formatElapsedTime(elapsedMs)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  figure: { minWidth: '30%', flexGrow: 1 },
  value: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '700',
    letterSpacing: -0.5,
    fontVariant: ['tabular-nums'],
  },
});
