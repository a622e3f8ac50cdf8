import { expect, type Locator, type Page } from '@playwright/test';

export class NavigatePage {
  readonly offRouteBanner: Locator;
  readonly positionMarker: Locator;

  constructor(private readonly page: Page) {
    this.offRouteBanner = page.getByText(/^You've left the route/);
    this.positionMarker = page.locator('[data-marker-id^="position-"]');
  }

  pressButton(name: string): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Starts and ends on Route Detail. */
  async downloadPack(): Promise<void> {
    await this.pressButton('Download map');
    await this.pressButton('Back');
    await expect(this.page.getByText('Available offline').filter({ visible: true })).toBeVisible({
      timeout: 120_000,
    });
  }

  /** Starts from Route Detail, and accepts the warning that the map is not downloaded. */
  async startWithoutPack(): Promise<void> {
    await this.pressButton('Start navigation');
    await this.pressButton('Start anyway');
  }

  async getWalkedKm(): Promise<number> {
    return parseFloat(await this.page.getByRole('group', { name: /^Walked/ }).innerText());
  }

  async getElapsedSeconds(): Promise<number> {
    const text = await this.page.getByRole('group', { name: /^Elapsed/ }).innerText();
    const [minutes, seconds] = text.split(':').map(parseFloat);
    return minutes * 60 + seconds;
  }

  waitForWalkedKm(minKm: number): Promise<void> {
    return expect.poll(() => this.getWalkedKm()).toBeGreaterThanOrEqual(minKm);
  }

  async dragMap(): Promise<void> {
    await this.page.mouse.move(100, 220);
    await this.page.mouse.down();
    await this.page.mouse.move(200, 260, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Distinct colours in the loaded tiles of the map that holds the position marker. */
  countTileColors(): Promise<number> {
    const map = this.page.getByRole('application').filter({ has: this.positionMarker });
    return map.locator('img.leaflet-tile-loaded').evaluateAll((images: HTMLImageElement[]) => {
      const colors = new Set<number>();
      for (const image of images) {
        const context = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d')!;
        context.drawImage(image, 0, 0);
        const { data } = context.getImageData(0, 0, image.naturalWidth, image.naturalHeight);
        new Uint32Array(data.buffer).forEach((color) => colors.add(color));
      }
      return colors.size;
    });
  }
}
