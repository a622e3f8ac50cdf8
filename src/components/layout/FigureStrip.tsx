import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';

interface FigureStripProps {
  figures: { label: string; value: string }[];
  /** `large` is legible at a glance outdoors. */
  size?: 'regular' | 'large';
}

export function FigureStrip({ figures, size = 'regular' }: FigureStripProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <AppText variant={size === 'large' ? 'title' : 'heading'} style={styles.text}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row' },
  figure: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 2, paddingHorizontal: SPACING.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  text: { textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
