import { isEqual } from 'es-toolkit/predicate';

import { INITIAL_CUSTOM_PROFILE } from '@/constants/presets';
import type { AppRule, InstalledApp } from '@/types/appRule';
import type { Component } from '@/types/component';
import { MAX_PLACE_COUNT, placeSchema, type Place } from '@/types/place';
import { ruleListSchema, type ComponentRule } from '@/types/profile';
import type { Schedule } from '@/types/schedule';

import type { UserData } from './appState';
import { upsertItem } from './formatBuilders';
import { applyScheduleToRules, linkSchedule, unlinkSchedule } from './scheduleLinks';
import { createScheduleInputSchema } from './scheduleValidation';
import { selectActiveProfile, selectProfile } from './selectors';

// Each function returns the fields of `data` that an edit changes, and throws on invalid input.
type Edit = Partial<UserData>;

function replaceCustomRules(rules: ComponentRule[]): Edit {
  return { profiles: [{ ...INITIAL_CUSTOM_PROFILE, rules: ruleListSchema.parse(rules) }] };
}

/** Applies `updateRule` to Custom, whether it is active or not. */
function updateCustomRules(
  data: UserData,
  updateRule: (rule: ComponentRule) => ComponentRule,
): Edit {
  const { rules } = selectProfile(data, 'custom');
  const updatedRules = rules.map(updateRule);
  return isEqual(updatedRules, rules) ? {} : replaceCustomRules(updatedRules);
}

export function saveRules(data: UserData, rules: ComponentRule[]): Edit {
  return {
    ...replaceCustomRules(rules),
    settings: { ...data.settings, activeProfileId: 'custom' },
  };
}

export function saveSchedule(
  data: UserData,
  input: Schedule,
  components: readonly Component[],
): Edit {
  const schedule = createScheduleInputSchema(data.schedules).parse(input);
  const activeRules = selectActiveProfile(data).rules;
  const rules = applyScheduleToRules(activeRules, schedule, components, data.schedules);
  const refreshLink = (rule: ComponentRule): ComponentRule =>
    rule.scheduleIds.includes(schedule.id) ? linkSchedule(rule, schedule, data.schedules) : rule;
  return {
    schedules: upsertItem(data.schedules, schedule, ({ id }) => id),
    // While a preset stays active, Custom may still link to the edited schedule.
    ...(isEqual(rules, activeRules)
      ? updateCustomRules(data, refreshLink)
      : saveRules(data, rules)),
  };
}

export function deleteSchedule(data: UserData, scheduleId: string): Edit {
  return {
    schedules: data.schedules.filter((schedule) => schedule.id !== scheduleId),
    ...updateCustomRules(data, (rule) => unlinkSchedule(rule, scheduleId, data.schedules)),
  };
}

/** Reverts the deletion of `scheduleId` from `dataBefore`, and keeps the edits made since. */
export function restoreSchedule(data: UserData, dataBefore: UserData, scheduleId: string): Edit {
  const index = dataBefore.schedules.findIndex((schedule) => schedule.id === scheduleId);
  const schedule = createScheduleInputSchema(data.schedules).parse(dataBefore.schedules[index]);
  const otherSchedules = data.schedules.filter(({ id }) => id !== scheduleId);
  const rulesBefore = selectProfile(dataBefore, 'custom').rules;
  const restoreLink = (rule: ComponentRule): ComponentRule => {
    const ruleBefore = rulesBefore.find(({ component }) => component === rule.component);
    if (!ruleBefore?.scheduleIds.includes(scheduleId)) return rule;
    const idsAfterDeletion = unlinkSchedule(
      ruleBefore,
      scheduleId,
      dataBefore.schedules,
    ).scheduleIds;
    const scheduleIds = isEqual(rule.scheduleIds, idsAfterDeletion)
      ? ruleBefore.scheduleIds
      : [...new Set([...rule.scheduleIds, scheduleId])];
    return { ...rule, scheduleIds };
  };
  return {
    schedules: [...otherSchedules.slice(0, index), schedule, ...otherSchedules.slice(index)],
    ...updateCustomRules(data, restoreLink),
  };
}

export function savePlace(data: UserData, input: Place): Edit {
  const places = upsertItem(data.places, placeSchema.parse(input), ({ id }) => id);
  if (places.length > MAX_PLACE_COUNT) {
    throw new RangeError(`places cannot hold more than ${MAX_PLACE_COUNT} entries`);
  }
  return { places };
}

/** `ask` is what an app without a rule does, so it removes the rule. */
export function setAppMode(data: UserData, app: InstalledApp, mode: AppRule['mode']): Edit {
  const { packageId, label } = app;
  const otherRules = data.appRules.filter((rule) => rule.packageId !== packageId);
  return { appRules: mode === 'ask' ? otherRules : [...otherRules, { packageId, label, mode }] };
}
