import type { Command, Component } from '@/types/component';
import type { DeviceSnapshot } from '@/types/device';
import type { WidgetConfig } from '@/types/widget';

export interface SnapshotBatch {
  /** One snapshot per system event that has not been acknowledged, oldest first. */
  queuedSnapshots: DeviceSnapshot[];
  currentSnapshot: DeviceSnapshot;
  /** Removes `queuedSnapshots` from the queue, once their effects are stored. */
  acknowledge(): Promise<void>;
}

/** What the native side needs in order to run and draw without a JavaScript runtime. */
export interface HostState {
  /** Starts or stops the service. It does not end a pause: `restartService` does. */
  isServiceNeeded: boolean;
  /** Poll the foreground app while the screen is on. */
  isForegroundAppNeeded: boolean;
  /** Report `wifiNetworkName`, which counts as a location access. */
  isWifiNetworkNameNeeded: boolean;
  /** The components that the engine manages or must restore. The others may be read lazily. */
  observedComponents: Component[];
  /** The engine's latest state is in memory only, because storage failed. */
  hasUnsavedEngineState: boolean;
  /** For the widget and the ongoing notification, such as "Saving · low battery". */
  statusText: string;
  profileName: string;
  widget: WidgetConfig;
}

/** The part of the last published `HostState` that a new process needs. */
export type PreviousRun = Pick<HostState, 'hasUnsavedEngineState'>;

/** The phone's switches and sensors, and the background service that watches them. */
export interface PowerSystem {
  /**
   * Sets the function to call after each system event, each alarm and each return of the app to
   * the foreground. The background task lasts until its promise settles.
   */
  setChangeListener(listener: () => Promise<void>): void;
  readSnapshots(): Promise<SnapshotBatch>;
  /**
   * Resolves to false when the system refused `command`, and never rejects. True is no proof:
   * only a later snapshot confirms a command.
   */
  sendCommand(command: Command): Promise<boolean>;
  /** Replaces the one alarm. `uptimeMs` is on the clock of `Instant.uptimeMs`; null cancels. */
  setAlarm(uptimeMs: number | null): Promise<void>;
  /** Stores the master switch. Snapshots report it, and it is on after installation. */
  setEngineEnabled(isEnabled: boolean): Promise<void>;
  /** Stores `hostState`, then updates the service, its notification and the widgets. */
  publishHostState(hostState: HostState): Promise<void>;
  /** Resolves to null until the first `publishHostState` after installation. */
  readPreviousRun(): Promise<PreviousRun | null>;
  restartService(): Promise<void>;
  /** Opens the system panel for `component`. Android allows that only from the foreground. */
  openPanel(component: Component): Promise<void>;
  /** Connects to `DeviceSnapshot.lastBluetoothDevice` where Android allows it. Never rejects. */
  reconnectBluetoothDevice(): Promise<void>;
}
