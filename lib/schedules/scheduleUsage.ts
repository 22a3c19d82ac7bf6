import type { Component } from '@/types/component';
import type { ComponentRule } from '@/types/profile';

/** Returns the components whose rule links to `scheduleId`, whether it is enabled or not. */
export function listLinkedComponents(rules: ComponentRule[], scheduleId: string): Component[] {
  return rules
    .filter((rule) => rule.scheduleIds.includes(scheduleId))
    .map((rule) => rule.component);
}

/** Returns the components that `scheduleId` acts on: those with an enabled rule that links to it. */
export function listScheduledComponents(rules: ComponentRule[], scheduleId: string): Component[] {
  return listLinkedComponents(
    rules.filter((rule) => rule.enabled),
    scheduleId,
  );
}
