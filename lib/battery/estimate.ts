import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { partition, windowed } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { BatterySample } from '@/types/battery';

/** Android reports whole percents, so less data than this gives a rate that is mostly rounding. */
const MIN_SCREEN_ON_MS = 10 * millisecondsInMinute;
const MIN_SCREEN_OFF_MS = 30 * millisecondsInMinute;
const MIN_DRAINED_PCT = 2;

/** Each rate uses only this much of the latest time, so that it follows a change of profile. */
const SCREEN_ON_WINDOW_MS = 2 * millisecondsInHour;
const SCREEN_OFF_WINDOW_MS = 8 * millisecondsInHour;

interface DischargePeriod {
  isScreenOn: boolean;
  durationMs: number;
  drainedPct: number;
}

/** Skips periods that were plugged in or unmonitored, or in which the level rose or time ran back. */
function listDischargePeriods(samples: readonly BatterySample[]): DischargePeriod[] {
  return windowed(samples, 2).flatMap(([start, end]) => {
    if (!start || !end || !start.isMonitored || start.isPluggedIn) return [];
    const durationMs = end.epochMs - start.epochMs;
    const drainedPct = start.batteryPct - end.batteryPct;
    if (durationMs < 0 || drainedPct < 0) return [];
    return [{ isScreenOn: start.isScreenOn, durationMs, drainedPct }];
  });
}

function sumDurations(periods: DischargePeriod[]): number {
  return sumBy(periods, (period) => period.durationMs);
}

/** Returns percent per millisecond over the latest `periods` that together cover `windowMs`. */
function measureDrainRate(periods: DischargePeriod[], windowMs: number): number {
  let durationMs = 0;
  let drainedPct = 0;
  for (const period of [...periods].reverse()) {
    if (durationMs >= windowMs) break;
    durationMs += period.durationMs;
    drainedPct += period.drainedPct;
  }
  return drainedPct / durationMs;
}

/**
 * Blends the recent screen-on and screen-off drain rates by the share of screen time in all of
 * `samples` (oldest first). Returns null until there is enough data for both rates.
 */
export function estimateTimeLeftMs(
  samples: readonly BatterySample[],
  batteryPct: number,
): number | null {
  const periods = listDischargePeriods(samples);
  const [screenOnPeriods, screenOffPeriods] = partition(periods, (period) => period.isScreenOn);
  const screenOnMs = sumDurations(screenOnPeriods);
  const screenOffMs = sumDurations(screenOffPeriods);
  if (screenOnMs < MIN_SCREEN_ON_MS || screenOffMs < MIN_SCREEN_OFF_MS) return null;
  if (sumBy(periods, (period) => period.drainedPct) < MIN_DRAINED_PCT) return null;

  const screenOnShare = screenOnMs / (screenOnMs + screenOffMs);
  const drainRate =
    screenOnShare * measureDrainRate(screenOnPeriods, SCREEN_ON_WINDOW_MS) +
    (1 - screenOnShare) * measureDrainRate(screenOffPeriods, SCREEN_OFF_WINDOW_MS);
  return drainRate > 0 ? batteryPct / drainRate : null;
}
