import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { createTestOption, createTestRequest } from '../../../test/support/routeFixtures';
import { createChatRepository } from './chat.repository';

const SESSION_ID = 'session-1';
const STATE = {
  request: createTestRequest(),
  options: [createTestOption()],
  selectedOptionId: null,
  chips: ['Shorter'],
};

let database;
let repository;

beforeEach(async () => {
  database = await createTestDatabase();
  repository = createChatRepository(database);
});

function createMessage(id) {
  return {
    id,
    sessionId: SESSION_ID,
    author: 'user',
    text: `It's "${id}" 🥾`,
    requestSnapshotId: null,
    createdAt: '2027-01-02T09:00:00.000Z',
  };
}

test('a fresh install has no conversation', async () => {
  expect(await repository.loadConversation()).toBeNull();
});

test('a turn saves its state, request and messages', async () => {
  await repository.saveTurn(SESSION_ID, STATE, [createMessage('a')]);

  expect(await repository.loadConversation()).toEqual({ sessionId: SESSION_ID, state: STATE });
  expect(await database.getAll('SELECT id FROM route_requests')).toEqual([{ id: STATE.request.id }]);
  expect(await repository.listMessages(SESSION_ID, 10)).toEqual([createMessage('a')]);
});

test('a turn whose message cannot be saved leaves the previous state', async () => {
  await repository.saveTurn(SESSION_ID, STATE, [createMessage('a')]);

  await expect(
    repository.saveTurn(SESSION_ID, { ...STATE, options: [] }, [createMessage('a')]),
  ).rejects.toThrow('UNIQUE');

  expect((await repository.loadConversation()).state).toEqual(STATE);
});

test('messages with equal timestamps are paged in reverse insertion order', async () => {
  for (const id of ['c', 'a', 'b']) await repository.appendMessage(createMessage(id));

  expect(await repository.listMessages(SESSION_ID, 2)).toMatchObject([{ id: 'b' }, { id: 'a' }]);
  expect(await repository.listMessages(SESSION_ID, 2, 'a')).toMatchObject([{ id: 'c' }]);
});

test('starting a conversation deletes the previous one with its messages and requests', async () => {
  await repository.saveTurn(SESSION_ID, STATE, [createMessage('a')]);

  await repository.startConversation('session-2');

  expect(await repository.loadConversation()).toEqual({ sessionId: 'session-2', state: null });
  expect(await database.getAll('SELECT id FROM chat_messages UNION SELECT id FROM route_requests')).toEqual(
    [],
  );
});
