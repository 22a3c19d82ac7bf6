import { mapComponents, type Command, type Component } from '@/types/component';
import type { DeviceSnapshot } from '@/types/device';
import type { EngineState } from '@/types/engineState';
import type { EngineSummary } from '@/types/engineSummary';

import { updateTrainingPrompt } from './appRules';
import type { EngineConfig } from './config';
import { applyEngineEvent, type EngineEvent } from './engineEvents';
import { decideComponent } from './inhibitors';
import { findNextWake, type Wake } from './nextWake';
import { observeSnapshot } from './observeSnapshot';
import { createPass, type LogEntry } from './pass';
import { createTargetQuery } from './priority';
import { reconcileComponent } from './reconcile';
import { summarizePass, updateLowBatteryNotice } from './summary';
import { openDueSyncs } from './syncWindows';

export interface Observation {
  engineState: EngineState;
  logEntries: LogEntry[];
  shouldReconnectBluetooth: boolean;
}

export interface PassResult extends Observation {
  commands: Command[];
  /** Components with a "needs user" request that this pass opened. */
  requestedComponents: Component[];
  /** Uptime of the next pass that no event will cause, or null if none is needed. */
  nextWakeAt: number | null;
  summary: EngineSummary;
}

/** Learns from a snapshot that a newer one has superseded, without acting on it. Pure. */
export function replaySnapshot(
  config: EngineConfig,
  engineState: EngineState,
  snapshot: DeviceSnapshot,
): Observation {
  const pass = createPass(config, engineState, snapshot);
  observeSnapshot(pass);
  const { state, logEntries, shouldReconnectBluetooth } = pass;
  return { engineState: state, logEntries, shouldReconnectBluetooth };
}

function collectSyncStarts(wakes: Wake[]): Record<string, number> {
  const starts: Record<string, number> = {};
  for (const { scheduleId, start } of wakes.flatMap((wake) => wake.syncs)) {
    starts[scheduleId] = Math.min(starts[scheduleId] ?? Infinity, start);
  }
  return starts;
}

/**
 * Compares `snapshot` with `engineState`, applies `events`, and returns what to do. Pure: the time
 * is the snapshot's, and no argument is mutated. Store the new state before sending a command.
 */
export function runEnginePass(
  config: EngineConfig,
  engineState: EngineState,
  snapshot: DeviceSnapshot,
  events: EngineEvent[],
): PassResult {
  const pass = createPass(config, engineState, snapshot);
  observeSnapshot(pass);
  for (const event of events) applyEngineEvent(pass, event);
  openDueSyncs(pass);

  const wakes: Wake[] = [];
  const decisions = mapComponents((component) => {
    const query = createTargetQuery(pass, component);
    if (query === null) return null;
    const decision = decideComponent(query);
    reconcileComponent(pass, component, decision);
    wakes.push(findNextWake(query, decision));
    return decision;
  });
  pass.state.timers.plannedSyncStarts = collectSyncStarts(wakes);
  updateTrainingPrompt(pass, decisions.mobileData?.target);
  updateLowBatteryNotice(pass);

  const nextWakeAt = Math.min(...wakes.map((wake) => wake.time));
  return {
    engineState: pass.state,
    logEntries: pass.logEntries,
    shouldReconnectBluetooth: pass.shouldReconnectBluetooth,
    commands: pass.commands,
    requestedComponents: pass.requestedComponents,
    nextWakeAt: nextWakeAt === Infinity ? null : nextWakeAt,
    summary: summarizePass(pass, decisions),
  };
}
