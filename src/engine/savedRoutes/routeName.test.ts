import { routeNameSchema, truncateRouteName } from './routeName';

test.each([
  ['one character', 'A'],
  ['60 characters', 'a'.repeat(60)],
  ['60 emoji', '🥾'.repeat(60)],
])('a name of %s is accepted', (_description, name) => {
  expect(routeNameSchema.validateSync(name)).toBe(name);
});

test.each(['', '   ', '\n', '\u200B'])('the blank name %j is rejected', (name) => {
  expect(() => routeNameSchema.validateSync(name)).toThrow('Give the walk a name.');
});

test('a name of 61 characters is rejected', () => {
  expect(() => routeNameSchema.validateSync('a'.repeat(61))).toThrow('60 characters or fewer');
});

test('pasted whitespace is collapsed', () => {
  expect(routeNameSchema.validateSync('  Mam\u00A0Tor \n loop ')).toBe('Mam Tor loop');
});

test('truncation never splits a surrogate pair', () => {
  expect(truncateRouteName(`${'a'.repeat(59)}🥾🥾`)).toBe(`${'a'.repeat(59)}🥾`);
});
