import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

export interface Toast {
  message: string;
  /** Defaults to `success`. */
  kind?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ToastControls {
  /** Replaces the visible toast. It stays across navigation until its time is up. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export const ToastControlsContext = createContext<ToastControls | null>(null);
export const VisibleToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(controls.hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, controls]);

  return (
    <ToastControlsContext value={controls}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ToastControlsContext>
  );
}
