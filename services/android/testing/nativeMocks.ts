import { jest } from '@jest/globals';

import type {
  NativePowerSystem,
  NativePrivileges,
  NativeShellResult,
} from '@/modules/power-system/src/NativePowerSystem';
import type { NativeSnapshot } from '@/modules/power-system/src/NativeSnapshot';
import type { NativeSystemAccess } from '@/modules/power-system/src/NativeSystemAccess';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

type Mocked<Value> = ReturnType<typeof jest.mocked<Value & object>>;

/** An unlocked phone with every radio on and every permission granted, with the app closed. */
export const DEFAULT_SNAPSHOT: NativeSnapshot = {
  epochMs: 1_800_000_000_000,
  uptimeMs: 500_000,
  bootCount: 7,
  isEngineEnabled: true,
  isPaused: false,
  isShuttingDown: false,
  isAppInForeground: false,
  isAirplaneModeOn: false,
  isLocationAvailable: true,
  transferredByteCount: 1000,
  isScreenOn: true,
  isKeyguardLocked: false,
  foregroundApp: null,
  batteryPct: 80,
  isPluggedIn: false,
  isSystemBatterySaverOn: false,
  hasWifi: true,
  wifiState: 3,
  wifiSetting: 1,
  isWifiConnected: true,
  wifiSsid: null,
  isTethering: false,
  hasTelephony: true,
  isSimReady: true,
  isMobileDataEnabled: true,
  dataSlotIndex: 0,
  hasCellService: true,
  hasBluetooth: true,
  hasBluetoothPermission: true,
  bluetoothState: 12,
  bluetoothSetting: 1,
  isBluetoothDeviceConnected: false,
  lastBluetoothAddress: null,
  lastBluetoothName: null,
  canWriteSettings: true,
  brightnessLevel: 120,
  isBrightnessAdaptive: false,
  writtenBrightnessLevel: null,
  maxBrightnessLevel: 255,
  audioMode: 0,
  isAudioPlaying: false,
};

const NO_PRIVILEGES: NativePrivileges = {
  isShizukuInstalled: false,
  isShizukuRunning: false,
  shizukuUid: null,
  wasRootRequested: false,
  isRootAvailable: false,
};
const RUNNING_SHIZUKU = { ...NO_PRIVILEGES, isShizukuInstalled: true, isShizukuRunning: true };

export const PRIVILEGES = {
  none: NO_PRIVILEGES,
  shizuku: { ...RUNNING_SHIZUKU, shizukuUid: 2000 },
  rootShizuku: { ...RUNNING_SHIZUKU, shizukuUid: 0 },
  root: { ...NO_PRIVILEGES, wasRootRequested: true, isRootAvailable: true },
} satisfies Record<string, NativePrivileges>;
export type Privilege = keyof typeof PRIVILEGES;

export interface PhoneOptions {
  apiLevel?: number;
  privilege?: Privilege;
  snapshot?: Partial<NativeSnapshot>;
}

export function mockPowerSystem(options: PhoneOptions = {}): Mocked<NativePowerSystem> {
  const { apiLevel = 36, privilege = 'none', snapshot } = options;
  const succeed = async (): Promise<NativeShellResult> => ({ exitCode: 0, output: '' });
  return jest.mocked<NativePowerSystem>({
    apiLevel,
    readSnapshots: jest.fn(async () => ({
      queuedSnapshots: [],
      currentSnapshot: { ...DEFAULT_SNAPSHOT, ...snapshot },
      lastSequenceNumber: 0,
    })),
    acknowledgeSnapshots: jest.fn(async () => {}),
    setAlarm: jest.fn(async () => {}),
    setEngineEnabled: jest.fn(async () => {}),
    publishHostState: jest.fn(async () => {}),
    readHostState: jest.fn(async () => null),
    isServiceRunning: jest.fn(async () => true),
    restartService: jest.fn(async () => {}),
    setWifiEnabled: jest.fn(async () => true),
    setBluetoothEnabled: jest.fn(async () => true),
    reconnectBluetoothDevice: jest.fn(async () => {}),
    setBrightness: jest.fn(async () => true),
    readPrivileges: jest.fn(async () => PRIVILEGES[privilege]),
    requestShizukuAccess: jest.fn(async () => true),
    requestRootAccess: jest.fn(async () => {}),
    runShizukuCommand: jest.fn(succeed),
    runRootCommand: jest.fn(succeed),
  });
}

export function mockSystemAccess(): Mocked<NativeSystemAccess> {
  return jest.mocked<NativeSystemAccess>({
    packageId: 'app.voltnap',
    is24HourFormat: jest.fn(() => true),
    readBrightnessFraction: jest.fn(async () => 0.8),
    hasUsageAccess: jest.fn(async () => false),
    hasBatteryExemption: jest.fn(async () => false),
    getBluetoothPermission: jest.fn<NativeSystemAccess['getBluetoothPermission']>(),
    requestBluetoothPermission: jest.fn<NativeSystemAccess['requestBluetoothPermission']>(),
    openActivity: jest.fn(async () => true),
    openApp: jest.fn(async () => true),
    listLaunchableApps: jest.fn(async () => []),
    loadAppIcon: jest.fn(async () => null),
    requestWidgetPin: jest.fn(async () => true),
  });
}

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
