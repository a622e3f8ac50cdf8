import { screen } from '@testing-library/react-native';

import { createTestContext, renderWithProviders } from '../../../test/support/renderWithProviders';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

jest.useFakeTimers();

beforeEach(async () => {
  await renderWithProviders(
    <>
      <AppText>Screen content</AppText>
      <Dialog title="Title" onDismiss={jest.fn()}>
        <AppText>Dialog content</AppText>
      </Dialog>
    </>,
    await createTestContext(),
  );
});

test('an open dialog hides the screen behind it from screen readers', () => {
  expect(screen.getByText('Dialog content')).toBeOnTheScreen();
  expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
});

test('on iOS the modal surface fills the screen, so that the dialog has a height to scroll in', () => {
  expect(screen.getByTestId('modal-surface')).toHaveStyle({ flex: 1 });
});
