import { startPhone } from '@/dev/phoneSetup';
import {
  createPlace,
  createSchedule,
  getComponents,
  getDevice,
  getSummary,
  linkDataTo,
  MAPS_APP,
  readLogLines,
  startSavingPhone,
  turnScreenOff,
} from '@/dev/testing/phoneHelpers';

const WITH_HOME = { tier: 'ultimate', places: [createPlace('home')] };

describe('row 1, manual override', () => {
  it('outranks a blocked app', async () => {
    const phone = await startPhone({
      tier: 'ultimate',
      appRules: [{ ...MAPS_APP, mode: 'block' }],
    });
    await phone.setForegroundApp(MAPS_APP.packageId);
    await phone.applyManualChange({ wifi: 'on' });
    await phone.advanceSeconds(600);
    expect(getComponents(phone)).toMatchObject({ wifi: 'on', mobileData: 'off' });
  });
});

describe('row 2, not managed', () => {
  it('restores when the master switch is turned off', async () => {
    const phone = await startSavingPhone();
    await phone.runAction((actions) => actions.setEngineEnabled(false));
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/screen-off', 'restored/stopped']);
  });

  it('restores a component whose rule is disabled', async () => {
    const phone = await startSavingPhone();
    await phone.runAction((actions) => actions.applyProfile('default'));
    expect(await readLogLines(phone, 'cpu')).toEqual([
      'lowered/screen-off',
      'restored/rule changed',
    ]);
  });

  it('restores while the system has paused the service', async () => {
    const phone = await startPhone({ batteryPct: 10, device: { isAppOpen: true } });
    await phone.update({ isServiceKilled: true });
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/low battery', 'restored/paused']);
  });

  it('restores before the phone shuts down', async () => {
    const phone = await startSavingPhone();
    await phone.update({ isShuttingDown: true });
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/screen-off', 'restored/shutdown']);
  });
});

describe('row 3, charger', () => {
  it('outranks a place', async () => {
    const phone = await startPhone(WITH_HOME);
    await phone.setPlacePosition('home', false);
    await phone.setCharging(true);
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/place exit', 'restored/charging']);
  });
});

describe('row 4, app rule', () => {
  it('allows the connection above a place', async () => {
    const phone = await startPhone({ ...WITH_HOME, appRules: [{ ...MAPS_APP, mode: 'allow' }] });
    await phone.setPlacePosition('home', false);
    await phone.setForegroundApp(MAPS_APP.packageId);
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/place exit', 'on/app allowed']);
  });

  it('blocks the connection only while the app is open', async () => {
    const phone = await startPhone({
      tier: 'ultimate',
      appRules: [{ ...MAPS_APP, mode: 'block' }],
    });
    await phone.setForegroundApp(MAPS_APP.packageId);
    await phone.setForegroundApp(null);
    expect(await readLogLines(phone, 'mobileData')).toEqual([
      'off/app blocked',
      'restored/app closed',
    ]);
  });

  it('does not apply behind the lock screen', async () => {
    const phone = await startPhone({
      tier: 'ultimate',
      appRules: [{ ...MAPS_APP, mode: 'block' }],
    });
    await phone.update({ foregroundPackageId: MAPS_APP.packageId, screen: 'locked' });
    expect(getDevice(phone).commandCount).toBe(0);
  });
});

describe('row 5, place', () => {
  it('outranks low battery', async () => {
    const phone = await startPhone({ ...WITH_HOME, batteryPct: 10 });
    await phone.setPlacePosition('home', true);
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/low battery', 'on/place enter']);
  });
});

describe('row 6, low battery', () => {
  it('begins at the threshold and ends 5 points above it', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    const wifiStates = [];
    for (const batteryPct of [21, 20, 24, 25]) {
      await phone.setBatteryPct(batteryPct);
      wifiStates.push(getComponents(phone).wifi);
    }
    expect(wifiStates).toEqual(['on', 'off', 'off', 'on']);
  });

  it('opens sync windows with the screen on', async () => {
    const phone = await startPhone({ profileId: 'balanced', batteryPct: 10 });
    await phone.advanceSeconds(960);
    expect(await readLogLines(phone, 'wifi')).toEqual([
      'off/low battery',
      'sync/sync window',
      'off/sync ended',
    ]);
  });

  it('outranks a peak window', async () => {
    const phone = await startSavingPhone({ ...linkDataTo(createSchedule('peak')), batteryPct: 10 });
    expect(getComponents(phone).mobileData).toBe('off');
  });

  it('is evaluated afresh after a stop', async () => {
    const phone = await startPhone({ profileId: 'balanced', batteryPct: 19 });
    await phone.update({ isEngineEnabled: false });
    await phone.setBatteryPct(23);
    await phone.update({ isEngineEnabled: true });
    expect(getComponents(phone).wifi).toBe('on');
  });

  it('ends when the threshold is lowered below the battery level', async () => {
    const phone = await startPhone({ profileId: 'balanced', batteryPct: 19 });
    await phone.runAction((actions) => actions.applyProfile('default'));
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/low battery', 'restored/rule changed']);
  });
});

