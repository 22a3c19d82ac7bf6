import { z } from 'zod';

export interface IntegerRange {
  min: number;
  max: number;
}

/** An integer within `range`, both ends included. Forms show its error message to the user. */
export function createRangeSchema(range: IntegerRange, unit: string): z.ZodInt {
  const error = `Enter a whole number from ${range.min} to ${range.max} ${unit}.`;
  return z.int({ error }).min(range.min, { error }).max(range.max, { error });
}
