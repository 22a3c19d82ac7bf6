import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { sumBy } from 'es-toolkit/math';

import type { BatterySample } from '@/types/battery';

export const CHART_DURATION_MS = millisecondsInDay;
export const MIN_CHART_HISTORY_MS = 30 * millisecondsInMinute;

/** A gap this short, such as a sync, is under one dp wide, so a strip is drawn across it. */
const MAX_MERGED_GAP_MS = 4 * millisecondsInMinute;
const TICK_INTERVAL_HOURS = 6;

/** `start` and `end` are epoch milliseconds. */
export interface TimeSpan {
  start: number;
  end: number;
}

export interface LevelPoint {
  epochMs: number;
  batteryPct: number;
}

export interface OffHistory {
  /** For drawing: short gaps are merged. */
  spans: TimeSpan[];
  /** Exact: merged gaps do not count. */
  totalMs: number;
}

export interface BatteryChart extends TimeSpan {
  /** One line per unbroken stretch of monitoring, oldest first. */
  lines: LevelPoint[][];
  mobileDataOff: OffHistory;
  wifiOff: OffHistory;
  /** Epoch milliseconds of each local 00:00, 06:00, 12:00 and 18:00. */
  ticks: number[];
}

interface MonitoredPeriod extends TimeSpan {
  sample: BatterySample;
  startPct: number;
  endPct: number;
}

/** Returns the monitored periods, clipped to `range`. The last sample lasts until `range.end`. */
function listMonitoredPeriods(
  samples: readonly BatterySample[],
  range: TimeSpan,
): MonitoredPeriod[] {
  return samples.flatMap((sample, index) => {
    const next = samples[index + 1] ?? { epochMs: range.end, batteryPct: sample.batteryPct };
    const start = Math.max(sample.epochMs, range.start);
    const end = Math.min(next.epochMs, range.end);
    if (!sample.isMonitored || end < start) return [];
    if (end === start) {
      return [{ sample, start, end, startPct: sample.batteryPct, endPct: next.batteryPct }];
    }

    const slope = (next.batteryPct - sample.batteryPct) / (next.epochMs - sample.epochMs);
    const startPct = sample.batteryPct + slope * (start - sample.epochMs);
    const endPct = next.batteryPct - slope * (next.epochMs - end);
    return [{ sample, start, end, startPct, endPct }];
  });
}

function joinLines(periods: MonitoredPeriod[]): LevelPoint[][] {
  const lines: LevelPoint[][] = [];
  for (const { start, end, startPct, endPct } of periods) {
    const endPoint = { epochMs: end, batteryPct: endPct };
    const line = lines.at(-1);
    if (line?.at(-1)?.epochMs === start) line.push(endPoint);
    else lines.push([{ epochMs: start, batteryPct: startPct }, endPoint]);
  }
  return lines;
}

function sumDurations(spans: TimeSpan[]): number {
  return sumBy(spans, (span) => span.end - span.start);
}

function summarizeOffPeriods(periods: MonitoredPeriod[]): OffHistory {
  const spans: TimeSpan[] = [];
  for (const { start, end } of periods) {
    const lastSpan = spans.at(-1);
    if (lastSpan && start - lastSpan.end <= MAX_MERGED_GAP_MS) lastSpan.end = end;
    else if (end > start) spans.push({ start, end });
  }
  return { spans, totalMs: sumDurations(periods) };
}

/**
 * Charts the 24 hours before `endEpochMs` from `samples` (oldest first). Returns null while less
 * than `MIN_CHART_HISTORY_MS` of them was monitored.
 */
export function buildBatteryChart(
  samples: readonly BatterySample[],
  endEpochMs: number,
): BatteryChart | null {
  const range = { start: endEpochMs - CHART_DURATION_MS, end: endEpochMs };
  const periods = listMonitoredPeriods(samples, range);
  if (sumDurations(periods) < MIN_CHART_HISTORY_MS) return null;

  return {
    ...range,
    lines: joinLines(periods),
    mobileDataOff: summarizeOffPeriods(periods.filter(({ sample }) => sample.isMobileDataOff)),
    wifiOff: summarizeOffPeriods(periods.filter(({ sample }) => sample.isWifiOff)),
    ticks: eachHourOfInterval(range)
      .filter((hour) => hour.getHours() % TICK_INTERVAL_HOURS === 0)
      .map((hour) => hour.getTime())
      .filter((epochMs) => epochMs >= range.start),
  };
}
