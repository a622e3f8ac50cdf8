import { createTestRoute } from '../../../test/support/routeFixtures';
import { offsetPosition } from './measure';
import { createOutline } from './outline';

test('a square on the ground is a north-up square', () => {
  expect(createOutline(createTestRoute().geometry)).toBe('0,100 0,0 100,0 100,100 0,100');
});

test('a straight line is centred', () => {
  expect(
    createOutline([
      [54, -2],
      [54, -1.9],
    ]),
  ).toBe('0,50 100,50');
});

test('a line of zero length gives finite coordinates', () => {
  expect(
    createOutline([
      [54, -2],
      [54, -2],
    ]),
  ).toBe('50,50 50,50');
});

test('a dense line is simplified', () => {
  const circle = Array.from({ length: 3601 }, (_, index) =>
    offsetPosition({ lat: 54, lon: -2 }, index / 10, 2000),
  );

  const outline = createOutline(circle.map(({ lat, lon }) => [lat, lon]));

  expect(outline.split(' ').length).toBeLessThan(100);
});
