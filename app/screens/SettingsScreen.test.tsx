import { fireEventAsync, screen } from '@testing-library/react-native';

import { rejectWrites } from '../../test/support/createTestDatabase';
import { pressButton, renderAppOnTab } from '../../test/support/renderAppOnTab';
import { createTestContext, downloadTestPack, saveTestRoute } from '../../test/support/renderWithProviders';

jest.useFakeTimers();

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function getSettings() {
  return context.stores.settings.getState().settings;
}

async function submitWalkingPace(text) {
  await pressButton(/^Walking pace/);
  await fireEventAsync.changeText(screen.getByLabelText(/^Pace on level ground/), text);
  await pressButton('Save');
}

test('a pace with a decimal comma is saved', async () => {
  await renderAppOnTab('Settings', context);

  await submitWalkingPace('3,5');

  expect(screen.getByRole('button', { name: 'Walking pace, 3.5 km/h' })).toBeOnTheScreen();
});

test('an invalid pace is quoted in the error and not saved', async () => {
  await renderAppOnTab('Settings', context);

  await submitWalkingPace('brisk');

  expect(screen.getByText(/“brisk” isn’t a pace/)).toBeOnTheScreen();
  expect(getSettings().paceWalk).toBe(4.5);
});

test('with miles, a pace is shown and entered in mph', async () => {
  await renderAppOnTab('Settings', context);
  await fireEventAsync.press(screen.getByRole('radio', { name: 'miles' }));

  await submitWalkingPace('3');

  expect(screen.getByText('3 mph')).toBeOnTheScreen();
  expect(getSettings().paceWalk).toBeCloseTo(4.828);
});

test('saving the rounded mph value unedited keeps the exact pace', async () => {
  await context.stores.settings.getState().updateSettings({ units: 'mi' });
  await renderAppOnTab('Settings', context);

  await submitWalkingPace('2.8');

  expect(getSettings().paceWalk).toBe(4.5);
});

test('a failed change of units says so and keeps the previous units', async () => {
  await rejectWrites(await context.services.openDatabase());
  await renderAppOnTab('Settings', context);

  await fireEventAsync.press(screen.getByRole('radio', { name: 'miles' }));

  expect(screen.getByText(/Couldn’t change the units/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'km' })).toBeChecked();
});

test('Delete all maps frees the storage and keeps the routes', async () => {
  await downloadTestPack(context, await saveTestRoute(context));
  await renderAppOnTab('Settings', context);
  expect(screen.queryByText('0 MB')).not.toBeOnTheScreen();

  await pressButton('Delete all maps');
  await pressButton('Delete');

  expect(await screen.findByText('0 MB')).toBeOnTheScreen();
  expect(context.stores.routes.getState().summaries).toHaveLength(1);
});

test('the safety notice is shown', async () => {
  await renderAppOnTab('Settings', context);

  expect(screen.getByText(/paper map and compass/)).toBeOnTheScreen();
});

test('the credits come from the bundle manifest and the tile source', async () => {
  context.services.bundle.manifest.credits = [{ title: 'Paths', text: '© Test survey' }];

  await renderAppOnTab('Settings', context);

  expect(screen.getByText('© Test survey')).toBeOnTheScreen();
  expect(screen.getByText('© Test tiles')).toBeOnTheScreen();
});

test('the credits name the open-source libraries and their licences', async () => {
  await renderAppOnTab('Settings', context);

  expect(screen.getByText(/React Native.*MIT licence/)).toBeOnTheScreen();
});
