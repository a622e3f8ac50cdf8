import { compileTestGraph } from '../../../test/support/paths/compileTestMap';
import { createRectangle, createWay, type Tags } from '../../../test/support/paths/testMap';

async function isRetainedInSite(wayTags: Tags, siteTags: Tags) {
  const graph = await compileTestGraph({
    ways: [
      createWay(wayTags, [0, 0], [1000, 0]),
      createWay(siteTags, ...createRectangle(50, -200, 950, 200)),
    ],
  });
  return graph.edgeCount > 0;
}

it.each<Tags>([
  { aeroway: 'aerodrome' },
  { landuse: 'military' },
  { military: 'danger_area' },
  { landuse: 'industrial', industrial: 'port' },
  { amenity: 'prison' },
])('an untagged path is removed from a site tagged %j', async (siteTags) => {
  expect(await isRetainedInSite({ highway: 'path' }, siteTags)).toBe(false);
});

it.each<Tags>([
  { highway: 'track', designation: 'public_bridleway' },
  { highway: 'path', foot: 'permissive' },
  { highway: 'unclassified' },
])('a way tagged %j is kept on military land', async (wayTags) => {
  expect(await isRetainedInSite(wayTags, { landuse: 'military' })).toBe(true);
});

it('an untagged track is removed from a quarry', async () => {
  expect(await isRetainedInSite({ highway: 'track' }, { landuse: 'quarry' })).toBe(false);
});

it('a footpath is kept in a quarry', async () => {
  expect(await isRetainedInSite({ highway: 'path' }, { landuse: 'quarry' })).toBe(true);
});

it('a track is kept on a disused airfield', async () => {
  expect(await isRetainedInSite({ highway: 'track' }, { aeroway: 'aerodrome', disused: 'yes' })).toBe(true);
});
