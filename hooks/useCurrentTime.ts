import { millisecondsInMinute } from 'date-fns/constants';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { RuntimeContext } from '@/contexts/RuntimeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';

import { useServices } from './useServices';

/** Returns epoch milliseconds, updated per snapshot and per minute while the screen is focused. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const { store } = useRequiredContext(RuntimeContext);
  const [epochMs, setEpochMs] = useState(() => clock.getEpochMs());

  useFocusEffect(
    useCallback(() => {
      const readClock = (): void => setEpochMs(clock.getEpochMs());
      readClock();
      const timer = setInterval(readClock, millisecondsInMinute);
      const unsubscribe = store.subscribe((state, previousState) => {
        if (state.snapshot !== previousState.snapshot) readClock();
      });
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [clock, store]),
  );

  return epochMs;
}
