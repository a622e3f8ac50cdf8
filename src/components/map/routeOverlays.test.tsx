import { createPoiMarker } from './routeOverlays';

const START = { lat: 53.37, lon: -1.816 };

test.each([
  ['north', 0.002, 'above'],
  ['south', -0.002, 'below'],
])('a pub %s of the start (%d°) has its badge %s its position', (_direction, latOffset, expectedSide) => {
  const pub = { ...START, lat: START.lat + latOffset, id: 'pub', kind: 'pub' };

  expect(createPoiMarker(pub, START).view.props.side).toBe(expectedSide);
});
