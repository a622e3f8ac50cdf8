import { EdgeKind } from '@/engine/graph/edgeCodes';

import { compileTestGraph } from '../../../test/support/paths/compileTestMap';
import { getTotalLengthM } from '../../../test/support/paths/graphQueries';
import { createRectangle, createWay, type Tags, type TestWay } from '../../../test/support/paths/testMap';

/** A way that runs 1 km east, `y` metres north of the origin. */
function createRoad(y: number, tags: Tags = {}) {
  return createWay({ highway: 'trunk', ...tags }, [0, y], [1000, y]);
}

async function getARoadLengthKm(...ways: TestWay[]) {
  const lane = createWay({ highway: 'unclassified' }, [0, 0], [0, 15], [0, 300]);
  const graph = await compileTestGraph({ ways: [lane, ...ways] });
  return Math.round(getTotalLengthM(graph, (edge) => graph.edgeKind[edge] === EdgeKind.ARoad) / 100) / 10;
}

describe('an untagged dual carriageway', () => {
  it('is removed in the country', async () => {
    expect(await getARoadLengthKm(createRoad(0), createRoad(15))).toBe(0);
  });

  it('is kept in a town', async () => {
    const town = createWay({ landuse: 'residential' }, ...createRectangle(-50, -50, 1050, 350));
    expect(await getARoadLengthKm(createRoad(0), createRoad(15), town)).toBe(2);
  });

  it('keeps the side that has a pavement', async () => {
    expect(await getARoadLengthKm(createRoad(0), createRoad(15, { sidewalk: 'left' }))).toBe(1);
  });
});

it.each<Tags>([
  { oneway: 'yes', maxspeed: '70 mph', foot: 'yes' },
  { expressway: 'yes' },
  { highway: 'trunk_link' },
])('a road tagged %j is removed', async (tags) => {
  expect(await getARoadLengthKm(createRoad(0, tags))).toBe(0);
});

it.each<Tags>([{ maxspeed: '60 mph' }, { oneway: 'yes', maxspeed: '30 mph' }])(
  'a road tagged %j is kept',
  async (tags) => {
    expect(await getARoadLengthKm(createRoad(0, tags))).toBe(1);
  },
);

it('a footway beside a removed road still counts as an A road', async () => {
  const footway = createRoad(15, { highway: 'footway' });
  expect(await getARoadLengthKm(createRoad(0, { expressway: 'yes' }), footway)).toBe(1);
});
