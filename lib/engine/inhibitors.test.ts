import { NETWORK_MASK_UP_TO_4G } from '@/dev/deviceState';
import { startPhone } from '@/dev/phoneSetup';
import {
  getComponents,
  getDevice,
  MAPS_APP,
  readLogLines,
  startSavingPhone,
  turnScreenOff,
} from '@/dev/testing/phoneHelpers';
import { COMPONENTS } from '@/types/component';

const ALL_RULES_ON = {
  profileId: 'aggressive',
  tier: 'ultimate',
  rules: {
    network2g3g: { enabled: true, screenOffAction: 'lower' },
    brightness: { screenOffAction: 'lower' },
  },
};

function listUnswitchedComponents(phone) {
  const switched = phone.app.system.commands.map(({ component }) => component);
  return COMPONENTS.filter((component) => !switched.includes(component));
}

describe.each([
  ['call', ['mobileData', 'wifi', 'network2g3g', 'bluetooth', 'cpu'], true],
  ['hotspot', ['mobileData', 'wifi', 'network2g3g'], true],
  ['noCellService', ['wifi'], true],
  ['bluetoothDevice', ['bluetooth'], true],
  ['audio', ['mobileData', 'wifi', 'cpu'], false],
  ['transfer', ['mobileData', 'wifi'], false],
])('the inhibitor %s', (name, protectedComponents, holdsAtLowBattery) => {
  it(`protects ${protectedComponents.join(', ')} with the screen off`, async () => {
    const phone = await startPhone(ALL_RULES_ON);
    await phone.setInhibitors({ [name]: true });
    await turnScreenOff(phone);
    expect(listUnswitchedComponents(phone)).toEqual(protectedComponents);
  });

  it(`${holdsAtLowBattery ? 'also holds' : 'does not hold'} at low battery`, async () => {
    const phone = await startPhone(ALL_RULES_ON);
    await phone.setInhibitors({ [name]: true });
    await phone.advanceSeconds(60);
    await phone.setBatteryPct(10);
    expect(listUnswitchedComponents(phone)).toEqual(holdsAtLowBattery ? protectedComponents : []);
  });
});

it('logs a prevented switch once, across sync windows', async () => {
  const phone = await startPhone({ profileId: 'balanced' });
  await phone.setInhibitors({ call: true });
  await turnScreenOff(phone, 910);
  await phone.setBatteryPct(79);
  await phone.advanceSeconds(3600);
  expect(await readLogLines(phone, 'mobileData')).toEqual(['skipped/call']);
});

it('sets no alarm while an inhibitor prevents every switch', async () => {
  const phone = await startPhone({ profileId: 'balanced' });
  await phone.setInhibitors({ audio: true });
  await turnScreenOff(phone);
  expect(getDevice(phone).alarmAt).toBeNull();
});

it('restores a component that was already off, and applies the rule again at the end', async () => {
  const phone = await startSavingPhone();
  await phone.setInhibitors({ call: true });
  await phone.setInhibitors({ call: false });
  expect(await readLogLines(phone, 'wifi')).toEqual([
    'off/screen-off',
    'restored/call',
    'off/screen-off',
  ]);
});

it('restores nothing for a transfer', async () => {
  const phone = await startSavingPhone();
  await phone.setInhibitors({ transfer: true });
  await phone.advanceSeconds(60);
  await phone.setBatteryPct(79);
  expect(getComponents(phone).wifi).toBe('off');
});

it('sees a transfer that began 2 s before the switch-off, just after another pass', async () => {
  const phone = await startPhone({ profileId: 'aggressive' });
  await turnScreenOff(phone, 28);
  await phone.setBatteryPct(79);
  await phone.setInhibitors({ transfer: true });
  await phone.advanceSeconds(2);
  expect(getComponents(phone).wifi).toBe('on');
});

it('checks a transfer again every 60 s', async () => {
  const phone = await startPhone({ profileId: 'aggressive' });
  await phone.setInhibitors({ transfer: true });
  await turnScreenOff(phone, 90);
  await phone.setInhibitors({ transfer: false });
  await phone.advanceSeconds(60);
  expect(await readLogLines(phone, 'wifi')).toEqual(['skipped/transfer', 'off/screen-off']);
});

it('sends 2G/3G no restore during a call', async () => {
  const phone = await startSavingPhone(ALL_RULES_ON);
  await phone.setInhibitors({ call: true });
  await phone.setScreenState('unlocked');
  expect(getComponents(phone).network2g3g).toBe(NETWORK_MASK_UP_TO_4G);
});

it('sends WiFi no restore while a hotspot runs', async () => {
  const phone = await startSavingPhone();
  await phone.setInhibitors({ hotspot: true });
  await phone.setScreenState('unlocked');
  expect(getComponents(phone).wifi).toBe('off');
});

it('keeps a call connected while a blocked app is open', async () => {
  const phone = await startPhone({ tier: 'ultimate', appRules: [{ ...MAPS_APP, mode: 'block' }] });
  await phone.setInhibitors({ call: true });
  await phone.setForegroundApp(MAPS_APP.packageId);
  expect(getComponents(phone).mobileData).toBe('on');
});

it('does not turn on a radio that the user turned off', async () => {
  const phone = await startSavingPhone({ components: { mobileData: 'off' } });
  await phone.setInhibitors({ call: true });
  expect(getComponents(phone).mobileData).toBe('off');
});
