import { offsetPosition, toLatLon } from '@/engine/geo/measure';

import { test as appTest, expect } from './support/fixtures';
import { listAccessibilityViolations } from './support/listAccessibilityViolations';
import { NavigatePage } from './support/NavigatePage';

const test = appTest.extend<{ navigate: NavigatePage }>({
  navigate: ({ page }, provide) => provide(new NavigatePage(page)),
});

test.beforeEach(async ({ plan, simulator }) => {
  await plan.planAndSaveRoute();
  await simulator.setState({ speedKmh: 90 });
  await simulator.pressControl('Walk the route');
});

test('acceptance 7: with a ready pack and no network, the map renders and the dot moves', async ({
  page,
  navigate,
  simulator,
  tileServer,
}) => {
  await navigate.downloadPack();
  await tileServer.close();
  await simulator.setState({ isAirplaneMode: true, walkedM: 0, isWalking: true });
  await page.reload();

  await page.getByRole('tab', { name: 'Routes' }).click();
  await page.getByRole('button', { name: /Available offline/ }).click();
  await navigate.pressButton('Start navigation');

  await expect(page.getByText('Offline', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect.poll(() => navigate.countTileColors()).toBeGreaterThan(100);
  const firstPosition = await navigate.positionMarker.getAttribute('data-position');
  await expect(navigate.positionMarker).not.toHaveAttribute('data-position', String(firstPosition));
});

test('with a ready pack, navigation makes no request even when there is a signal', async ({
  page,
  navigate,
  simulator,
}) => {
  await navigate.downloadPack();
  await simulator.setState({ walkedM: 0, isWalking: true });
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await navigate.pressButton('Start navigation');
  await navigate.waitForWalkedKm(0.1);
  await navigate.pressButton('Show the whole route');
  await expect.poll(() => navigate.countTileColors()).toBeGreaterThan(100);

  expect(requestedUrls.filter((url) => url.startsWith('http'))).toEqual([]);
});

test('acceptance 8: three fixes 70 m off raise the banner and a pulse, and one at 20 m clears it', async ({
  navigate,
  simulator,
}) => {
  await navigate.startWithoutPack();
  await navigate.waitForWalkedKm(0.1);
  // Due north of the northernmost point, no other part of the route can be nearer.
  const { walkedRoute } = await simulator.getState();
  const northernmost = toLatLon(
    walkedRoute!.geometry.reduce((best, point) => (point[0] > best[0] ? point : best)),
  );

  await simulator.emitFix(offsetPosition(northernmost, 0, 70));
  await simulator.emitFix(offsetPosition(northernmost, 0, 70));
  expect((await simulator.getState()).hapticPulseCount).toBe(0);

  await simulator.emitFix(offsetPosition(northernmost, 0, 70));
  await expect(navigate.offRouteBanner).toHaveText("You've left the route, 70 m to rejoin");
  expect((await simulator.getState()).hapticPulseCount).toBe(1);

  await simulator.emitFix(offsetPosition(northernmost, 0, 20));
  await expect(navigate.offRouteBanner).toBeHidden();
});

test('a killed app offers to resume, with progress and time intact', async ({
  page,
  navigate,
  simulator,
}) => {
  await navigate.startWithoutPack();
  await navigate.waitForWalkedKm(0.4);
  await simulator.setState({ hasGpsSignal: false });

  await page.reload();
  await navigate.pressButton('Resume');

  // The last save can be 5 s old, which is 125 m at the playback speed.
  expect(await navigate.getWalkedKm()).toBeGreaterThanOrEqual(0.2);
  expect(await navigate.getElapsedSeconds()).toBeGreaterThanOrEqual(14);
});

test('an ended walk is summarised, and is not offered again', async ({ page, navigate }) => {
  await navigate.startWithoutPack();
  await navigate.pressButton('End');
  await navigate.pressButton('End walk');
  await expect(page.getByRole('heading', { name: 'Walk ended' })).toBeVisible();
  await navigate.pressButton('Done');

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Routes' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('denied location is explained, and navigation starts once it is allowed', async ({
  page,
  navigate,
  simulator,
}) => {
  await simulator.setState({ permission: 'denied' });
  await navigate.startWithoutPack();
  await expect(page.getByText(/can’t follow your position/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await simulator.setState({ permission: 'granted' });

  await expect(navigate.positionMarker).toBeVisible();
});

test.describe('with no pack and no signal', () => {
  test.beforeEach(async ({ navigate, simulator }) => {
    await simulator.setState({ isAirplaneMode: true, isWalking: false });
    await navigate.startWithoutPack();
  });

  test('the route, the position and nearby paths are drawn', async ({ page }) => {
    await expect(page.getByTestId('position-dot')).toBeInViewport();
    await expect(page.getByTestId('line-route')).toBeInViewport();
    await expect(page.getByTestId('nearby-paths')).toHaveAttribute('d', /^M/);
  });

  test('the map can be dragged and re-centred', async ({ page, navigate }) => {
    const getDotX = async () => Math.round((await page.getByTestId('position-dot').boundingBox())!.x);
    const centeredX = await getDotX();

    await navigate.dragMap();
    await expect.poll(getDotX).toBeGreaterThan(centeredX + 50);

    await navigate.pressButton('Re-centre');
    await expect.poll(getDotX).toBe(centeredX);
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the off-route state has no serious accessibility violation in ${colorScheme} mode`, async ({
    page,
    navigate,
    simulator,
  }) => {
    await page.emulateMedia({ colorScheme });
    await navigate.startWithoutPack();
    await navigate.waitForWalkedKm(0.1);
    await simulator.pressControl('Stray 70 m');
    await expect(navigate.offRouteBanner).toBeVisible();

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
}
