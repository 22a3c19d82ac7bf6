import { FakePhone } from '@/dev/FakePhone';
import { readLog } from '@/dev/readLog';
import { getAppState, getComponents, getDevice, getSummary } from '@/dev/testing/phoneHelpers';

import FORMAT_1 from './samples/format-1.json';

// A sample holds what a released version stored. Never edit one: add a migration.

/** Starts the app on the sample, on a phone that is as it was when the sample was written. */
async function openFormat1() {
  const phone = new FakePhone();
  for (const [key, document] of Object.entries(FORMAT_1))
    await phone.disk.setItem(key, JSON.stringify(document));
  phone.device.setState({
    epochMs: Date.parse('2027-03-01T13:10:10Z'),
    uptimeMs: FORMAT_1.engine.data.changedAt + 10_000,
    screen: 'off',
    batteryPct: 40,
    components: { ...getComponents(phone), mobileData: 'off', cpu: 70 },
  });
  await phone.startProcess();
  return phone;
}

describe('format version 1', () => {
  it("opens with all of the user's data", async () => {
    const { settings, profiles, schedules, places, appRules, extras, widget } = FORMAT_1;
    expect(getAppState(await openFormat1())).toMatchObject({
      storageError: null,
      settings: settings.data,
      profiles: profiles.data,
      schedules: schedules.data,
      places: places.data,
      appRules: appRules.data,
      extras: extras.data,
      widget: widget.data,
    });
  });

  it('opens with the log of both keys', async () => {
    const log = await readLog(await openFormat1());
    expect(log.map(({ component, action }) => `${component} ${action}`)).toEqual([
      'bluetooth off',
      'bluetooth restored',
      'cpu lowered',
      'mobileData off',
      'bluetooth off',
      'bluetooth skipped',
    ]);
  });

  it('opens with the battery history', async () => {
    const phone = await openFormat1();
    await phone.runAction((actions) => actions.loadHistory());
    const levels = new Set(getAppState(phone).batterySamples.map((sample) => sample.batteryPct));
    expect(levels.size).toBe(41);
  });

  it('keeps its manual override', async () => {
    expect(getSummary(await openFormat1()).components.bluetooth.hasOverride).toBe(true);
  });

  it('restores what the engine had switched', async () => {
    const phone = await openFormat1();
    await phone.setCharging(true);
    await phone.advanceSeconds(60);
    expect(getDevice(phone).components).toMatchObject({ mobileData: 'on', cpu: 100 });
  });
});
