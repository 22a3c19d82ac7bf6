import { startPhone } from '@/dev/phoneSetup';
import { readLog } from '@/dev/readLog';
import { getAppState, getDevice, turnScreenOff } from '@/dev/testing/phoneHelpers';

const DAY_SECONDS = 24 * 3600;

it('caps the log at 5,000 events and drops the oldest first', async () => {
  const phone = await startPhone({ profileId: 'balanced', logEventCount: 5000 });
  const oldLog = await readLog(phone);
  await turnScreenOff(phone);
  expect(await readLog(phone)).toEqual([
    ...oldLog.slice(1),
    expect.objectContaining({ component: 'mobileData' }),
  ]);
});

it('caps the stored log too', async () => {
  const phone = await startPhone({ profileId: 'balanced', logEventCount: 5000 });
  await turnScreenOff(phone, DAY_SECONDS);
  expect(JSON.parse(await phone.disk.getItem('log')).data).toHaveLength(5000);
});

it('logs a switch with its time and battery level', async () => {
  const phone = await startPhone({ profileId: 'balanced', batteryPct: 64 });
  await turnScreenOff(phone);
  await phone.restartProcess();
  expect(await readLog(phone)).toEqual([
    {
      id: expect.any(String),
      at: '2027-03-01T12:00:30.000Z',
      component: 'mobileData',
      action: 'off',
      reason: 'screen-off',
      batteryPct: 64,
    },
  ]);
});

it('does not read the log between a background start and the first command', async () => {
  const phone = await startPhone({ profileId: 'balanced', logEventCount: 5000 });
  phone.killProcess();
  await phone.setBatteryPct(10);
  const getItem = jest.spyOn(phone.disk, 'getItem');
  await phone.startProcess();
  expect(getDevice(phone).commandCount).toBeGreaterThan(0);
  expect(getItem).not.toHaveBeenCalledWith('log');
});

it('keeps the events that follow a clear', async () => {
  const phone = await startPhone({ profileId: 'balanced', logEventCount: 100 });
  await phone.runAction((actions) => actions.clearLog());
  await turnScreenOff(phone);
  await phone.restartProcess();
  expect(await readLog(phone)).toHaveLength(1);
});

describe('the battery history', () => {
  async function readSamples(phone) {
    await phone.restartProcess();
    await phone.runAction((actions) => actions.loadHistory());
    return getAppState(phone).batterySamples;
  }

  it('has a sample for each change of the level, the screen or a radio', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    await phone.advanceSeconds(60);
    await turnScreenOff(phone);
    await phone.setBatteryPct(79);
    expect(await readSamples(phone)).toMatchObject([
      { batteryPct: 80, isScreenOn: true, isMobileDataOff: false },
      { batteryPct: 80, isScreenOn: false, isMobileDataOff: false },
      { batteryPct: 80, isScreenOn: false, isMobileDataOff: true },
      { batteryPct: 79, isScreenOn: false, isMobileDataOff: true },
    ]);
  });

  it('keeps 48 hours', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    await turnScreenOff(phone, 4 * DAY_SECONDS);
    const samples = await readSamples(phone);
    expect((samples.at(-1).epochMs - samples[0].epochMs) / 3_600_000).toBeCloseTo(48, 0);
  });

  it('stays in time order when the clock is set back', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    await turnScreenOff(phone, DAY_SECONDS);
    await phone.update({ epochMs: getDevice(phone).epochMs - 20 * 3_600_000 });
    const times = (await readSamples(phone)).map((sample) => sample.epochMs);
    expect(times).toEqual(times.toSorted((first, second) => first - second));
  });
});
