import { uniq } from 'es-toolkit/array';

import { formatMinutes } from '@/lib/format/duration';
import { getLinkedSchedules } from '@/lib/store/selectors';
import type { ComponentRule, Profile } from '@/types/profile';
import type { Schedule } from '@/types/schedule';

function describeThresholds(rules: ComponentRule[]): string {
  const thresholds = rules.map((rule) => rule.lowBatteryThreshold);
  const bounds = uniq([Math.min(...thresholds), Math.max(...thresholds)]);
  return `Low at ${bounds.join('–')}%`;
}

function describeSyncs(rules: ComponentRule[], userSchedules: Schedule[]): string {
  const intervals = uniq(
    rules
      .flatMap((rule) => getLinkedSchedules(rule, userSchedules))
      .filter((schedule) => schedule.type === 'interval')
      .map((schedule) => schedule.intervalMinutes),
  );
  const [intervalMinutes] = intervals;
  if (intervalMinutes === undefined) return 'No syncs';
  if (intervals.length > 1) return `${intervals.length} sync intervals`;

  const hasScreenOffAction = rules.some((rule) => rule.screenOffAction !== 'none');
  return `Sync every ${formatMinutes(intervalMinutes)}${hasScreenOffAction ? '' : ' when low'}`;
}

/** Returns short facts that are read from the enabled rules of `profile`. */
export function listProfileFacts(profile: Profile, userSchedules: Schedule[]): string[] {
  const rules = profile.rules.filter((rule) => rule.enabled);
  if (rules.length === 0) return ['All rules off'];
  return [describeThresholds(rules), describeSyncs(rules, userSchedules)];
}
