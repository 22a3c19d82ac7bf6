import type { PhoneSetup } from '@/dev/phoneSetup';
import type { Schedule } from '@/types/schedule';

import { expect, test } from '../fixtures';

const INTERVAL: Schedule = {
  id: 'interval',
  type: 'interval',
  startTime: '00:00',
  endTime: '00:00',
  intervalMinutes: 30,
  syncSeconds: 60,
  days: [0, 1, 2, 3, 4, 5, 6],
};
const NIGHT: Schedule = {
  ...INTERVAL,
  id: 'night',
  type: 'night',
  startTime: '23:00',
  endTime: '07:00',
};
const PEAK: Schedule = {
  ...INTERVAL,
  id: 'peak',
  type: 'peak',
  startTime: '09:00',
  endTime: '12:00',
  days: [1, 2, 3, 4, 5],
};

const SETUP: PhoneSetup = {
  startAt: '2027-03-01T14:05:00Z',
  profileId: 'aggressive',
  schedules: [INTERVAL, NIGHT, PEAK],
  rules: {
    mobileData: { scheduleIds: ['interval', 'night', 'peak'] },
    wifi: { scheduleIds: ['interval', 'night'] },
  },
};
const FULL_SETUP: PhoneSetup = {
  schedules: Array.from({ length: 50 }, (_, index) => ({
    ...INTERVAL,
    id: `interval-${index}`,
    intervalMinutes: 5 + 5 * index,
  })),
};

test('empty', async ({ app, openApp, capture }) => {
  await openApp('/schedules');
  await expect(app.getByText('No schedules yet')).toBeVisible();
  await capture('schedules-empty');
});

test('the list', async ({ app, openApp, capture }) => {
  await openApp('/schedules', SETUP);
  await expect(app.getByText('Night 23:00 – 07:00')).toBeVisible();
  await capture('schedules-list');
});

test('unused schedules, on a 12-hour phone', async ({ app, openApp, capture }) => {
  await openApp('/schedules', {
    ...SETUP,
    rules: { wifi: { scheduleIds: ['night', 'built-in-30'] } },
    device: { is24HourFormat: false },
  });
  await expect(app.getByText('Not used by Custom')).toHaveCount(2);
  await capture('schedules-unused');
});

test('a swipe, and the undo after it', async ({ page, app, openApp, capture }) => {
  await openApp('/schedules', SETUP);
  await app.getByText('Peak 09:00 – 12:00').hover();
  const { x, y } = (await app.getByText('Peak 09:00 – 12:00').boundingBox())!;
  await page.mouse.move(x + 200, y);
  await page.mouse.down();
  await page.mouse.move(x + 110, y, { steps: 8 });
  await capture('schedules-swipe');

  await page.mouse.move(x, y, { steps: 8 });
  await page.mouse.up();
  await expect(app.getByRole('button', { name: 'Undo' })).toBeVisible();
  await capture('schedules-undo');
});

test('the list at its limit', async ({ app, openApp, capture }) => {
  await openApp('/schedules', FULL_SETUP);
  await expect(app.getByRole('button', { name: 'Add schedule' })).toBeDisabled();
  await capture('schedules-limit');
});

test('a new schedule', async ({ app, openApp, capture }) => {
  await openApp('/schedule');
  await expect(app.getByText('When you save')).toBeVisible();
  await capture('schedule-new', { height: 1000 });
});

test('an existing schedule', async ({ app, openApp, capture }) => {
  await openApp('/schedule?id=peak', SETUP);
  await expect(app.getByRole('button', { name: 'Delete schedule' })).toBeVisible();
  await capture('schedule-edit');
});

test('an interval shorter than the sync', async ({ app, openApp, capture }) => {
  await openApp('/schedule');
  await app.getByRole('textbox', { name: 'Every' }).fill('5');
  await app.getByRole('textbox', { name: 'Stay on for' }).fill('600');
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByText("The interval can't be shorter than the sync.")).toBeVisible();
  await capture('schedule-error-interval');
});

test('numbers out of range', async ({ app, openApp, capture }) => {
  await openApp('/schedule');
  await app.getByRole('textbox', { name: 'Every' }).fill('1.5');
  await app.getByRole('textbox', { name: 'Stay on for' }).fill('10');
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByText(/^Enter a whole number/)).toHaveCount(2);
  await capture('schedule-error-range');
});

test('no days and no components', async ({ app, openApp, capture }) => {
  await openApp('/schedule?id=peak', SETUP);
  await app.getByRole('radio', { name: 'Weekends' }).click();
  for (const name of ['Saturday', 'Sunday', 'Mobile data']) {
    await app.getByRole('checkbox', { name }).click();
  }
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByText('Choose at least one day.')).toBeVisible();
  await capture('schedule-error-days');
});

test('overlapping nights', async ({ app, openApp, capture }) => {
  await openApp('/schedule', SETUP);
  await app.getByRole('radio', { name: 'Night' }).click();
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByText(/^This overlaps your night schedule/)).toBeVisible();
  await capture('schedule-error-overlap');
});

test('the form at the limit', async ({ app, openApp, capture }) => {
  await openApp('/schedule', FULL_SETUP);
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByText(/^You can have up to 50 schedules/)).toBeVisible();
  await capture('schedule-error-limit');
});

test('a schedule that no longer exists', async ({ app, openApp, capture }) => {
  await openApp('/schedule?id=deleted');
  await expect(app.getByText('Schedule not found')).toBeVisible();
  await capture('schedule-not-found');
});
