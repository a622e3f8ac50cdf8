import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  icon: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open while it is mounted. */
export function ConfirmationDialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps): ReactElement {
  return (
    <Dialog title={title} icon={icon} tone={isDestructive ? 'error' : 'info'} onDismiss={onCancel}>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <ButtonRow>
        <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm, textAlign: 'center' },
});
