import type { Box, Point } from '../mercator';
import { CONTOUR_LABEL_STYLE } from '../style/labelStyles';
import { placeLineLabels } from './placeLineLabels';

function placeOnLine(start: Point, end: Point, reservedBoxes: Box[] = []) {
  return placeLineLabels(
    [{ text: 'River Wendle', style: CONTOUR_LABEL_STYLE, lines: [[start, end]] }],
    reservedBoxes,
  );
}

test('a label on a line that runs westwards is not upside down', () => {
  const [label] = placeOnLine([500, 500], [0, 0]);
  expect(label.angleRad).toBeCloseTo(Math.PI / 4);
});

test('a label that the edge of the metatile would cut is omitted', () => {
  expect(placeOnLine([0, 2], [512, 2])).toEqual([]);
});

test('a label moves along its line to avoid a reserved box', () => {
  const [label] = placeOnLine([0, 256], [512, 256], [[0, 240, 350, 270]]);
  expect(label.center[0] - label.widthPx / 2).toBeGreaterThan(350);
});
