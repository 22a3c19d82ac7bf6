import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { BatterySample } from '@/types/battery';

import { estimateTimeLeftMs } from './estimate';

interface Period extends Partial<BatterySample> {
  minutes: number;
  drainedPct: number;
}

/** Returns one sample at the start of each period, and one that ends the last. */
function createSamples(periods: Period[]): BatterySample[] {
  let epochMs = 0;
  let batteryPct = 100;
  return [...periods, { minutes: 0, drainedPct: 0 }].map(({ minutes, drainedPct, ...flags }) => {
    const sample = {
      epochMs,
      batteryPct,
      isPluggedIn: false,
      isScreenOn: false,
      isMobileDataOff: false,
      isWifiOff: false,
      isMonitored: true,
      ...flags,
    };
    epochMs += minutes * millisecondsInMinute;
    batteryPct -= drainedPct;
    return sample;
  });
}

function estimateHours(periods: Period[], batteryPct = 50): number | null {
  const timeLeftMs = estimateTimeLeftMs(createSamples(periods), batteryPct);
  return timeLeftMs && timeLeftMs / millisecondsInHour;
}

const SCREEN_ON_HOUR = { minutes: 60, drainedPct: 14, isScreenOn: true };
const SCREEN_OFF_HOURS = { minutes: 180, drainedPct: 6 };

describe('estimateTimeLeftMs', () => {
  it('blends the two rates by the share of screen time', () => {
    // 25% of the time at 14% an hour and 75% at 2% an hour make 5% an hour.
    expect(estimateHours([SCREEN_ON_HOUR, SCREEN_OFF_HOURS])).toBeCloseTo(10);
  });

  it('takes the rates from recent periods, and the share from all of them', () => {
    const oldPeriods = [
      { minutes: 120, drainedPct: 20, isScreenOn: true },
      { minutes: 1080, drainedPct: 45 },
    ];
    const recentPeriods = [
      { minutes: 120, drainedPct: 16, isScreenOn: true },
      { minutes: 600, drainedPct: 10 },
    ];
    // An eighth of the time at 8% an hour and the rest at 1% an hour make 1.875% an hour.
    expect(estimateHours([...oldPeriods, ...recentPeriods], 75)).toBeCloseTo(40);
  });

  it.each<[string, Period]>([
    ['plugged-in', { minutes: 120, drainedPct: 0, isPluggedIn: true }],
    ['unmonitored', { minutes: 120, drainedPct: 30, isMonitored: false }],
    ['rising', { minutes: 120, drainedPct: -5 }],
    ['backward', { minutes: -60, drainedPct: 1 }],
  ])('ignores a %s period', (_name, period) => {
    expect(estimateHours([SCREEN_ON_HOUR, period, SCREEN_OFF_HOURS])).toBeCloseTo(10);
  });

  it.each<[string, Period[]]>([
    ['no period', []],
    ['9 minutes of screen-on time', [{ ...SCREEN_ON_HOUR, minutes: 9 }, SCREEN_OFF_HOURS]],
    ['29 minutes of screen-off time', [SCREEN_ON_HOUR, { minutes: 29, drainedPct: 1 }]],
    [
      'a drain of 1%',
      [
        { ...SCREEN_ON_HOUR, drainedPct: 1 },
        { ...SCREEN_OFF_HOURS, drainedPct: 0 },
      ],
    ],
  ])('returns null for %s', (_name, periods) => {
    expect(estimateHours(periods)).toBeNull();
  });

  it('returns null when the recent periods drained nothing', () => {
    const idlePeriods = [
      { minutes: 120, drainedPct: 0, isScreenOn: true },
      { minutes: 480, drainedPct: 0 },
    ];
    expect(estimateHours([SCREEN_ON_HOUR, ...idlePeriods])).toBeNull();
  });
});
