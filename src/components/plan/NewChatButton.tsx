import { type ReactElement, useState } from 'react';

import { describeWriteFailure } from '@/constants/text';
import { useStoreState } from '@/hooks/useAppContext';

import { ConfirmationDialog } from '../layout/ConfirmationDialog';
import { showToast } from '../layout/toast';
import { MapButton } from '../map/MapButton';

export function NewChatButton(): ReactElement {
  const startNewChat = useStoreState('chat', (state) => state.startNewChat);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmNewChat(): void {
    setIsConfirming(false);
    startNewChat().catch(() => showToast('error', describeWriteFailure('clear the chat')));
  }

  return (
    <>
      <MapButton icon="create-outline" accessibilityLabel="New chat" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationDialog
          title="Start a new chat?"
          message="This clears the chat and the map. Your saved walks stay."
          icon="create-outline"
          confirmLabel="Clear chat"
          onConfirm={confirmNewChat}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
