import { planTestOptions } from '../../../../test/support/planTestRoutes';
import { buildTestGraph, createWay } from '../../../../test/support/testGraphs';

const NORTHWARD_PATH = '0,0 0,450 0,900 0,1350 0,1800 0,2250 0,2700';

describe('an out-and-back route', () => {
  it.each([
    ['along', NORTHWARD_PATH],
    ['against', NORTHWARD_PATH.split(' ').reverse().join(' ')],
  ])('turns at half the target, part-way %s an edge', async (_direction, points) => {
    const [option] = await planTestOptions(buildTestGraph({ ways: [createWay(points)] }), {
      shape: 'out_and_back',
    });
    expect(option.distanceKm).toBeCloseTo(4);
  });

  it.each([
    ['walk', 0],
    ['hike', 400],
  ])('climbs on a %s %d m, given a level path and a mountain', async (activity, expected) => {
    const graph = buildTestGraph({
      ways: [createWay('0,-2000 0,-1000 0,0 0,1000 0,2000')],
      features: [
        { at: [0, 2000], kind: 'summit' },
        { at: [0, -2000], kind: 'water' },
      ],
      getElevationM: (_x, y) => Math.max(0, y / 5),
    });
    const [option] = await planTestOptions(graph, { shape: 'out_and_back', activity });
    expect(option.climbM).toBe(expected);
  });

  it('turns at a viewpoint that is near halfway', async () => {
    const graph = buildTestGraph({
      ways: [createWay(NORTHWARD_PATH)],
      features: [{ at: [0, 1800], kind: 'viewpoint' }],
    });
    const [option] = await planTestOptions(graph, { shape: 'out_and_back' });
    expect(option.distanceKm).toBeCloseTo(3.6);
  });
});
