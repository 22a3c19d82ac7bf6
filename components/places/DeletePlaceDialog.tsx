import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useToast } from '@/hooks/useToast';
import type { Place } from '@/types/place';

interface DeletePlaceDialogProps {
  place: Place;
  isVisible: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeletePlaceDialog({
  place,
  isVisible,
  onClose,
  onDeleted,
}: DeletePlaceDialogProps): ReactElement {
  const actions = useActions();
  const { showToast } = useToast();

  function deletePlace(): void {
    onClose();
    void actions.deletePlace(place.id);
    showToast({ message: `${place.name} deleted` });
    onDeleted();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`Delete ${place.name}?`}
      message="To add it again, you'll have to be there."
      confirmLabel="Delete"
      isDestructive
      onConfirm={deletePlace}
      onCancel={onClose}
    />
  );
}
