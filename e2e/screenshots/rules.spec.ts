import { expect, test } from '../fixtures';

test('a preset, opened at WiFi', async ({ app, openApp, capture }) => {
  await openApp('/rules?component=wifi', { profileId: 'aggressive' });
  await expect(app.getByText('Aggressive is a preset')).toBeVisible();
  await capture('rules-wifi');
});

test('Custom before it is active', async ({ app, openApp, capture }) => {
  await openApp('/rules?profile=custom', { tier: 'plus' });
  await expect(app.getByText('These are your Custom rules')).toBeVisible();
  await capture('rules-custom', { height: 1000 });
});

test('unsupported, unavailable and locked sections', async ({ app, openApp, capture }) => {
  await openApp('/rules?component=cpu', { profileId: 'aggressive' }, async () => {
    await voltnapDev.phone.setCommandModes({ cpu: 'unsupported' });
    await voltnapDev.phone.setPermissions({ bluetooth: 'denied' });
  });
  await expect(app.getByText('Not supported by this system')).toBeVisible();
  await expect(app.getByText(/^Unavailable · /)).toBeVisible();
  await capture('rules-unavailable');
});

test('a rule that is off', async ({ app, openApp, capture }) => {
  await openApp('/rules?component=bluetooth');
  await expect(app.getByText(/^Switch this rule on/)).toBeVisible();
  await capture('rules-off');
});

test('the risk of lowering 2G/3G', async ({ app, openApp, capture }) => {
  await openApp('/rules?component=network2g3g', {
    rules: { network2g3g: { enabled: true, screenOffAction: 'lower' } },
  });
  await expect(app.getByText('You could lose signal')).toBeVisible();
  await capture('rules-network-risk');
});

test('a switch that needs the user, and no interval', async ({ app, openApp, capture }) => {
  await openApp('/rules', { rules: { mobileData: { scheduleIds: [] } } }, () =>
    voltnapDev.phone.setCommandModes({ mobileData: 'blocked' }),
  );
  await expect(app.getByText('Messages will wait')).toBeVisible();
  await capture('rules-notices');
});

test('the schedule picker', async ({ page, app, openApp, capture }) => {
  const timing = { intervalMinutes: 45, syncSeconds: 90, days: [1, 2, 3, 4, 5] };
  await openApp('/rules', {
    schedules: [
      { ...timing, id: 'work', type: 'interval', startTime: '08:00', endTime: '18:00' },
      { ...timing, id: 'night', type: 'night', startTime: '23:00', endTime: '07:00' },
    ],
  });
  await app.getByRole('button', { name: /^Mobile data schedule/ }).click();
  await page.getByRole('checkbox', { name: /^Night/ }).click();
  await capture('rules-schedule-picker');
});

test('an invalid number', async ({ app, openApp, capture }) => {
  await openApp('/rules?component=wifi', { profileId: 'balanced' });
  await app.getByLabel('No network for').fill('90');
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByText('Enter a whole number from 1 to 60 minutes.')).toBeVisible();
  await capture('rules-invalid');
});

test('the question before back discards edits', async ({ page, app, openApp, capture }) => {
  await openApp('/rules');
  await app.getByRole('radio', { name: 'Turn off' }).click();
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await capture('rules-discard');
});

test('the question before replacing Custom', async ({ page, app, openApp, capture }) => {
  await openApp('/rules?profile=extreme', { rules: { wifi: { lowBatteryThreshold: 30 } } });
  await app.getByRole('radio', { name: 'Leave as is' }).click();
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Replace your Custom rules?')).toBeVisible();
  await capture('rules-replace-custom');
});
