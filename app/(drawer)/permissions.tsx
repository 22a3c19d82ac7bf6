import type { ReactElement } from 'react';

import { PermissionList } from '@/components/permissions/PermissionList';
import { SwitchingCard } from '@/components/permissions/SwitchingCard';
import { WifiPrivilegeBanner } from '@/components/permissions/WifiPrivilegeBanner';
import { Screen } from '@/components/ui';

export default function PermissionsScreen(): ReactElement {
  return (
    <Screen title="Permissions">
      <SwitchingCard />
      <WifiPrivilegeBanner />
      <PermissionList />
    </Screen>
  );
}
