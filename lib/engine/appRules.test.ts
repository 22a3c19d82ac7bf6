import { startPhone } from '@/dev/phoneSetup';
import {
  getAppState,
  getComponents,
  getDevice,
  getSummary,
  MAPS_APP,
  readLogLines,
  turnScreenOff,
} from '@/dev/testing/phoneHelpers';

const TRAINING = { profileId: 'balanced', tier: 'ultimate', trainingMode: true };

async function openMapsOffline(setup = {}) {
  const phone = await startPhone({ ...TRAINING, ...setup });
  await phone.applyManualChange({ mobileData: 'off' });
  await phone.setForegroundApp(MAPS_APP.packageId);
  return phone;
}

function answerPrompt(phone, answer) {
  return phone.pressNoticeAction({ type: 'answerPrompt', packageId: MAPS_APP.packageId, answer });
}

describe('the training prompt', () => {
  it('is posted when an app without a rule opens while mobile data is off', async () => {
    const phone = await openMapsOffline();
    expect(getDevice(phone).notices.trainingPrompt?.title).toBe('Connect for Maps?');
  });

  it.each([
    ['training is off', { trainingMode: false }],
    ['the tier lacks App Controls', { tier: 'plus' }],
    ['the app has a rule', { appRules: [{ ...MAPS_APP, mode: 'allow' }] }],
  ])('does not open when %s', async (_name, setup) => {
    expect(getSummary(await openMapsOffline(setup)).promptApp).toBeNull();
  });

  it('does not open while mobile data is being restored', async () => {
    const phone = await startPhone({ ...TRAINING, device: { commandLatencyMs: 5000 } });
    await turnScreenOff(phone);
    await phone.update({ screen: 'unlocked', foregroundPackageId: MAPS_APP.packageId });
    expect(getSummary(phone).promptApp).toBeNull();
  });

  it('does not open when the user turns mobile data off inside the app', async () => {
    const phone = await startPhone(TRAINING);
    await phone.setForegroundApp(MAPS_APP.packageId);
    await phone.applyManualChange({ mobileData: 'off' });
    expect(getSummary(phone).promptApp).toBeNull();
  });

  it('stays open through a sync', async () => {
    const phone = await startPhone({ ...TRAINING, batteryPct: 10 });
    await phone.setForegroundApp(MAPS_APP.packageId);
    await phone.advanceSeconds(1000);
    expect(getSummary(phone).promptApp).toEqual(MAPS_APP);
  });

  it('opens once per opening of the app', async () => {
    const phone = await openMapsOffline();
    await phone.runAction((actions) => actions.answerPrompt(MAPS_APP.packageId, null));
    await phone.setBatteryPct(79);
    expect(getSummary(phone).promptApp).toBeNull();
    await phone.setForegroundApp(null);
    await phone.setForegroundApp(MAPS_APP.packageId);
    expect(getSummary(phone).promptApp).toEqual(MAPS_APP);
  });

  it('ignores an answer about an app that has closed', async () => {
    const phone = await openMapsOffline();
    await phone.setForegroundApp('com.example.notes');
    await answerPrompt(phone, 'alwaysAllow');
    expect(getComponents(phone).mobileData).toBe('off');
  });
});

describe.each([
  ['alwaysAllow', ['allow'], 'on'],
  ['never', ['block'], 'off'],
  ['justNow', [], 'on'],
])('the answer %s', (answer, expectedModes, expectedDataState) => {
  it(`stores the modes [${expectedModes}], with the app closed`, async () => {
    const phone = await openMapsOffline();
    phone.killProcess();
    await answerPrompt(phone, answer);
    expect(getAppState(phone).appRules.map((rule) => rule.mode)).toEqual(expectedModes);
  });

  it(`leaves mobile data ${expectedDataState}`, async () => {
    const phone = await openMapsOffline();
    await answerPrompt(phone, answer);
    expect(getComponents(phone).mobileData).toBe(expectedDataState);
  });
});

describe('a granted connection', () => {
  it.each([
    ['another app opens', (phone) => phone.setForegroundApp('com.example.notes')],
    ['the screen turns off', (phone) => phone.setScreenState('off')],
  ])('ends when %s', async (_name, endSession) => {
    const phone = await openMapsOffline();
    await answerPrompt(phone, 'justNow');
    await endSession(phone);
    expect(getComponents(phone).mobileData).toBe('off');
  });

  it('is not cut by the charger during a call', async () => {
    const phone = await openMapsOffline();
    await answerPrompt(phone, 'justNow');
    await phone.setInhibitors({ call: true });
    await phone.setCharging(true);
    await turnScreenOff(phone);
    expect(getComponents(phone).mobileData).toBe('on');
  });

  it('logs its end as a restore when an allowed app opens next', async () => {
    const notesRule = { packageId: 'com.example.notes', label: 'Notes', mode: 'allow' };
    const phone = await openMapsOffline({ appRules: [notesRule] });
    await answerPrompt(phone, 'justNow');
    await phone.setForegroundApp(notesRule.packageId);
    expect((await readLogLines(phone, 'mobileData')).at(-1)).toBe('restored/app closed');
  });

  it('outlasts the screen until the end of a call', async () => {
    const phone = await openMapsOffline();
    await answerPrompt(phone, 'justNow');
    await phone.setInhibitors({ call: true });
    await turnScreenOff(phone);
    expect(getComponents(phone).mobileData).toBe('on');
    await phone.setInhibitors({ call: false });
    expect(getComponents(phone).mobileData).toBe('off');
  });
});
