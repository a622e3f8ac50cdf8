import type { ConversationState, UndoEntry } from '@/types/chat';
import type { RouteOption } from '@/types/route';
import type { Units } from '@/types/settings';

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
  lastRelativeChanges: [],
  lastLengthUnit: null,
  sunsetNoteDate: null,
};

export function getSelectedOption(state: ConversationState): RouteOption | undefined {
  return state.options.find((option) => option.id === state.selectedOptionId);
}

export function appendUndoEntry(undoHistory: UndoEntry[], entry: UndoEntry): UndoEntry[] {
  return [...undoHistory.map(({ request }) => ({ request, options: [] })), entry].slice(-MAX_UNDO_COUNT);
}

/** Returns the undo history with the current request and options as its newest entry. */
export function pushUndoEntry({ request, options, undoHistory }: ConversationState): UndoEntry[] {
  return request ? appendUndoEntry(undoHistory, { request, options }) : undoHistory;
}

/** A failure with enough offers of its own gets no general suggestions, and the offline reply has exactly one chip. */
function needsSuggestions({ isFailure, chips }: TurnOutcome): boolean {
  if (!isFailure || chips.length === 0) return true;
  const [chip] = chips;
  const isOfflineOffer = typeof chip !== 'string' && chip.label === OFFLINE_CHIP_LABEL;
  return chips.length === 1 && !isOfflineOffer;
}

export function applyOutcome(
  previous: ConversationState,
  outcome: TurnOutcome,
  units: Units,
): ConversationState {
  const state = { ...previous, ...outcome.stateUpdate };
  const chips = outcome.chips.slice(0, MAX_CHIP_COUNT);
  const suggestions = needsSuggestions(outcome) ? suggestChips(state, units) : [];
  const labels = chips.map((chip) => (typeof chip === 'string' ? chip : chip.label));
  return {
    ...state,
    chips: [...new Set([...labels, ...suggestions])].slice(0, MAX_CHIP_COUNT),
    chipActions: chips.filter((chip) => typeof chip !== 'string'),
  };
}
