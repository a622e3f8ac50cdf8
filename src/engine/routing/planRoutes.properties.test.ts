import * as fc from 'fast-check';

import { EdgeKind } from '@/engine/graph/edgeCodes';

import {
  getDrawnLengthKm,
  getRepeatedFraction,
  getSharedFraction,
  listSegments,
  planTestRoutes,
} from '../../../test/support/planTestRoutes';
import { buildTestGraph, createGridWays, toPosition } from '../../../test/support/testGraphs';

const SEED = 20270108;
const CASE_COUNT = 80;
const GRID_EDGE_COUNT = 840;

const edgeArbitrary = fc.option(
  fc.record({
    kind: fc.constantFrom(EdgeKind.Footpath, EdgeKind.Footpath, ...Object.values(EdgeKind)),
    access: fc.nat(2),
    flags: fc.nat(255),
  }),
  { freq: 4 },
);
const coordinateArbitrary = fc.integer({ min: -1500, max: 1500 });
const caseArbitrary = fc.record({
  edges: fc.array(edgeArbitrary, { minLength: GRID_EDGE_COUNT, maxLength: GRID_EDGE_COUNT }),
  hillHeightM: fc.nat(200),
  request: fc.record({
    start: fc.tuple(coordinateArbitrary, coordinateArbitrary).map(toPosition),
    shape: fc.constantFrom('circular', 'circular', 'out_and_back'),
    targetDistanceKm: fc.integer({ min: 10, max: 120 }).map((tenths) => tenths / 10),
    activity: fc.constantFrom('walk', 'hike', 'run'),
    climbPreference: fc.constantFrom('any', 'less', 'more'),
    preferences: fc.subarray(['water', 'woods', 'fewer_roads', 'views'], { maxLength: 2 }),
  }),
});

const plannedCases = [];
const failedCases = [];
const listOptions = () => plannedCases.flatMap(({ options }) => options);

beforeAll(async () => {
  for (const { edges, hillHeightM, request } of fc.sample(fc.noBias(caseArbitrary), {
    seed: SEED,
    numRuns: CASE_COUNT,
  })) {
    const ways = createGridWays(3000, 300, () => edges.pop());
    const graph = buildTestGraph({
      ways,
      getElevationM: (x, y) => 200 + hillHeightM * Math.sin(x / 700) * Math.cos(y / 900),
    });
    const result = await planTestRoutes(graph, request);
    (result.status === 'ok' ? plannedCases : failedCases).push({ ...result, graph, ways, request });
  }
});

function isOnWay({ points: [from, to] }, [x, y]) {
  const detourM =
    Math.hypot(x - from[0], y - from[1]) +
    Math.hypot(x - to[0], y - to[1]) -
    Math.hypot(to[0] - from[0], to[1] - from[1]);
  return detourM < 0.01;
}

describe('on random networks', () => {
  it('most requests get routes', () => {
    expect(plannedCases.length).toBeGreaterThan(CASE_COUNT * 0.9);
  });

  it('every route is closed', () => {
    for (const { geometry } of listOptions()) expect(geometry.at(-1)).toEqual(geometry[0]);
  });

  it('every route is connected: each segment lies along one way of the network', () => {
    for (const { options, ways } of plannedCases) {
      const straySegments = options
        .flatMap(listSegments)
        .filter(({ from, to }) => !ways.some((way) => isOnWay(way, from) && isOnWay(way, to)));
      expect(straySegments).toEqual([]);
    }
  });

  it('the stated length equals the drawn length', () => {
    for (const option of listOptions())
      expect(option.distanceKm / getDrawnLengthKm(option)).toBeCloseTo(1, 2);
  });

  it('every route is within 15% of the target', () => {
    for (const { options, request } of plannedCases) {
      for (const { distanceKm } of options)
        expect(Math.abs(distanceKm / request.targetDistanceKm - 1)).toBeLessThanOrEqual(0.15);
    }
  });

  it('a loop retraces at most a tenth of its length', () => {
    const loops = listOptions().filter(({ shape }) => shape === 'circular');
    expect(Math.max(...loops.map(getRepeatedFraction))).toBeLessThanOrEqual(0.1);
  });

  it('a loop has no spur', () => {
    for (const loop of listOptions().filter(({ shape }) => shape === 'circular')) {
      const keys = listSegments(loop).map(({ key }) => key);
      expect(keys.filter((key, index) => key === keys[index + 1])).toEqual([]);
    }
  });

  it('an out-and-back route returns the same way', () => {
    for (const { geometry } of listOptions().filter(({ shape }) => shape === 'out_and_back')) {
      expect([...geometry].reverse()).toEqual(geometry);
    }
  });

  it('each mix sums to 100%', () => {
    for (const { pathMix, accessMix } of listOptions()) {
      expect(pathMix.footpath + pathMix.bridleway + pathMix.other).toBe(100);
      expect(accessMix.rightOfWay + accessMix.open + accessMix.unconfirmed).toBe(100);
    }
  });

  it('the climb is at least the highest point minus the lowest', () => {
    for (const { climbM, elevation } of listOptions()) {
      expect(climbM).toBeGreaterThanOrEqual(Math.max(...elevation) - Math.min(...elevation));
    }
  });

  it('no two options share more than 70%', () => {
    const sharedFractions = plannedCases.flatMap(({ options }) =>
      options.flatMap((option) =>
        options.filter((other) => other !== option).map((other) => getSharedFraction(option, other)),
      ),
    );
    expect(Math.max(...sharedFractions)).toBeLessThanOrEqual(0.7);
  });

  it('options have different names', () => {
    for (const { options } of plannedCases)
      expect(new Set(options.map(({ name }) => name)).size).toBe(options.length);
  });

  it('options are ordered by climb per kilometre if that was requested, and otherwise by closeness', () => {
    for (const { options, request } of plannedCases) {
      const sortKeys = options.map(
        ({ climbM, distanceKm }) =>
          ({
            less: climbM / distanceKm,
            more: -climbM / distanceKm,
            any: Math.round(Math.abs(distanceKm - request.targetDistanceKm) * 1000),
          })[request.climbPreference],
      );
      expect(sortKeys).toEqual([...sortKeys].sort((a, b) => a - b));
    }
  });

  it('every alternative offered after a failure succeeds', async () => {
    expect.hasAssertions();
    for (const { graph, request, alternatives } of failedCases) {
      for (const { shape, distanceKm } of alternatives) {
        const result = await planTestRoutes(
          graph,
          { ...request, shape, targetDistanceKm: distanceKm },
          { acceptClosest: true },
        );
        expect(result.status).toBe('ok');
      }
    }
  });
});
