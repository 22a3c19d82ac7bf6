import { createPermissions } from '@/dev/deviceState';
import type { PhoneSetup } from '@/dev/phoneSetup';

import { expect, test } from '../fixtures';

const SMALL_SCREEN = { height: 568 };

const FIRST_RUN: PhoneSetup = {
  onboardingDone: false,
  device: {
    permissions: createPermissions('undetermined'),
    privilege: { shizuku: 'notInstalled', root: 'notRequested', hasWirelessDebugging: true },
  },
};

test('each card, not asked', async ({ app, openApp, capture }) => {
  await openApp('/onboarding', { ...FIRST_RUN, tier: 'plus' });
  const cardNames = ['intro', 'notifications', 'usage', 'settings', 'location', 'background'];
  for (const [index, cardName] of cardNames.entries()) {
    await expect(app.getByRole('progressbar', { name: `Step ${index + 1} of 6` })).toBeVisible();
    await capture(`onboarding-${cardName}`);
    await capture(`onboarding-${cardName}-small`, SMALL_SCREEN);
    await app.getByRole('button', { name: index === 0 ? 'Continue' : 'Skip' }).click();
  }
});

test('a denied permission', async ({ app, openApp, capture }) => {
  await openApp('/onboarding', {
    ...FIRST_RUN,
    device: { ...FIRST_RUN.device, permissionAnswer: 'denied' },
  });
  await app.getByRole('button', { name: 'Continue' }).click();
  await app.getByRole('button', { name: 'Allow' }).click();
  await expect(app.getByText('Denied')).toBeVisible();
  await capture('onboarding-denied');
  await capture('onboarding-denied-small', SMALL_SCREEN);
});

test('a skipped permission, swiped back to', async ({ app, page, openApp, capture }) => {
  await openApp('/onboarding', FIRST_RUN);
  await app.getByRole('button', { name: 'Skip' }).click();
  await expect(app.getByRole('heading', { name: 'Let it run by itself' })).toBeInViewport();
  await app.getByTestId('onboarding-pager').hover();
  await page.mouse.wheel(-390, 0);
  await expect(app.getByRole('progressbar', { name: 'Step 4 of 5' })).toBeVisible();
  await capture('onboarding-skipped');
});

test('a granted permission, with automatic switching on', async ({ app, openApp, capture }) => {
  await openApp('/onboarding', { onboardingDone: false });
  await app.getByRole('button', { name: 'Skip' }).click();
  await expect(app.getByRole('button', { name: 'Get started' })).toBeVisible();
  await capture('onboarding-granted');
});
