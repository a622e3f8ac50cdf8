import { expect } from '@jest/globals';
import { renderAsync, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppContext, type AppContextValue } from '@/hooks/useAppContext';
import { createStores } from '@/store/createStores';
import type { RouteOption } from '@/types/route';
import type { AppServices } from '@/types/services';

import { AppProviders } from '../../app/AppProviders';
import { createFakeServices } from './createFakeServices';
import { createTestOption, createTestRequest } from './routeFixtures';

/** The real stores, on fake services and an in-memory database. */
export async function createTestContext(
  serviceOverrides: Partial<AppServices> = {},
): Promise<AppContextValue> {
  const services = createFakeServices(serviceOverrides);
  return { services, stores: await createStores(services) };
}

/** Resolves to the id of the saved route. */
export function saveTestRoute(
  context: AppContextValue,
  overrides: Partial<RouteOption> = {},
): Promise<string> {
  const option = createTestOption({ id: context.services.createId(), ...overrides });
  return context.stores.routes.getState().saveRoute(option, createTestRequest());
}

/** Resolves once the route's pack is ready. */
export async function downloadTestPack({ stores }: AppContextValue, routeId: string): Promise<void> {
  await stores.packs.getState().startDownload(routeId);
  await waitFor(() => expect(stores.packs.getState().packs[routeId]?.state).toBe('ready'), {
    timeout: 30_000,
  });
}

/** `element` is rendered inside a NavigationContainer, so it may be a navigator. */
export async function renderWithProviders(element: ReactElement, context: AppContextValue): Promise<void> {
  await renderAsync(
    <AppContext value={context}>
      <AppProviders>{element}</AppProviders>
    </AppContext>,
  );
}
