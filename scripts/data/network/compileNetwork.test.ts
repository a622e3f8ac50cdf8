import { EdgeAccess, EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';

import { compileTestGraph } from '../../../test/support/paths/compileTestMap';
import {
  findPath,
  getFlaggedLengthM,
  getTotalLengthM,
  listEdges,
} from '../../../test/support/paths/graphQueries';
import { createRectangle, createWay, type Tags } from '../../../test/support/paths/testMap';

const PATH = { highway: 'footway' };
const TRACK = { highway: 'track' };
const LANE = createWay({ highway: 'unclassified' }, [0, 0], [100, 0], [200, 0], [300, 0]);

describe('topology', () => {
  it('merges consecutive ways with equal attributes, across a bridge', async () => {
    const ways = [
      createWay(PATH, [0, 0], [100, 0]),
      createWay({ ...PATH, bridge: 'yes' }, [120, 0], [100, 0]),
      createWay(PATH, [120, 0], [300, 0]),
    ];
    expect((await compileTestGraph({ ways })).edgeCount).toBe(1);
  });

  it('cuts a long way into edges of about 400 m', async () => {
    const graph = await compileTestGraph({ ways: [createWay(PATH, [0, 0], [3900, 0])] });
    expect(Math.max(...graph.edgeLengthM)).toBeLessThanOrEqual(440);
    expect(getTotalLengthM(graph)).toBeCloseTo(3900, -1);
  });

  it('turns a closed way into a cycle of three edges', async () => {
    const graph = await compileTestGraph({ ways: [createWay(PATH, ...createRectangle(0, 0, 50, 50))] });
    expect(graph).toMatchObject({ nodeCount: 3, edgeCount: 3 });
  });

  it('keeps only the right of way where two ways overlap', async () => {
    const ways = [
      createWay(TRACK, [0, 0], [200, 0]),
      createWay({ ...PATH, designation: 'public_footpath' }, [200, 0], [0, 0]),
    ];
    expect([...(await compileTestGraph({ ways })).edgeAccess]).toEqual([EdgeAccess.RightOfWay]);
  });

  it('drops a short path that joins nothing', async () => {
    const graph = await compileTestGraph({ ways: [LANE, createWay(PATH, [0, 500], [200, 500])] });
    expect(getTotalLengthM(graph)).toBeCloseTo(300, -1);
  });

  it('keeps the network of a small island', async () => {
    const graph = await compileTestGraph({
      ways: [
        createWay(PATH, [0, 0], [3000, 0]),
        createWay(PATH, [0, 200], [2000, 200]),
        createWay(PATH, [0, 2000], [1500, 2000]),
      ],
      islands: [createRectangle(-500, -500, 4000, 500), createRectangle(-500, 1500, 2000, 2500)],
    });
    expect(getTotalLengthM(graph)).toBeCloseTo(4500, -1);
  });
});

describe('a driveway', () => {
  const driveway = createWay({ highway: 'service', service: 'driveway' }, [100, 0], [100, 300]);

  it('is dropped if it leads nowhere', async () => {
    expect(getTotalLengthM(await compileTestGraph({ ways: [LANE, driveway] }))).toBeCloseTo(300, -1);
  });

  it('is kept if it leads to a pub', async () => {
    const graph = await compileTestGraph({
      ways: [LANE, driveway],
      nodes: [{ point: [100, 310], tags: { amenity: 'pub' } }],
    });
    expect(findPath(graph, [0, 0], [100, 300])).not.toBeNull();
  });

  it('is kept if it leads to a path', async () => {
    const graph = await compileTestGraph({ ways: [LANE, driveway, createWay(PATH, [100, 300], [100, 600])] });
    expect(findPath(graph, [0, 0], [100, 600])).not.toBeNull();
  });
});

describe('the ShortLink flag', () => {
  const compileLink = (lengthM: number) =>
    compileTestGraph({
      ways: [
        createWay(TRACK, [-900, 0], [0, 0], [lengthM, 0], [2000, 0]),
        createWay(PATH, [0, 0], [0, 500]),
        createWay(PATH, [lengthM, 0], [lengthM, -500]),
      ],
    });

  it('covers only the part of a track between two paths 300 m apart', async () => {
    expect(getFlaggedLengthM(await compileLink(300), EdgeFlag.ShortLink)).toBeCloseTo(300, -1);
  });

  it('is absent between two paths 500 m apart', async () => {
    expect(getFlaggedLengthM(await compileLink(500), EdgeFlag.ShortLink)).toBe(0);
  });
});

describe('a footway parallel to a road', () => {
  it.each<[number, string, keyof typeof EdgeKind]>([
    [8, 'primary', 'ARoad'],
    [8, 'residential', 'Pavement'],
    [40, 'primary', 'Footpath'],
  ])('%d m from a %s road has the kind %s', async (offsetM, highway, kindName) => {
    const graph = await compileTestGraph({
      ways: [
        createWay({ highway }, [0, 0], [300, 0]),
        createWay(PATH, [0, offsetM], [300, offsetM]),
        createWay(PATH, [0, 0], [0, offsetM], [0, 300]),
      ],
    });
    expect(findPath(graph, [0, offsetM], [300, offsetM])?.map((edge) => graph.edgeKind[edge])).toEqual([
      EdgeKind[kindName],
    ]);
  });
});

describe('surroundings', () => {
  it.each<[Tags, keyof typeof EdgeFlag]>([
    [{ natural: 'wood' }, 'Woodland'],
    [{ leisure: 'park' }, 'Park'],
    [{ landuse: 'residential' }, 'BuiltUp'],
  ])('an area tagged %j sets the flag %s', async (tags, flagName) => {
    const graph = await compileTestGraph({
      ways: [LANE, createWay(tags, ...createRectangle(-50, -50, 350, 50))],
    });
    expect([...graph.edgeFlags]).toEqual([EdgeFlag[flagName]]);
  });

  it('a clearing in a multipolygon wood is not woodland', async () => {
    const graph = await compileTestGraph({
      ways: [
        createWay({}, ...createRectangle(-100, -500, 1600, 500)),
        createWay({}, ...createRectangle(750, -100, 1550, 100)),
        createWay(PATH, [0, 0], [1500, 0]),
      ],
      relations: [
        {
          id: 1,
          tags: { type: 'multipolygon', landuse: 'forest' },
          members: [
            { wayId: 1, role: 'outer' },
            { wayId: 2, role: 'inner' },
          ],
        },
      ],
    });
    expect(getFlaggedLengthM(graph, EdgeFlag.Woodland)).toBeCloseTo(750, -2);
  });

  it('a way along a river is waterside', async () => {
    const graph = await compileTestGraph({
      ways: [LANE, createWay({ waterway: 'river' }, [0, 30], [300, 30])],
    });
    expect([...graph.edgeFlags]).toEqual([EdgeFlag.Waterside]);
  });

  it('a way that only crosses a river is not waterside', async () => {
    const graph = await compileTestGraph({
      ways: [LANE, createWay({ waterway: 'river' }, [150, -300], [150, 300])],
    });
    expect([...graph.edgeFlags]).toEqual([0]);
  });

  it('a way along the shore is coastal', async () => {
    const graph = await compileTestGraph({
      ways: [LANE],
      islands: [createRectangle(-2000, -50, 2000, 2000)],
    });
    expect([...graph.edgeFlags]).toEqual([EdgeFlag.Coastal | EdgeFlag.Waterside]);
  });

  it('a way along a land border is not coastal', async () => {
    const countries = [createRectangle(-2000, -50, 2000, 2000), createRectangle(-2000, -2000, 2000, -50)];
    expect([...(await compileTestGraph({ ways: [LANE], islands: countries })).edgeFlags]).toEqual([0]);
  });

  it('a ford node flags one edge', async () => {
    const graph = await compileTestGraph({
      ways: [createWay(PATH, [0, 0], [100, 0], [2000, 0])],
      nodes: [{ point: [100, 0], tags: { ford: 'yes' } }],
    });
    expect(listEdges(graph).filter((edge) => graph.edgeFlags[edge] & EdgeFlag.Ford)).toHaveLength(1);
  });
});
