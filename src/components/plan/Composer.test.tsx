import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { Composer } from './Composer';

jest.useFakeTimers();

async function submitDraft(text) {
  const onSend = jest.fn();
  await renderAsync(<Composer placeholder="Describe your walk" onSend={onSend} />);
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  return onSend;
}

test('the draft is sent without surrounding whitespace', async () => {
  expect(await submitDraft(' 5 km from here\n')).toHaveBeenCalledWith('5 km from here');
});

test('a blank draft shows a hint instead of being sent', async () => {
  expect(await submitDraft('   ')).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent(/Type a walk first/);
});

test('a double tap on Send shows no hint', async () => {
  await submitDraft('5 km from here');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
