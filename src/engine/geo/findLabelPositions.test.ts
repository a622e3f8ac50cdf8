import { findLabelPositions } from './findLabelPositions';

test('labels avoid a section that two lines share', () => {
  const sharedSection = [
    [53, -2],
    [53.02, -2],
  ];
  const [eastLabel, westLabel] = findLabelPositions([
    [...sharedSection, [53.02, -1.98]],
    [...sharedSection, [53.02, -2.02]],
  ]);
  expect(eastLabel.lon).toBeGreaterThan(-1.99);
  expect(westLabel.lon).toBeLessThan(-2.01);
});
