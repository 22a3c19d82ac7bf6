import { startPhone } from '@/dev/phoneSetup';
import { getComponents, getDevice, readLogLines, turnScreenOff } from '@/dev/testing/phoneHelpers';

describe('smart brightness', () => {
  const BY_BATTERY = { tier: 'plus', extras: { brightnessMode: 'batteryLevel' } };

  it.each([
    [51, 80],
    [50, 60],
    [31, 60],
    [30, 40],
  ])('at %d%% battery turns level 80 into %d', async (batteryPct, expectedLevel) => {
    const phone = await startPhone(BY_BATTERY);
    await phone.setBatteryPct(batteryPct);
    expect(getComponents(phone).brightness.level).toBe(expectedLevel);
  });

  it('dims between its two times', async () => {
    const phone = await startPhone({ tier: 'plus', extras: { brightnessMode: 'time' } });
    await phone.advanceSeconds(24 * 3600);
    expect(await readLogLines(phone, 'brightness')).toEqual([
      'lowered/time',
      'restored/night ended',
    ]);
  });

  it('leaves a level that the user set', async () => {
    const phone = await startPhone({ ...BY_BATTERY, batteryPct: 45 });
    await phone.applyManualChange({ brightness: { level: 90, isAdaptive: false } });
    await phone.setBatteryPct(25);
    expect(getComponents(phone).brightness.level).toBe(90);
  });

  it('does nothing without its permission', async () => {
    const phone = await startPhone(BY_BATTERY);
    await phone.setPermissions({ writeSettings: 'denied' });
    await phone.setBatteryPct(25);
    expect(await readLogLines(phone, 'brightness')).toEqual([]);
  });
});

it('caps the idle CPU while the screen is off, under a profile without a CPU rule', async () => {
  const phone = await startPhone({ extras: { cpuIdleCapPct: 70 } });
  await phone.setScreenState('off');
  await phone.setScreenState('unlocked');
  expect(await readLogLines(phone, 'cpu')).toEqual(['lowered/idle', 'restored/screen-on']);
});

describe('Bluetooth auto-off', () => {
  async function disconnectDevice(extras = {}, tier = 'ultimate') {
    const phone = await startPhone({ tier, extras: { bluetoothAutoOffMinutes: 5, ...extras } });
    await phone.setInhibitors({ bluetoothDevice: true });
    await phone.setInhibitors({ bluetoothDevice: false });
    return phone;
  }

  it('turns Bluetooth off the set time after the last device disconnects', async () => {
    const phone = await disconnectDevice();
    await phone.advanceSeconds(299);
    expect(await readLogLines(phone, 'bluetooth')).toEqual([]);
    await phone.advanceSeconds(1);
    expect(await readLogLines(phone, 'bluetooth')).toEqual(['off/device disconnected']);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'restores at the next unlock, and with reconnect %s connects %d times',
    async (bluetoothReconnect, expectedCount) => {
      const phone = await disconnectDevice({ bluetoothReconnect });
      await turnScreenOff(phone, 600);
      await phone.setScreenState('unlocked');
      expect(getDevice(phone)).toMatchObject({
        components: { bluetooth: 'on' },
        bluetoothReconnectCount: expectedCount,
      });
    },
  );

  it('leaves on Bluetooth that the user turned on again', async () => {
    const phone = await disconnectDevice();
    await phone.advanceSeconds(300);
    await phone.applyManualChange({ bluetooth: 'on' });
    await turnScreenOff(phone, 600);
    await phone.setScreenState('unlocked');
    await phone.advanceSeconds(600);
    expect(getComponents(phone).bluetooth).toBe('on');
  });

  it('needs Ultimate', async () => {
    const phone = await disconnectDevice({}, 'plus');
    await phone.advanceSeconds(600);
    expect(getComponents(phone).bluetooth).toBe('on');
  });
});
