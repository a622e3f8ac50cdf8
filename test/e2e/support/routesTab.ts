import type { Page } from '@playwright/test';

export async function returnToRoutesTab(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Routes' }).click();
}

export async function swipeRowLeft(page: Page): Promise<void> {
  const row = (await page.getByRole('button', { name: /km · Circular/ }).boundingBox())!;
  const centerY = row.y + row.height / 2;
  await page.mouse.move(row.x + 250, centerY);
  await page.mouse.down();
  await page.mouse.move(row.x + 120, centerY, { steps: 10 });
  await page.mouse.up();
}
