import { createFakeServices } from '../../test/support/createFakeServices';
import { rejectWrites } from '../../test/support/createTestDatabase';
import { createTestOption, createTestRequest } from '../../test/support/routeFixtures';
import { createStores } from './createStores';

let services;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  store = (await createStores(services)).routes;
});

afterEach(() => jest.useRealTimers());

function saveRoute(overrides) {
  return store.getState().saveRoute(createTestOption(overrides), createTestRequest());
}

async function getStateAfterRestart() {
  return (await createStores(services)).routes.getState();
}

test.each([
  [
    'with heights',
    { notes: [{ kind: 'ford', count: 2 }], nearestCarPark: { lat: 53, lon: -1, name: null, distanceM: 90 } },
  ],
  ['without heights', { climbM: null, elevation: null }],
])('a route %s is identical after a restart', async (_description, overrides) => {
  const routeId = await saveRoute(overrides);

  const restartedState = await getStateAfterRestart();

  expect(restartedState.summaries).toEqual(store.getState().summaries);
  expect(await restartedState.loadRoute(routeId)).toEqual(store.getState().loadedRoutes[routeId]);
});

test('start-up loads no geometry', async () => {
  await saveRoute();

  expect(JSON.stringify(await getStateAfterRestart())).not.toContain('geometry');
});

test('two concurrent saves of one option create one route', async () => {
  const [firstId, secondId] = await Promise.all([saveRoute(), saveRoute()]);

  expect(secondId).toBe(firstId);
  expect(store.getState().summaries).toHaveLength(1);
});

test('a generated name is truncated to 60 characters', async () => {
  await saveRoute({ name: 'a'.repeat(80) });

  expect(store.getState().summaries[0].name).toHaveLength(60);
});

test('opening a route moves it to the top of the list', async () => {
  const olderId = await saveRoute({ id: 'option-1' });
  const newerId = await saveRoute({ id: 'option-2' });
  jest.advanceTimersByTime(1000);

  await store.getState().markRouteOpened(olderId);

  expect(store.getState().summaries).toMatchObject([{ id: olderId }, { id: newerId }]);
  expect((await getStateAfterRestart()).summaries).toEqual(store.getState().summaries);
});

test('a name that contains SQL is stored as text', async () => {
  const name = `'; DROP TABLE routes; -- "<🥾>/`;

  await store.getState().renameRoute(await saveRoute(), name);

  expect((await getStateAfterRestart()).summaries).toMatchObject([{ name }]);
});

test('a deleted route cannot be loaded', async () => {
  const routeId = await saveRoute();

  await store.getState().deleteRoute(routeId);

  await expect(store.getState().loadRoute(routeId)).rejects.toThrow('No route exists');
});

test.each([
  ['save', () => saveRoute({ id: 'option-2' })],
  ['rename', (routeId) => store.getState().renameRoute(routeId, 'New name')],
  ['delete', (routeId) => store.getState().deleteRoute(routeId)],
])('a failed %s leaves the state unchanged', async (_actionName, runAction) => {
  const routeId = await saveRoute();
  const previousState = store.getState();
  await rejectWrites(await services.openDatabase());

  await expect(runAction(routeId)).rejects.toThrow('readonly');

  expect(store.getState()).toBe(previousState);
});
