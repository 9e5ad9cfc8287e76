import { QueryClient } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';

import type { Services } from '../infrastructure/services';
import { AppProviders } from './app-providers';

void preventAutoHideAsync();

const routeContext = require.context('../../app');
const queryClient = new QueryClient();

/** `children` are rendered beside the router, inside all providers. */
export function AppRoot({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
