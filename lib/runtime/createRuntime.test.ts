import { startPhone } from '@/dev/phoneSetup';
import {
  createSchedule,
  getAppState,
  getComponents,
  getDevice,
  readLogLines,
  startSavingPhone,
  turnScreenOff,
} from '@/dev/testing/phoneHelpers';

describe('idle hours', () => {
  it.each([
    ['default', 0],
    ['balanced', 8],
  ])('on %s cost %d alarms an hour', async (profileId, expectedCount) => {
    const phone = await startSavingPhone({ profileId });
    const { alarmCount } = getDevice(phone);
    await phone.advanceSeconds(8 * 3600);
    expect((getDevice(phone).alarmCount - alarmCount) / 8).toBe(expectedCount);
  });

  it('cost no write for a pass that changes nothing', async () => {
    const phone = await startSavingPhone();
    const { writtenByteCount } = getDevice(phone);
    await phone.advanceSeconds(60);
    await phone.update({ transferredByteCount: 5000 });
    expect(getDevice(phone).writtenByteCount).toBe(writtenByteCount);
  });
});

it('stores the pending command before it sends it', async () => {
  const phone = await startPhone({ profileId: 'balanced' });
  let storedText = '';
  phone.onServiceCall = (methodName) => {
    if (methodName === 'sendCommand') storedText = phone.disk.values.get('engine');
  };
  await turnScreenOff(phone);
  expect(JSON.parse(storedText).data.state.components.mobileData.pendingCommand).toMatchObject({
    state: 'off',
  });
});

it.each(['readSnapshots', 'setItem', 'sendCommand'])(
  'loses neither an edit nor the pass that is in %s',
  async (editPoint) => {
    const phone = await startPhone({ profileId: 'balanced' });
    await turnScreenOff(phone, 29);
    phone.onServiceCall = (methodName) => {
      if (methodName !== editPoint) return;
      phone.onServiceCall = null;
      phone.app.process.trackTask(
        phone.app.runtime.actions.saveSchedule(createSchedule('night'), ['wifi']),
      );
    };
    await phone.advanceSeconds(1);
    await phone.restartProcess();
    expect(getAppState(phone).schedules).toHaveLength(1);
    expect(await readLogLines(phone, 'mobileData')).toEqual(['off/screen-off']);
  },
);

it('does not take a snapshot that is delivered twice for a manual change', async () => {
  const phone = await startPhone({ profileId: 'balanced' });
  const { currentSnapshot: oldSnapshot } = await phone.app.system.readSnapshots();
  await turnScreenOff(phone);
  const batch = await phone.app.system.readSnapshots();
  jest
    .spyOn(phone.app.system, 'readSnapshots')
    .mockResolvedValueOnce({ ...batch, queuedSnapshots: [oldSnapshot] });
  await phone.update({});
  expect(await readLogLines(phone, 'mobileData')).toEqual(['off/screen-off']);
});

it("follows the widget's switch, and stores it in the settings", async () => {
  const phone = await startSavingPhone();
  await phone.update({ isEngineEnabled: false });
  expect(await phone.disk.getItem('settings')).toContain('"engineEnabled":false');
  expect(getComponents(phone).wifi).toBe('on');
});

it('tells the widget the profile and the status', async () => {
  const phone = await startPhone({ profileId: 'balanced', batteryPct: 10 });
  expect(getDevice(phone).hostState).toMatchObject({
    profileName: 'Balanced',
    statusText: 'Saving · low battery',
  });
});

describe('a failing service', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  it.each(['setAlarm', 'publishHostState'])(
    'in %s does not hold back a restore',
    async (methodName) => {
      const phone = await startSavingPhone();
      jest.spyOn(phone.app.system, methodName).mockRejectedValue(new Error('Native failure'));
      await phone.setScreenState('unlocked');
      expect(getComponents(phone).wifi).toBe('on');
    },
  );

  it('in setAlarm is tried again by the next pass', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    jest.spyOn(phone.app.system, 'setAlarm').mockRejectedValueOnce(new Error('Native failure'));
    await phone.setScreenState('off');
    await phone.setBatteryPct(79);
    expect(getDevice(phone).alarmAt).not.toBeNull();
  });

  it('in readSnapshots does not lose the alarm that it interrupts once', async () => {
    const phone = await startSavingPhone({ profileId: 'balanced' });
    jest
      .spyOn(phone.app.system, 'readSnapshots')
      .mockRejectedValueOnce(new Error('Native failure'));
    await phone.advanceSeconds(790);
    expect(getComponents(phone).mobileData).toBe('on');
  });

  it('in readSnapshots does not keep an edit from storage', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.app.system, 'readSnapshots').mockRejectedValue(new Error('Native failure'));
    await phone.runAction((actions) => actions.applyProfile('extreme'));
    expect(await phone.disk.getItem('settings')).toContain('extreme');
  });
});
