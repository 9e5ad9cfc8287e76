import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';

import type { Services } from '../infrastructure/services';
import { AppProviders } from './app-providers';
import { createQueryClient } from './query-client';

void preventAutoHideAsync();

const routeContext = require.context('../../app');
const queryClient = createQueryClient();

/** `children` are rendered beside the router, inside all providers. */
export function AppRoot({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
