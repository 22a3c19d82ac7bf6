import { useEffect } from 'react';

import type { AppState } from '@/lib/store/appState';

import { useActions } from './useActions';
import { useAppState } from './useAppState';

/** Loads the history on first use, and returns one collection of it: null until it is loaded. */
export function useHistory<Name extends 'log' | 'batterySamples'>(name: Name): AppState[Name] {
  const actions = useActions();
  const collection = useAppState((state) => state[name]);
  const isLoaded = collection !== null;

  useEffect(() => {
    if (!isLoaded) void actions.loadHistory();
  }, [actions, isLoaded]);

  return collection;
}
