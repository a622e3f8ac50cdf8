import * as fc from 'fast-check';

import { compileTestFiles } from '../../../test/support/paths/compileTestMap';
import { createMemoryBundle } from '../../../test/support/paths/createMemoryBundle';
import { findPath, getTotalLengthM, listEdges } from '../../../test/support/paths/graphQueries';
import { createWay, type Point } from '../../../test/support/paths/testMap';
import { BundleDataError } from '../bundle/BundleDataError';
import { getCumulativeDistancesM } from '../geo/measure';
import { createProjection } from '../geo/projection';
import { createPathSource } from './createPathSource';

/** Four files meet here, on the prime meridian. */
const ORIGIN = { lat: 52.2, lon: 0 };
const { toLatLon, toX, toY } = createProjection(ORIGIN);

let files: Map<string, Uint8Array>;

/** A zigzag 12 km long that passes through the origin. */
function createZigzag(): Point[] {
  return Array.from({ length: 121 }, (_, index) => [index * 100 - 6000, (index % 2) * 30]);
}

function fetchWays(radiusKm: number, center = ORIGIN, bundleFiles = files) {
  return createPathSource(createMemoryBundle(bundleFiles)).fetchWays(center, radiusKm);
}

beforeAll(async () => {
  files = await compileTestFiles({
    origin: ORIGIN,
    ways: [
      createWay({ highway: 'path' }, ...createZigzag()),
      createWay({ highway: 'track' }, ...createZigzag().map(([x, y]): Point => [y, x])),
      createWay({ waterway: 'river' }, [-2000, 500], [2000, 500]),
    ],
    getElevationM: (x, y) => 100 + 20 * Math.sin(x / 150) + y / 100,
  });
});

describe('the graph', () => {
  it('is connected across cell and file boundaries', async () => {
    expect(findPath(await fetchWays(7), [-6000, 0], [0, -6000])).not.toBeNull();
  });

  it('holds every edge once', async () => {
    expect(getTotalLengthM(await fetchWays(7))).toBeCloseTo(240 * Math.hypot(100, 30), -2);
  });

  it('holds exactly the nodes within any circle', async () => {
    const whole = await fetchWays(7);
    const offsetM = fc.integer({ min: -5000, max: 5000 });
    const property = fc.asyncProperty(
      offsetM,
      offsetM,
      fc.integer({ min: 500, max: 6000 }),
      async (x, y, radiusM) => {
        const expectedNodes = whole.nodeX.filter(
          (nodeX, node) => Math.hypot(nodeX - x, whole.nodeY[node] - y) <= radiusM,
        );
        expect((await fetchWays(radiusM / 1000, toLatLon(x, y))).nodeCount).toBe(expectedNodes.length);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  it('is empty where the bundle has no paths', async () => {
    expect(await fetchWays(5, { lat: 57, lon: -4 })).toMatchObject({ edgeCount: 0, features: [] });
  });

  it('tells the far bank of a river from the near bank', async () => {
    const graph = await fetchWays(3);
    expect(graph.isAcrossWater(toLatLon(-900, 450), toLatLon(-900, 550))).toBe(true);
    expect(graph.isAcrossWater(toLatLon(-900, 450), toLatLon(-900, 50))).toBe(false);
  });
});

describe("every edge's shape", () => {
  it('runs from its start node to its end node', async () => {
    const graph = await fetchWays(7);
    for (const edge of listEdges(graph)) {
      const { points } = graph.getEdgeShape(edge);
      const ends = [points[0], points[points.length - 1]].map(([lat, lon]) => [toX(lon), toY(lat)]);
      const nodes = [graph.edgeFrom[edge], graph.edgeTo[edge]];
      expect(ends).toEqual(
        nodes.map((node) => [expect.closeTo(graph.nodeX[node]), expect.closeTo(graph.nodeY[node])]),
      );
    }
  });

  it('has the stated length', async () => {
    const graph = await fetchWays(7);
    for (const edge of listEdges(graph)) {
      expect(getCumulativeDistancesM(graph.getEdgeShape(edge).points).pop()).toBeCloseTo(
        graph.edgeLengthM[edge],
        0,
      );
    }
  });

  it('has the stated ascent', async () => {
    const graph = await fetchWays(7);
    for (const edge of listEdges(graph)) {
      const elevation = graph.getEdgeShape(edge).elevation ?? [];
      const ascentM = elevation
        .slice(1)
        .reduce((sum, value, index) => sum + Math.max(value - elevation[index], 0), 0);
      expect(graph.edgeAscentM[edge]).toBe(ascentM);
    }
  });
});

describe('loading', () => {
  afterEach(() => jest.restoreAllMocks());

  it('reads nothing for a smaller circle at the same centre', async () => {
    const bundle = createMemoryBundle(files);
    const pathSource = createPathSource(bundle);
    await pathSource.fetchWays(ORIGIN, 5);
    const readRange = jest.spyOn(bundle, 'readRange');
    await pathSource.fetchWays(ORIGIN, 3.8);
    expect(readRange).not.toHaveBeenCalled();
  });

  it('lets a timer run when it takes longer than a frame', async () => {
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 10));
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);
    await fetchWays(5);
    expect(onTimer).toHaveBeenCalled();
  });

  it('succeeds on a retry after a failed read', async () => {
    const bundle = createMemoryBundle(files);
    const pathSource = createPathSource(bundle);
    jest.spyOn(bundle, 'readRange').mockRejectedValueOnce(new Error('I/O error'));
    await expect(pathSource.fetchWays(ORIGIN, 5)).rejects.toThrow(BundleDataError);
    expect((await pathSource.fetchWays(ORIGIN, 5)).edgeCount).toBeGreaterThan(0);
  });

  it('rejects with BundleDataError when any one bit is flipped', async () => {
    const property = fc.asyncProperty(
      fc.constantFrom(...files),
      fc.nat(),
      fc.nat(7),
      async ([fileName, file], offset, bit) => {
        const corruptFile = file.slice();
        corruptFile[offset % file.length] ^= 1 << bit;
        await expect(fetchWays(9, ORIGIN, new Map(files).set(fileName, corruptFile))).rejects.toThrow(
          BundleDataError,
        );
      },
    );
    await fc.assert(property, { seed: 1 });
  });

  it('rejects with BundleDataError when a file is truncated anywhere', async () => {
    const property = fc.asyncProperty(
      fc.constantFrom(...files),
      fc.nat(),
      async ([fileName, file], length) => {
        const truncatedFiles = new Map(files).set(fileName, file.subarray(0, length % file.length));
        await expect(fetchWays(9, ORIGIN, truncatedFiles)).rejects.toThrow(BundleDataError);
      },
    );
    await fc.assert(property, { seed: 1 });
  });
});
