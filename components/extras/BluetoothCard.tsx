import type { ReactElement } from 'react';

import { Divider, ListRow, SwitchRow } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { formatMinutes } from '@/lib/format/duration';
import type { DeviceSnapshot } from '@/types/device';
import { BLUETOOTH_AUTO_OFF_MINUTES_RANGE } from '@/types/extras';

import { PaidExtraCard } from './PaidExtraCard';
import { SavedSlider } from './SavedSlider';

const INITIAL_AUTO_OFF_MINUTES = 5;
const BENEFITS = ['Turns off after your last device disconnects', 'Reconnects when you unlock'];

function describeLastDevice(snapshot: DeviceSnapshot | null): string {
  if (!snapshot?.lastBluetoothDevice) return 'None yet';
  return snapshot.lastBluetoothDevice.name || 'Unnamed device';
}

export function BluetoothCard(): ReactElement {
  const { updateExtras } = useActions();
  const { autoOffMinutes, shouldReconnect, lastDeviceText } = useAppState(
    ({ extras, snapshot }) => ({
      autoOffMinutes: extras.bluetoothAutoOffMinutes,
      shouldReconnect: extras.bluetoothReconnect,
      lastDeviceText: describeLastDevice(snapshot),
    }),
  );

  return (
    <PaidExtraCard
      component="bluetooth"
      feature="bluetoothAutoOff"
      permissionName="bluetooth"
      title="Bluetooth"
      summary="Never off while a device is connected"
      benefits={BENEFITS}
    >
      <SwitchRow
        variant="plain"
        title="Auto-off"
        subtitle="After the last device disconnects, until you unlock"
        value={autoOffMinutes !== null}
        onValueChange={(isOn) =>
          updateExtras({ bluetoothAutoOffMinutes: isOn ? INITIAL_AUTO_OFF_MINUTES : null })
        }
      />
      {autoOffMinutes !== null && (
        <SavedSlider
          label="Turn off after"
          value={autoOffMinutes}
          range={BLUETOOTH_AUTO_OFF_MINUTES_RANGE}
          formatValue={formatMinutes}
          onSave={(bluetoothAutoOffMinutes) => updateExtras({ bluetoothAutoOffMinutes })}
        />
      )}
      <Divider />
      <SwitchRow
        variant="plain"
        title="Reconnect"
        subtitle="To the last device, when Voltnap turns Bluetooth back on"
        value={shouldReconnect}
        onValueChange={(bluetoothReconnect) => updateExtras({ bluetoothReconnect })}
      />
      <ListRow variant="plain" title="Last device" value={lastDeviceText} />
    </PaidExtraCard>
  );
}
