import type { StoreApi } from 'zustand/vanilla';

import type { Notice, NoticeKind } from '@/services/Notifier';
import type {
  PermissionName,
  PermissionStatus,
  PrivilegeStatus,
} from '@/services/PermissionService';
import type { HostState } from '@/services/PowerSystem';
import {
  mapComponents,
  type Command,
  type Component,
  type ComponentStates,
  type Radio,
} from '@/types/component';
import type { BluetoothDevice, ScreenState } from '@/types/device';
import type { LocationFix } from '@/types/place';
import type { Tier } from '@/types/settings';
import type { WidgetSize } from '@/types/widget';

/** `blocked` is `needsPanel`. `ignored` reports success and changes nothing. `refused` fails. */
export const COMMAND_MODES = ['direct', 'blocked', 'ignored', 'refused', 'unsupported'] as const;
export type CommandMode = (typeof COMMAND_MODES)[number];

export const INHIBITOR_NAMES = [
  'call',
  'hotspot',
  'noCellService',
  'bluetoothDevice',
  'audio',
  'transfer',
] as const;
export type InhibitorName = (typeof INHIBITOR_NAMES)[number];

export const BILLING_MODES = [
  'succeed',
  'slow',
  'unreachable',
  'refuse',
  'pending',
  'unavailable',
] as const;
export const STORAGE_MODES = ['working', 'readsFail', 'writesFail'] as const;
/** `noFix` never answers a request for a fix. `failing` rejects it and the geofence registration. */
export const LOCATION_MODES = ['working', 'noFix', 'failing'] as const;

export const NETWORK_MASK_UP_TO_5G = 0b1101_1111_1011_1111_1111;
export const NETWORK_MASK_UP_TO_4G = 0b0101_1111_1011_1111_1111;
export const MAX_BRIGHTNESS_LEVEL = 100;

/** The whole fake phone as plain data. Every stand-in reads and writes this one state. */
export interface DeviceState {
  epochMs: number;
  uptimeMs: number;
  bootCount: number;
  is24HourFormat: boolean;
  screen: ScreenState;
  batteryPct: number;
  isPluggedIn: boolean;
  isSystemBatterySaverOn: boolean;
  isShuttingDown: boolean;
  components: ComponentStates;
  /** Components that snapshots report as enabling or disabling. */
  transitionalComponents: Component[];
  /** The radios to turn on again when airplane mode ends. Null while it is off. */
  radiosBeforeAirplaneMode: Radio[] | null;
  inhibitors: Record<InhibitorName, boolean>;
  transferredByteCount: number;
  wifiNetworkInRange: string | null;
  lastBluetoothDevice: BluetoothDevice | null;
  foregroundPackageId: string | null;
  /** Voltnap is on the screen whenever the phone is unlocked and no other app is open. */
  isAppOpen: boolean;
  installedAppCount: number;
  /** Gives the app the whole window, for screenshots. */
  isPanelHidden: boolean;
  /** Unmounts the screens, which would otherwise render each of thousands of passes. */
  isFastForwarding: boolean;

  commandModes: Record<Component, CommandMode>;
  commandLatencyMs: number;
  delayedChanges: { dueAt: number; command: Command }[];
  alarmAt: number | null;
  alarmDelayMs: number;

  isProcessRunning: boolean;
  isServiceKilled: boolean;
  isEngineEnabled: boolean;
  hostState: HostState | null;

  permissions: Record<PermissionName, PermissionStatus>;
  /** How the user answers each permission and privilege dialog. */
  permissionAnswer: 'granted' | 'denied';
  privilege: PrivilegeStatus;

  locationMode: (typeof LOCATION_MODES)[number];
  currentPosition: Omit<LocationFix, 'epochMs'>;
  lastKnownFix: LocationFix | null;
  /** Whether the phone is inside each place, by place ID, where that is known. */
  placePositions: Record<string, boolean>;
  geofenceIds: string[];

  billingMode: (typeof BILLING_MODES)[number];
  ownedTier: Tier;
  storageMode: (typeof STORAGE_MODES)[number];

  notices: Partial<Record<NoticeKind, Notice>>;
  /** The latest system panel or screen that the app opened. */
  openedSystemScreen: string | null;
  /** The initial time of the open time picker. */
  timePickerTime: string | null;
  previewBrightnessScale: number | null;
  canPinWidget: boolean;
  pinnedWidgetSize: WidgetSize | null;

  commandCount: number;
  alarmCount: number;
  passCount: number;
  writtenByteCount: number;
  hapticCount: number;
  bluetoothReconnectCount: number;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createPermissions(status: PermissionStatus): DeviceState['permissions'] {
  return {
    notifications: status,
    location: status,
    backgroundLocation: status,
    usageAccess: status,
    writeSettings: status,
    bluetooth: status,
    batteryExemption: status,
  };
}

/** An unlocked phone on battery, with everything supported and granted, on a Monday at noon UTC. */
export const INITIAL_DEVICE_STATE: DeviceState = {
  epochMs: Date.parse('2027-03-01T12:00:00Z'),
  uptimeMs: 3_600_000,
  bootCount: 1,
  is24HourFormat: true,
  screen: 'unlocked',
  batteryPct: 80,
  isPluggedIn: false,
  isSystemBatterySaverOn: false,
  isShuttingDown: false,
  components: {
    mobileData: 'on',
    wifi: 'on',
    network2g3g: NETWORK_MASK_UP_TO_5G,
    bluetooth: 'on',
    cpu: 100,
    brightness: { level: 80, isAdaptive: false },
  },
  transitionalComponents: [],
  radiosBeforeAirplaneMode: null,
  inhibitors: {
    call: false,
    hotspot: false,
    noCellService: false,
    bluetoothDevice: false,
    audio: false,
    transfer: false,
  },
  transferredByteCount: 0,
  wifiNetworkInRange: 'Home',
  lastBluetoothDevice: null,
  foregroundPackageId: null,
  isAppOpen: false,
  installedAppCount: 12,
  isPanelHidden: false,
  isFastForwarding: false,

  commandModes: mapComponents(() => 'direct'),
  commandLatencyMs: 0,
  delayedChanges: [],
  alarmAt: null,
  alarmDelayMs: 0,

  isProcessRunning: false,
  isServiceKilled: false,
  isEngineEnabled: true,
  hostState: null,

  permissions: createPermissions('granted'),
  permissionAnswer: 'granted',
  privilege: { shizuku: 'ready', root: 'granted', hasWirelessDebugging: true },

  locationMode: 'working',
  currentPosition: { lat: 48.2082, lng: 16.3738, accuracyM: 20 },
  lastKnownFix: null,
  placePositions: {},
  geofenceIds: [],

  billingMode: 'succeed',
  ownedTier: 'free',
  storageMode: 'working',

  notices: {},
  openedSystemScreen: null,
  timePickerTime: null,
  previewBrightnessScale: null,
  canPinWidget: true,
  pinnedWidgetSize: null,

  commandCount: 0,
  alarmCount: 0,
  passCount: 0,
  writtenByteCount: 0,
  hapticCount: 0,
  bluetoothReconnectCount: 0,
};
