import { NETWORK_MASK_UP_TO_4G, NETWORK_MASK_UP_TO_5G } from '@/dev/deviceState';
import { startPhone } from '@/dev/phoneSetup';
import {
  getAppState,
  getComponents,
  startSavingPhone,
  turnScreenOff,
} from '@/dev/testing/phoneHelpers';

const MASK_UP_TO_3G = 0b1_1110_1011_1111_1111;
const MASK_2G_ONLY = 0b1000_0000_0000_0011;
const LOWER_NETWORK = { rules: { network2g3g: { enabled: true, screenOffAction: 'lower' } } };

describe('2G/3G', () => {
  it.each([
    ['5G to 4G', NETWORK_MASK_UP_TO_5G, NETWORK_MASK_UP_TO_4G],
    ['4G to 3G', NETWORK_MASK_UP_TO_4G, MASK_UP_TO_3G],
    ['3G to 2G', MASK_2G_ONLY | 0b100, MASK_2G_ONLY],
    ['2G to itself', MASK_2G_ONLY, MASK_2G_ONLY],
  ])('lowers %s', async (_name, network2g3g, expectedMask) => {
    const phone = await startSavingPhone({ ...LOWER_NETWORK, components: { network2g3g } });
    expect(getComponents(phone).network2g3g).toBe(expectedMask);
  });

  async function startPhoneWithoutService(seconds) {
    const phone = await startSavingPhone(LOWER_NETWORK);
    await phone.setInhibitors({ noCellService: true });
    await phone.advanceSeconds(seconds);
    await phone.setInhibitors({ noCellService: false });
    return phone;
  }

  it('stays lowered through 29 s without service', async () => {
    expect(getComponents(await startPhoneWithoutService(29)).network2g3g).toBe(
      NETWORK_MASK_UP_TO_4G,
    );
  });

  it('returns to the saved mask after 30 s without service, and is not lowered again', async () => {
    const phone = await startPhoneWithoutService(30);
    await phone.setScreenState('unlocked');
    await turnScreenOff(phone);
    expect(getComponents(phone).network2g3g).toBe(NETWORK_MASK_UP_TO_5G);
  });

  it('remembers 30 s without service that a call kept it from acting on', async () => {
    const phone = await startSavingPhone(LOWER_NETWORK);
    await phone.setInhibitors({ call: true, noCellService: true });
    await phone.advanceSeconds(60);
    await phone.setInhibitors({ call: false, noCellService: false });
    expect(getComponents(phone).network2g3g).toBe(NETWORK_MASK_UP_TO_5G);
  });

  it('is lowered again once the rule is saved again', async () => {
    const phone = await startPhoneWithoutService(30);
    await phone.runAction((actions) => actions.saveRules(getAppState(phone).profiles[0].rules));
    expect(getComponents(phone).network2g3g).toBe(NETWORK_MASK_UP_TO_4G);
  });
});

describe('the CPU cap', () => {
  it.each([
    ['60% by default', {}, 60],
    ['the Extras value', { extras: { cpuIdleCapPct: 75 } }, 75],
    ['never above the baseline', { components: { cpu: 50 } }, 50],
  ])('is %s', async (_name, setup, expectedCapPct) => {
    expect(getComponents(await startSavingPhone(setup)).cpu).toBe(expectedCapPct);
  });
});

describe('brightness at low battery', () => {
  function startDimmedPhone(brightness) {
    return startPhone({
      profileId: 'aggressive',
      tier: 'plus',
      batteryPct: 20,
      components: { brightness },
    });
  }

  it.each([
    ['half of the baseline', 80, 40],
    ['never below 10%', 14, 10],
    ['never brighter than the baseline', 6, 6],
  ])('is %s', async (_name, level, expectedLevel) => {
    const phone = await startDimmedPhone({ level, isAdaptive: false });
    expect(getComponents(phone).brightness.level).toBe(expectedLevel);
  });

  it('restores both the level and adaptive mode', async () => {
    const phone = await startDimmedPhone({ level: 80, isAdaptive: true });
    expect(getComponents(phone).brightness).toEqual({ level: 40, isAdaptive: false });
    await phone.setCharging(true);
    expect(getComponents(phone).brightness).toEqual({ level: 80, isAdaptive: true });
  });
});
