import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

export interface DurationPart {
  value: number;
  unit: 'd' | 'h' | 'min';
}

/** Splits `totalMinutes` into at most two units, without zero parts. Days start at 48 hours. */
export function splitMinutes(totalMinutes: number): DurationPart[] {
  const parts: DurationPart[] =
    totalMinutes >= 2 * minutesInDay
      ? [
          { value: Math.floor(totalMinutes / minutesInDay), unit: 'd' },
          { value: Math.floor((totalMinutes % minutesInDay) / minutesInHour), unit: 'h' },
        ]
      : [
          { value: Math.floor(totalMinutes / minutesInHour), unit: 'h' },
          { value: totalMinutes % minutesInHour, unit: 'min' },
        ];
  const nonZeroParts = parts.filter((part) => part.value > 0);
  return nonZeroParts.length > 0 ? nonZeroParts : [{ value: 0, unit: 'min' }];
}

/** Formats whole minutes as "15 min", "2 h", "8 h 55 min" or "3 d 4 h". */
export function formatMinutes(totalMinutes: number): string {
  return splitMinutes(totalMinutes)
    .map((part) => `${part.value} ${part.unit}`)
    .join(' ');
}

/** Formats `durationMs` like `formatMinutes`, rounded to the nearest minute. */
export function formatDuration(durationMs: number): string {
  return formatMinutes(Math.round(durationMs / millisecondsInMinute));
}
