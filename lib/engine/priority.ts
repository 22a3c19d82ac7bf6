import { isConnectivity } from '@/constants/presets';
import { isRadio, type Component, type ComponentState } from '@/types/component';
import type { Target } from '@/types/engineState';
import type { Reason } from '@/types/log';

import { getForegroundAppMode } from './appRules';
import { getSavingState, isSameState, isSavingTarget } from './componentStates';
import { getDeadline, SCREEN_OFF_DELAY_MS } from './durations';
import { decideByExtras } from './extrasRules';
import { getCellServiceDeadline, getNoNetworkDeadline } from './observeConditions';
import { findOverride, isBlocked, isLowBattery, isManaged, type Pass } from './pass';
import { decideByPlace } from './places';
import { findSyncEnd } from './syncWindows';

/** One component at one time. The next-wake search asks about times after `pass.now`. */
export interface TargetQuery {
  pass: Pass;
  component: Component;
  /** The user's last choice, or `on` while a training answer grants mobile data. */
  baseline: ComponentState;
  time: number;
}

/** Returns null for a component that has never been read. */
export function createTargetQuery(pass: Pass, component: Component): TargetQuery | null {
  const { baselineState } = pass.state.components[component];
  if (baselineState === null) return null;
  const isGranted =
    component === 'mobileData' &&
    pass.config.rules.mobileData.enabled &&
    pass.state.appSession?.isConnectionGranted === true;
  return { pass, component, baseline: isGranted ? 'on' : baselineState, time: pass.now };
}

export function getScreenOffDeadline(pass: Pass): number {
  return getDeadline(pass.state.timers.screenOffAt, SCREEN_OFF_DELAY_MS);
}

function createRestoreTarget({ baseline }: TargetQuery, reason: Reason): Target {
  return { state: baseline, action: 'restored', reason };
}

function createSavingTarget({ pass, component, baseline }: TargetQuery, reason: Reason): Target {
  const state = getSavingState(pass, component, baseline);
  return { state, action: isRadio(component) ? 'off' : 'lowered', reason };
}

function decideByOverride(query: TargetQuery): Target | null {
  const { pass, component, baseline, time } = query;
  const override = findOverride(pass, component);
  if (!override || time >= (override.expiresAt ?? Infinity)) return null;
  if (override.isRestoreRequested) return createRestoreTarget(query, 'manual');
  const state = pass.state.components[component].observedState ?? baseline;
  return { state, action: 'skipped', reason: 'manual' };
}

/** Returns why no rule may hold the component off or lowered, or null if rules apply. */
function findSuspensionReason({ pass, component, time }: TargetQuery): Reason | null {
  const { config, snapshot, state } = pass;
  if (!config.settings.engineEnabled) return 'stopped';
  if (!snapshot.capabilities[component].supported) return 'privilege lost';
  if (!isManaged(pass, component)) return 'rule changed';
  if (snapshot.isShuttingDown) return 'shutdown';
  if (snapshot.isPaused) return 'paused';
  if (snapshot.isPluggedIn) {
    return component === 'wifi' && pass.hasRaisedWifiBaseline ? 'place enter' : 'charging';
  }
  const isNetworkUnusable =
    state.isNetworkLoweringSuspended || time >= getCellServiceDeadline(pass);
  return component === 'network2g3g' && isNetworkUnusable ? 'no cell service' : null;
}

function decideByApp(query: TargetQuery): Target | null {
  if (!isConnectivity(query.component)) return null;
  const mode = getForegroundAppMode(query.pass);
  if (mode === 'allow') return { state: query.baseline, action: 'on', reason: 'app allowed' };
  return mode === 'block' ? createSavingTarget(query, 'app blocked') : null;
}

