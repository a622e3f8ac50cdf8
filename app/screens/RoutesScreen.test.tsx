import { screen, waitFor } from '@testing-library/react-native';

import { rejectWrites } from '../../test/support/createTestDatabase';
import { pressButton, renderAppOnTab } from '../../test/support/renderAppOnTab';
import { createTestContext, downloadTestPack, saveTestRoute } from '../../test/support/renderWithProviders';

jest.useFakeTimers();

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function listRowNames() {
  return screen.getAllByText(/ walk$/).map((element) => element.props.children);
}

test('an empty list says where to plan a walk', async () => {
  await renderAppOnTab('Routes', context);

  expect(screen.getByText('No saved walks yet. Plan one in the Plan tab.')).toBeOnTheScreen();
});

test('a row gives the distance in the chosen units, and the shape', async () => {
  await saveTestRoute(context, { shape: 'out_and_back' });
  await context.stores.settings.getState().updateSettings({ units: 'mi' });

  await renderAppOnTab('Routes', context);

  expect(screen.getByText('2.5 mi · There and back')).toBeOnTheScreen();
});

test('only a route with a downloaded map has the offline tick', async () => {
  await saveTestRoute(context, { name: 'Online walk' });
  await downloadTestPack(context, await saveTestRoute(context, { name: 'Cached walk' }));

  await renderAppOnTab('Routes', context);

  expect(screen.getByRole('button', { name: /Available offline$/ })).toHaveTextContent(
    /^Cached walk.*Offline$/,
  );
});

test('a row shows that its map is downloading', async () => {
  context = await createTestContext({ fetchTile: () => new Promise(() => {}) });
  await context.stores.packs.getState().startDownload(await saveTestRoute(context));

  await renderAppOnTab('Routes', context);

  expect(screen.getByText('Downloading')).toBeOnTheScreen();
});

test('the route opened last is listed first', async () => {
  await saveTestRoute(context, { name: 'Older walk' });
  await saveTestRoute(context, { name: 'Newer walk' });
  await renderAppOnTab('Routes', context);
  expect(listRowNames()).toEqual(['Newer walk', 'Older walk']);

  await pressButton(/^Older walk,/);
  await pressButton('Back');

  expect(listRowNames()).toEqual(['Older walk', 'Newer walk']);
});

test('a long list renders only its first rows', async () => {
  for (let index = 0; index < 500; index++) await saveTestRoute(context, { name: `No. ${index} walk` });

  await renderAppOnTab('Routes', context);

  expect(listRowNames().length).toBeLessThan(20);
});

test('deleting a route also deletes its tiles', async () => {
  await downloadTestPack(context, await saveTestRoute(context));
  await renderAppOnTab('Routes', context);

  await pressButton('Delete Thornbeck Edge');
  await pressButton('Delete');

  expect(screen.queryByText('Thornbeck Edge')).not.toBeOnTheScreen();
  await waitFor(async () => expect(await context.services.files.listFiles('packs')).toEqual([]));
});

test('cancelling the confirmation keeps the route', async () => {
  await saveTestRoute(context);
  await renderAppOnTab('Routes', context);

  await pressButton('Delete Thornbeck Edge');
  await pressButton('Cancel');

  expect(screen.getByText('Thornbeck Edge')).toBeOnTheScreen();
});

test('a failed deletion says so, and keeps the route and its map', async () => {
  await downloadTestPack(context, await saveTestRoute(context));
  await rejectWrites(await context.services.openDatabase());
  await renderAppOnTab('Routes', context);

  await pressButton('Delete Thornbeck Edge');
  await pressButton('Delete');

  expect(screen.getByText(/Couldn’t delete the walk/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Thornbeck Edge.*Available offline$/ })).toBeOnTheScreen();
});
