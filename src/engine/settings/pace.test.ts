import { formatPace, parsePaceKmh } from './pace';

test.each([
  ['4.5', 4.5],
  ['4,5', 4.5],
  ['4, 5', 4.5],
  [' 4½ ', 4.5],
  ['5.', 5],
  ['4.5 km/h', 4.5],
  ['5KPH', 5],
  ['5 kmh', 5],
  ['5 kilometres per hour', 5],
  ['3 mph', 4.828],
  ['3 m.p.h.', 4.828],
  ['3 miles an hour', 4.828],
  ['6 min/km', 10],
  ['7:30', 8],
  ['7:30 /km', 8],
  ['10 minute miles', 9.656],
])('"%s" is %d km/h', (text, expectedKmh) => {
  expect(parsePaceKmh(text, 'km')).toBeCloseTo(expectedKmh);
});

test('a bare number is read in the current units', () => {
  expect(parsePaceKmh('3', 'mi')).toBeCloseTo(4.828);
});

test('a stated unit overrides the current units', () => {
  expect(parsePaceKmh('5 km/h', 'mi')).toBe(5);
});

test.each(['', 'fast', '-4', '4.5.6', '1 5', '4,5,6', '1e1', '5:75', '4 knots', '2 m/s', '🥾'])(
  '"%s" is not a pace',
  (text) => {
    expect(parsePaceKmh(text, 'km')).toBeNull();
  },
);

test.each([
  ['km', '4.5 km/h'],
  ['mi', '2.8 mph'],
])('the default walking pace in %s is %s', (units, expectedText) => {
  expect(formatPace(4.5, units)).toBe(expectedText);
});