function decideBySchedule(query: TargetQuery): Target | null {
  const { pass, component, baseline, time } = query;
  if (pass.snapshot.screen !== 'off') return null;
  const { peak, night } = pass.config.linkedSchedules[component];
  if (pass.windows.isInAnyWindow(peak, time)) {
    return { state: baseline, action: 'on', reason: 'peak' };
  }
  const isNight = time >= getScreenOffDeadline(pass) && pass.windows.isInAnyWindow(night, time);
  return isNight ? createSavingTarget(query, 'night') : null;
}

function decideByRule(query: TargetQuery): Target | null {
  const { pass, component, baseline, time } = query;
  const rule = pass.config.rules[component];
  if (!rule.enabled) return null;
  const isScreenOffSaving = rule.screenOffAction !== 'none' && time >= getScreenOffDeadline(pass);
  const isWithoutNetwork = component === 'wifi' && time >= getNoNetworkDeadline(pass);
  return (
    decideByApp(query) ??
    (component === 'wifi' ? decideByPlace(pass, baseline) : null) ??
    (isLowBattery(pass, component) ? createSavingTarget(query, 'low battery') : null) ??
    decideBySchedule(query) ??
    (isScreenOffSaving ? createSavingTarget(query, 'screen-off') : null) ??
    (isWithoutNetwork ? createSavingTarget(query, 'no network') : null)
  );
}

/** True when a sync window would interrupt `target`, and the engine can switch for it. */
export function isInterruptedBySync(
  { pass, component, baseline }: TargetQuery,
  target: Target,
): boolean {
  if (!isSavingTarget(target) || isSameState(target.state, baseline)) return false;
  const request = pass.state.components[component].userRequest;
  const hasFailed = request !== null && (isSavingTarget(request) || request.action === 'sync');
  const needsUser = hasFailed || isBlocked(pass, component, target.state);
  if (needsUser || !pass.config.rules[component].enabled) return false;
  if (target.reason === 'low battery') return true;
  const outranksSchedule = target.reason === 'place enter' || target.reason === 'place exit';
  return pass.snapshot.screen === 'off' && !outranksSchedule;
}

/** Returns the reason to log when the rule that decided the previous pass no longer applies. */
function getEndReason({ pass, component }: TargetQuery): Reason {
  const { ruleReason } = pass.state.components[component];
  const isScreenOn = pass.snapshot.screen !== 'off';
  if (ruleReason === null || pass.hasConfigChanged) return 'rule changed';
  switch (ruleReason) {
    case 'screen-off':
    case 'sync window':
    case 'peak':
    case 'idle':
    case 'no network':
    case 'device disconnected':
      return 'screen-on';
    case 'night':
      return isScreenOn ? 'screen-on' : 'night ended';
    case 'time':
      return 'night ended';
    case 'low battery':
    case 'battery level':
      return 'battery recovered';
    case 'app allowed':
    case 'app blocked':
      return 'app closed';
    case 'place enter':
    case 'place exit':
      return pass.snapshot.isLocationAvailable ? 'place exit' : 'location off';
    default:
      return ruleReason;
  }
}

/** Applies the priority table of docs/engine.md: the first row that matches decides. */
export function decideTarget(query: TargetQuery): Target {
  const { pass, component, baseline, time } = query;
  const overrideTarget = decideByOverride(query);
  if (overrideTarget) return overrideTarget;

  const suspensionReason = findSuspensionReason(query);
  if (suspensionReason) return createRestoreTarget(query, suspensionReason);

  const target = decideByRule(query) ?? decideByExtras(pass, component, baseline, time);
  if (target === null) return createRestoreTarget(query, getEndReason(query));
  // A rule that keeps a baseline of off can switch only by ending a training answer's grant.
  if (target.action === 'on' && baseline === 'off') return createRestoreTarget(query, 'app closed');
  // WiFi without a network joins a sync that opens anyway, and never causes one.
  const isSyncOpen =
    isInterruptedBySync(query, target) &&
    findSyncEnd(pass, component, time, target.reason === 'no network') !== null;
  return isSyncOpen ? { state: baseline, action: 'sync', reason: 'sync window' } : target;
}
