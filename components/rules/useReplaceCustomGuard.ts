import { useState } from 'react';

import { useAppState } from '@/hooks/useAppState';
import { selectHasSavedCustomRules } from '@/lib/store/selectors';

export interface ReplaceCustomGuard {
  isConfirming: boolean;
  /** Calls `save` at once, or after a confirmation if it would replace saved Custom rules. */
  requestSave: (save: () => void, isPresetCopied: boolean) => void;
  confirmSave: () => void;
  cancelSave: () => void;
}

/** Pass the result to ReplaceCustomDialog. */
export function useReplaceCustomGuard(): ReplaceCustomGuard {
  const hasSavedCustomRules = useAppState(selectHasSavedCustomRules);
  const [pendingRequest, setPendingRequest] = useState<{ save: () => void } | null>(null);

  return {
    isConfirming: pendingRequest !== null,
    requestSave: (save, isPresetCopied) => {
      if (isPresetCopied && hasSavedCustomRules) setPendingRequest({ save });
      else save();
    },
    confirmSave: () => {
      setPendingRequest(null);
      pendingRequest?.save();
    },
    cancelSave: () => setPendingRequest(null),
  };
}
