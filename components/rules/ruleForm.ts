import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import { parseWholeNumber } from '@/lib/format/wholeNumber';
import { getRule } from '@/lib/store/selectors';
import { componentSchema, mapComponents, type Component } from '@/types/component';
import { componentRuleSchema, type ComponentRule } from '@/types/profile';

/** A rule with its number as typed. */
export interface RuleFields extends Omit<ComponentRule, 'autoDisableMinutes'> {
  autoDisableMinutes: string | null;
}

export type RuleFormValues = Record<Component, RuleFields>;
export type RulesByComponent = Record<Component, ComponentRule>;

export function toRuleFormValues(rules: ComponentRule[]): RuleFormValues {
  return mapComponents((component) => {
    const rule = getRule(rules, component);
    return { ...rule, autoDisableMinutes: rule.autoDisableMinutes?.toString() ?? null };
  });
}

/** A disabled rule hides its fields, so an invalid number there falls back to `initialRule`. */
function toRule(fields: RuleFields, initialRule: ComponentRule): ComponentRule {
  const text = fields.autoDisableMinutes;
  const rule = { ...fields, autoDisableMinutes: text === null ? null : parseWholeNumber(text) };
  const hasHiddenError = !rule.enabled && !componentRuleSchema.safeParse(rule).success;
  return hasHiddenError ? { ...rule, autoDisableMinutes: initialRule.autoDisableMinutes } : rule;
}

function toRules(values: RuleFormValues, initialRules: ComponentRule[]): RulesByComponent {
  return mapValues(values, (fields, component) => toRule(fields, getRule(initialRules, component)));
}

function sortScheduleIds(rule: ComponentRule): ComponentRule {
  return { ...rule, scheduleIds: [...rule.scheduleIds].sort() };
}

/** Compares by meaning, so neither "015" for 15 nor a link that was removed and added is an edit. */
export function hasRuleEdits(values: RuleFormValues, initialRules: ComponentRule[]): boolean {
  const rules = toRules(values, initialRules);
  return initialRules.some(
    (initialRule) =>
      !isEqual(sortScheduleIds(rules[initialRule.component]), sortScheduleIds(initialRule)),
  );
}

export function createRuleFormSchema(
  initialRules: ComponentRule[],
): z.ZodType<RulesByComponent, RuleFormValues> {
  return z
    .transform((values: RuleFormValues) => toRules(values, initialRules))
    .pipe(z.record(componentSchema, componentRuleSchema));
}
