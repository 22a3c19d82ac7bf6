import { compact } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { INLINE_COMPONENT_NAMES } from '@/constants/labels';
import { BUILT_IN_SCHEDULES } from '@/constants/presets';
import { formatMinutes } from '@/lib/format/duration';
import { formatComponentNames } from '@/lib/format/engineText';
import { applyScheduleToRules } from '@/lib/store/scheduleLinks';
import { getRule } from '@/lib/store/selectors';
import type { Component } from '@/types/component';
import type { ComponentRule, Profile } from '@/types/profile';
import type { Schedule } from '@/types/schedule';

export interface SaveEffects {
  /** The save edits a preset's rules, which copies them into Custom. */
  isPresetCopied: boolean;
  /** One sentence for the user per change to the rules. */
  descriptions: string[];
}

interface RuleChange {
  before: ComponentRule;
  after: ComponentRule;
}

/** Returns one sentence that names the component of each of `changes`, or null without any. */
function describeChanges(
  changes: RuleChange[],
  createSentence: (componentNames: string) => string,
): string | null {
  if (changes.length === 0) return null;
  return createSentence(formatComponentNames(changes.map(({ after }) => after.component)));
}

function describeEnabledRules(changes: RuleChange[]): string[] {
  return changes
    .filter(({ before, after }) => after.enabled && !before.enabled)
    .map(
      ({ after }) =>
        `The ${INLINE_COMPONENT_NAMES[after.component]} rule is switched on. It also acts at ${after.lowBatteryThreshold}% battery.`,
    );
}

function describeScreenOffActions(changes: RuleChange[]): (string | null)[] {
  return Object.entries({ disable: 'Turn off', lower: 'Lower' }).map(([action, label]) =>
    describeChanges(
      changes.filter(
        ({ before, after }) =>
          before.screenOffAction !== action && after.screenOffAction === action,
      ),
      (names) => `“When screen off” changes to “${label}” for ${names}.`,
    ),
  );
}

function describeBuiltInLinks(changes: RuleChange[], schedule: Schedule): (string | null)[] {
  return BUILT_IN_SCHEDULES.flatMap(({ id, intervalMinutes }) => {
    const name = `built-in sync every ${formatMinutes(intervalMinutes)}`;
    const filterChanges = (wasLinked: boolean, isLinked: boolean): RuleChange[] =>
      changes.filter(
        ({ before, after }) =>
          before.scheduleIds.includes(id) === wasLinked &&
          after.scheduleIds.includes(id) === isLinked,
      );
    const changesWithBothSyncs = filterChanges(true, true).filter(
      ({ after }) => schedule.type === 'interval' && after.scheduleIds.includes(schedule.id),
    );
    return [
      describeChanges(filterChanges(true, false), () => `This replaces the ${name}.`),
      describeChanges(filterChanges(false, true), (names) => `The ${name} starts for ${names}.`),
      describeChanges(changesWithBothSyncs, () => `The ${name} keeps running too.`),
    ];
  });
}

/** Returns what saving `schedule` for `components` does to the rules of the active `profile`. */
export function getSaveEffects(
  profile: Profile,
  schedule: Schedule,
  components: readonly Component[],
  storedSchedules: Schedule[],
): SaveEffects {
  const rules = applyScheduleToRules(profile.rules, schedule, components, storedSchedules);
  const changes = rules.map((after) => ({
    before: getRule(profile.rules, after.component),
    after,
  }));
  const isPresetCopied = profile.preset && !isEqual(rules, profile.rules);
  return {
    isPresetCopied,
    descriptions: compact([
      isPresetCopied && `${profile.name} is copied into Custom, which becomes active.`,
      ...describeEnabledRules(changes),
      ...describeScreenOffActions(changes),
      ...describeBuiltInLinks(changes, schedule),
    ]),
  };
}
