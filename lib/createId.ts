import { randomInt } from 'es-toolkit/math';

/** The ID is random, so it repeats neither a stored record nor a deleted one that undo restores. */
export function createId(prefix: 'place' | 'schedule'): string {
  return `${prefix}-${randomInt(Number.MAX_SAFE_INTEGER).toString(36)}`;
}
