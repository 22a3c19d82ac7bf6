import { ALL_DAYS } from '@/constants/presets';
import type { BrightnessState, Component, ComponentState } from '@/types/component';
import type { Target } from '@/types/engineState';
import type { Extras } from '@/types/extras';

import { dimBrightness, getSavingState } from './componentStates';
import { getBluetoothAutoOffDeadline } from './observeConditions';
import type { Pass } from './pass';
import type { WeeklyHours } from './timeWindows';

/** The first step whose `maxBatteryPct` is not exceeded applies. */
export const BRIGHTNESS_BATTERY_STEPS = [
  { maxBatteryPct: 30, scale: 0.5 },
  { maxBatteryPct: 50, scale: 0.75 },
] as const;
export const BRIGHTNESS_TIME_SCALE = 0.5;

/** Returns the hours of brightness by time, or an empty list in another mode. */
export function getDimmedHours(extras: Extras): WeeklyHours[] {
  if (extras.brightnessMode !== 'time') return [];
  return [
    { startTime: extras.brightnessStartTime, endTime: extras.brightnessEndTime, days: ALL_DAYS },
  ];
}

function decideBrightness(pass: Pass, baseline: BrightnessState, time: number): Target | null {
  const { extras } = pass.config;
  const { batteryPct, maxBrightnessLevel } = pass.snapshot;
  const step = BRIGHTNESS_BATTERY_STEPS.find(({ maxBatteryPct }) => batteryPct <= maxBatteryPct);
  if (extras.brightnessMode === 'batteryLevel' && step) {
    const state = dimBrightness(baseline, step.scale, maxBrightnessLevel);
    return { state, action: 'lowered', reason: 'battery level' };
  }
  if (pass.windows.isInAnyWindow(getDimmedHours(extras), time)) {
    const state = dimBrightness(baseline, BRIGHTNESS_TIME_SCALE, maxBrightnessLevel);
    return { state, action: 'lowered', reason: 'time' };
  }
  return null;
}

/** Returns the target that an Extras setting gives `component` at `time`, or null. */
export function decideByExtras(
  pass: Pass,
  component: Component,
  baseline: ComponentState,
  time: number,
): Target | null {
  if (typeof baseline === 'object') return decideBrightness(pass, baseline, time);
  const isIdleCapSet = pass.config.extras.cpuIdleCapPct !== null;
  if (component === 'cpu' && isIdleCapSet && pass.snapshot.screen === 'off') {
    return { state: getSavingState(pass, component, baseline), action: 'lowered', reason: 'idle' };
  }
  if (component === 'bluetooth' && time >= getBluetoothAutoOffDeadline(pass)) {
    return { state: 'off', action: 'off', reason: 'device disconnected' };
  }
  return null;
}
