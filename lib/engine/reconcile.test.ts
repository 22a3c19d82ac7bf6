import { startPhone } from '@/dev/phoneSetup';
import {
  getComponents,
  getDevice,
  getSummary,
  readLogLines,
  startSavingPhone,
  turnScreenOff,
} from '@/dev/testing/phoneHelpers';

const NO_PRIVILEGE = { shizuku: 'notRunning', root: 'notRequested', hasWirelessDebugging: true };
const SHIZUKU_READY = { ...NO_PRIVILEGE, shizuku: 'ready' };

async function startBalancedPhone(mode, device = {}) {
  const phone = await startPhone({ profileId: 'balanced', device });
  await phone.setCommandModes({ mobileData: mode });
  return phone;
}

describe.each(['blocked', 'refused', 'ignored'])('a switch-off that is %s', (mode) => {
  it('logs "needs user" once', async () => {
    const phone = await startBalancedPhone(mode);
    await turnScreenOff(phone, 7200);
    expect(await readLogLines(phone, 'mobileData')).toEqual(['skipped/needs user']);
  });

  it('is not retried', async () => {
    const phone = await startBalancedPhone(mode);
    await turnScreenOff(phone, 7200);
    expect(getDevice(phone).commandCount).toBe(mode === 'blocked' ? 0 : 1);
  });

  it('posts a silent request, and withdraws it when it no longer applies', async () => {
    const phone = await startBalancedPhone(mode);
    await turnScreenOff(phone);
    expect(Object.keys(getDevice(phone).notices)).toEqual(['switchRequest']);
    await phone.setScreenState('unlocked');
    expect(getDevice(phone).notices).toEqual({});
  });
});

it('waits 60 s for the confirmation of a command', async () => {
  const phone = await startBalancedPhone('ignored');
  await turnScreenOff(phone, 89);
  expect(await readLogLines(phone, 'mobileData')).toEqual([]);
  await phone.advanceSeconds(1);
  expect(await readLogLines(phone, 'mobileData')).toEqual(['skipped/needs user']);
});

it('opens the system panel while the app is in the foreground', async () => {
  const phone = await startBalancedPhone('blocked', { isAppOpen: true });
  await phone.setBatteryPct(10);
  expect(getDevice(phone).openedSystemScreen).toBe('mobileData panel');
});

it('opens no panel from the background', async () => {
  const phone = await startBalancedPhone('blocked');
  await phone.setBatteryPct(10);
  expect(getDevice(phone).openedSystemScreen).toBeNull();
});

it('sends a command that a kill prevented', async () => {
  const phone = await startSavingPhone({ profileId: 'balanced' });
  phone.onServiceCall = (methodName) => methodName === 'sendCommand' && phone.killProcess();
  await phone.setScreenState('unlocked');
  phone.onServiceCall = null;
  await phone.startProcess();
  await phone.advanceSeconds(60);
  expect(await readLogLines(phone, 'mobileData')).toEqual(['off/screen-off', 'restored/screen-on']);
});

describe.each(['refused', 'ignored'])('a sync that is %s', (mode) => {
  async function startPhoneWithFailedSync() {
    const phone = await startSavingPhone({ profileId: 'balanced' });
    await phone.setCommandModes({ mobileData: mode });
    await phone.advanceSeconds(8 * 3600);
    return phone;
  }

  it('is logged once', async () => {
    const phone = await startPhoneWithFailedSync();
    expect(await readLogLines(phone, 'mobileData')).toEqual([
      'off/screen-off',
      'skipped/needs user',
    ]);
  });

  it('keeps its alert after the window', async () => {
    expect(Object.keys(getDevice(await startPhoneWithFailedSync()).notices)).toEqual([
      'failedRestore',
    ]);
  });

  it('does not prevent the restore at the next unlock', async () => {
    const phone = await startPhoneWithFailedSync();
    await phone.setCommandModes({ mobileData: 'direct' });
    await phone.setScreenState('unlocked');
    expect(getComponents(phone).mobileData).toBe('on');
  });
});

