import { EdgeAccess, EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';

import { getClosestApproachM, planTestOptions } from '../../../../test/support/planTestRoutes';
import { buildTestGraph, createGridWays, toOffset } from '../../../../test/support/testGraphs';

const publicFootpath = { access: EdgeAccess.RightOfWay };
const getMeanX = ({ geometry }) =>
  geometry.reduce((sum, point) => sum + toOffset(point)[0], 0) / geometry.length;

/** With no preference, routes go west, where the ways cost less. */
function buildSplitGraph(west, east, features = []) {
  return buildTestGraph({ ways: createGridWays(2000, 250, (x) => (x < 0 ? west : east)), features });
}

describe('a preference', () => {
  it.each([
    ['water', publicFootpath, { flags: EdgeFlag.Waterside }],
    ['coast', publicFootpath, { flags: EdgeFlag.Coastal }],
    ['woods', publicFootpath, { flags: EdgeFlag.Woodland }],
    [
      'green',
      { ...publicFootpath, flags: EdgeFlag.BuiltUp },
      { access: EdgeAccess.Unconfirmed, flags: EdgeFlag.Park },
    ],
    ['fewer_roads', { ...publicFootpath, kind: EdgeKind.ServiceRoad }, {}],
    ['rights_of_way', { flags: EdgeFlag.Park }, { ...publicFootpath, kind: EdgeKind.Lane }],
    ['paved', {}, { kind: EdgeKind.Pavement }],
    ['no_steps', { kind: EdgeKind.Steps }, { kind: EdgeKind.Lane }],
  ])('for %s changes the route and is reported as satisfied', async (preference, west, east) => {
    const [option] = await planTestOptions(buildSplitGraph(west, east), { preferences: [preference] });
    expect(option.satisfiedPreferences).toEqual([preference]);
  });

  it.each([
    ['views', 'summit'],
    ['toilets', 'toilets'],
  ])('for %s takes every option past the %s', async (preference, kind) => {
    const options = await planTestOptions(buildSplitGraph(publicFootpath, {}, [{ at: [1000, 250], kind }]), {
      preferences: [preference],
    });
    expect(Math.max(...options.map((option) => getClosestApproachM(option, [1000, 250])))).toBeLessThan(1);
  });

  it('is not reported as satisfied where the area cannot meet it', async () => {
    const [option] = await planTestOptions(buildSplitGraph({}, {}), {
      preferences: ['water', 'views', 'rights_of_way', 'fewer_roads'],
    });
    expect(option.satisfiedPreferences).toEqual(['fewer_roads']);
  });
});

describe('a compass direction', () => {
  it.each(['circular', 'out_and_back'])(
    'sends every %s option that way, even over worse ground',
    async (shape) => {
      const options = await planTestOptions(buildSplitGraph(publicFootpath, { kind: EdgeKind.Lane }), {
        shape,
        bearingDeg: 90,
      });
      expect(Math.min(...options.map(getMeanX))).toBeGreaterThan(250);
    },
  );
});
