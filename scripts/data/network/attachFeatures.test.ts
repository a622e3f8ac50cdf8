import { compileTestGraph } from '../../../test/support/paths/compileTestMap';
import { createRectangle, createWay, type Tags } from '../../../test/support/paths/testMap';

const LANE = createWay({ highway: 'unclassified' }, [0, 0], [380, 0]);

it.each<[Tags, string]>([
  [{ amenity: 'pub' }, 'pub'],
  [{ amenity: 'cafe' }, 'cafe'],
  [{ amenity: 'parking' }, 'car_park'],
  [{ amenity: 'toilets' }, 'toilets'],
  [{ railway: 'station' }, 'station'],
  [{ natural: 'peak' }, 'summit'],
  [{ tourism: 'viewpoint' }, 'viewpoint'],
  [{ place: 'village', name: 'Upton' }, 'settlement'],
  [{ historic: 'castle', name: 'Upton Castle' }, 'landmark'],
])('a node tagged %j becomes a %s with a graph node beside it', async (tags, kind) => {
  const { features } = await compileTestGraph({ ways: [LANE], nodes: [{ point: [190, 15], tags }] });
  expect(features).toMatchObject([{ kind, name: tags.name ?? null, offsetM: expect.closeTo(15, -1) }]);
});

it('a café mapped as a building is placed at its centre, with its name intact', async () => {
  const building = createWay(
    { amenity: 'cafe', name: 'Caffi Tŷ\nCoch' },
    ...createRectangle(180, 20, 200, 40),
  );
  const { features } = await compileTestGraph({ ways: [LANE, building] });
  expect(features).toMatchObject([{ name: 'Caffi Tŷ Coch', offsetM: expect.closeTo(30, -1) }]);
});

it('a private car park is omitted', async () => {
  const { features } = await compileTestGraph({
    ways: [LANE],
    nodes: [{ point: [190, 15], tags: { amenity: 'parking', access: 'private' } }],
  });
  expect(features).toEqual([]);
});

it('a pub over 200 m from any path is omitted', async () => {
  const { features } = await compileTestGraph({
    ways: [LANE],
    nodes: [{ point: [190, 220], tags: { amenity: 'pub' } }],
  });
  expect(features).toEqual([]);
});

it.each([
  ['above', 1],
  ['below', -1],
])('a summit far %s the nearest path is omitted', async (_, gradient) => {
  const { features } = await compileTestGraph({
    ways: [LANE],
    nodes: [{ point: [190, 80], tags: { natural: 'peak' } }],
    getElevationM: (_x, y) => 700 + y * gradient,
  });
  expect(features).toEqual([]);
});

it('a pub attaches to its own bank, although the path on the far bank is nearer', async () => {
  const graph = await compileTestGraph({
    ways: [
      createWay({ highway: 'path' }, [0, 0], [900, 0], [900, 120], [0, 120]),
      createWay({ waterway: 'river' }, [-100, 20], [1000, 20]),
    ],
    nodes: [{ point: [200, 40], tags: { amenity: 'pub' } }],
  });
  expect(graph.nodeY[graph.features[0].nodeIndex]).toBeCloseTo(120, -1);
});

it('a large lake is found from a path along one shore', async () => {
  const lake = createWay({ natural: 'water', name: 'Long Mere' }, ...createRectangle(-2000, 30, 2000, 2000));
  const { features } = await compileTestGraph({
    ways: [createWay({ highway: 'path' }, [0, 0], [700, 0]), lake],
  });
  expect(features).toContainEqual(expect.objectContaining({ kind: 'water', name: 'Long Mere' }));
});
