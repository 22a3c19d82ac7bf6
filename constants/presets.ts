import { COMPONENTS, type Component } from '@/types/component';
import type { ComponentRule, Profile, ProfileId } from '@/types/profile';
import type { Schedule } from '@/types/schedule';

export const ALL_DAYS = [0, 1, 2, 3, 4, 5, 6];

/** The components that carry traffic. Presets and new schedules apply to them. */
export const CONNECTIVITY_COMPONENTS = ['mobileData', 'wifi'] as const;

export function isConnectivity(component: Component): boolean {
  return CONNECTIVITY_COMPONENTS.some((name) => name === component);
}

function createBuiltInInterval(intervalMinutes: number): Schedule {
  return {
    id: `built-in-${intervalMinutes}`,
    type: 'interval',
    startTime: '00:00',
    endTime: '00:00',
    intervalMinutes,
    syncSeconds: 60,
    days: ALL_DAYS,
  };
}

export const DEFAULT_INTERVAL = createBuiltInInterval(15);
const AGGRESSIVE_INTERVAL = createBuiltInInterval(30);
const EXTREME_INTERVAL = createBuiltInInterval(120);

/** Read-only schedules that every rule can link to. They are not stored. */
export const BUILT_IN_SCHEDULES = [DEFAULT_INTERVAL, AGGRESSIVE_INTERVAL, EXTREME_INTERVAL];

interface PresetDefinition {
  id: ProfileId;
  name: string;
  lowBatteryThreshold: number;
  interval: Schedule;
  wifiAutoDisableMinutes: number;
  /** A component that is not listed has its rule disabled. */
  screenOffActions: Partial<Record<Component, ComponentRule['screenOffAction']>>;
}

function createPreset(definition: PresetDefinition): Profile {
  const rules = COMPONENTS.map((component): ComponentRule => {
    return {
      component,
      enabled: component in definition.screenOffActions,
      screenOffAction: definition.screenOffActions[component] ?? 'none',
      lowBatteryThreshold: definition.lowBatteryThreshold,
      scheduleIds: isConnectivity(component) ? [definition.interval.id] : [],
      autoDisableMinutes: component === 'wifi' ? definition.wifiAutoDisableMinutes : null,
      respectManual: true,
    };
  });
  return { id: definition.id, name: definition.name, preset: true, rules };
}

const FULL_SAVING_ACTIONS = {
  mobileData: 'disable',
  wifi: 'disable',
  bluetooth: 'disable',
  cpu: 'lower',
  brightness: 'none',
} as const;

export const PRESETS = {
  default: createPreset({
    id: 'default',
    name: 'Default',
    lowBatteryThreshold: 15,
    interval: DEFAULT_INTERVAL,
    wifiAutoDisableMinutes: 15,
    screenOffActions: { mobileData: 'none', wifi: 'none' },
  }),
  balanced: createPreset({
    id: 'balanced',
    name: 'Balanced',
    lowBatteryThreshold: 20,
    interval: DEFAULT_INTERVAL,
    wifiAutoDisableMinutes: 10,
    screenOffActions: { mobileData: 'disable', wifi: 'none', bluetooth: 'none' },
  }),
  aggressive: createPreset({
    id: 'aggressive',
    name: 'Aggressive',
    lowBatteryThreshold: 25,
    interval: AGGRESSIVE_INTERVAL,
    wifiAutoDisableMinutes: 5,
    screenOffActions: FULL_SAVING_ACTIONS,
  }),
  extreme: createPreset({
    id: 'extreme',
    name: 'Extreme',
    lowBatteryThreshold: 40,
    interval: EXTREME_INTERVAL,
    wifiAutoDisableMinutes: 2,
    screenOffActions: FULL_SAVING_ACTIONS,
  }),
};

export const INITIAL_CUSTOM_PROFILE: Profile = {
  id: 'custom',
  name: 'Custom',
  preset: false,
  rules: PRESETS.default.rules,
};
