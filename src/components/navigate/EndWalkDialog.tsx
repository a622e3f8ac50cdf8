import type { ReactElement } from 'react';

import { ConfirmationDialog } from '@/components/layout/ConfirmationDialog';
import { summarizeSession } from '@/engine/guidance/session';
import { useStoreState } from '@/hooks/useAppContext';
import type { WalkSummary } from '@/types/navigation';

import { useEndSession } from './useEndSession';

interface EndWalkDialogProps {
  onEnded: (summary: WalkSummary) => void;
  onCancel: () => void;
}

export function EndWalkDialog({ onEnded, onCancel }: EndWalkDialogProps): ReactElement | null {
  const session = useStoreState('navigation', (state) => state.session);
  const isAwaitingFix = useStoreState('navigation', (state) => state.fixStatus !== 'good');
  const endSession = useEndSession();
  if (!session) return null;

  const endWalk = (): void => {
    onEnded(summarizeSession(session, new Date()));
    endSession();
  };

  return (
    <ConfirmationDialog
      title="End this walk?"
      message={
        isAwaitingFix && session.lastFix
          ? 'Still finding your position, so your distance may be short if you end now.'
          : 'Navigation will stop. The route stays in your saved walks.'
      }
      icon="flag-outline"
      confirmLabel="End walk"
      cancelLabel="Keep going"
      onConfirm={endWalk}
      onCancel={onCancel}
    />
  );
}
