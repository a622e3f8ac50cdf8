import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  /** Without it the chip is static text. */
  onPress?: () => void;
  variant?: 'outlined' | 'tinted';
  trailingIcon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

const ICON_SIZE = 16;

export function Chip({
  label,
  onPress,
  variant = 'outlined',
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const renderContent = (isPressed: boolean): ReactElement => (
    <View style={[styles.chip, styles[variant], isPressed && styles.pressed]}>
      <AppText variant="bodyStrong" color="primary" style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZE} color="primary" />}
    </View>
  );

  if (!onPress) return <View style={styles.touchTarget}>{renderContent(false)}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {({ pressed }) => renderContent(pressed)}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.round,
    borderWidth: 1,
  },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border },
  tinted: { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint },
  pressed: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
