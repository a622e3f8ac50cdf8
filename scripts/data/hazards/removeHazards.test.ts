import { EdgeFlag } from '@/engine/graph/edgeCodes';

import { compileTestGraph, type TestLandscape } from '../../../test/support/paths/compileTestMap';
import { findPath, getFlaggedLengthM, getTotalLengthM } from '../../../test/support/paths/graphQueries';
import { createRectangle, createWay, type Point, type Tags } from '../../../test/support/paths/testMap';

const CAT_BELLS = { lat: 54.5684, lon: -3.1707 };

/** Whether a path that runs 1 km east from the origin survives whole. */
async function isPathRetained(landscape: Partial<TestLandscape>, tags: Tags = {}) {
  const graph = await compileTestGraph({
    ...landscape,
    ways: [createWay({ highway: 'path', ...tags }, [0, 0], [1000, 0])],
  });
  return findPath(graph, [0, 0], [1000, 0]) !== null;
}

describe('on a mountain, a path', () => {
  const arete = { getElevationM: (_: number, y: number) => 900 - Math.abs(y) * 0.8 };

  it('is removed where the ground falls away on both sides', async () => {
    expect(await isPathRetained(arete)).toBe(false);
  });

  it('is kept on such a ridge if sac_scale grades it as a walk', async () => {
    expect(await isPathRetained(arete, { sac_scale: 'mountain_hiking' })).toBe(true);
  });

  it('is kept where the ground falls away on one side', async () => {
    expect(await isPathRetained({ getElevationM: (_, y) => 900 - Math.max(y, 0) })).toBe(true);
  });

  it('is kept over a pointed summit', async () => {
    const getElevationM = (x: number, y: number) => 900 - Math.abs(y) * (Math.abs(x - 500) < 30 ? 0.8 : 0.3);
    const summit = { point: [500, 0] as Point, tags: { natural: 'peak' } };
    expect(await isPathRetained({ getElevationM, nodes: [summit] })).toBe(true);
  });

  it('is kept on a listed walking route that is graded T3', async () => {
    const graph = await compileTestGraph({
      origin: CAT_BELLS,
      ways: [createWay({ highway: 'path', sac_scale: 'demanding_mountain_hiking' }, [0, 0], [0, 300])],
    });
    expect(getTotalLengthM(graph)).toBeCloseTo(300, -1);
  });

  it('is removed where it climbs a face', async () => {
    expect(
      await isPathRetained({ getElevationM: (x) => 500 + Math.min(Math.max(x - 450, 0), 100) * 0.9 }),
    ).toBe(false);
  });

  it('is kept and flagged steep at a gradient of 40%', async () => {
    const graph = await compileTestGraph({
      ways: [createWay({ highway: 'path' }, [0, 0], [1000, 0])],
      getElevationM: (x) => 500 + x * 0.4,
    });
    expect(getFlaggedLengthM(graph, EdgeFlag.Steep)).toBeCloseTo(1000, -1);
  });

  it('is removed in a listed zone, even with no terrain data and a walking grade', async () => {
    const stridingEdge = { lat: 54.5256, lon: -3.015 };
    expect(await isPathRetained({ origin: stridingEdge }, { sac_scale: 'hiking' })).toBe(false);
  });
});

describe('a 1 km path that leads only to a hazard', () => {
  const approach = createWay({ highway: 'path' }, [0, 0], [1000, 0]);
  const sands = createWay({ highway: 'path', tidal: 'yes' }, [1000, 0], [1200, 0]);

  it('stops 400 m short of a tagged one', async () => {
    expect(getTotalLengthM(await compileTestGraph({ ways: [approach, sands] }))).toBeCloseTo(600, -2);
  });

  it('stops 400 m short of one in the terrain', async () => {
    const graph = await compileTestGraph({
      ways: [approach],
      getElevationM: (x, y) => (x > 990 ? 900 - Math.abs(y) : 900),
    });
    expect(getTotalLengthM(graph)).toBeCloseTo(600, -2);
  });

  it('is kept as far as a viewpoint', async () => {
    const graph = await compileTestGraph({
      ways: [approach, sands],
      nodes: [{ point: [900, 5], tags: { tourism: 'viewpoint' } }],
    });
    expect(getTotalLengthM(graph)).toBeCloseTo(900, -2);
  });
});

describe('at the coast, a path', () => {
  const estuary = {
    islands: [createRectangle(-900, -900, 100, 900), createRectangle(900, -900, 1900, 900)],
    getElevationM: () => 0,
  };

  it('is removed where it crosses an estuary', async () => {
    expect(await isPathRetained(estuary, { designation: 'public_footpath' })).toBe(false);
  });

  it('is kept where it crosses on a bridge', async () => {
    expect(await isPathRetained(estuary, { bridge: 'yes' })).toBe(true);
  });

  it('is kept on a sea wall just outside the coastline', async () => {
    expect(
      await isPathRetained({ islands: [createRectangle(-900, 60, 1900, 900)], getElevationM: () => 0 }),
    ).toBe(true);
  });

  it('is kept on a headland that the coastline omits', async () => {
    expect(await isPathRetained({ ...estuary, getElevationM: () => 30 })).toBe(true);
  });

  it('is removed if it is one long ford', async () => {
    expect(await isPathRetained({}, { ford: 'yes' })).toBe(false);
  });
});
