import type { ReactElement } from 'react';

import { AddPlaceButton } from '@/components/places/AddPlaceButton';
import { PlaceList } from '@/components/places/PlaceList';
import { Screen } from '@/components/ui';
import { PaidScreenGate } from '@/components/upgrade/PaidScreenGate';

export default function PlacesScreen(): ReactElement {
  return (
    <PaidScreenGate
      feature="places"
      lockedMessage="Have WiFi on only where you use it. Any places you saved are kept."
    >
      <Screen title="Places" footer={<AddPlaceButton />}>
        <PlaceList />
      </Screen>
    </PaidScreenGate>
  );
}
