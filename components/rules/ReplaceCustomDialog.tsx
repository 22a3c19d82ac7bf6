import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui';

import type { ReplaceCustomGuard } from './useReplaceCustomGuard';

interface ReplaceCustomDialogProps {
  presetName: string;
  guard: ReplaceCustomGuard;
}

export function ReplaceCustomDialog({ presetName, guard }: ReplaceCustomDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      title="Replace your Custom rules?"
      message={`Saving copies ${presetName} into Custom, with your changes. The rules you saved there before will be lost.`}
      confirmLabel="Replace"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={guard.confirmSave}
      onCancel={guard.cancelSave}
    />
  );
}
