import { summarizeSession } from '@/engine/guidance/session';
import { createNavSessionRepository } from '@/services/database/navSession.repository';
import { prepareDatabase } from '@/services/database/prepareDatabase';
import { createRoutesRepository } from '@/services/database/routes.repository';

import { createScriptedLocation } from '../../test/support/createScriptedLocation';
import { createTestConnection, rejectWrites } from '../../test/support/createTestDatabase';
import { createTestRouteIndex } from '../../test/support/createTrackerDriver';
import { createTestRoute } from '../../test/support/routeFixtures';
import { createFix, createWalkFixes } from '../../test/support/simulateWalk';
import { createNavigationStore } from './navigation.store';

const ROUTE_INDEX = createTestRouteIndex('0,0 0,1000 1000,1000 1000,0 0,0');
const MINUTE_MS = 60_000;

let connection, repository, services, store, stopTracking;

async function launchApp() {
  services = {
    createId: () => 'session-1',
    location: createScriptedLocation(),
    triggerHapticPulse: jest.fn(),
  };
  store = await createNavigationStore({ repository, services });
}

function startNavigation(routeId = 'route-1') {
  store.getState().openSession(routeId, ROUTE_INDEX);
  stopTracking = store.getState().startTracking();
}

async function killAndRelaunch(downtimeMs = 0) {
  jest.clearAllTimers();
  jest.setSystemTime(Date.parse(store.getState().session.updatedAt) + downtimeMs);
  await launchApp();
}

function walkThrough(points: string) {
  createWalkFixes(points).forEach(services.location.emitFix);
}

function getElapsedMs() {
  return summarizeSession(store.getState().session, new Date()).elapsedMs;
}

beforeEach(async () => {
  jest.useFakeTimers();
  connection = createTestConnection();
  const database = await prepareDatabase(connection);
  for (const id of ['route-1', 'route-2'])
    await createRoutesRepository(database).insertRoute(createTestRoute({ id }));
  repository = createNavSessionRepository(database);
  await launchApp();
  startNavigation();
});

afterEach(() => jest.useRealTimers());

test('leaving the route triggers one haptic pulse', () => {
  walkThrough('0,0 0,300 80,300');
  expect(services.triggerHapticPulse).toHaveBeenCalledTimes(1);
});

test('pausing clears the off-route alert without waiting for a fix', () => {
  walkThrough('0,0 0,300 80,300');
  store.getState().setPaused(true);
  expect(store.getState().session.offRoute).toBe(false);
});

test('paused time is not counted', async () => {
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  store.getState().setPaused(true);
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  store.getState().setPaused(false);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(getElapsedMs()).toBe(2 * MINUTE_MS);
});

describe('with the phone locked at the start', () => {
  async function unlockAfter(durationMs: number) {
    jest.setSystemTime(Date.now() + durationMs);
    await store.getState().saveSession();
  }

  function emitFixAtStart() {
    services.location.emitFix(createFix([0, 0], Date.now()));
  }

  beforeEach(emitFixAtStart);

  test('an hour counts as the whole walk', async () => {
    await unlockAfter(60 * MINUTE_MS);
    emitFixAtStart();
    expect(store.getState().session.walkedKm).toBeCloseTo(4, 1);
  });

  test('a paused hour adds no distance', async () => {
    store.getState().setPaused(true);
    await unlockAfter(60 * MINUTE_MS);
    store.getState().setPaused(false);
    emitFixAtStart();
    expect(store.getState().session.walkedKm).toBe(0);
  });

  test('a night adds neither distance nor time', async () => {
    await unlockAfter(12 * 60 * MINUTE_MS);
    emitFixAtStart();
    expect(store.getState().session).toMatchObject({ walkedKm: 0, elapsedMs: 0 });
  });
});

test.each([
  [30, 'good'],
  [31, 'weak'],
  [200, 'weak'],
])('a fix with an accuracy of %i m is %s', (accuracyM, expectedStatus) => {
  services.location.emitFix(createFix([0, 0], 0, accuracyM));
  expect(store.getState().fixStatus).toBe(expectedStatus);
});

test('a single weak fix among good ones does not change the status', () => {
  walkThrough('0,0 0,10');
  services.location.emitFix(createFix([0, 10], 0, 35));
  expect(store.getState().fixStatus).toBe('good');
});

test('the position is stale after 20 s without a fix', async () => {
  walkThrough('0,0 0,10');
  await jest.advanceTimersByTimeAsync(20_000);
  expect(store.getState().fixStatus).toBe('stale');
});

test('the session is saved every 5 s, not on every fix', async () => {
  const saveSession = jest.spyOn(repository, 'saveSession');
  walkThrough('0,0 0,300');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(saveSession).toHaveBeenCalledTimes(2);
});

test('a failed save is reported and navigation continues', async () => {
  await rejectWrites(connection);
  await jest.advanceTimersByTimeAsync(5000);
  walkThrough('0,0 0,300');
  expect(store.getState()).toMatchObject({
    hasSaveFailed: true,
    session: { walkedKm: expect.closeTo(0.3, 1) },
  });
});

test('stopping tracking releases the sensors and the timers', () => {
  walkThrough('0,0 0,10');
  stopTracking();
  expect(services.location.countListeners()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('ending deletes the session, even with a save in progress', async () => {
  void store.getState().saveSession();
  await store.getState().endSession();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await repository.loadSession()).toBeNull();
});

describe('after the app is killed', () => {
  beforeEach(async () => {
    walkThrough('0,0 0,600');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  });

  test('the whole session is restored', async () => {
    const expectedSession = store.getState().session;
    await killAndRelaunch();
    expect(store.getState().interruptedSession).toEqual(expectedSession);
  });

  test.each([
    { downtimeMinutes: 20, expectedMinutes: 21 },
    { downtimeMinutes: 240, expectedMinutes: 241 },
    { downtimeMinutes: 24 * 60, expectedMinutes: 1 },
  ])(
    'resuming $downtimeMinutes minutes later shows $expectedMinutes minutes elapsed',
    async ({ downtimeMinutes, expectedMinutes }) => {
      await killAndRelaunch(downtimeMinutes * MINUTE_MS);
      startNavigation();
      expect(getElapsedMs()).toBe(expectedMinutes * MINUTE_MS);
    },
  );

  test('starting another route replaces the session', async () => {
    await killAndRelaunch();
    startNavigation('route-2');
    expect(await repository.loadSession()).toMatchObject({ routeId: 'route-2', walkedKm: 0 });
  });
});
