import type { ReactElement } from 'react';

import { summarizePrivilege } from '@/components/permissions/privilegeSummary';
import { SwitchingGuide } from '@/components/permissions/SwitchingGuide';
import { SwitchingHero } from '@/components/permissions/SwitchingHero';
import { Button, Screen } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { usePrivilegeStatus } from '@/hooks/usePrivilegeStatus';

export default function AutomaticSwitchingScreen(): ReactElement {
  const privilege = usePrivilegeStatus();
  const goBack = useGoBack();
  const isReady = privilege.status && summarizePrivilege(privilege.status).isReady;
  return (
    <Screen
      title="Automatic switching"
      navigationButton="back"
      hero={privilege.status && <SwitchingHero status={privilege.status} />}
      footer={isReady && <Button label="Done" onPress={goBack} />}
    >
      <SwitchingGuide privilege={privilege} />
    </Screen>
  );
}
