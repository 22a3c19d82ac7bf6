import { useRouter } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { useAppState } from '@/hooks/useAppState';
import { MAX_PLACE_COUNT } from '@/types/place';

import { PlaceForm } from './PlaceForm';
import { PLACE_LIMIT_TEXT } from './placeText';

const NOT_FOUND_TEXT = { title: 'Place not found', message: 'It may have been deleted.' };

/** Opens the form for `placeId`, or for a new place when it is undefined, or says why it cannot. */
export function PlaceEditor({ placeId }: { placeId: string | undefined }): ReactElement {
  const router = useRouter();
  // Read once, so that a save or a delete does not replace the form while the screen closes.
  const [places] = useState(useAppState((state) => state.places));
  const place = places.find(({ id }) => id === placeId);
  const isNew = placeId === undefined;

  if (place || (isNew && places.length < MAX_PLACE_COUNT)) return <PlaceForm place={place} />;
  return (
    <Screen title={isNew ? 'New place' : 'Edit place'} navigationButton="close">
      <EmptyState
        icon={MapPinOff}
        {...(isNew ? PLACE_LIMIT_TEXT : NOT_FOUND_TEXT)}
        action={{ label: 'Show my places', onPress: () => router.dismissTo('/places') }}
      />
    </Screen>
  );
}
