import { formatRelativeDay } from './date';
import { formatDays } from './days';
import { formatDuration, formatMinutes } from './duration';
import { formatList } from './list';
import { formatClockTime, formatTimeOfDay } from './time';

describe('formatTimeOfDay', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['09:30', '9:30 AM'],
    ['12:00', '12:00 PM'],
    ['23:59', '11:59 PM'],
  ])('formats %s as %s on a 12-hour clock', (timeOfDay, expected) => {
    expect(formatTimeOfDay(timeOfDay, false)).toBe(expected);
  });
});

describe('formatClockTime', () => {
  it('pads the local time on a 24-hour clock', () => {
    expect(formatClockTime(new Date(2027, 0, 11, 7, 5).getTime(), true)).toBe('07:05');
  });
});

describe('formatMinutes', () => {
  it.each([
    [0, '0 min'],
    [15, '15 min'],
    [120, '2 h'],
    [535, '8 h 55 min'],
    [2879, '47 h 59 min'],
    [2880, '2 d'],
    [4590, '3 d 4 h'],
  ])('formats %d as "%s"', (minutes, expected) => {
    expect(formatMinutes(minutes)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it('rounds up into the next hour', () => {
    expect(formatDuration(3_590_000)).toBe('1 h');
  });
});

describe('formatDays', () => {
  it.each([
    [[6, 5, 4, 3, 2, 1, 0], 'Every day'],
    [[1, 2, 3, 4, 5], 'Weekdays'],
    [[6, 0], 'Weekends'],
    [[0, 3, 1], 'Mon, Wed, Sun'],
  ])('formats %j as "%s"', (days, expected) => {
    expect(formatDays(days)).toBe(expected);
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-11T23:59', 'Today'],
    ['2027-01-10T23:59', 'Yesterday'],
    ['2027-01-12T00:00', 'Tomorrow'],
    ['2027-01-04T12:00', 'Mon 4 Jan'],
    ['2026-12-31T12:00', 'Thu 31 Dec 2026'],
  ])('formats %s as "%s"', (localTime, expected) => {
    expect(formatRelativeDay(Date.parse(localTime), Date.parse('2027-01-11T00:01'))).toBe(expected);
  });
});

describe('formatList', () => {
  it.each([
    [['A'], 'A'],
    [['A', 'B'], 'A and B'],
    [['A', 'B', 'C'], 'A, B and C'],
  ])('formats %j as "%s"', (items, expected) => {
    expect(formatList(items)).toBe(expected);
  });
});
