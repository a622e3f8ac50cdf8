import { encodeOsmPbf } from './encodeOsmPbf';
import { generateValley } from './generateValley';

const { osmElements } = generateValley();

test('the valley is the same on every run', () => {
  expect(encodeOsmPbf(generateValley().osmElements).equals(encodeOsmPbf(osmElements))).toBe(true);
});

test.each([
  { highway: 'primary' },
  { highway: 'unclassified', bridge: 'yes' },
  { highway: 'footway', designation: 'public_footpath', bridge: 'yes' },
  { highway: 'bridleway', designation: 'public_bridleway', ford: 'yes' },
  { highway: 'track' },
])('the valley has a way tagged %j', (tags) => {
  expect(osmElements.ways.map((way) => way.tags)).toContainEqual(expect.objectContaining(tags));
});
