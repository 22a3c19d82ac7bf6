import { z } from 'zod';

import { COMPONENTS, componentSchema } from './component';
import { createRangeSchema } from './range';

export const LOW_BATTERY_THRESHOLD_RANGE = { min: 5, max: 50 } as const;
export const AUTO_DISABLE_MINUTES_RANGE = { min: 1, max: 60 } as const;

export const componentRuleSchema = z.object({
  component: componentSchema,
  enabled: z.boolean(),
  screenOffAction: z.enum(['none', 'disable', 'lower']),
  lowBatteryThreshold: createRangeSchema(LOW_BATTERY_THRESHOLD_RANGE, 'percent'),
  scheduleIds: z.array(z.string()),
  autoDisableMinutes: createRangeSchema(AUTO_DISABLE_MINUTES_RANGE, 'minutes').nullable(),
  respectManual: z.boolean(),
});
export type ComponentRule = z.infer<typeof componentRuleSchema>;

export const ruleListSchema = z
  .array(componentRuleSchema)
  .length(COMPONENTS.length)
  .refine((rules) => new Set(rules.map((rule) => rule.component)).size === COMPONENTS.length, {
    error: 'rules must hold exactly one rule per component',
  });

export const profileIdSchema = z.enum(['default', 'balanced', 'aggressive', 'extreme', 'custom']);
export type ProfileId = z.infer<typeof profileIdSchema>;

export const profileSchema = z.object({
  id: profileIdSchema,
  name: z.string(),
  preset: z.boolean(),
  rules: ruleListSchema,
});
export type Profile = z.infer<typeof profileSchema>;
