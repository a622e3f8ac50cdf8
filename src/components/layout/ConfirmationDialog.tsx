import type { ReactElement } from 'react';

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
    <Dialog
      title={title}
      message={message}
      icon={icon}
      tone={isDestructive ? 'error' : 'info'}
      onDismiss={onCancel}
    >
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
