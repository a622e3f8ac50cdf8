import { formatElapsedTime } from './formatElapsedTime';

test.each([
  [0, '0:00'],
  [245_900, '4:05'],
  [3_845_000, '1:04:05'],
  [90_000_000, '25:00:00'],
])('%i ms is shown as %s', (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});
