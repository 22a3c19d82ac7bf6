import { BUILT_IN_SCHEDULES, DEFAULT_INTERVAL } from '@/constants/presets';
import { isRadio, type Component } from '@/types/component';
import type { ComponentRule } from '@/types/profile';
import type { Schedule } from '@/types/schedule';

import { getLinkedSchedules } from './selectors';

export function isWholeWeekInterval(schedule: Schedule): boolean {
  const isAllDay = schedule.startTime === schedule.endTime;
  return schedule.type === 'interval' && isAllDay && new Set(schedule.days).size === 7;
}

function hasLinkedInterval(rule: ComponentRule, schedules: Schedule[]): boolean {
  return getLinkedSchedules(rule, schedules).some((schedule) => schedule.type === 'interval');
}

function addDefaultInterval(rule: ComponentRule): ComponentRule {
  return { ...rule, scheduleIds: [...rule.scheduleIds, DEFAULT_INTERVAL.id] };
}

/** A rule that loses its last interval gets the built-in one, so that no edit ends all syncs. */
export function unlinkSchedule(
  rule: ComponentRule,
  scheduleId: string,
  schedules: Schedule[],
): ComponentRule {
  if (!rule.scheduleIds.includes(scheduleId)) return rule;
  const unlinkedRule = { ...rule, scheduleIds: rule.scheduleIds.filter((id) => id !== scheduleId) };
  const hasLostSyncs =
    hasLinkedInterval(rule, schedules) && !hasLinkedInterval(unlinkedRule, schedules);
  return hasLostSyncs ? addDefaultInterval(unlinkedRule) : unlinkedRule;
}

/** Adapts a linked rule to the new content of `schedule`. `schedules` still holds the old one. */
function updateBuiltInLinks(
  rule: ComponentRule,
  schedule: Schedule,
  schedules: Schedule[],
): ComponentRule {
  const previous = schedules.find((candidate) => candidate.id === schedule.id);
  const otherLinks = getLinkedSchedules(rule, schedules).filter(({ id }) => id !== schedule.id);
  const wasWholeWeek = previous !== undefined && isWholeWeekInterval(previous);
  if (isWholeWeekInterval(schedule)) {
    const scheduleIds = rule.scheduleIds.filter(
      (id) => !BUILT_IN_SCHEDULES.some((builtIn) => builtIn.id === id),
    );
    return { ...rule, scheduleIds };
  }
  const hasLostWholeWeek = wasWholeWeek && !otherLinks.some(isWholeWeekInterval);
  const hasLostSyncs =
    previous?.type === 'interval' &&
    schedule.type !== 'interval' &&
    !otherLinks.some(({ type }) => type === 'interval');
  return hasLostWholeWeek || hasLostSyncs ? addDefaultInterval(rule) : rule;
}

export function linkSchedule(
  rule: ComponentRule,
  schedule: Schedule,
  schedules: Schedule[],
): ComponentRule {
  const previous = schedules.find((candidate) => candidate.id === schedule.id);
  const wasLinked = rule.scheduleIds.includes(schedule.id);
  const isNewInterval =
    schedule.type === 'interval' && (!wasLinked || previous?.type !== 'interval');
  const savingAction = isRadio(rule.component) ? 'disable' : 'lower';
  const linkedRule: ComponentRule = {
    ...rule,
    enabled: rule.enabled || !wasLinked,
    screenOffAction:
      isNewInterval && rule.screenOffAction === 'none' ? savingAction : rule.screenOffAction,
    scheduleIds: wasLinked ? rule.scheduleIds : [...rule.scheduleIds, schedule.id],
  };
  const previousSchedules = wasLinked ? schedules : schedules.filter((other) => other !== previous);
  return updateBuiltInLinks(linkedRule, schedule, previousSchedules);
}

/**
 * Returns `rules` as saving `schedule` leaves them: linked for exactly `components`, and enabled so
 * that it works at once. `schedules` is the stored list before the save.
 */
export function applyScheduleToRules(
  rules: ComponentRule[],
  schedule: Schedule,
  components: readonly Component[],
  schedules: Schedule[],
): ComponentRule[] {
  return rules.map((rule) =>
    components.includes(rule.component)
      ? linkSchedule(rule, schedule, schedules)
      : unlinkSchedule(rule, schedule.id, schedules),
  );
}
