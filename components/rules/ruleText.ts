import { INLINE_COMPONENT_NAMES } from '@/constants/labels';
import { formatMinutes } from '@/lib/format/duration';
import { formatScheduleTitle } from '@/lib/schedules/scheduleText';
import { isRadio, type Component } from '@/types/component';
import type { Schedule } from '@/types/schedule';

import type { RuleFields } from './ruleForm';

/** Returns the broadest trigger of `rule` besides low battery, or null if it has none. */
function findMainTrigger(rule: RuleFields, linkedSchedules: Schedule[]): string | null {
  if (rule.screenOffAction !== 'none') {
    return isRadio(rule.component) ? 'with the screen' : 'at screen off';
  }
  if (linkedSchedules.some(({ type }) => type === 'night')) return 'at night';
  return rule.autoDisableMinutes === null ? null : 'with no network';
}

/** Returns one line, such as "Off with the screen, and at 25%". */
export function summarizeRule(rule: RuleFields, linkedSchedules: Schedule[]): string {
  if (!rule.enabled) return 'Rule is off';
  const state = isRadio(rule.component) ? 'Off' : 'Lower';
  const trigger = findMainTrigger(rule, linkedSchedules);
  return trigger
    ? `${state} ${trigger}, and\u00a0at\u00a0${rule.lowBatteryThreshold}%`
    : `${state} at ${rule.lowBatteryThreshold}% battery`;
}

/** Returns "None", the one schedule, or the number of schedules. */
export function summarizeSchedules(linkedSchedules: Schedule[], is24Hour: boolean): string {
  const [schedule] = linkedSchedules;
  if (!schedule) return 'None';
  if (linkedSchedules.length > 1) return `${linkedSchedules.length} schedules`;
  return schedule.type === 'interval'
    ? `Every ${formatMinutes(schedule.intervalMinutes)}`
    : formatScheduleTitle(schedule, is24Hour);
}

export function describeDisabledRule(component: Component): string {
  const name = INLINE_COMPONENT_NAMES[component];
  const action = isRadio(component) ? `turn ${name} off` : `lower ${name}`;
  return `Switch this rule on to ${action} at low battery and, if you like, while the screen is off.`;
}
