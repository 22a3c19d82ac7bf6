import { useMemo } from 'react';

import { formatClockTime, formatTimeOfDay } from '@/lib/format/time';

import { useServices } from './useServices';

export interface TimeFormat {
  is24Hour: boolean;
  formatClockTime: (epochMs: number) => string;
  /** `timeOfDay` is "HH:mm". */
  formatTimeOfDay: (timeOfDay: string) => string;
}

/** Returns formatters that follow the phone's 12 or 24-hour setting. */
export function useTimeFormat(): TimeFormat {
  const is24Hour = useServices().clock.is24HourFormat();
  return useMemo(
    () => ({
      is24Hour,
      formatClockTime: (epochMs) => formatClockTime(epochMs, is24Hour),
      formatTimeOfDay: (timeOfDay) => formatTimeOfDay(timeOfDay, is24Hour),
    }),
    [is24Hour],
  );
}
