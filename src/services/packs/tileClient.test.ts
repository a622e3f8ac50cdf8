import { AbortController as ReactNativeAbortController } from 'abort-controller/dist/abort-controller';

import { createDetailedPng } from '../../../test/support/tileImages';
import { createTileClient } from './tileClient';

const TILE = { z: 16, x: 32437, y: 21234 };
const TILE_SOURCE = { urlTemplate: 'https://tiles.test/{z}/{x}/{y}.png', attribution: '', maxConnections: 2 };

const fetchTile = jest.fn();
let client;
let controller;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-02T09:00:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] });
  fetchTile.mockReset().mockImplementation(async () => new Response(createDetailedPng()));
  client = createTileClient({ fetchTile, tileSource: TILE_SOURCE });
  // The phone's implementation, which has no `throwIfAborted` or `reason`.
  controller = new ReactNativeAbortController();
});

afterEach(() => jest.useRealTimers());

/** Resolves to 'ok', or to the error's code or message. */
function requestWithRetries() {
  return client
    .runWithRetries(() => client.requestTile(TILE, controller.signal), controller.signal)
    .then(
      () => 'ok',
      (error) => error.code ?? error.message,
    );
}

function respondOnce(status: number, headers = {}) {
  fetchTile.mockResolvedValueOnce(new Response(null, { status, headers }));
}

test('a request fills in the URL template', async () => {
  await requestWithRetries();

  expect(fetchTile.mock.calls[0][0]).toBe('https://tiles.test/16/32437/21234.png');
});

test('a request is aborted after 10 s', async () => {
  fetchTile.mockReturnValue(new Promise(() => {}));
  void requestWithRetries();

  await jest.advanceTimersByTimeAsync(9999);
  const signal = fetchTile.mock.calls[0][1];
  expect(signal.aborted).toBe(false);

  await jest.advanceTimersByTimeAsync(1);
  expect(signal.aborted).toBe(true);
});

test.each([
  [
    'a body that never settles',
    'network',
    async () => ({ status: 200, arrayBuffer: () => new Promise(() => {}) }),
  ],
  ['a connection error', 'network', () => Promise.reject(new TypeError('Unable to resolve host'))],
  ['status 404', 'refused', async () => new Response(null, { status: 404 })],
  ['status 500', 'refused', async () => new Response(null, { status: 500 })],
  ['status 429', 'rate_limited', async () => new Response(null, { status: 429 })],
])('%s is retried twice and then fails as %s', async (_description, expectedCode, respond) => {
  fetchTile.mockImplementation(respond);

  const outcome = requestWithRetries();
  await jest.runAllTimersAsync();

  expect(await outcome).toBe(expectedCode);
  expect(fetchTile).toHaveBeenCalledTimes(3);
});

test.each([
  [429, { 'Retry-After': '30' }, 30_000],
  [429, { 'Retry-After': 'Sat, 02 Jan 2027 09:00:20 GMT' }, 20_000],
  [429, { 'Retry-After': 'soon' }, 10_000],
  [429, {}, 10_000],
  [503, { 'Retry-After': '5' }, 5000],
])('status %d with %j pauses every connection for %d ms', async (status, headers, delayMs) => {
  respondOnce(status, headers);
  const firstOutcome = requestWithRetries();
  await jest.advanceTimersByTimeAsync(0);
  const secondOutcome = requestWithRetries();

  await jest.advanceTimersByTimeAsync(delayMs - 1);
  expect(fetchTile).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  expect([await firstOutcome, await secondOutcome]).toEqual(['ok', 'ok']);
});

test('a Retry-After of an hour fails the tile with no further request', async () => {
  respondOnce(429, { 'Retry-After': '3600' });

  const outcome = requestWithRetries();
  await jest.advanceTimersByTimeAsync(2000);

  expect(await outcome).toBe('rate_limited');
  expect(fetchTile).toHaveBeenCalledTimes(1);
});

test('aborting during a Retry-After delay ends the wait with no further request', async () => {
  respondOnce(429, { 'Retry-After': '30' });
  const outcome = requestWithRetries();
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();

  expect(await outcome).toBe('The operation was aborted.');
  await jest.runAllTimersAsync();
  expect(fetchTile).toHaveBeenCalledTimes(1);
});
