import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY, SIZES, SPACING, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

interface ListRowProps {
  icon: IconName;
  /** `error` marks a destructive action. */
  tone?: Tone;
  title: string;
  description?: string;
  value?: string;
  /** Hints at what pressing the row does. */
  actionIcon?: IconName;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  /** A control, for a row with no `onPress`. Like `value`, it wraps below the title when space is short. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  tone,
  title,
  description,
  value,
  actionIcon,
  onPress,
  isDisabled = false,
  accessibilityLabel = [title, description, value].filter(Boolean).join(', '),
  children,
}: ListRowProps): ReactElement {
  const content = (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="label" color={tone === 'error' ? 'errorText' : 'text'}>
            {title}
          </AppText>
          {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
        </View>
        {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
        {children}
      </View>
      {actionIcon && <Icon name={actionIcon} size={18} color="textSecondary" />}
    </View>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { maxWidth: '100%', paddingVertical: SPACING.xs },
});
