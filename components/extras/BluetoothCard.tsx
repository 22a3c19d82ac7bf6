import type { ReactElement } from 'react';

import { SwitchRow, Text } from '@/components/ui';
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
  if (!snapshot?.lastBluetoothDevice) return 'No device has connected yet';
  return `Last device: ${snapshot.lastBluetoothDevice.name || 'unnamed'}`;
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
      summary="Stays on while connected"
      benefits={BENEFITS}
    >
      <SwitchRow
        variant="plain"
        title="Auto-off"
        subtitle="After a device disconnects"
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
      <SwitchRow
        variant="plain"
        title="Reconnect"
        subtitle={lastDeviceText}
        value={shouldReconnect}
        onValueChange={(bluetoothReconnect) => updateExtras({ bluetoothReconnect })}
      />
      <Text variant="caption" color="textSecondary">
        After an auto-off, Bluetooth comes back on when you next unlock.
      </Text>
    </PaidExtraCard>
  );
}
