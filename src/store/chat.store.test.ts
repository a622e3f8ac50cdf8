import { VALLEY_DEFAULT_POSITION } from '../../dev/synthetic/valleyPlaces';
import { openSyntheticBundle } from '../../test/support/bundles';
import { createFakeServices } from '../../test/support/createFakeServices';
import { rejectWrites } from '../../test/support/createTestDatabase';
import { MESSAGE_PAGE_SIZE } from './chat.store';
import { createStores } from './createStores';

const ROUTE_REQUEST = `5 km from ${VALLEY_DEFAULT_POSITION.name}`;

let services;

beforeEach(() => {
  services = createFakeServices({ bundle: openSyntheticBundle() });
});

async function openChat() {
  return (await createStores(services)).chat;
}

function sendText(chat, text) {
  return chat.getState().sendInput({ type: 'text', text }, text);
}

test('a restart restores the messages and the conversation', async () => {
  const chat = await openChat();
  await sendText(chat, ROUTE_REQUEST);

  const restoredState = (await openChat()).getState();

  expect(restoredState.messages).toEqual(chat.getState().messages);
  expect(restoredState.conversation.options).toHaveLength(3);
});

test('a restart during a turn asks for the message again', async () => {
  services.location.getCurrentPosition = () => new Promise(() => {});
  void sendText(await openChat(), '5 km from here');

  const [latestMessage] = (await openChat()).getState().messages;

  expect(latestMessage).toMatchObject({ author: 'app', text: expect.stringContaining('send that again') });
});

test('a restart reads nothing from the bundle', async () => {
  await sendText(await openChat(), ROUTE_REQUEST);
  const readRange = jest.spyOn(services.bundle, 'readRange');

  await openChat();

  expect(readRange).not.toHaveBeenCalled();
});

test('a refinement after a restart applies to the restored request', async () => {
  await sendText(await openChat(), ROUTE_REQUEST);
  const chat = await openChat();

  await sendText(chat, 'shorter');

  expect(chat.getState().conversation.request.targetDistanceKm).toBeCloseTo(3.5);
});

test('only a reply that produced options has a request snapshot', async () => {
  const chat = await openChat();
  await sendText(chat, ROUTE_REQUEST);
  await sendText(chat, 'thanks');

  const { messages, conversation } = chat.getState();

  expect(messages.map((message) => message.requestSnapshotId)).toEqual([
    null,
    null,
    conversation.request.id,
    null,
  ]);
});

test('concurrent loads of older messages add each message once', async () => {
  const firstChat = await openChat();
  for (let index = 0; index < MESSAGE_PAGE_SIZE; index++) await sendText(firstChat, 'help');
  const chat = await openChat();

  await Promise.all([chat.getState().loadOlderMessages(), chat.getState().loadOlderMessages()]);

  expect(chat.getState().messages).toEqual(firstChat.getState().messages);
});

test('a new chat discards the turn that is still running', async () => {
  const chat = await openChat();

  await Promise.all([sendText(chat, ROUTE_REQUEST), chat.getState().startNewChat()]);

  const expectedState = { messages: [], pendingTurnCount: 0, conversation: { options: [] } };
  expect(chat.getState()).toMatchObject(expectedState);
  expect((await openChat()).getState()).toMatchObject(expectedState);
});

test('a failed write rejects, and the options are still shown', async () => {
  const chat = await openChat();
  await rejectWrites(await services.openDatabase());

  await expect(sendText(chat, ROUTE_REQUEST)).rejects.toThrow('readonly');

  expect(chat.getState().conversation.options).toHaveLength(3);
});

test('a failed attempt to start a new chat keeps the messages', async () => {
  const chat = await openChat();
  await sendText(chat, ROUTE_REQUEST);
  await rejectWrites(await services.openDatabase());

  await expect(chat.getState().startNewChat()).rejects.toThrow('readonly');

  expect(chat.getState().messages).toHaveLength(2);
});
