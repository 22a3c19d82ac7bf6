import { getDailyMinutes, MINUTES_PER_DAY, type TimeWindow } from '@/lib/engine/timeWindows';
import { MAX_SCHEDULE_COUNT, scheduleSchema, type Schedule } from '@/types/schedule';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export const SCHEDULE_LIMIT_MESSAGE = `You can have up to ${MAX_SCHEDULE_COUNT} schedules. Delete one to add another.`;

/** Returns one window per day of `schedule`, in minutes since Sunday midnight. */
function listWeeklyWindows(schedule: Schedule): TimeWindow[] {
  const { start, end } = getDailyMinutes(schedule);
  return schedule.days.map((day) => ({
    start: day * MINUTES_PER_DAY + start,
    end: day * MINUTES_PER_DAY + end,
  }));
}

/** Windows that only touch do not overlap. Saturday's window can reach into the next week. */
function doSchedulesOverlap(first: Schedule, second: Schedule): boolean {
  return listWeeklyWindows(first).some((firstWindow) =>
    listWeeklyWindows(second).some((secondWindow) =>
      [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK].some(
        (shift) =>
          firstWindow.start < secondWindow.end + shift &&
          secondWindow.start + shift < firstWindow.end,
      ),
    ),
  );
}

function describeHours(schedule: Schedule): string {
  return `${schedule.startTime} – ${schedule.endTime}`;
}

/**
 * Returns the schema of a schedule that may be saved beside `storedSchedules`, for the form and the
 * action alike. `describeSchedule` names the other schedule in an overlap message.
 */
export function createScheduleInputSchema(
  storedSchedules: Schedule[],
  describeSchedule: (schedule: Schedule) => string = describeHours,
): typeof scheduleSchema {
  return scheduleSchema.superRefine((schedule, context) => {
    const otherSchedules = storedSchedules.filter((other) => other.id !== schedule.id);
    const addIssue = (field: keyof Schedule, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (otherSchedules.length >= MAX_SCHEDULE_COUNT) addIssue('id', SCHEDULE_LIMIT_MESSAGE);
    if (schedule.type === 'interval' && schedule.intervalMinutes * 60 < schedule.syncSeconds) {
      addIssue('intervalMinutes', "The interval can't be shorter than the sync.");
    }
    const overlappingNight =
      schedule.type === 'night' &&
      otherSchedules.find((other) => other.type === 'night' && doSchedulesOverlap(schedule, other));
    if (overlappingNight) {
      addIssue(
        'startTime',
        `This overlaps your night schedule ${describeSchedule(overlappingNight)}.`,
      );
    }
  });
}
