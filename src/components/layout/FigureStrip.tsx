import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';

interface FigureStripProps {
  figures: { label: string; value: string }[];
  /** `large` is legible at a glance outdoors and stays on one row; `regular` wraps at large text sizes. */
  size?: 'regular' | 'large';
}

const MAX_LARGE_FONT_SCALE = 1.2;

export function FigureStrip({ figures, size = 'regular' }: FigureStripProps): ReactElement {
  const styles = useStyles();
  const maxFontScale = size === 'large' ? MAX_LARGE_FONT_SCALE : undefined;
  return (
    <View style={[styles.strip, size === 'regular' && styles.wrapping]}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          <AppText
            variant={size === 'large' ? 'title' : 'heading'}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.text}
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScale}
            style={styles.text}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row', overflow: 'hidden' },
  wrapping: { flexWrap: 'wrap', rowGap: SPACING.md },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    // The strip clips the border of the first figure in each row.
    marginLeft: -1,
  },
  text: { textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
