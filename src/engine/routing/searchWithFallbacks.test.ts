import { isInsideRing } from '@/engine/geo/polygon';
import { EdgeKind } from '@/engine/graph/edgeCodes';

import {
  createWaypoint,
  getClosestApproachM,
  planTestOptions,
  planTestRoutes,
} from '../../../test/support/planTestRoutes';
import { buildTestGraph, createGridWays, createWay } from '../../../test/support/testGraphs';

describe('a start 400 m up a dead end from a 4 km ring', () => {
  const ring = createWay('400,0 1400,0 1400,1000 400,1000 400,0');
  const graph = buildTestGraph({ ways: [createWay('0,0 400,0'), ring] });

  it('moves to the ring, with a note', async () => {
    expect(await planTestOptions(graph)).toMatchObject([
      { distanceKm: expect.closeTo(4), notes: [{ kind: 'distant_start', distanceM: 400 }] },
    ]);
  });

  it('does not move under a time limit', async () => {
    expect(await planTestRoutes(graph, { bounds: { maxMinutes: 55 } })).toMatchObject({ status: 'failed' });
  });

  it('does not move when the way to the ring is a main road', async () => {
    const ways = [createWay('0,0 20,0'), createWay('20,0 400,0', { kind: EdgeKind.ARoad }), ring];
    expect(await planTestRoutes(buildTestGraph({ ways }))).toMatchObject({ status: 'failed' });
  });

  it('does not offer the ring again as a different route', async () => {
    const excludedOptions = await planTestOptions(graph);
    expect(await planTestRoutes(graph, {}, { excludedOptions })).toMatchObject({ status: 'failed' });
  });
});

describe('a destination with no stated shape or length', () => {
  const request = { targetDistanceKm: null, destination: createWaypoint('High Tor', [0, 3000]) };

  it.each([
    ['a loop is nearly as short', 'circular', ['0,0 500,0 500,3000 0,3000']],
    ['a loop is 4 km longer', 'out_and_back', ['0,0 2000,0 2000,3000 0,3000']],
    ['there is only one path', 'out_and_back', []],
  ])('when %s, is %s', async (_description, expectedShape, otherWays) => {
    const ways = ['0,0 0,1500 0,3000', ...otherWays].map((pointList) => createWay(pointList));
    const [option] = await planTestOptions(buildTestGraph({ ways }), request, { acceptOutAndBack: true });
    expect(option.shape).toBe(expectedShape);
  });
});

describe('a lake to go round', () => {
  const isInLake = (x, y) => x > 0 && x < 2000 && Math.abs(y) < 500;
  const graph = buildTestGraph({
    ways: createGridWays(3000, 250, (x, y) => (isInLake(x, y) ? null : {})),
    features: [
      [500, 450],
      [1500, 450],
      [1950, 0],
      [1500, -450],
      [500, -450],
    ].map((at) => ({ at, kind: 'water', name: 'Long Water' })),
  });
  const lake = { ...createWaypoint('Long Water', [1000, 0], 1100), kind: 'water', isEncircled: true };

  it('determines the length when there is no target', async () => {
    const [option] = await planTestOptions(graph, { targetDistanceKm: null, via: [lake] });
    expect(option).toMatchObject({ name: 'Round Long Water', distanceKm: expect.closeTo(6) });
  });

  it('is inside every option of a longer target', async () => {
    for (const { geometry } of await planTestOptions(graph, { targetDistanceKm: 9, via: [lake] })) {
      expect(
        isInsideRing(
          lake,
          geometry.flatMap(([lat, lon]) => [lon, lat]),
        ),
      ).toBe(true);
    }
  });

  it('is passed at its shore when the target is too short', async () => {
    const [option] = await planTestOptions(graph, { targetDistanceKm: 3, via: [lake] });
    expect(
      Math.min(getClosestApproachM(option, [500, 500]), getClosestApproachM(option, [500, -500])),
    ).toBeLessThan(1);
  });

  it('is not named as a circuit when it is only passed', async () => {
    const [option] = await planTestOptions(graph, { targetDistanceKm: 3, via: [lake] });
    expect(option.name).toBe('Long Water loop');
  });
});
