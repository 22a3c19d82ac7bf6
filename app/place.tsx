import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlaceEditor } from '@/components/places/PlaceEditor';
import { useFeatureLock } from '@/hooks/useFeatureLock';

export default function PlaceScreen(): ReactElement {
  const placeId = useLocalSearchParams().id?.toString();
  const { isLocked } = useFeatureLock('places');

  if (isLocked) return <Redirect href="/upgrade?feature=places" />;
  return <PlaceEditor key={placeId} placeId={placeId} />;
}
