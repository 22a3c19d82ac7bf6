import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders, type AppDependencies } from '@/contexts/AppProviders';

// Created once: each render of ExpoRoot remounts every screen, which would drop unsaved edits.
const ROUTER_ELEMENT = <ExpoRoot context={require.context('./app')} />;

/** The whole user interface. Each entry point mounts it with its own dependencies. */
export function RootApp({ services, runtime }: AppDependencies): ReactElement {
  return (
    <AppProviders services={services} runtime={runtime}>
      {ROUTER_ELEMENT}
    </AppProviders>
  );
}
