import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

interface CardProps extends ViewProps {
  /** Adds a shadow, for a card over the map. */
  isFloating?: boolean;
}

export function Card({ isFloating = false, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isFloating && styles.floating, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: { boxShadow: FLOATING_SHADOW },
}));
