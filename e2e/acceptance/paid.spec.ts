import type { Locator } from '@playwright/test';

import { expect, test } from '../fixtures';

async function openFromMenu(app: Locator, name: string | RegExp): Promise<void> {
  await app.getByRole('button', { name: 'Open menu' }).click();
  await app.getByRole('navigation').getByRole('button', { name, exact: true }).click();
}

test('check 7: leaving a place with WiFi on inside turns WiFi off and logs "place exit"', async ({
  app,
  panel,
  openApp,
}) => {
  await openApp('/', { tier: 'plus' });
  await openFromMenu(app, 'Places');
  await app.getByRole('button', { name: 'Add current place' }).click();
  await app.getByRole('textbox', { name: 'Name', exact: true }).fill('Studio');
  await app.getByRole('radio', { name: 'On here' }).click();
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByRole('button', { name: /^Studio.*You're here/ })).toBeVisible();
  await expect(panel.getOption('WiFi', 'On')).toBeChecked();

  await panel.choose('Place: Studio', 'Outside');

  await expect(panel.getOption('WiFi', 'Off')).toBeChecked();
  await openFromMenu(app, 'Log');
  await expect(app.getByRole('listitem', { name: 'WiFi off, place exit' })).toBeVisible();
});

test('check 8: on the free tier, Places opens Upgrade', async ({ page, app, openApp }) => {
  await openApp('/');

  await openFromMenu(app, /^Places/);

  await expect(app.getByRole('heading', { name: 'Places comes with Plus' })).toBeVisible();
  await expect(page).toHaveURL('/upgrade?feature=places');
});

test('check 10: training prompts for an app opened with data off, and "Always allow" allows it', async ({
  page,
  app,
  panel,
  openApp,
}) => {
  await openApp('/apps', { tier: 'ultimate' });
  await app.getByRole('switch', { name: 'Training' }).click();
  await panel.choose('Mobile data', 'Off');
  const mapsSwitch = app.getByRole('switch', { name: 'Allow connectivity for Maps' });
  await expect(mapsSwitch).not.toBeChecked();

  await panel.choose('Foreground app', 'Maps');
  const prompt = page.getByRole('dialog', { name: 'Connect for Maps?' });
  await prompt.getByRole('button', { name: 'Always allow' }).click();

  await expect(prompt).toBeHidden();
  await expect(mapsSwitch).toBeChecked();
  await expect(app.getByRole('button', { name: 'Maps: Always connects' })).toBeVisible();
  await expect(panel.getOption('Mobile data', 'On')).toBeChecked();
});

test('a purchase that failed offline succeeds on retry, and unlocks Places for good', async ({
  page,
  app,
  panel,
  openApp,
}) => {
  await openApp('/places');
  await expect(app.getByText('$2.99')).toBeVisible();
  await panel.choose('Store', 'Unreachable');
  await app.getByRole('button', { name: 'Get Plus' }).click();
  await expect(app.getByText("Couldn't reach the store")).toBeVisible();

  await panel.choose('Store', 'Succeed');
  await app.getByRole('button', { name: 'Try again' }).click();
  await app.getByRole('button', { name: 'Open Places' }).click();
  await expect(app.getByText('No places yet')).toBeVisible();

  await page.reload();
  await expect(app.getByText('No places yet')).toBeVisible();
});

test('App Controls mounts fewer than 60 rows of 500 apps', async ({ app, openApp }) => {
  await openApp('/apps', { tier: 'ultimate', device: { installedAppCount: 500 } });
  const rows = app.getByRole('list', { name: 'Apps' }).getByRole('listitem');

  await expect(rows.nth(5)).toBeVisible();
  expect(await rows.count()).toBeLessThan(60);
});

test('App Controls mounts no further rows behind another screen', async ({ app, openApp }) => {
  await openApp('/apps', { tier: 'ultimate', device: { installedAppCount: 500 } });
  await app.getByRole('button', { name: 'Open menu' }).click();

  await app.getByRole('navigation').getByRole('button', { name: 'Home' }).click();

  await expect(app.getByRole('heading', { name: 'Voltnap' })).toBeVisible();
  await expect(app.getByRole('switch', { name: /^Allow/, includeHidden: true })).toHaveCount(0);
});

test('a search made far down the app list shows its first result', async ({
  page,
  app,
  openApp,
}) => {
  await openApp('/apps', { tier: 'ultimate', device: { installedAppCount: 500 } });
  await app.getByRole('listitem').first().hover();
  await page.mouse.wheel(0, 9000);
  await expect(app.getByRole('switch', { name: 'Training' })).not.toBeInViewport();

  await app.getByRole('searchbox').pressSequentially('app');

  await expect(app.getByText('App 12', { exact: true })).toBeInViewport();
});
