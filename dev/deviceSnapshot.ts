import { isRadio, mapComponents, type Component, type ComponentStates } from '@/types/component';
import type { DeviceCapability, DeviceSnapshot } from '@/types/device';

import { MAX_BRIGHTNESS_LEVEL, type DeviceState } from './deviceState';
import { getInstalledApp } from './FakeAppCatalog';

export function getCapability(device: DeviceState, component: Component): DeviceCapability {
  const { privilege, permissions } = device;
  const hasRoot = privilege.root === 'granted';
  const hasPrivilege = hasRoot || privilege.shizuku === 'ready';
  const hasPrerequisite: Record<Component, boolean> = {
    mobileData: true,
    wifi: true,
    network2g3g: hasPrivilege,
    bluetooth: permissions.bluetooth === 'granted',
    cpu: hasRoot,
    brightness: permissions.writeSettings === 'granted',
  };
  const mode = device.commandModes[component];
  const supported = hasPrerequisite[component] && mode !== 'unsupported';
  const needsPanel = supported && (mode === 'blocked' || (isRadio(component) && !hasPrivilege));
  return { component, supported, needsPanel };
}

export function isLocationGranted({ permissions }: DeviceState): boolean {
  return permissions.location === 'granted' && permissions.backgroundLocation === 'granted';
}

export function getConnectedNetworkName(device: DeviceState): string | null {
  return device.components.wifi === 'on' ? device.wifiNetworkInRange : null;
}

export function isAppInForeground(device: DeviceState): boolean {
  return device.isAppOpen && device.screen === 'unlocked' && device.foregroundPackageId === null;
}

export function captureSnapshot(device: DeviceState): DeviceSnapshot {
  const { inhibitors, foregroundPackageId } = device;
  const capabilities = mapComponents((component) => getCapability(device, component));
  const isAirplaneModeOn = device.radiosBeforeAirplaneMode !== null;
  const networkName = getConnectedNetworkName(device);
  const canSeeApps = device.permissions.usageAccess === 'granted';

  function readState<Name extends Component>(component: Name): ComponentStates[Name] | null {
    const isReadable =
      capabilities[component].supported && !device.transitionalComponents.includes(component);
    return isReadable ? device.components[component] : null;
  }

  return {
    capturedAt: { epochMs: device.epochMs, uptimeMs: device.uptimeMs },
    bootCount: device.bootCount,
    isEngineEnabled: device.isEngineEnabled,
    isPaused: device.isServiceKilled && device.isEngineEnabled,
    isShuttingDown: device.isShuttingDown,
    isAppInForeground: isAppInForeground(device),
    screen: device.screen,
    batteryPct: device.batteryPct,
    isPluggedIn: device.isPluggedIn,
    isSystemBatterySaverOn: device.isSystemBatterySaverOn,
    isAirplaneModeOn,
    components: {
      mobileData: readState('mobileData'),
      wifi: readState('wifi'),
      network2g3g: readState('network2g3g'),
      bluetooth: readState('bluetooth'),
      cpu: readState('cpu'),
      brightness: readState('brightness'),
    },
    capabilities,
    maxBrightnessLevel: MAX_BRIGHTNESS_LEVEL,
    isWifiConnected: networkName !== null,
    wifiNetworkName: isLocationGranted(device) ? networkName : null,
    isInCall: inhibitors.call,
    isTethering: inhibitors.hotspot,
    isCellServiceLost: inhibitors.noCellService && !isAirplaneModeOn,
    isBluetoothDeviceConnected: inhibitors.bluetoothDevice,
    lastBluetoothDevice: device.lastBluetoothDevice,
    isAudioPlaying: inhibitors.audio,
    transferredByteCount: device.transferredByteCount,
    foregroundApp: canSeeApps && foregroundPackageId ? getInstalledApp(foregroundPackageId) : null,
    isLocationAvailable: isLocationGranted(device),
  };
}
