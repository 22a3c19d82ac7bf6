import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useGoBack } from './useGoBack';

export interface DiscardGuard {
  isConfirming: boolean;
  discardEdits: () => void;
  keepEditing: () => void;
  /** Goes back without a question. Call it after a save, a delete or an explicit Cancel. */
  leaveScreen: () => void;
}

/** Holds any navigation that would remove a screen with edits. Pass the result to DiscardDialog. */
export function useDiscardGuard(hasEdits: boolean): DiscardGuard {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasEdits, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    isConfirming: heldAction !== null,
    discardEdits: () => {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    keepEditing: () => setHeldAction(null),
    leaveScreen: () => {
      if (isLeavingRef.current) return;
      isLeavingRef.current = true;
      goBack();
    },
  };
}
