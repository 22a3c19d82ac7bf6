import { AppState } from 'react-native';

import type { AppStore } from '@/lib/store/appState';

export function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

/**
 * Calls `listener` for each change of `store` in the foreground, and once at each resume. Screens
 * stay mounted in the background, where each engine pass would otherwise render them.
 */
export function subscribeInForeground(store: AppStore, listener: () => void): () => void {
  function notifyListener(): void {
    if (!isAppInBackground()) listener();
  }

  const unsubscribeFromStore = store.subscribe(notifyListener);
  const appStateSubscription = AppState.addEventListener('change', notifyListener);
  return () => {
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
}
