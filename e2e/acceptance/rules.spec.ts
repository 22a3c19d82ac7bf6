import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../fixtures';

async function submitInterval(app: Locator, minutes: string, seconds: string): Promise<void> {
  await app.getByRole('button', { name: 'Add schedule' }).click();
  await app.getByRole('textbox', { name: 'Every' }).fill(minutes);
  await app.getByRole('textbox', { name: 'Stay on for' }).fill(seconds);
  await app.getByRole('button', { name: 'Save' }).click();
}

async function swipeLeft(page: Page, row: Locator, distance: number): Promise<void> {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const startX = x + width - 20;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('check 4: an interval of 5 min with a sync of 600 s is refused with an error', async ({
  app,
  openApp,
}) => {
  await openApp('/schedules');

  await submitInterval(app, '5', '600');

  await expect(app.getByRole('alert')).toHaveText("The interval can't be shorter than the sync.");
  await app.getByRole('button', { name: 'Cancel' }).click();
  await expect(app.getByText('No schedules yet')).toBeVisible();
});

test('check 5: an interval of 15 min / 60 s turns data on for 60 s every 15 min, and logs it', async ({
  app,
  panel,
  openApp,
}) => {
  // Extreme's built-in interval is 2 h, so each sync below comes from the new schedule.
  await openApp('/schedules', { profileId: 'extreme' });
  await submitInterval(app, '15', '60');
  await expect(app.getByRole('button', { name: /^Every 15 min for 60 s/ })).toBeVisible();
  await app.getByRole('button', { name: 'Open menu' }).click();
  await app.getByRole('navigation').getByRole('button', { name: 'Log', exact: true }).click();

  await panel.choose('Screen', 'Off');
  await panel.advance('15 min');
  await expect(panel.getOption('Mobile data', 'On')).toBeChecked();
  await panel.advance('30 s');
  await expect(panel.getOption('Mobile data', 'On')).toBeChecked();
  await panel.advance('30 s');
  await expect(panel.getOption('Mobile data', 'Off')).toBeChecked();
  await panel.advance('15 min');

  for (const name of [
    'Mobile data sync, sync window, 12:15',
    'Mobile data off, sync ended, 12:16',
    'Mobile data sync, sync window, 12:30',
    'Mobile data off, sync ended, 12:31',
  ]) {
    await expect(app.getByRole('listitem', { name })).toBeVisible();
  }
});

test('check 6: editing a rule while Balanced is active switches to Custom with that rule', async ({
  app,
  panel,
  openApp,
}) => {
  await openApp('/', { profileId: 'balanced' });
  await app.getByRole('button', { name: /^WiFi: / }).click();
  await expect(app.getByText('Balanced is a preset')).toBeVisible();

  await app.getByRole('radio', { name: 'Turn off' }).click();
  await app.getByRole('button', { name: 'Save' }).click();

  await expect(app.getByRole('button', { name: 'Profile: Custom' })).toBeVisible();
  await app.getByRole('button', { name: /^WiFi: / }).click();
  await expect(
    app.getByRole('button', { name: 'WiFi. Off with the screen, and at 20%' }),
  ).toBeVisible();
  await panel.choose('Screen', 'Off');
  await panel.advance('2 min');
  await expect(panel.getOption('WiFi', 'Off')).toBeChecked();
});

test('a night schedule takes its start from the time picker', async ({ app, panel, openApp }) => {
  await openApp('/schedules');
  await app.getByRole('button', { name: 'Add schedule' }).click();
  await app.getByRole('radio', { name: 'Night' }).click();

  await app.getByRole('button', { name: 'From, 23:00' }).click();
  await panel.pickTime('22:30');
  await app.getByRole('button', { name: 'Save' }).click();

  await expect(app.getByRole('button', { name: /^Night 22:30 – 07:00/ })).toBeVisible();
});

test('a double tap on "Add schedule" does not press Save', async ({ app, openApp }) => {
  await openApp('/schedules');

  await app.getByRole('button', { name: 'Add schedule' }).dblclick({ position: { x: 300, y: 24 } });

  await app.getByRole('button', { name: 'Cancel' }).click();
  await expect(app.getByText('No schedules yet')).toBeVisible();
});

test('a short swipe neither deletes nor opens a schedule, and a tap then opens it', async ({
  page,
  app,
  openApp,
}) => {
  await openApp('/schedules');
  await submitInterval(app, '45', '90');
  const row = app.getByRole('button', { name: /^Every 45 min for 90 s/ });
  const initialBox = await row.boundingBox();

  await swipeLeft(page, row, 25);
  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
  await row.click();

  await expect(app.getByRole('heading', { name: 'Edit schedule' })).toBeVisible();
});

test('a swipe deletes a schedule, and Undo brings it back', async ({ page, app, openApp }) => {
  await openApp('/schedules');
  await submitInterval(app, '45', '90');
  const row = app.getByRole('button', { name: /^Every 45 min for 90 s/ });

  await swipeLeft(page, row, 220);
  await expect(app.getByText('No schedules yet')).toBeVisible();
  await app.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toContainText('data, WiFi');
});
