import { test as baseTest, expect } from '@playwright/test';

import { startTileServer } from '../../../dev/tiles/startTileServer';
import { PlanPage } from './PlanPage';
import { SimulatorDriver } from './SimulatorDriver';

interface Fixtures {
  /** Each test has its own, so it may stop it. */
  tileServer: Awaited<ReturnType<typeof startTileServer>>;
  plan: PlanPage;
  simulator: SimulatorDriver;
}

/** `page` opens on a fresh install, and fails the test if the app logs an error or a warning. */
export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
  tileServer: async ({}, provide) => {
    const tileServer = await startTileServer({ ...JSON.parse(String(process.env.E2E_TILE_DATA)), port: 0 });
    await provide(tileServer);
    await tileServer.close();
  },
  page: async ({ page, tileServer }, provide) => {
    const consoleErrors: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on('console', (message) => {
      // The browser itself logs each failed request, which offline tests cause on purpose.
      const isFailedRequest = message.text().startsWith('Failed to load resource');
      if (['error', 'warning'].includes(message.type()) && !isFailedRequest)
        consoleErrors.push(message.text());
    });
    await page.goto(`${process.env.E2E_APP_URL}/?tiles=${encodeURIComponent(tileServer.urlTemplate)}`);
    await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
    await provide(page);
    expect(consoleErrors).toEqual([]);
  },
  plan: ({ page }, provide) => provide(new PlanPage(page)),
  simulator: ({ page }, provide) => provide(new SimulatorDriver(page)),
});

export { expect };
