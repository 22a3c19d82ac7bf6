export const PERMISSION_NAMES = [
  'notifications',
  'location',
  'backgroundLocation',
  'usageAccess',
  'writeSettings',
  'bluetooth',
  'batteryExemption',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** A permission that this Android version does not have is `granted`. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The state of the two ways to switch what Android reserves for the system. */
export interface PrivilegeStatus {
  shizuku: 'notInstalled' | 'notRunning' | 'notAuthorized' | 'ready';
  root: 'notRequested' | 'denied' | 'granted';
  /** From Android 11, Shizuku starts on the phone alone. Before that it needs a computer. */
  hasWirelessDebugging: boolean;
}

/** `shizuku` is the Shizuku app, or its store page when it is not installed. */
export type SystemScreen = 'shizuku' | 'aboutPhone' | 'developerOptions' | 'locationSettings';

export interface PermissionService {
  getStatuses(): Promise<Record<PermissionName, PermissionStatus>>;
  /**
   * Shows Android's dialog, or its settings page where there is no dialog or it no longer appears.
   * Resolves when the user is back in the app.
   */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  getPrivilegeStatus(): Promise<PrivilegeStatus>;
  /** Asks Shizuku or the root manager for access, and resolves after the user has answered. */
  requestPrivilege(source: 'shizuku' | 'root'): Promise<PrivilegeStatus>;
  openSystemScreen(screen: SystemScreen): Promise<void>;
}
