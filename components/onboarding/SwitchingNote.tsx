import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useAppState } from '@/hooks/useAppState';
import { RADIOS } from '@/types/component';

/** Tells a new user whether this phone lets Voltnap switch its radios. */
export function SwitchingNote(): ReactElement {
  const canSwitchRadios = useAppState(({ snapshot }) =>
    RADIOS.every((radio) => snapshot && !snapshot.capabilities[radio].needsPanel),
  );
  return canSwitchRadios ? (
    <Banner
      tone="success"
      icon={CircleCheck}
      title="Automatic switching is on"
      message="This phone lets Voltnap switch your connections without a tap."
    />
  ) : (
    <Banner
      icon={ShieldAlert}
      title="One more step, on Home"
      message="To switch data and WiFi without your tap, Voltnap needs the free Shizuku app or root."
    />
  );
}
