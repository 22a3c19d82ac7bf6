import type { InstalledApp } from './appRule';
import type { Component, ComponentState, Radio } from './component';
import type { DeviceCapability } from './device';
import type { Inhibitor, Reason } from './log';

export type EngineStatus = 'idle' | 'monitoring' | 'saving' | 'syncing' | 'stopped';

/** A switch that the engine cannot make, and has asked the user to make. */
export interface UserRequestSummary {
  state: ComponentState;
  /** True when the user may be offline or slowed down until the switch is made. */
  isRestore: boolean;
}

export interface ComponentSummary {
  /** The last stable state. Null if the component has never been read. */
  state: ComponentState | null;
  /** `needsPanel` includes what the engine has learned about this phone. */
  capability: DeviceCapability;
  isManaged: boolean;
  hasOverride: boolean;
  /** The rule that now holds the component off or lowered. */
  savingReason: Reason | null;
  /** The rule that now keeps the component on: a sync, a peak window, a place or an app. */
  keepOnReason: Reason | null;
  /** What now prevents a rule from switching the component. */
  inhibitor: Inhibitor | null;
  userRequest: UserRequestSummary | null;
}

export interface ScheduledEvent {
  type: 'sync' | 'nightStart' | 'nightEnd' | 'peakStart' | 'peakEnd';
  epochMs: number;
}

/** What the screens, notifications and widget show about the engine after a pass. */
export interface EngineSummary {
  status: EngineStatus;
  isLowBattery: boolean;
  components: Record<Component, ComponentSummary>;
  nextScheduledEvent: ScheduledEvent | null;
  /** The app that the training prompt is asking about. */
  promptApp: InstalledApp | null;
  /** Radios that low battery has disconnected while the screen was on. */
  lowBatteryRadios: Radio[];
  /** Radios that were off when the engine's state was lost, so the engine may have turned them off. */
  unexplainedOffRadios: Radio[];
  /** Turning WiFi off stopped Shizuku on this phone, so the engine no longer turns it off. */
  doesWifiOffEndPrivilege: boolean;
  /** True while Places is unlocked but location is denied, off or failing. */
  isLocationOff: boolean;
  insidePlaceIds: string[];
}
