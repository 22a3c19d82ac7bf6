import { z } from 'zod';

import { createRangeSchema } from './range';
import { timeOfDaySchema } from './schedule';

export const CPU_CAP_PCT_RANGE = { min: 40, max: 90 } as const;
export const BLUETOOTH_AUTO_OFF_MINUTES_RANGE = { min: 1, max: 60 } as const;

/** Settings that work under every profile. A null value turns that setting off. */
export const extrasSchema = z.object({
  brightnessMode: z.enum(['off', 'batteryLevel', 'time']),
  brightnessStartTime: timeOfDaySchema,
  brightnessEndTime: timeOfDaySchema,
  cpuIdleCapPct: createRangeSchema(CPU_CAP_PCT_RANGE, 'percent').nullable(),
  bluetoothAutoOffMinutes: createRangeSchema(
    BLUETOOTH_AUTO_OFF_MINUTES_RANGE,
    'minutes',
  ).nullable(),
  bluetoothReconnect: z.boolean(),
});
export type Extras = z.infer<typeof extrasSchema>;
