import { BUILT_IN_SCHEDULES, INITIAL_CUSTOM_PROFILE, PRESETS } from '@/constants/presets';
import { COMPONENTS, type Component } from '@/types/component';
import type { EngineSummary } from '@/types/engineSummary';
import type { ComponentRule, Profile, ProfileId } from '@/types/profile';
import type { Schedule } from '@/types/schedule';

import type { UserData } from './appState';

type ProfileData = Pick<UserData, 'settings' | 'profiles'>;

export function selectProfile(data: ProfileData, profileId: ProfileId): Profile {
  if (profileId !== 'custom') return PRESETS[profileId];
  return data.profiles.find((profile) => profile.id === 'custom') ?? INITIAL_CUSTOM_PROFILE;
}

export function selectActiveProfile(data: ProfileData): Profile {
  return selectProfile(data, data.settings.activeProfileId);
}

export function selectHasSavedCustomRules(data: ProfileData): boolean {
  return selectProfile(data, 'custom') !== INITIAL_CUSTOM_PROFILE;
}

export function getRule(rules: ComponentRule[], component: Component): ComponentRule {
  const rule = rules.find((candidate) => candidate.component === component);
  if (!rule) throw new Error(`rules has no entry for component "${component}"`);
  return rule;
}

/** Returns the built-in schedules and those of `userSchedules` that `rule` links to. */
export function getLinkedSchedules(
  rule: Pick<ComponentRule, 'scheduleIds'>,
  userSchedules: Schedule[],
): Schedule[] {
  return [...BUILT_IN_SCHEDULES, ...userSchedules].filter((schedule) =>
    rule.scheduleIds.includes(schedule.id),
  );
}

/** Returns the components that the user is asked to restore, or else to turn off or down. */
export function listRequestedComponents(engine: EngineSummary, isRestore: boolean): Component[] {
  return COMPONENTS.filter(
    (component) => engine.components[component].userRequest?.isRestore === isRestore,
  );
}
