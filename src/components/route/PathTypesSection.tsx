import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Section, SectionBody } from '@/components/layout/Section';
import { type ColorToken, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import type { Route } from '@/types/route';

interface Share {
  label: string;
  percent: number;
  color: ColorToken;
}

/** A stacked bar, and a legend that repeats it as text in the same order. */
function ShareBreakdown({ shares }: { shares: Share[] }): ReactElement {
  const colors = useColors();
  const nonZeroShares = shares.filter((share) => share.percent > 0);
  return (
    <View style={styles.breakdown}>
      <View style={styles.bar}>
        {nonZeroShares.map(({ label, percent, color }) => (
          <View key={label} style={{ flex: percent, backgroundColor: colors[color] }} />
        ))}
      </View>
      {nonZeroShares.map(({ label, percent, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${percent}%`}
          style={styles.legendRow}
        >
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <AppText style={styles.legendLabel}>{label}</AppText>
          <AppText variant="bodyStrong">{percent}%</AppText>
        </View>
      ))}
    </View>
  );
}

export function PathTypesSection({ route: { pathMix, accessMix } }: { route: Route }): ReactElement {
  return (
    <Section title="Path types">
      <SectionBody>
        <ShareBreakdown
          shares={[
            { label: 'Footpath', percent: pathMix.footpath, color: 'primary' },
            { label: 'Bridleway', percent: pathMix.bridleway, color: 'teal' },
            { label: 'Track', percent: pathMix.track, color: 'amber' },
            { label: 'Lanes and roads', percent: pathMix.road, color: 'fieldBorder' },
          ]}
        />
      </SectionBody>
      <SectionBody>
        <AppText color="textSecondary">
          {accessMix.unconfirmed === 0
            ? 'The map data shows all of this walk as a right of way or otherwise open to walkers.'
            : `Access is unconfirmed on ${accessMix.unconfirmed}% of this walk: the map data doesn’t say whether those paths are rights of way.`}{' '}
          Follow local signs.
        </AppText>
      </SectionBody>
    </Section>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: SPACING.sm },
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    marginBottom: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADII.round,
  },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: RADII.round },
  legendLabel: { flex: 1 },
});
