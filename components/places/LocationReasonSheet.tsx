import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { BottomSheet, Button, Columns, IconTile, ListCard, ListRow } from '@/components/ui';
import { useLocationAccess } from '@/hooks/useLocationAccess';

interface LocationReasonSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called after Android's dialogs, if at least foreground location is granted. */
  onGranted?: () => void;
}

/** Gives the reason for location access, and only then lets Android ask for it. */
export function LocationReasonSheet({
  isVisible,
  onClose,
  onGranted,
}: LocationReasonSheetProps): ReactElement {
  const { missingPermission, requestAccess } = useLocationAccess();

  async function continueToAndroid(): Promise<void> {
    onClose();
    if (await requestAccess()) onGranted?.();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Places needs your location"
      message="Voltnap uses it to switch WiFi, even when the app is closed. It never leaves this phone."
      leading={<IconTile icon={MapPin} size="lg" />}
      onDismiss={onClose}
    >
      <ListCard>
        {missingPermission === 'location' && (
          <ListRow
            icon={LocateFixed}
            tone="neutral"
            title="Choose “Precise”"
            subtitle="To save where you are now"
          />
        )}
        <ListRow
          icon={Clock}
          tone="neutral"
          title="Choose “Allow all the time”"
          subtitle="To notice when you arrive and leave"
        />
      </ListCard>
      <Columns>
        <Button label="Not now" variant="secondary" onPress={onClose} />
        <Button label="Continue" onPress={() => void continueToAndroid()} />
      </Columns>
    </BottomSheet>
  );
}
