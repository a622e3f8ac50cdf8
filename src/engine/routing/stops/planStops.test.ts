import {
  createWaypoint,
  getClosestApproachM,
  getRepeatedFraction,
  planTestOptions,
  planTestRoutes,
} from '../../../../test/support/planTestRoutes';
import { buildTestGraph, createGridWays, createWay, toPosition } from '../../../../test/support/testGraphs';

const ways = createGridWays(3000, 250);
const grid = buildTestGraph({ ways });
const TOR = [1000, 500];
const tor = createWaypoint('High Tor', TOR);
const getWorstApproachM = (options, point) =>
  Math.max(...options.map((option) => getClosestApproachM(option, point)));

describe('a waypoint', () => {
  it.each(['circular', 'out_and_back'])('is passed by every %s option', async (shape) => {
    const options = await planTestOptions(grid, {
      shape,
      targetDistanceKm: 6,
      via: [tor, createWaypoint('Mill', [250, 750])],
    });
    expect(Math.max(getWorstApproachM(options, TOR), getWorstApproachM(options, [250, 750]))).toBeLessThan(1);
  });

  it('is visited up a dead end', async () => {
    const graph = buildTestGraph({ ways: [...ways, createWay('1000,500 1125,625')] });
    const options = await planTestOptions(graph, { via: [createWaypoint('Pike', [1125, 625])] });
    expect(getWorstApproachM(options, [1125, 625])).toBeLessThan(1);
  });

  it('fails with a length that succeeds when it is too far for the target', async () => {
    const { reason, minimumKm } = await planTestRoutes(grid, { targetDistanceKm: 2, via: [tor] });
    expect(reason).toBe('waypoint_too_far');
    expect(await planTestRoutes(grid, { targetDistanceKm: minimumKm, via: [tor] })).toMatchObject({
      status: 'ok',
    });
  });

  it('is unreachable when it is a hill that paths only pass below', async () => {
    const via = [{ ...createWaypoint('The Tooth', [1125, 625], 0), kind: 'hill' }];
    expect(await planTestRoutes(grid, { via })).toMatchObject({ reason: 'waypoint_unreachable' });
  });

  it('fails by name when no connected path comes near it', async () => {
    const graph = buildTestGraph({ ways: [...ways, createWay('4000,0 4000,300')] });
    const result = await planTestRoutes(graph, { via: [createWaypoint('The Holm', [4000, 0])] });
    expect(result).toEqual({ status: 'failed', reason: 'waypoint_unreachable', name: 'The Holm' });
  });
});

describe('a destination', () => {
  it('determines the length when there is no target', async () => {
    const [option] = await planTestOptions(grid, {
      shape: 'out_and_back',
      targetDistanceKm: null,
      destination: tor,
    });
    expect(option).toMatchObject({ name: 'High Tor and back', distanceKm: expect.closeTo(3) });
  });

  it('is the turning point of an out-and-back route that is lengthened to a target', async () => {
    const [{ geometry, distanceKm }] = await planTestOptions(grid, {
      shape: 'out_and_back',
      targetDistanceKm: 5,
      destination: tor,
    });
    expect(geometry[(geometry.length - 1) / 2]).toEqual([tor.lat, tor.lon]);
    expect(distanceKm).toBeCloseTo(5);
  });

  it('is unreachable when it is a hill whose top is 170 m from any path', async () => {
    const destination = { ...createWaypoint('The Tooth', [1125, 625], 0), kind: 'hill' };
    expect(await planTestRoutes(grid, { destination })).toMatchObject({ reason: 'waypoint_unreachable' });
  });

  it('is left by another way on a loop', async () => {
    const [option] = await planTestOptions(grid, { targetDistanceKm: null, destination: tor });
    expect(getRepeatedFraction(option)).toBe(0);
  });
});

describe('a pub', () => {
  const anyPub = { kind: 'pub', name: null, position: null, timing: 'end' };
  const village = buildTestGraph({
    ways,
    features: [
      { at: [250, 0], kind: 'cafe', name: 'The Teapot' },
      { at: [500, 0], kind: 'pub', name: 'The Crown' },
      { at: [-1000, 750], kind: 'pub', name: 'The Plough' },
    ],
  });

  it.each(['circular', 'out_and_back'])('comes as late as possible on every %s option', async (shape) => {
    for (const { pois, distanceKm } of await planTestOptions(village, { shape, finishPoi: anyPub })) {
      expect(pois).toMatchObject([{ name: 'The Crown', atKm: expect.closeTo(distanceKm - 0.5) }]);
    }
  });

  it('is at the finish when it is beside the start', async () => {
    const [option] = await planTestOptions(village, { start: toPosition([500, 0]), finishPoi: anyPub });
    expect(option.pois[0].atKm).toBe(option.distanceKm);
  });

  it('comes about halfway when a stop on the way is requested', async () => {
    const [{ pois, distanceKm }] = await planTestOptions(village, {
      finishPoi: { ...anyPub, timing: 'midway' },
    });
    expect(Math.abs(pois[0].atKm / distanceKm - 0.5)).toBeLessThan(0.1);
  });

  it('is the named one, although another is nearer', async () => {
    const [option] = await planTestOptions(village, {
      finishPoi: { ...anyPub, name: 'The Plough', position: toPosition([-1000, 750]) },
    });
    expect(option.pois).toMatchObject([{ name: 'The Plough' }]);
  });

  describe('150 m down a dead end from the start', () => {
    const ringWays = [createWay('0,0 200,0 1000,0 1000,1000 0,1000 0,0'), createWay('0,0 0,-150')];
    const offRoutePub = { at: [0, -150], kind: 'pub', name: 'The Crown' };

    it('is marked as off the route', async () => {
      const graph = buildTestGraph({ ways: ringWays, features: [offRoutePub] });
      const [option] = await planTestOptions(graph, { finishPoi: anyPub });
      expect(option.pois).toMatchObject([{ offRouteM: 150 }]);
    });

    it('ranks below one that the route passes just before the finish', async () => {
      const features = [offRoutePub, { at: [200, 0], kind: 'pub', name: 'The Plough' }];
      const [option] = await planTestOptions(buildTestGraph({ ways: ringWays, features }), {
        finishPoi: anyPub,
      });
      expect(option.pois).toMatchObject([{ name: 'The Plough' }]);
    });
  });

  it('does not count when it is near the route but far by path', async () => {
    const graph = buildTestGraph({
      ways: [createWay('0,0 500,0 1000,0 1000,1000 0,1000 0,0'), createWay('1000,0 1000,-900 500,-50')],
      features: [{ at: [500, -50], kind: 'pub' }],
    });
    const [option] = await planTestOptions(graph, { finishPoi: anyPub });
    expect(option.pois).toEqual([]);
  });
});
