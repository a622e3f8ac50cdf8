import { EdgeKind } from '@/engine/graph/edgeCodes';

import {
  createTestQuery,
  createWaypoint,
  planTestOptions,
  planTestRoutes,
} from '../../../test/support/planTestRoutes';
import { buildTestGraph, createGridWays, createWay, toPosition } from '../../../test/support/testGraphs';
import { getSearchRadiusKm, planRoutes } from './planRoutes';

const grid = buildTestGraph({ ways: createGridWays(3000, 250) });
const sixKmRing = buildTestGraph({
  ways: [createWay('0,0 750,0 1500,0 1500,750 1500,1500 750,1500 0,1500 0,750 0,0')],
});

afterEach(() => jest.restoreAllMocks());

/** Makes every time slice expire at once. */
function mockFastClock() {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
}

describe('planRoutes', () => {
  it('returns three loops where the network has them', async () => {
    const options = await planTestOptions(grid);
    expect(options.map(({ shape }) => shape)).toEqual(['circular', 'circular', 'circular']);
  });

  it('finds the only loop of a sparse network', async () => {
    const options = await planTestOptions(sixKmRing, { targetDistanceKm: 5.5 });
    expect(options.map(({ distanceKm }) => distanceKm)).toEqual([expect.closeTo(6)]);
  });

  it('gives the same routes whatever the request id and the clock', async () => {
    const first = await planTestOptions(grid, { id: 'first' });
    mockFastClock();
    const second = await planTestOptions(grid, { id: 'second' });
    expect(second.map(({ geometry }) => geometry)).toEqual(first.map(({ geometry }) => geometry));
  });

  it('lets a timer cancel it part-way through', async () => {
    mockFastClock();
    const signal = { aborted: false };
    setTimeout(() => (signal.aborted = true), 0);
    expect(await planRoutes(grid, createTestQuery(), signal)).toEqual({ status: 'cancelled' });
  });
});

describe('when no loop fits', () => {
  it('offers the closest loop and an out-and-back route', async () => {
    expect(await planTestRoutes(sixKmRing)).toEqual({
      status: 'failed',
      reason: 'no_matching_route',
      alternatives: [
        { shape: 'circular', distanceKm: 6 },
        { shape: 'out_and_back', distanceKm: 4 },
      ],
    });
  });

  it('offers no loop on a network that has none', async () => {
    const result = await planTestRoutes(buildTestGraph({ ways: [createWay('0,0 700,0 1400,0')] }));
    expect(result).toMatchObject({ alternatives: [{ shape: 'out_and_back', distanceKm: 2.8 }] });
  });

  it('marks the closest loop as off target once it is accepted', async () => {
    const [option] = await planTestOptions(sixKmRing, {}, { acceptClosest: true });
    expect(option.notes).toEqual([{ kind: 'off_target', direction: 'longer' }]);
  });

  it('marks an accepted loop that retraces more than a tenth of its length', async () => {
    const graph = buildTestGraph({ ways: [createWay('0,0 400,0 800,0 1400,0 1400,600 800,600 800,0')] });
    const [option] = await planTestOptions(graph, {}, { acceptClosest: true });
    expect(option.notes).toEqual([{ kind: 'repeated_path', lengthM: 800 }]);
  });

  it('leaves out off-target loops when an accepted one is on target', async () => {
    const ways = ['0,0 400,0 800,0 1400,0 1400,600 800,600 800,0', '0,0 -1300,0 -1300,1300 0,1300 0,0'];
    const graph = buildTestGraph({ ways: ways.map((pointList) => createWay(pointList)) });
    const options = await planTestOptions(graph, {}, { acceptClosest: true });
    expect(options).toMatchObject([{ distanceKm: expect.closeTo(4) }]);
  });

  it('never closes a loop with a long stretch of A road', async () => {
    const ways = [
      createWay('0,0 0,500 750,500 1500,500 1500,0'),
      createWay('1500,0 750,0 0,0', { kind: EdgeKind.ARoad }),
    ];
    expect(await planTestRoutes(buildTestGraph({ ways }), {}, { acceptClosest: true })).toMatchObject({
      status: 'failed',
    });
  });
});

describe('main roads', () => {
  it('are not chained into a loop by short breaks', async () => {
    const ways = [
      ...['0,0 700,0', '1000,0 1000,700', '1000,1000 300,1000'].map((pointList) =>
        createWay(pointList, { kind: EdgeKind.ARoad }),
      ),
      ...['700,0 1000,0', '1000,700 1000,1000', '300,1000 0,1000 0,0'].map((pointList) =>
        createWay(pointList),
      ),
    ];
    expect(await planTestRoutes(buildTestGraph({ ways }))).toMatchObject({ status: 'failed' });
  });

  it('are skipped as a start in favour of a path that is a little further away', async () => {
    const road = createWay('3000,0 3400,0', { kind: EdgeKind.ARoad });
    const graph = buildTestGraph({ ways: [...createGridWays(3000, 250), road] });
    const [option] = await planTestOptions(graph, { start: toPosition([3400, 100]) });
    expect(option.notes).toEqual([{ kind: 'distant_start', distanceM: 400 }]);
  });

  it('are skipped as a start when the nearest exit is beyond the link limit', async () => {
    const road = createWay('3000,0 3400,0 3800,0 4200,0 4600,0', { kind: EdgeKind.ARoad });
    const graph = buildTestGraph({ ways: [...createGridWays(3000, 250), road] });
    const [option] = await planTestOptions(graph, { start: toPosition([4200, 0]) });
    expect(option.notes).toEqual([{ kind: 'distant_start', distanceM: 1200 }]);
  });
});

describe('getSearchRadiusKm', () => {
  it('is half the target plus 1 km', () => {
    expect(getSearchRadiusKm(createTestQuery({ targetDistanceKm: 8 }).request)).toBe(5);
  });

  it('reaches beyond a destination', () => {
    const { request } = createTestQuery({
      targetDistanceKm: null,
      destination: createWaypoint('Tor', [0, 10_000]),
    });
    expect(getSearchRadiusKm(request)).toBeCloseTo(14);
  });

  it('never exceeds that of the longest route', () => {
    expect(getSearchRadiusKm(createTestQuery({ via: [createWaypoint('Tor', [0, 90_000])] }).request)).toBe(
      21,
    );
  });
});
