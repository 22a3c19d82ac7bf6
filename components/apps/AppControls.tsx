import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import { EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useInstalledApps } from '@/hooks/useInstalledApps';
import { usePermissions } from '@/hooks/usePermissions';

import { AppList } from './AppList';

const TITLE = 'App Controls';

export function AppControls(): ReactElement {
  const permissions = usePermissions();
  const apps = useInstalledApps();

  if (permissions.statuses && permissions.statuses.usageAccess !== 'granted') {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={ShieldAlert}
          tone="warning"
          title="Unavailable"
          message="App Controls needs usage access to see which app is open. That never leaves this phone."
          action={{
            label: 'Allow usage access',
            variant: 'primary',
            isLoading: permissions.requestedName === 'usageAccess',
            onPress: () => void permissions.requestPermission('usageAccess'),
          }}
        />
      </Screen>
    );
  }

  if (permissions.statuses && apps.data) {
    return (
      <Screen title={TITLE} isScrollable={false}>
        <AppList appIndex={apps.data} />
      </Screen>
    );
  }

  return (
    <Screen title={TITLE}>
      {permissions.isError || apps.isError ? (
        <ErrorState
          title="Couldn't load your apps"
          message="Android didn't answer. Your rules are unchanged."
          onRetry={() => {
            permissions.refetch();
            void apps.refetch();
          }}
        />
      ) : (
        <LoadingState label="Loading your apps…" />
      )}
    </Screen>
  );
}
