import type { PhoneSetup } from '@/dev/phoneSetup';

import { expect, test } from '../fixtures';

const FULL_HEIGHT = { height: 1280 };
const WITHOUT_PRIVILEGE: PhoneSetup['device'] = {
  privilege: { shizuku: 'notInstalled', root: 'notRequested', hasWirelessDebugging: true },
};
const WITH_NIGHT: PhoneSetup = {
  startAt: '2027-03-01T14:05:00Z',
  batteryPct: 70,
  tier: 'plus',
  profileId: 'aggressive',
  schedules: [
    {
      id: 'night',
      type: 'night',
      startTime: '23:00',
      endTime: '07:00',
      intervalMinutes: 15,
      syncSeconds: 60,
      days: [0, 1, 2, 3, 4, 5, 6],
    },
  ],
  rules: { mobileData: { scheduleIds: ['built-in-30', 'night'] } },
};

test('fresh install', async ({ app, openApp, capture }) => {
  await openApp('/');
  await expect(app.getByText('No events yet')).toBeVisible();
  await capture('home-fresh', { height: 920 });
});

test('monitoring, after a day of use', async ({ app, openApp, capture }) => {
  await openApp('/', WITH_NIGHT, () => voltnapDev.playSampleDay(voltnapDev.phone));
  await expect(app.getByText('Night starts at 23:00')).toBeVisible();
  await capture('home-monitoring', FULL_HEIGHT);
});

test('manual override, on a 12-hour clock', async ({ app, openApp, capture }) => {
  await openApp('/', { ...WITH_NIGHT, device: { is24HourFormat: false } }, async () => {
    await voltnapDev.playSampleDay(voltnapDev.phone);
    await voltnapDev.phone.applyManualChange({ wifi: 'off' });
  });
  await expect(app.getByText('You turned WiFi off')).toBeVisible();
  await capture('home-manual-override', FULL_HEIGHT);
});

test('saving at low battery', async ({ app, openApp, capture }) => {
  await openApp('/', { profileId: 'aggressive', tier: 'plus', batteryPct: 19 });
  await expect(app.getByRole('button', { name: 'Stay connected' })).toBeVisible();
  await capture('home-saving');
});

test('syncing', async ({ app, openApp, capture }) => {
  await openApp('/', { profileId: 'balanced', batteryPct: 19 }, () =>
    voltnapDev.phone.advanceSeconds(15 * 60),
  );
  await expect(app.getByText('Syncing', { exact: true })).toBeVisible();
  await capture('home-syncing');
});

test('stopped', async ({ app, openApp, capture }) => {
  await openApp('/', { device: { isEngineEnabled: false } });
  await expect(app.getByText('Stopped', { exact: true })).toBeVisible();
  await capture('home-stopped');
});

test('charging', async ({ app, openApp, capture }) => {
  await openApp('/', { batteryPct: 100, device: { isPluggedIn: true } });
  await expect(app.getByText('Fully charged')).toBeVisible();
  await capture('home-charging');
});

test('paused', async ({ app, openApp, capture }) => {
  await openApp('/', { device: { isServiceKilled: true } });
  await expect(app.getByRole('button', { name: 'Restart' })).toBeVisible();
  await capture('home-paused');
});

test('needs the user', async ({ app, openApp, capture }) => {
  await openApp('/', { batteryPct: 12, device: WITHOUT_PRIVILEGE }, () =>
    voltnapDev.phone.setPermissions({ bluetooth: 'denied' }),
  );
  await expect(app.getByText('Turn off mobile data and WiFi')).toBeVisible();
  await capture('home-needs-user');
});

test('more banners than fit', async ({ app, openApp, capture }) => {
  await openApp('/', { profileId: 'aggressive', tier: 'plus' }, async () => {
    await voltnapDev.phone.applyManualChange({ wifi: 'off', bluetooth: 'off', cpu: 80 });
    await voltnapDev.phone.setCommandModes({ mobileData: 'blocked' });
  });
  await expect(app.getByRole('button', { name: 'Show 2 more' })).toBeVisible();
  await capture('home-many-banners');
});

test('airplane mode', async ({ app, openApp, capture }) => {
  await openApp('/', {}, () => voltnapDev.phone.setAirplaneMode(true));
  await expect(app.getByText('Airplane mode is on')).toBeVisible();
  await capture('home-airplane-mode');
});

test('damaged storage', async ({ app, openApp, capture }) => {
  await openApp('/', { batteryPct: 10 }, async () => {
    voltnapDev.phone.killProcess();
    await voltnapDev.phone.disk.setItem('engine', 'damaged');
  });
  await expect(app.getByText('Mobile data and WiFi are off', { exact: true })).toBeVisible();
  await capture('home-storage-error');
});
