import { z } from 'zod';

import { profileIdSchema } from './profile';

export const tierSchema = z.enum(['free', 'plus', 'ultimate']);
export type Tier = z.infer<typeof tierSchema>;
export type PaidTier = Exclude<Tier, 'free'>;

export const settingsSchema = z.object({
  /** Mirrors `DeviceSnapshot.isEngineEnabled`, the flag that the widget and the service share. */
  engineEnabled: z.boolean(),
  activeProfileId: profileIdSchema,
  tier: tierSchema,
  onboardingDone: z.boolean(),
  trainingMode: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
