import { lowerCase, upperFirst } from 'es-toolkit/string';

import { COMPONENT_NAMES } from '@/constants/labels';
import { PERMISSION_NAMES } from '@/services/PermissionService';
import { COMPONENTS, RADIOS } from '@/types/component';

import {
  BILLING_MODES,
  COMMAND_MODES,
  INHIBITOR_NAMES,
  LOCATION_MODES,
  NETWORK_MASK_UP_TO_4G,
  NETWORK_MASK_UP_TO_5G,
  STORAGE_MODES,
  type DeviceState,
} from '../deviceState';
import { getInstalledApp, SAMPLE_APPS } from '../FakeAppCatalog';
import type { FakePhone } from '../FakePhone';
import { reinstallApp } from '../persistentPhone';
import { playSampleDay } from '../playSampleDay';

export interface PanelRow {
  label: string;
  role: 'radio' | 'button';
  controls: { label: string; isSelected?: boolean; onPress: () => void }[];
}

interface PanelSection {
  title: string;
  rows: PanelRow[];
}

const ADVANCE_SECONDS = {
  '10 s': 10,
  '30 s': 30,
  '1 min': 60,
  '2 min': 120,
  '15 min': 900,
  '1 h': 3600,
  '8 h': 28800,
};

function formatValue(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'On' : 'Off';
  return value === null ? 'None' : upperFirst(lowerCase(String(value)));
}

function createChoiceRow<Value>(
  label: string,
  values: readonly Value[],
  selectedValue: Value | undefined,
  select: (value: Value) => unknown,
  formatLabel: (value: Value) => string = formatValue,
): PanelRow {
  const controls = values.map((value) => ({
    label: formatLabel(value),
    isSelected: value === selectedValue,
    onPress: () => void select(value),
  }));
  return { label, role: 'radio', controls };
}

function createButtonRow(label: string, handlers: [string, () => unknown][]): PanelRow {
  const controls = handlers.map(([name, run]) => ({ label: name, onPress: () => void run() }));
  return { label, role: 'button', controls };
}

