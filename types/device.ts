import type { InstalledApp } from './appRule';
import type { Component, ComponentStates } from './component';

/** One moment on both clocks. Durations use `uptimeMs`, which a clock change does not move. */
export interface Instant {
  epochMs: number;
  /** Time since boot, deep sleep included. */
  uptimeMs: number;
}

/** `locked` is a lit lock screen. A phone without a lock screen is never `locked`. */
export type ScreenState = 'off' | 'locked' | 'unlocked';

export interface DeviceCapability {
  component: Component;
  /** False when the component cannot be read and set at all, or lacks its permission. */
  supported: boolean;
  /** True when only the user can switch the component, in a system panel. */
  needsPanel: boolean;
}

export interface BluetoothDevice {
  address: string;
  name: string;
}

/** Everything that the engine knows about the phone at one moment. */
export interface DeviceSnapshot {
  capturedAt: Instant;
  /** Differs after each reboot. */
  bootCount: number;
  /** The master switch, which the widget can change while the app is closed. */
  isEngineEnabled: boolean;
  /** The system killed the background service, and it has not started again. */
  isPaused: boolean;
  isShuttingDown: boolean;
  isAppInForeground: boolean;
  screen: ScreenState;
  batteryPct: number;
  /** Also true when the phone holds the battery at a charge limit. */
  isPluggedIn: boolean;
  isSystemBatterySaverOn: boolean;
  isAirplaneModeOn: boolean;
  /** A state is null while it is transitional (enabling, disabling) or cannot be read. */
  components: { [Name in Component]: ComponentStates[Name] | null };
  capabilities: Record<Component, DeviceCapability>;
  maxBrightnessLevel: number;
  isWifiConnected: boolean;
  /** Null when disconnected, or when Android withholds the name. */
  wifiNetworkName: string | null;
  /** A cellular or VoIP call, ringing included. */
  isInCall: boolean;
  isTethering: boolean;
  /** A SIM is present and has no service. False in airplane mode and without a SIM. */
  isCellServiceLost: boolean;
  isBluetoothDeviceConnected: boolean;
  lastBluetoothDevice: BluetoothDevice | null;
  isAudioPlaying: boolean;
  /** Bytes sent and received on all interfaces since boot. */
  transferredByteCount: number;
  /**
   * The open launchable app, or null for the launcher. Opening Voltnap or the notification shade
   * leaves the value as it was, so that the user can answer a training prompt there.
   */
  foregroundApp: InstalledApp | null;
  /** Background location is granted and location is switched on. */
  isLocationAvailable: boolean;
}
