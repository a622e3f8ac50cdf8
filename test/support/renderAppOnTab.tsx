import { fireEventAsync, screen } from '@testing-library/react-native';

import type { AppContextValue } from '@/hooks/useAppContext';
import type { TabParamList } from '@/types/screens';

import { RootNavigator } from '../../app/navigators/RootNavigator';
import { renderWithProviders } from './renderWithProviders';

export async function renderAppOnTab(tabName: keyof TabParamList, context: AppContextValue): Promise<void> {
  await renderWithProviders(<RootNavigator />, context);
  await pressButton(tabName);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}
