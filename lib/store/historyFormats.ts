import { z } from 'zod';

import { mergeSamples } from '@/lib/battery/samples';
import type { LogEntry } from '@/lib/engine/pass';
import type { BatterySample } from '@/types/battery';
import { componentSchema } from '@/types/component';
import { logActionSchema, MAX_LOG_EVENT_COUNT, reasonSchema, type LogEvent } from '@/types/log';

import { decodeList } from './formatBuilders';
import type { DocumentFormat } from './StoredDocument';

// History is stored as rows, not objects: that is less than half the bytes in each write.

const epochMsSchema = z.int().min(0).max(8.64e15);
const batteryPctSchema = z.int().min(0).max(100);
const flagSchema = z.literal([0, 1]);

/** `sequence` tells apart the events of one millisecond. */
export function createLogEvent(entry: LogEntry, sequence: number): LogEvent {
  return { id: `${Date.parse(entry.at)}-${sequence}`, ...entry };
}

export const logRowSchema = z
  .tuple([epochMsSchema, z.int(), componentSchema, logActionSchema, reasonSchema, batteryPctSchema])
  .transform(([epochMs, sequence, component, action, reason, batteryPct]) =>
    createLogEvent(
      { at: new Date(epochMs).toISOString(), component, action, reason, batteryPct },
      sequence,
    ),
  );

export function encodeLogRow(event: LogEvent): unknown[] {
  const [epochMs, sequence] = event.id.split('-').map(Number);
  return [epochMs, sequence, event.component, event.action, event.reason, event.batteryPct];
}

export const sampleRowSchema = z
  .tuple([
    epochMsSchema,
    batteryPctSchema,
    flagSchema,
    flagSchema,
    flagSchema,
    flagSchema,
    flagSchema,
  ])
  .transform(
    ([epochMs, batteryPct, pluggedIn, screenOn, dataOff, wifiOff, monitored]): BatterySample => ({
      epochMs,
      batteryPct,
      isPluggedIn: pluggedIn === 1,
      isScreenOn: screenOn === 1,
      isMobileDataOff: dataOff === 1,
      isWifiOff: wifiOff === 1,
      isMonitored: monitored === 1,
    }),
  );

export function encodeSampleRow(sample: BatterySample): number[] {
  const { isPluggedIn, isScreenOn, isMobileDataOff, isWifiOff, isMonitored } = sample;
  const flags = [isPluggedIn, isScreenOn, isMobileDataOff, isWifiOff, isMonitored];
  return [sample.epochMs, sample.batteryPct, ...flags.map(Number)];
}

/**
 * Appends `newerEvents` and drops the oldest past the cap. `olderEvents` may already end with some
 * of them, after a kill between the two writes of a batch.
 */
export function mergeLogEvents(olderEvents: LogEvent[], newerEvents: LogEvent[]): LogEvent[] {
  const lastId = olderEvents.at(-1)?.id;
  const firstNewIndex = newerEvents.findIndex((event) => event.id === lastId) + 1;
  return olderEvents.concat(newerEvents.slice(firstNewIndex)).slice(-MAX_LOG_EVENT_COUNT);
}

export const LOG_FORMAT: DocumentFormat<LogEvent[]> = {
  key: 'log',
  initialValue: [],
  decode: (data) => decodeList(logRowSchema, data),
  encode: (events) => events.map(encodeLogRow),
  merge: mergeLogEvents,
};

export const BATTERY_HISTORY_FORMAT: DocumentFormat<BatterySample[]> = {
  key: 'batteryHistory',
  initialValue: [],
  decode: (data) => decodeList(sampleRowSchema, data),
  encode: (samples) => samples.map(encodeSampleRow),
  merge: mergeSamples,
};
