import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FLOATING_SHADOW, MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from '../layout/AppText';
import { Icon, type IconName } from '../layout/Icon';

/** A short status or hint that floats over the map and lets touches through. */
export function MapLabel({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1, fontWeight: '600' },
}));
