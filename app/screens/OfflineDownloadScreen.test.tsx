import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { getBoundingBox } from '@/engine/geo/measure';

import { rejectWrites } from '../../test/support/createTestDatabase';
import { createStraightGeometry } from '../../test/support/packs/createPackTestDevice';
import { pressButton } from '../../test/support/renderAppOnTab';
import {
  createTestContext,
  downloadTestPack,
  renderWithProviders,
  saveTestRoute,
} from '../../test/support/renderWithProviders';
import { OfflineDownloadScreen } from './OfflineDownloadScreen';

jest.useFakeTimers();

const GEOMETRY = createStraightGeometry();

function stallRequest() {
  return new Promise(() => {});
}

function renderScreen(context, routeId: string) {
  return renderWithProviders(<OfflineDownloadScreen route={{ params: { routeId } }} />, context);
}

async function renderNewRoute(context, geometry = GEOMETRY) {
  await renderScreen(context, await saveTestRoute(context, { geometry, elevation: null }));
}

test('the map shows the bounding box plus 1 km', async () => {
  const context = await createTestContext({ fetchTile: stallRequest });

  await renderNewRoute(context);

  expect(context.services.MapView.mock.lastCall[0].camera.bbox).toEqual(getBoundingBox(GEOMETRY, 1000));
});

test('opening the screen starts the download and shows its estimated size', async () => {
  await renderNewRoute(await createTestContext({ fetchTile: stallRequest }));

  expect(await screen.findByText('Downloading map')).toBeOnTheScreen();
  expect(screen.getByText(/^0 MB of about [\d.]+ MB$/)).toBeOnTheScreen();
});

test('a map above 150 MB is refused with a request to shorten the route', async () => {
  const context = await createTestContext({ fetchTile: jest.fn() });

  await renderNewRoute(context, createStraightGeometry(25_000));

  expect(
    await screen.findByText('This map is over the 150 MB limit. Please shorten the route.'),
  ).toBeOnTheScreen();
  expect(context.services.fetchTile).not.toHaveBeenCalled();
});

test('a cancelled refresh shows the stale map and offers the refresh again', async () => {
  const firstLaunch = await createTestContext();
  const routeId = await saveTestRoute(firstLaunch);
  await downloadTestPack(firstLaunch, routeId);
  jest.setSystemTime(dayjs().add(91, 'day').toDate());
  await renderScreen(await createTestContext({ ...firstLaunch.services, fetchTile: stallRequest }), routeId);

  await pressButton('Cancel');

  expect(await screen.findByText('Map over 90 days old')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Refresh map' })).toBeOnTheScreen();
});

test('a download that cannot be recorded says so', async () => {
  const context = await createTestContext();
  const routeId = await saveTestRoute(context);
  await rejectWrites(await context.services.openDatabase());

  await renderScreen(context, routeId);

  expect(await screen.findByText(/start the download/)).toBeOnTheScreen();
});

test('the second tap of a double tap does not press the button that replaces the first', async () => {
  await renderNewRoute(await createTestContext({ fetchTile: stallRequest }));
  const firstTapTime = Date.now();
  await pressButton('Cancel');

  jest.setSystemTime(firstTapTime + 150);
  await pressButton('Download map');

  expect(screen.getByText('Map not downloaded')).toBeOnTheScreen();
});
