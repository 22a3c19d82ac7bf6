import { isFeatureUnlocked } from '@/constants/tiers';
import type { AppRule } from '@/types/appRule';
import type { Component } from '@/types/component';
import type { Extras } from '@/types/extras';
import type { Place } from '@/types/place';
import type { ComponentRule } from '@/types/profile';
import type { Schedule } from '@/types/schedule';
import type { Settings } from '@/types/settings';

export type SchedulesByType = Record<Schedule['type'], Schedule[]>;

/** The user's data, resolved for the active profile. */
export interface EngineConfig {
  settings: Settings;
  rules: Record<Component, ComponentRule>;
  linkedSchedules: Record<Component, SchedulesByType>;
  places: Place[];
  appModes: ReadonlyMap<string, AppRule['mode']>;
  extras: Extras;
}

/** Returns the Bluetooth auto-off delay, or null when it is off or the tier lacks it. */
export function getBluetoothAutoOffMinutes({ extras, settings }: EngineConfig): number | null {
  return isFeatureUnlocked(settings.tier, 'bluetoothAutoOff')
    ? extras.bluetoothAutoOffMinutes
    : null;
}

/** True when the settings put `component` under the engine's control, if the phone supports it. */
export function isComponentConfigured(config: EngineConfig, component: Component): boolean {
  const { settings, rules, extras } = config;
  if (!settings.engineEnabled) return false;
  const isRuleEnabled = rules[component].enabled;
  switch (component) {
    case 'brightness':
      return (
        isFeatureUnlocked(settings.tier, 'brightness') &&
        (isRuleEnabled || extras.brightnessMode !== 'off')
      );
    case 'cpu':
      return isRuleEnabled || extras.cpuIdleCapPct !== null;
    case 'bluetooth':
      return isRuleEnabled || getBluetoothAutoOffMinutes(config) !== null;
    default:
      return isRuleEnabled;
  }
}

export function arePlacesInUse({ settings, places }: EngineConfig): boolean {
  return settings.engineEnabled && isFeatureUnlocked(settings.tier, 'places') && places.length > 0;
}

export function areAppControlsUnlocked({ settings }: EngineConfig): boolean {
  return settings.engineEnabled && isFeatureUnlocked(settings.tier, 'appControls');
}
