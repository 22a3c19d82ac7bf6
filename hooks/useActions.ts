import { RuntimeContext } from '@/contexts/RuntimeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { Actions } from '@/lib/runtime/Runtime';

export function useActions(): Actions {
  return useRequiredContext(RuntimeContext).actions;
}
