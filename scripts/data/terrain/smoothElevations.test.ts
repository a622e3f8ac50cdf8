import { compileTestGraph } from '../../../test/support/paths/compileTestMap';
import { getReturnClimbM } from '../../../test/support/paths/graphQueries';
import { createWay } from '../../../test/support/paths/testMap';

const PATH = { highway: 'path' };

/** Level ground with a 15 m spur across it every 900 m. */
function getSpurElevationM(x: number) {
  return 100 + Math.max(15 - Math.abs((x % 900) - 450) * 0.15, 0);
}

it('an ordinary path keeps most of the climb of the ground', async () => {
  const graph = await compileTestGraph({
    ways: [createWay(PATH, [0, 0], [3600, 0])],
    getElevationM: getSpurElevationM,
  });
  expect(getReturnClimbM(graph)).toBeGreaterThan(85);
});

it('a towpath over the same ground has no climb', async () => {
  const ways = [createWay(PATH, [0, 0], [3600, 0]), createWay({ waterway: 'canal' }, [0, 10], [3600, 10])];
  expect(getReturnClimbM(await compileTestGraph({ ways, getElevationM: getSpurElevationM }))).toBe(0);
});

it.each([{ ...PATH, railway: 'abandoned' }, { highway: 'cycleway' }])(
  'a long straight way tagged %j has no climb',
  async (tags) => {
    const ways = [createWay(tags, [0, 0], [3600, 0])];
    expect(getReturnClimbM(await compileTestGraph({ ways, getElevationM: getSpurElevationM }))).toBe(0);
  },
);

it('a long straight cycleway over a real hill keeps its summit', async () => {
  const graph = await compileTestGraph({
    ways: [createWay({ highway: 'cycleway' }, [-1500, 0], [1500, 0])],
    getElevationM: (x) => 200 - Math.abs(x) * 0.1,
  });
  expect(getReturnClimbM(graph)).toBeGreaterThan(290);
});

it('a bridge adds no climb, even with a junction on it', async () => {
  const bridge = { ...PATH, bridge: 'yes' };
  const graph = await compileTestGraph({
    ways: [
      createWay(PATH, [-300, 0], [-100, 0]),
      createWay(bridge, [-100, 0], [0, 0], [100, 0]),
      createWay(bridge, [0, 0], [100, 50]),
      createWay(PATH, [100, 50], [100, 0], [300, 0]),
    ],
    getElevationM: (x) => Math.min(60 + Math.abs(x) * 0.5, 100),
  });
  expect(getReturnClimbM(graph)).toBe(0);
});

it('a tunnel adds no climb', async () => {
  const graph = await compileTestGraph({
    ways: [
      createWay(PATH, [-900, 0], [-600, 0]),
      createWay({ ...PATH, tunnel: 'yes' }, [-600, 0], [600, 0]),
      createWay(PATH, [600, 0], [900, 0]),
    ],
    getElevationM: (x) => Math.max(200 - Math.abs(x) * 0.2, 100),
  });
  expect(getReturnClimbM(graph)).toBe(0);
});
