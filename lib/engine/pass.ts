import {
  mapComponents,
  type Command,
  type Component,
  type ComponentState,
} from '@/types/component';
import type { DeviceSnapshot } from '@/types/device';
import type { EngineState, ManualOverride } from '@/types/engineState';
import type { LogAction, LogEvent, Reason } from '@/types/log';

import { isComponentConfigured, type EngineConfig } from './config';
import { AIRPLANE_MODE_SETTLE_MS } from './durations';
import { WindowFinder } from './timeWindows';

/** A log event before the store gives it an ID. */
export type LogEntry = Omit<LogEvent, 'id'>;

/** The inputs, working state and outputs of one pass. Only the pass that created it mutates it. */
export interface Pass {
  readonly config: EngineConfig;
  readonly snapshot: DeviceSnapshot;
  /** The snapshot's uptime. Every time in the engine is an uptime unless its name says epoch. */
  readonly now: number;
  /** Epoch time minus uptime. */
  readonly epochOffsetMs: number;
  readonly windows: WindowFinder;
  readonly state: EngineState;
  readonly commands: Command[];
  readonly logEntries: LogEntry[];
  /** Components with a "needs user" request that this pass opened. */
  readonly requestedComponents: Component[];
  hasConfigChanged: boolean;
  hasRaisedWifiBaseline: boolean;
  shouldReconnectBluetooth: boolean;
}

/** Copies `state`, its component records and its timers. Deeper values are replaced, not mutated. */
export function createPass(
  config: EngineConfig,
  state: EngineState,
  snapshot: DeviceSnapshot,
): Pass {
  const { epochMs, uptimeMs } = snapshot.capturedAt;
  return {
    config,
    snapshot,
    now: uptimeMs,
    epochOffsetMs: epochMs - uptimeMs,
    windows: new WindowFinder(epochMs - uptimeMs),
    state: {
      ...state,
      components: mapComponents((component) => ({ ...state.components[component] })),
      timers: { ...state.timers },
    },
    commands: [],
    logEntries: [],
    requestedComponents: [],
    hasConfigChanged: false,
    hasRaisedWifiBaseline: false,
    shouldReconnectBluetooth: false,
  };
}

export function addLogEntry(
  pass: Pass,
  component: Component,
  action: LogAction,
  reason: Reason,
): void {
  const { capturedAt, batteryPct } = pass.snapshot;
  const at = new Date(capturedAt.epochMs).toISOString();
  pass.logEntries.push({ at, component, action, reason, batteryPct });
}

export function isManaged(pass: Pass, component: Component): boolean {
  return (
    pass.snapshot.capabilities[component].supported && isComponentConfigured(pass.config, component)
  );
}

export function isLowBattery(pass: Pass, component: Component): boolean {
  return (
    pass.config.rules[component].enabled &&
    pass.state.components[component].activeLowBatteryThreshold !== null
  );
}

export function findOverride(pass: Pass, component: Component): ManualOverride | undefined {
  return pass.state.overrides.find((override) => override.component === component);
}

/** Airplane mode changes the radios itself, so the engine neither reads nor commands them. */
export function isSuspendedByAirplaneMode(pass: Pass, component: Component): boolean {
  if (component === 'cpu' || component === 'brightness') return false;
  const endedAt = pass.state.timers.airplaneModeEndedAt;
  const isSettling = endedAt !== null && pass.now < endedAt + AIRPLANE_MODE_SETTLE_MS;
  return pass.snapshot.isAirplaneModeOn || isSettling;
}

/** True when only the user can put `component` into `state`. */
export function isBlocked(pass: Pass, component: Component, state: ComponentState): boolean {
  const { supported, needsPanel } = pass.snapshot.capabilities[component];
  const endsPrivilege =
    component === 'wifi' && state === 'off' && pass.state.doesWifiOffEndPrivilege;
  return !supported || needsPanel || endsPrivilege;
}
