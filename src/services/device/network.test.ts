import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { watchNetwork } from './network';

jest.mock('expo-network');

const ONLINE = { isConnected: true, isInternetReachable: true };
const CAPTIVE_PORTAL = { isConnected: true, isInternetReachable: false };

function startWatching() {
  const watcher = { onChange: jest.fn(), remove: jest.fn() };
  jest.mocked(addNetworkStateListener).mockImplementation((listener) => {
    watcher.emitState = listener;
    return { remove: watcher.remove };
  });
  watcher.initialQuery = Promise.resolve(ONLINE);
  jest.mocked(getNetworkStateAsync).mockReturnValue(watcher.initialQuery);
  watcher.unsubscribe = watchNetwork(watcher.onChange);
  return watcher;
}

test('the current state is reported with no event', async () => {
  const { onChange, initialQuery } = startWatching();

  await initialQuery;

  expect(onChange.mock.calls).toEqual([[true]]);
});

test('a slow initial query does not replace a newer event', async () => {
  const { onChange, initialQuery, emitState } = startWatching();

  emitState(CAPTIVE_PORTAL);
  await initialQuery;

  expect(onChange.mock.calls).toEqual([[false]]);
});

test('a repeated state is reported once', () => {
  const { onChange, emitState } = startWatching();

  [ONLINE, ONLINE, CAPTIVE_PORTAL].forEach(emitState);

  expect(onChange.mock.calls).toEqual([[true], [false]]);
});

test('nothing is reported after unsubscribing', async () => {
  const { onChange, initialQuery, unsubscribe, remove } = startWatching();

  unsubscribe();
  await initialQuery;

  expect(remove).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});
