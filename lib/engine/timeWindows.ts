import type { Schedule } from '@/types/schedule';

export type WeeklyHours = Pick<Schedule, 'startTime' | 'endTime' | 'days'>;

/** Includes `start` and excludes `end`. */
export interface TimeWindow {
  start: number;
  end: number;
}

export const MINUTES_PER_DAY = 24 * 60;

/** Converts "HH:mm" to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns minutes since the start day's midnight. `end` exceeds a day when it crosses midnight. */
export function getDailyMinutes(hours: Pick<WeeklyHours, 'startTime' | 'endTime'>): TimeWindow {
  const start = parseTimeOfDay(hours.startTime);
  const end = parseTimeOfDay(hours.endTime);
  return { start, end: end > start ? end : end + MINUTES_PER_DAY };
}

/**
 * Returns the window of `hours` that contains `time`, or else the next one, in the local time zone.
 * `time` and the result are epoch milliseconds minus `epochOffsetMs`.
 */
export function findWindow(hours: WeeklyHours, time: number, epochOffsetMs: number): TimeWindow {
  const date = new Date(time + epochOffsetMs);
  const year = date.getFullYear();
  const month = date.getMonth();
  const weekday = date.getDay();
  const minutes = getDailyMinutes(hours);
  // The search starts yesterday, because that day's window may cross midnight.
  for (let dayOffset = -1; dayOffset <= 7; dayOffset += 1) {
    if (!hours.days.includes((weekday + dayOffset + 7) % 7)) continue;
    const day = date.getDate() + dayOffset;
    const end = new Date(year, month, day, 0, minutes.end).getTime() - epochOffsetMs;
    if (end > time) {
      return { start: new Date(year, month, day, 0, minutes.start).getTime() - epochOffsetMs, end };
    }
  }
  return { start: Infinity, end: Infinity };
}

export function isInAnyWindow(
  hoursList: WeeklyHours[],
  time: number,
  epochOffsetMs: number,
): boolean {
  return hoursList.some((hours) => findWindow(hours, time, epochOffsetMs).start <= time);
}

/** Returns the first start or end of a window after `time`, or Infinity for an empty list. */
export function findNextEdge(
  hoursList: WeeklyHours[],
  time: number,
  epochOffsetMs: number,
): number {
  let nextEdge = Infinity;
  for (const hours of hoursList) {
    const { start, end } = findWindow(hours, time, epochOffsetMs);
    nextEdge = Math.min(nextEdge, start > time ? start : end);
  }
  return nextEdge;
}
