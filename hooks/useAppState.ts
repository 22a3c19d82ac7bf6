import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { RuntimeContext } from '@/contexts/RuntimeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { AppState } from '@/lib/store/appState';

import { subscribeInForeground } from './foregroundSubscription';

/**
 * Results are compared shallowly, so `selector` may build a flat object or array. A change in the
 * background causes no render until the app resumes.
 */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  const { store } = useRequiredContext(RuntimeContext);
  const selectShallowly = useShallow(selector);
  const subscribe = useCallback(
    (listener: () => void) => subscribeInForeground(store, listener),
    [store],
  );
  return useSyncExternalStore(subscribe, () => selectShallowly(store.getState()));
}
