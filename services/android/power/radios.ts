import type { NativePowerSystem } from '@/modules/power-system/src/NativePowerSystem';
import type { NativeSnapshot } from '@/modules/power-system/src/NativeSnapshot';
import type { Radio, RadioState } from '@/types/component';

import { ApiLevel } from '../apiLevels';
import { findShell, isSuccessful, type PrivilegedShell } from '../shell/PrivilegedShell';
import { createRadioCommands } from '../shell/shellCommands';
import { NEEDS_PANEL, SWITCHABLE, UNSUPPORTED, type Support } from './ShellControl';

const WifiState = { disabled: 1, enabled: 3 } as const;
const BluetoothState = { off: 10, on: 12 } as const;
/** The values of `wifi_on` and `bluetooth_on` with which Android means to run the radio. */
const WIFI_ON_SETTINGS: (number | null)[] = [1, 2];
const BLUETOOTH_ON_SETTING = 1;
const NO_RESULT_EXIT_CODE = -1;

/**
 * Returns null for a transitional state. A radio that is off while its setting is on is in one too:
 * Android is booting, shutting down, restarting the radio or using it for the hotspot.
 */
export function readRadioState(radio: Radio, snapshot: NativeSnapshot): RadioState | null {
  switch (radio) {
    case 'mobileData':
      if (!snapshot.isSimReady || snapshot.isMobileDataEnabled === null) return null;
      return snapshot.isMobileDataEnabled ? 'on' : 'off';
    case 'wifi':
      if (snapshot.wifiState === WifiState.enabled) return 'on';
      if (snapshot.wifiState !== WifiState.disabled) return null;
      return WIFI_ON_SETTINGS.includes(snapshot.wifiSetting) ? null : 'off';
    case 'bluetooth':
      if (snapshot.bluetoothState === BluetoothState.on) return 'on';
      if (snapshot.bluetoothState !== BluetoothState.off) return null;
      return snapshot.bluetoothSetting === BLUETOOTH_ON_SETTING ? null : 'off';
  }
}

function hasPublicApi(radio: Radio, apiLevel: number): boolean {
  if (radio === 'mobileData') return false;
  return apiLevel < (radio === 'wifi' ? ApiLevel.android10 : ApiLevel.android13);
}

function canSwitch(shell: PrivilegedShell | null, apiLevel: number): shell is PrivilegedShell {
  // Before Android 8, the shell user lacks the permissions that `svc` needs.
  return shell !== null && (shell.isRoot || apiLevel >= ApiLevel.android8);
}

export function getRadioSupport(
  radio: Radio,
  snapshot: NativeSnapshot,
  shell: PrivilegedShell | null,
  apiLevel: number,
): Support {
  const isAvailable = {
    mobileData: snapshot.hasTelephony,
    wifi: snapshot.hasWifi,
    // Without the permission a connected device is invisible, and switching off would drop it.
    bluetooth: snapshot.hasBluetooth && snapshot.hasBluetoothPermission,
  }[radio];
  if (!isAvailable) return UNSUPPORTED;
  return hasPublicApi(radio, apiLevel) || canSwitch(shell, apiLevel) ? SWITCHABLE : NEEDS_PANEL;
}

/** Tries the public API where this Android version has one, then each shell command. */
export async function switchRadio(
  native: NativePowerSystem,
  radio: Radio,
  isEnabled: boolean,
): Promise<boolean> {
  if (hasPublicApi(radio, native.apiLevel)) {
    const isAccepted = await (radio === 'wifi'
      ? native.setWifiEnabled(isEnabled)
      : native.setBluetoothEnabled(isEnabled));
    if (isAccepted) return true;
  }
  const shell = await findShell(native);
  if (!canSwitch(shell, native.apiLevel)) return false;
  for (const command of createRadioCommands(radio, isEnabled, native.apiLevel)) {
    const result = await shell.run(command);
    // Switching WiFi off can stop Shizuku before it answers, so only a snapshot can tell.
    if (isSuccessful(result) || result.exitCode === NO_RESULT_EXIT_CODE) return true;
  }
  return false;
}
