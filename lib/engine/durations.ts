export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export const SCREEN_OFF_DELAY_MS = 30 * SECOND_MS;
export const COMMAND_TIMEOUT_MS = 60 * SECOND_MS;
/** The length of an override when `respectManual` is false. */
export const SHORT_OVERRIDE_MS = 60 * SECOND_MS;
/** Radios come back one by one after airplane mode. */
export const AIRPLANE_MODE_SETTLE_MS = 15 * SECOND_MS;
export const CELL_SERVICE_TIMEOUT_MS = 30 * SECOND_MS;
export const TRANSFER_RECHECK_MS = 60 * SECOND_MS;
/** Schedules repeat weekly, so a target that holds for this long holds until the next event. */
export const LOOKAHEAD_MS = 8 * 24 * 60 * MINUTE_MS;

/** Returns `startedAt + durationMs`, or Infinity for a timer that is not running. */
export function getDeadline(startedAt: number | null, durationMs: number): number {
  return startedAt === null ? Infinity : startedAt + durationMs;
}
