import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { RuntimeContext } from '@/contexts/RuntimeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { AppState } from '@/lib/store/appState';

import { subscribeInForeground } from './foregroundSubscription';

/**
 * Loads the history on first use, and returns one collection of it: null until it is loaded. It is
 * updated only while the screen is visible, because a list or chart of it is expensive to build.
 */
export function useHistory<Name extends 'log' | 'batterySamples'>(name: Name): AppState[Name] {
  const { store, actions } = useRequiredContext(RuntimeContext);
  const [collection, setCollection] = useState(() => store.getState()[name]);

  useFocusEffect(
    useCallback(() => {
      const readCollection = (): void => setCollection(store.getState()[name]);
      readCollection();
      if (store.getState()[name] === null) void actions.loadHistory();
      return subscribeInForeground(store, readCollection);
    }, [store, actions, name]),
  );

  return collection;
}
