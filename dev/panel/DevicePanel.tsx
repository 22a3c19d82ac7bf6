import { debounce } from 'es-toolkit/function';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Chip, ChipGroup, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import type { DeviceState } from '../deviceState';
import type { FakePhone } from '../FakePhone';
import { DeviceStatus } from './DeviceStatus';
import { createPanelSections, type PanelRow } from './panelSections';
import { TimePickerStandIn } from './TimePickerStandIn';

/** Renders once after a burst of changes, such as the passes of an advanced hour. */
function useDeviceState({ device }: FakePhone): DeviceState {
  const [state, setState] = useState(device.getState);
  useEffect(() => device.subscribe(debounce(() => setState(device.getState()), 0)), [device]);
  return state;
}

function ControlRow({ label, role, controls }: PanelRow): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.rowLabel}>
        {label}
      </Text>
      <View style={styles.controls}>
        <ChipGroup label={label} role={role === 'radio' ? 'radiogroup' : 'group'}>
          {controls.map((control) => (
            <Chip key={control.label} role={role} {...control} />
          ))}
        </ChipGroup>
      </View>
    </View>
  );
}

interface DevicePanelProps {
  phone: FakePhone;
  /** Starts as one button, for a window that the app and the panel must share. */
  isCollapsible: boolean;
}

export function DevicePanel({ phone, isCollapsible }: DevicePanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const device = useDeviceState(phone);
  const [isExpanded, setIsExpanded] = useState(false);
  const isOpen = isExpanded || !isCollapsible;
  const surface = { backgroundColor: colors.inset, paddingBottom: insets.bottom };

  return (
    <View testID="device-panel" style={[surface, isOpen && styles.open]}>
      {device.timePickerTime !== null && (
        <TimePickerStandIn
          initialTime={device.timePickerTime}
          onClose={(time) => phone.app.deviceUi.answerTimePicker(time)}
        />
      )}
      {isCollapsible && (
        <Button
          variant="ghost"
          label={isOpen ? 'Hide device panel' : 'Show device panel'}
          onPress={() => setIsExpanded(!isOpen)}
        />
      )}
      {isOpen && (
        <ScrollView contentContainerStyle={styles.content}>
          <DeviceStatus phone={phone} device={device} />
          {createPanelSections(phone, device).map(({ title, rows }) => (
            <View key={title}>
              <Text variant="overline" color="textSecondary">
                {title}
              </Text>
              {rows.map((row) => (
                <ControlRow key={row.label} {...row} />
              ))}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  open: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  rowLabel: { width: 150 },
  controls: { flexGrow: 1, flexBasis: 240 },
});
