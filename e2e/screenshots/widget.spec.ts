import { expect, test } from '../fixtures';

test('each size', async ({ app, openApp, capture }) => {
  await openApp('/widget', { profileId: 'balanced', batteryPct: 68 });
  for (const size of ['small', 'medium', 'large']) {
    await app.getByRole('radio', { name: size }).click();
    await expect(app.getByRole('img', { name: `Preview of the ${size} widget` })).toBeVisible();
    await capture(`widget-${size}`);
  }
});

test('Paused', async ({ app, openApp, capture }) => {
  await openApp('/widget', { device: { isServiceKilled: true } });
  await expect(app.getByText('Paused', { exact: true })).toBeVisible();
  await capture('widget-paused');
});

test('Stopped, with one item left', async ({ app, openApp, capture }) => {
  await openApp('/widget', { device: { isEngineEnabled: false } });
  await app.getByRole('switch', { name: 'Battery %' }).click();
  await app.getByRole('switch', { name: 'Profile' }).click();
  await expect(app.getByText('One item stays on')).toBeVisible();
  await capture('widget-stopped');
});

test('a launcher that cannot pin', async ({ app, page, openApp, capture }) => {
  await openApp('/widget', { device: { canPinWidget: false } });
  await app.getByRole('button', { name: 'Add to home screen' }).click();
  await expect(page.getByText('Tap Widgets, and find Voltnap')).toBeVisible();
  await capture('widget-cannot-pin');
});
