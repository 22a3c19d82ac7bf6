import { DEFAULT_INTERVAL } from '@/constants/presets';
import type { EngineConfig, SchedulesByType } from '@/lib/engine/config';
import type { UserData } from '@/lib/store/appState';
import { getLinkedSchedules, getRule, selectActiveProfile } from '@/lib/store/selectors';
import { mapComponents } from '@/types/component';
import type { ComponentRule } from '@/types/profile';
import type { Schedule } from '@/types/schedule';

const CONFIG_KEYS = ['settings', 'profiles', 'schedules', 'places', 'appRules', 'extras'] as const;

function groupLinkedSchedules(rule: ComponentRule, userSchedules: Schedule[]): SchedulesByType {
  const linkedSchedules = getLinkedSchedules(rule, userSchedules);
  const groups: SchedulesByType = { interval: [], night: [], peak: [] };
  for (const schedule of linkedSchedules) groups[schedule.type].push(schedule);
  // A linked schedule that storage failed to provide may have been the rule's only interval.
  const hasMissingSchedule = linkedSchedules.length < new Set(rule.scheduleIds).size;
  if (hasMissingSchedule && groups.interval.length === 0) groups.interval.push(DEFAULT_INTERVAL);
  return groups;
}

export function createEngineConfig(data: UserData): EngineConfig {
  const profile = selectActiveProfile(data);
  const rules = mapComponents((component) => getRule(profile.rules, component));
  return {
    settings: data.settings,
    rules,
    linkedSchedules: mapComponents((component) =>
      groupLinkedSchedules(rules[component], data.schedules),
    ),
    places: data.places,
    appModes: new Map(data.appRules.map((rule) => [rule.packageId, rule.mode])),
    extras: data.extras,
  };
}

/** Returns a `createEngineConfig` that returns its previous result while the data is unchanged. */
export function createEngineConfigSelector(): (data: UserData) => EngineConfig {
  let cache: { data: UserData; config: EngineConfig } | null = null;
  return (data) => {
    const cachedData = cache?.data;
    if (cache === null || CONFIG_KEYS.some((key) => cachedData?.[key] !== data[key])) {
      cache = { data, config: createEngineConfig(data) };
    }
    return cache.config;
  };
}
