import type { PropsWithChildren, ReactElement } from 'react';

import type { Runtime } from '@/lib/runtime/Runtime';
import type { Services } from '@/services/Services';

import { QueryProvider } from './QueryProvider';
import { RuntimeContext } from './RuntimeContext';
import { ServicesContext } from './ServicesContext';
import { ThemeProvider } from './ThemeContext';
import { ToastProvider } from './ToastContext';

export interface AppDependencies {
  services: Services;
  runtime: Runtime;
}

export function AppProviders({
  services,
  runtime,
  children,
}: PropsWithChildren<AppDependencies>): ReactElement {
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <QueryProvider>
          <ThemeProvider>
            <ToastProvider>{children}</ToastProvider>
          </ThemeProvider>
        </QueryProvider>
      </RuntimeContext>
    </ServicesContext>
  );
}
