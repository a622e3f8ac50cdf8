import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { type ColorToken, RADII, SIZES } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  style,
}: IconButtonProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      borderless
      style={[styles.button, style]}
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
});
