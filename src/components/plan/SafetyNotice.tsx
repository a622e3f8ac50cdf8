import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeWriteFailure, SAFETY_NOTICE } from '@/constants/text';
import { SIZES, SPACING } from '@/constants/theme';
import { useStoreState } from '@/hooks/useAppContext';

import { IconButton } from '../layout/IconButton';
import { Notice } from '../layout/Notice';
import { showToast } from '../layout/toast';

export function SafetyNotice(): ReactElement {
  const updateSettings = useStoreState('settings', (state) => state.updateSettings);

  function acknowledgeNotice(): void {
    updateSettings({ safetyAcknowledged: true }).catch(() =>
      showToast('error', describeWriteFailure('dismiss the notice')),
    );
  }

  return (
    <View style={styles.container}>
      <Notice tone="warning" icon="compass-outline" message={SAFETY_NOTICE} style={styles.notice} />
      <IconButton
        icon="close"
        accessibilityLabel="Dismiss safety notice"
        color="amberText"
        onPress={acknowledgeNotice}
        style={styles.dismissButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs },
  notice: { paddingRight: SIZES.touchTarget },
  dismissButton: { position: 'absolute', top: 0, right: 0 },
});
