import type { ReactElement } from 'react';

import { AppControls } from '@/components/apps/AppControls';
import { PaidScreenGate } from '@/components/upgrade/PaidScreenGate';

export default function AppControlsScreen(): ReactElement {
  return (
    <PaidScreenGate
      feature="appControls"
      lockedMessage="Choose which apps connect your phone, and which take it offline. Any rules you saved are kept."
    >
      <AppControls />
    </PaidScreenGate>
  );
}
