import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { EXAMPLE_REQUEST } from '@/engine/conversation/samplePrompts';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { createStylesHook, useColors } from '@/hooks/useTheme';

import { AppText } from '../layout/AppText';
import { IconButton } from '../layout/IconButton';

interface ComposerProps {
  placeholder: string;
  onSend: (text: string) => void;
}

export function Composer({ placeholder, onSend }: ComposerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [draft, setDraft] = useState('');
  const [isEmptyHintVisible, setIsEmptyHintVisible] = useState(false);
  const detectDoubleTap = useDoubleTapGuard();

  function updateDraft(text: string): void {
    setDraft(text);
    setIsEmptyHintVisible(false);
  }

  function submitDraft(): void {
    const text = draft.trim();
    const isDoubleTap = detectDoubleTap();
    setDraft('');
    setIsEmptyHintVisible(text === '' && !isDoubleTap);
    if (text !== '') onSend(text);
  }

  return (
    <View style={styles.composer}>
      {isEmptyHintVisible && (
        <AppText role="alert" variant="caption" color="textSecondary">
          Type a walk first, such as “{EXAMPLE_REQUEST}”.
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label="Message"
          value={draft}
          onChangeText={updateDraft}
          onSubmitEditing={submitDraft}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          multiline
          // Return sends, and closing the keyboard uncovers the map for the result.
          blurOnSubmit
          enterKeyHint="send"
          // Autocorrect rewrites place names; the planner corrects typos itself.
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          accessibilityLabel="Send"
          color="onPrimary"
          onPress={submitDraft}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  composer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: 104,
    paddingHorizontal: SPACING.md,
    paddingVertical: 11,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.muted,
    color: colors.text,
    fontSize: 16,
  },
  sendButton: { backgroundColor: colors.primary },
}));
