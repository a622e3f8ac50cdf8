import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { listAccessibilityViolations } from './support/listAccessibilityViolations';
import { returnToRoutesTab, swipeRowLeft } from './support/routesTab';

/** The tile server draws each tile on its first request. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name })).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
}

async function downloadMap(page: Page): Promise<void> {
  await pressButton(page, 'Download map');
  await expectHeading(page, 'Map ready');
}

async function waitForPartialProgress(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
}

async function expectStorageUsed(page: Page, expectedText: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText(/^[\d.]+ MB$/)).toHaveText(expectedText);
}

test.beforeEach(({ plan }) => plan.planAndSaveRoute());

test('acceptance 6: a download runs to 100%, becomes ready and shows the offline tick', async ({ page }) => {
  await downloadMap(page);

  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
  await pressButton(page, 'Done');
  await returnToRoutesTab(page);
  await expect(page.getByRole('button', { name: /Available offline/ })).toBeVisible();
});

test('acceptance 10: swiping a route away deletes it and the storage total drops', async ({ page }) => {
  await downloadMap(page);
  await pressButton(page, 'Done');
  await returnToRoutesTab(page);
  await expectStorageUsed(page, /[1-9]/);

  await page.getByRole('tab', { name: 'Routes' }).click();
  await swipeRowLeft(page);
  await pressButton(page, 'Delete');

  await expect(page.getByText('No saved walks yet. Plan one in the Plan tab.')).toBeVisible();
  await expectStorageUsed(page, /^0 MB$/);
});

test('Cancel stops a download and frees its storage', async ({ page, simulator }) => {
  await simulator.setState({ tileFault: 'slow' });
  await pressButton(page, 'Download map');
  await waitForPartialProgress(page);

  await pressButton(page, 'Cancel');

  await expectHeading(page, 'Map not downloaded');
  await page.reload();
  await expectStorageUsed(page, /^0 MB$/);
});

test('a broken tile server fails the download, and Retry finishes it', async ({ page, simulator }) => {
  await simulator.setState({ tileFault: 'broken' });
  await pressButton(page, 'Download map');
  await expectHeading(page, 'Download stopped');

  await simulator.setState({ tileFault: 'none' });
  await pressButton(page, 'Retry');

  await expectHeading(page, 'Map ready');
});

test('a download that fails after its screen is closed is marked in the Routes list', async ({
  page,
  simulator,
}) => {
  await simulator.setState({ tileFault: 'slow' });
  await pressButton(page, 'Download map');
  await pressButton(page, 'Back');
  await returnToRoutesTab(page);

  await simulator.setState({ tileFault: 'broken' });

  await expect(page.getByRole('button', { name: /Map incomplete$/ })).toBeVisible();
});

test('a download resumes by itself when the connection returns', async ({ page, simulator }) => {
  await simulator.setState({ isAirplaneMode: true });
  await pressButton(page, 'Download map');
  await expectHeading(page, 'Download stopped');

  await simulator.setState({ isAirplaneMode: false });

  await expectHeading(page, 'Map ready');
});

test('a download resumes after the app is killed', async ({ page, simulator }) => {
  await simulator.setState({ tileFault: 'slow' });
  await pressButton(page, 'Download map');
  await waitForPartialProgress(page);

  await page.reload();
  await page.getByRole('tab', { name: 'Routes' }).click();
  await simulator.setState({ tileFault: 'none' });

  await expect(page.getByRole('button', { name: /Available offline/ })).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
});

test('Offline Download has no serious accessibility violation', async ({ page }) => {
  await downloadMap(page);

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
