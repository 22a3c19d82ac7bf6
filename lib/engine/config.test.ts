import { startPhone } from '@/dev/phoneSetup';
import {
  createPlace,
  getAppState,
  getComponents,
  getDevice,
  MAPS_APP,
  turnScreenOff,
} from '@/dev/testing/phoneHelpers';

describe.each([
  ['default', 15, 15, 15, []],
  ['balanced', 20, 15, 10, ['mobileData']],
  ['aggressive', 25, 30, 5, ['mobileData', 'wifi', 'bluetooth', 'cpu']],
  ['extreme', 40, 120, 2, ['mobileData', 'wifi', 'bluetooth', 'cpu']],
])(
  'the preset %s',
  (profileId, threshold, intervalMinutes, autoDisableMinutes, screenOffComponents) => {
    it(`disconnects at ${threshold}%`, async () => {
      const phone = await startPhone({ profileId, batteryPct: threshold + 1 });
      expect(getComponents(phone).mobileData).toBe('on');
      await phone.setBatteryPct(threshold);
      expect(getComponents(phone).mobileData).toBe('off');
    });

    it(`syncs every ${intervalMinutes} min`, async () => {
      const phone = await startPhone({ profileId, batteryPct: 5 });
      const { alarmAt, uptimeMs } = getDevice(phone);
      expect(alarmAt - uptimeMs).toBe(intervalMinutes * 60_000);
    });

    it(`turns WiFi off after ${autoDisableMinutes} min without a network`, async () => {
      const phone = await startPhone({ profileId, device: { wifiNetworkInRange: null } });
      await phone.advanceSeconds(autoDisableMinutes * 60 - 1);
      expect(getComponents(phone).wifi).toBe('on');
      await phone.advanceSeconds(1);
      expect(getComponents(phone).wifi).toBe('off');
    });

    it(`switches [${screenOffComponents}] with the screen`, async () => {
      const phone = await startPhone({ profileId, tier: 'ultimate' });
      await turnScreenOff(phone);
      expect(phone.app.system.commands.map(({ component }) => component)).toEqual(
        screenOffComponents,
      );
    });
  },
);

describe('a downgrade to Free', () => {
  const PAID_DATA = { places: [createPlace('home')], appRules: [{ ...MAPS_APP, mode: 'block' }] };

  async function startDowngradedPhone() {
    const phone = await startPhone({
      ...PAID_DATA,
      tier: 'ultimate',
      batteryPct: 45,
      extras: { brightnessMode: 'batteryLevel' },
    });
    await phone.setPlacePosition('home', false);
    await phone.setForegroundApp(MAPS_APP.packageId);
    expect(getComponents(phone)).toMatchObject({
      mobileData: 'off',
      wifi: 'off',
      brightness: { level: 60 },
    });
    await phone.runAction((actions) => actions.setTier('free'));
    return phone;
  }

  it('restores what the paid rules held', async () => {
    expect(getComponents(await startDowngradedPhone())).toMatchObject({
      mobileData: 'on',
      wifi: 'on',
      brightness: { level: 80 },
    });
  });

  it('stops the geofences and the foreground-app poll', async () => {
    expect(getDevice(await startDowngradedPhone())).toMatchObject({
      geofenceIds: [],
      hostState: { isForegroundAppNeeded: false },
    });
  });

  it('keeps the data', async () => {
    const phone = await startDowngradedPhone();
    await phone.restartProcess();
    expect(getAppState(phone)).toMatchObject(PAID_DATA);
  });
});
