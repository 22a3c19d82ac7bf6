import { z } from 'zod';

import { createRangeSchema } from './range';

export const MAX_SCHEDULE_COUNT = 50;
export const INTERVAL_MINUTES_RANGE = { min: 5, max: 720 } as const;
export const SYNC_SECONDS_RANGE = { min: 30, max: 600 } as const;

/** Local wall-clock time as "HH:mm". */
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.');

export const scheduleSchema = z.object({
  id: z.string().min(1),
  type: z.enum(['interval', 'night', 'peak']),
  startTime: timeOfDaySchema,
  /** Equal to `startTime` for 24 hours. A window that crosses midnight belongs to its start day. */
  endTime: timeOfDaySchema,
  intervalMinutes: createRangeSchema(INTERVAL_MINUTES_RANGE, 'minutes'),
  syncSeconds: createRangeSchema(SYNC_SECONDS_RANGE, 'seconds'),
  /** 0 is Sunday. */
  days: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.'),
});
export type Schedule = z.infer<typeof scheduleSchema>;
