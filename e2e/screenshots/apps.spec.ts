import { createPermissions } from '@/dev/deviceState';
import type { PhoneSetup } from '@/dev/phoneSetup';

import { expect, test } from '../fixtures';

const SETUP: PhoneSetup = {
  tier: 'ultimate',
  trainingMode: true,
  appRules: [
    { packageId: 'com.example.browser', label: 'Browser', mode: 'allow' },
    { packageId: 'com.example.camera', label: 'Camera', mode: 'block' },
    { packageId: 'com.example.maps', label: 'Maps', mode: 'allow' },
  ],
};

test('locked', async ({ app, openApp, capture }) => {
  await openApp('/apps');
  await app.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(app.getByText('App Controls needs Ultimate')).toBeVisible();
  await capture('apps-locked');
});

test('unavailable', async ({ app, openApp, capture }) => {
  await openApp('/apps', { ...SETUP, device: { permissions: createPermissions('denied') } });
  await expect(app.getByText('Unavailable')).toBeVisible();
  await capture('apps-unavailable');
});

test('loading', async ({ page, app, openApp, capture }) => {
  await openApp('/', SETUP);
  await page.evaluate(() => {
    voltnapDev.phone.app.services.appCatalog.listInstalledApps = () => new Promise(() => {});
  });
  await app.getByRole('button', { name: 'Open menu' }).click();
  await app.getByRole('button', { name: 'App Controls' }).click();
  await expect(app.getByText('Loading your apps…')).toBeVisible();
  await capture('apps-loading');
});

test('the three modes', async ({ app, openApp, capture }) => {
  await openApp('/apps', SETUP);
  await expect(app.getByText('Offline while open')).toBeVisible();
  await capture('apps-list');
});

test('the choices for one app', async ({ page, app, openApp, capture }) => {
  await openApp('/apps', SETUP);
  await app.getByRole('button', { name: /^Camera/ }).click();
  await expect(page.getByRole('radio', { name: 'Offline while open' })).toBeChecked();
  await capture('apps-modes');
});

test('search results, with an app just blocked', async ({ app, openApp, capture }) => {
  await openApp('/apps', SETUP);
  await app.getByRole('searchbox').fill('r');
  await app.getByRole('switch', { name: 'Allow connectivity for Browser' }).click();
  await expect(app.getByRole('button', { name: 'Reset' })).toBeVisible();
  await capture('apps-search');
});

test('a search with no match', async ({ app, openApp, capture }) => {
  await openApp('/apps', SETUP);
  await app.getByRole('searchbox').fill('zebra');
  await expect(app.getByText('No matching apps')).toBeVisible();
  await capture('apps-no-match');
});

test('training without notifications, with saving off', async ({ app, openApp, capture }) => {
  const permissions = { ...createPermissions('granted'), notifications: 'denied' } as const;
  await openApp('/apps', { ...SETUP, device: { permissions, isEngineEnabled: false } });
  await expect(app.getByText('Training needs notifications')).toBeVisible();
  await capture('apps-warnings');
});

test('the training prompt', async ({ page, openApp, capture }) => {
  await openApp('/apps', { ...SETUP, batteryPct: 10 });
  await page.evaluate(() => voltnapDev.phone.setForegroundApp('com.example.weather'));
  await expect(page.getByText('Connect for Weather?')).toBeVisible();
  await capture('apps-prompt');
});
