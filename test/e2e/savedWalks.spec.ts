import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { listAccessibilityViolations } from './support/listAccessibilityViolations';
import { returnToRoutesTab, swipeRowLeft } from './support/routesTab';

const NAME_WITH_MARKUP = `Tom's "big" <b>day</b> 🥾`;
const EMPTY_LIST_TEXT = 'No saved walks yet. Plan one in the Plan tab.';

async function renameRoute(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test.beforeEach(({ plan }) => plan.planAndSaveRoute());

test('a renamed walk survives a restart', async ({ page }) => {
  await renameRoute(page, NAME_WITH_MARKUP);

  await page.reload();
  await page.getByRole('tab', { name: 'Routes' }).click();
  await page.getByText(NAME_WITH_MARKUP).click();

  await expect(page.getByRole('heading', { name: NAME_WITH_MARKUP })).toBeVisible();
});

test("the shared GPX file opens in the browser's XML parser, with its name and heights", async ({ page }) => {
  await renameRoute(page, NAME_WITH_MARKUP);

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share GPX file' }).click();
  const gpxText = await readFile(await (await downloadPromise).path(), 'utf8');

  const track = await page.evaluate((text) => {
    const gpx = new DOMParser().parseFromString(text, 'text/xml');
    return {
      hasParserError: gpx.querySelector('parsererror') !== null,
      name: gpx.querySelector('trk > name')?.textContent,
      hasHeights: gpx.querySelector('trkpt > ele') !== null,
    };
  }, gpxText);
  expect(track).toEqual({ hasParserError: false, name: NAME_WITH_MARKUP, hasHeights: true });
});

test('a walk still opens after a swipe is cancelled', async ({ page }) => {
  await returnToRoutesTab(page);

  await swipeRowLeft(page);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: /km · Circular/ }).click();

  await expect(page.getByRole('heading', { name: 'Saved walk' })).toBeVisible();
});

test('a walk can be deleted without a swipe', async ({ page }) => {
  await returnToRoutesTab(page);

  await page.getByRole('button', { name: /^Delete / }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText(EMPTY_LIST_TEXT)).toBeVisible();
});

test('Route Detail, its dialogs and Routes have no serious accessibility violation', async ({ page }) => {
  expect(await listAccessibilityViolations(page)).toEqual([]);

  for (const name of ['Rename', 'Start navigation', 'Delete walk']) {
    await page.getByRole('button', { name }).click();
    expect(await listAccessibilityViolations(page)).toEqual([]);
    await page.getByRole('button', { name: 'Cancel' }).click();
  }

  await returnToRoutesTab(page);
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
