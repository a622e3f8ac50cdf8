import type { ReactElement } from 'react';

import { ConfirmationDialog } from '@/components/layout/ConfirmationDialog';
import { showToast } from '@/components/layout/toast';
import { describeWriteFailure } from '@/constants/text';
import { useStoreState } from '@/hooks/useAppContext';
import type { Route } from '@/types/route';

interface DeleteRouteDialogProps {
  route: Pick<Route, 'id' | 'name'>;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteRouteDialog({ route, onClose, onDeleted }: DeleteRouteDialogProps): ReactElement {
  const deleteRoute = useStoreState('routes', (state) => state.deleteRoute);
  const hasPack = useStoreState('packs', (state) => state.packs[route.id] !== undefined);

  async function confirmDeletion(): Promise<void> {
    onClose();
    try {
      await deleteRoute(route.id);
    } catch {
      showToast('error', describeWriteFailure('delete the walk'));
      return;
    }
    showToast('success', 'Walk deleted');
    onDeleted?.();
  }

  return (
    <ConfirmationDialog
      title="Delete this walk?"
      message={`“${route.name}”${hasPack ? ' and its offline map' : ''} will be removed from this phone.`}
      icon="trash-outline"
      confirmLabel="Delete"
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
