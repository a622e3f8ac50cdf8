import { planTestOptions } from '../../../../test/support/planTestRoutes';
import { buildTestGraph, createWay } from '../../../../test/support/testGraphs';

describe('in a sparse network', () => {
  it('a loop is found that takes the longer of two ways six times', async () => {
    const ways = [
      createWay('0,0 300,0 600,0 600,300 300,300 0,300 0,0'),
      createWay(
        '0,0 150,-360 300,0 450,-360 600,0 960,150 600,300 450,660 300,300 150,660 0,300 -360,150 0,0',
      ),
    ];
    const bounds = { minKm: 4.66, maxKm: 4.7 };
    const [option] = await planTestOptions(buildTestGraph({ ways }), { targetDistanceKm: 4.68, bounds });
    expect(option.distanceKm).toBeCloseTo(4.68);
  });
});
