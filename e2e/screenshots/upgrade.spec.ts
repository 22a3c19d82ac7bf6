import { expect, test } from '../fixtures';

test('loading', async ({ page, app, openApp, capture }) => {
  await page.clock.install();
  await openApp('/');
  await page.evaluate(() => {
    voltnapDev.phone.app.services.billing.getTiers = () => new Promise(() => {});
  });
  await app.getByRole('button', { name: 'Open menu' }).click();
  await app.getByRole('button', { name: 'Upgrade' }).click();
  await expect(app.getByLabel('Loading the price')).toHaveCount(2);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await capture('upgrade-loading');
});

test('leading with Places', async ({ app, openApp, capture }) => {
  await openApp('/upgrade?feature=places');
  await expect(app.getByText('$2.99')).toBeVisible();
  await capture('upgrade-tiers');
});

test('leading with Bluetooth, on Plus', async ({ app, openApp, capture }) => {
  await openApp('/upgrade?feature=bluetoothAutoOff', { tier: 'plus' });
  await expect(app.getByText('$5.99')).toBeVisible();
  await capture('upgrade-from-plus');
});

test('purchasing', async ({ page, app, openApp, capture }) => {
  await openApp('/upgrade?feature=places');
  await page.evaluate(() => {
    voltnapDev.phone.app.services.billing.purchase = () => new Promise(() => {});
  });
  await app.getByRole('button', { name: 'Get Plus' }).click();
  await expect(app.getByText('Waiting for the store…')).toBeVisible();
  await capture('upgrade-purchasing');
});

test('pending', async ({ app, openApp, capture }) => {
  await openApp('/upgrade?feature=appControls', { device: { billingMode: 'pending' } });
  await app.getByRole('button', { name: 'Get Ultimate' }).click();
  await expect(app.getByText('Payment pending')).toBeVisible();
  await capture('upgrade-pending');
});

test('just purchased', async ({ app, openApp, capture }) => {
  await openApp('/upgrade?feature=places');
  await app.getByRole('button', { name: 'Get Plus' }).click();
  await expect(app.getByText('Plus is yours')).toBeVisible();
  await capture('upgrade-owned');
});

test('the retry message', async ({ app, openApp, capture }) => {
  await openApp('/upgrade?feature=places', { device: { billingMode: 'unreachable' } });
  await expect(app.getByText("Couldn't reach the store")).toBeVisible();
  await capture('upgrade-retry');
});

test('purchases unavailable', async ({ app, openApp, capture }) => {
  await openApp('/upgrade', { device: { billingMode: 'unavailable' } });
  await expect(app.getByText("Purchases aren't available")).toBeVisible();
  await capture('upgrade-unavailable');
});

test('restored', async ({ app, openApp, capture }) => {
  await openApp('/upgrade', { tier: 'ultimate' });
  await app.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(app.getByText('Ultimate is restored')).toBeVisible();
  await capture('upgrade-restored');
});

test('nothing to restore', async ({ app, openApp, capture }) => {
  await openApp('/upgrade');
  await app.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(app.getByText('Nothing to restore')).toBeVisible();
  await capture('upgrade-nothing-to-restore');
});
