import type { Locator } from '@playwright/test';

import { expect, test } from '../fixtures';

function getLogEvents(app: Locator, name: string | RegExp = /./): Locator {
  return app.getByRole('list', { name: 'Events' }).getByRole('listitem', { name });
}

function getTile(app: Locator, name: string): Locator {
  return app.getByRole('button', { name, exact: true });
}

async function openFromMenu(app: Locator, label: string): Promise<void> {
  await app.getByRole('button', { name: 'Open menu' }).click();
  await app.getByRole('navigation').getByRole('button', { name: label, exact: true }).click();
}

test('check 1: a fresh install shows the Default profile, the engine on and no events', async ({
  app,
  openApp,
}) => {
  await openApp('/');

  await expect(app.getByRole('button', { name: 'Profile: Default' })).toBeVisible();
  await expect(app.getByRole('switch', { name: 'Automatic saving' })).toBeChecked();
  await expect(app.getByText('No events yet')).toBeVisible();
});

test('check 2: Aggressive turns mobile data off after 2 minutes of screen-off', async ({
  app,
  panel,
  openApp,
}) => {
  await openApp('/');
  await app.getByRole('button', { name: 'Profile: Default' }).click();
  await app.getByRole('radio', { name: /^Aggressive/ }).click();
  await expect(app.getByText('Aggressive applied')).toBeVisible();

  await panel.choose('Screen', 'Off');
  await panel.advance('2 min');

  await expect(panel.getOption('Mobile data', 'Off')).toBeChecked();
  await openFromMenu(app, 'Log');
  await expect(getLogEvents(app, 'Mobile data off, screen-off')).toBeVisible();
});

test('check 3: with a 20% threshold, WiFi and data go off at 19% and return at 25%', async ({
  app,
  panel,
  openApp,
}) => {
  await openApp('/profiles');
  await app.getByRole('radio', { name: /^Balanced.*Low at 20%/ }).click();
  await openFromMenu(app, 'Log');

  await panel.choose('Battery', '19%');
  for (const radio of ['Mobile data', 'WiFi']) {
    await expect(panel.getOption(radio, 'Off')).toBeChecked();
    await expect(getLogEvents(app, `${radio} off, low battery`)).toContainText('19%');
  }

  await panel.choose('Battery', '25%');
  for (const radio of ['Mobile data', 'WiFi']) {
    await expect(panel.getOption(radio, 'On')).toBeChecked();
    await expect(getLogEvents(app, `${radio} restored, battery recovered`)).toContainText('25%');
  }
});

test('check 9: WiFi turned on by hand stays on until the next screen cycle', async ({
  app,
  panel,
  openApp,
}) => {
  await openApp('/log', { profileId: 'aggressive' });
  await panel.choose('Screen', 'Off');
  await panel.advance('2 min');
  await expect(panel.getOption('WiFi', 'Off')).toBeChecked();

  await panel.choose('WiFi', 'On');
  await panel.advance('1 h');

  await expect(getLogEvents(app, 'Mobile data off, sync ended').first()).toBeVisible();
  await expect(panel.getOption('WiFi', 'On')).toBeChecked();
  await expect(getLogEvents(app, /^WiFi .*skipped: manual/)).toHaveCount(1);

  await panel.choose('Screen', 'Unlocked');
  await panel.choose('Screen', 'Off');
  await panel.advance('2 min');

  await expect(panel.getOption('WiFi', 'Off')).toBeChecked();
});

test('check 11: the charger restores every component, and the state is monitoring', async ({
  app,
  panel,
  openApp,
}) => {
  await openApp('/', { profileId: 'aggressive', tier: 'plus' });
  await panel.choose('Battery', '19%');
  await expect(app.getByText('Saving · low battery')).toBeVisible();
  for (const name of ['Mobile data: Off', 'WiFi: Off', 'Bluetooth: Off', 'CPU: 60%']) {
    await expect(getTile(app, `${name} · low battery`)).toBeVisible();
  }
  await expect(getTile(app, 'Brightness: 40% · low battery')).toBeVisible();

  await panel.choose('Charger', 'On');

  await expect(app.getByText('Monitoring', { exact: true })).toBeVisible();
  for (const name of ['Mobile data: On', 'WiFi: On', 'Bluetooth: On', 'CPU: Full speed']) {
    await expect(getTile(app, name)).toBeVisible();
  }
  await expect(getTile(app, 'Brightness: 80%')).toBeVisible();
});

test('check 12: clearing the log, once confirmed, leaves it empty', async ({
  page,
  app,
  openApp,
}) => {
  await openApp('/log', { logEventCount: 3 });
  await expect(getLogEvents(app)).toHaveCount(3);

  await app.getByRole('button', { name: 'Clear log' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear', exact: true }).click();

  await expect(app.getByRole('heading', { name: 'No events yet' })).toBeVisible();
  await expect(getLogEvents(app)).toHaveCount(0);
});

test('the Log mounts fewer than 60 rows of 5,000 events', async ({ app, openApp }) => {
  await openApp('/log', { logEventCount: 5000 });

  await expect(getLogEvents(app).nth(9)).toBeVisible();
  expect(await getLogEvents(app).count()).toBeLessThan(60);
});

test('a full Log mounts no further rows for events that arrive on another screen', async ({
  app,
  panel,
  openApp,
}) => {
  await openApp('/log', { logEventCount: 5000 });
  await app.getByRole('button', { name: 'Open menu' }).click();
  await app.getByRole('navigation').getByRole('button', { name: 'Profiles' }).click();

  await panel.choose('Battery', '10%');

  await expect(panel.getOption('WiFi', 'Off')).toBeChecked();
  expect(await app.getByRole('listitem', { includeHidden: true }).count()).toBeLessThan(60);
});
