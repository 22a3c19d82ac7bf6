import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useToast } from '@/hooks/useToast';

interface ClearLogDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ClearLogDialog({ isVisible, onClose }: ClearLogDialogProps): ReactElement {
  const actions = useActions();
  const { showToast } = useToast();

  async function clearLog(): Promise<void> {
    onClose();
    await actions.clearLog();
    showToast({ message: 'Log cleared' });
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Clear the log?"
      message="This deletes the events of every component, and can't be undone. Your battery history stays."
      confirmLabel="Clear"
      isDestructive
      onConfirm={clearLog}
      onCancel={onClose}
    />
  );
}
