import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { Button, ConfirmDialog } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useToast } from '@/hooks/useToast';
import type { Place } from '@/types/place';

interface DeletePlaceButtonProps {
  place: Place;
  onDeleted: () => void;
}

export function DeletePlaceButton({ place, onDeleted }: DeletePlaceButtonProps): ReactElement {
  const actions = useActions();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function deletePlace(): void {
    setIsConfirming(false);
    void actions.deletePlace(place.id);
    showToast({ message: `${place.name} deleted` });
    onDeleted();
  }

  return (
    <>
      <Button
        label="Delete place"
        variant="dangerSoft"
        icon={Trash2}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Delete ${place.name}?`}
        message="To add it again, you'll have to be there."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deletePlace}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
