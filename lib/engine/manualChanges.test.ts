import { startPhone } from '@/dev/phoneSetup';
import {
  getComponents,
  getDevice,
  getSummary,
  readLogLines,
  startSavingPhone,
  turnScreenOff,
} from '@/dev/testing/phoneHelpers';

describe("the engine's own change", () => {
  it('is not logged as manual when the command is slow', async () => {
    const phone = await startSavingPhone({ device: { commandLatencyMs: 20_000 } });
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/screen-off']);
  });

  it('is not logged as manual when a restarted process sees it hours later', async () => {
    const phone = await startPhone({ profileId: 'aggressive', device: { commandLatencyMs: 5000 } });
    await turnScreenOff(phone, 31);
    phone.killProcess();
    await phone.advanceSeconds(7300);
    await phone.startProcess();
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/screen-off']);
  });

  it('includes the switch that a "needs user" request asked for, so the baseline stays', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    await phone.setCommandModes({ wifi: 'blocked' });
    await phone.setBatteryPct(19);
    await phone.applyManualChange({ wifi: 'off' });
    await phone.setCharging(true);
    expect(getSummary(phone).components.wifi.userRequest).toEqual({ state: 'on', isRestore: true });
  });
});

describe('any other change', () => {
  it('is logged as manual once', async () => {
    const phone = await startSavingPhone();
    await phone.applyManualChange({ wifi: 'on' });
    await phone.advanceSeconds(7200);
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/screen-off', 'skipped/manual']);
  });

  it('becomes the state that later restores return to', async () => {
    const phone = await startPhone({ profileId: 'aggressive' });
    await phone.applyManualChange({ wifi: 'off' });
    for (let cycle = 0; cycle < 2; cycle += 1) {
      await turnScreenOff(phone, 3600);
      await phone.setScreenState('unlocked');
    }
    expect(getComponents(phone).wifi).toBe('off');
  });

  it('is seen even when the user undoes it before the next pass', async () => {
    const phone = await startPhone({ profileId: 'aggressive' });
    await Promise.all([
      phone.applyManualChange({ wifi: 'off' }),
      phone.applyManualChange({ wifi: 'on' }),
    ]);
    expect(getSummary(phone).components.wifi.hasOverride).toBe(true);
  });

  it('is not raced by a command while the radio is in transition', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    await phone.update({ transitionalComponents: ['wifi'], batteryPct: 10 });
    expect(phone.app.system.commands.map(({ component }) => component)).not.toContain('wifi');
  });

  it('is logged once for a run of brightness changes', async () => {
    const phone = await startPhone({ profileId: 'aggressive', tier: 'plus' });
    for (const level of [70, 60, 50]) {
      await phone.applyManualChange({ brightness: { level, isAdaptive: false } });
    }
    expect(await readLogLines(phone, 'brightness')).toEqual(['skipped/manual']);
  });

  it('does not include a level that adaptive brightness sets', async () => {
    const components = { brightness: { level: 80, isAdaptive: true } };
    const phone = await startPhone({ profileId: 'aggressive', tier: 'plus', components });
    await phone.applyManualChange({ brightness: { level: 30, isAdaptive: true } });
    expect(await readLogLines(phone, 'brightness')).toEqual([]);
  });
});

describe('an override', () => {
  async function startOverriddenPhone(setup = {}) {
    const phone = await startSavingPhone(setup);
    await phone.applyManualChange({ wifi: 'on' });
    return phone;
  }

  it('ends at the first unlock after the screen has been off', async () => {
    const phone = await startOverriddenPhone();
    await phone.setScreenState('unlocked');
    await turnScreenOff(phone);
    expect(getComponents(phone).wifi).toBe('off');
  });

  it('does not end when a notification lights the lock screen', async () => {
    const phone = await startOverriddenPhone();
    await phone.setScreenState('locked');
    await turnScreenOff(phone);
    expect(getComponents(phone).wifi).toBe('on');
  });

  it('lasts through the next screen-off when it began with the screen on', async () => {
    const phone = await startPhone({ profileId: 'aggressive', components: { wifi: 'off' } });
    await phone.applyManualChange({ wifi: 'on' });
    await turnScreenOff(phone, 3600);
    expect(getComponents(phone).wifi).toBe('on');
  });

  it('gets no command from low battery, charging or stopping', async () => {
    const phone = await startOverriddenPhone();
    phone.app.system.commands.length = 0;
    await phone.setBatteryPct(5);
    await phone.setCharging(true);
    await phone.runAction((actions) => actions.setEngineEnabled(false));
    expect(phone.app.system.commands.map(({ component }) => component)).not.toContain('wifi');
  });

  it('leaves the other components under their rules', async () => {
    const phone = await startOverriddenPhone();
    expect(getComponents(phone).mobileData).toBe('off');
  });

  it('ends with "Resume now"', async () => {
    const phone = await startOverriddenPhone();
    await phone.runAction((actions) => actions.resumeComponent('wifi'));
    expect(getComponents(phone).wifi).toBe('off');
  });

  it('starts its screen cycle again with a second change', async () => {
    const phone = await startOverriddenPhone();
    await phone.setScreenState('locked');
    await phone.applyManualChange({ wifi: 'off' });
    await phone.setScreenState('unlocked');
    expect(getSummary(phone).components.wifi.hasOverride).toBe(true);
  });

  it('lasts 60 s when respectManual is false', async () => {
    const phone = await startOverriddenPhone({ rules: { wifi: { respectManual: false } } });
    await phone.advanceSeconds(59);
    expect(getComponents(phone).wifi).toBe('on');
    await phone.advanceSeconds(1);
    expect(getComponents(phone).wifi).toBe('off');
  });

  it('survives a process restart', async () => {
    const phone = await startOverriddenPhone();
    await phone.restartProcess();
    await phone.advanceSeconds(300);
    expect(getComponents(phone).wifi).toBe('on');
  });
});

