import { getSharedFraction, planTestOptions, planTestRoutes } from '../../../test/support/planTestRoutes';
import { buildTestGraph, createGridWays } from '../../../test/support/testGraphs';

/** Level to the west of the start, and rising at 1 in 6 to the east. */
const hillside = buildTestGraph({
  ways: createGridWays(3000, 250),
  getElevationM: (x) => Math.max(0, x / 6),
});

describe('a refinement', () => {
  it('differs from the excluded options', async () => {
    const excludedOptions = await planTestOptions(hillside);
    const options = await planTestOptions(hillside, {}, { excludedOptions });
    const sharedFractions = options.flatMap((option) =>
      excludedOptions.map((excluded) => getSharedFraction(option, excluded)),
    );
    expect(Math.max(...sharedFractions)).toBeLessThanOrEqual(0.7);
  });

  it.each(['circular', 'out_and_back'])(
    'keeps most of the anchor when a %s route is shortened',
    async (shape) => {
      const [anchorOption] = await planTestOptions(hillside, { shape, targetDistanceKm: 7, bearingDeg: 90 });
      const { options, anchoredOptionId } = await planTestRoutes(
        hillside,
        { shape, targetDistanceKm: 4.9 },
        { anchorOption },
      );
      expect(
        getSharedFraction(
          options.find(({ id }) => id === anchoredOptionId),
          anchorOption,
        ),
      ).toBeGreaterThan(0.6);
    },
  );

  it('finds the level ground when less climbing is requested', async () => {
    const [option] = await planTestOptions(hillside, { activity: 'hike', climbPreference: 'less' });
    expect(option.climbM).toBe(0);
  });

  it('finds the hill when more climbing is requested', async () => {
    const [option] = await planTestOptions(hillside, { climbPreference: 'more' });
    expect(option.climbM).toBeGreaterThan(200);
  });

  it('keeps a baseline option first when no new route beats it', async () => {
    const [shownOption] = await planTestOptions(hillside);
    const climbBaselineOptions = [{ ...shownOption, climbM: 900 }];
    const [option] = await planTestOptions(
      hillside,
      { id: 'hillier', climbPreference: 'more' },
      { climbBaselineOptions },
    );
    expect(option).toMatchObject({ requestId: 'hillier', climbM: 900, geometry: shownOption.geometry });
  });
});
