import BellOff from 'lucide-react-native/icons/bell-off';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';

import { Banner, ListCard, SwitchRow } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { usePermissions } from '@/hooks/usePermissions';

export function TrainingCard(): ReactElement {
  const actions = useActions();
  const isTraining = useAppState((state) => state.settings.trainingMode);
  const { statuses, requestPermission } = usePermissions();
  const isPermissionMissing = statuses !== undefined && statuses.notifications !== 'granted';

  return (
    <>
      <ListCard>
        <SwitchRow
          title="Training"
          subtitle="Asks when you open an app and data is off"
          icon={GraduationCap}
          value={isTraining}
          onValueChange={(isEnabled) => void actions.setTrainingMode(isEnabled)}
        />
      </ListCard>
      {isTraining && isPermissionMissing && (
        <Banner
          tone="warning"
          icon={BellOff}
          title="Training needs notifications"
          message="Without them, Voltnap can't ask while you're in another app."
          action={{
            label: 'Allow notifications',
            onPress: () => void requestPermission('notifications'),
          }}
        />
      )}
    </>
  );
}