describe('row 7, linked schedule', () => {
  it('keeps the connection through a peak window', async () => {
    const phone = await startPhone({
      ...linkDataTo(createSchedule('peak')),
      startAt: '2027-03-01T08:00:00Z',
    });
    await turnScreenOff(phone, 6 * 3600);
    expect(await readLogLines(phone, 'mobileData')).toEqual([
      'off/screen-off',
      'on/peak',
      'off/screen-off',
    ]);
  });

  it('disconnects for a night window, whatever the screen-off action', async () => {
    const phone = await startPhone({
      startAt: '2027-03-01T22:00:00Z',
      schedules: [createSchedule('night')],
      rules: { mobileData: { scheduleIds: ['night'] } },
    });
    await turnScreenOff(phone, 10 * 3600);
    expect(await readLogLines(phone, 'mobileData')).toEqual(['off/night', 'restored/night ended']);
  });

  it('prefers a peak window to a night window', async () => {
    const night = createSchedule('night', { startTime: '11:00', endTime: '14:00' });
    const phone = await startSavingPhone(linkDataTo(night, createSchedule('peak')));
    expect(getComponents(phone).mobileData).toBe('on');
  });
});

describe('row 8, screen off', () => {
  it('acts after 30 s', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    await turnScreenOff(phone, 29);
    expect(getComponents(phone).mobileData).toBe('on');
    await phone.advanceSeconds(1);
    expect(getComponents(phone).mobileData).toBe('off');
  });

  it('counts a lit lock screen as screen on', async () => {
    const phone = await startSavingPhone();
    await phone.setScreenState('locked');
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/screen-off', 'restored/screen-on']);
  });
});

describe('row 9, WiFi without a network', () => {
  const OUT_OF_RANGE = { device: { wifiNetworkInRange: null } };

  it('turns WiFi off until the next unlock', async () => {
    const phone = await startPhone(OUT_OF_RANGE);
    await turnScreenOff(phone, 900);
    await phone.setScreenState('locked');
    expect(getComponents(phone).wifi).toBe('off');
    await phone.setScreenState('unlocked');
    expect(getComponents(phone).wifi).toBe('on');
  });

  it('restarts its timer at a connection', async () => {
    const phone = await startPhone(OUT_OF_RANGE);
    await phone.advanceSeconds(800);
    await phone.update({ wifiNetworkInRange: 'Home' });
    await phone.update({ wifiNetworkInRange: null });
    await phone.advanceSeconds(800);
    expect(getComponents(phone).wifi).toBe('on');
  });

  it('stays on when it finds a network in a sync that opens anyway', async () => {
    const phone = await startPhone({ ...OUT_OF_RANGE, profileId: 'balanced' });
    await turnScreenOff(phone, 700);
    await phone.update({ wifiNetworkInRange: 'Home' });
    await phone.advanceSeconds(400);
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/no network', 'sync/sync window']);
  });

  it('sets no alarm for a sync of its own', async () => {
    const phone = await startPhone(OUT_OF_RANGE);
    await turnScreenOff(phone, 900);
    expect(getDevice(phone).alarmAt).toBeNull();
  });
});

describe('row 10, Extras', () => {
  it('yields to a rule', async () => {
    const phone = await startPhone({
      profileId: 'extreme',
      tier: 'plus',
      batteryPct: 35,
      extras: { brightnessMode: 'batteryLevel' },
    });
    expect(await readLogLines(phone, 'brightness')).toEqual(['lowered/low battery']);
  });
});

describe('row 11, no rule', () => {
  it('logs the condition that ended last, not the one that caused the switch', async () => {
    const phone = await startSavingPhone();
    await phone.setBatteryPct(20);
    await phone.setScreenState('unlocked');
    await phone.setBatteryPct(30);
    expect(await readLogLines(phone, 'wifi')).toEqual([
      'off/screen-off',
      'restored/battery recovered',
    ]);
  });
});

describe('the engine status', () => {
  it('follows the screen, the sync windows, the charger and the master switch', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    const statuses = [getSummary(phone).status];
    for (const change of [
      () => phone.setScreenState('off'),
      () => phone.advanceSeconds(900),
      () => phone.advanceSeconds(60),
      () => phone.setCharging(true),
      () => phone.update({ isEngineEnabled: false }),
    ]) {
      await change();
      statuses.push(getSummary(phone).status);
    }
    expect(statuses).toEqual([
      'monitoring',
      'saving',
      'syncing',
      'saving',
      'monitoring',
      'stopped',
    ]);
  });
});
