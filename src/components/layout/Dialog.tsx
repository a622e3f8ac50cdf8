import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, type Tone } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { useDialogRegistration } from './DialogHost';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Called for the system's back action. A tap outside does nothing, so it cannot discard typed text. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Open while it is mounted. It scrolls when large text or the keyboard leaves too little room. */
export function Dialog({ title, message, icon, tone, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useDialogRegistration();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onDismiss}
        contentContainerStyle={styles.surface}
      >
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.viewport}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={styles.scrollContent}
          >
            <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
              <View style={styles.header}>
                {icon && <IconTile icon={icon} tone={tone} size="large" />}
                <AppText role="heading" variant="heading" style={styles.title}>
                  {title}
                </AppText>
                {message !== undefined && (
                  <AppText color="textSecondary" style={styles.message}>
                    {message}
                  </AppText>
                )}
              </View>
              {children}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  // On iOS, Paper's modal surface passes `height` to its inner layer, but not `flex`.
  surface: { height: '100%' },
  viewport: { flex: 1 },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 350,
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { alignItems: 'center', gap: SPACING.sm },
  title: { textAlign: 'center' },
  message: { marginBottom: SPACING.sm, textAlign: 'center' },
}));
