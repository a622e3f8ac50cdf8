import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, Button } from 'react-native';

import { ResumeWalkDialog } from '@/components/navigate/ResumeWalkDialog';
import { createStores } from '@/store/createStores';

import { openSyntheticBundle } from '../../test/support/bundles';
import { createScriptedLocation } from '../../test/support/createScriptedLocation';
import {
  createTestContext,
  renderWithProviders,
  saveTestRoute,
} from '../../test/support/renderWithProviders';
import { createFix, createWalkFixes } from '../../test/support/simulateWalk';
import { NavigateScreen } from './NavigateScreen';

const Stack = createNativeStackNavigator();

let context, location, routeId, wakeLockCount;

function LaunchScreen({ navigation }) {
  return <Button title="Start" onPress={() => navigation.navigate('Navigate', { routeId })} />;
}

function renderApp() {
  return renderWithProviders(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Launch" component={LaunchScreen} />
        <Stack.Screen name="Navigate" component={NavigateScreen} />
      </Stack.Navigator>
      <ResumeWalkDialog />
    </>,
    context,
  );
}

function pressButton(name: string | RegExp) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

async function startNavigation() {
  await renderApp();
  await pressButton('Start');
}

function walkThrough(points: string) {
  return act(async () => createWalkFixes(points).forEach(location.emitFix));
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function getMapProps() {
  return context.services.MapView.mock.lastCall[0];
}

async function downloadPack() {
  await context.stores.packs.getState().startDownload(routeId);
  await jest.runAllTimersAsync();
  return context.stores.packs.getState().packs[routeId];
}

async function downloadDamagedPack() {
  await downloadPack();
  const [tileFile] = await context.services.files.listFiles('packs');
  await context.services.files.deletePath(tileFile.path);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  wakeLockCount = 0;
  location = createScriptedLocation();
  context = await createTestContext({
    location,
    bundle: openSyntheticBundle(),
    acquireWakeLock: () => {
      wakeLockCount++;
      return () => void wakeLockCount--;
    },
  });
  routeId = await saveTestRoute(context);
});

