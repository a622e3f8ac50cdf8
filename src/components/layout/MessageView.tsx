import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface MessageViewProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** An empty or error state that fills its parent. */
export function MessageView({ icon, tone, title, message, children }: MessageViewProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <IconTile icon={icon} tone={tone} size="large" />
      {title !== undefined && (
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { minWidth: 200, gap: SPACING.sm, marginTop: SPACING.sm },
});
