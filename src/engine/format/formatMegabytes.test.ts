import { formatMegabytes } from './formatMegabytes';

test.each([
  [0, '0 MB'],
  [103, '0.1 MB'],
  [4_200_000, '4.2 MB'],
  [150_000_000, '150 MB'],
  [150_000_001, '151 MB'],
])('%d bytes read as %s', (bytes, expectedText) => {
  expect(formatMegabytes(bytes)).toBe(expectedText);
});
