import type { ChatMessage, ConversationView } from '@/types/chat';
import type { SqlConnection } from '@/types/services';

import type { Database } from './database';

/** Stores the one current conversation. The first write for a `sessionId` creates its row. */
export interface ChatRepository<State extends ConversationView> {
  /** Null on a fresh install; `state` is null until the first turn is saved. */
  loadConversation(): Promise<{ sessionId: string; state: State | null } | null>;
  /** Atomically replaces the current conversation, its messages and its requests with an empty one. */
  startConversation(sessionId: string): Promise<void>;
  appendMessage(message: ChatMessage): Promise<void>;
  /** Atomically saves `state`, its request and `messages`, which may be empty. */
  saveTurn(sessionId: string, state: State, messages: ChatMessage[]): Promise<void>;
  /** Newest first. To page, pass the id of the oldest message loaded so far as `beforeMessageId`. */
  listMessages(sessionId: string, limit: number, beforeMessageId?: string): Promise<ChatMessage[]>;
}

const SELECT_MESSAGES = `
  SELECT id, session_id AS sessionId, author, text, request_snapshot_id AS requestSnapshotId,
    created_at AS createdAt
  FROM chat_messages
  WHERE session_id = $sessionId AND sequence < COALESCE(
    (SELECT sequence FROM chat_messages WHERE id = $beforeMessageId),
    (SELECT MAX(sequence) + 1 FROM chat_messages)
  )
  ORDER BY sequence DESC
  LIMIT $limit`;

async function ensureConversation(connection: SqlConnection, sessionId: string): Promise<void> {
  await connection.runAsync('INSERT OR IGNORE INTO conversations (session_id) VALUES (?)', [sessionId]);
}

async function insertMessage(connection: SqlConnection, message: ChatMessage): Promise<void> {
  await connection.runAsync(
    `INSERT INTO chat_messages (id, session_id, author, text, request_snapshot_id, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      message.id,
      message.sessionId,
      message.author,
      message.text,
      message.requestSnapshotId,
      message.createdAt,
    ],
  );
}

async function saveState(
  connection: SqlConnection,
  sessionId: string,
  state: ConversationView,
): Promise<void> {
  await connection.runAsync('UPDATE conversations SET state = ? WHERE session_id = ?', [
    JSON.stringify(state),
    sessionId,
  ]);
  if (state.request === null) return;
  await connection.runAsync(
    'INSERT OR REPLACE INTO route_requests (id, session_id, request) VALUES (?, ?, ?)',
    [state.request.id, sessionId, JSON.stringify(state.request)],
  );
}

export function createChatRepository<State extends ConversationView>(
  database: Database,
): ChatRepository<State> {
  return {
    async loadConversation() {
      const row = await database.getFirst<{ sessionId: string; stateJson: string | null }>(
        'SELECT session_id AS sessionId, state AS stateJson FROM conversations ORDER BY rowid DESC LIMIT 1',
      );
      if (row === null) return null;
      return { sessionId: row.sessionId, state: row.stateJson === null ? null : JSON.parse(row.stateJson) };
    },

    startConversation: (sessionId) =>
      database.runTransaction(async (connection) => {
        await connection.execAsync('DELETE FROM conversations');
        await ensureConversation(connection, sessionId);
      }),

    appendMessage: (message) =>
      database.runTransaction(async (connection) => {
        await ensureConversation(connection, message.sessionId);
        await insertMessage(connection, message);
      }),

    saveTurn: (sessionId, state, messages) =>
      database.runTransaction(async (connection) => {
        await ensureConversation(connection, sessionId);
        await saveState(connection, sessionId, state);
        for (const message of messages) await insertMessage(connection, message);
      }),

    listMessages: (sessionId, limit, beforeMessageId) =>
      database.getAll<ChatMessage>(SELECT_MESSAGES, {
        $sessionId: sessionId,
        $limit: limit,
        $beforeMessageId: beforeMessageId ?? null,
      }),
  };
}
