import { INLINE_COMPONENT_NAMES } from '@/constants/labels';
import { formatDays } from '@/lib/format/days';
import { formatMinutes } from '@/lib/format/duration';
import { formatTimeOfDay } from '@/lib/format/time';
import type { Component } from '@/types/component';
import type { Schedule } from '@/types/schedule';

export type DailyHours = Pick<Schedule, 'startTime' | 'endTime'>;

export const SCHEDULE_TYPE_NAMES: Record<Schedule['type'], string> = {
  interval: 'Interval',
  night: 'Night',
  peak: 'Peak',
};

const SHORT_COMPONENT_NAMES = { ...INLINE_COMPONENT_NAMES, mobileData: 'data' };

/** A no-break space keeps "AM" and "PM" on the line of their time. */
function formatTime(timeOfDay: string, is24Hour: boolean): string {
  return formatTimeOfDay(timeOfDay, is24Hour).replace(' ', '\u00a0');
}

/** Formats the hours as "23:00 – 07:00", "all day" or "24 h from 07:00". */
export function formatHours({ startTime, endTime }: DailyHours, is24Hour: boolean): string {
  const startText = formatTime(startTime, is24Hour);
  if (startTime !== endTime) return `${startText} – ${formatTime(endTime, is24Hour)}`;
  return startTime === '00:00' ? 'all day' : `24 h from ${startText}`;
}

/** Formats `schedule` as "Every 30 min for 60 s" or "Night 23:00 – 07:00". */
export function formatScheduleTitle(schedule: Schedule, is24Hour: boolean): string {
  return schedule.type === 'interval'
    ? `Every ${formatMinutes(schedule.intervalMinutes)} for ${schedule.syncSeconds} s`
    : `${SCHEDULE_TYPE_NAMES[schedule.type]} ${formatHours(schedule, is24Hour)}`;
}

/** Formats what the title leaves out, such as "Weekdays · 07:00 – 23:00 · data, WiFi". */
export function formatScheduleDetails(
  schedule: Schedule,
  is24Hour: boolean,
  components: readonly Component[] = [],
): string {
  return [
    formatDays(schedule.days),
    schedule.type === 'interval' && formatHours(schedule, is24Hour),
    components.map((component) => SHORT_COMPONENT_NAMES[component]).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
}
