import { expect, test } from './support/fixtures';
import { listAccessibilityViolations } from './support/listAccessibilityViolations';

test.beforeEach(({ page }) => page.getByRole('tab', { name: 'Settings' }).click());

test('units and pace survive a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'miles' }).click();
  await page.getByRole('button', { name: 'Walking pace, 2.8 mph' }).click();
  await page.getByRole('textbox', { name: 'Pace on level ground' }).fill('3,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByRole('button', { name: 'Walking pace, 3.5 mph' })).toBeVisible();
});

test('Settings has no serious accessibility violation', async ({ page }) => {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // Polling waits out the colour transition of the pressable rows.
    await expect.poll(() => listAccessibilityViolations(page)).toEqual([]);
  }
});

test('the sample prompts use the chosen units', async ({ page, plan }) => {
  await page.getByRole('radio', { name: 'miles' }).click();
  await page.getByRole('tab', { name: 'Plan' }).click();

  await expect(plan.suggestions).toHaveText([/^5 mile loop/, /hour/, /^3 miles/]);
});
