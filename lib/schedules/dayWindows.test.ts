import { DEFAULT_INTERVAL } from '@/constants/presets';
import type { Schedule } from '@/types/schedule';

import { listDayWindows, listSyncMinutes } from './dayWindows';

const SUNDAY = 0;
const SATURDAY = 6;
const SATURDAY_NIGHT: Schedule = {
  ...DEFAULT_INTERVAL,
  type: 'night',
  startTime: '23:00',
  endTime: '07:00',
  days: [SATURDAY],
};

describe('listDayWindows', () => {
  it('ends a window that crosses midnight with its start day', () => {
    expect(listDayWindows([SATURDAY_NIGHT], SATURDAY)).toMatchObject([{ start: 1380, end: 1440 }]);
  });

  it("continues Saturday's window on Sunday", () => {
    expect(listDayWindows([SATURDAY_NIGHT], SUNDAY)).toMatchObject([{ start: 0, end: 420 }]);
  });

  it('gives an all-day schedule one window', () => {
    expect(listDayWindows([DEFAULT_INTERVAL], SUNDAY)).toMatchObject([{ start: 0, end: 1440 }]);
  });
});

describe('listSyncMinutes', () => {
  it("marks each interval within an interval schedule's hours", () => {
    const interval = { ...DEFAULT_INTERVAL, startTime: '10:00', endTime: '11:00' };

    const windows = listDayWindows([interval, SATURDAY_NIGHT], SUNDAY);

    expect(listSyncMinutes(windows)).toEqual([600, 615, 630, 645]);
  });
});
