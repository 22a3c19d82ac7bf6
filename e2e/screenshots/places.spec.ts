import { createPermissions } from '@/dev/deviceState';
import type { PhoneSetup } from '@/dev/phoneSetup';
import type { Place } from '@/types/place';

import { expect, test } from '../fixtures';

const HOME: Place = {
  id: 'home',
  name: 'Home',
  lat: 48.2082,
  lng: 16.3738,
  radiusM: 150,
  wifiInside: 'on',
  keepEnabledNetworks: ['Maple-5G'],
};
const PLACES: Place[] = [
  HOME,
  { ...HOME, id: 'office', name: 'Office', radiusM: 300, keepEnabledNetworks: ['Staff', 'Guest'] },
  { ...HOME, id: 'gym', name: 'Gym', radiusM: 100, wifiInside: 'off', keepEnabledNetworks: [] },
  {
    ...HOME,
    id: 'cabin',
    name: "Grandma and Grandpa's cabin by the lake",
    radiusM: 1250,
    keepEnabledNetworks: ['FRITZ!Box 7590 Lakeside Upstairs'],
  },
];
const SETUP: PhoneSetup = { tier: 'plus', places: PLACES };
const DENIED_SETUP: PhoneSetup = { ...SETUP, device: { permissions: createPermissions('denied') } };
const FORM_HEIGHT = 960;

test('locked', async ({ app, openApp, capture }) => {
  await openApp('/places');
  await app.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(app.getByText('Places needs Plus')).toBeVisible();
  await capture('places-locked');
});

test('empty, then the reason for location', async ({ page, app, openApp, capture }) => {
  const permissions = createPermissions('undetermined');
  await openApp('/places', { tier: 'plus', device: { permissions } });
  await expect(app.getByText('No places yet')).toBeVisible();
  await capture('places-empty');

  await app.getByRole('button', { name: 'Add current place' }).click();
  await expect(page.getByText('Places needs your location')).toBeVisible();
  await capture('places-reason');
});

test('the list', async ({ app, openApp, capture }) => {
  await openApp('/places', { ...SETUP, device: { placePositions: { home: true } } });
  await expect(app.getByText("You're here")).toBeVisible();
  await capture('places-list');
});

test('location denied', async ({ app, openApp, capture }) => {
  await openApp('/places', DENIED_SETUP);
  await expect(app.getByRole('button', { name: 'Allow location' })).toBeVisible();
  await capture('places-location-denied');
});

test('location failing', async ({ app, openApp, capture }) => {
  await openApp('/places', { ...SETUP, device: { locationMode: 'failing' } });
  await expect(app.getByText('Location off')).toBeVisible();
  await capture('places-location-off');
});

test('locating, then no fix', async ({ app, openApp, capture }) => {
  await openApp('/place', { ...SETUP, device: { locationMode: 'noFix' } });
  await expect(app.getByText('Locating…')).toBeVisible();
  await capture('place-locating');

  await expect(app.getByText("Couldn't find where you are")).toBeVisible({ timeout: 20_000 });
  await capture('place-no-fix');
});

test('a new place without a name', async ({ app, openApp, capture }) => {
  await openApp('/place', SETUP);
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByText('Give this place a name.')).toBeVisible();
  await capture('place-new');
});

test('an inaccurate fix', async ({ app, openApp, capture }) => {
  const currentPosition = { lat: 48.2082, lng: 16.3738, accuracyM: 420 };
  await openApp('/place', { ...SETUP, device: { currentPosition } });
  await expect(app.getByRole('button', { name: 'Locate again' })).toBeVisible();
  await capture('place-inaccurate');
});

test('editing, then the question before deleting', async ({ page, app, openApp, capture }) => {
  await openApp('/place?id=office', SETUP);
  await expect(app.getByRole('button', { name: 'Remove Guest' })).toBeVisible();
  await capture('place-edit', { height: FORM_HEIGHT });

  await app.getByRole('button', { name: 'Delete place' }).click();
  await expect(page.getByText('Delete Office?')).toBeVisible();
  await capture('place-delete');
});

test('the network list without location', async ({ app, openApp, capture }) => {
  await openApp('/place?id=cabin', DENIED_SETUP);
  await expect(app.getByRole('button', { name: 'Allow location' })).toBeVisible();
  await capture('place-networks-unavailable', { height: FORM_HEIGHT });
});

test('the 101st place', async ({ app, openApp, capture }) => {
  const places = Array.from({ length: 100 }, (_, index) => ({ ...HOME, id: `place-${index}` }));
  await openApp('/places', { ...SETUP, places });
  await app.getByRole('button', { name: 'Add current place' }).click();
  await expect(app.getByText(/^You have 100 places/)).toBeVisible();
  await capture('places-limit');
});
