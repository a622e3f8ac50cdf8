import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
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
}));
