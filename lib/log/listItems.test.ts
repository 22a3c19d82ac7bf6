import type { Component } from '@/types/component';
import type { LogEvent } from '@/types/log';

import { buildLogListItems, type LogListItem } from './listItems';

function createEvent(id: string, localTime: string, component: Component = 'wifi'): LogEvent {
  const at = new Date(localTime).toISOString();
  return { id, at, component, action: 'off', reason: 'screen-off', batteryPct: 50 };
}

function describeItems(items: LogListItem[]): string[] {
  return items.map((item) =>
    item.type === 'day' ? `day ${new Date(item.dayStartEpochMs).getDate()}` : item.event.id,
  );
}

const EVENTS = [
  createEvent('a', '2027-01-10T23:59:59.999', 'mobileData'),
  createEvent('b', '2027-01-11T00:00'),
  createEvent('c', '2027-01-11T09:00', 'mobileData'),
  createEvent('d', '2027-01-11T14:00'),
];

describe('buildLogListItems', () => {
  it('lists the newest event first, under a heading per local day', () => {
    const expected = ['day 11', 'd', 'c', 'b', 'day 10', 'a'];
    expect(describeItems(buildLogListItems(EVENTS, 'all'))).toEqual(expected);
  });

  it('leaves out other components, and days without a match', () => {
    expect(describeItems(buildLogListItems(EVENTS, 'wifi'))).toEqual(['day 11', 'd', 'b']);
  });

  it('returns no items when nothing matches', () => {
    expect(buildLogListItems(EVENTS, 'cpu')).toEqual([]);
  });

  it('marks the first and last event of each day', () => {
    const items = buildLogListItems(EVENTS, 'all').filter((item) => item.type === 'event');
    expect(items.map((item) => [item.isFirstOfDay, item.isLastOfDay])).toEqual([
      [true, false],
      [false, false],
      [false, true],
      [true, true],
    ]);
  });

  it('repeats a day under a new key after the clock was set back', () => {
    const items = buildLogListItems([...EVENTS, createEvent('e', '2027-01-10T12:00')], 'all');
    expect(describeItems(items)).toEqual(['day 10', 'e', 'day 11', 'd', 'c', 'b', 'day 10', 'a']);
    expect(new Set(items.map((item) => item.key)).size).toBe(items.length);
  });
});
