import type { Command, Component } from '@/types/component';
import type { Target } from '@/types/engineState';
import type { Reason } from '@/types/log';

import { isSameState, isSavingTarget } from './componentStates';
import { COMMAND_TIMEOUT_MS } from './durations';
import type { Decision } from './inhibitors';
import { addLogEntry, isBlocked, isSuspendedByAirplaneMode, type Pass } from './pass';

/** Rules that a sync window does not interrupt, so their switch-off is not the end of a sync. */
const REASONS_ABOVE_SYNC: Reason[] = ['app blocked', 'place enter', 'place exit'];

function requestUserSwitch(pass: Pass, component: Component, target: Target): void {
  const { state, action, reason } = target;
  const wasBlocked = isBlocked(pass, component, state);
  const record = pass.state.components[component];
  record.userRequest = { state, action, reason, wasBlocked };
  if (isSavingTarget(target)) record.wasSwitchedByCommand = false;
  pass.requestedComponents.push(component);
  addLogEntry(pass, component, 'skipped', 'needs user');
}

/** Replaces the pending command of `component` with a request to the user. */
export function failPendingCommand(pass: Pass, component: Component): void {
  const record = pass.state.components[component];
  if (record.pendingCommand) requestUserSwitch(pass, component, record.pendingCommand);
  record.pendingCommand = null;
}

function expirePendingCommand(pass: Pass, component: Component, target: Target): void {
  const record = pass.state.components[component];
  const command = record.pendingCommand;
  if (command === null || pass.now < command.sentAt + COMMAND_TIMEOUT_MS) return;
  // A sync has usually ended by its timeout, and its failure must still be reported.
  const isRelevant = isSameState(command.state, target.state) || command.action === 'sync';
  if (isRelevant && !command.wasInterrupted) failPendingCommand(pass, component);
  record.pendingCommand = null;
}

function sendCommand(pass: Pass, component: Component, target: Target): void {
  const record = pass.state.components[component];
  const endsSync =
    record.isOnForSync && isSavingTarget(target) && !REASONS_ABOVE_SYNC.includes(target.reason);
  const reason = endsSync ? 'sync ended' : target.reason;
  record.pendingCommand = { ...target, reason, sentAt: pass.now, wasInterrupted: false };
  record.userRequest = null;
  record.wasSwitchedByCommand = true;
  if (component === 'wifi' && target.state === 'off') pass.state.timers.wifiOffCommandAt = pass.now;
  // A target derives from the component's own baseline, so its state has that component's type.
  pass.commands.push({ component, state: target.state } as Command);
}

function moveToTarget(pass: Pass, component: Component, target: Target): void {
  const record = pass.state.components[component];
  const request = record.userRequest;
  const isTargetBlocked = isBlocked(pass, component, target.state);
  if (request !== null && isSameState(request.state, target.state)) {
    const hasPrivilegeReturned = request.wasBlocked && !isTargetBlocked;
    const isNewAfterSync =
      request.action === 'sync' && target.action !== 'sync' && !isTargetBlocked;
    if (!hasPrivilegeReturned && !isNewAfterSync) {
      record.userRequest = { ...target, wasBlocked: isTargetBlocked };
      return;
    }
  }
  if (isTargetBlocked) {
    requestUserSwitch(pass, component, target);
  } else if (pass.snapshot.components[component] !== null) {
    // A transitional state may be a manual change in progress, so the command waits for its end.
    sendCommand(pass, component, target);
  }
}

function logInhibitor(pass: Pass, component: Component, decision: Decision): void {
  const record = pass.state.components[component];
  const { inhibitor, target, ruleTarget } = decision;
  if (ruleTarget.action === 'sync') return;
  const isSwitchPrevented = isSameState(target.state, record.observedState);
  if (inhibitor !== null && inhibitor !== record.loggedInhibitor && isSwitchPrevented) {
    addLogEntry(pass, component, 'skipped', inhibitor);
  }
  record.loggedInhibitor = inhibitor;
}

/** Sends the command, or opens the request, that brings `component` to its decided target. */
export function reconcileComponent(pass: Pass, component: Component, decision: Decision): void {
  const record = pass.state.components[component];
  const { ruleTarget, target } = decision;
  const isRestored =
    ruleTarget.action === 'restored' &&
    record.pendingCommand === null &&
    isSameState(ruleTarget.state, record.observedState);
  record.ruleReason = isRestored ? null : ruleTarget.reason;
  if (!isSavingTarget(ruleTarget) && ruleTarget.action !== 'sync') record.isOnForSync = false;

  if (isSuspendedByAirplaneMode(pass, component)) {
    record.pendingCommand &&= { ...record.pendingCommand, wasInterrupted: true };
    return;
  }
  expirePendingCommand(pass, component, target);
  if (record.pendingCommand !== null) return;

  logInhibitor(pass, component, decision);
  // A failed sync stays reported after its window, since no later sync is tried.
  const hasFailedSync = record.userRequest?.action === 'sync' && isSavingTarget(target);
  if (!isSameState(target.state, record.observedState)) moveToTarget(pass, component, target);
  else if (!hasFailedSync) record.userRequest = null;
}
