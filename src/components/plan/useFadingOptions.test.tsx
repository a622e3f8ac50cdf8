import { act, renderHook } from '@testing-library/react-native';

import { createTestOption } from '../../../test/support/routeFixtures';
import { useFadingOptions } from './useFadingOptions';

const OLD_OPTIONS = [createTestOption({ id: 'old' })];

jest.useFakeTimers();

function renderAfterReplacement() {
  const { result, rerender } = renderHook(useFadingOptions, { initialProps: OLD_OPTIONS });
  rerender([createTestOption({ id: 'new' })]);
  return result;
}

test('replaced options are drawn with decreasing opacity', () => {
  const result = renderAfterReplacement();
  const initialOpacity = result.current.opacity;

  act(() => jest.runOnlyPendingTimers());

  expect(result.current.fadingOptions).toEqual(OLD_OPTIONS);
  expect(result.current.opacity).toBeLessThan(initialOpacity);
});

test('replaced options are removed when the fade ends', () => {
  const result = renderAfterReplacement();

  for (let stepIndex = 0; stepIndex < 4; stepIndex++) act(() => jest.runOnlyPendingTimers());

  expect(result.current.fadingOptions).toEqual([]);
});
