import type { ConversationState, UndoEntry } from '@/types/chat';
import type { RouteOption } from '@/types/route';

import { OFFLINE_CHIP_LABEL } from './reply/replayChips';
import { suggestChips } from './reply/suggestChips';
import type { TurnOutcome } from './turn';

const MAX_UNDO_COUNT = 8;
const MAX_CHIP_COUNT = 4;

export const EMPTY_CONVERSATION: ConversationState = {
  request: null,
  options: [],
  selectedOptionId: null,
  chips: [],
  chipActions: [],
  pending: null,
  undoHistory: [],
  lastLengthUnit: null,
};

export function getSelectedOption(state: ConversationState): RouteOption | undefined {
  return state.options.find((option) => option.id === state.selectedOptionId);
}

/** Returns the undo history with the current request and options as its newest entry. */
export function pushUndoEntry({ request, options, undoHistory }: ConversationState): UndoEntry[] {
  if (!request) return undoHistory;
  const olderEntries = undoHistory.map((entry) => ({ request: entry.request, options: [] }));
  return [...olderEntries, { request, options }].slice(-MAX_UNDO_COUNT);
}

/** A failure with enough offers of its own gets no general suggestions, and the offline reply has exactly one chip. */
function needsSuggestions({ status, chips }: TurnOutcome): boolean {
  if (status !== 'failed' || chips.length === 0) return true;
  const [chip] = chips;
  const isOfflineOffer = typeof chip !== 'string' && chip.label === OFFLINE_CHIP_LABEL;
  return chips.length === 1 && !isOfflineOffer;
}

export function applyOutcome(previous: ConversationState, outcome: TurnOutcome): ConversationState {
  const state = { ...previous, ...outcome.stateUpdate };
  const chips = outcome.chips.slice(0, MAX_CHIP_COUNT);
  const suggestions = needsSuggestions(outcome) ? suggestChips(state) : [];
  const labels = chips.map((chip) => (typeof chip === 'string' ? chip : chip.label));
  return {
    ...state,
    chips: [...new Set([...labels, ...suggestions])].slice(0, MAX_CHIP_COUNT),
    chipActions: chips.filter((chip) => typeof chip !== 'string'),
  };
}
