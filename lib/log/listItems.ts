import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Component } from '@/types/component';
import type { LogEvent } from '@/types/log';

export type LogFilter = Component | 'all';

export interface DayItem {
  type: 'day';
  key: string;
  dayStartEpochMs: number;
}

export interface EventItem {
  type: 'event';
  key: string;
  event: LogEvent;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export type LogListItem = DayItem | EventItem;

/**
 * Turns `events` (oldest first) into a list, newest first, with a heading before each local day.
 * UTC timestamps sort as strings, so a date is parsed once per day and not once per event.
 */
export function buildLogListItems(events: readonly LogEvent[], filter: LogFilter): LogListItem[] {
  const items: LogListItem[] = [];
  let dayStart = '';
  let dayEnd = '';
  let previousItem: EventItem | null = null;

  for (const event of [...events].reverse()) {
    if (filter !== 'all' && event.component !== filter) continue;

    const isFirstOfDay = event.at < dayStart || event.at >= dayEnd;
    if (isFirstOfDay) {
      const day = startOfDay(event.at);
      dayStart = day.toISOString();
      dayEnd = addDays(day, 1).toISOString();
      items.push({ type: 'day', key: `day-${event.id}`, dayStartEpochMs: day.getTime() });
    } else if (previousItem) {
      previousItem.isLastOfDay = false;
    }
    previousItem = { type: 'event', key: event.id, event, isFirstOfDay, isLastOfDay: true };
    items.push(previousItem);
  }
  return items;
}
