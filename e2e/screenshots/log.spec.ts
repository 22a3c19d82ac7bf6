import { expect, test } from '../fixtures';

test('empty', async ({ app, openApp, capture }) => {
  await openApp('/log');
  await expect(app.getByRole('heading', { name: 'No events yet' })).toBeVisible();
  await capture('log-empty');
});

test('events of two days', async ({ app, openApp, capture }) => {
  await openApp('/log', { profileId: 'balanced', startAt: '2027-03-01T23:52:00Z' }, async () => {
    const { phone } = voltnapDev;
    await phone.setScreenState('off');
    await phone.advanceSeconds(5 * 60);
    await phone.setCharging(true);
    await phone.advanceSeconds(8 * 3600);
    await phone.update({ isPluggedIn: false, batteryPct: 100 });
    await phone.advanceSeconds(20 * 60);
    await phone.update({ screen: 'unlocked', batteryPct: 99 });
    await phone.setInhibitors({ call: true });
    await phone.setScreenState('off');
    await phone.advanceSeconds(6 * 60);
    await phone.update({ screen: 'unlocked', batteryPct: 97 });
    await phone.applyManualChange({ wifi: 'off' });
  });
  await expect(app.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await capture('log-events');
});

test('5,000 events, scrolled to an earlier day', async ({ page, app, openApp, capture }) => {
  await openApp('/log', { logEventCount: 5000, startAt: '2027-03-01T00:45:00Z' });
  await app.getByRole('listitem').first().hover();
  await page.mouse.wheel(0, 300);
  await expect(app.getByRole('heading', { name: 'Yesterday' })).toBeInViewport();
  await capture('log-full');
});

test('a filter with no match', async ({ app, openApp, capture }) => {
  await openApp('/log', { logEventCount: 4 });
  await app.getByRole('radio', { name: 'WiFi' }).click();
  await expect(app.getByText('No WiFi events')).toBeVisible();
  await capture('log-no-match');
});

test('the question before clearing', async ({ page, app, openApp, capture }) => {
  await openApp('/log', { logEventCount: 20 });
  await app.getByRole('button', { name: 'Clear log' }).click();
  await expect(page.getByText('Clear the log?')).toBeVisible();
  await capture('log-clear');
});
