import type { Page } from '@playwright/test';

import type { LatLon } from '@/types/geo';

import type { SimulatorState } from '../../../dev/simulator/simulator.store';

/** Controls the simulated phone of the dev entry. */
export class SimulatorDriver {
  constructor(private readonly page: Page) {}

  getState(): Promise<SimulatorState> {
    return this.page.evaluate(() => window.simulatorStore.getState());
  }

  async setState(changes: Partial<SimulatorState>): Promise<void> {
    await this.page.evaluate((state) => void window.simulatorStore.setState(state), changes);
  }

  /** Emits exactly one fix, and stops the periodic ones. */
  emitFix(position: LatLon, accuracyM = 10): Promise<void> {
    return this.setState({ hasGpsSignal: false, lastFix: { ...position, accuracyM, ts: Date.now() } });
  }

  /** Presses a button of the dev controls, such as "Walk the route" or "Stray 70 m". */
  async pressControl(name: string): Promise<void> {
    const toggle = this.page.getByRole('button', { name: 'Simulator controls' });
    await toggle.click();
    await this.page.getByRole('complementary').getByRole('button', { name }).click();
    await toggle.click();
  }
}
