import type { Tone } from '@/constants/design';
import { NETWORK_GENERATIONS } from '@/constants/networkTypes';
import type { ComponentAvailability } from '@/hooks/useComponentAvailability';
import { isRadio, type Component, type ComponentState } from '@/types/component';
import type { DeviceSnapshot } from '@/types/device';
import type { ComponentSummary } from '@/types/engineSummary';
import type { Reason } from '@/types/log';

const UNCAPPED_CPU_PCT = 100;

/** Reasons that read as an event, reworded as a lasting state. The others are shown as they are. */
const REASON_TEXTS: Partial<Record<Reason, string>> = {
  'screen-off': 'screen off',
  'sync window': 'syncing',
  'sync ended': 'between syncs',
  peak: 'peak time',
  'place enter': 'at a place',
  'place exit': 'away',
  time: 'time of day',
  'device disconnected': 'no device',
  'device connected': 'connected',
  call: 'in a call',
  audio: 'playing audio',
  transfer: 'transferring',
};

export interface ComponentStatus {
  /** The state and its reason, such as "Off · low battery". */
  text: string;
  tone: Tone;
}

function describeState(
  component: Component,
  state: ComponentState,
  maxBrightnessLevel: number,
): string {
  if (typeof state === 'string') return state === 'on' ? 'On' : 'Off';
  if (typeof state === 'object') {
    return state.isAdaptive
      ? 'Adaptive'
      : `${Math.round((100 * state.level) / maxBrightnessLevel)}%`;
  }
  if (component === 'cpu') return state < UNCAPPED_CPU_PCT ? `${state}%` : 'Full speed';
  const fastestGeneration = NETWORK_GENERATIONS.find((generation) => generation.mask & state);
  return fastestGeneration ? `Up to ${fastestGeneration.name}` : 'Automatic';
}

function describeReason(reason: Reason): string {
  return REASON_TEXTS[reason] ?? reason;
}

/** Returns why the component is in its state, or null when nothing holds it there. */
function findCause(
  component: Component,
  summary: ComponentSummary,
  snapshot: DeviceSnapshot,
): ComponentStatus | null {
  const { state, hasOverride, userRequest, savingReason, inhibitor, keepOnReason } = summary;
  if (snapshot.isAirplaneModeOn && isRadio(component) && state === 'off') {
    return { text: 'airplane', tone: 'neutral' };
  }
  if (hasOverride) return { text: 'your choice', tone: 'manual' };
  if (userRequest) return { text: 'needs you', tone: 'warning' };
  if (savingReason) return { text: describeReason(savingReason), tone: 'success' };
  if (state === 'off') return null;

  const isDeviceConnected = component === 'bluetooth' && snapshot.isBluetoothDeviceConnected;
  const reason = inhibitor ?? keepOnReason ?? (isDeviceConnected ? 'device connected' : null);
  return reason && { text: describeReason(reason), tone: 'primary' };
}

export function getComponentStatus(
  component: Component,
  summary: ComponentSummary,
  snapshot: DeviceSnapshot,
  availability: ComponentAvailability,
): ComponentStatus {
  if (availability === 'needsPermission') return { text: 'Unavailable', tone: 'neutral' };
  if (availability === 'unsupported') return { text: 'Not supported', tone: 'neutral' };
  if (summary.state === null) return { text: 'Unknown', tone: 'neutral' };

  const stateText = describeState(component, summary.state, snapshot.maxBrightnessLevel);
  const cause = findCause(component, summary, snapshot);
  if (cause) return { text: `${stateText} · ${cause.text}`, tone: cause.tone };
  return { text: stateText, tone: summary.state === 'off' ? 'neutral' : 'primary' };
}
