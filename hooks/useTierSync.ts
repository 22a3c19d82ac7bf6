import { useEffect } from 'react';
import { AppState } from 'react-native';

import { includesTier } from '@/constants/tiers';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';

import { useServices } from './useServices';

/** Reads the tier from billing at start and at each resume. A failed request changes nothing. */
export function useTierSync(): void {
  const { billing } = useServices();
  const { store, actions } = useRequiredContext(RuntimeContext);

  useEffect(() => {
    let latestRequestId = 0;

    async function syncTier(): Promise<void> {
      const requestId = ++latestRequestId;
      const tierAtRequest = store.getState().settings.tier;
      const reportedTier = await billing.currentTier().catch(() => null);
      const storedTier = store.getState().settings.tier;
      if (requestId !== latestRequestId || !reportedTier || reportedTier === storedTier) return;

      // A purchase that completed during the request is newer than `reportedTier`.
      const isStale = storedTier !== tierAtRequest && includesTier(storedTier, reportedTier);
      if (!isStale) await actions.setTier(reportedTier);
    }

    void syncTier();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void syncTier();
    });
    return () => subscription.remove();
  }, [billing, store, actions]);
}
