import { isConnectivity } from '@/constants/presets';
import type { Component } from '@/types/component';
import type { Target } from '@/types/engineState';
import type { Inhibitor } from '@/types/log';

import { isSameState, isSavingTarget } from './componentStates';
import { isBlocked, isLowBattery, type Pass } from './pass';
import { decideTarget, type TargetQuery } from './priority';

export interface Decision {
  /** What the priority table asks for. */
  ruleTarget: Target;
  /** `ruleTarget`, unless `inhibitor` or a lost privilege replaces it. */
  target: Target;
  inhibitor: Inhibitor | null;
}

/** Returns the inhibitor under which any command, a restore too, could end what is in use. */
function findCommandInhibitor({ snapshot }: Pass, component: Component): Inhibitor | null {
  if (component === 'network2g3g' && snapshot.isInCall) return 'call';
  return component === 'wifi' && snapshot.isTethering ? 'hotspot' : null;
}

/** Returns the inhibitor that also holds at low battery and for a blocked app. */
function findEssentialUse({ snapshot }: Pass, component: Component): Inhibitor | null {
  if (component === 'brightness') return null;
  if (snapshot.isInCall) return 'call';
  if (component === 'cpu') return null;
  if (component === 'bluetooth') {
    return snapshot.isBluetoothDeviceConnected ? 'device connected' : null;
  }
  if (snapshot.isTethering) return 'hotspot';
  return component === 'wifi' && snapshot.isCellServiceLost ? 'no cell service' : null;
}

function findBackgroundUse({ pass, component, time }: TargetQuery): Inhibitor | null {
  const carriesTraffic = isConnectivity(component);
  if (pass.snapshot.isAudioPlaying && (carriesTraffic || component === 'cpu')) return 'audio';
  const { observedState, pendingCommand, userRequest } = pass.state.components[component];
  // A transfer only delays a switch-off, and the sample says nothing about a later time.
  const canDelay = observedState === 'on' && !pendingCommand && !userRequest && time === pass.now;
  return carriesTraffic && canDelay && pass.state.transferSample?.isActive ? 'transfer' : null;
}

function findInhibitor(query: TargetQuery, ruleTarget: Target): Inhibitor | null {
  const { pass, component, baseline } = query;
  // A restore disconnects too, when it ends the mobile data that a training answer granted.
  if (!isSavingTarget(ruleTarget) && ruleTarget.state !== 'off') return null;
  const isEssentialOnly =
    baseline === 'off' || ruleTarget.reason === 'app blocked' || isLowBattery(pass, component);
  return findEssentialUse(pass, component) ?? (isEssentialOnly ? null : findBackgroundUse(query));
}

/** True when a command turned the radio off and no command can turn it on again. */
function isPrivilegeLost({ pass, component, baseline }: TargetQuery): boolean {
  const { observedState, wasSwitchedByCommand } = pass.state.components[component];
  const isHeldOff = wasSwitchedByCommand && observedState === 'off' && baseline === 'on';
  return isHeldOff && isBlocked(pass, component, baseline);
}

/** Decides the target of a component, and keeps it from disconnecting what is in use. */
export function decideComponent(query: TargetQuery): Decision {
  const { pass, component, baseline } = query;
  const ruleTarget = decideTarget(query);
  const observedState = pass.state.components[component].observedState ?? baseline;
  const commandInhibitor = findCommandInhibitor(pass, component);
  const inhibitor = commandInhibitor ?? findInhibitor(query, ruleTarget);
  const state = commandInhibitor !== null || observedState === 'on' ? observedState : baseline;
  if (inhibitor !== null && !isSameState(state, ruleTarget.state)) {
    return { ruleTarget, target: { state, action: 'restored', reason: inhibitor }, inhibitor };
  }
  const target: Target =
    isSavingTarget(ruleTarget) && isPrivilegeLost(query)
      ? { state: baseline, action: 'restored', reason: 'privilege lost' }
      : ruleTarget;
  return { ruleTarget, target, inhibitor: null };
}
