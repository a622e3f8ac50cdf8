import { EdgeAccess, EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';

import {
  createWaypoint,
  getClosestApproachM,
  planTestOptions,
} from '../../../../test/support/planTestRoutes';
import { createTestRequest } from '../../../../test/support/routeFixtures';
import { buildTestGraph, createGridWays, createWay } from '../../../../test/support/testGraphs';
import { computeEdgeCosts } from './edgeCosts';

const { RightOfWay, Unconfirmed } = EdgeAccess;
const lane = { kind: EdgeKind.Lane };

async function getCost(attributes, request = {}) {
  const graph = buildTestGraph({ ways: [createWay('0,0 0,300', attributes)] });
  const [cost] = await computeEdgeCosts(graph, createTestRequest(request), async () => {});
  return cost;
}

describe('computeEdgeCosts', () => {
  it.each([
    ['a right of way', 'a permissive path', { access: RightOfWay }, {}],
    ['a permissive path', 'an unconfirmed one', {}, { access: Unconfirmed }],
    ['an unconfirmed path', 'a lane', { access: Unconfirmed }, lane],
    ['a public footpath along a drive', 'a lane', { kind: EdgeKind.ServiceRoad, access: RightOfWay }, lane],
    [
      'a short track that joins paths',
      'a lane',
      { kind: EdgeKind.Track, access: Unconfirmed, flags: EdgeFlag.ShortLink },
      lane,
    ],
    ['a lane', 'a long unconfirmed track', lane, { kind: EdgeKind.Track, access: Unconfirmed }],
    ['a lane', 'a long unconfirmed service road', lane, { kind: EdgeKind.ServiceRoad, access: Unconfirmed }],
    ['a lane', 'a B road', lane, { kind: EdgeKind.BRoad }],
    ['a town park', 'a town alley', { flags: EdgeFlag.BuiltUp | EdgeFlag.Park }, { flags: EdgeFlag.BuiltUp }],
    [
      'a town waterside',
      'a town alley',
      { flags: EdgeFlag.BuiltUp | EdgeFlag.Waterside },
      { flags: EdgeFlag.BuiltUp },
    ],
  ])('makes %s cost less than %s', async (_cheaperName, _costlierName, cheaper, costlier) => {
    expect(await getCost(cheaper)).toBeLessThan(await getCost(costlier));
  });

  it('makes steep ground cost more on a walk than on a hike', async () => {
    const steepPath = { flags: EdgeFlag.Steep };
    expect(await getCost(steepPath, { activity: 'walk' })).toBeGreaterThan(
      await getCost(steepPath, { activity: 'hike' }),
    );
  });

  it('makes steps cost a runner more than a lane', async () => {
    expect(await getCost({ kind: EdgeKind.Steps }, { activity: 'run' })).toBeGreaterThan(
      await getCost(lane, { activity: 'run' }),
    );
  });
});

describe('an avoided place', () => {
  const graph = buildTestGraph({
    ways: createGridWays(2000, 250, (x) => (x > 0 ? { access: RightOfWay } : lane)),
  });

  it('is entered by no option', async () => {
    const options = await planTestOptions(graph, { avoid: [createWaypoint('Quarry', [700, 0], 500)] });
    expect(Math.min(...options.map((option) => getClosestApproachM(option, [700, 0])))).toBeGreaterThan(500);
  });

  it('closes an edge that passes it between two nodes', async () => {
    expect(await getCost({}, { avoid: [createWaypoint('Farm', [100, 150])] })).toBe(Infinity);
  });

  it('can still be left when it contains the start', async () => {
    expect(await planTestOptions(graph, { avoid: [createWaypoint('Town', [0, 0], 400)] })).not.toHaveLength(
      0,
    );
  });
});
