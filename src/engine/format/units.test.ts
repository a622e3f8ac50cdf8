import { formatDistance, formatDuration, formatHeight, formatShortDistance } from './units';

test.each([
  [8.24, 'km', '8.2 km'],
  [8, 'km', '8 km'],
  [8.04672, 'mi', '5 mi'],
])('%s km is formatted in %s as "%s"', (distanceKm, units, expected) => {
  expect(formatDistance(distanceKm, units)).toBe(expected);
});

test.each([
  [78, 'km', '80 m'],
  [78, 'mi', '90 yd'],
  [996, 'km', '1 km'],
])('%s m is formatted in %s as "%s"', (distanceM, units, expected) => {
  expect(formatShortDistance(distanceM, units)).toBe(expected);
});

test('heights are in feet when the units are miles', () => {
  expect(formatHeight(304.8, 'mi')).toBe('1000 ft');
});

test.each([
  [45, '45 min'],
  [119.7, '2 h'],
  [130, '2 h 10 min'],
])('%s minutes is formatted as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
