import { formatCompassPoint, getAngleBetweenDeg } from './compass';

test.each([
  [22, 'north'],
  [23, 'north-east'],
  [270, 'west'],
  [359, 'north'],
])('a bearing of %i degrees is %s', (bearingDeg, expectedText) => {
  expect(formatCompassPoint(bearingDeg)).toBe(expectedText);
});

test('the angle between two bearings is measured across north', () => {
  expect(getAngleBetweenDeg(350, 10)).toBe(20);
});
