import { createPathSource } from '@/engine/graph/createPathSource';

import { describeWithUkData, openUkBundle } from '../../../test/support/bundles';
import { createTestQuery, planTestOptions } from '../../../test/support/planTestRoutes';
import { getSearchRadiusKm } from './planRoutes';

async function planFrom(lat, lon, overrides = {}) {
  const { request } = createTestQuery({ start: { lat, lon }, targetDistanceKm: 8, ...overrides });
  const graph = await createPathSource(openUkBundle()).fetchWays(request.start, getSearchRadiusKm(request));
  return planTestOptions(graph, request);
}

describeWithUkData('routes on the UK network', () => {
  it.each([
    ['Edale', 53.3683, -1.816],
    ['Grasmere', 54.459, -3.024],
    ['Malham', 54.062, -2.153],
    ['Llanberis', 53.121, -4.128],
    ['Aviemore', 57.194, -3.828],
    ['Alfriston', 50.808, 0.156],
    ['Hampstead', 51.556, -0.178],
  ])('offer a choice of 8 km loops from %s', async (_name, lat, lon) => {
    expect(await planFrom(lat, lon)).toHaveLength(3);
  });

  it('have no known climb in Northern Ireland', async () => {
    const [option] = await planFrom(55.081, -6.062);
    expect(option.climbM).toBeNull();
  });

  it('show almost no climb along the Rochdale Canal', async () => {
    const [option] = await planFrom(53.7395, -2.013, {
      shape: 'out_and_back',
      climbPreference: 'less',
      preferences: ['water'],
    });
    expect(option.climbM).toBeLessThan(30);
  });

  it('go round Buttermere by its shore', async () => {
    const lake = {
      name: 'Buttermere',
      lat: 54.531,
      lon: -3.266,
      radiusM: 1200,
      kind: 'water',
      isEncircled: true,
    };
    const [option] = await planFrom(54.5412, -3.2762, { targetDistanceKm: null, via: [lake] });
    expect(option).toMatchObject({ name: 'Round Buttermere', distanceKm: expect.closeTo(7, 0) });
  });

  it('reach the top of Snowdon from Llanberis', async () => {
    const destination = { name: 'Snowdon', lat: 53.0685, lon: -4.0763, radiusM: 100 };
    const [option] = await planFrom(53.121, -4.128, { targetDistanceKm: null, destination });
    expect(Math.max(...option.elevation)).toBeGreaterThan(1060);
  });
});
