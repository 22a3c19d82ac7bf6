import { z } from 'zod';

import { DEFAULT_INTERVAL } from '@/constants/presets';
import { createId } from '@/lib/createId';
import { formatDays } from '@/lib/format/days';
import { parseWholeNumber } from '@/lib/format/wholeNumber';
import { createScheduleInputSchema } from '@/lib/store/scheduleValidation';
import type { Component } from '@/types/component';
import type { Schedule } from '@/types/schedule';

import { formatHours, type DailyHours } from './scheduleText';

/** A schedule with its numbers as typed, and the components under "Applies to". */
export interface ScheduleFormValues extends Omit<Schedule, 'intervalMinutes' | 'syncSeconds'> {
  intervalMinutes: string;
  syncSeconds: string;
  components: Component[];
}

const DEFAULT_HOURS: Record<Schedule['type'], DailyHours> = {
  interval: { startTime: '00:00', endTime: '00:00' },
  night: { startTime: '23:00', endTime: '07:00' },
  peak: { startTime: '09:00', endTime: '17:00' },
};

export function createNewSchedule(): Schedule {
  return { ...DEFAULT_INTERVAL, id: createId('schedule') };
}

/** Returns the hours after a change of type: the new type's default, unless the user set them. */
export function getHoursForType(values: ScheduleFormValues, type: Schedule['type']): DailyHours {
  const { startTime, endTime } = DEFAULT_HOURS[values.type];
  const hasDefaultHours = values.startTime === startTime && values.endTime === endTime;
  return hasDefaultHours
    ? DEFAULT_HOURS[type]
    : { startTime: values.startTime, endTime: values.endTime };
}

export function toScheduleFormValues(
  schedule: Schedule,
  components: Component[],
): ScheduleFormValues {
  return {
    ...schedule,
    intervalMinutes: String(schedule.intervalMinutes),
    syncSeconds: String(schedule.syncSeconds),
    days: [...schedule.days].sort(),
    components,
  };
}

/** Converts `values` without validation. Numbers that the type hides come from `initialSchedule`. */
export function toSchedule(values: ScheduleFormValues, initialSchedule: Schedule): Schedule {
  const { type, startTime, endTime, days } = values;
  const schedule = { ...initialSchedule, type, startTime, endTime, days };
  if (type !== 'interval') return schedule;
  return {
    ...schedule,
    intervalMinutes: parseWholeNumber(values.intervalMinutes),
    syncSeconds: parseWholeNumber(values.syncSeconds),
  };
}

export function createScheduleFormSchema(
  initialSchedule: Schedule,
  storedSchedules: Schedule[],
  is24Hour: boolean,
): z.ZodType<Schedule, ScheduleFormValues> {
  const describeSchedule = (schedule: Schedule): string =>
    `${formatHours(schedule, is24Hour)} (${formatDays(schedule.days)})`;
  return z
    .transform((values: ScheduleFormValues) => toSchedule(values, initialSchedule))
    .pipe(createScheduleInputSchema(storedSchedules, describeSchedule));
}
