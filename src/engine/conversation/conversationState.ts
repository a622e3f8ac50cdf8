import type { ConversationState } from '@/types/chat';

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
