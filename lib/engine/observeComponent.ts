import { isFeatureUnlocked } from '@/constants/tiers';
import type { Component, ComponentState } from '@/types/component';
import type { Target } from '@/types/engineState';

import { isSameState } from './componentStates';
import { startOverride } from './overrides';
import {
  addLogEntry,
  findOverride,
  isBlocked,
  isManaged,
  isSuspendedByAirplaneMode,
  type Pass,
} from './pass';

function confirmOwnChange(pass: Pass, component: Component, target: Target): void {
  const { config, snapshot } = pass;
  const record = pass.state.components[component];
  addLogEntry(pass, component, target.action, target.reason);
  record.pendingCommand = null;
  record.userRequest = null;
  record.isOnForSync = target.action === 'sync';
  if (component === 'bluetooth' && target.state === 'on' && snapshot.screen !== 'off') {
    pass.shouldReconnectBluetooth =
      config.extras.bluetoothReconnect &&
      isFeatureUnlocked(config.settings.tier, 'bluetoothAutoOff') &&
      snapshot.lastBluetoothDevice !== null &&
      !snapshot.isBluetoothDeviceConnected;
  }
}

function adoptBaseline(pass: Pass, component: Component, state: ComponentState): void {
  const record = pass.state.components[component];
  record.baselineState = state;
  record.userRequest = null;
  record.isOnForSync = false;
  record.wasSwitchedByCommand = false;
}

function recordManualChange(pass: Pass, component: Component): void {
  const { state } = pass;
  // One drag of the brightness slider is many changes.
  const isPartOfRun = component === 'brightness' && findOverride(pass, component) !== undefined;
  if (!isPartOfRun) addLogEntry(pass, component, 'skipped', 'manual');
  startOverride(pass, component, false);
  if (component === 'wifi') state.timers.wifiDisconnectedAt = null;
  if (component === 'bluetooth') state.timers.bluetoothDisconnectedAt = null;
  if (component === 'mobileData' && state.appSession) {
    state.appSession = { ...state.appSession, isConnectionGranted: false };
  }
}

/**
 * Attributes a change of `component` to the engine or to the user. Android never says who made a
 * change, so every change that the engine did not ask for is the user's.
 */
export function observeComponent(pass: Pass, component: Component, hasRebooted: boolean): void {
  const record = pass.state.components[component];
  const isManagedNow = isManaged(pass, component);
  const state = pass.snapshot.components[component];
  record.wasManaged &&= isManagedNow;
  if (hasRebooted && component === 'cpu') {
    // A reboot resets the cap, so the next state is a new baseline and not a change.
    record.observedState = null;
    record.baselineState = null;
    record.pendingCommand = null;
    record.userRequest = null;
  }
  // A reboot, like a lost privilege that returns, is a reason to send a failed command again.
  if (record.userRequest && (hasRebooted || isBlocked(pass, component, record.userRequest.state))) {
    record.userRequest = { ...record.userRequest, wasBlocked: true };
  }
  if (state === null || isSuspendedByAirplaneMode(pass, component)) return;

  const expectedTarget = record.pendingCommand ?? record.userRequest;
  if (record.observedState === null) {
    adoptBaseline(pass, component, state);
  } else if (isSameState(state, record.observedState)) {
    // The baseline follows the level of adaptive brightness.
    if (isSameState(state, record.baselineState)) record.baselineState = state;
  } else if (expectedTarget && isSameState(state, expectedTarget.state)) {
    confirmOwnChange(pass, component, expectedTarget);
  } else {
    adoptBaseline(pass, component, state);
    if (record.wasManaged) recordManualChange(pass, component);
  }
  record.observedState = state;
  record.wasManaged = isManagedNow;
}
