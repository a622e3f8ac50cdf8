import { createPaceSchema } from './createPaceSchema';

test.each(['brisk', '${path}'])('the error for "%s" quotes it', (text) => {
  expect(() => createPaceSchema('paceWalk', 'km').validateSync(text)).toThrow(
    `“${text}” isn’t a pace. Enter a number such as 4.5.`,
  );
});

test('blank text gets an example in the current units', () => {
  expect(() => createPaceSchema('paceRun', 'mi').validateSync('  ')).toThrow(
    /^Enter a number such as 5\.6\.$/,
  );
});

test.each(['0', '45', '0:00'])('the walking pace "%s" gets the permitted range', (text) => {
  expect(() => createPaceSchema('paceWalk', 'mi').validateSync(text)).toThrow(
    'Enter a pace between 0.6 and 6.2 mph.',
  );
});

test.each(['0.6', '6.2'])('the quoted limit %s mph is accepted', (text) => {
  expect(createPaceSchema('paceWalk', 'mi').isValidSync(text)).toBe(true);
});

test('a running pace may exceed the walking limit', () => {
  expect(createPaceSchema('paceRun', 'km').isValidSync('14')).toBe(true);
});
