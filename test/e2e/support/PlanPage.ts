import { expect, type Locator, type Page } from '@playwright/test';

const DISPLAY_ROUNDING_KM = 0.05;

export class PlanPage {
  readonly optionCards: Locator;
  readonly routeLines: Locator;
  readonly poiMarkers: Locator;
  readonly latestReply: Locator;
  readonly suggestions: Locator;
  readonly requestChips: Locator;

  constructor(private readonly page: Page) {
    this.optionCards = page.getByRole('radio', { name: /^Option / });
    this.routeLines = page.locator('[data-line-id]:not([data-line-id$="-casing"])');
    this.poiMarkers = page.locator('[data-marker-id^="poi-"]');
    // The thread is an inverted list, so the newest message comes first.
    this.latestReply = page.getByTestId('app-message').first();
    this.suggestions = page.getByRole('group', { name: 'Suggestions' }).getByRole('button');
    this.requestChips = page.getByRole('group', { name: 'Your request' });
  }

  async submitMessage(text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Message' }).fill(text);
    await this.page.getByRole('button', { name: 'Send' }).click();
  }

  async waitForReply(): Promise<void> {
    await expect(this.page.getByTestId(/-message$/).first()).toHaveAttribute('data-testid', 'app-message');
  }

  async sendMessage(text: string): Promise<void> {
    await this.submitMessage(text);
    await this.waitForReply();
  }

  getLineIds(): Promise<(string | undefined)[]> {
    return this.routeLines.evaluateAll((lines) => lines.map((line) => line.dataset.lineId));
  }

  /** Asserts one to three cards within 15% of `expectedKm`, and one line on the map for each. */
  async expectOptionsNear(expectedKm: number): Promise<void> {
    await expect(this.optionCards.first()).toBeVisible();
    const cardTexts = await this.optionCards.allInnerTexts();
    expect(cardTexts.length).toBeLessThanOrEqual(3);
    for (const cardText of cardTexts) {
      const distanceKm = Number(/([\d.]+)\skm ·/.exec(cardText)?.[1]);
      expect(Math.abs(distanceKm - expectedKm)).toBeLessThanOrEqual(0.15 * expectedKm + DISPLAY_ROUNDING_KM);
    }
    await expect(this.routeLines).toHaveCount(cardTexts.length);
  }

  /** Plans a route, saves its first option and waits for Route Detail. */
  async planAndSaveRoute(text = '3 km loop from here'): Promise<void> {
    await this.sendMessage(text);
    await this.optionCards.first().click();
    await this.page.getByRole('button', { name: 'Use this route' }).click();
    await expect(this.page.getByRole('button', { name: 'Start navigation' })).toBeVisible();
  }
}
