import { fireEventAsync, screen } from '@testing-library/react-native';

import { rejectWrites } from '../../test/support/createTestDatabase';
import { pressButton, renderAppOnTab } from '../../test/support/renderAppOnTab';
import { createTestContext, downloadTestPack, saveTestRoute } from '../../test/support/renderWithProviders';

jest.useFakeTimers();

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function openSavedRoute() {
  await renderAppOnTab('Routes', context);
  await pressButton(/^Thornbeck Edge,/);
}

async function renderRouteDetail(optionOverrides) {
  await saveTestRoute(context, optionOverrides);
  await openSavedRoute();
}

async function submitName(name) {
  await pressButton('Rename');
  await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

describe('figures', () => {
  test('distance, climb and Naismith time are shown', async () => {
    await renderRouteDetail();

    for (const label of ['Distance: 4 km', 'Climb: 120 m', 'Est. time: 1 h 5 min']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('the time follows the current pace', async () => {
    await saveTestRoute(context);
    await context.stores.settings.getState().updateSettings({ paceWalk: 3 });

    await openSavedRoute();

    expect(screen.getByText('1 h 32 min')).toBeOnTheScreen();
  });

  test('with no terrain data the time is approximate', async () => {
    await renderRouteDetail({ climbM: null, elevation: null });

    expect(screen.getByLabelText('Time (approx.): 53 min')).toBeOnTheScreen();
    expect(screen.getByText(/no height data/)).toBeOnTheScreen();
  });

  test('each path type and the unconfirmed share have a percentage', async () => {
    await renderRouteDetail();

    for (const label of ['Footpath: 55%', 'Bridleway: 20%', 'Track: 15%', 'Lanes and roads: 10%']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText(/unconfirmed on 12%/)).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  test('a valid name replaces the title', async () => {
    await renderRouteDetail();

    await submitName(' Sunday stroll ');

    expect(screen.getByRole('heading', { name: 'Sunday stroll' })).toBeOnTheScreen();
  });

  test('a blank name gets an error beside the field', async () => {
    await renderRouteDetail();

    await submitName('  ');

    expect(screen.getByText('Give the walk a name.')).toBeOnTheScreen();
  });

  test('a failed write says so and keeps the typed text', async () => {
    await renderRouteDetail();
    await rejectWrites(await context.services.openDatabase());

    await submitName('Sunday stroll');

    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunday stroll');
  });
});

describe('Start navigation', () => {
  test('warns when the map is not downloaded', async () => {
    await renderRouteDetail();

    await pressButton('Start navigation');

    expect(screen.getByText('The map isn’t downloaded')).toBeOnTheScreen();
  });

  test('starts at once when the map is downloaded', async () => {
    const routeId = await saveTestRoute(context);
    await downloadTestPack(context, routeId);
    await openSavedRoute();

    await pressButton('Start navigation');

    expect(context.stores.navigation.getState().session).toMatchObject({ routeId });
  });
});

test('the car park opens in the maps app', async () => {
  const carPark = { lat: 53.365, lon: -1.815, name: 'Village Hall' };
  await renderRouteDetail({ nearestCarPark: { ...carPark, distanceM: 560 } });

  await pressButton('Village Hall, Nearest parking, 560 m away');

  expect(context.services.openInMapsApp).toHaveBeenCalledWith(carPark);
});

test('pressing the grid reference copies it', async () => {
  await renderRouteDetail();

  await pressButton(/^Copy grid reference/);

  expect(context.services.copyText).toHaveBeenCalledWith('SK 123 859');
});

test('sharing passes a GPX file to the share sheet', async () => {
  await renderRouteDetail();

  await pressButton(/^Share GPX file/);

  expect(context.services.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Thornbeck Edge.gpx' }),
  );
});

test('deleting the route returns to the list', async () => {
  await renderRouteDetail();

  await pressButton('Delete walk');
  await pressButton('Delete');

  expect(screen.getByText(/^No saved walks yet/)).toBeOnTheScreen();
});

test('a route whose row is corrupt gets an explanation', async () => {
  await saveTestRoute(context);
  const connection = await context.services.openDatabase();
  await connection.execAsync(`UPDATE route_tracks SET geometry = '[[53.3'`);
  context = await createTestContext(context.services);

  await openSavedRoute();

  expect(screen.getByText('This walk couldn’t be opened')).toBeOnTheScreen();
});

test('a screen that throws offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  context.services.MapView.mockImplementation(() => {
    throw new Error('MapView failed to render');
  });
  await renderRouteDetail();
  consoleError.mockRestore();

  await pressButton('Go back');

  expect(screen.getByRole('heading', { name: 'Routes' })).toBeOnTheScreen();
});
