import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeWriteFailure, SAFETY_NOTICE } from '@/constants/text';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useStoreState } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from '../layout/AppText';
import { Icon } from '../layout/Icon';
import { IconButton } from '../layout/IconButton';
import { showToast } from '../layout/toast';

export function SafetyNotice(): ReactElement {
  const styles = useStyles();
  const updateSettings = useStoreState('settings', (state) => state.updateSettings);

  function acknowledgeNotice(): void {
    updateSettings({ safetyAcknowledged: true }).catch(() =>
      showToast('error', describeWriteFailure('dismiss the notice')),
    );
  }

  return (
    <View style={styles.notice}>
      <Icon name="compass-outline" color="amberText" />
      <AppText style={styles.message}>{SAFETY_NOTICE}</AppText>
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

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.xs,
    padding: SPACING.md,
    paddingRight: SIZES.touchTarget,
    borderRadius: RADII.control,
    backgroundColor: colors.amberTint,
  },
  message: { flexGrow: 1, flexShrink: 1 },
  dismissButton: { position: 'absolute', top: 0, right: 0 },
}));
