import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { type ColorToken, DISABLED_OPACITY, RADII, SIZES } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      borderless
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
