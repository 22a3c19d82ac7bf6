import { createPermissions } from '@/dev/deviceState';

import { expect, test } from '../fixtures';

const FULL_PAGE = { height: 1100 };

test('locked, on a phone without a CPU cap', async ({ app, openApp, capture }) => {
  await openApp('/extras', {
    device: { privilege: { shizuku: 'ready', root: 'notRequested', hasWirelessDebugging: true } },
  });
  await expect(app.getByText('Unlock with Ultimate')).toBeVisible();
  await capture('extras-locked');
});

test('everything off', async ({ app, openApp, capture }) => {
  await openApp('/extras', { tier: 'ultimate' });
  await expect(app.getByText('No device has connected yet')).toBeVisible();
  await capture('extras-off');
});

test('brightness by battery level, with a last device', async ({ app, openApp, capture }) => {
  await openApp('/extras', {
    tier: 'ultimate',
    extras: { brightnessMode: 'batteryLevel', cpuIdleCapPct: 60, bluetoothAutoOffMinutes: 10 },
    device: { lastBluetoothDevice: { address: '00:11:22:33:44:55', name: 'Headphones' } },
  });
  await expect(app.getByText('Headphones')).toBeVisible();
  await capture('extras-battery-level', FULL_PAGE);
});

test('brightness by time, changed by hand', async ({ app, openApp, capture }) => {
  await openApp(
    '/extras',
    { tier: 'plus', extras: { brightnessMode: 'time' }, device: { is24HourFormat: false } },
    () => voltnapDev.phone.applyManualChange({ brightness: { level: 100, isAdaptive: false } }),
  );
  await expect(app.getByRole('button', { name: 'From, 10:00 PM' })).toBeVisible();
  await capture('extras-time');
});

test('unavailable, with the engine stopped', async ({ app, openApp, capture }) => {
  await openApp('/extras', {
    tier: 'ultimate',
    device: { permissions: createPermissions('denied'), isEngineEnabled: false },
  });
  await expect(app.getByRole('button', { name: /^Allow/ })).toHaveCount(2);
  await capture('extras-unavailable');
});
