import { z } from 'zod';

import { radioStateSchema } from './component';
import { createRangeSchema } from './range';

/** Android's limit on geofences per app. */
export const MAX_PLACE_COUNT = 100;
export const MAX_PLACE_NAME_LENGTH = 40;
export const RADIUS_METERS_RANGE = { min: 50, max: 2000 } as const;

export const placeSchema = z.object({
  id: z.string().min(1),
  name: z
    .string()
    .trim()
    .normalize()
    .min(1, 'Give this place a name.')
    .refine((name) => [...name].length <= MAX_PLACE_NAME_LENGTH, {
      error: `Use ${MAX_PLACE_NAME_LENGTH} characters or fewer.`,
    }),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  radiusM: createRangeSchema(RADIUS_METERS_RANGE, 'metres'),
  wifiInside: radioStateSchema,
  keepEnabledNetworks: z.array(z.string()),
});
export type Place = z.infer<typeof placeSchema>;

export interface LocationFix {
  lat: number;
  lng: number;
  /** Radius of the accuracy circle in metres. */
  accuracyM: number;
  epochMs: number;
}

export interface GeofenceEvent {
  placeId: string;
  isInside: boolean;
}