it('raises no alert for a radio that the user turned off at its request', async () => {
  const phone = await startBalancedPhone('ignored');
  await turnScreenOff(phone);
  await phone.applyManualChange({ mobileData: 'off' });
  await phone.setCommandModes({ mobileData: 'blocked' });
  expect(getDevice(phone).notices).toEqual({});
});

describe('a restore that cannot be made', () => {
  it('is sent again after a reboot', async () => {
    const phone = await startSavingPhone({ profileId: 'balanced' });
    await phone.setCommandModes({ mobileData: 'refused' });
    await phone.setScreenState('unlocked');
    await phone.setCommandModes({ mobileData: 'direct' });
    await phone.reboot('powerLoss');
    expect(getComponents(phone).mobileData).toBe('on');
  });

  it('is withdrawn for a CPU cap that a reboot has reset', async () => {
    const phone = await startSavingPhone();
    await phone.update({ privilege: SHIZUKU_READY });
    await phone.reboot('powerLoss');
    expect(getDevice(phone).notices).toEqual({});
  });

  it('alerts as soon as the privilege is lost while a radio is off', async () => {
    const phone = await startSavingPhone({ profileId: 'balanced' });
    await phone.update({ privilege: NO_PRIVILEGE });
    expect(getDevice(phone).notices.failedRestore).toMatchObject({ components: ['mobileData'] });
  });

  it('is sent when the privilege returns', async () => {
    const phone = await startSavingPhone({ profileId: 'balanced' });
    await phone.update({ privilege: NO_PRIVILEGE });
    await phone.setScreenState('unlocked');
    await phone.update({ privilege: SHIZUKU_READY });
    expect(await readLogLines(phone, 'mobileData')).toEqual([
      'off/screen-off',
      'skipped/needs user',
      'restored/screen-on',
    ]);
  });

  it('keeps the service running after a stop, until it is confirmed', async () => {
    const phone = await startSavingPhone({ profileId: 'balanced' });
    await phone.update({ privilege: NO_PRIVILEGE, isEngineEnabled: false });
    expect(getDevice(phone).hostState?.isServiceNeeded).toBe(true);
    await phone.applyManualChange({ mobileData: 'on' });
    expect(getDevice(phone).hostState?.isServiceNeeded).toBe(false);
  });

  it('alerts for a lowered network type that can no longer be read', async () => {
    const phone = await startSavingPhone({
      profileId: 'default',
      rules: { network2g3g: { enabled: true, screenOffAction: 'lower' } },
    });
    await phone.update({ privilege: NO_PRIVILEGE });
    expect(getDevice(phone).notices.failedRestore).toMatchObject({ components: ['network2g3g'] });
  });
});

describe('a phone on which turning WiFi off stops Shizuku', () => {
  async function startAffectedPhone() {
    const phone = await startPhone({
      profileId: 'aggressive',
      device: { privilege: SHIZUKU_READY },
    });
    await turnScreenOff(phone, 32);
    await phone.update({ privilege: NO_PRIVILEGE });
    await phone.update({ privilege: SHIZUKU_READY, screen: 'unlocked' });
    return phone;
  }

  it('still gets its WiFi restored', async () => {
    expect(getComponents(await startAffectedPhone()).wifi).toBe('on');
  });

  it('asks the user to turn WiFi off from then on', async () => {
    const phone = await startAffectedPhone();
    await phone.restartProcess();
    await turnScreenOff(phone);
    expect(getDevice(phone).notices.switchRequest).toMatchObject({ components: ['wifi'] });
  });

  it('gets WiFi commands again at the request of the user', async () => {
    const phone = await startAffectedPhone();
    await phone.runAction((actions) => actions.retryWifiSwitching());
    await turnScreenOff(phone);
    expect(getComponents(phone).wifi).toBe('off');
  });

  it('is not assumed when Shizuku stops minutes after the switch', async () => {
    const phone = await startSavingPhone();
    await phone.update({ privilege: NO_PRIVILEGE });
    expect(getSummary(phone).doesWifiOffEndPrivilege).toBe(false);
  });
});
