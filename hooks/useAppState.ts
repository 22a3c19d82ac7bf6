import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { RuntimeContext } from '@/contexts/RuntimeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { AppState } from '@/lib/store/appState';

/** Results are compared shallowly, so `selector` may build a flat object or array. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useRequiredContext(RuntimeContext).store, useShallow(selector));
}
