import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { QUERY_KEYS } from '@/constants/queryKeys';

import { RuntimeContext } from './RuntimeContext';
import { useRequiredContext } from './useRequiredContext';

function createQueryClient(): QueryClient {
  // Queries read the phone, so they must run offline. An infinite `gcTime` starts no timers.
  const options = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Refetches stale queries whenever the app returns to the foreground. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { store } = useRequiredContext(RuntimeContext);
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  // Access can also change while the app is open, for example when Shizuku stops.
  useEffect(
    () =>
      store.subscribe(({ snapshot }, previousState) => {
        if (snapshot !== previousState.snapshot && snapshot?.isAppInForeground) {
          void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.access });
        }
      }),
    [store, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