describe('following the route', () => {
  beforeEach(async () => {
    await startNavigation();
    await act(async () => getMapProps().onReady());
    await walkThrough('0,0 0,610');
  });

  test('shows the distance walked and remaining, and the elapsed time', async () => {
    await advanceTime(3000);
    expect(screen.getByLabelText('Walked: 0.6 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining: 3.4 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Elapsed: 0:03')).toBeOnTheScreen();
  });

  test('announces the off-route banner', async () => {
    await walkThrough('0,610 80,610');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "You've left the route, 80 m to rejoin. It’s to the west.",
    );
  });

  test('says when fixes are weak', async () => {
    await act(async () =>
      Array(3)
        .fill(createFix([0, 610], 0, 80))
        .forEach(location.emitFix),
    );
    expect(screen.getByText('GPS is weak here')).toBeOnTheScreen();
  });

  test('says when fixes have stopped', async () => {
    await advanceTime(20_000);
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  test('copies the grid reference', async () => {
    await pressButton(/^Grid reference/);
    expect(context.services.copyText).toHaveBeenCalledWith(expect.stringMatching(/^SK 12\d\d 86\d\d$/));
  });

  test('panning stops the camera from following', async () => {
    await act(async () => getMapProps().onUserPan());
    const expectedCamera = getMapProps().camera;
    await walkThrough('0,610 0,700');
    expect(getMapProps().camera).toBe(expectedCamera);
  });

  test('Re-centre returns the camera to the position', async () => {
    await act(async () => getMapProps().onUserPan());
    await walkThrough('0,610 0,700');
    await pressButton('Re-centre');
    expect(getMapProps().camera).toMatchObject({ center: getMapProps().circle.center, zoom: 16 });
  });

  test('the clock and the periodic save do not re-render the map', async () => {
    context.services.MapView.mockClear();
    await advanceTime(10_000);
    expect(context.services.MapView).not.toHaveBeenCalled();
  });

  test('a compass event turns the marker without changing the lines', async () => {
    const expectedLines = getMapProps().lines;
    await act(async () => location.emitHeading(135));
    expect(getMapProps().markers.at(-1).rotationDeg).toBe(135);
    expect(getMapProps().lines).toBe(expectedLines);
  });

  test('walking on changes only the tail of the walked line', async () => {
    const previousLines = getMapProps().lines;
    await walkThrough('0,610 0,700');
    const changedLines = getMapProps().lines.filter((line) => !previousLines.includes(line));
    expect(changedLines.map((line) => line.id)).toEqual(['walked-tail']);
  });

  test('the wake lock is released while paused', async () => {
    expect(wakeLockCount).toBe(1);
    await pressButton('Pause');
    expect(wakeLockCount).toBe(0);
  });

  test('declining to end keeps the session', async () => {
    await pressButton('End');
    await pressButton('Keep going');
    expect(screen.getByLabelText('Walked: 0.6 km')).toBeOnTheScreen();
  });

  test('ending shows only distance and time', async () => {
    await advanceTime(60_000);
    await pressButton('End');
    await pressButton('End walk');
    const figures = screen.getAllByRole('group').map((figure) => figure.props['aria-label']);
    expect(figures).toEqual(['Distance: 0.6 km', 'Time: 1 min']);
  });

  test('ending releases the wake lock and the sensors', async () => {
    await pressButton('End');
    await pressButton('End walk');
    expect(wakeLockCount).toBe(0);
    expect(location.countListeners()).toBe(0);
  });

  test('a relaunched app resumes with its progress', async () => {
    await advanceTime(5000);
    await screen.unmountAsync();
    context = { ...context, stores: await createStores(context.services) };
    await renderApp();
    await pressButton('Resume');
    expect(screen.getByLabelText('Walked: 0.6 km')).toBeOnTheScreen();
  });

  test('a remounted app offers to resume', async () => {
    await screen.unmountAsync();
    await renderApp();
    await pressButton('Resume');
    expect(screen.getByLabelText('Walked: 0.6 km')).toBeOnTheScreen();
  });

  test('ending before fixes resume warns that the distance may be short', async () => {
    await advanceTime(20_000);
    await pressButton('End');
    expect(screen.getByText(/distance may be short/)).toBeOnTheScreen();
  });
});

describe('the Android back button', () => {
  let backListeners;

  /** As on Android, the newest listener that returns true consumes the event. */
  function pressBackButton() {
    return act(async () => void [...backListeners].reverse().some((listener) => listener()));
  }

  beforeEach(async () => {
    backListeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
    await startNavigation();
    await pressBackButton();
  });

  test('asks before ending the walk', () => {
    expect(screen.getByText('End this walk?')).toBeOnTheScreen();
  });

  test('pressed again keeps the walk going', async () => {
    await pressBackButton();
    expect(screen.queryByText('End this walk?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('location permission', () => {
  test.each(['denied', 'disabled', 'approximate'])(
    'when %s, there is a link to the settings',
    async (permission) => {
      location.permission = permission;
      await startNavigation();
      await pressButton('Open settings');
      expect(context.services.openDeviceSettings).toHaveBeenCalled();
    },
  );

  test('when denied, no session starts', async () => {
    location.permission = 'denied';
    await startNavigation();
    expect(context.stores.navigation.getState().session).toBeNull();
  });

  test('a withdrawal is noticed on return to the foreground', async () => {
    await startNavigation();
    location.permission = 'denied';
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    expect(screen.getByText(/can’t follow your position/)).toBeOnTheScreen();
  });
});

test('the screen-lock notice is dismissed permanently', async () => {
  await startNavigation();
  await pressButton('Got it');
  expect(screen.queryByText(/phone is locked/)).toBeNull();
  expect(context.stores.settings.getState().settings.screenLockAcknowledged).toBe(true);
});

describe('the base map', () => {
  test('a ready pack is used even when online', async () => {
    const pack = await downloadPack();
    await startNavigation();
    const directories = context.services.MapView.mock.calls.map(([props]) => props.tiles.directory);
    expect(new Set(directories)).toEqual(new Set([`packs/${pack.id}`]));
  });

  test('a pack with a missing tile can be repaired', async () => {
    await downloadDamagedPack();
    await startNavigation();
    await pressButton('Repair');
    await advanceTime(1000);
    expect(context.stores.packs.getState().packs[routeId].state).toBe('ready');
  });

  test('a pack with a missing tile is preferred to online tiles', async () => {
    await downloadDamagedPack();
    await startNavigation();
    expect(getMapProps().tiles.kind).toBe('pack');
  });

  test('bundled paths are drawn when the tile map never becomes ready', async () => {
    await startNavigation();
    await advanceTime(4000);
    expect(screen.getByTestId('bundled-paths-map')).toBeOnTheScreen();
  });

  test('a tile map that becomes ready late takes over', async () => {
    await startNavigation();
    await advanceTime(4000);
    await act(async () => getMapProps().onReady());
    expect(screen.queryByTestId('bundled-paths-map')).toBeNull();
  });
});
