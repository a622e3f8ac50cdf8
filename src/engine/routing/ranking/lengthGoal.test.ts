import { planTestOptions } from '../../../../test/support/planTestRoutes';
import { buildTestGraph, createGridWays } from '../../../../test/support/testGraphs';

/** The ground rises at 1 in 5 in every direction from the start. */
const bowl = buildTestGraph({
  ways: createGridWays(4000, 200),
  getElevationM: (x, y) => Math.hypot(x, y) / 5,
});

describe.each(['circular', 'out_and_back'])('the length of a %s route', (shape) => {
  it('never exceeds an upper bound', async () => {
    const options = await planTestOptions(bowl, { shape, targetDistanceKm: 5.1, bounds: { maxKm: 5.1 } });
    expect(Math.max(...options.map(({ distanceKm }) => distanceKm))).toBeLessThanOrEqual(5.1);
  });

  it('never falls below a lower bound', async () => {
    const options = await planTestOptions(bowl, { shape, targetDistanceKm: 4.9, bounds: { minKm: 4.9 } });
    expect(Math.min(...options.map(({ distanceKm }) => distanceKm))).toBeGreaterThanOrEqual(4.9);
  });

  it('is lowered until the time, climb included, just fits a limit', async () => {
    const options = await planTestOptions(bowl, {
      shape,
      targetDistanceKm: 9,
      targetMinutes: 120,
      bounds: { maxMinutes: 120 },
    });
    for (const { estMinutes } of options) {
      expect(estMinutes).toBeLessThanOrEqual(120);
      expect(estMinutes).toBeGreaterThan(100);
    }
  });

  it('favours the requested duration within 15% of the distance', async () => {
    const [option] = await planTestOptions(bowl, { shape, targetDistanceKm: 4.5, targetMinutes: 60 });
    expect(option.distanceKm).toBeCloseTo(4, 1);
  });
});
