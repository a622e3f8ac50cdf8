import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { SIZES, SPACING } from '@/constants/theme';

import { Notice } from './Notice';

const VISIBILITY_MS = { success: 2500, error: 6000 };

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 = '' }) => <Notice tone="success" message={text1} isFloating style={styles.toast} />,
  error: ({ text1 = '' }) => <Notice tone="error" message={text1} isFloating style={styles.toast} />,
};

export function showToast(tone: 'success' | 'error', message: string): void {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBILITY_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SIZES.header} />;
}

const styles = StyleSheet.create({
  toast: { maxWidth: '92%', paddingRight: SPACING.lg },
});
