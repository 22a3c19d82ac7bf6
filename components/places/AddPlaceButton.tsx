import { useRouter } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useAppState } from '@/hooks/useAppState';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useToast } from '@/hooks/useToast';
import { MAX_PLACE_COUNT } from '@/types/place';

import { LocationReasonSheet } from './LocationReasonSheet';
import { PLACE_LIMIT_TEXT } from './placeText';

export function AddPlaceButton(): ReactElement {
  const router = useRouter();
  const { showToast } = useToast();
  const { missingPermission } = useLocationAccess();
  const isAtLimit = useAppState((state) => state.places.length >= MAX_PLACE_COUNT);
  const [isReasonVisible, setIsReasonVisible] = useState(false);
  const openForm = (): void => router.navigate('/place');

  function addPlace(): void {
    if (isAtLimit) {
      showToast({
        kind: 'error',
        message: `${PLACE_LIMIT_TEXT.title}. ${PLACE_LIMIT_TEXT.message}`,
      });
    } else if (missingPermission) {
      setIsReasonVisible(true);
    } else {
      openForm();
    }
  }

  return (
    <>
      <Button label="Add current place" icon={LocateFixed} onPress={addPlace} />
      <LocationReasonSheet
        isVisible={isReasonVisible}
        onClose={() => setIsReasonVisible(false)}
        onGranted={openForm}
      />
    </>
  );
}
