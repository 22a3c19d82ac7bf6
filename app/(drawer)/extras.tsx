import type { ReactElement } from 'react';

import { BluetoothCard } from '@/components/extras/BluetoothCard';
import { BrightnessCard } from '@/components/extras/BrightnessCard';
import { CpuCard } from '@/components/extras/CpuCard';
import { StoppedBanner } from '@/components/extras/StoppedBanner';
import { Screen, Text } from '@/components/ui';

export default function ExtrasScreen(): ReactElement {
  return (
    <Screen title="Extras">
      <StoppedBanner />
      <BrightnessCard />
      <CpuCard />
      <BluetoothCard />
      <Text variant="caption" color="textSecondary" isCentered>
        Extras work under every profile.
      </Text>
    </Screen>
  );
}
