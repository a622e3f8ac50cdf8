import { renderAsync, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { createFakeServices } from '../test/support/createFakeServices';
import { createTestConnection } from '../test/support/createTestDatabase';
import { pressButton } from '../test/support/renderAppOnTab';
import { App } from './App';

jest.mock('expo-splash-screen');
jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());

test('the splash screen stays while the database is opening', async () => {
  await renderAsync(<App services={createFakeServices({ openDatabase: () => new Promise(() => {}) })} />);

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('the splash screen hides once the tabs are shown', async () => {
  await renderAsync(<App services={createFakeServices()} />);

  expect(await screen.findByRole('button', { name: 'Plan' })).toBeSelected();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('launch reads no path data', async () => {
  const services = createFakeServices();
  const readRange = jest.spyOn(services.bundle, 'readRange');

  await renderAsync(<App services={services} />);
  await screen.findByRole('button', { name: 'Plan' });

  expect(readRange).not.toHaveBeenCalled();
});

test('a database from a newer release asks for an update', async () => {
  const connection = createTestConnection();
  await connection.execAsync('PRAGMA user_version = 99');

  await renderAsync(<App services={createFakeServices({ openDatabase: async () => connection })} />);

  expect(await screen.findByText('Fingerpost needs an update')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a database that fails to open can be retried', async () => {
  const openDatabase = jest
    .fn(async () => createTestConnection())
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await renderAsync(<App services={createFakeServices({ openDatabase })} />);
  expect(await screen.findByText(/Nothing has been deleted/)).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Plan' })).toBeOnTheScreen();
});

test('a remounted app reuses its stores', async () => {
  const openDatabase = jest.fn(async () => createTestConnection());
  const services = createFakeServices({ openDatabase });
  await renderAsync(<App services={services} />);
  await screen.unmountAsync();

  await renderAsync(<App services={services} />);

  expect(await screen.findByRole('button', { name: 'Plan' })).toBeOnTheScreen();
  expect(openDatabase).toHaveBeenCalledTimes(1);
});
