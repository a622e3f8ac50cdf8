import { renderAsync, screen } from '@testing-library/react-native';

import { createFakeServices } from '../test/support/createFakeServices';
import { App } from './App';

test('a fresh install opens on the tabs', async () => {
  await renderAsync(<App services={createFakeServices()} />);

  expect(await screen.findByLabelText('Routes')).toBeOnTheScreen();
});
