import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

interface ChipRowProps {
  accessibilityLabel: string;
  /** `scroll` keeps to one line, where height is scarce. */
  overflow: 'wrap' | 'scroll';
  children: ReactNode;
}

export function ChipRow({ accessibilityLabel, overflow, children }: ChipRowProps): ReactElement {
  const row = (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.row, overflow === 'wrap' && styles.wrapped]}
    >
      {children}
    </View>
  );
  if (overflow === 'wrap') return row;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACING.sm, paddingHorizontal: SPACING.lg },
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
