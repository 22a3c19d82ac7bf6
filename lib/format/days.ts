import { xor } from 'es-toolkit/array';

import { ALL_DAYS } from '@/constants/presets';

/** Indexed by day number, where 0 is Sunday. */
export const DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
export const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
export const WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND_DAYS = [0, 6];

export function isSameDaySet(days: readonly number[], otherDays: readonly number[]): boolean {
  return xor(days, otherDays).length === 0;
}

/** Formats `days` as "Every day", "Weekdays", "Weekends" or "Mon, Wed, Sun". */
export function formatDays(days: readonly number[]): string {
  if (isSameDaySet(days, ALL_DAYS)) return 'Every day';
  if (isSameDaySet(days, WEEKDAYS)) return 'Weekdays';
  if (isSameDaySet(days, WEEKEND_DAYS)) return 'Weekends';
  return DAYS_FROM_MONDAY.filter((day) => days.includes(day))
    .map((day) => DAY_NAMES[day]?.slice(0, 3))
    .join(', ');
}
