import { hasNationalSources } from '../support/hasNationalSources';
import { expect, test } from './support/fixtures';
import { listAccessibilityViolations } from './support/listAccessibilityViolations';

const PUB_LOOP_REQUEST = '8 km loop from here finishing at a pub.';

test('acceptance 1: a fresh install shows an empty chat, three sample chips and the safety notice', async ({
  page,
  plan,
}) => {
  await expect(plan.suggestions).toHaveCount(3);
  await expect(page.getByText(/carry a paper map and compass/)).toBeInViewport();
  await expect(page.getByTestId(/-message$/)).toHaveCount(0);
});

test('acceptance 2: a pub loop gives circular options with climb, time and a pub', async ({ plan }) => {
  await plan.sendMessage(PUB_LOOP_REQUEST);

  await plan.expectOptionsNear(8);
  for (const card of await plan.optionCards.all()) {
    await expect(card).toHaveAccessibleName(/\d+ m climb, \d h.*, Circular/);
  }
  await expect(plan.poiMarkers).not.toHaveCount(0);
});

test('acceptance 3: "shorter" replaces the lines with options of about 5.6 km', async ({ plan }) => {
  await plan.sendMessage(PUB_LOOP_REQUEST);
  const previousLineIds = await plan.getLineIds();

  await plan.sendMessage('shorter.');

  await plan.expectOptionsNear(5.6);
  expect((await plan.getLineIds()).filter((lineId) => previousLineIds.includes(lineId))).toEqual([]);
});

test('acceptance 4: "Use this route" opens Route Detail and adds the route to the list', async ({
  page,
  plan,
}) => {
  await plan.sendMessage(PUB_LOOP_REQUEST);
  const [, routeName] = (await plan.optionCards.first().innerText()).split('\n');

  await plan.optionCards.first().click();
  await page.getByRole('button', { name: 'Use this route' }).click();

  await expect(page.getByRole('heading', { name: routeName })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Routes' }).click();
  await expect(page.getByRole('button', { name: routeName }).first()).toBeVisible();
});

test('acceptance 5: a start outside the UK is refused', async ({ plan }) => {
  await plan.sendMessage('a walk from Paris.');
  await expect(plan.latestReply).toContainText('Routes are available in the UK only.');
});

test('acceptance 9: with location denied, "from here" asks for a place name', async ({ plan, simulator }) => {
  await simulator.setState({ permission: 'denied' });
  await plan.sendMessage('a walk from here.');
  await expect(plan.latestReply).toContainText('place name');
});

test('acceptance 11: offline with no graph cache, planning needs a connection', async ({
  plan,
  simulator,
}) => {
  await simulator.setState({ isAirplaneMode: true });
  await plan.sendMessage('5 km from here');

  await expect(plan.latestReply).toHaveText('Planning needs a connection. Saved walks still work.');
  await expect(plan.optionCards).toHaveCount(0);
});

test('the offline chip plans from the bundled paths', async ({ plan, simulator }) => {
  await simulator.setState({ isAirplaneMode: true });
  await plan.sendMessage('5 km from here');

  await plan.suggestions.getByText('Try with the paths on this phone').click();

  await plan.expectOptionsNear(5);
});

for (const chipIndex of [0, 1, 2]) {
  test(`sample chip ${chipIndex + 1} plans a route`, async ({ plan }) => {
    await plan.suggestions.nth(chipIndex).click();
    await expect(plan.optionCards.first()).toBeVisible();
  });
}

test('the chat, the options and the selection survive a restart', async ({ page, plan }) => {
  await plan.planAndSaveRoute('6 km from here');

  await page.reload();

  await expect(page.getByTestId('user-message')).toHaveText('6 km from here');
  await plan.expectOptionsNear(6);
  await expect(plan.optionCards.first()).toBeChecked();
});

test('a long press on the map sets the start', async ({ page, plan }) => {
  await page.getByRole('application', { name: 'Map' }).click({ delay: 800 });
  await plan.expectOptionsNear(5);
});

test('tapping a letter on the map selects its card', async ({ page, plan }) => {
  await plan.sendMessage('6 km from here');
  await page.locator('[data-marker-id="letter-B"]').click();
  await expect(plan.optionCards.nth(1)).toBeChecked();
  await expect(plan.optionCards.nth(1)).toBeInViewport({ ratio: 0.9 });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Plan has no serious accessibility violation in the ${colorScheme} scheme`, async ({ page, plan }) => {
    await page.emulateMedia({ colorScheme });
    expect(await listAccessibilityViolations(page)).toEqual([]);
    await plan.sendMessage(PUB_LOOP_REQUEST);
    await plan.optionCards.first().click();
    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
}

test('the UK bundle gives routes in all four nations', async ({ plan }) => {
  test.skip(!hasNationalSources(), 'Needs the UK source data.');
  for (const placeName of [
    'Edale',
    'Grasmere',
    'Malham',
    'Llanberis',
    'Aviemore',
    'Alfriston',
    'Cushendall',
    'Hampstead',
  ]) {
    await plan.sendMessage(`8 km loop from ${placeName}`);
    await expect(plan.requestChips).toContainText(placeName);
    await plan.expectOptionsNear(8);
  }
});

test('a dismissed safety notice does not return', async ({ page, plan }) => {
  const notice = page.getByText(/carry a paper map and compass/);
  await page.getByRole('button', { name: 'Dismiss safety notice' }).click();
  await expect(notice).toBeHidden();

  await page.reload();

  await expect(plan.suggestions).toHaveCount(3);
  await expect(notice).toBeHidden();
});

test('on a small phone the reply is not hidden by its cards', async ({ page, plan }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await plan.sendMessage(PUB_LOOP_REQUEST);
  await expect(plan.latestReply).toBeInViewport({ ratio: 0.95 });
});
