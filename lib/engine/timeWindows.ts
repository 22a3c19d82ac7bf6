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

/** Returns the window of `hours` that contains `epochMs`, or else the next one, in local time. */
function computeWindow(hours: WeeklyHours, epochMs: number): TimeWindow {
  const date = new Date(epochMs);
  const year = date.getFullYear();
  const month = date.getMonth();
  const weekday = date.getDay();
  const minutes = getDailyMinutes(hours);
  // The search starts yesterday, because that day's window may cross midnight.
  for (let dayOffset = -1; dayOffset <= 7; dayOffset += 1) {
    if (!hours.days.includes((weekday + dayOffset + 7) % 7)) continue;
    const day = date.getDate() + dayOffset;
    const end = new Date(year, month, day, 0, minutes.end).getTime();
    if (end > epochMs)
      return { start: new Date(year, month, day, 0, minutes.start).getTime(), end };
  }
  return { start: Infinity, end: Infinity };
}

/**
 * Finds local-time windows on the uptime clock. It remembers its results, since a pass asks about
 * each window many times, so it must not outlive the pass: the time zone may change.
 */
export class WindowFinder {
  private readonly results = new Map<WeeklyHours, (TimeWindow & { searchedFrom: number })[]>();

  /** `epochOffsetMs` is epoch time minus uptime. */
  constructor(private readonly epochOffsetMs: number) {}

  /** Returns the window of `hours` that contains `time`, or else the next one. */
  findWindow(hours: WeeklyHours, time: number): TimeWindow {
    const results = this.results.get(hours) ?? [];
    for (const result of results) {
      if (result.searchedFrom <= time && time < result.end) return result;
    }
    const { start, end } = computeWindow(hours, time + this.epochOffsetMs);
    const result = {
      start: start - this.epochOffsetMs,
      end: end - this.epochOffsetMs,
      searchedFrom: time,
    };
    this.results.set(hours, [...results, result]);
    return result;
  }

  isInAnyWindow(hoursList: WeeklyHours[], time: number): boolean {
    return hoursList.some((hours) => this.findWindow(hours, time).start <= time);
  }

  /** Returns the first start or end of a window after `time`, or Infinity for an empty list. */
  findNextEdge(hoursList: WeeklyHours[], time: number): number {
    let nextEdge = Infinity;
    for (const hours of hoursList) {
      const { start, end } = this.findWindow(hours, time);
      nextEdge = Math.min(nextEdge, start > time ? start : end);
    }
    return nextEdge;
  }
}
