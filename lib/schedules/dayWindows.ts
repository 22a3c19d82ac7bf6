import { range } from 'es-toolkit/math';

import { getDailyMinutes, MINUTES_PER_DAY, type TimeWindow } from '@/lib/engine/timeWindows';
import type { Schedule } from '@/types/schedule';

/** The part of a schedule that falls on one day, in minutes since that day's midnight. */
export interface DayWindow extends TimeWindow {
  schedule: Schedule;
}

/** Returns the windows on `day` (0 is Sunday), with those that began on the day before. */
export function listDayWindows(schedules: Schedule[], day: number): DayWindow[] {
  const previousDay = (day + 6) % 7;
  return schedules.flatMap((schedule) => {
    const { start, end } = getDailyMinutes(schedule);
    const windows: DayWindow[] = [];
    if (schedule.days.includes(previousDay) && end > MINUTES_PER_DAY) {
      windows.push({ schedule, start: 0, end: end - MINUTES_PER_DAY });
    }
    if (schedule.days.includes(day)) {
      windows.push({ schedule, start, end: Math.min(end, MINUTES_PER_DAY) });
    }
    return windows;
  });
}

/**
 * Returns one minute of the day per sync of the interval windows. They show the frequency only,
 * since the engine counts intervals from the moment that saving begins.
 */
export function listSyncMinutes(windows: DayWindow[]): number[] {
  return windows
    .filter(({ schedule }) => schedule.type === 'interval')
    .flatMap(({ schedule, start, end }) => range(start, end, schedule.intervalMinutes));
}
