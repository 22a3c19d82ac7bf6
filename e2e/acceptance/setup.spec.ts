import { createPermissions } from '@/dev/deviceState';

import { expect, test } from '../fixtures';

test('a first run leads through onboarding to Home, and is not repeated', async ({
  app,
  page,
  panel,
  openApp,
}) => {
  await openApp('/', {
    onboardingDone: false,
    device: { permissions: createPermissions('undetermined') },
  });

  for (const [title, buttonName] of [
    ['Your phone rests', 'Continue'],
    ['Know when it', 'Allow'],
    ['Stay online', 'Skip'],
    ['Dim the screen', 'Skip'],
    ['Let it run by itself', 'Allow'],
  ]) {
    await expect(app.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 });
    await app.getByRole('button', { name: buttonName }).click();
  }
  await app.getByRole('button', { name: 'Get started' }).click();

  await expect(app.getByRole('button', { name: 'Profile: Default' })).toBeVisible();
  await expect(panel.getOption('Notifications permission', 'Granted')).toBeChecked();
  await expect(panel.getOption('Usage access permission', 'Undetermined')).toBeChecked();
  await page.reload();
  await expect(app.getByRole('button', { name: 'Profile: Default' })).toBeVisible();
});

test('the guide follows Shizuku from not installed to ready', async ({ app, panel, openApp }) => {
  await openApp('/', {
    device: {
      privilege: { shizuku: 'notInstalled', root: 'notRequested', hasWirelessDebugging: true },
    },
  });
  await app.getByRole('button', { name: 'Set up automatic switching' }).click();
  await expect(app.getByRole('button', { name: 'Get Shizuku' })).toBeVisible();

  await panel.choose('Shizuku', 'Not running');
  await expect(app.getByRole('button', { name: 'Open About phone' })).toBeVisible();
  await panel.choose('Shizuku', 'Not authorized');
  await app.getByRole('button', { name: 'Allow Voltnap' }).click();

  await expect(app.getByText('On, through Shizuku')).toBeVisible();
});

test('brightness by battery level dims the device, and charging restores it', async ({
  app,
  panel,
  openApp,
}) => {
  await openApp('/extras', {
    tier: 'plus',
    components: { brightness: { level: 40, isAdaptive: true } },
  });
  await app.getByRole('radio', { name: 'By battery' }).click();

  await panel.choose('Battery', '30%');
  await expect(panel.getOption('Brightness', '20')).toBeChecked();

  await panel.choose('Charger', 'On');
  await expect(panel.getOption('Adaptive brightness', 'On')).toBeChecked();
});

test('Bluetooth turns off after a disconnect, and reconnects at the next unlock', async ({
  app,
  panel,
  openApp,
}) => {
  await openApp('/extras', { tier: 'ultimate' });
  await app.getByRole('switch', { name: 'Auto-off' }).click();
  await panel.choose('Bluetooth device', 'On');
  await expect(app.getByText('Headphones')).toBeVisible();

  await panel.choose('Bluetooth device', 'Off');
  await panel.choose('Screen', 'Off');
  await panel.advance('15 min');
  await expect(panel.getOption('Bluetooth', 'Off')).toBeChecked();

  await panel.choose('Screen', 'Unlocked');
  await expect(panel.getOption('Bluetooth device', 'On')).toBeChecked();
});
