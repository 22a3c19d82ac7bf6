import { expect, test } from '../fixtures';

test('the drawer on the free tier', async ({ app, openApp, capture }) => {
  await openApp('/', { profileId: 'balanced' });
  await app.getByRole('button', { name: 'Open menu' }).click();
  await expect(app.getByRole('button', { name: 'Places, locked, needs Plus' })).toBeInViewport();
  await capture('shell-drawer');
});

test('not found', async ({ app, openApp, capture }) => {
  await openApp('/missing');
  await expect(app.getByText("This screen doesn't exist")).toBeVisible();
  await capture('shell-not-found');
});

test('a storage error above a list', async ({ page, app, openApp, capture }) => {
  await openApp('/log', { logEventCount: 6 });
  await page.evaluate(async () => {
    await voltnapDev.phone.update({ storageMode: 'writesFail' });
    await voltnapDev.phone.runAction((actions) => actions.applyProfile('balanced'));
  });
  await expect(app.getByText("Couldn't save your changes")).toBeVisible();
  await capture('shell-storage-error');
});

test('the error boundary', async ({ page, app, openApp, capture }) => {
  await openApp('/');
  await page.evaluate(() => {
    const { clock } = voltnapDev.phone.app.services;
    clock.is24HourFormat = () => {
      throw new Error('The time format setting could not be read');
    };
    return voltnapDev.phone.setBatteryPct(10);
  });
  await expect(app.getByText('Something went wrong')).toBeVisible();
  await capture('shell-crash');
});
