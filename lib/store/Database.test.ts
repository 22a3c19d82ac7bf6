import { startPhone } from '@/dev/phoneSetup';
import { readLog } from '@/dev/readLog';
import {
  createPlace,
  createSchedule,
  getAppState,
  getComponents,
  getDevice,
  getSummary,
  readLogLines,
  startSavingPhone,
  turnScreenOff,
} from '@/dev/testing/phoneHelpers';

const NIGHT = createSchedule('night');

/** Makes the next `failureCount` calls of `methodName` on the phone's disk reject. */
function failDiskCalls(phone, methodName, failureCount) {
  const spy = jest.spyOn(phone.disk, methodName);
  for (let index = 0; index < failureCount; index += 1)
    spy.mockRejectedValueOnce(new Error('I/O error'));
}

async function restartWithStoredText(phone, key, text) {
  phone.killProcess();
  await phone.disk.setItem(key, text);
  await phone.startProcess();
}

async function restartWithFailingReads(phone) {
  phone.device.setState({ storageMode: 'readsFail' });
  await phone.restartProcess();
}

describe('a failed write', () => {
  it('is retried once without an error', async () => {
    const phone = await startPhone();
    failDiskCalls(phone, 'setItem', 1);
    await phone.runAction((actions) => actions.applyProfile('extreme'));
    expect(getAppState(phone).storageError).toBeNull();
    expect(await phone.disk.getItem('settings')).toContain('extreme');
  });

  it('is shown while the engine runs on the values in memory', async () => {
    const phone = await startPhone();
    await phone.update({ storageMode: 'writesFail' });
    await phone.runAction((actions) => actions.applyProfile('aggressive'));
    await turnScreenOff(phone);
    expect(getAppState(phone).storageError).toBe('write');
    expect(getComponents(phone).wifi).toBe('off');
  });

  it('is saved when storage recovers', async () => {
    const phone = await startPhone();
    await phone.update({ storageMode: 'writesFail' });
    await phone.runAction((actions) => actions.applyProfile('aggressive'));
    await phone.update({ storageMode: 'working' });
    await phone.restartProcess();
    expect(getAppState(phone)).toMatchObject({
      storageError: null,
      settings: { activeProfileId: 'aggressive' },
    });
  });

  it('loses and doubles no log event, however long it lasts', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    await phone.update({ storageMode: 'writesFail' });
    await turnScreenOff(phone, 24 * 3600 + 60);
    await phone.update({ storageMode: 'working' });
    await phone.restartProcess();
    expect(await readLog(phone)).toHaveLength(1 + 2 * 96);
  });

  it('leads to a notice about radios that are off, if the process dies before storage recovers', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    await phone.update({ storageMode: 'writesFail' });
    await turnScreenOff(phone);
    await phone.restartProcess();
    expect(getDevice(phone).notices.stateLost).toMatchObject({ components: ['mobileData'] });
  });
});

