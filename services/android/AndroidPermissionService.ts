import type { PermissionResponse } from 'expo';
import * as Brightness from 'expo-brightness';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import type {
  NativePowerSystem,
  NativePrivileges,
} from '@/modules/power-system/src/NativePowerSystem';
import type { NativeSystemAccess } from '@/modules/power-system/src/NativeSystemAccess';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionService,
  type PermissionStatus,
  type PrivilegeStatus,
  type SystemScreen,
} from '@/services/PermissionService';

import { ApiLevel } from './apiLevels';
import {
  createSettingsIntent,
  openFirstScreen,
  SHIZUKU_PACKAGE_ID,
  SYSTEM_SCREEN_INTENTS,
  visitScreen,
  type ScreenIntent,
} from './systemScreens';

interface PermissionState {
  status: PermissionStatus;
  /** False when only a settings screen can grant the permission. */
  canAskAgain: boolean;
}

interface PermissionAccess {
  read(): Promise<PermissionState>;
  showDialog?(): Promise<PermissionResponse>;
  /** Tried before the app's own page in Settings. */
  settingsIntents?: ScreenIntent[];
}

const GRANTED: PermissionState = { status: 'granted', canAskAgain: false };

/** Geofences and network names need precise location, so approximate location counts as denied. */
async function readPreciseLocationState(): Promise<PermissionState> {
  const response = await Location.getForegroundPermissionsAsync();
  const isApproximate = response.android?.accuracy === 'coarse';
  return isApproximate ? { status: 'denied', canAskAgain: false } : response;
}

async function readNotificationState(apiLevel: number): Promise<PermissionState> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return GRANTED;
  // expo-notifications reports "denied" before the first request too.
  const hasDialog = apiLevel >= ApiLevel.android13 && canAskAgain;
  return { status: hasDialog ? 'undetermined' : 'denied', canAskAgain: hasDialog };
}

function getShizukuStatus(privileges: NativePrivileges): PrivilegeStatus['shizuku'] {
  if (privileges.shizukuUid !== null) return 'ready';
  if (privileges.isShizukuRunning) return 'notAuthorized';
  return privileges.isShizukuInstalled ? 'notRunning' : 'notInstalled';
}

function getRootStatus(privileges: NativePrivileges): PrivilegeStatus['root'] {
  if (privileges.isRootAvailable) return 'granted';
  return privileges.wasRootRequested ? 'denied' : 'notRequested';
}

export class AndroidPermissionService implements PermissionService {
  private readonly permissions: Record<PermissionName, PermissionAccess>;
  /** For the permissions whose state does not show whether the user has been asked. */
  private readonly requestedNames = new Set<PermissionName>();

  constructor(
    private readonly native: NativePowerSystem,
    private readonly access: NativeSystemAccess,
  ) {
    this.permissions = this.describePermissions();
  }

  async getStatuses(): Promise<Record<PermissionName, PermissionStatus>> {
    const entries = await Promise.all(
      PERMISSION_NAMES.map(async (name) => [name, await this.getStatus(name)] as const),
    );
    return Object.fromEntries(entries) as Record<PermissionName, PermissionStatus>;
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const { read, showDialog, settingsIntents = [] } = this.permissions[name];
    const { status, canAskAgain } = await read();
    if (status === 'granted') return status;

    if (showDialog && canAskAgain) {
      await showDialog();
    } else {
      const appPage = createSettingsIntent('APPLICATION_DETAILS_SETTINGS', this.access.packageId);
      await visitScreen(() => openFirstScreen(this.access, [...settingsIntents, appPage]));
    }
    this.requestedNames.add(name);
    return this.getStatus(name);
  }

  async getPrivilegeStatus(): Promise<PrivilegeStatus> {
    const privileges = await this.native.readPrivileges();
    return {
      shizuku: getShizukuStatus(privileges),
      root: getRootStatus(privileges),
      hasWirelessDebugging: this.native.apiLevel >= ApiLevel.android11,
    };
  }

  async requestPrivilege(source: 'shizuku' | 'root'): Promise<PrivilegeStatus> {
    if (source === 'root') {
      await this.native.requestRootAccess();
    } else if (!(await this.native.requestShizukuAccess())) {
      // Shizuku's own app is where the user starts it, or lifts a permanent denial.
      await visitScreen(() => this.access.openApp(SHIZUKU_PACKAGE_ID));
    }
    return this.getPrivilegeStatus();
  }

  async openSystemScreen(screen: SystemScreen): Promise<void> {
    if (screen === 'shizuku' && (await this.access.openApp(SHIZUKU_PACKAGE_ID))) return;
    await openFirstScreen(this.access, SYSTEM_SCREEN_INTENTS[screen]);
  }

  private async getStatus(name: PermissionName): Promise<PermissionStatus> {
    const { status } = await this.permissions[name].read();
    return status === 'undetermined' && this.requestedNames.has(name) ? 'denied' : status;
  }

  private describePermissions(): Record<PermissionName, PermissionAccess> {
    const { access } = this;
    const { apiLevel } = this.native;
    const toState = (isGranted: boolean): PermissionState =>
      isGranted ? GRANTED : { status: 'undetermined', canAskAgain: false };

    return {
      notifications: {
        read: () => readNotificationState(apiLevel),
        showDialog: () => Notifications.requestPermissionsAsync(),
      },
      location: {
        read: readPreciseLocationState,
        showDialog: () => Location.requestForegroundPermissionsAsync(),
      },
      backgroundLocation: {
        read: async () =>
          apiLevel >= ApiLevel.android10 ? Location.getBackgroundPermissionsAsync() : GRANTED,
        showDialog: () => Location.requestBackgroundPermissionsAsync(),
      },
      bluetooth: {
        read: async () =>
          apiLevel >= ApiLevel.android12 ? access.getBluetoothPermission() : GRANTED,
        showDialog: () => access.requestBluetoothPermission(),
      },
      writeSettings: {
        read: () => Brightness.getPermissionsAsync(),
        settingsIntents: [createSettingsIntent('action.MANAGE_WRITE_SETTINGS', access.packageId)],
      },
      usageAccess: {
        read: async () => toState(await access.hasUsageAccess()),
        settingsIntents: [
          createSettingsIntent('USAGE_ACCESS_SETTINGS', access.packageId),
          createSettingsIntent('USAGE_ACCESS_SETTINGS'),
        ],
      },
      batteryExemption: {
        read: async () => toState(await access.hasBatteryExemption()),
        settingsIntents: [
          createSettingsIntent('REQUEST_IGNORE_BATTERY_OPTIMIZATIONS', access.packageId),
          createSettingsIntent('IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
        ],
      },
    };
  }
}
