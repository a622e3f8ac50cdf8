import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { type ColorToken, RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surface', border: 'primary', content: 'primary' },
  neutral: { fill: 'muted', border: 'border', content: 'text' },
  destructive: { fill: 'errorText', border: 'errorText', content: 'onPrimary' },
} as const satisfies Record<string, Record<'fill' | 'border' | 'content', ColorToken>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, which truncates its label, this one wraps at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, border, content } = VARIANTS[variant];
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      borderless
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
        {!isLoading && icon && <Icon name={icon} color={content} />}
        <AppText variant="label" color={content} style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.button, justifyContent: 'center', borderRadius: RADII.control, borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
