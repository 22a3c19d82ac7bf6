import { z } from 'zod';

import { componentSchema } from './component';

export const MAX_LOG_EVENT_COUNT = 5000;

export const logActionSchema = z.enum(['on', 'off', 'sync', 'lowered', 'restored', 'skipped']);
export type LogAction = z.infer<typeof logActionSchema>;

export const inhibitorSchema = z.enum([
  'call',
  'hotspot',
  'no cell service',
  'device connected',
  'audio',
  'transfer',
]);
export type Inhibitor = z.infer<typeof inhibitorSchema>;

export const reasonSchema = z.enum([
  'manual',
  'needs user',
  'stopped',
  'paused',
  'shutdown',
  'privilege lost',
  'rule changed',
  'charging',
  'app allowed',
  'app blocked',
  'app closed',
  'place enter',
  'place exit',
  'location off',
  'low battery',
  'battery recovered',
  'peak',
  'night',
  'night ended',
  'sync window',
  'sync ended',
  'screen-off',
  'screen-on',
  'no network',
  'battery level',
  'time',
  'idle',
  'device disconnected',
  ...inhibitorSchema.options,
]);
export type Reason = z.infer<typeof reasonSchema>;

export const logEventSchema = z.object({
  id: z.string(),
  at: z.iso.datetime(),
  component: componentSchema,
  action: logActionSchema,
  reason: reasonSchema,
  batteryPct: z.int().min(0).max(100),
});
export type LogEvent = z.infer<typeof logEventSchema>;
