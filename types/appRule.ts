import { z } from 'zod';

export const installedAppSchema = z.object({ packageId: z.string().min(1), label: z.string() });
export type InstalledApp = z.infer<typeof installedAppSchema>;

/** `ask` follows the profile, and lets training prompt for the app. */
export const appRuleSchema = installedAppSchema.extend({ mode: z.enum(['allow', 'block', 'ask']) });
export type AppRule = z.infer<typeof appRuleSchema>;

export const promptAnswerSchema = z.enum(['alwaysAllow', 'never', 'justNow']);
export type PromptAnswer = z.infer<typeof promptAnswerSchema>;
