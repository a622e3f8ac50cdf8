import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Icon } from '@/components/layout/Icon';
import { RADII, SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';

export function SignalBadge(): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const color = isOnline ? 'tealText' : 'text';
  return (
    <View style={[styles.badge, isOnline && styles.online]}>
      <Icon name={isOnline ? 'cellular-outline' : 'cloud-offline-outline'} size={16} color={color} />
      <AppText variant="bodyStrong" color={color}>
        {isOnline ? 'Signal' : 'Offline'}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 'auto',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  online: { backgroundColor: colors.tealTint },
}));
