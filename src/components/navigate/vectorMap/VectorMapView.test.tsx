import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../../../test/support/renderAppOnTab';
import { createTestContext, renderWithProviders } from '../../../../test/support/renderWithProviders';
import { VectorMapView } from './VectorMapView';

const onUserPan = jest.fn();

function pinchMap(scale: number) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('vector-map-pinch'), [
      { state: State.ACTIVE, scale: 1 },
      { state: State.ACTIVE, scale },
    ]),
  );
}

function getScaleBarText() {
  return screen.getByText(/^[\d.]+ k?m$/, { includeHiddenElements: true }).props.children;
}

beforeEach(async () => {
  jest.useFakeTimers();
  onUserPan.mockClear();
  await renderWithProviders(
    <VectorMapView
      camera={{ kind: 'center', center: { lat: 53.37, lon: -1.816 }, zoom: 16 }}
      size={{ width: 400, height: 600 }}
      lines={[]}
      markers={[]}
      nearbyPaths={{ paths: [], roads: [] }}
      onUserPan={onUserPan}
    />,
    await createTestContext(),
  );
});

test('the scale bar spans 100 m at zoom 16', () => {
  expect(getScaleBarText()).toBe('100 m');
});

test.each([
  ['Zoom in', '50 m'],
  ['Zoom out', '200 m'],
])('%s changes the scale bar to %s', async (buttonName, expectedText) => {
  await pressButton(buttonName);
  expect(getScaleBarText()).toBe(expectedText);
});

test('a pinch zooms by its scale', async () => {
  await pinchMap(0.25);
  expect(getScaleBarText()).toBe('400 m');
});

test('a pinch stops at zoom 18', async () => {
  await pinchMap(100);
  await pressButton('Zoom out');
  expect(getScaleBarText()).toBe('50 m');
});

test('a pinch does not call onUserPan', async () => {
  await pinchMap(2);
  expect(onUserPan).not.toHaveBeenCalled();
});

test('a drag calls onUserPan', async () => {
  await act(async () => fireGestureHandler(getByGestureTestId('vector-map-pan')));
  expect(onUserPan).toHaveBeenCalledTimes(1);
});
