import { millisecondsInMinute } from 'date-fns/constants';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { RuntimeContext } from '@/contexts/RuntimeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';

import { isAppInBackground, subscribeInForeground } from './foregroundSubscription';
import { useServices } from './useServices';

/** Returns epoch milliseconds, updated per store change and per minute while the screen is visible. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const { store } = useRequiredContext(RuntimeContext);
  const [epochMs, setEpochMs] = useState(() => clock.getEpochMs());

  useFocusEffect(
    useCallback(() => {
      // Timers also fire in the background, while an engine task runs.
      function readClock(): void {
        if (!isAppInBackground()) setEpochMs(clock.getEpochMs());
      }

      readClock();
      const timer = setInterval(readClock, millisecondsInMinute);
      const unsubscribe = subscribeInForeground(store, readClock);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [clock, store]),
  );

  return epochMs;
}
