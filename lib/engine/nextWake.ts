import type { Target } from '@/types/engineState';

import { isRestoreOutstanding, isSameState, isSavingTarget } from './componentStates';
import {
  AIRPLANE_MODE_SETTLE_MS,
  COMMAND_TIMEOUT_MS,
  getDeadline,
  LOOKAHEAD_MS,
  TRANSFER_RECHECK_MS,
} from './durations';
import { getDimmedHours } from './extrasRules';
import { decideComponent, type Decision } from './inhibitors';
import {
  getBluetoothAutoOffDeadline,
  getCellServiceDeadline,
  getNoNetworkDeadline,
} from './observeConditions';
import { findOverride, isLowBattery, isManaged, isSuspendedByAirplaneMode } from './pass';
import { getScreenOffDeadline, isInterruptedBySync, type TargetQuery } from './priority';
import { findNextSyncs, findSyncEnd, type SyncStart } from './syncWindows';

export interface Wake {
  /** Infinity when only an event can change the component's target. */
  time: number;
  /** The syncs that start at `time` and are the cause of the wake. */
  syncs: SyncStart[];
}

function getTimerDeadline({ pass, component, time }: TargetQuery): number {
  switch (component) {
    case 'wifi':
      return getNoNetworkDeadline(pass);
    case 'bluetooth':
      return getBluetoothAutoOffDeadline(pass);
    case 'network2g3g':
      return getCellServiceDeadline(pass);
    case 'brightness':
      return pass.windows.findNextEdge(getDimmedHours(pass.config.extras), time);
    default:
      return Infinity;
  }
}

/** Returns the first time after `query.time` at which an input of the priority table changes. */
function findNextBoundary(query: TargetQuery, ruleTarget: Target): Wake {
  const { pass, component, time } = query;
  const override = findOverride(pass, component);
  if (override && time < (override.expiresAt ?? Infinity)) {
    return { time: override.expiresAt ?? Infinity, syncs: [] };
  }

  const times = [getScreenOffDeadline(pass), getTimerDeadline(query)];
  if (pass.snapshot.screen === 'off' || isLowBattery(pass, component)) {
    const { night, peak } = pass.config.linkedSchedules[component];
    times.push(pass.windows.findNextEdge([...night, ...peak], time));
  }
  if (ruleTarget.action === 'sync') {
    times.push(
      findSyncEnd(pass, component, time, true) ??
        findSyncEnd(pass, component, time, false) ??
        Infinity,
    );
  }
  const needsSync = ruleTarget.reason !== 'no network' && isInterruptedBySync(query, ruleTarget);
  const syncs = needsSync ? findNextSyncs(pass, component, time) : [];
  times.push(...syncs.map((sync) => sync.start));

  const boundary = Math.min(...times.filter((candidate) => candidate > time));
  return { time: boundary, syncs: syncs.filter((sync) => sync.start === boundary) };
}

/** Walks the boundaries until one gives another target, so that no alarm fires for nothing. */
function findNextSwitch(query: TargetQuery, decision: Decision): Wake {
  const { pass, component } = query;
  const { loggedInhibitor } = pass.state.components[component];
  let boundary = findNextBoundary(query, decision.ruleTarget);
  while (boundary.time < pass.now + LOOKAHEAD_MS) {
    const laterQuery = { ...query, time: boundary.time };
    const { ruleTarget, target, inhibitor } = decideComponent(laterQuery);
    const isNewInhibitor =
      inhibitor !== null && inhibitor !== loggedInhibitor && isSavingTarget(ruleTarget);
    if (isNewInhibitor || !isSameState(target.state, decision.target.state)) return boundary;
    // Only an event ends an inhibitor, and until then it prevents every later switch too.
    if (inhibitor !== null) break;
    boundary = findNextBoundary(laterQuery, ruleTarget);
  }
  return { time: Infinity, syncs: [] };
}

/** Returns the next time at which a component needs a pass without any event. */
export function findNextWake(query: TargetQuery, decision: Decision): Wake {
  const { pass, component } = query;
  const { snapshot, state } = pass;
  const record = state.components[component];
  const { pendingCommand } = record;
  const isActive = isManaged(pass, component);
  if (isSuspendedByAirplaneMode(pass, component)) {
    const isRelevant = isActive || isRestoreOutstanding(record);
    const endedAt =
      isRelevant && !snapshot.isAirplaneModeOn ? state.timers.airplaneModeEndedAt : null;
    return { time: getDeadline(endedAt, AIRPLANE_MODE_SETTLE_MS), syncs: [] };
  }
  // The confirmation of a pending command causes a pass of its own, which plans from there.
  if (pendingCommand) return { time: pendingCommand.sentAt + COMMAND_TIMEOUT_MS, syncs: [] };
  if (decision.inhibitor === 'transfer' && state.transferSample) {
    return { time: state.transferSample.sampledAt + TRANSFER_RECHECK_MS, syncs: [] };
  }
  const canRulesApply = isActive && !snapshot.isPluggedIn && !snapshot.isPaused;
  return canRulesApply ? findNextSwitch(query, decision) : { time: Infinity, syncs: [] };
}
