import { userEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import path from 'node:path';
import type { PropsWithChildren } from 'react';

import { AppProviders } from '../src/application/app-providers';
import { createQueryClient } from '../src/application/query-client';
import type { Services } from '../src/infrastructure/services';
import { useFeedbackStore } from '../src/shared/feedback/feedback';
import { createTestServices } from './test-services';

const ROUTES_DIRECTORY = path.join(__dirname, '../app');

/** Launches the whole app on its real routes. `renderRouter` turns on fake timers. */
export async function renderApp({
  services = createTestServices(),
  initialUrl = '/',
}: { services?: Services; initialUrl?: string } = {}): Promise<void> {
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  // A finite gcTime starts a timer that would keep Jest from exiting.
  const queryClient = createQueryClient({ gcTime: Infinity });
  function Providers({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services} queryClient={queryClient}>
        {children}
      </AppProviders>
    );
  }
  await renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper: Providers });
}

/** Presses the topmost button with the accessible `name`, once one exists. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  if (button) await userEvent.press(button);
}

export async function pressRadio(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}
