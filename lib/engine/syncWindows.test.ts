import { startPhone } from '@/dev/phoneSetup';
import { readLog } from '@/dev/readLog';
import {
  createSchedule,
  getComponents,
  getDevice,
  getSummary,
  linkDataTo,
  readLogLines,
  startSavingPhone,
  turnScreenOff,
} from '@/dev/testing/phoneHelpers';

async function readEventTimes(phone, reason) {
  const events = (await readLog(phone)).filter(
    (event) => event.component === 'mobileData' && event.reason === reason,
  );
  return events.map((event) => event.at.slice(11, 19));
}

describe('an interval', () => {
  it('syncs on a grid that starts when saving began', async () => {
    const phone = await startPhone({ profileId: 'balanced', startAt: '2027-03-01T12:07:00Z' });
    await turnScreenOff(phone, 1900);
    expect(await readEventTimes(phone, 'sync window')).toEqual(['12:22:00', '12:37:00']);
  });

  it('syncs only within its hours', async () => {
    const phone = await startPhone(
      linkDataTo(createSchedule('interval', { startTime: '14:10', endTime: '14:45' })),
    );
    await turnScreenOff(phone, 6 * 3600);
    expect(await readEventTimes(phone, 'sync window')).toEqual(['14:15:00', '14:30:00']);
  });

  it('sets one alarm for its next day when today is not one of its days', async () => {
    const phone = await startPhone(linkDataTo(createSchedule('interval', { days: [6] })));
    await turnScreenOff(phone);
    expect(getSummary(phone).nextScheduledEvent).toEqual({
      type: 'sync',
      epochMs: Date.parse('2027-03-06T00:00:00Z'),
    });
  });

  it('gives a late alarm its full sync', async () => {
    const phone = await startSavingPhone({ profileId: 'balanced' });
    await phone.update({ alarmDelayMs: 300_000 });
    await phone.advanceSeconds(1080);
    await phone.update({ alarmDelayMs: 0 });
    await phone.advanceSeconds(100);
    expect(await readEventTimes(phone, 'sync ended')).toEqual(['12:21:00']);
  });

  it('opens no sync when the alarm comes after its hours', async () => {
    const phone = await startSavingPhone(
      linkDataTo(createSchedule('interval', { startTime: '12:00', endTime: '13:00' })),
    );
    await phone.update({ alarmDelayMs: 3_600_000 });
    await phone.advanceSeconds(7200);
    expect(await readEventTimes(phone, 'sync window')).toEqual([]);
  });

  it('does not replay the syncs that a dead process missed', async () => {
    const phone = await startSavingPhone({ profileId: 'balanced' });
    phone.killProcess();
    await phone.advanceSeconds(7200);
    await phone.startProcess();
    await phone.advanceSeconds(600);
    expect(await readEventTimes(phone, 'sync window')).toEqual(['14:02:00']);
  });

  it('is not delayed when the clock is set back', async () => {
    const phone = await startSavingPhone({ profileId: 'balanced' });
    await phone.update({ epochMs: Date.parse('2027-02-01T00:00:00Z') });
    await phone.advanceSeconds(780);
    expect(getComponents(phone).mobileData).toBe('on');
  });

  it('neither toggles nor sets an alarm between back-to-back windows', async () => {
    const phone = await startPhone(
      linkDataTo(createSchedule('interval', { intervalMinutes: 10, syncSeconds: 600 })),
    );
    await turnScreenOff(phone, 48 * 3600);
    expect(getDevice(phone)).toMatchObject({ commandCount: 2, alarmCount: 2 });
  });

  it('merges with an overlapping window of another interval', async () => {
    const phone = await startPhone(
      linkDataTo(
        createSchedule('interval', { id: 'first', intervalMinutes: 15, syncSeconds: 120 }),
        createSchedule('interval', { id: 'second', intervalMinutes: 16, syncSeconds: 120 }),
      ),
    );
    await turnScreenOff(phone, 1200);
    expect(await readEventTimes(phone, 'sync ended')).toEqual(['12:18:00']);
  });

  it('sets no alarm for a radio that the user keeps off', async () => {
    const phone = await startSavingPhone({
      profileId: 'balanced',
      components: { mobileData: 'off' },
    });
    expect(getDevice(phone)).toMatchObject({ alarmAt: null, alarmCount: 0 });
  });

  it('does not apply to a component that needs the user', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    await phone.setCommandModes({ mobileData: 'blocked' });
    await turnScreenOff(phone);
    await phone.applyManualChange({ mobileData: 'off' });
    await phone.advanceSeconds(3600);
    expect(await readLogLines(phone, 'mobileData')).toEqual([
      'skipped/needs user',
      'off/screen-off',
    ]);
  });

  it('logs "screen-off" for the first switch-off after an unlock during a sync', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    await turnScreenOff(phone, 910);
    await phone.setScreenState('unlocked');
    await turnScreenOff(phone);
    expect((await readLogLines(phone, 'mobileData')).at(-1)).toBe('off/screen-off');
  });
});

describe('a night window', () => {
  const AT_NIGHT = { startAt: '2027-03-01T23:10:00Z' };

  it('suppresses syncs and their alarms until its end', async () => {
    const phone = await startPhone({
      ...linkDataTo(createSchedule('interval'), createSchedule('night')),
      ...AT_NIGHT,
    });
    await turnScreenOff(phone, 8 * 3600);
    expect(await readEventTimes(phone, 'sync window')).toEqual(['07:10:00']);
    expect(getDevice(phone).alarmCount).toBe(2);
  });

  it('lets low battery sync where a peak window covers it', async () => {
    const peak = createSchedule('peak', { startTime: '02:00', endTime: '02:20' });
    const setup = linkDataTo(createSchedule('interval'), createSchedule('night'), peak);
    const phone = await startPhone({ ...setup, ...AT_NIGHT, batteryPct: 10 });
    await phone.advanceSeconds(6 * 3600);
    expect(await readEventTimes(phone, 'sync window')).toEqual(['02:10:00']);
  });

  it('waits for the screen-off delay', async () => {
    const phone = await startPhone({ ...linkDataTo(createSchedule('night')), ...AT_NIGHT });
    await turnScreenOff(phone);
    expect(await readEventTimes(phone, 'night')).toEqual(['23:10:30']);
  });

  it.each([
    ['Saturday', '2027-03-06T02:00:00Z', 'off/night'],
    ['Friday', '2027-03-05T02:00:00Z', 'off/screen-off'],
  ])('of Friday is decided by its start day on %s morning', async (_day, startAt, expectedLine) => {
    const phone = await startSavingPhone({
      ...linkDataTo(createSchedule('night', { days: [5] })),
      startAt,
    });
    expect(await readLogLines(phone, 'mobileData')).toEqual([expectedLine]);
  });

  it('is derived again after a clock change', async () => {
    const phone = await startSavingPhone({
      profileId: 'default',
      schedules: [createSchedule('night')],
      rules: { mobileData: { scheduleIds: ['night'] } },
    });
    await phone.update({ epochMs: Date.parse('2027-03-01T23:30:00Z') });
    expect(getComponents(phone).mobileData).toBe('off');
  });

  it('is the next scheduled event while the screen is on', async () => {
    const phone = await startPhone(linkDataTo(createSchedule('night')));
    expect(getSummary(phone).nextScheduledEvent).toEqual({
      type: 'nightStart',
      epochMs: Date.parse('2027-03-01T23:00:00Z'),
    });
  });
});
