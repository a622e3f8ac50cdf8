import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { SPACING, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface PanelNoticeProps {
  tone: Tone;
  message: string;
  /** Actions, shown beside the message. */
  children?: ReactNode;
}

/** A strip between the map and the figures, where it cannot cover the position. */
export function PanelNotice({ tone, message, children }: PanelNoticeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.strip, { backgroundColor: colors[TONES[tone].background] }]}>
      <AppText aria-live="polite" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  message: { flex: 1 },
});
