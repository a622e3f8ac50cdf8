import { describeOfflineStatus } from './describeOfflineStatus';

test.each([
  [undefined, 'Download map'],
  [{ state: 'queued' }, 'View download'],
  [{ state: 'ready', bytes: 1 }, undefined],
  [{ state: 'stale' }, 'Refresh map'],
  [{ state: 'failed', errorCode: 'network' }, 'Retry download'],
  [{ state: 'failed', errorCode: 'damaged' }, 'Repair map'],
])('the action for pack %j is %s', (pack, expectedLabel) => {
  expect(describeOfflineStatus(pack, undefined).actionLabel).toBe(expectedLabel);
});

test('an unfinished download never shows 100%', () => {
  expect(describeOfflineStatus({ state: 'downloading', progress: 0.999 }, undefined).description).toBe(
    '99% done.',
  );
});

test('a stale pack whose refresh failed is still available offline', () => {
  expect(describeOfflineStatus({ state: 'stale' }, { state: 'failed' }).title).toBe('Available offline');
});
