import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastAnimationConfig, type ToastConfig } from 'react-native-toast-message';

import { type ColorToken, FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ToastTone = 'success' | 'error';

const TOAST_TONES: Record<ToastTone, { icon: IconName; fill: ColorToken; durationMs: number }> = {
  success: { icon: 'checkmark-circle-outline', fill: 'text', durationMs: 2500 },
  error: { icon: 'alert-circle-outline', fill: 'errorText', durationMs: 6000 },
};

const NO_ANIMATION: ToastAnimationConfig = { type: 'timing', duration: 0 };

interface ToastViewProps {
  tone: ToastTone;
  message: string | undefined;
  isVisible: boolean;
}

/** The library leaves a dismissed toast mounted off screen, where a screen reader would still find it. */
function ToastView({ tone, message, isVisible }: ToastViewProps): ReactElement {
  const colors = useColors();
  const { icon, fill } = TOAST_TONES[tone];
  return (
    <View aria-hidden={!isVisible} style={[styles.toast, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color="onPrimary" />
      <AppText variant="bodyStrong" color="onPrimary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => <ToastView tone="success" message={text1} isVisible={isVisible} />,
  error: ({ text1, isVisible }) => <ToastView tone="error" message={text1} isVisible={isVisible} />,
};

export function showToast(tone: ToastTone, message: string): void {
  Toast.show({ type: tone, text1: message, visibilityTime: TOAST_TONES[tone].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACING.sm}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADII.control,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1 },
});
