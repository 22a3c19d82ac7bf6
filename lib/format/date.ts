import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats the local day of `epochMs` as "Today", "Yesterday", "Tomorrow" or "Mon 4 Jan". */
export function formatRelativeDay(epochMs: number, nowEpochMs: number): string {
  const relativeName = RELATIVE_DAY_NAMES[differenceInCalendarDays(epochMs, nowEpochMs)];
  const pattern = isSameYear(epochMs, nowEpochMs) ? 'EEE d MMM' : 'EEE d MMM yyyy';
  return relativeName ?? format(epochMs, pattern);
}
