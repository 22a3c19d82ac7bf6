import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { BatterySample } from '@/types/battery';

import { buildBatteryChart } from './chart';

const NOW = new Date(2027, 0, 11, 14, 5).getTime();

function getEpochMs(hoursAgo: number): number {
  return NOW - hoursAgo * millisecondsInHour;
}

function createSample(hoursAgo: number, changes: Partial<BatterySample> = {}): BatterySample {
  return {
    epochMs: getEpochMs(hoursAgo),
    batteryPct: 80,
    isPluggedIn: false,
    isScreenOn: false,
    isMobileDataOff: false,
    isWifiOff: false,
    isMonitored: true,
    ...changes,
  };
}

describe('buildBatteryChart', () => {
  it('returns null for less than 30 minutes of history', () => {
    expect(buildBatteryChart([createSample(0.4)], NOW)).toBeNull();
  });

  it('does not count unmonitored time as history', () => {
    const samples = [createSample(10, { isMonitored: false }), createSample(0.1)];
    expect(buildBatteryChart(samples, NOW)).toBeNull();
  });

  it('extends the last level to the present', () => {
    const samples = [createSample(2, { batteryPct: 90 }), createSample(1, { batteryPct: 85 })];
    expect(buildBatteryChart(samples, NOW)?.lines).toEqual([
      [
        { epochMs: getEpochMs(2), batteryPct: 90 },
        { epochMs: getEpochMs(1), batteryPct: 85 },
        { epochMs: NOW, batteryPct: 85 },
      ],
    ]);
  });

  it('interpolates the level at the start of the 24 hours', () => {
    const samples = [createSample(26, { batteryPct: 90 }), createSample(22, { batteryPct: 70 })];
    const firstPoint = buildBatteryChart(samples, NOW)?.lines[0]?.[0];
    expect(firstPoint?.epochMs).toBe(getEpochMs(24));
    expect(firstPoint?.batteryPct).toBeCloseTo(80);
  });

  it('breaks the line over an unmonitored period', () => {
    const samples = [createSample(6), createSample(5, { isMonitored: false }), createSample(2)];
    const lineTimes = buildBatteryChart(samples, NOW)?.lines.map((line) =>
      line.map((point) => point.epochMs),
    );
    expect(lineTimes).toEqual([
      [getEpochMs(6), getEpochMs(5)],
      [getEpochMs(2), NOW],
    ]);
  });

  it('ignores samples from after the present, which a clock change leaves behind', () => {
    const chart = buildBatteryChart([createSample(1), createSample(-3)], NOW);
    expect(chart?.lines.flat().map((point) => point.epochMs)).toEqual([getEpochMs(1), NOW]);
  });

  it('reports the off periods of each radio', () => {
    const samples = [
      createSample(5, { isMobileDataOff: true }),
      createSample(4, { isMobileDataOff: true, isWifiOff: true }),
      createSample(3),
    ];
    const chart = buildBatteryChart(samples, NOW);
    expect(chart?.mobileDataOff.spans).toEqual([{ start: getEpochMs(5), end: getEpochMs(3) }]);
    expect(chart?.wifiOff.spans).toEqual([{ start: getEpochMs(4), end: getEpochMs(3) }]);
  });

  it('draws across a sync, and leaves it out of the total', () => {
    const samples = [
      createSample(2, { isMobileDataOff: true }),
      createSample(1),
      createSample(1, { epochMs: getEpochMs(1) + millisecondsInMinute, isMobileDataOff: true }),
    ];
    expect(buildBatteryChart(samples, NOW)?.mobileDataOff).toEqual({
      spans: [{ start: getEpochMs(2), end: NOW }],
      totalMs: 119 * millisecondsInMinute,
    });
  });

  it('puts a tick on every sixth local hour', () => {
    const ticks = buildBatteryChart([createSample(1)], NOW)?.ticks;
    expect(ticks?.map((tick) => new Date(tick).getHours())).toEqual([18, 0, 6, 12]);
  });
});
