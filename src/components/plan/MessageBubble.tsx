import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import type { ChatMessage } from '@/types/chat';

import { AppText } from '../layout/AppText';

interface MessageBubbleProps extends Pick<ChatMessage, 'author' | 'text'> {
  isPending?: boolean;
}

export function MessageBubble({ author, text, isPending = false }: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      testID={isPending ? 'pending-message' : `${author}-message`}
      style={[styles.bubble, styles[author]]}
    >
      {isPending && <ActivityIndicator color={colors.primary} aria-hidden />}
      <AppText color={author === 'user' ? 'onPrimary' : 'text'} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    flexDirection: 'row',
    gap: SPACING.sm,
    maxWidth: '88%',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  app: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
}));
