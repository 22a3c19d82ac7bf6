import { NETWORK_GENERATIONS } from '@/constants/networkTypes';
import type { BrightnessState, Component, ComponentState } from '@/types/component';
import type { ComponentRecord, Target } from '@/types/engineState';

import type { Pass } from './pass';

const DEFAULT_CPU_CAP_PCT = 60;
const LOWERED_BRIGHTNESS_SCALE = 0.5;
const MIN_BRIGHTNESS_SHARE = 0.1;

/** In adaptive mode the system moves the level, so two adaptive states are equal at any level. */
export function isSameState(first: ComponentState | null, second: ComponentState | null): boolean {
  if (
    first === null ||
    second === null ||
    typeof first !== 'object' ||
    typeof second !== 'object'
  ) {
    return first === second;
  }
  if (first.isAdaptive || second.isAdaptive) return first.isAdaptive === second.isAdaptive;
  return first.level === second.level;
}

/** True while the engine holds the component away from its baseline, or a command may move it. */
export function isRestoreOutstanding(record: ComponentRecord): boolean {
  return record.pendingCommand !== null || !isSameState(record.observedState, record.baselineState);
}

export function isSavingTarget(target: Target): boolean {
  return target.action === 'off' || target.action === 'lowered';
}

/** True when the user is offline or slowed down until `target` is reached. */
export function isRestoreTarget(target: Target): boolean {
  return !isSavingTarget(target) && target.state !== 'off';
}

/** Scales `baseline` down, to no less than 10% of `maxLevel` and no more than `baseline`. */
export function dimBrightness(
  baseline: BrightnessState,
  scale: number,
  maxLevel: number,
): BrightnessState {
  const minLevel = Math.ceil(maxLevel * MIN_BRIGHTNESS_SHARE);
  const level = Math.max(Math.round(baseline.level * scale), minLevel);
  return level < baseline.level ? { level, isAdaptive: false } : baseline;
}

/** Returns `mask` unchanged when it allows a single generation. */
function removeFastestGeneration(mask: number): number {
  const [fastest, next] = NETWORK_GENERATIONS.filter((generation) => generation.mask & mask);
  return fastest && next ? mask & ~fastest.mask : mask;
}

/** Returns the off or lowered form of `baseline`. */
export function getSavingState(
  pass: Pass,
  component: Component,
  baseline: ComponentState,
): ComponentState {
  if (typeof baseline === 'string') return 'off';
  if (typeof baseline === 'object') {
    return dimBrightness(baseline, LOWERED_BRIGHTNESS_SCALE, pass.snapshot.maxBrightnessLevel);
  }
  if (component === 'network2g3g') return removeFastestGeneration(baseline);
  return Math.min(baseline, pass.config.extras.cpuIdleCapPct ?? DEFAULT_CPU_CAP_PCT);
}
