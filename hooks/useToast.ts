import { ToastControlsContext, type ToastControls } from '@/contexts/ToastContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext);
}
