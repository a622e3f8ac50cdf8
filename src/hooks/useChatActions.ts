import { useMemo } from 'react';

import { showToast } from '@/components/layout/toast';
import { describeWriteFailure } from '@/constants/text';
import { MAX_MESSAGE_LENGTH } from '@/engine/conversation/readInput';
import type { PlannerInput, RequestChip } from '@/types/chat';
import type { LatLon } from '@/types/geo';

import { useStoreState } from './useAppContext';

interface ChatActions {
  sendText(text: string): void;
  startFromMap(position: LatLon): void;
  removeConstraint(chip: RequestChip): void;
  selectOption(optionId: string): void;
}

/** The planner refuses longer messages, so the rest is neither shown nor stored. */
function truncateText(text: string): string {
  return text.length > MAX_MESSAGE_LENGTH ? `${text.slice(0, MAX_MESSAGE_LENGTH)}…` : text;
}

function reportWriteFailure(): void {
  showToast('error', describeWriteFailure('save this chat'));
}

/** The chat store's actions as event handlers that report a failed write. */
export function useChatActions(): ChatActions {
  const sendInput = useStoreState('chat', (state) => state.sendInput);
  const selectOption = useStoreState('chat', (state) => state.selectOption);

  return useMemo(() => {
    const submitInput = (input: PlannerInput, displayText: string): void =>
      void sendInput(input, displayText).catch(reportWriteFailure);
    return {
      sendText: (text) => submitInput({ type: 'text', text }, truncateText(text)),
      startFromMap: (position) =>
        submitInput({ type: 'map_start', position }, 'Start from this point on the map'),
      removeConstraint: ({ key, label }) =>
        submitInput({ type: 'remove_constraint', key }, `Remove “${label}”`),
      selectOption: (optionId) => void selectOption(optionId).catch(reportWriteFailure),
    };
  }, [sendInput, selectOption]);
}
