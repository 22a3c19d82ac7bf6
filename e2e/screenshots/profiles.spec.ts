import { expect, test } from '../fixtures';

test('a preset just applied', async ({ app, openApp, capture }) => {
  await openApp('/profiles');
  await app.getByRole('radio', { name: /^Balanced/ }).click();
  await expect(app.getByText('Balanced applied')).toBeVisible();
  await capture('profiles-applied');
});

test('Custom active', async ({ app, openApp, capture }) => {
  await openApp('/profiles', {
    profileId: 'balanced',
    rules: { wifi: { lowBatteryThreshold: 30 } },
  });
  await expect(app.getByText('Low at 20–30%')).toBeVisible();
  await capture('profiles-custom-active');
});

test('Custom saved, with a preset active', async ({ app, openApp, capture }) => {
  await openApp('/profiles', { rules: { wifi: { screenOffAction: 'disable' } } }, () =>
    voltnapDev.phone.runAction((actions) => actions.applyProfile('aggressive')),
  );
  await expect(app.getByRole('button', { name: 'Apply Custom' })).toBeVisible();
  await capture('profiles-custom-saved');
});