export function createPanelSections(phone: FakePhone, device: DeviceState): PanelSection[] {
  const { components, privilege } = device;

  function createFieldRow<Field extends keyof DeviceState>(
    label: string,
    field: Field,
    values: readonly DeviceState[Field][],
    formatLabel?: (value: DeviceState[Field]) => string,
  ): PanelRow {
    return createChoiceRow(
      label,
      values,
      device[field],
      (value) => phone.update({ [field]: value }),
      formatLabel,
    );
  }

  async function advanceSeconds(seconds: number): Promise<void> {
    await phone.advanceSeconds(seconds);
    // The screens read the clock with each snapshot.
    await phone.update({});
  }

  const basics = [
    createButtonRow('Advance', [
      ...Object.entries(ADVANCE_SECONDS).map(([label, seconds]): [string, () => unknown] => [
        label,
        () => advanceSeconds(seconds),
      ]),
      ['A day of use', () => playSampleDay(phone)],
    ]),
    createFieldRow('Screen', 'screen', ['unlocked', 'locked', 'off']),
    createFieldRow('Battery', 'batteryPct', [100, 80, 50, 30, 25, 20, 19, 10], (pct) => `${pct}%`),
    createFieldRow('Charger', 'isPluggedIn', [true, false]),
    createChoiceRow(
      'Airplane mode',
      [true, false],
      device.radiosBeforeAirplaneMode !== null,
      (isOn) => phone.setAirplaneMode(isOn),
    ),
  ];

  const manualChanges = [
    ...RADIOS.map((radio) =>
      createChoiceRow(COMPONENT_NAMES[radio], ['on', 'off'] as const, components[radio], (state) =>
        phone.applyManualChange({ [radio]: state }),
      ),
    ),
    createChoiceRow(
      '2G/3G',
      [NETWORK_MASK_UP_TO_5G, NETWORK_MASK_UP_TO_4G],
      components.network2g3g,
      (network2g3g) => phone.applyManualChange({ network2g3g }),
      (mask) => (mask === NETWORK_MASK_UP_TO_5G ? 'Up to 5G' : 'Up to 4G'),
    ),
    createChoiceRow('CPU cap', [100, 80], components.cpu, (cpu) =>
      phone.applyManualChange({ cpu }),
    ),
    createChoiceRow('Brightness', [100, 80, 55, 20], components.brightness.level, (level) =>
      phone.applyManualChange({ brightness: { ...components.brightness, level } }),
    ),
    createChoiceRow(
      'Adaptive brightness',
      [true, false],
      components.brightness.isAdaptive,
      (isAdaptive) =>
        phone.applyManualChange({ brightness: { ...components.brightness, isAdaptive } }),
    ),
    createFieldRow('Widget switch', 'isEngineEnabled', [true, false]),
  ];

  const surroundings = [
    createFieldRow('WiFi in range', 'wifiNetworkInRange', ['Home', 'Office', null]),
    createFieldRow(
      'Foreground app',
      'foregroundPackageId',
      [null, ...SAMPLE_APPS.slice(0, 4).map((app) => app.packageId)],
      (packageId) => (packageId === null ? 'None' : getInstalledApp(packageId).label),
    ),
    createFieldRow('Location service', 'locationMode', LOCATION_MODES),
    ...phone.app.runtime.store.getState().places.map((place) =>
      createChoiceRow(
        `Place: ${place.name}`,
        [true, false],
        device.placePositions[place.id],
        (isInside) => phone.setPlacePosition(place.id, isInside),
        (isInside) => (isInside ? 'Inside' : 'Outside'),
      ),
    ),
  ];

  const inhibitors = INHIBITOR_NAMES.map((name) =>
    createChoiceRow(formatValue(name), [true, false], device.inhibitors[name], (isOn) =>
      phone.setInhibitors({ [name]: isOn }),
    ),
  );

  const access = [
    createChoiceRow(
      'Shizuku',
      ['notInstalled', 'notRunning', 'notAuthorized', 'ready'] as const,
      privilege.shizuku,
      (shizuku) => phone.update({ privilege: { ...privilege, shizuku } }),
    ),
    createChoiceRow(
      'Root',
      ['notRequested', 'denied', 'granted'] as const,
      privilege.root,
      (root) => phone.update({ privilege: { ...privilege, root } }),
    ),
    createFieldRow('Answer to dialogs', 'permissionAnswer', ['granted', 'denied']),
    ...PERMISSION_NAMES.map((name) =>
      createChoiceRow(
        `${formatValue(name)} permission`,
        ['granted', 'denied', 'undetermined'] as const,
        device.permissions[name],
        (status) => phone.setPermissions({ [name]: status }),
      ),
    ),
  ];

  const commands = [
    ...COMPONENTS.map((component) =>
      createChoiceRow(
        `${COMPONENT_NAMES[component]} commands`,
        COMMAND_MODES,
        device.commandModes[component],
        (mode) => phone.setCommandModes({ [component]: mode }),
      ),
    ),
    createFieldRow(
      'Command latency',
      'commandLatencyMs',
      [0, 5000, 30000],
      (ms) => `${ms / 1000} s`,
    ),
  ];

  const system = [
    createChoiceRow(
      'Process',
      [true, false],
      device.isProcessRunning,
      (isRunning) => (isRunning ? phone.startProcess() : phone.killProcess()),
      (isRunning) => (isRunning ? 'Running' : 'Dead'),
    ),
    createFieldRow('Service', 'isServiceKilled', [false, true], (isKilled) =>
      isKilled ? 'Killed' : 'Running',
    ),
    createFieldRow('Storage', 'storageMode', STORAGE_MODES),
    createFieldRow('Store', 'billingMode', BILLING_MODES),
    createFieldRow('Store account owns', 'ownedTier', ['free', 'plus', 'ultimate']),
    createFieldRow('24-hour clock', 'is24HourFormat', [true, false]),
    createFieldRow('Widget pinning', 'canPinWidget', [true, false]),
    createButtonRow('Phone', [
      ['Reboot', () => phone.reboot('shutdown')],
      ['Reinstall the app', () => reinstallApp(phone)],
    ]),
  ];

  return [
    { title: 'Time and power', rows: basics },
    { title: 'Manual changes', rows: manualChanges },
    { title: 'Surroundings', rows: surroundings },
    { title: 'In use', rows: inhibitors },
    { title: 'Access', rows: access },
    { title: 'Support and blocking', rows: commands },
    { title: 'Process, storage and store', rows: system },
  ];
}
