import { EdgeAccess, EdgeKind } from '@/engine/graph/edgeCodes';

import { compileTestGraph } from '../../../test/support/paths/compileTestMap';
import { findPath } from '../../../test/support/paths/graphQueries';
import { createWay, ENGLISH_ORIGIN, type Tags } from '../../../test/support/paths/testMap';

const SCOTTISH_ORIGIN = { lat: 56.7, lon: -3.7 };
const PUBLIC_FOOTPATH = { highway: 'footway', designation: 'public_footpath' };

/** Compiles a way that cuts across a bend in a lane, and returns its class, or null if a walker cannot use it. */
async function compileShortCut(tags: Tags, { nodeTags = {} as Tags, origin = ENGLISH_ORIGIN } = {}) {
  const graph = await compileTestGraph({
    origin,
    ways: [
      createWay({ highway: 'tertiary' }, [0, -200], [0, 0], [0, 500], [200, 500], [200, 0], [200, -200]),
      createWay(tags, [0, 0], [100, 0], [200, 0]),
    ],
    nodes: [{ point: [100, 0], tags: nodeTags }],
  });
  const edges = findPath(graph, [0, 0], [200, 0]);
  return edges?.length === 1 ? { kind: graph.edgeKind[edges[0]], access: graph.edgeAccess[edges[0]] } : null;
}

describe('access', () => {
  it.each<Tags>([
    PUBLIC_FOOTPATH,
    { highway: 'service', service: 'driveway', access: 'private', designation: 'public_footpath' },
    { highway: 'track', access: 'no', designation: 'public_bridleway' },
    { highway: 'track', designation: 'unclassified_highway;restricted_byway' },
    { highway: 'track', designation: 'byway_open_to_all_traffic' },
  ])('is a right of way on %j', async (tags) => {
    expect(await compileShortCut(tags)).toMatchObject({ access: EdgeAccess.RightOfWay });
  });

  it.each<Tags>([
    { highway: 'unclassified' },
    { highway: 'footway', footway: 'sidewalk' },
    { highway: 'path', designation: 'permissive_footpath' },
    { highway: 'footway', foot: 'designated' },
    { highway: 'track', access: 'private', foot: 'permissive' },
    { highway: 'track', access: 'permissive' },
  ])('is open on %j', async (tags) => {
    expect(await compileShortCut(tags)).toMatchObject({ access: EdgeAccess.Open });
  });

  it.each(['footway', 'path', 'bridleway', 'track', 'service'])(
    'is unconfirmed on an untagged %s in England',
    async (highway) => {
      expect(await compileShortCut({ highway })).toMatchObject({ access: EdgeAccess.Unconfirmed });
    },
  );

  it('is open on an untagged track in Scotland', async () => {
    expect(await compileShortCut({ highway: 'track' }, { origin: SCOTTISH_ORIGIN })).toMatchObject({
      access: EdgeAccess.Open,
    });
  });

  it('is forbidden on a private track in Scotland', async () => {
    expect(
      await compileShortCut({ highway: 'track', access: 'private' }, { origin: SCOTTISH_ORIGIN }),
    ).toBeNull();
  });

  it.each<Tags>([
    { highway: 'track', access: 'private' },
    { highway: 'bridleway', access: 'private' },
    { highway: 'residential', access: 'no' },
    { highway: 'track', access: 'private', designation: 'permissive_footpath' },
    { highway: 'cycleway', foot: 'no' },
    { ...PUBLIC_FOOTPATH, foot: 'no' },
    { highway: 'motorway', foot: 'yes' },
    { highway: 'motorway_link' },
    { highway: 'trunk', motorroad: 'yes' },
    { highway: 'primary', tunnel: 'yes' },
    { highway: 'unclassified', tunnel: 'yes' },
    { route: 'ferry', foot: 'yes' },
    { highway: 'construction', designation: 'public_footpath' },
    { highway: 'proposed' },
    { highway: 'path', 'mtb:scale:imba': '3' },
    { highway: 'cycleway', name: 'Red Downhill Track' },
    { highway: 'track', name: 'Private Road' },
    { highway: 'footway', name: 'Penny Lane (Closed)' },
    { ...PUBLIC_FOOTPATH, name: 'Channel crossing (dangerous)' },
    { highway: 'via_ferrata' },
    { ...PUBLIC_FOOTPATH, sac_scale: 'demanding_mountain_hiking' },
    { highway: 'path', sac_scale: 'alpine_hiking' },
    { highway: 'path', name: 'Climbers path (scramble)' },
    { highway: 'footway', name: "Climber's Path" },
    { highway: 'footway', name: 'Suspension bridge (unsafe)' },
    { ...PUBLIC_FOOTPATH, tidal: 'yes' },
    { highway: 'footway', name: 'Coast path (LOW TIDE)' },
  ])('is forbidden on %j', async (tags) => {
    expect(await compileShortCut(tags)).toBeNull();
  });
});

describe('a node', () => {
  it.each<Tags>([
    { barrier: 'stile' },
    { barrier: 'gate' },
    { barrier: 'kissing_gate' },
    { barrier: 'cattle_grid' },
    { barrier: 'gate', access: 'private', foot: 'yes' },
    { ford: 'yes' },
  ])('tagged %j does not block a path', async (nodeTags) => {
    expect(await compileShortCut({ highway: 'path' }, { nodeTags })).not.toBeNull();
  });

  it.each<Tags>([
    { barrier: 'gate', locked: 'yes' },
    { barrier: 'gate', access: 'private' },
    { barrier: 'gate', foot: 'no' },
    { barrier: 'wall' },
  ])('tagged %j blocks a path', async (nodeTags) => {
    expect(await compileShortCut({ highway: 'path' }, { nodeTags })).toBeNull();
  });

  it('tagged as a private gate does not block a public footpath', async () => {
    expect(
      await compileShortCut(PUBLIC_FOOTPATH, { nodeTags: { barrier: 'gate', access: 'private' } }),
    ).not.toBeNull();
  });

  it('tagged as a locked gate blocks a public footpath', async () => {
    expect(
      await compileShortCut(PUBLIC_FOOTPATH, { nodeTags: { barrier: 'gate', locked: 'yes' } }),
    ).toBeNull();
  });
});

it.each<[Tags, keyof typeof EdgeKind]>([
  [{ highway: 'path' }, 'Footpath'],
  [{ highway: 'path', designation: 'public_bridleway' }, 'Bridleway'],
  [{ highway: 'footway', footway: 'crossing' }, 'Pavement'],
  [{ highway: 'service', designation: 'public_footpath' }, 'ServiceRoad'],
  [{ highway: 'secondary' }, 'BRoad'],
  [{ highway: 'trunk' }, 'ARoad'],
])('the kind of %j is %s', async (tags, kindName) => {
  expect(await compileShortCut(tags)).toMatchObject({ kind: EdgeKind[kindName] });
});
