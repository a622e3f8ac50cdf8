import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('a wide window shows the app at phone width beside the controls', async ({ page }) => {
  await expect(page.getByRole('main')).toHaveCSS('width', '390px');
  await expect(page.getByLabel('Airplane mode')).toBeInViewport();
});

test('the airplane mode control takes the app offline', async ({ page }) => {
  await page.getByLabel('Airplane mode').check();
  await expect(page.getByRole('main').getByText('Offline')).toBeVisible();
});

test('the location control moves the simulated phone', async ({ page, simulator }) => {
  await page.getByLabel('Simulated location').fill('53.15, -1.85');
  await page.getByRole('button', { name: 'Move' }).click();
  await expect.poll(() => simulator.getState()).toMatchObject({ position: { lat: 53.15, lon: -1.85 } });
});

test('dragging the cards with a mouse scrolls them and selects none', async ({ page, plan }) => {
  await plan.sendMessage('6 km from here');

  await plan.optionCards.first().hover({ position: { x: 260, y: 40 } });
  await page.mouse.down();
  await page.mouse.move(0, 600, { steps: 5 });
  await page.mouse.up();

  await expect(plan.optionCards.last()).toBeInViewport();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('a second tab waits until the first is closed', async ({ page, context }) => {
  const secondPage = await context.newPage();
  await secondPage.goto(page.url());
  await expect(secondPage.getByText('Fingerpost is open in another tab')).toBeVisible();

  await page.close();

  await expect(secondPage.getByRole('textbox', { name: 'Message' })).toBeVisible();
});
