import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders, type AppDependencies } from '@/contexts/AppProviders';

const routeContext = require.context('./app');

/** The whole user interface. Each entry point mounts it with its own dependencies. */
export function RootApp({ services, runtime }: AppDependencies): ReactElement {
  return (
    <AppProviders services={services} runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