describe('a failed read', () => {
  it('is retried once without an error', async () => {
    const phone = await startPhone({ schedules: [NIGHT] });
    failDiskCalls(phone, 'getItem', 1);
    await phone.restartProcess();
    expect(getAppState(phone)).toMatchObject({ storageError: null, schedules: [NIGHT] });
  });

  it('is shown while the app runs on defaults', async () => {
    const phone = await startPhone({ profileId: 'extreme' });
    await restartWithFailingReads(phone);
    expect(getAppState(phone)).toMatchObject({
      isReady: true,
      storageError: 'read',
      settings: { activeProfileId: 'default' },
    });
  });

  it('never leads to a write over the unread value', async () => {
    const phone = await startPhone({ schedules: [NIGHT], logEventCount: 10 });
    const storedValues = new Map(phone.disk.values);
    await restartWithFailingReads(phone);
    await phone.runAction((actions) => actions.saveSchedule(createSchedule('interval'), ['wifi']));
    await turnScreenOff(phone, 24 * 3600);
    expect(phone.disk.values).toEqual(storedValues);
  });

  it('ends with both the stored data and the edits made meanwhile', async () => {
    const phone = await startPhone({ tier: 'plus', places: [createPlace('home')] });
    await restartWithFailingReads(phone);
    await phone.runAction((actions) => actions.applyProfile('extreme'));
    await phone.runAction((actions) => actions.savePlace(createPlace('office')));
    await phone.update({ storageMode: 'working' });
    await phone.restartProcess();
    expect(getAppState(phone)).toMatchObject({
      settings: { tier: 'plus', activeProfileId: 'extreme' },
      places: [{ id: 'home' }, { id: 'office' }],
    });
  });

  it('ends with the restore of what the engine had turned off before it', async () => {
    const phone = await startSavingPhone();
    await restartWithFailingReads(phone);
    await phone.setScreenState('unlocked');
    await phone.update({ storageMode: 'working' });
    expect(getComponents(phone)).toMatchObject({ mobileData: 'on', wifi: 'on', cpu: 100 });
  });

  it('of the log ends with the old events before the new ones', async () => {
    const phone = await startPhone({ profileId: 'balanced', logEventCount: 2 });
    await phone.update({ storageMode: 'readsFail' });
    await turnScreenOff(phone);
    await readLog(phone);
    await phone.update({ storageMode: 'working' });
    expect((await readLog(phone)).map((event) => event.component)).toEqual([
      'bluetooth',
      'bluetooth',
      'mobileData',
    ]);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":[{"id":"nig'],
  ['a newer format version', JSON.stringify({ version: 2, data: [NIGHT] })],
  ['a value of another type', JSON.stringify({ version: 1, data: 7 })],
])('a stored value with %s', (_name, text) => {
  it('is copied to a backup key before writing resumes', async () => {
    const phone = await startPhone();
    await restartWithStoredText(phone, 'schedules', text);
    await phone.runAction((actions) => actions.saveSchedule(NIGHT, ['wifi']));
    expect(await phone.disk.getItem('schedules.backup.1')).toBe(text);
    expect(await phone.disk.getItem('schedules')).toContain('"version":1');
  });

  it('stays in its key while the backup cannot be written', async () => {
    const phone = await startPhone();
    const setItem = phone.disk.setItem.bind(phone.disk);
    jest
      .spyOn(phone.disk, 'setItem')
      .mockImplementation((key, value) =>
        key.includes('backup') ? Promise.reject(new Error('I/O error')) : setItem(key, value),
      );
    await restartWithStoredText(phone, 'schedules', text);
    await phone.runAction((actions) => actions.saveSchedule(NIGHT, ['wifi']));
    expect(await phone.disk.getItem('schedules')).toBe(text);
  });
});

it("tells the user about each radio that is off when the engine's key is missing", async () => {
  const phone = await startSavingPhone({ profileId: 'balanced' });
  phone.killProcess();
  await phone.disk.removeItem('engine');
  await phone.startProcess();
  expect(getDevice(phone).notices.stateLost).toMatchObject({ components: ['mobileData'] });
});

it('reports no lost state on a first launch with a radio off', async () => {
  expect(getDevice(await startPhone({ components: { wifi: 'off' } })).notices).toEqual({});
});

describe('corruption', () => {
  it('of one record keeps the rest of its collection', async () => {
    const phone = await startPhone();
    await restartWithStoredText(
      phone,
      'schedules',
      JSON.stringify({ version: 1, data: [{ id: 'broken' }, NIGHT] }),
    );
    expect(getAppState(phone).schedules).toEqual([NIGHT]);
  });

  it('of one setting keeps the others', async () => {
    const phone = await startPhone({ tier: 'plus', profileId: 'extreme' });
    const text = (await phone.disk.getItem('settings')).replace('"extreme"', '"unknown"');
    await restartWithStoredText(phone, 'settings', text);
    expect(getAppState(phone).settings).toMatchObject({ tier: 'plus', activeProfileId: 'default' });
  });

  it('does not replace an earlier backup', async () => {
    const phone = await startPhone();
    await restartWithStoredText(phone, 'places', 'first');
    await restartWithStoredText(phone, 'places', 'second');
    expect(Object.fromEntries(phone.disk.values)).toMatchObject({
      'places.backup.1': 'first',
      'places.backup.2': 'second',
    });
  });

  it('is reported across restarts until the user dismisses it', async () => {
    const phone = await startPhone();
    await restartWithStoredText(phone, 'places', 'invalid');
    await phone.restartProcess();
    expect(getAppState(phone).storageError).toBe('corrupt');
    await phone.runAction((actions) => actions.retryStorage());
    expect(getAppState(phone).storageError).toBeNull();
  });

  it("of a rule's only interval does not end its syncs", async () => {
    const phone = await startPhone();
    await phone.runAction((actions) => actions.saveSchedule(createSchedule('interval'), ['wifi']));
    await restartWithStoredText(phone, 'schedules', 'invalid');
    await turnScreenOff(phone, 910);
    expect(await readLogLines(phone, 'wifi')).toContain('sync/sync window');
  });

  it("of the engine's state tells the user about each radio that is off", async () => {
    const phone = await startSavingPhone({ profileId: 'balanced' });
    await restartWithStoredText(phone, 'engine', 'invalid');
    expect(getDevice(phone).notices.stateLost).toMatchObject({ components: ['mobileData'] });
  });

  it("of the engine's state is no longer reported for a radio that is on again", async () => {
    const phone = await startSavingPhone();
    await restartWithStoredText(phone, 'engine', 'invalid');
    await phone.applyManualChange({ wifi: 'on' });
    expect(getSummary(phone).unexplainedOffRadios).toEqual(['mobileData', 'bluetooth']);
  });
});
