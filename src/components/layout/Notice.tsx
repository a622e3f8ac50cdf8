import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  style,
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText>{message}</AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.control },
  content: { flexGrow: 1, flexShrink: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
});