describe('a change that the engine did not watch', () => {
  it('is manual when the process was dead', async () => {
    const phone = await startSavingPhone();
    phone.killProcess();
    await phone.applyManualChange({ wifi: 'on' });
    await phone.startProcess();
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/screen-off', 'skipped/manual']);
  });

  it('becomes the baseline without a log event when the component was not managed', async () => {
    const phone = await startPhone({ profileId: 'aggressive' });
    await phone.runAction((actions) => actions.setEngineEnabled(false));
    phone.killProcess();
    await phone.applyManualChange({ wifi: 'off' });
    await phone.update({ isEngineEnabled: true });
    await phone.startProcess();
    await turnScreenOff(phone);
    await phone.setScreenState('unlocked');
    expect(await readLogLines(phone, 'wifi')).toEqual([]);
  });
});

describe('airplane mode', () => {
  it('gets no radio command', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    await phone.setAirplaneMode(true);
    await turnScreenOff(phone, 3600);
    await phone.setCharging(true);
    expect(getDevice(phone).commandCount).toBe(0);
  });

  it('does not count the returning radios as manual changes', async () => {
    const phone = await startPhone({ profileId: 'balanced' });
    await phone.setAirplaneMode(true);
    await phone.setAirplaneMode(false);
    await phone.advanceSeconds(60);
    expect(await readLogLines(phone, 'wifi')).toEqual([]);
  });

  it('counts a radio that differs 15 s after its end as changed manually', async () => {
    const phone = await startPhone({ profileId: 'balanced', components: { wifi: 'off' } });
    await phone.setAirplaneMode(true);
    await phone.applyManualChange({ wifi: 'on' });
    await phone.setAirplaneMode(false);
    await phone.advanceSeconds(14);
    expect(await readLogLines(phone, 'wifi')).toEqual([]);
    await phone.advanceSeconds(1);
    expect(await readLogLines(phone, 'wifi')).toEqual(['skipped/manual']);
  });
});

describe('a reboot', () => {
  it('does not count the reset of the CPU cap as manual', async () => {
    const phone = await startSavingPhone();
    await phone.reboot('powerLoss');
    expect(await readLogLines(phone, 'cpu')).toEqual(['lowered/screen-off']);
  });

  it('still restores what the engine had turned off', async () => {
    const phone = await startSavingPhone();
    await phone.reboot('powerLoss');
    expect(getComponents(phone)).toMatchObject({ mobileData: 'on', wifi: 'on', bluetooth: 'on' });
  });

  it('restarts the screen-off delay on the new uptime clock', async () => {
    const phone = await startSavingPhone();
    await phone.reboot('powerLoss');
    await turnScreenOff(phone, 30);
    expect(getComponents(phone).wifi).toBe('off');
  });
});

describe('"Stay connected"', () => {
  it('is offered when low battery disconnects a phone whose screen is on', async () => {
    const phone = await startPhone({ profileId: 'balanced', batteryPct: 19 });
    expect(getDevice(phone).notices.lowBattery?.body).toContain('mobile data and WiFi');
  });

  it('is not offered until the screen comes on', async () => {
    const phone = await startSavingPhone();
    await phone.setBatteryPct(10);
    expect(getDevice(phone).notices.lowBattery).toBeUndefined();
  });

  it('restores the radios and holds them like a manual change, with the app closed', async () => {
    const phone = await startPhone({ profileId: 'balanced', batteryPct: 19 });
    phone.killProcess();
    await phone.pressNoticeAction({ type: 'stayConnected' });
    await turnScreenOff(phone, 600);
    expect(getComponents(phone)).toMatchObject({ mobileData: 'on', wifi: 'on' });
  });
});
