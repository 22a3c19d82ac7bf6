import type { ReactElement } from 'react';

import { SwitchingGuide } from '@/components/permissions/SwitchingGuide';
import { SwitchingHero } from '@/components/permissions/SwitchingHero';
import { Screen } from '@/components/ui';
import { usePrivilegeStatus } from '@/hooks/usePrivilegeStatus';

export default function AutomaticSwitchingScreen(): ReactElement {
  const privilege = usePrivilegeStatus();
  return (
    <Screen
      title="Automatic switching"
      navigationButton="back"
      hero={privilege.status && <SwitchingHero status={privilege.status} />}
    >
      <SwitchingGuide privilege={privilege} />
    </Screen>
  );
}
