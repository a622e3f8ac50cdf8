import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPlanner } from '@/engine/conversation/createPlanner';
import type { ChatRepository } from '@/services/database/chat.repository';
import type {
  ChatMessage,
  ConversationState,
  ConversationView,
  Planner,
  PlannerInput,
  PlannerServices,
  PlannerTurn,
} from '@/types/chat';

export const MESSAGE_PAGE_SIZE = 30;

const INTERRUPTED_REPLY = 'Fingerpost closed before I could answer. Please send that again.';

/** Actions reject if the database does; the stored conversation then remains at its last complete turn. */
export interface ChatState {
  /** Newest first. A reply has a `requestSnapshotId` only if it produced options. */
  messages: ChatMessage[];
  hasOlderMessages: boolean;
  conversation: ConversationView;
  pendingTurnCount: number;
  /** `displayText` is shown as the user's message. */
  sendInput(input: PlannerInput, displayText: string): Promise<void>;
  selectOption(optionId: string): Promise<void>;
  loadOlderMessages(): Promise<void>;
  startNewChat(): Promise<void>;
}

interface ChatStoreDependencies {
  repository: ChatRepository<ConversationState>;
  plannerServices: PlannerServices;
}

interface ChatSession {
  id: string;
  planner: Planner;
}

export async function createChatStore({
  repository,
  plannerServices,
}: ChatStoreDependencies): Promise<StoreApi<ChatState>> {
  const savedConversation = await repository.loadConversation();
  let session: ChatSession = {
    id: savedConversation?.sessionId ?? plannerServices.createId(),
    planner: createPlanner(plannerServices, savedConversation?.state ?? undefined),
  };
  const latestMessages = await repository.listMessages(session.id, MESSAGE_PAGE_SIZE);

  return createStore<ChatState>((set, get) => {
    function createMessage(
      author: ChatMessage['author'],
      text: string,
      requestSnapshotId: string | null = null,
    ): ChatMessage {
      const createdAt = plannerServices.getCurrentTime().toISOString();
      return {
        id: plannerServices.createId(),
        sessionId: session.id,
        author,
        text,
        requestSnapshotId,
        createdAt,
      };
    }

    function addMessage(message: ChatMessage): ChatMessage {
      set((state) => ({ messages: [message, ...state.messages] }));
      return message;
    }

    function applyTurn({ reply, state, newOptions }: PlannerTurn): Promise<void> {
      const replies =
        reply === null ? [] : [addMessage(createMessage('app', reply, newOptions[0]?.requestId))];
      set({ conversation: state });
      return repository.saveTurn(session.id, state, replies);
    }

    async function runTurn(input: PlannerInput): Promise<void> {
      const turnSession = session;
      set((state) => ({ pendingTurnCount: state.pendingTurnCount + 1 }));
      const turn = await turnSession.planner
        .send(input)
        .finally(() => set((state) => ({ pendingTurnCount: state.pendingTurnCount - 1 })));
      if (turnSession === session) await applyTurn(turn);
    }

    const wasTurnInterrupted = latestMessages[0]?.author === 'user';

    return {
      messages: wasTurnInterrupted
        ? [createMessage('app', INTERRUPTED_REPLY), ...latestMessages]
        : latestMessages,
      hasOlderMessages: latestMessages.length === MESSAGE_PAGE_SIZE,
      conversation: session.planner.getState(),
      pendingTurnCount: 0,

      async sendInput(input, displayText) {
        const messageWrite = repository.appendMessage(addMessage(createMessage('user', displayText)));
        const turn = runTurn(input);
        // A failed write must not stop the turn, so its error is reported afterwards.
        await messageWrite.finally(() => turn);
      },

      async selectOption(optionId) {
        const conversation = session.planner.selectOption(optionId);
        set({ conversation });
        await repository.saveTurn(session.id, conversation, []);
      },

      async loadOlderMessages() {
        const oldestMessage = get().messages.at(-1);
        if (!oldestMessage || !get().hasOlderMessages) return;
        const page = await repository.listMessages(session.id, MESSAGE_PAGE_SIZE, oldestMessage.id);
        // A concurrent call or a new chat may have changed the list during the read.
        if (get().messages.at(-1) !== oldestMessage) return;
        set((state) => ({
          messages: [...state.messages, ...page],
          hasOlderMessages: page.length === MESSAGE_PAGE_SIZE,
        }));
      },

      async startNewChat() {
        const previousSession = session;
        // Switching first stops a running turn from writing the deleted conversation back.
        session = { id: plannerServices.createId(), planner: createPlanner(plannerServices) };
        try {
          await repository.startConversation(session.id);
        } catch (error) {
          session = previousSession;
          throw error;
        }
        set({ messages: [], hasOlderMessages: false, conversation: session.planner.getState() });
      },
    };
  });
}
