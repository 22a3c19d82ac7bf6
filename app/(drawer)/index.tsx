import type { ReactElement } from 'react';

import { BatteryGauge, Screen } from '@/components/ui';
import { useAppState } from '@/hooks/useAppState';

export default function HomeScreen(): ReactElement {
  const batteryPct = useAppState((state) => state.snapshot?.batteryPct ?? null);
  return (
    <Screen title="Voltnap" hero={<BatteryGauge batteryPct={batteryPct} />}>
      {null}
    </Screen>
  );
}
