import { type ReactElement, useState } from 'react';

import { ConfirmationDialog } from '@/components/layout/ConfirmationDialog';
import { IconButton } from '@/components/layout/IconButton';

import { usePackActions } from './usePackActions';

export function DeletePackButton({ routeId }: { routeId: string }): ReactElement {
  const { deletePack } = usePackActions(routeId);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletePack();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        accessibilityLabel="Delete this map"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title="Delete this map?"
          message="The walk stays saved, and you can download its map again."
          icon="trash-outline"
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
